import { now } from '#/lib/time/clock';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;

/** Either way round, so that a clock which once ran ahead cannot put off a backup or a warning. */
export const isRecent = (at: number | null | undefined, withinMs: number): boolean =>
  typeof at === 'number' && Math.abs(now() - at) < withinMs;

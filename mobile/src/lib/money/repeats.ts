import { MAX_EVERY, type Repeat } from '@ledger/shared';
import { Refusal } from '#/lib/refusal';
import { toLatinDigits } from '#/lib/text/digits';
import { ALL_TIME, daysBetween, shiftDay, shiftDayByMonths, type Day } from '#/lib/time/days';

export type Rhythm = Pick<Repeat, 'unit' | 'every'>;
export type Schedule = Rhythm & Pick<Repeat, 'start' | 'until' | 'settled'>;

/** The first day that is neither saved nor skipped, whether or not the repeat has ended by then. */
export function dayInTurn({ unit, every, start, settled }: Omit<Schedule, 'until'>): Day {
  const steps = every * settled;
  if (unit === 'week') return shiftDay(start, steps * 7);
  return shiftDayByMonths(start, unit === 'year' ? steps * 12 : steps);
}

/** Null once it has ended. */
export function nextDay(schedule: Schedule): Day | null {
  const day = dayInTurn(schedule);
  return day <= (schedule.until ?? ALL_TIME.to) ? day : null;
}

/** The days up to and including `last` that are neither saved nor skipped, oldest first. */
export function openDays(schedule: Schedule, last: Day): Day[] {
  const days = [];
  for (;;) {
    const day = nextDay({ ...schedule, settled: schedule.settled + days.length });
    if (!day || day > last) return days;
    days.push(day);
  }
}

/** What `settled` becomes when every day before `day` is passed over. */
export const settledBefore = (schedule: Schedule, day: Day): number =>
  schedule.settled + openDays(schedule, shiftDay(day, -1)).length;

/** Less than the shortest wait that a clock set one year ahead gives a monthly repeat. */
const LONGEST_UNASKED = 330;

/** A wrong clock is likelier than so long an absence, and would fill the book with days that have not come. */
export const isLongOverdue = (day: Day, today: Day): boolean => daysBetween(day, today) > LONGEST_UNASKED;

export function readEvery(text: string): number | Refusal {
  const typed = toLatinDigits(text.trim());
  const every = /^\d+$/.test(typed) ? Number(typed) : 0;
  return every >= 1 && every <= MAX_EVERY ? every : new Refusal('repeat.badEvery', { most: MAX_EVERY });
}

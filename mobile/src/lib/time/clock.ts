import { endOfDay } from 'date-fns/endOfDay';
import { dayOf, type Day } from './days';
import { wallClockAt } from './zone';

export const now = (): number => Date.now();
export const today = (): Day => dayOf(now());

export function msUntilTomorrow(): number {
  const clock = wallClockAt(now());
  return endOfDay(clock).getTime() + 1 - clock.getTime();
}

import { MAX_EVERY, type Repeat } from '@ledger/shared';
import { Refusal } from '#/lib/refusal';
import { toLatinDigits } from '#/lib/text/digits';
import { ALL_TIME, dayOfMonth, daysBetween, makeMonth, numbersOf, shiftDay, type Day } from '#/lib/time/days';

export type Rhythm = Pick<Repeat, 'unit' | 'every'>;
export type Schedule = Rhythm & Pick<Repeat, 'calendar' | 'start' | 'until' | 'settled'>;

/** The first day that is neither saved nor skipped, whether or not the repeat has ended by then. */
export function dayInTurn({ unit, every, calendar, start, settled }: Omit<Schedule, 'until'>): Day {
  const steps = every * settled;
  if (unit === 'week' || steps === 0) return shiftDay(start, steps * 7);
  const { year, month, date } = numbersOf(start, calendar);
  if (unit === 'year') return dayOfMonth(makeMonth(year + steps, month, calendar), date);
  // Rent and wages come twelve times a year in Ethiopia too: the few days of its thirteenth month have none.
  const count = Math.min(month, 12) - 1 + steps;
  return dayOfMonth(makeMonth(year + Math.floor(count / 12), (count % 12) + 1, calendar), date);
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

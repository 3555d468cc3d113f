import {
  ALL_TIME,
  dayPeriod,
  firstDayOf,
  isWithin,
  keptMonthOf,
  makeDay,
  makeMonth,
  monthOf,
  monthPeriod,
  shiftDay,
  shiftMonth,
  weekPeriod,
  yearOf,
  yearPeriod,
  type Day,
  type Period,
} from '#/lib/time/days';
import type { Yearly } from './filter';

export type Unit = 'day' | 'month';

/** Whether the period runs from the first day of a Gregorian month to the last day of one. */
export const isWholeKeptMonths = ({ from, to }: Period): boolean =>
  from.endsWith('-01') && to === monthPeriod(keptMonthOf(to)).to;

export const samePeriod = (a: Period, b: Period): boolean => a.from === b.from && a.to === b.to;

/** The day itself, or its month. */
export const periodAround = (day: Day, unit: Unit): Period =>
  unit === 'day' ? dayPeriod(day) : monthPeriod(monthOf(day));

/** The day that is some days or months away; in a month, its first. It stays put at the ends of the calendar. */
export function stepFrom(day: Day, unit: Unit, steps: number): Day {
  const reached = unit === 'day' ? shiftDay(day, steps) : firstDayOf(shiftMonth(monthOf(day), steps));
  return isWithin(reached, ALL_TIME) ? reached : day;
}

/** Within so many years every date that a month ever has comes round. */
const YEARS_TRIED = 27;

/** One of those days, to print or to show that there is one. */
export function someDayOf({ calendar = 'gregorian', month, date = 1 }: Yearly): Day | null {
  const first = yearOf('2000-06-01', calendar);
  let day = null;
  for (let year = first; !day && year < first + YEARS_TRIED; year++)
    day = makeDay(year, month, date, calendar);
  return day;
}

/** Those days in each year that has them, earliest first. */
export function everyYear({ calendar = 'gregorian', month, date }: Yearly): Period[] {
  const periods = [];
  for (let year = yearOf(ALL_TIME.from, calendar); year <= yearOf(ALL_TIME.to, calendar); year++) {
    const day = makeDay(year, month, date ?? 1, calendar);
    if (day) periods.push(date ? dayPeriod(day) : monthPeriod(makeMonth(year, month, calendar)));
  }
  return periods;
}

/** The periods that have a name, both in search and in the list of presets. */
export const namedPeriods = (today: Day, weekStart: number) => ({
  today: dayPeriod(today),
  yesterday: dayPeriod(shiftDay(today, -1)),
  dayBeforeYesterday: dayPeriod(shiftDay(today, -2)),
  thisWeek: weekPeriod(today, weekStart),
  lastWeek: weekPeriod(shiftDay(today, -7), weekStart),
  thisMonth: periodAround(today, 'month'),
  lastMonth: periodAround(stepFrom(today, 'month', -1), 'month'),
  thisYear: yearPeriod(yearOf(today)),
  lastYear: yearPeriod(yearOf(today) - 1),
});
export type PeriodName = keyof ReturnType<typeof namedPeriods>;

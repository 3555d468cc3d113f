import {
  dayOfMonth,
  firstDayOf,
  makeMonth,
  monthOf,
  monthsFrom,
  numbersOf,
  shiftDay,
  shiftMonth,
  shiftMonthByYears,
  yearOf,
  type Day,
  type Month,
  type Period,
} from '#/lib/time/days';

/** A year of months: twelve, or Ethiopia's thirteen. */
export const yearOfMonthsFrom = (first: Month): Month[] =>
  monthsFrom(first, shiftMonth(shiftMonthByYears(first, 1), -1));

export const yearPeriodFrom = (first: Month): Period => ({
  from: firstDayOf(first),
  to: shiftDay(firstDayOf(shiftMonthByYears(first, 1)), -1),
});

/** The first of the year of months that ends with today's. */
export const firstOfPastYear = (today: Day): Month => shiftMonthByYears(shiftMonth(monthOf(today), 1), -1);

/** The first month of the year that today is in, where years begin in month number `yearStart`. */
export function firstOfYear(today: Day, yearStart: number): Month {
  const first = shiftMonth(makeMonth(yearOf(today), 1), yearStart - 1);
  return firstDayOf(first) <= today ? first : shiftMonthByYears(first, -1);
}

export const COMPARED = ['thisMonth', 'lastMonth', 'yearAgo'] as const;
export type Compared = (typeof COMPARED)[number];

/** Each month's days up to today's date, or all of a month that is too short for it. */
export function soFar(today: Day): Record<Compared, Period> {
  const month = monthOf(today);
  const upToDate = (other: Month) => ({
    from: firstDayOf(other),
    to: dayOfMonth(other, numbersOf(today).date),
  });
  return {
    thisMonth: upToDate(month),
    lastMonth: upToDate(shiftMonth(month, -1)),
    yearAgo: upToDate(shiftMonthByYears(month, -1)),
  };
}

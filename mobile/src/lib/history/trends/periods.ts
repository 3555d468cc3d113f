import {
  daysBetween,
  makeMonth,
  monthOf,
  monthPeriod,
  shiftDay,
  shiftMonth,
  yearOf,
  type Day,
  type Month,
  type Period,
} from '#/lib/time/days';

export const MONTHS_IN_YEAR = 12;

export const twelveMonthsFrom = (first: Month): Month[] =>
  Array.from({ length: MONTHS_IN_YEAR }, (_month, index) => shiftMonth(first, index));

export const twelveMonthsPeriod = (first: Month): Period => ({
  from: monthPeriod(first).from,
  to: monthPeriod(shiftMonth(first, MONTHS_IN_YEAR - 1)).to,
});

/** The first of the twelve months that end with today's. */
export const firstOfLastTwelve = (today: Day): Month => shiftMonth(monthOf(today), 1 - MONTHS_IN_YEAR);

/** The first month of the year that today is in, where years begin in month number `yearStart`. */
export function firstOfYear(today: Day, yearStart: number): Month {
  const first = makeMonth(yearOf(monthOf(today)), yearStart);
  return monthPeriod(first).from <= today ? first : shiftMonth(first, -MONTHS_IN_YEAR);
}

export const COMPARED = ['thisMonth', 'lastMonth', 'yearAgo'] as const;
export type Compared = (typeof COMPARED)[number];

/** Each month's days up to today's date, or all of a month that is too short for it. */
export function soFar(today: Day): Record<Compared, Period> {
  const elapsed = daysBetween(monthPeriod(monthOf(today)).from, today);
  function back(months: number): Period {
    const { from, to } = monthPeriod(shiftMonth(monthOf(today), -months));
    return { from, to: shiftDay(from, Math.min(elapsed, daysBetween(from, to))) };
  }
  return { thisMonth: back(0), lastMonth: back(1), yearAgo: back(MONTHS_IN_YEAR) };
}

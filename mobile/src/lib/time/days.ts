import type { Calendar } from '@ledger/shared';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { bookCalendar, monthsOf, RULES, twoDigits } from './calendars';
import { wallClockAt } from './zone';

/** `YYYY-MM-DD`, Gregorian in every book. Days sort and compare as text. */
export type Day = string;
/** `2027-01`, or with the name of any other calendar `1405-10@persian`. Those of one calendar compare as text. */
export type Month = string;
/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: '1900-01-01', to: '2199-12-31' };

/** Noon on the device's clock, which no daylight-saving change pushes into another day. */
function noonOf(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

const dayIn = (date: Date): Day => formatISO(date, { representation: 'date' });

/** The day that the device's wall calendar shows at that moment. */
export const dayOf = (timestamp: number): Day => dayIn(wallClockAt(timestamp));
/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => noonOf(day).getDay();
export const isWithin = (day: Day, { from, to }: Period): boolean => from <= day && day <= to;
export const shiftDay = (day: Day, days: number): Day => dayIn(addDays(noonOf(day), days));
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));
export const dayPeriod = (day: Day): Period => ({ from: day, to: day });

/** A day's year, month and date, as a calendar numbers them. */
export function numbersOf(day: Day, calendar = bookCalendar()) {
  const { months, yearsAhead, firstDay } = RULES[calendar];
  let year = Number(day.slice(0, 4)) + yearsAhead;
  if (monthsOf(calendar) === 'gregorian')
    return { year, month: Number(day.slice(5, 7)), date: Number(day.slice(8, 10)) };
  if (day < firstDay(year, 1)) year--;
  let month = months;
  while (month > 1 && day < firstDay(year, month)) month--;
  return { year, month, date: daysBetween(firstDay(year, month), day) + 1 };
}

/** `month` counts from 1. */
export const makeMonth = (year: number, month: number, calendar = bookCalendar()): Month =>
  `${year}-${twoDigits(month)}${calendar === 'gregorian' ? '' : `@${calendar}`}`;

export function monthOf(day: Day, calendar = bookCalendar()): Month {
  const { year, month } = numbersOf(day, calendar);
  return makeMonth(year, month, calendar);
}

/** The Gregorian month, by which totals are kept whatever the book's calendar. */
export const keptMonthOf = (day: Day): Month => day.slice(0, 7);
export const calendarOf = (month: Month) => (month.slice(8) || 'gregorian') as Calendar;
/** Without its calendar, for a file's name. */
export const monthInFigures = (month: Month): string => month.slice(0, 7);
export const monthNumberOf = (month: Month): number => Number(month.slice(5, 7));
export const yearOfMonth = (month: Month): number => Number(month.slice(0, 4));
export const yearOf = (day: Day, calendar = bookCalendar()): number => numbersOf(day, calendar).year;
export const monthsInYear = (calendar = bookCalendar()): number => RULES[calendar].months;
export const firstDayOf = (month: Month): Day =>
  RULES[calendarOf(month)].firstDay(yearOfMonth(month), monthNumberOf(month));

export function shiftMonth(month: Month, months: number): Month {
  const calendar = calendarOf(month);
  const inYear = monthsInYear(calendar);
  const count = yearOfMonth(month) * inYear + monthNumberOf(month) - 1 + months;
  return makeMonth(Math.floor(count / inYear), (count % inYear) + 1, calendar);
}

export const shiftMonthByYears = (month: Month, years: number): Month =>
  shiftMonth(month, years * monthsInYear(calendarOf(month)));

/** From the first to the last, both included. */
export function monthsFrom(first: Month, last: Month): Month[] {
  const months = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

const upTo = (first: Month, next: Month): Period => ({
  from: firstDayOf(first),
  to: shiftDay(firstDayOf(next), -1),
});

export const monthPeriod = (month: Month): Period => upTo(month, shiftMonth(month, 1));
export const yearPeriod = (year: number, calendar = bookCalendar()): Period =>
  upTo(makeMonth(year, 1, calendar), makeMonth(year + 1, 1, calendar));

/** Null when the calendar has no such day, or it lies outside `ALL_TIME`. */
export function makeDay(
  year: number,
  month: number,
  date: number,
  calendar: Calendar = 'gregorian',
): Day | null {
  const known = year >= yearOf(ALL_TIME.from, calendar) && year <= yearOf(ALL_TIME.to, calendar);
  if (!(known && month >= 1 && month <= monthsInYear(calendar) && date >= 1 && date <= 32)) return null;
  const day = shiftDay(RULES[calendar].firstDay(year, month), date - 1);
  return isWithin(day, ALL_TIME) && numbersOf(day, calendar).month === month ? day : null;
}

/** That date of the month, or the last day of a month too short for it. */
export function dayOfMonth(month: Month, date: number): Day {
  const { from, to } = monthPeriod(month);
  const day = shiftDay(from, date - 1);
  return day < to ? day : to;
}

/** The period with one end moved. Moved past the other, it takes that along, so a period is never backwards. */
export function withEnd(period: Period, end: keyof Period, day: Day): Period {
  const moved = { ...period, [end]: day };
  return moved.from <= moved.to ? moved : dayPeriod(day);
}

const daysIntoWeek = (day: Day, weekStart: number) => (weekdayOf(day) - weekStart + 7) % 7;

export function weekPeriod(day: Day, weekStart: number): Period {
  const from = shiftDay(day, -daysIntoWeek(day, weekStart));
  return { from, to: shiftDay(from, 6) };
}

/** A month as calendar rows of seven, with null in the cells of other months. */
export function weeksOf(month: Month, weekStart: number): (Day | null)[][] {
  const period = monthPeriod(month);
  const first = weekPeriod(period.from, weekStart).from;
  return Array.from({ length: Math.floor(daysBetween(first, period.to) / 7) + 1 }, (_row, week) =>
    Array.from({ length: 7 }, (_cell, column) => {
      const day = shiftDay(first, week * 7 + column);
      return isWithin(day, period) && isWithin(day, ALL_TIME) ? day : null;
    }),
  );
}

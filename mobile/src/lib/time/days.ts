import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { wallClockAt } from './zone';

/** `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;
/** `YYYY-MM`. */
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
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));
/** 1 to 12. */
export const monthNumberOf = (month: Month): number => Number(month.slice(5, 7));
/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => noonOf(day).getDay();

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `month` runs from 1 to 12. */
export const makeMonth = (year: number, month: number): Month => `${year}-${twoDigits(month)}`;

/** Null when the calendar has no such day, or it lies outside `ALL_TIME`. */
export function makeDay(year: number, month: number, date: number): Day | null {
  const day = `${makeMonth(year, month)}-${twoDigits(date)}`;
  return day.length === 10 && isWithin(day, ALL_TIME) && dayIn(noonOf(day)) === day ? day : null;
}

export const isWithin = (day: Day, { from, to }: Period): boolean => from <= day && day <= to;
export const shiftDay = (day: Day, days: number): Day => dayIn(addDays(noonOf(day), days));
/** The same date that many months on, or the last day of a month too short for it. */
export const shiftDayByMonths = (day: Day, months: number): Day => dayIn(addMonths(noonOf(day), months));
export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(shiftDayByMonths(`${month}-01`, months));
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

const lengthOf = (month: Month) => getDaysInMonth(noonOf(`${month}-01`));

export const dayPeriod = (day: Day): Period => ({ from: day, to: day });
export const monthPeriod = (month: Month): Period => ({
  from: `${month}-01`,
  to: `${month}-${lengthOf(month)}`,
});
export const yearPeriod = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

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
  const lead = daysIntoWeek(`${month}-01`, weekStart);
  const length = lengthOf(month);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_row, week) =>
    Array.from({ length: 7 }, (_cell, column) => {
      const date = week * 7 + column - lead + 1;
      return date >= 1 && date <= length ? `${month}-${twoDigits(date)}` : null;
    }),
  );
}

import type { Dates } from '#/lib/history/filter';
import { dayPeriod, makeDay, makeMonth, monthPeriod, yearOf, yearPeriod, type Day } from '#/lib/time/days';

export interface Calendar {
  today: Day;
  dateOrder: 'dmy' | 'mdy' | 'ymd';
}

// Outside these years a lone number, such as 2000, is far more likely an amount.
const YEARS_BACK = 20;
const YEARS_AHEAD = 1;
/** Has every date of every month. */
export const LEAP_YEAR = 2000;

export const isLikelyYear = (year: number, today: Day): boolean =>
  year >= yearOf(today) - YEARS_BACK && year <= yearOf(today) + YEARS_AHEAD;

export const fullYear = (year: number): number => (year < 100 ? 2000 + year : year);

/** Null when the calendar has no such day. */
export function datesOf(year: number | undefined, month: number, date?: number): Dates | null {
  const day = makeDay(year ?? LEAP_YEAR, month, date ?? 1);
  if (!day) return null;
  if (year === undefined) return { month, date };
  return date === undefined ? monthPeriod(makeMonth(year, month)) : dayPeriod(day);
}

/** A year, month or day in figures alone: 2026, 03.2026, 2026-03-12, 12/03, 12.03.26. */
export function readFigures(text: string, { today, dateOrder }: Calendar): Dates | null {
  const [first = 0, second = 0, third] = text.split(/\D/).filter(Boolean).map(Number);
  if (/^\d{4}$/.test(text)) return isLikelyYear(first, today) ? yearPeriod(first) : null;
  if (/^\d{4}(?:[-/]\d\d?|[-/.]\d\d?[-/.]\d\d?)$/.test(text)) return datesOf(first, second, third);
  if (/^\d\d?[-/.]\d{4}$/.test(text))
    return text.includes('/') || isLikelyYear(second, today) ? datesOf(second, first) : null;

  // Without a year, 10-12 is a range of amounts.
  if (!/^\d\d?(?:\/\d\d?|\.\d\d?\.|\.\d\d|([-/.])\d\d?\1(?:\d\d|\d{4}))$/.test(text)) return null;
  if (dateOrder === 'ymd' && third !== undefined && third < 100)
    return datesOf(fullYear(first), second, third);
  const year = third === undefined ? undefined : fullYear(third);
  const [dayLeads, monthLeads] = [datesOf(year, second, first), datesOf(year, first, second)];
  return dateOrder === 'dmy' ? (dayLeads ?? monthLeads) : (monthLeads ?? dayLeads);
}

import type { Calendar } from '@ledger/shared';
import type { Dates } from '#/lib/history/filter';
import { someDayOf } from '#/lib/history/periods';
import { monthsOf } from '#/lib/time/calendars';
import { dayPeriod, makeDay, makeMonth, monthPeriod, yearOf, yearPeriod, type Day } from '#/lib/time/days';
import { completedYear, isYearNear } from '#/lib/time/years';

/** What a typed date is read against. */
export interface Reckoning {
  today: Day;
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  calendar: Calendar;
}

export const thisYear = ({ today, calendar }: Reckoning): number => yearOf(today, calendar);
export const isLikelyYear = (year: number, by: Reckoning): boolean => isYearNear(year, thisYear(by));
export const fullYear = (year: number, by: Reckoning): number => completedYear(year, thisYear(by));

/** Null when the calendar has no such day. */
export function datesOf(
  { calendar }: Reckoning,
  year: number | undefined,
  month: number,
  date?: number,
): Dates | null {
  if (year === undefined) {
    const yearly = { ...(monthsOf(calendar) !== 'gregorian' && { calendar }), month, date };
    return someDayOf(yearly) ? yearly : null;
  }
  const day = makeDay(year, month, date ?? 1, calendar);
  if (!day) return null;
  return date === undefined ? monthPeriod(makeMonth(year, month, calendar)) : dayPeriod(day);
}

/** A year, month or day in figures alone: 2026, 03.2026, 2026-03-12, 12/03, 12.03.26. */
export function readFigures(text: string, by: Reckoning): Dates | null {
  const { dateOrder, calendar } = by;
  const [first = 0, second = 0, third] = text.split(/\D/).filter(Boolean).map(Number);
  if (/^\d{4}$/.test(text)) return isLikelyYear(first, by) ? yearPeriod(first, calendar) : null;
  if (/^\d{4}(?:[-/]\d\d?|[-/.]\d\d?[-/.]\d\d?)$/.test(text)) return datesOf(by, first, second, third);
  if (/^\d\d?[-/.]\d{4}$/.test(text))
    return text.includes('/') || isLikelyYear(second, by) ? datesOf(by, second, first) : null;

  // Without a year, 10-12 is a range of amounts.
  if (!/^\d\d?(?:\/\d\d?|\.\d\d?\.|\.\d\d|([-/.])\d\d?\1(?:\d\d|\d{4}))$/.test(text)) return null;
  if (dateOrder === 'ymd' && third !== undefined && third < 100)
    return datesOf(by, fullYear(first, by), second, third);
  const year = third === undefined ? undefined : fullYear(third, by);
  const [dayLeads, monthLeads] = [datesOf(by, year, second, first), datesOf(by, year, first, second)];
  return dateOrder === 'dmy' ? (dayLeads ?? monthLeads) : (monthLeads ?? dayLeads);
}

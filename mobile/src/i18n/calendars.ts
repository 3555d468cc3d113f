import type { Calendar } from '@ledger/shared';
import { monthsOf } from '#/lib/time/calendars';
import type { CalendarWords, DateConventions } from './conventions';

/** The months' names in a calendar; undefined where they are the Gregorian ones. */
export function monthNamesIn(
  calendar: Calendar,
  words: CalendarWords,
  country: string,
): DateConventions['months'] | undefined {
  const name = monthsOf(calendar);
  const months = words.months[`${name}-${country}`] ?? words.months[name];
  if (!months) return undefined;
  const { long, short = long, inDates = long } = months;
  return {
    long: long.split('|'),
    short: short.split('|'),
    narrow: short.split('|'),
    inDates: inDates.split('|'),
    shortInDates: (short === long ? inDates : short).split('|'),
  };
}

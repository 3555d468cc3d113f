import type { Calendar } from '@ledger/shared';
import { monthsOf } from '#/lib/time/calendars';
import WORDS from './cldr/calendars.json';
import type { DateConventions } from './conventions';

interface CalendarWords {
  names: Record<Calendar, string>;
  /** Each text lists a year's months. A form that is left out is the long one. */
  months: Record<'persian' | 'bikram' | 'ethiopic', { long: string; short?: string; inDates?: string }>;
}

function wordsOf(language: string, country = ''): CalendarWords {
  const words: Record<string, CalendarWords> = WORDS;
  return words[`${language}-${country}`] ?? words[language] ?? WORDS.en;
}

export const calendarName = (language: string, calendar: Calendar): string =>
  wordsOf(language).names[calendar];

/** The months' names in a calendar; undefined where they are the Gregorian ones. */
export function monthNamesIn(
  calendar: Calendar,
  language: string,
  country?: string,
): DateConventions['months'] | undefined {
  const months = monthsOf(calendar);
  if (months === 'gregorian') return undefined;
  const { long, short = long, inDates = long } = wordsOf(language, country).months[months];
  return {
    long: long.split('|'),
    short: short.split('|'),
    narrow: short.split('|'),
    inDates: inDates.split('|'),
    shortInDates: (short === long ? inDates : short).split('|'),
  };
}

import type { Locale } from '#/i18n/locale';
import type { DateWords } from '#/lib/history/search/dateWords';
import type { Day } from '#/lib/time/days';
import CALENDAR_WORDS from './calendarWords.json';
import { dateWords } from './searchDates';
import type { Spoken } from './searchWords';

/** The words of the book's calendar. Bills and banks may be Gregorian all the same, so those stay known beside them. */
export function calendarWords(locale: Locale, today: Day, spoken: Spoken[]): DateWords {
  const { calendar } = locale;
  const gregorian = dateWords({ ...locale, ...locale.gregorian, calendar: 'gregorian' }, today, spoken);
  if (calendar === 'gregorian') return gregorian;
  const own: Spoken = CALENDAR_WORDS[calendar];
  const others = own.months ? spoken.map((words) => ({ ...words, months: undefined })) : spoken;
  return { ...dateWords(locale, today, [...others, own]), gregorian };
}

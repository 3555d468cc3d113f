import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';
import { namedPeriods, type PeriodName } from '#/lib/history/periods';
import { dateKey, type DateWords, type Meaning } from '#/lib/history/search/dateWords';
import { fold } from '#/lib/text/fold';
import { isUnspaced } from '#/lib/text/unspaced';
import { dayPeriod, shiftDay, weekdayOf, type Day } from '#/lib/time/days';
import { listOf, spellings, type Spoken } from './searchWords';

export const PERIOD_NAMES = {
  today: 'common.today',
  yesterday: 'common.yesterday',
  thisWeek: 'history.thisWeek',
  lastWeek: 'history.lastWeek',
  thisMonth: 'common.thisMonth',
  lastMonth: 'history.lastMonth',
  thisYear: 'history.thisYear',
  lastYear: 'history.lastYear',
} as const satisfies Partial<Record<PeriodName, MessageKey>>;

type Entry = [string, Meaning];

const entriesOf = (table: Record<string, string> = {}, meaning: (key: string) => Meaning): Entry[] =>
  Object.entries(table).flatMap(([key, text]) => spellings(text).map((name): Entry => [name, meaning(key)]));

/** Where two use one word, the later wins: a whole name over an abbreviation, and the language over English. */
function meaningsOf(locale: Locale, today: Day, spoken: Spoken[]): Map<string, Meaning> {
  const { monthNames, weekdayNames } = locale;
  const periods = namedPeriods(today, locale.weekStart);
  const small = listOf(spoken, 'small').map(dateKey);
  const months = (names: string[], short?: boolean) =>
    // 3月 is short, yet the start of no name.
    names.map((name, index): Entry => [name, { month: index + 1, short: short && !/^\d/.test(name) }]);
  const weekdays = (names: string[], short?: boolean) =>
    names.map((name, weekday): Entry => [name, { weekday, short }]);
  const lastWeekday = (day: string) =>
    dayPeriod(shiftDay(today, -((weekdayOf(today) - Number(day) + 7) % 7 || 7)));
  const everyday = spoken.flatMap((words) => [
    ...entriesOf(words.weekdays, (day) => ({ weekday: Number(day) })),
    ...entriesOf(words.months, (month) => ({ month: Number(month) })),
    ...entriesOf(words.lastWeekdays, (day) => ({ period: lastWeekday(day) })),
    ...entriesOf(words.periods, (name) => ({ period: periods[name as PeriodName] })),
  ]);
  const english = entriesOf(spoken[0]?.months, (month) => ({ month: Number(month), short: true }));

  const entries: Entry[] = [
    ...weekdays(weekdayNames.short, true),
    ...small.map((word): Entry => [word, {}]),
    ...english.map(([name, meaning]): Entry => [name.slice(0, 3), meaning]),
    ...months(monthNames.short, true),
    ...months(monthNames.shortInDates, true),
    // "Mes pasado" is "el mes pasado".
    ...everyday.flatMap(([name, meaning]): Entry[] => {
      const [first = '', ...rest] = dateKey(name).split(' ');
      return meaning.period && small.includes(first) && rest.length > 1 ? [[rest.join(' '), meaning]] : [];
    }),
    ...everyday,
    ...Object.entries(PERIOD_NAMES).map(([name, key]): Entry => [
      locale.t(key),
      { period: periods[name as PeriodName] },
    ]),
    ...weekdays(weekdayNames.long),
    ...months(monthNames.inDates),
    ...months(monthNames.long),
  ];
  return new Map(entries.map(([name, meaning]) => [dateKey(name), meaning]));
}

const anyOf = (words: string[]) =>
  words
    .map((word) => fold(word).replace(/\./g, '\\.'))
    .sort((a, b) => b.length - a.length)
    .join('|');

export function dateWords(locale: Locale, today: Day, spoken: Spoken[]): DateWords {
  const halves = `(?:${anyOf(listOf(spoken, 'halvesOfDay'))})`;
  const half = `(?: ?${halves})?`;
  const before = `[,،]?(?: | ?${halves} ?)`;
  const until = listOf(spoken, 'until');
  const clock = String.raw`\d\d?(?::| h )\d\d`;
  // Where the language writes 15.45 for a time, it is no amount.
  const dotted = /\d\.\d\d$/.test(fold(locale.moment(0))) ? String.raw`|\d\d?\.\d\d` : '';
  return {
    today,
    dateOrder: locale.dateOrder,
    calendar: locale.calendar,
    meanings: meaningsOf(locale, today, spoken),
    endings: listOf(spoken, 'endings').map(dateKey),
    beginnings: listOf(spoken, 'beginnings').map(dateKey),
    until: new RegExp(
      ` ?(?:${anyOf(['–', '—', '~', ...until.filter(isUnspaced)])}) ?| (?:-|${anyOf(until)}) `,
    ),
    timeOfDay: new RegExp(String.raw`^${clock}${half},? |${before}(?:${clock}${dotted})${half}$`),
  };
}

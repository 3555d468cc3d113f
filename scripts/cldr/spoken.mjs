import { existsSync, readFileSync } from 'node:fs';
import {
  calendarOf,
  currenciesOf,
  dateFieldsOf,
  likelySubtagsOf,
  numbersOf,
  regionsOf,
  tableOf,
} from './source.mjs';
import { WEEKDAYS, world } from './world.mjs';

const PERIODS = {
  today: ['day', 0],
  yesterday: ['day', -1],
  dayBeforeYesterday: ['day', -2],
  thisWeek: ['week', 0],
  lastWeek: ['week', -1],
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisYear: ['year', 0],
  lastYear: ['year', -1],
};
const { countryCurrency } = world();

const distinct = (texts) => [...new Set(texts.filter(Boolean))];
/** Spellings of one thing. */
const listed = (texts) => distinct(texts).join('|');
const byWeekday = (valueOf) => ({ ...WEEKDAYS.map(valueOf) });
const wordsIn = (text) => text.match(/[\p{L}\p{M}]+/gu) ?? [];
const quotedIn = (pattern) => (pattern.match(/'[^']+'/g) ?? []).flatMap(wordsIn);

/** "0K" for 10³ and "00K" for 10⁴ both give `#K` for 1000. */
function multiples(language, length) {
  const formats = numbersOf(language)['decimalFormats-numberSystem-latn'][length].decimalFormat;
  return Object.entries(formats).flatMap(([key, text]) => {
    const [size, , plural] = key.split('-');
    const pattern = text.split(';')[0].replaceAll("'", '').replace(/\s/g, ' ');
    const zeros = /0+/.exec(pattern)?.[0];
    if (!zeros || zeros === pattern || size.length > 10) return [];
    return [{ pattern: pattern.replace(zeros, '#'), size: size / 10 ** (zeros.length - 1), plural }];
  });
}

/** How a language says dates and amounts, in any of its countries. */
function fromCldr(language) {
  const locales = [language, ...regionsOf(language).map((country) => `${language}-${country}`)];
  const [calendars, fields] = [locales.map(calendarOf), locales.map(dateFieldsOf)];
  const relative = (unit, steps) => listed(fields.map((field) => field[unit][`relative-type-${steps}`]));
  const money = ['USD', 'EUR', countryCurrency[likelySubtagsOf(language).country]];
  const [short, long] = [multiples(language, 'short'), multiples(language, 'long')];

  return {
    months: tableOf(Object.keys(calendars[0].months.format.wide), (month) =>
      listed(calendars.map(({ months }) => months.format.wide[month])),
    ),
    weekdays: byWeekday((day) => listed(calendars.map(({ days }) => days.format.wide[day]))),
    lastWeekdays: byWeekday((day) => relative(day, -1)),
    periods: tableOf(Object.keys(PERIODS), (name) => relative(...PERIODS[name]) || undefined),
    small: listed([
      ...['day', 'month', 'year'].map((unit) => fields[0][unit].displayName),
      ...calendars.flatMap(({ dateFormats, dateTimeFormats: { availableFormats } }) =>
        [dateFormats.full, availableFormats.yMMMd, availableFormats.yMMMM].flatMap(quotedIn),
      ),
    ]),
    halvesOfDay: listed(
      calendars.flatMap(({ dayPeriods: { format } }) => [format.abbreviated.am, format.abbreviated.pm]),
    ),
    until: listed(
      calendars.map(({ dateTimeFormats }) =>
        wordsIn(dateTimeFormats.intervalFormats.intervalFormatFallback).join(' '),
      ),
    ),
    currencies: listed(
      money
        .flatMap((code) => Object.entries(currenciesOf(language)[code]))
        .flatMap(([key, name]) => (key.startsWith('displayName') ? [name, ...wordsIn(name)] : []))
        .filter((word) => word.length > 2 || /\p{sc=Han}|\p{sc=Hang}/u.test(word))
        .map((word) => word.toLowerCase()),
    ),
    multiples: Object.fromEntries([...short, ...long].map(({ pattern, size }) => [pattern, size])),
    compact: Object.fromEntries(
      short.filter(({ plural }) => plural === 'other').map(({ pattern, size }) => [size, pattern]),
    ),
  };
}

function merged(first, second) {
  if (typeof first === 'string') return listed([first, second].flatMap((text) => text.split('|')));
  if (typeof first !== 'object') return second;
  return { ...first, ...tableOf(Object.keys(second), (key) => merged(first[key], second[key])) };
}

/** CLDR's words, with those of `everyday/`: what people also type, and what their banks write. */
export function spokenWords(language) {
  const file = new URL(`everyday/${language}.json`, import.meta.url);
  const { compact, ...everyday } = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  return { ...merged(fromCldr(language), everyday), ...(compact && { compact }) };
}

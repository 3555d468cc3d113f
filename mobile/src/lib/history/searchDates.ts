import { fold } from '#/lib/text/fold';
import {
  makeDay,
  makeMonth,
  monthPeriod,
  dayPeriod,
  yearOf,
  yearPeriod,
  type Day,
  type Period,
} from '#/lib/time/days';
import type { Dates } from './filter';

/** The words that name dates, as `dateKey` writes them. */
export interface DateWords {
  today: Day;
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  /** From 1 to 12. */
  months: Map<string, number>;
  /** "Yesterday", "last month" and the like. */
  periods: Map<string, Period>;
}

/** Dots and commas are dropped, since "Mar." and "March 12, 2026" are typed with and without them. */
export const dateKey = (text: string): string =>
  fold(text).replace(/[.,،]/g, ' ').replace(/’/g, "'").replace(/\s+/g, ' ').trim();

// Outside these years a lone number, such as 2000, is far more likely an amount.
const YEARS_BACK = 20;
const YEARS_AHEAD = 1;
const LEAP_YEAR = 2000;
const YEAR = /^\d{4}$/;
const DATE = /^(\d{1,2})(?:st|nd|rd|th|er|o|ই|শে|লা|রা|ঠা)?$/;
const LINKING_WORD = / (?:of|de|del)(?= )/g;
/** "Year", as Vietnamese writes it before the figures and Russian after them. */
const YEAR_WORD = / nam( \d{4})|(\d{4}) (?:г|года?)$/;

function isLikelyYear(text: string, today: Day): boolean {
  const ahead = Number(text) - yearOf(today);
  return YEAR.test(text) && ahead >= -YEARS_BACK && ahead <= YEARS_AHEAD;
}

function datesOf(year: number | undefined, month: number, date?: number): Dates | null {
  const day = makeDay(year ?? LEAP_YEAR, month, date ?? 1);
  if (!day) return null;
  if (year === undefined) return { month, date };
  return date === undefined ? monthPeriod(makeMonth(year, month)) : dayPeriod(day);
}

function readFigures(text: string, { today, dateOrder }: DateWords): Dates | null {
  if (isLikelyYear(text, today)) return yearPeriod(Number(text));

  const yearFirst = /^(\d{4})[-/](\d\d?)$|^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text)?.filter(Boolean);
  if (yearFirst) {
    const [, year, month, date] = yearFirst.map(Number);
    return datesOf(year, month ?? 0, date);
  }
  const monthFirst = /^(\d\d?)\/(\d{4})$/.exec(text);
  if (monthFirst) return datesOf(Number(monthFirst[2]), Number(monthFirst[1]));

  // Without a year, 12.03 is an amount and 10-12 a range.
  if (!/^\d\d?(?:\/\d\d?|\.\d\d?\.|([-/.])\d\d?\1(?:\d\d|\d{4}))$/.test(text)) return null;
  const [first = 0, second = 0, third] = text.split(/\D/).filter(Boolean).map(Number);
  if (dateOrder === 'ymd' && third !== undefined && third < 100) return datesOf(2000 + first, second, third);
  const year = third !== undefined && third < 100 ? 2000 + third : third;
  const [dayLeads, monthLeads] = [datesOf(year, second, first), datesOf(year, first, second)];
  return dateOrder === 'dmy' ? (dayLeads ?? monthLeads) : (monthLeads ?? dayLeads);
}

/** A month's name, and the numbers typed before and after it. */
export function findMonth(text: string, { months }: DateWords): { month: number; numbers: string[] } | null {
  const padded = ` ${dateKey(text)
    .replace(/(\D)[-/](?=\d)|(\d)[-/](?=\D)/g, '$1$2 ')
    .replace(LINKING_WORD, '')
    .replace(YEAR_WORD, '$1$2')} `;
  for (const [name, month] of months) {
    if (!padded.includes(` ${name} `)) continue;
    const numbers = padded.replace(` ${name} `, ' ').split(' ').filter(Boolean);
    if (numbers.every((number) => YEAR.test(number) || DATE.test(number))) return { month, numbers };
  }
  return null;
}

function readNamedMonth(text: string, words: DateWords): Dates | null {
  // "12.50 march" is an amount and a month, although `dateKey` would part its figures.
  const found = /\d[.,]\d/.test(text) ? null : findMonth(text, words);
  if (!found) return null;
  const [year, ...otherYears] = found.numbers.filter((number) => YEAR.test(number));
  const [date, ...otherDates] = found.numbers.filter((number) => DATE.test(number));
  if (otherYears.length > 0 || otherDates.length > 0) return null;
  if (year && !date && !isLikelyYear(year, words.today)) return null;
  return datesOf(year ? Number(year) : undefined, found.month, date ? parseInt(date, 10) : undefined);
}

/** The dates that the whole of some folded text names, or null. */
export const readDates = (text: string, words: DateWords): Dates | null =>
  words.periods.get(dateKey(text)) ?? readFigures(text, words) ?? readNamedMonth(text, words);

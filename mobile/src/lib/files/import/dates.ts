import { fold } from '#/lib/text/fold';
import { bookCalendar, monthsOf } from '#/lib/time/calendars';
import { makeDay, shiftDay, yearOf, type Day } from '#/lib/time/days';
import { completedYear, isYearNear } from '#/lib/time/years';
import { dateKey, findMonth } from './monthNames';
import type { Vocabulary } from './words';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
/** An Ethiopian year could always be a Gregorian one, so there a whole file is in one or the other. */
export const LIKE_CALENDARS = ['gregorian', 'ethiopic'] as const;
export type LikeCalendar = (typeof LIKE_CALENDARS)[number];
type Words = Vocabulary['dates'] & { calendar?: LikeCalendar; isOwn?: boolean };

const LONGEST = 100;
const HALF_OF_DAY = String.raw`(?: ?(?:[ap]\.? ?m\.?|ص|م|uhr|[πμ]\.?μ\.?|น\.|pg|ptg))?`;
const HALF_BEFORE = '(?:(?:[上下]午|午[前後]|오[전후]) ?)?';
const ZONE = String.raw`(?: ?(?:z|utc|gmt|[a-z]{1,3}t)\b)?(?: ?[+-]\d\d(?::?\d\d)?(?![\d/.-]))?`;
const CLOCK = String.raw`\d\d?[:h]\d\d(?::\d\d(?:[.,]\d+)?)?`;
const TIME = new RegExp(
  String.raw`(?:^|[ ,،]+(?:(?:at|um|a|as|-) )?|t)${HALF_BEFORE}${CLOCK}${HALF_OF_DAY}${ZONE}`,
);
/** 2026年3月12日 or 2026년 3월 12일, perhaps with its weekday. */
const WITH_UNITS =
  /\b(\d{4}|\d\d) ?[年년] ?(\d\d?) ?[月월] ?(\d\d?) ?[日일号號]?(?: ?(?:\(.\)|(?:星期|[周週]).|.曜日?|.요일))?/;
// Further off, a year is more likely another calendar's: Nepal's 2083 or 83, Thailand's 69, or 1969 as a spreadsheet completes that.
const FIRST_YEAR = 1990;
const MOST_YEARS_AHEAD = 20;
/** A spreadsheet counts days from here, and writes that count when a date loses its format. */
const SERIAL_START = '1899-12-30';

/** A cell without its time of day. The day counts as it is written, whatever the time zone. */
export const dateText = (cell: string): string =>
  fold(cell.slice(0, LONGEST))
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(WITH_UNITS, (_all, year: string, month, date) => `${year.padStart(4, '20')}-${month}-${date} `)
    .replace(TIME, '')
    .replace(/^['\s,]+|[\s,]+$| ?г\.?$/g, '');

/** The year in the book's calendar, if it is of that. */
function yearOfBook(written: number, { today, calendar }: Words): number | undefined {
  if (bookCalendar() === 'gregorian') return undefined;
  const [year, gregorian] = [yearOf(today), yearOf(today, 'gregorian')].map((now) => {
    const completed = completedYear(written, now);
    return isYearNear(completed, now) ? completed : undefined;
  });
  if (bookCalendar() === 'ethiopic') return calendar === 'ethiopic' ? year : undefined;
  return gregorian ? undefined : year;
}

/** A month that is a number was named, and the names that are known are Gregorian. */
function dayIn(words: Words, year: string, month: string | number, date: string): Day | null {
  if (date.length > 2) return null;
  const fits = typeof month === 'string' || monthsOf(bookCalendar()) === 'gregorian';
  const own = fits && year.length > 1 && yearOfBook(Number(year), words);
  if (own) return makeDay(own, Number(month), Number(date), bookCalendar());
  const thisYear = yearOf(words.today, 'gregorian');
  const whole = year.length === 2 ? completedYear(Number(year), thisYear) : Number(year);
  const isLikely = whole >= FIRST_YEAR && whole <= thisYear + MOST_YEARS_AHEAD;
  // An export holds whatever days its book does.
  return isLikely || (words.isOwn && year.length === 4) ? makeDay(whole, Number(month), Number(date)) : null;
}

function readFigures(text: string, order: DateOrder, words: Words): Day | null {
  const dayFrom = (year: string, month: string, date: string) => dayIn(words, year, month, date);
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) return shiftDay(SERIAL_START, Math.floor(Number(text)));
  const [, first, second = '', third = ''] =
    /^(\d{1,4})(?: ?[-/.] ?| )(\d\d?)(?: ?[-/.] ?| )(\d{1,4})\.?$/.exec(text) ??
    /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(text) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(text) ??
    [];
  if (!first) return null;
  if (first.length === 4) return dayFrom(first, second, third);
  // Unless her own dates begin with the year, two digits lead only a date written in full, without dots.
  const yearLeads = words.dateOrder === 'ymd' ? /^\d\d\D/ : /^\d\d([-/]\d\d){2}$/;
  if (order === 'ymd') return yearLeads.test(text) ? dayFrom(first, second, third) : null;
  return order === 'dmy' ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

function readNamedMonth(text: string, words: Words): Day | null {
  const found = findMonth(
    text.replace(/^(\d\d?)([a-z]{3})(\d+)$/, '$1 $2 $3').replace(/ '(?=\d)/, ' '),
    words,
  );
  if (found?.numbers.length !== 2) return null;
  const [first = '', second = ''] = found.numbers.map((number) => number.replace(/\D/g, ''));
  return first.length === 4
    ? dayIn(words, first, found.month, second)
    : dayIn(words, second, found.month, first);
}

function withoutWeekday(text: string, { weekdays }: Words): string | undefined {
  const key = dateKey(text);
  const first = [...weekdays].find((name) => key.startsWith(`${name} `));
  if (first) return text.slice(first.length).replace(/^[.,، ]+/, '');
  const last = [...weekdays].find((name) => key.endsWith(` ${name}`));
  return last && key.slice(0, -last.length).trim();
}

/** The day that a `dateText` names when its column is written in this order, or null. */
export function readDay(text: string, order: DateOrder, words: Words): Day | null {
  if (!/\p{L}/u.test(text)) return readFigures(text, order, words);
  const named = readNamedMonth(text, words);
  const rest = named ? undefined : withoutWeekday(text, words);
  return rest ? (readFigures(rest, order, words) ?? readNamedMonth(rest, words)) : named;
}

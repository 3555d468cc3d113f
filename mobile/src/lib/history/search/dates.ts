import type { Dates, Reading } from '#/lib/history/filter';
import { samePeriod } from '#/lib/history/periods';
import {
  dayPeriod,
  daysBetween,
  shiftDay,
  weekdayOf,
  yearOf,
  yearPeriod,
  type Period,
} from '#/lib/time/days';
import { wholeUnit } from './amounts';
import { datesOf, fullYear, isLikelyYear, readFigures, thisYear } from './dateFigures';
import { dateParts, type DateParts, type DateWords } from './dateWords';

/** `doubtful` when any other reading of the same words is likelier. */
export type DateReading = Reading & { dates: Dates; doubtful?: boolean };

/** Beside a month's name, these make a number an amount: "march 12.50", "march >20", "march 10-20". */
const AMOUNT_MARKS = /[^\p{L}\p{M}\d\s.,،'’/॰-]|\d[.,]\d{1,3}(?!\d)|\d-\d|(?:^| )-|-(?: |$)/u;
const FIGURES = /\d+(?:[-/.]\d+)+(?:\.(?!\d))?|\d+/;

function inMonth({ month = 0, numbers, period }: DateParts, leading: number, words: DateWords): Dates | null {
  const [first, second, ...others] = numbers.map(Number);
  if (others.length > 0 || numbers.some((number) => number.length === 3 || number.length > 4)) return null;
  if (period) {
    const year = yearOf(period.from, words.calendar);
    return second === undefined && samePeriod(period, yearPeriod(year, words.calendar))
      ? datesOf(words, year, month, first)
      : null;
  }
  if (first === undefined) return datesOf(words, undefined, month);
  if (second === undefined)
    return isLikelyYear(first, words)
      ? datesOf(words, first, month)
      : datesOf(words, undefined, month, first);
  if (first > 99) return datesOf(words, first, month, second);
  const shortYear = leading < 2 && isLikelyYear(fullYear(second, words), words);
  return second > 99 || shortYear ? datesOf(words, fullYear(second, words), month, first) : null;
}

/** A date that has no year fits a weekday that it fell on this year or last. */
function fitsWeekday(dates: Dates, weekday: number | undefined, words: DateWords): boolean {
  if (weekday === undefined) return true;
  if ('from' in dates) return dates.from === dates.to && weekdayOf(dates.from) === weekday;
  return [0, 1].some((back) => {
    const day = 'month' in dates && datesOf(words, thisYear(words) - back, dates.month, dates.date);
    return day && fitsWeekday(day, weekday, words);
  });
}

function withMonthName(parts: DateParts, words: DateWords): DateReading[] {
  const { numbers, leading, weekday, short } = parts;
  const reading = (rest: string[], amount?: number): DateReading[] => {
    const dates = inMonth({ ...parts, numbers: rest }, leading, words);
    if (!dates || !fitsWeekday(dates, weekday, words)) return [];
    return [amount ? { dates, amount: wholeUnit(amount * 100) } : { dates }];
  };
  const [likeliest] = reading(numbers);
  if (!likeliest) return [];
  const last = Number(numbers.at(-1));
  // "20 march" could also be an amount of 20, in March.
  if (last) return [likeliest, ...reading(numbers.slice(0, -1), last)];
  return [{ ...likeliest, doubtful: short }];
}

function withoutNumbers({ period, weekday, short }: DateParts): DateReading[] {
  if (weekday === undefined) return period ? [{ dates: period }] : [];
  if (!period) return [{ dates: { weekday }, doubtful: short }];
  // "Monday last week".
  const day = shiftDay(period.from, (weekday - weekdayOf(period.from) + 7) % 7);
  return daysBetween(period.from, period.to) === 6 ? [{ dates: dayPeriod(day) }] : [];
}

function inFigures(text: string, words: DateWords): DateReading[] {
  const figures = text.match(new RegExp(FIGURES, 'g'))?.sort((a, b) => b.length - a.length)[0];
  const dates = figures && readFigures(figures, words);
  if (!dates) return [];
  const around = text.replace(figures, ' ');
  const rest = AMOUNT_MARKS.test(around) ? null : dateParts(around, words);
  if (!rest || rest.numbers.length > 0 || rest.month || rest.period) return [];
  // 12.03 is more often an amount.
  return fitsWeekday(dates, rest.weekday, words) ? [{ dates, doubtful: /^\d+\.\d\d$/.test(text) }] : [];
}

/** Czech and Korean leave a space after each dot: 12. 3. 2026. */
const SPACED_DOTS = /^\d+\. \d\d?\.(?: \d+\.?)?$/;

function readOne(text: string, words: DateWords): DateReading[] {
  if (SPACED_DOTS.test(text)) return inFigures(text.replace(/ /g, '').replace(/(\..*\..+)\.$/, '$1'), words);
  const parts = AMOUNT_MARKS.test(text) ? null : dateParts(text, words);
  const named = parts?.month ? withMonthName(parts, words) : [];
  if (named.length > 0) return named;
  return parts && !parts.month && parts.numbers.length === 0 ? withoutNumbers(parts) : inFigures(text, words);
}

function inYear(dates: Dates | undefined, year: number, words: DateWords): Period | undefined {
  const placed = dates && 'month' in dates ? datesOf(words, year, dates.month, dates.date) : dates;
  return placed && 'from' in placed ? placed : undefined;
}

/** An end that has no year takes it from the other. With none, the range is the latest that has begun. */
function between(first: Dates | undefined, last: Dates | undefined, words: DateWords): Period | undefined {
  const known = [last, first].find((dates) => dates && 'from' in dates) as Period | undefined;
  const year = yearOf(known?.from ?? words.today, words.calendar);
  for (const fromYear of [year, year - 1]) {
    const from = inYear(first, fromYear, words)?.from;
    if (!from || (!known && from > words.today)) continue;
    const ends = [fromYear, fromYear + 1].map((toYear) => inYear(last, toYear, words)?.to);
    const to = ends.find((end) => end && end >= from);
    if (to) return { from, to };
  }
  return undefined;
}

function readRange(text: string, words: DateWords): DateReading[] {
  const [start = '', end = '', ...others] = text.split(words.until);
  if (!end || others.length > 0) return [];
  const readEnd = (own: string, other: string): DateReading | undefined => {
    // "From 5 to 10 March" and "3月5日到10日" name the month once.
    const [bare, month] = [dateParts(own, words), dateParts(other, words)?.month];
    const date = month && !bare?.month && bare?.numbers.length === 1 && Number(bare.numbers[0]);
    const dates = date && datesOf(words, undefined, month, date);
    return dates ? { dates } : readOne(own, words)[0];
  };
  const first = readEnd(start, end)?.dates;
  const last = readEnd(end, start);
  const dates = between(first, last?.dates, words);
  return dates ? [{ dates, doubtful: last?.doubtful && !/\p{L}/u.test(end) }] : [];
}

function readIn(text: string, words: DateWords): DateReading[] {
  const timeless = text.replace(words.timeOfDay, '');
  // A time belongs to a date only when it stands beside one that has its year.
  if (timeless !== text && !/\d{4}/.test(timeless)) return [];
  const one = readOne(timeless, words);
  return one.length > 0 ? one : readRange(text, words);
}

/** What the whole of some folded text may mean as dates, the likeliest first. */
export function readDates(text: string, words: DateWords): DateReading[] {
  const own = readIn(text, words);
  const dates = own[0]?.dates;
  const isLikely = dates && (!('from' in dates) || isLikelyYear(yearOf(dates.from, words.calendar), words));
  // 2027-01-06 is also a day of Bikram Sambat, but one of long ago.
  if (isLikely || !words.gregorian || /^\d+$/.test(text)) return own;
  return [...readIn(text, words.gregorian), ...own];
}

import { dateConfigMap } from 'nepali-date-converter';
import { sumBy } from '#/lib/lists';

// The lengths of these months follow no formula: they are published, and the library holds them for these years.
const [FIRST_YEAR, LAST_YEAR] = [2000, 2090];
/** 1 Baisakh of the first. */
export const BIKRAM_EPOCH = '1943-04-14';
/** After this many years the months come round almost as they were, so a year outside the table borrows from it. */
const CYCLE = 27;

function monthLengths(year: number): number[] {
  if (year < FIRST_YEAR) return monthLengths(year + CYCLE);
  return year > LAST_YEAR ? monthLengths(year - CYCLE) : Object.values(dateConfigMap[year]!);
}

const sum = (lengths: number[]) => sumBy(lengths, (days) => days);
const newYears = new Map([[FIRST_YEAR, 0]]);

function daysToNewYear(year: number): number {
  const days =
    newYears.get(year) ??
    (year > FIRST_YEAR
      ? daysToNewYear(year - 1) + sum(monthLengths(year - 1))
      : daysToNewYear(year + 1) - sum(monthLengths(year)));
  newYears.set(year, days);
  return days;
}

/** From the epoch to a month's first day. */
export const daysToBikramMonth = (year: number, month: number): number =>
  daysToNewYear(year) + sum(monthLengths(year).slice(0, month - 1));

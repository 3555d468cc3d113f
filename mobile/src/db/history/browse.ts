import type { Db, Page } from '#/db/book';
import { picksRows, type Scope, type HistoryFilter } from '#/lib/history/filter';
import { changeOf, type Totals } from '#/lib/history/totals';
import { sumBy } from '#/lib/lists';
import { ALL_TIME, firstDayOf, keptMonthOf, shiftDay, type Day, type Period } from '#/lib/time/days';
import type { RowOf } from './rows';
import { findInStretch, type StretchCursor } from './stretch';
import { totalsBy, totalsOf } from './totals';

/** The totals are of the whole day, although its rows may run on into the next page. */
export interface DayHeading {
  date: Day;
  /** Null when the rows should not wait for them. */
  totals: Totals[] | null;
}
export type HistoryItem = DayHeading | RowOf[Scope];

/** The rows of one book that pass a filter. */
export interface Listing {
  scope: Scope;
  filter: HistoryFilter;
}

/** About three screens. */
const PAGE_SIZE = 30;

/** Summing the matches of a day with more records than this would hold up a page. */
export const BUSY_DAY = 2000;

/** Of a page's days, those whose totals are quick to read. The totals kept by day say which. */
async function quickDays(db: Db, { scope, filter }: Listing, days: Day[]): Promise<Day[]> {
  if (!picksRows(filter) || days.length === 0) return days;
  const kept = await totalsBy(db, scope, { days }, 'day');
  const recordsOn = (day: Day) => sumBy(kept, ({ key, count }) => (key === day ? count : 0));
  return days.filter((day) => recordsOn(day) <= BUSY_DAY);
}

/** A page of rows, with a heading before each day's first. */
export async function listByDay(
  db: Db,
  { scope, filter }: Listing,
  after: StretchCursor | null,
): Promise<Page<HistoryItem, StretchCursor>> {
  const { rows, next, terms } = await findInStretch(db, scope, filter, after, PAGE_SIZE);
  const headed = [...new Set(rows.map(({ date }) => date))].filter((date) => date !== after?.date);
  const days = await quickDays(db, { scope, filter }, headed);
  const totals =
    days.length > 0 ? await totalsBy(db, scope, { ...filter, terms, period: undefined, days }, 'day') : [];

  const items = rows.flatMap((row, index): HistoryItem[] => {
    const { date } = row;
    if (date === (rows[index - 1] ?? after)?.date) return [row];
    return [{ date, totals: days.includes(date) ? totals.filter(({ key }) => key === date) : null }, row];
  });
  return { rows: items, next };
}

export interface PeriodBalance {
  currency: string;
  opening: number;
  closing: number;
}

/** The balance before and after a period, in each currency that had records by its end. */
export async function periodBalances(db: Db, scope: Scope, period: Period): Promise<PeriodBalance[]> {
  // Whole months and then a few days, so that the cost does not grow with the days in the book.
  const firstOfMonth = firstDayOf(keptMonthOf(period.from));
  const before = [
    ...(await totalsOf(db, scope, { period: { from: ALL_TIME.from, to: shiftDay(firstOfMonth, -1) } })),
    ...(await totalsOf(db, scope, { period: { from: firstOfMonth, to: shiftDay(period.from, -1) } })),
  ];
  const byEnd = [...before, ...(await totalsOf(db, scope, { period }))];
  const balance = (totals: Totals[], currency: string) =>
    sumBy(totals, (part) => (part.currency === currency ? changeOf(part) : 0));

  return [...new Set(byEnd.map(({ currency }) => currency))]
    .sort()
    .map((currency) => ({ currency, opening: balance(before, currency), closing: balance(byEnd, currency) }));
}

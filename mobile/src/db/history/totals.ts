import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { select, type Fields } from '#/db/select';
import { picksRows, type HistoryFilter, type Scope } from '#/lib/history/filter';
import { isWholeKeptMonths } from '#/lib/history/periods';
import type { KeyedTotals, Totals } from '#/lib/history/totals';
import { bookCalendar } from '#/lib/time/calendars';
import { ALL_TIME, keptMonthOf, type Day } from '#/lib/time/days';
import { onDates, rowsPassing } from './conditions';
import { monthOfDate } from './months';
import { SOURCES, type Source } from './sources';

/** `group` is the category, or in the business book the customer. */
type Grouping = 'all' | 'day' | 'month' | 'group';

/** `days` takes the place of a period when the days lie far apart, as those of a page of search results do. */
type Selection = HistoryFilter & { days?: Day[] };

interface Summing {
  fields: Fields<KeyedTotals> & { key: string; currency: string };
  from: SQL;
}

const during = ({ days, period }: Selection) => (days ? isAmong(sql`date`, days) : period && onDates(period));

/** `month` is the SQL for the month of a date. */
function fromRecords(source: Source<unknown>, filter: Selection, by: Grouping, month: string): Summing {
  const key = { all: "''", day: 'date', month, group: source.group }[by];
  return {
    fields: { key, currency: source.currency, count: 'count(*)', ...source.sums },
    from: rowsPassing(source, filter, during(filter)),
  };
}

/** Null when no table of kept totals can answer. */
function fromKeptTotals(
  source: Source<unknown>,
  filter: Selection,
  by: Grouping,
  month: string,
): Summing | null {
  if (picksRows(filter)) return null;
  const { period = ALL_TIME, days, currency } = filter;
  const finer = by === 'day' || (by === 'month' && bookCalendar() !== 'gregorian');
  const monthly = !finer && !days && isWholeKeptMonths(period);
  const table = by === 'group' ? monthly && source.kept.group : source.kept[monthly ? 'month' : 'day'];
  if (!table) return null;

  const key = {
    all: "''",
    day: 'date',
    month: monthly ? 'month' : month,
    group: 'categoryId',
  }[by];
  const when = monthly
    ? sql`month BETWEEN ${keptMonthOf(period.from)} AND ${keptMonthOf(period.to)}`
    : during({ period, days });
  return {
    fields: { key, currency: 'currency', count: 'sum(count)', ...source.keptSums },
    from: sql`${sql.raw(table)} WHERE ${and(sql.raw(source.within), when, currency ? sql`currency = ${currency}` : undefined)}`,
  };
}

/** The totals of every row that passes the filter, in order of key and then of currency. */
export async function totalsBy(
  db: Db,
  scope: Scope,
  filter: Selection,
  by: Grouping,
): Promise<KeyedTotals[]> {
  const source = SOURCES[scope];
  const month = by === 'month' ? await monthOfDate(db, source.kept.month) : '';
  const { fields, from } =
    fromKeptTotals(source, filter, by, month) ?? fromRecords(source, filter, by, month);
  const keys = `${fields.key}, ${fields.currency}`;
  return select(db, fields, sql`${from} ${sql.raw(`GROUP BY ${keys} ORDER BY ${keys}`)}`);
}

/** One for each currency among the rows that pass the filter. */
export const totalsOf = (db: Db, scope: Scope, filter: HistoryFilter): Promise<Totals[]> =>
  totalsBy(db, scope, filter, 'all');

import { sql, type SQL } from 'drizzle-orm';
import { ALL_TIME, monthOf, type Day } from '../../lib/days';
import { picksRows, type BookName, type HistoryFilter } from '../../lib/history/filter';
import { isWholeMonths } from '../../lib/history/periods';
import type { KeyedTotals, Totals } from '../../lib/history/totals';
import type { Db } from '../book';
import { allOf, conditionsOf, onDates } from './conditions';
import { among, SOURCES, type Source } from './sources';

/** `group` is the category, or in the business book the customer. */
type Grouping = 'all' | 'day' | 'month' | 'group';

/** `days` takes the place of a period when the days lie far apart, as those of a page of search results do. */
type Selection = HistoryFilter & { days?: Day[] };

const during = ({ days, period }: Selection) =>
  days ? sql`date IN ${among(days)}` : period && onDates(period);

function fromRecords(source: Source<unknown>, filter: Selection, by: Grouping): SQL {
  const key = { all: "''", day: 'date', month: 'substr(date, 1, 7)', group: source.group }[by];
  const select = `SELECT ${key}, ${source.currency}, count(*), ${source.sums} FROM ${source.table(filter)}`;
  const where = allOf([during(filter), ...conditionsOf(source, filter)]);
  return sql`${sql.raw(select)} WHERE ${where}`;
}

/** Null when no table of kept totals can answer. */
function fromKeptTotals(source: Source<unknown>, filter: Selection, by: Grouping): SQL | null {
  if (picksRows(filter)) return null;
  const { period = ALL_TIME, days, currency } = filter;
  const monthly = by !== 'day' && !days && isWholeMonths(period);
  const table = by === 'group' ? monthly && source.kept.group : source.kept[monthly ? 'month' : 'day'];
  if (!table) return null;

  const key = {
    all: "''",
    day: 'date',
    month: monthly ? 'month' : 'substr(date, 1, 7)',
    group: 'categoryId',
  }[by];
  const select = sql.raw(`SELECT ${key}, currency, sum(count), ${source.keptSums} FROM ${table}`);
  const when = monthly
    ? sql`month BETWEEN ${monthOf(period.from)} AND ${monthOf(period.to)}`
    : during({ period, days });
  return sql`${select} WHERE ${allOf([when, currency && sql`currency = ${currency}`])}`;
}

/** The totals of every row that passes the filter, in order of key and then of currency. */
export async function totalsBy(
  db: Db,
  book: BookName,
  filter: Selection,
  by: Grouping,
): Promise<KeyedTotals[]> {
  const source = SOURCES[book];
  const select = fromKeptTotals(source, filter, by) ?? fromRecords(source, filter, by);
  const rows = await db.values<[string, string, number, number, number, number, number]>(
    sql`${select} GROUP BY 1, 2 ORDER BY 1, 2`,
  );
  return rows.map(([key, currency, count, plus, minus, reduced, opening]) => ({
    key,
    currency,
    count,
    plus,
    minus,
    reduced,
    opening,
  }));
}

/** One for each currency among the rows that pass the filter. */
export const totalsOf = (db: Db, book: BookName, filter: HistoryFilter): Promise<Totals[]> =>
  totalsBy(db, book, filter, 'all');

import type { Db } from '#/db/book';
import { allOf, among, clause, raw, type Clause } from '#/db/clause';
import { picksRows, type Scope, type HistoryFilter } from '#/lib/history/filter';
import { isWholeMonths } from '#/lib/history/periods';
import type { KeyedTotals, Totals } from '#/lib/history/totals';
import { ALL_TIME, monthOf, type Day } from '#/lib/time/days';
import { onDates } from './conditions';
import { rowsPassing, type Narrowed } from './select';
import { SOURCES, type Source } from './sources';

/** `group` is the category, or in the business book the customer. */
type Grouping = 'all' | 'day' | 'month' | 'group';

/** `days` takes the place of a period when the days lie far apart, as those of a page of search results do. */
type Selection = Narrowed & { days?: Day[] };

const during = ({ days, period }: Selection) =>
  days ? clause`date IN ${among(days)}` : period && onDates(period);

async function fromRecords(
  db: Db,
  source: Source<unknown>,
  filter: Selection,
  by: Grouping,
): Promise<Clause> {
  const key = { all: "''", day: 'date', month: 'substr(date, 1, 7)', group: source.group }[by];
  const select = `SELECT ${key}, ${source.currency}, count(*), ${source.sums}`;
  return clause`${raw(select)} FROM ${await rowsPassing(db, source, filter, [during(filter)])}`;
}

/** Null when no table of kept totals can answer. */
function fromKeptTotals(source: Source<unknown>, filter: Selection, by: Grouping): Clause | null {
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
  const select = raw(`SELECT ${key}, currency, sum(count), ${source.keptSums} FROM ${table}`);
  const when = monthly
    ? clause`month BETWEEN ${monthOf(period.from)} AND ${monthOf(period.to)}`
    : during({ period, days });
  return clause`${select} WHERE ${allOf([when, currency && clause`currency = ${currency}`])}`;
}

/** The totals of every row that passes the filter, in order of key and then of currency. */
export async function totalsBy(
  db: Db,
  scope: Scope,
  filter: Selection,
  by: Grouping,
): Promise<KeyedTotals[]> {
  const source = SOURCES[scope];
  const select = fromKeptTotals(source, filter, by) ?? (await fromRecords(db, source, filter, by));
  const { text, params } = clause`${select} GROUP BY 1, 2 ORDER BY 1, 2`;
  const rows = (await db.plain(text, params)) as [string, string, number, number, number, number, number][];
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
export const totalsOf = (db: Db, scope: Scope, filter: HistoryFilter): Promise<Totals[]> =>
  totalsBy(db, scope, filter, 'all');

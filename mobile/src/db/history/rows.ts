import { and, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { olderThan, pageByDate, type DateCursor } from '#/db/paging';
import { select, selectValue } from '#/db/select';
import type { HistoryFilter, Scope } from '#/lib/history/filter';
import { onDates, rowsListed, rowsPassing } from './conditions';
import { SOURCES, type RowOf } from './sources';

export type { FoundTransaction, RowOf } from './sources';

interface Paging {
  after?: DateCursor | null;
  size?: number;
  oldestFirst?: boolean;
  /** A row for each side of a transfer, as a file has. */
  bothSides?: boolean;
}

const PAGE_SIZE = 50;

/** One page of the rows that pass the filter, newest first unless told otherwise. */
export async function findRows<Name extends Scope>(
  db: Db,
  scope: Name,
  filter: HistoryFilter,
  { after, size = PAGE_SIZE, oldestFirst = false, bothSides }: Paging = {},
): Promise<Page<RowOf[Name], DateCursor>> {
  const source = SOURCES[scope];
  const { period } = filter;
  // The cursor takes the place of one end of the period, so that the index is entered at the cursor.
  const when = and(
    after && oldestFirst
      ? sql`(date, seq) > (${after.date}, ${after.seq})`
      : period && sql`date >= ${period.from}`,
    after && !oldestFirst ? olderThan(after) : period && sql`date <= ${period.to}`,
  );
  const order = sql.raw(oldestFirst ? 'date, seq' : 'date DESC, seq DESC');
  const from = sql`${(bothSides ? rowsPassing : rowsListed)(source, filter, when)} ORDER BY ${order} LIMIT ${size + 1}`;
  return pageByDate(await select<RowOf[Name]>(db, source.fields, from), size);
}

export async function countRows(db: Db, scope: Scope, filter: HistoryFilter): Promise<number> {
  const from = rowsListed(SOURCES[scope], filter, filter.period && onDates(filter.period));
  return selectValue(db, 'count(*)', from);
}

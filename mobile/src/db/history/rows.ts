import type { Db, Page } from '#/db/book';
import { clause, raw } from '#/db/clause';
import { jsonRows } from '#/db/jsonRows';
import { pageByDate, type DateCursor } from '#/db/paging';
import type { Scope } from '#/lib/history/filter';
import { rowsPassing, type Narrowed } from './select';
import { SOURCES, type RowOf } from './sources';

export type { FoundTransaction, RowOf } from './sources';

interface Paging {
  after?: DateCursor | null;
  size?: number;
  oldestFirst?: boolean;
}

const PAGE_SIZE = 50;

/** One page of the rows that pass the filter, newest first unless told otherwise. */
export async function findRows<Name extends Scope>(
  db: Db,
  scope: Name,
  filter: Narrowed,
  { after, size = PAGE_SIZE, oldestFirst = false }: Paging = {},
): Promise<Page<RowOf[Name], DateCursor>> {
  const source = SOURCES[scope];
  const { period } = filter;
  // The cursor takes the place of one end of the period, so that the index is entered at the cursor.
  const from = await rowsPassing(db, source, filter, [
    after && oldestFirst
      ? clause`(date, seq) > (${after.date}, ${after.seq})`
      : period && clause`date >= ${period.from}`,
    after && !oldestFirst
      ? clause`(date, seq) < (${after.date}, ${after.seq})`
      : period && clause`date <= ${period.to}`,
  ]);
  const order = raw(oldestFirst ? 'date, seq' : 'date DESC, seq DESC');
  const found = await jsonRows<never>(
    db,
    source.columns,
    clause`${from} ORDER BY ${order} LIMIT ${size + 1}`,
  );
  return pageByDate(found.map(source.toRow), size);
}

import type { BookName, HistoryFilter } from '../../lib/history/filter';
import type { Db, Page } from '../book';
import { pageByDate, type DateCursor } from '../paging';
import { clause, raw } from './clause';
import { rowsPassing } from './select';
import { SOURCES, type RowOf } from './sources';

export type { FoundTransaction, RowOf } from './sources';

interface Paging {
  after?: DateCursor | null;
  size?: number;
  oldestFirst?: boolean;
}

const PAGE_SIZE = 50;

/** One page of the rows that pass the filter, newest first unless told otherwise. */
export async function findRows<Name extends BookName>(
  db: Db,
  book: Name,
  filter: HistoryFilter,
  { after, size = PAGE_SIZE, oldestFirst = false }: Paging = {},
): Promise<Page<RowOf[Name], DateCursor>> {
  const source = SOURCES[book];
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
  const select = raw(`SELECT json_array(${source.columns}) AS fields`);
  const order = raw(oldestFirst ? 'date, seq' : 'date DESC, seq DESC');
  // The page leaves SQLite as one text, which is far quicker than a value at a time.
  const { text, params } = clause`SELECT '[' || coalesce(group_concat(fields), '') || ']'
    FROM (${select} FROM ${from} ORDER BY ${order} LIMIT ${size + 1})`;
  const found: never[] = JSON.parse((await db.plain(text, params))[0]?.[0] as string);
  return pageByDate(found.map(source.toRow), size);
}

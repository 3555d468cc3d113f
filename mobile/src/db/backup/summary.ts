import { getTableName, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { readChanges } from '#/db/changes';
import { checkTableOf } from '#/db/derived/checkSums';
import { tableOf } from '#/db/recordTypes';
import { selectValue } from '#/db/select';
import { COUNTED_KINDS } from './snapshot/kinds';

/** What a person is shown of a book or a backup before one replaces the other. */
export interface BookSummary {
  /** When it was last changed or backed up, if that is known. */
  at: number | null;
  records: number;
}

export async function summarizeBook(db: Db): Promise<BookSummary> {
  const counts = COUNTED_KINDS.map((kind) => `SELECT live FROM ${checkTableOf(getTableName(tableOf(kind)))}`);
  const records = await selectValue<number>(
    db,
    'coalesce(sum(live), 0)',
    sql.raw(`(${counts.join(' UNION ALL ')})`),
  );
  return { at: (await readChanges(db)).at, records };
}

import { and, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { select } from '#/db/select';
import type { Scope } from '#/lib/history/filter';
import type { Listing } from './browse';
import { onDates, rowsListed } from './conditions';
import { SOURCES } from './sources';

async function idsFrom(db: Db, from: Parameters<typeof select>[2]): Promise<string[]> {
  return (await select<{ id: string }>(db, { id: 'id' }, from)).map(({ id }) => id);
}

/** Of every row that passes the filter, whether or not it has been scrolled to. */
export const listedIds = (db: Db, { scope, filter }: Listing): Promise<string[]> =>
  idsFrom(db, rowsListed(SOURCES[scope], filter, filter.period && onDates(filter.period)));

/** A selection outlasts its rows: one may since have been deleted on another screen, and Undo must not restore it. */
export const stillKept = (db: Db, scope: Scope, ids: string[]): Promise<string[]> =>
  idsFrom(db, sql`${sql.raw(SOURCES[scope].table)} WHERE ${and(isAmong(sql`id`, ids), sql`deleted = 0`)}`);

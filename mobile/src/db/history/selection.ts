import { and, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { selectValues } from '#/db/select';
import type { Scope } from '#/lib/history/filter';
import type { Listing } from './browse';
import { onDates, rowsListed } from './conditions';
import { SOURCES } from './sources';

/** Of every row that passes the filter, whether or not it has been scrolled to. */
export const listedIds = (db: Db, { scope, filter }: Listing): Promise<string[]> =>
  selectValues(db, 'id', rowsListed(SOURCES[scope], filter, filter.period && onDates(filter.period)));

/** A selection outlasts its rows: one may since have been deleted on another screen, and Undo must not restore it. */
export const stillKept = (db: Db, scope: Scope, ids: string[]): Promise<string[]> =>
  selectValues(
    db,
    'id',
    sql`${sql.raw(SOURCES[scope].table)} WHERE ${and(isAmong(sql`id`, ids), sql`deleted = 0`)}`,
  );

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The book that the last restore replaced, as the parts of a snapshot, so that later versions can read it. */
export const keptBook = sqliteTable('kept_book', { seq: integer().primaryKey(), part: text().notNull() });

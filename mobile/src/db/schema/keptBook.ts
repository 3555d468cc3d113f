import { customType, integer, sqliteTable } from 'drizzle-orm/sqlite-core';

// Drizzle's own blob column needs Node's Buffer, which phones lack.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** The book that the last restore replaced, as the parts of a snapshot, so that later versions can read it. */
export const keptBook = sqliteTable('kept_book', { seq: integer().primaryKey(), part: bytes().notNull() });

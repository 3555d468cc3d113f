import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

const keyAndValue = () => ({ key: text().primaryKey(), value: text().notNull() });

/** The book's settings, as JSON values. They are backed up. */
export const settings = sqliteTable('settings', keyAndValue());
/** What belongs to this device alone, as JSON values. It is never backed up or restored. */
export const device = sqliteTable('device', keyAndValue());

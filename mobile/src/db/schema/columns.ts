import { sql, type Column, type SQL } from 'drizzle-orm';
import { integer, text } from 'drizzle-orm/sqlite-core';

export const flag = () => integer({ mode: 'boolean' }).notNull();
export const whole = () => integer().notNull();

/** `seq` is the order in which records were made. It is this database's own, and is not backed up. */
export const recordColumns = () => ({
  seq: integer().primaryKey(),
  id: text().notNull(),
  createdAt: whole(),
});
export const softDeletedColumns = () => ({ ...recordColumns(), updatedAt: whole(), deleted: flag() });

/** Written as a literal, since SQLite picks a partial index only when it can see the value. */
export const isLive = (table: { deleted: Column }): SQL => sql`${table.deleted} = 0`;

/** A sum that is 0, not null, over no rows. */
export const sumOf = (value: Column | SQL) => sql<number>`coalesce(sum(${value}), 0)`;

/** Matches any of the values through one parameter, however many they are. */
export const isAmong = (column: Column, values: readonly (string | number)[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

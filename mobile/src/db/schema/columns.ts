import { sql, type Column, type SQL } from 'drizzle-orm';
import { integer, text } from 'drizzle-orm/sqlite-core';
import { fold } from '#/lib/text/fold';

export const flag = () => integer({ mode: 'boolean' }).notNull();
export const whole = () => integer().notNull();

/** `seq` is the order in which records were made. It is this database's own, and is not backed up. */
export const recordColumns = () => ({
  seq: integer().primaryKey(),
  id: text().notNull(),
  createdAt: whole(),
  updatedAt: whole(),
  deleted: flag(),
});

/** `fold` is a record's text as search compares it. SQLite works it out: `storedFold`, or else the text in lower case. */
export const foldColumns = () => ({ storedFold: text(), fold: text().notNull() });

/** Null when SQLite's `lower`, which knows only A to Z, gives the same. */
export function storedFold(text: string): string | null {
  const folded = fold(text);
  const isLower = folded === text || folded === text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  return isLower ? null : folded;
}

/** The columns of a kept total: one for each figure, and the number of records. */
export const totalColumns = <Figure extends string>({ names }: { names: Figure[] }) =>
  Object.fromEntries([...names, 'count'].map((name) => [name, whole()])) as Record<
    Figure | 'count',
    ReturnType<typeof whole>
  >;

/** Written as a literal, since SQLite picks a partial index only when it can see the value. */
export const isLive = (table: { deleted: Column }): SQL => sql`${table.deleted} = 0`;

/** A sum that is 0, not null, over no rows. */
export const sumOf = (value: Column | SQL) => sql<number>`coalesce(sum(${value}), 0)`;

/** Matches any of the values through one parameter, however many they are. */
export const isAmong = (column: Column | SQL, values: readonly (string | number)[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

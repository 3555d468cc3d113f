import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './book';

// Queries use drizzle's builder. This is for those that it cannot say, or says slowly: a chosen index, a long list.

/** For each field of a row, its SQL. A string is SQL of the app's own, never what a user typed. */
export type Fields<Row> = Record<keyof Row, string | SQL>;

export function asObject(fields: Record<string, string | SQL>): SQL {
  const pairs = Object.entries(fields).map(([name, value]) =>
    typeof value === 'string' ? `'${name}', ${value}` : sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  const written = pairs.filter((pair) => typeof pair === 'string').join(', ');
  const built = pairs.filter((pair) => typeof pair !== 'string');
  return sql`json_object(${sql.join(written ? [sql.raw(written), ...built] : built, sql`, `)})`;
}

export const asFlag = (condition: string): string => `json(iif(${condition}, 'true', 'false'))`;

/** Fields that are the columns of the same names. */
export const columns = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, `"${name}"`])) as Record<Name, string>;

/** `SELECT fields FROM from`. A row leaves SQLite as one text, which is far quicker than a value at a time. */
export async function select<Row>(db: Db, fields: Fields<NoInfer<Row>>, from: SQL): Promise<Row[]> {
  const rows = await db.values<[string]>(sql`SELECT ${asObject(fields)} FROM ${from}`);
  return JSON.parse(`[${rows.join()}]`);
}

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './book';

// Queries use drizzle's builder. This is for those that it cannot say, or says slowly: a chosen index, a long list.

/** For each field of a row, its SQL. A string is SQL of the app's own, never what a user typed. */
export type Fields<Row> = Record<keyof Row, string | SQL>;

const asSql = (value: string | SQL): SQL => (typeof value === 'string' ? sql.raw(value) : value);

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

/** The first row, if there is one. */
export const selectOne = async <Row>(
  db: Db,
  fields: Fields<NoInfer<Row>>,
  from: SQL,
): Promise<Row | undefined> => (await select<Row>(db, fields, sql`${from} LIMIT 1`))[0];

/** One value of each row. */
export async function selectValues<Value>(db: Db, value: string | SQL, from: SQL): Promise<Value[]> {
  const rows = await db.values<[Value]>(sql`SELECT ${asSql(value)} FROM ${from}`);
  return rows.flat();
}

export const idsOf = (db: Db, from: SQL): Promise<string[]> => selectValues(db, 'id', from);

/** The value of a query that always has a row, such as a sum. */
export const selectValue = async <Value>(db: Db, value: string | SQL, from: SQL): Promise<Value> =>
  (await selectValues<Value>(db, value, from))[0]!;

export const exists = async (db: Db, from: SQL): Promise<boolean> =>
  (await selectValues(db, '1', sql`${from} LIMIT 1`)).length > 0;

/** As `selectValue` for several fields, when one is a long text that JSON would have to quote and unquote. */
export async function selectUnparsed<Row>(db: Db, fields: Fields<NoInfer<Row>>, from: SQL): Promise<Row> {
  const values = Object.values<string | SQL>(fields).map(asSql);
  const row = await db.get<unknown[]>(sql`SELECT ${sql.join(values, sql`, `)} FROM ${from}`);
  return Object.fromEntries(Object.keys(fields).map((name, place) => [name, row[place]])) as Row;
}

import type { Db } from './book';
import { clause, raw, type Clause } from './clause';

/** `SELECT columns FROM from`. The rows leave SQLite as one text, which is far quicker than a value at a time. */
export async function jsonRows<Row extends unknown[]>(db: Db, columns: string, from: Clause): Promise<Row[]> {
  const { text, params } = clause`SELECT '[' || coalesce(group_concat(fields), '') || ']'
    FROM (SELECT json_array(${raw(columns)}) AS fields FROM ${from})`;
  return JSON.parse((await db.plain(text, params))[0]?.[0] as string);
}

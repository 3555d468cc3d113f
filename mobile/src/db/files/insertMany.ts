import { transactionSchema, type Transaction } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import type { Db } from '#/db/book';
import { countChange } from '#/db/changes';
import type { Draft } from '#/db/records';
import { fold } from '#/lib/text/fold';
import { now } from '#/lib/time/clock';

/** Ids in rising order from one draw of chance, which on a phone is a call into native code. */
export function idSeries(): () => string {
  const start = uuid().slice(0, -6);
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
}

export type NewTransaction = Draft<'transactions'> & Pick<Transaction, 'id'>;

/**
 * As `newRecord` and `insertRecords`, but a column at a time: a file's rows are much alike, so each different
 * value is checked once, and one that all rows share is sent once.
 */
export async function insertTransactions(db: Db, rows: NewTransaction[]): Promise<void> {
  const times: Partial<Transaction> = { createdAt: now(), updatedAt: now(), deleted: false };
  const varying: unknown[][] = [];
  const placeOf = (values: unknown[]) => sql.raw(`value ->> ${varying.push(values) - 1}`);

  const fields = Object.keys(transactionSchema.shape) as (keyof NewTransaction)[];
  const values = fields.map((field) => {
    const column = field in times ? [times[field]] : rows.map((row) => row[field]);
    const different = new Set(field === 'id' ? column.slice(0, 2) : column);
    for (const value of different) transactionSchema.shape[field].parse(value);
    const [first] = column;
    return different.size > 1 ? placeOf(column) : sql`${JSON.stringify(first)} ->> '$'`;
  });
  values.push(placeOf(rows.map(({ note }) => fold(note))));

  const json = JSON.stringify(rows.map((_row, index) => varying.map((column) => column[index])));
  await db.run(sql`INSERT INTO transactions (${sql.raw(fields.map((field) => `"${field}"`).join())}, fold)
    SELECT ${sql.join(values, sql`, `)} FROM json_each(${json})`);
  await countChange(db);
}

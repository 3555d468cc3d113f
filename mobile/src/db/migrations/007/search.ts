import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { storedFold } from '#/db/schema/columns';
import { select } from '#/db/select';

const SEARCHED = { transactions: 'note', customers: 'name', ledger_entries: 'description' };
const ROWS_PER_STEP = 2000;

/** `fold` takes no room in a row, unless lower case alone does not give it. */
export async function addFold(db: Db, table: string, column: string): Promise<void> {
  await db.exec(`
    ALTER TABLE ${table} ADD COLUMN storedFold TEXT;
    ALTER TABLE ${table} ADD COLUMN fold TEXT AS (coalesce(storedFold, lower(${column})))`);
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { seq: number; text: string }[] = await select(
      db,
      { seq: 'seq', text: column },
      sql`${sql.raw(table)} WHERE seq > ${after} ORDER BY seq LIMIT ${ROWS_PER_STEP}`,
    );
    const stored = rows.map(({ seq, text }) => [seq, storedFold(text)]).filter(([, fold]) => fold !== null);
    await db.run(sql`UPDATE ${sql.raw(table)} SET storedFold = value ->> 1
      FROM json_each(${JSON.stringify(stored)}) WHERE seq = value ->> 0`);
    after = rows.at(-1)?.seq;
  }
}

/** Search reads the folded text alone, and folds more spellings together. */
export async function renewSearch(db: Db): Promise<void> {
  await db.exec('DROP TABLE IF EXISTS search_words');
  for (const [table, column] of Object.entries(SEARCHED)) {
    await db.exec(`ALTER TABLE ${table} DROP COLUMN fold`);
    await addFold(db, table, column);
  }
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { select } from '#/db/select';
import { fold } from '#/lib/text/fold';

const SEARCHED = { transactions: 'note', customers: 'name', ledger_entries: 'description' };
const ROWS_PER_STEP = 2000;

export async function foldAgain(db: Db, table: string, column: string): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { seq: number; text: string; folded: string }[] = await select(
      db,
      { seq: 'seq', text: column, folded: 'fold' },
      sql`${sql.raw(table)} WHERE seq > ${after} ORDER BY seq LIMIT ${ROWS_PER_STEP}`,
    );
    const changed = rows.flatMap(({ seq, text, folded }) =>
      fold(text) === folded ? [] : [[seq, fold(text)]],
    );
    await db.run(sql`UPDATE ${sql.raw(table)} SET fold = value ->> 1
      FROM json_each(${JSON.stringify(changed)}) WHERE seq = value ->> 0`);
    after = rows.at(-1)?.seq;
  }
}

/** Search reads the folded text alone, and folds more spellings together. */
export async function renewSearch(db: Db): Promise<void> {
  await db.exec('DROP TABLE IF EXISTS search_words');
  for (const [table, column] of Object.entries(SEARCHED)) await foldAgain(db, table, column);
}

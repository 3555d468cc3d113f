import type { Settings } from '@ledger/shared';
import Database from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { openBook, type Book, type Connection, type Db } from '#/db/book';
import { ROLLUPS } from '#/db/migrations';
import { recount } from '#/db/migrations/rollup';
import { startBook } from '#/db/settings';

/** Real SQLite in Node, behind the same interface as the phone's. */
export function connect(file = ':memory:'): Connection & { database: Database.Database } {
  const database = new Database(file);
  const statements = new Map<string, Database.Statement>();

  // Jest does not take the addon's own errors for Errors once a second test file has loaded it.
  async function guarded<Result>(work: () => Result): Promise<Result> {
    try {
      return work();
    } catch (error) {
      throw new Error((error as Error).message);
    }
  }

  return {
    database,
    values: (text, params = []) =>
      guarded(() => {
        const statement = statements.get(text) ?? database.prepare(text);
        statements.set(text, statement);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
      }),
    exec: (text) => guarded(() => void database.exec(text)),
    close: () => guarded(() => void database.close()),
  };
}

export const TEST_SETTINGS: Settings = {
  language: 'en',
  country: 'US',
  defaultCurrency: 'USD',
  dateFormat: 'language',
  digits: null,
  weekStart: null,
  theme: 'system',
  businessName: '',
  businessPhone: '',
  businessAddress: '',
};

/** A book as onboarding leaves it: settings and the starting categories. */
export async function startedBook(settings: Partial<Settings> = {}, connection = connect()): Promise<Book> {
  const book = await openBook(connection);
  await book.write(startBook, { ...TEST_SETTINGS, ...settings });
  return book;
}

/** Whether each word that is not marked as common lists exactly its uses. */
async function wordsAreRight(db: Db, source: string): Promise<boolean> {
  const counted = new Map<unknown, string[]>();
  for (const [seq, text] of await db.plain(`SELECT seq, fold FROM ${source}`)) {
    for (const word of (text as string).split(' ')) {
      if (!counted.get(word)?.push(String(seq))) counted.set(word, [String(seq)]);
    }
  }
  const kept = await db.plain('SELECT word, uses, seqs FROM search_words WHERE source = ?', [source]);
  const known = new Set(kept.map(([word]) => word));
  return (
    [...counted.keys()].every((word) => known.has(word)) &&
    kept.every(([word, uses, seqs]) => {
      const wanted = counted.get(word)?.sort();
      return (
        seqs === null ||
        (uses === wanted?.length && isDeepStrictEqual(String(seqs).match(/\d+/g)?.sort(), wanted))
      );
    })
  );
}

/** The tables of kept totals, and of words, that differ from a recount of their records. */
export async function wrongTotals(db: Db): Promise<string[]> {
  const wrong = [];
  for (const rollup of ROLLUPS) {
    const [kept, counted] = [`SELECT * FROM ${rollup.table}`, recount(rollup)];
    const differences = await db.values(
      sql.raw(
        `SELECT * FROM (${kept} EXCEPT ${counted}) UNION ALL SELECT * FROM (${counted} EXCEPT ${kept})`,
      ),
    );
    if (differences.length > 0) wrong.push(rollup.table);
  }
  for (const source of ['transactions', 'ledger_entries']) {
    if (!(await wordsAreRight(db, source))) wrong.push(`search_words of ${source}`);
  }
  return wrong;
}

import { STARTING_SETTINGS, type Settings } from '@ledger/shared';
import Database from 'better-sqlite3';
import { openBook, type Book, type Connection } from '#/db/book';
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
    another: async () => connect(file),
    close: () => guarded(() => void database.close()),
  };
}

export const TEST_SETTINGS: Settings = {
  language: 'en',
  country: 'US',
  defaultCurrency: 'USD',
  ...STARTING_SETTINGS,
};

/** A book as onboarding leaves it: settings and the starting categories. */
export async function startedBook(settings: Partial<Settings> = {}, connection = connect()): Promise<Book> {
  const book = await openBook(connection);
  await book.write(startBook, { ...TEST_SETTINGS, ...settings });
  return book;
}

import type { Connection } from '#/db/book';
import { Refusal } from '#/lib/refusal';
import * as plans from './001-plans';
import * as transactions from './002-transactions';
import * as ledger from './003-ledger';
import * as stock from './004-stock';
import * as keptBook from './005-kept-book';
import * as search from './006-lookups';
import { createRollup, type Rollup } from './rollup';

interface Migration {
  statements: string;
  rollups: Rollup[];
}

/** A database's `user_version` counts the migrations that it has had. A released one never changes. */
const MIGRATIONS: Migration[] = [plans, transactions, ledger, stock, keptBook, search];

export const DATABASE_VERSION = MIGRATIONS.length;
export const ROLLUPS = MIGRATIONS.flatMap((migration) => migration.rollups);

export async function migrate(
  connection: Connection,
  inTransaction: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const version = Number((await connection.values('PRAGMA user_version'))[0]?.[0]);
  if (version > DATABASE_VERSION) throw new Refusal('error.bookNewer');

  // Only now: switching the journal writes to the file, and a newer book must stay untouched.
  await connection.exec('PRAGMA journal_mode = WAL');
  if (version === DATABASE_VERSION) return;
  await inTransaction(async () => {
    for (const { statements, rollups } of MIGRATIONS.slice(version)) {
      await connection.exec([statements, ...rollups.map(createRollup)].join('\n'));
    }
    await connection.exec(`PRAGMA user_version = ${DATABASE_VERSION}`);
  });
}

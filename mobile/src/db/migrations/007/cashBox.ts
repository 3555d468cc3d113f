import type { Db } from '#/db/book';

/** Earlier payments move no wallet, and earlier budgets are personal. */
export const addCashBox = (db: Db): Promise<void> =>
  db.exec(`
    ALTER TABLE ledger_entries ADD COLUMN walletId TEXT REFERENCES wallets (id);
    ALTER TABLE budgets ADD COLUMN scope TEXT NOT NULL DEFAULT 'personal';
    ALTER TABLE budget_months ADD COLUMN scope TEXT NOT NULL DEFAULT 'personal';

    CREATE TABLE closings (
      seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
      walletId TEXT NOT NULL REFERENCES wallets (id) ON DELETE CASCADE,
      currency TEXT NOT NULL, date TEXT NOT NULL, counted INTEGER NOT NULL, transferId TEXT
    ) STRICT`);

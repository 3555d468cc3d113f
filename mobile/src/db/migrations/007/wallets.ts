import { FIRST_WALLET_ID } from '@ledger/shared';
import type { Db } from '#/db/book';

/** `linkId` is no foreign key: emptying a table that points to itself would search it once for each row. */
export const addWallets = (db: Db): Promise<void> =>
  db.exec(`
    CREATE TABLE wallets (
      seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
      name TEXT, kind TEXT NOT NULL, scope TEXT NOT NULL, position INTEGER NOT NULL, archived INTEGER NOT NULL
    ) STRICT;
    INSERT INTO wallets SELECT 1, '${FIRST_WALLET_ID}', 0, 0, 0, NULL, 'cash', 'personal', 0, 0
      WHERE EXISTS (SELECT 1 FROM settings) OR EXISTS (SELECT 1 FROM transactions);

    ALTER TABLE transactions ADD COLUMN walletId TEXT REFERENCES wallets (id);
    ALTER TABLE transactions ADD COLUMN scope TEXT NOT NULL DEFAULT 'personal';
    ALTER TABLE transactions ADD COLUMN mark TEXT;
    ALTER TABLE transactions ADD COLUMN linkId TEXT;
    UPDATE transactions SET walletId = '${FIRST_WALLET_ID}'`);

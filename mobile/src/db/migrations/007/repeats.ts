import type { Db } from '#/db/book';

export const addRepeats = (db: Db): Promise<void> =>
  db.exec(`
    CREATE TABLE repeats (
      seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
      type TEXT NOT NULL, amount INTEGER NOT NULL, currency TEXT NOT NULL,
      walletId TEXT NOT NULL REFERENCES wallets (id), categoryId TEXT REFERENCES categories (id),
      projectId TEXT REFERENCES projects (id), note TEXT NOT NULL,
      toWalletId TEXT REFERENCES wallets (id), toAmount INTEGER, toCurrency TEXT, fee INTEGER,
      unit TEXT NOT NULL, every INTEGER NOT NULL, calendar TEXT NOT NULL, start TEXT NOT NULL, until TEXT,
      settled INTEGER NOT NULL, savesItself INTEGER NOT NULL, pausedOn TEXT
    ) STRICT`);

/** The tables of the first release. Version 6 changed only what is derived from them. */
export const FIRST_TABLES = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE categories (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    name TEXT NOT NULL, kind TEXT NOT NULL, preset TEXT
  ) STRICT;

  CREATE TABLE projects (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    name TEXT NOT NULL, client TEXT, status TEXT NOT NULL, currency TEXT NOT NULL
  ) STRICT;

  CREATE TABLE budgets (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    name TEXT NOT NULL, categoryId TEXT REFERENCES categories (id) ON DELETE CASCADE,
    amount INTEGER NOT NULL, currency TEXT NOT NULL, period TEXT NOT NULL, start TEXT, "end" TEXT
  ) STRICT;

  CREATE TABLE transactions (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    type TEXT NOT NULL, amount INTEGER NOT NULL, currency TEXT NOT NULL,
    categoryId TEXT REFERENCES categories (id), projectId TEXT REFERENCES projects (id),
    date TEXT NOT NULL, note TEXT NOT NULL, opening INTEGER NOT NULL, fold TEXT NOT NULL
  ) STRICT;

  CREATE TABLE customers (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    name TEXT NOT NULL, phone TEXT, note TEXT, currency TEXT NOT NULL, language TEXT,
    creditLimit INTEGER, archived INTEGER NOT NULL, remindedAt INTEGER, fold TEXT NOT NULL,
    activity INTEGER NOT NULL DEFAULT 0,
    balance INTEGER NOT NULL DEFAULT 0
      CONSTRAINT exact_total CHECK (abs(balance) <= 9007199254740991)
  ) STRICT;

  CREATE TABLE ledger_entries (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers (id), kind TEXT NOT NULL, mark TEXT,
    amount INTEGER NOT NULL, date TEXT NOT NULL, promisedDate TEXT, description TEXT NOT NULL,
    fold TEXT NOT NULL
  ) STRICT;

  CREATE TABLE ledger_edits (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    entryId TEXT NOT NULL REFERENCES ledger_entries (id) ON DELETE CASCADE,
    customerId TEXT NOT NULL, kind TEXT NOT NULL, mark TEXT,
    amount INTEGER NOT NULL, date TEXT NOT NULL, promisedDate TEXT, description TEXT NOT NULL
  ) STRICT;

  CREATE TABLE products (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    name TEXT NOT NULL, sku TEXT, unit TEXT NOT NULL, price INTEGER, currency TEXT NOT NULL,
    quantity INTEGER NOT NULL, lowStockAt INTEGER
  ) STRICT;

  CREATE TABLE stock_moves (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    delta INTEGER NOT NULL, reason TEXT NOT NULL, date TEXT NOT NULL
  ) STRICT;

  CREATE TABLE kept_book (seq INTEGER PRIMARY KEY, part TEXT NOT NULL) STRICT;
`;

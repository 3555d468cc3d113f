import type { Rollup } from './rollup';

export const statements = `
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
`;

export const rollups: Rollup[] = [];

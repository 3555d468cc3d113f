import type { Rollup } from './rollup';

export const statements = `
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

  CREATE INDEX stock_moves_by_product ON stock_moves (productId, date, seq);
`;

export const rollups: Rollup[] = [
  {
    table: 'stock_totals',
    source: 'stock_moves',
    where: 'TRUE',
    keys: { productId: 'row.productId' },
    sums: { moved: 'row.delta' },
  },
];

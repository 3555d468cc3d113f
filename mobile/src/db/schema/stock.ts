import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns, whole } from './columns';

export const products = sqliteTable('products', {
  ...recordColumns(),
  name: text().notNull(),
  sku: text(),
  unit: text().notNull(),
  price: integer(),
  currency: text().notNull(),
  quantity: whole(),
  lowStockAt: integer(),
});

export const stockMoves = sqliteTable('stock_moves', {
  ...recordColumns(),
  productId: text().notNull(),
  delta: whole(),
  reason: text().notNull(),
  date: text().notNull(),
});

export const stockTotals = sqliteTable('stock_totals', {
  productId: text().notNull(),
  moved: whole(),
  count: whole(),
});

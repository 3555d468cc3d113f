import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, recordColumns, whole } from './columns';

const detailColumns = () => ({
  name: text().notNull(),
  sku: text(),
  unit: text().notNull(),
  price: integer(),
  currency: text().notNull(),
  lowStockAt: integer(),
  archived: flag(),
});

export const products = sqliteTable('products', {
  ...recordColumns(),
  ...detailColumns(),
  quantity: whole(),
});

export const productEdits = sqliteTable('product_edits', {
  ...recordColumns(),
  ...detailColumns(),
  productId: text().notNull(),
  changedOn: text().notNull(),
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

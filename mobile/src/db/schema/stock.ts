import type { Party } from '@ledger/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, foldColumns, recordColumns, whole } from './columns';

const detailColumns = () => ({
  name: text().notNull(),
  sku: text(),
  unit: text().notNull(),
  price: integer(),
  cost: integer(),
  currency: text().notNull(),
  lowStockAt: integer(),
  archived: flag(),
});

export const products = sqliteTable('products', {
  ...recordColumns(),
  ...detailColumns(),
  quantity: whole(),
  ...foldColumns(),
});

export const productEdits = sqliteTable('product_edits', {
  ...recordColumns(),
  ...detailColumns(),
  productId: text().notNull(),
  changedOn: text().notNull(),
});

export const stockMoves = sqliteTable('stock_moves', {
  ...recordColumns(),
  productId: text(),
  delta: whole(),
  reason: text().notNull(),
  date: text().notNull(),
  entryId: text(),
  transactionId: text(),
  party: text().$type<Party>(),
  price: integer(),
});

export const cashReceipts = sqliteTable('cash_receipts', {
  ...recordColumns(),
  transactionId: text().notNull(),
  number: whole(),
});

export const stockTotals = sqliteTable('stock_totals', {
  productId: text().notNull(),
  moved: whole(),
  count: whole(),
});

import type { Category, TransactionType } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MONEY } from '#/lib/money/figures';
import { flag, recordColumns, totalColumns, whole } from './columns';

export const categories = sqliteTable('categories', {
  ...recordColumns(),
  name: text().notNull(),
  kind: text().$type<TransactionType>().notNull(),
  preset: text().$type<Category['preset']>(),
});

export const transactions = sqliteTable('transactions', {
  ...recordColumns(),
  type: text().$type<TransactionType>().notNull(),
  amount: whole(),
  currency: text().notNull(),
  categoryId: text(),
  projectId: text(),
  date: text().notNull(),
  note: text().notNull(),
  opening: flag(),
  /** The note as search compares it. */
  fold: text().notNull(),
});

const totals = () => ({ currency: text().notNull(), ...totalColumns(MONEY) });

export const currencyTotals = sqliteTable('currency_totals', totals());
export const dayTotals = sqliteTable('day_totals', { date: text().notNull(), ...totals() });
/** `categoryId` is empty for what has no category. */
export const categoryTotals = sqliteTable('category_totals', {
  month: text().notNull(),
  categoryId: text().notNull(),
  ...totals(),
});
export const projectTotals = sqliteTable('project_totals', { projectId: text().notNull(), ...totals() });

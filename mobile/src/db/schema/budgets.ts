import type { Budget } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns, whole } from './columns';

export const budgets = sqliteTable('budgets', {
  ...recordColumns(),
  name: text().notNull(),
  categoryId: text(),
  amount: whole(),
  currency: text().notNull(),
  period: text().$type<Budget['period']>().notNull(),
  start: text(),
  end: text(),
});

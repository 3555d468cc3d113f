import type { Budget, Scope } from '@ledger/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns, whole } from './columns';

const termColumns = () => ({
  name: text().notNull(),
  scope: text().$type<Scope>().notNull(),
  categoryId: text(),
  amount: whole(),
  currency: text().notNull(),
  period: text().$type<Budget['period']>().notNull(),
  start: text(),
  end: text(),
});

export const budgets = sqliteTable('budgets', { ...recordColumns(), ...termColumns(), since: text() });

export const budgetMonths = sqliteTable('budget_months', {
  ...recordColumns(),
  ...termColumns(),
  budgetId: text().notNull(),
  month: text().notNull(),
  lastSpent: integer(),
});

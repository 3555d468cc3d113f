import type { Budget, Project } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns, softDeletedColumns, whole } from './columns';

export const projects = sqliteTable('projects', {
  ...softDeletedColumns(),
  name: text().notNull(),
  client: text(),
  status: text().$type<Project['status']>().notNull(),
  currency: text().notNull(),
});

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

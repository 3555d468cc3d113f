import type { Project } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './columns';

export const projects = sqliteTable('projects', {
  ...recordColumns(),
  name: text().notNull(),
  client: text(),
  status: text().$type<Project['status']>().notNull(),
  currency: text().notNull(),
});

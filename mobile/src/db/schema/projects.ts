import type { Project } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { softDeletedColumns } from './columns';

export const projects = sqliteTable('projects', {
  ...softDeletedColumns(),
  name: text().notNull(),
  client: text(),
  status: text().$type<Project['status']>().notNull(),
  currency: text().notNull(),
});

import type { Repeat } from '@ledger/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, recordColumns, whole } from './columns';

export const repeats = sqliteTable('repeats', {
  ...recordColumns(),
  type: text().$type<Repeat['type']>().notNull(),
  amount: whole(),
  currency: text().notNull(),
  walletId: text().notNull(),
  categoryId: text(),
  projectId: text(),
  note: text().notNull(),
  toWalletId: text(),
  toAmount: integer(),
  toCurrency: text(),
  fee: integer(),
  unit: text().$type<Repeat['unit']>().notNull(),
  every: whole(),
  calendar: text().$type<Repeat['calendar']>().notNull(),
  start: text().notNull(),
  until: text(),
  settled: whole(),
  savesItself: flag(),
  pausedOn: text(),
});

import type { Category, Scope, Transaction, TransactionType, Wallet } from '@ledger/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MONEY } from '#/lib/money/figures';
import { flag, foldColumns, recordColumns, totalColumns, whole } from './columns';

export const categories = sqliteTable('categories', {
  ...recordColumns(),
  name: text().notNull(),
  kind: text().$type<TransactionType>().notNull(),
  preset: text().$type<Category['preset']>(),
  icon: text().$type<Category['icon']>(),
  color: text().$type<Category['color']>(),
});

const scope = () => text().$type<Scope>().notNull();

export const wallets = sqliteTable('wallets', {
  ...recordColumns(),
  name: text(),
  kind: text().$type<Wallet['kind']>().notNull(),
  scope: scope(),
  position: whole(),
  archived: flag(),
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
  walletId: text().notNull(),
  scope: scope(),
  mark: text().$type<Transaction['mark']>(),
  linkId: text(),
  ...foldColumns(),
});

const totals = () => ({ currency: text().notNull(), ...totalColumns(MONEY) });

export const currencyTotals = sqliteTable('currency_totals', { scope: scope(), ...totals() });
export const walletTotals = sqliteTable('wallet_totals', { walletId: text().notNull(), ...totals() });
export const dayTotals = sqliteTable('day_totals', { scope: scope(), date: text().notNull(), ...totals() });
/** `categoryId` is empty for what has no category. */
export const categoryTotals = sqliteTable('category_totals', {
  scope: scope(),
  month: text().notNull(),
  categoryId: text().notNull(),
  ...totals(),
});
export const projectTotals = sqliteTable('project_totals', { projectId: text().notNull(), ...totals() });

import type { LedgerEntry, Party } from '@ledger/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TRADE } from '#/lib/shop/figures';
import { flag, foldColumns, recordColumns, totalColumns, whole } from './columns';

const party = () => text().$type<Party>().notNull();

export const customers = sqliteTable('customers', {
  ...recordColumns(),
  party: party(),
  name: text().notNull(),
  phone: text(),
  note: text(),
  currency: text().notNull(),
  language: text(),
  creditLimit: integer(),
  archived: flag(),
  remindedAt: integer(),
  ...foldColumns(),
  /** Σ credit − Σ payment. Triggers keep it, on the row itself so that an index can order the list by it. */
  balance: whole().default(0),
  /** Higher for a later latest entry, and 0 with none. Kept by the same triggers. */
  activity: whole().default(0),
});

const entryColumns = () => ({
  customerId: text().notNull(),
  kind: text().$type<LedgerEntry['kind']>().notNull(),
  mark: text().$type<LedgerEntry['mark']>(),
  amount: whole(),
  date: text().notNull(),
  promisedDate: text(),
  description: text().notNull(),
});

export const ledgerEntries = sqliteTable('ledger_entries', {
  ...recordColumns(),
  ...entryColumns(),
  saleId: text(),
  number: integer(),
  walletId: text(),
  ...foldColumns(),
});

export const ledgerEdits = sqliteTable('ledger_edits', {
  ...recordColumns(),
  entryId: text().notNull(),
  ...entryColumns(),
});

export const closings = sqliteTable('closings', {
  ...recordColumns(),
  walletId: text().notNull(),
  currency: text().notNull(),
  date: text().notNull(),
  counted: whole(),
  transferId: text(),
});

export const counters = sqliteTable('counters', {
  ...recordColumns(),
  name: text().notNull(),
  last: whole(),
});

const totals = () => totalColumns(TRADE);
const totalsByCurrency = () => ({ currency: text().notNull(), party: party(), ...totals() });

export const customerTotals = sqliteTable('customer_totals', { customerId: text().notNull(), ...totals() });
export const ledgerTotals = sqliteTable('ledger_totals', totalsByCurrency());
export const ledgerDayTotals = sqliteTable('ledger_day_totals', {
  date: text().notNull(),
  ...totalsByCurrency(),
});
/** Sums of customers' balances, with those who owe kept apart from those who paid ahead. */
export const dueTotals = sqliteTable('due_totals', {
  currency: text().notNull(),
  party: party(),
  toCollect: whole(),
  advances: whole(),
  count: whole(),
});

import {
  budgetMonthSchema,
  budgetSchema,
  cashReceiptSchema,
  categorySchema,
  closingSchema,
  counterSchema,
  customerSchema,
  ledgerEditSchema,
  ledgerEntrySchema,
  productEditSchema,
  productSchema,
  projectSchema,
  repeatSchema,
  stockMoveSchema,
  transactionSchema,
  walletSchema,
} from '@ledger/shared';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { categories, transactions, wallets } from './schema/money';
import { budgetMonths, budgets } from './schema/budgets';
import { projects } from './schema/projects';
import { repeats } from './schema/repeats';
import { closings, counters, customers, ledgerEdits, ledgerEntries } from './schema/shop';
import { cashReceipts, productEdits, products, stockMoves } from './schema/stock';

export interface RecordType {
  table: SQLiteTable & { id: SQLiteColumn; deleted: SQLiteColumn };
  schema: z.ZodObject;
  /** The field whose folded text is stored for search. */
  searched?: string;
}

/** Every kind of record in a book. A kind comes after those that it points to. */
export const RECORD_TYPES = {
  categories: { table: categories, schema: categorySchema },
  wallets: { table: wallets, schema: walletSchema },
  projects: { table: projects, schema: projectSchema },
  budgets: { table: budgets, schema: budgetSchema },
  budgetMonths: { table: budgetMonths, schema: budgetMonthSchema },
  transactions: { table: transactions, schema: transactionSchema, searched: 'note' },
  repeats: { table: repeats, schema: repeatSchema },
  customers: { table: customers, schema: customerSchema, searched: 'name' },
  ledgerEntries: { table: ledgerEntries, schema: ledgerEntrySchema, searched: 'description' },
  ledgerEdits: { table: ledgerEdits, schema: ledgerEditSchema },
  closings: { table: closings, schema: closingSchema },
  counters: { table: counters, schema: counterSchema },
  products: { table: products, schema: productSchema, searched: 'name' },
  productEdits: { table: productEdits, schema: productEditSchema },
  stockMoves: { table: stockMoves, schema: stockMoveSchema },
  cashReceipts: { table: cashReceipts, schema: cashReceiptSchema },
} satisfies Record<string, RecordType>;

export type RecordKind = keyof typeof RECORD_TYPES;

export const RECORD_KINDS = Object.keys(RECORD_TYPES) as RecordKind[];

export const tableOf = (kind: RecordKind) => RECORD_TYPES[kind].table;

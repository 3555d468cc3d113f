import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  noteSchema,
  recordFields,
  textSchema,
} from './values';

export const transactionTypeSchema = z.enum(['income', 'expense']);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const transactionSchema = z.object({
  ...recordFields,
  type: transactionTypeSchema,
  amount: amountSchema,
  currency: currencySchema,
  categoryId: idSchema.nullable(),
  projectId: idSchema.nullable(),
  date: daySchema,
  note: noteSchema,
  /** Money already on hand: part of the balance, never of a period's income or expense. */
  opening: z.boolean(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const STARTING_CATEGORIES = {
  expense: ['food', 'transport', 'rent', 'bills', 'shopping', 'health', 'education', 'supplies', 'wages'],
  income: ['salary', 'sales', 'services', 'gifts'],
} as const;

export const categorySchema = z.object({
  ...recordFields,
  name: textSchema('category').min(1),
  kind: transactionTypeSchema,
  /** Set on a starting category, whose shown name follows the language until it is renamed. */
  preset: z.enum([...STARTING_CATEGORIES.expense, ...STARTING_CATEGORIES.income]).nullable(),
});
export type Category = z.infer<typeof categorySchema>;

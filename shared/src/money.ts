import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  nameSchema,
  noteSchema,
  recordFields,
  textSchema,
} from './values';

/** Whose money it is: the owner's own, or the shop's. */
export const scopeSchema = z.enum(['personal', 'business']);
export type Scope = z.infer<typeof scopeSchema>;

export const WALLET_KINDS = ['cash', 'bank', 'mobile', 'card', 'loan'] as const;

/** The wallet that a book starts with, and that holds all of a book from before there were wallets. */
export const FIRST_WALLET_ID = '00000000-0000-7000-8000-000000000001';

export const walletSchema = z.object({
  ...recordFields,
  /** With none, it is called after its kind, in the user's language. */
  name: nameSchema.nullable(),
  kind: z.enum(WALLET_KINDS),
  /** Fixed once it is made. */
  scope: scopeSchema,
  position: z.int(),
  archived: z.boolean(),
});
export type Wallet = z.infer<typeof walletSchema>;

const transactionTypeSchema = z.enum(['income', 'expense']);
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
  walletId: idSchema,
  /** Always its wallet's. It is repeated so that either scope is read from an index without the other. */
  scope: scopeSchema,
  /**
   * A `transfer` is two rows, an expense and an income, and may have a `fee`. A `refund` is an expense that came
   * back. A `count` is the difference between a wallet's balance and what was really there.
   */
  mark: z.enum(['transfer', 'fee', 'refund', 'count']).nullable(),
  /** On every row of a transfer, the id of its outgoing side. On a refund, the id of its expense. */
  linkId: idSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const STARTING_CATEGORIES = {
  expense: ['food', 'transport', 'rent', 'bills', 'shopping', 'health', 'education', 'supplies', 'wages'],
  income: ['salary', 'sales', 'services', 'gifts'],
} as const;

/** Each starting category has the picture of its own name. */
export const CATEGORY_ICONS = [
  ...STARTING_CATEGORIES.expense,
  ...([
    'groceries',
    'tea',
    'fuel',
    'phone',
    'clothes',
    'children',
    'farm',
    'charity',
    'travel',
    'fun',
  ] as const),
  ...STARTING_CATEGORIES.income,
  'other',
] as const;
export const CATEGORY_COLORS = ['red', 'orange', 'brown', 'green', 'blue', 'purple', 'pink', 'grey'] as const;

export const categorySchema = z.object({
  ...recordFields,
  name: textSchema('category').min(1),
  kind: transactionTypeSchema,
  /** Set on a starting category, whose shown name follows the language until it is renamed. The shop's two keep it even then. */
  preset: z.enum([...STARTING_CATEGORIES.expense, ...STARTING_CATEGORIES.income]).nullable(),
  /** Both are null until she chooses, and the category has its usual look. */
  icon: z.enum(CATEGORY_ICONS).nullable(),
  color: z.enum(CATEGORY_COLORS).nullable(),
});
export type Category = z.infer<typeof categorySchema>;

import { z } from 'zod';
import {
  amountSchema,
  calendarSchema,
  currencySchema,
  daySchema,
  idSchema,
  noteSchema,
  recordFields,
} from './values';

export const REPEAT_UNITS = ['week', 'month', 'year'] as const;
export const MAX_EVERY = 99;

/** A transaction or a transfer that comes round. It moves no money until one of its days is saved. */
export const repeatSchema = z.object({
  ...recordFields,
  type: z.enum(['income', 'expense', 'transfer']),
  amount: amountSchema,
  currency: currencySchema,
  walletId: idSchema,
  categoryId: idSchema.nullable(),
  projectId: idSchema.nullable(),
  note: noteSchema,
  /** These four are a transfer's. */
  toWalletId: idSchema.nullable(),
  toAmount: amountSchema.nullable(),
  toCurrency: currencySchema.nullable(),
  fee: amountSchema.nullable(),
  unit: z.enum(REPEAT_UNITS),
  every: z.int().min(1).max(MAX_EVERY),
  /** Whose months and years it counts: the book's when its days were chosen. */
  calendar: calendarSchema,
  /** Every day is counted from this one, so that the 31st comes back after a short month. */
  start: daySchema,
  /** The last day that it may fall on. */
  until: daySchema.nullable(),
  /** How many of its days have been saved or skipped. It is written together with what was saved. */
  settled: z.int().min(0).max(100_000),
  savesItself: z.boolean(),
  pausedOn: daySchema.nullable(),
});
export type Repeat = z.infer<typeof repeatSchema>;

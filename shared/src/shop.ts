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
  timestampSchema,
} from './values';

export const PARTIES = ['customer', 'supplier'] as const;
export type Party = (typeof PARTIES)[number];

/** Anyone with a page in the credit book. A supplier's credit is what the shop bought, and so owes. */
export const customerSchema = z.object({
  ...recordFields,
  party: z.enum(PARTIES),
  name: nameSchema,
  phone: textSchema('phone').nullable(),
  note: noteSchema.nullable(),
  currency: currencySchema,
  /** The language of this customer's reminders and statements; null follows the app. */
  language: textSchema('code').nullable(),
  creditLimit: amountSchema.nullable(),
  archived: z.boolean(),
  remindedAt: timestampSchema.nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

/** Marks of a payment that lowers the due although no money was collected. */
export const REDUCTION_MARKS = ['discount', 'return', 'writeOff'] as const;

const entryFields = {
  customerId: idSchema,
  kind: z.enum(['credit', 'payment']),
  /** `opening` is a due (credit) or an advance (payment) carried over from a paper book. */
  mark: z.enum(['opening', ...REDUCTION_MARKS]).nullable(),
  amount: amountSchema,
  date: daySchema,
  promisedDate: daySchema.nullable(),
  description: noteSchema,
};

export const ledgerEntrySchema = z.object({
  ...recordFields,
  ...entryFields,
  /** The sale or purchase that this lowers: it is its "Paid now", its discount or a return. */
  saleId: idSchema.nullable(),
  /** Of its receipt or bill. */
  number: z.int().positive().nullable(),
  /** The shop wallet that a payment of money went into or came from; null when it is outside them. */
  walletId: idSchema.nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** What an entry said before an edit, made at `createdAt`. */
export const ledgerEditSchema = z.object({ ...recordFields, entryId: idSchema, ...entryFields });
export type LedgerEdit = z.infer<typeof ledgerEditSchema>;

/** What a shop wallet really held at the end of a day. Any difference is that day's `count` transaction, or its transfer. */
export const closingSchema = z.object({
  ...recordFields,
  walletId: idSchema,
  currency: currencySchema,
  date: daySchema,
  counted: z.int().min(0),
  /** The transfer as which a difference was put down to the owner. It may have been deleted since. */
  transferId: idSchema.nullable(),
});
export type Closing = z.infer<typeof closingSchema>;

/** The last running number that was given out. It outlives the record that got it. */
export const counterSchema = z.object({ ...recordFields, name: z.enum(['receipt']), last: z.int().min(0) });

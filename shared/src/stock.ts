import { z } from 'zod';
import { MAX_AMOUNT, MAX_QUANTITY } from './limits';
import { PARTIES } from './shop';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  recordFields,
  textSchema,
} from './values';

const productDetails = {
  name: nameSchema,
  sku: textSchema('code').nullable(),
  unit: textSchema('code'),
  price: amountSchema.nullable(),
  /** What she says a unit costs. A purchase brings a cost of its own. */
  cost: amountSchema.nullable(),
  currency: currencySchema,
  lowStockAt: quantitySchema.nullable(),
  archived: z.boolean(),
};

export const productSchema = z.object({
  ...recordFields,
  ...productDetails,
  /** The starting quantity. What is in stock is this plus the product's moves. */
  quantity: quantitySchema,
});
export type Product = z.infer<typeof productSchema>;

/** What a product's details were on the days before `changedOn`. */
export const productEditSchema = z.object({
  ...recordFields,
  ...productDetails,
  productId: idSchema,
  changedOn: daySchema,
});

/** Goods that came in or went out: an adjustment by hand, or a line of a sale, a purchase or a return. */
export const stockMoveSchema = z.object({
  ...recordFields,
  /** Null on a line of free text, which moves no stock. */
  productId: idSchema.nullable(),
  delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  /** On a line, what the item was called that day. */
  reason: noteSchema,
  date: daySchema,
  /** A line has one of these two: it is on credit, or for cash. The rest of its fields are null by hand. */
  entryId: idSchema.nullable(),
  transactionId: idSchema.nullable(),
  /** The side that the goods went to or came from. */
  party: z.enum(PARTIES).nullable(),
  /** Of one unit. Zero is a gift. */
  price: z.int().min(0).max(MAX_AMOUNT).nullable(),
});
export type StockMove = z.infer<typeof stockMoveSchema>;

/** The running number of a cash sale's receipt. */
export const cashReceiptSchema = z.object({
  ...recordFields,
  transactionId: idSchema,
  number: z.int().positive(),
});

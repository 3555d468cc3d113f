import { z } from 'zod';
import { MAX_QUANTITY } from './limits';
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

export const stockMoveSchema = z.object({
  ...recordFields,
  productId: idSchema,
  delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  reason: noteSchema,
  date: daySchema,
});
export type StockMove = z.infer<typeof stockMoveSchema>;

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

export const productSchema = z.object({
  ...recordFields,
  name: nameSchema,
  sku: textSchema('code').nullable(),
  unit: textSchema('code'),
  price: amountSchema.nullable(),
  currency: currencySchema,
  /** The starting quantity. What is in stock is this plus the product's moves. */
  quantity: quantitySchema,
  lowStockAt: quantitySchema.nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const stockMoveSchema = z.object({
  ...recordFields,
  productId: idSchema,
  delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  reason: noteSchema,
  date: daySchema,
});
export type StockMove = z.infer<typeof stockMoveSchema>;

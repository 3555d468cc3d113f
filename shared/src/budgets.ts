import { z } from 'zod';
import { amountSchema, currencySchema, daySchema, idSchema, nameSchema, recordFields } from './values';

export const budgetSchema = z.object({
  ...recordFields,
  name: nameSchema,
  /** Null covers all expenses. */
  categoryId: idSchema.nullable(),
  amount: amountSchema,
  currency: currencySchema,
  period: z.enum(['monthly', 'custom']),
  start: daySchema.nullable(),
  end: daySchema.nullable(),
});
export type Budget = z.infer<typeof budgetSchema>;

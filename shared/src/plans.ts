import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  nameSchema,
  recordFields,
  softDeletedFields,
} from './values';

export const projectSchema = z.object({
  ...softDeletedFields,
  name: nameSchema,
  client: nameSchema.nullable(),
  status: z.enum(['active', 'closed']),
  currency: currencySchema,
});
export type Project = z.infer<typeof projectSchema>;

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

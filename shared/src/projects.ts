import { z } from 'zod';
import { currencySchema, nameSchema, softDeletedFields } from './values';

export const projectSchema = z.object({
  ...softDeletedFields,
  name: nameSchema,
  client: nameSchema.nullable(),
  status: z.enum(['active', 'closed']),
  currency: currencySchema,
});
export type Project = z.infer<typeof projectSchema>;

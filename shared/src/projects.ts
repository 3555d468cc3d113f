import { z } from 'zod';
import { currencySchema, nameSchema, recordFields } from './values';

export const projectSchema = z.object({
  ...recordFields,
  name: nameSchema,
  client: nameSchema.nullable(),
  status: z.enum(['active', 'closed']),
  currency: currencySchema,
});
export type Project = z.infer<typeof projectSchema>;

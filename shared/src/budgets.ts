import { z } from 'zod';
import { scopeSchema } from './money';
import {
  amountSchema,
  CALENDARS,
  currencySchema,
  daySchema,
  idSchema,
  nameSchema,
  recordFields,
} from './values';

/** `2027-01`, or in any other calendar `1405-10@persian`. */
const monthSchema = z
  .string()
  .regex(new RegExp(String.raw`^\d{4}-((0[1-9]|1[0-2])(@(${CALENDARS.join('|')}))?|13@ethiopic)$`));

const terms = {
  name: nameSchema,
  /** Whose expenses it counts. */
  scope: scopeSchema,
  /** Null covers all expenses. */
  categoryId: idSchema.nullable(),
  amount: amountSchema,
  currency: currencySchema,
  period: z.enum(['monthly', 'custom']),
  start: daySchema.nullable(),
  end: daySchema.nullable(),
};

export const budgetSchema = z.object({
  ...recordFields,
  ...terms,
  /** The first month that these terms judge; null when they have held from the budget's beginning. */
  since: monthSchema.nullable(),
});
export type Budget = z.infer<typeof budgetSchema>;

/** The terms that a budget had in a finished month. It outlives the budget. */
export const budgetMonthSchema = z.object({
  ...recordFields,
  ...terms,
  budgetId: idSchema,
  month: monthSchema,
  /** What had been spent when its category was deleted, after which that can no longer be counted. */
  lastSpent: z.int().nullable(),
});

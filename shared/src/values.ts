import { z } from 'zod';
import { MAX_AMOUNT, MAX_LENGTH, MAX_QUANTITY } from './limits';

export const idSchema = z.uuid();
export const amountSchema = z.int().positive().max(MAX_AMOUNT);
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
/** `YYYY-MM-DD`: a day on the wall calendar, which no time zone moves. */
export const daySchema = z.iso.date();
/** `persian` is the Solar Hijri calendar, and `bikram` Bikram Sambat. */
export const CALENDARS = ['gregorian', 'persian', 'bikram', 'ethiopic', 'buddhist'] as const;
export const calendarSchema = z.enum(CALENDARS);
export type Calendar = z.infer<typeof calendarSchema>;
/** Milliseconds since 1970, UTC. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const wellFormed = (text: string) =>
  text.replace(SURROGATES, (units) => (units.length === 2 ? units : '\ufffd'));

/**
 * What a person types. Half an emoji, which a field's limit can leave, becomes one replacement character:
 * SQLite would give it back as three, too long to pass this check when the backup is restored.
 */
export const textSchema = (field: keyof typeof MAX_LENGTH) =>
  z.string().max(MAX_LENGTH[field]).overwrite(wellFormed);
export const nameSchema = textSchema('name').min(1);
export const noteSchema = textSchema('note');

/** What every record has. */
export const recordFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

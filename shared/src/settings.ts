import { z } from 'zod';
import { calendarSchema, currencySchema, textSchema } from './values';

/** `language` writes dates the way that the language and region do. */
export const DATE_FORMATS = ['language', 'dd/MM/yyyy', 'MM/dd/yyyy', 'yyyy-MM-dd', 'dd.MM.yyyy'] as const;

/** The settings that belong to a book, and so travel with its backup. */
export const settingsSchema = z.object({
  language: textSchema('code').min(2),
  /** ISO 3166 code. Decides number marks and the week's first day, and completes local phone numbers. */
  country: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  defaultCurrency: currencySchema,
  dateFormat: z.enum(DATE_FORMATS),
  /** Null follows the language and country. */
  digits: z.enum(['local', 'latin']).nullable(),
  /** 0 is Sunday; null follows the country. */
  weekStart: z.int().min(0).max(6).nullable(),
  /** What a month and a year are. Left out, it is the Gregorian. */
  calendar: calendarSchema.optional(),
  /** The number of the month with which the table by month begins. Left out, it is the first. */
  yearStart: z.int().min(1).max(13).optional(),
  theme: z.enum(['system', 'light', 'dark']),
  businessName: textSchema('name'),
  businessPhone: textSchema('phone'),
  businessAddress: textSchema('address'),
  /** Printed on reminders, bills and statements. */
  howToPay: textSchema('address').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** What a new book starts with, wherever the phone is. */
export const STARTING_SETTINGS: Omit<Settings, 'language' | 'country' | 'defaultCurrency'> = {
  dateFormat: 'language',
  digits: null,
  weekStart: null,
  theme: 'system',
  businessName: '',
  businessPhone: '',
  businessAddress: '',
};

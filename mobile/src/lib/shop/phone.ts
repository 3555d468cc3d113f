import { MAX_LENGTH } from '@ledger/shared/limits';
// The smaller metadata checks little but length, and takes an Indian number for a Bangladeshi one.
import {
  AsYouType,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { readText, Refusal } from '#/lib/refusal';
import { fold } from '#/lib/text/fold';

/** What may stand between the digits of a stored number. */
export const PHONE_MARKS = [' ', '-', '(', ')', '.', '/', '+'];

const PHONE = /^\(?\+?[\d ()./-]+$/;
const FEWEST_DIGITS = 3;

// Numbers copied from contacts and chats carry direction marks, odd spaces and long dashes.
const tidy = (text: string) =>
  fold(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
const digitsOf = (text: string) => text.replace(/\D/g, '');
const known = (country: string | null) => (country && isSupportedCountry(country) ? country : undefined);
const withPlus = (text: string) => text.replace(/^00/, '+');

/** A number as it is stored: as typed, in the digits 0–9. Null when the text is empty. */
export function readPhone(text: string): string | null | Refusal {
  const phone = readText(tidy(text), MAX_LENGTH.phone);
  if (phone instanceof Refusal) return phone;
  if (!phone) return null;
  return PHONE.test(phone) && digitsOf(phone).length >= FEWEST_DIGITS
    ? phone
    : new Refusal('ledger.phoneInvalid');
}

const readingsOf = (phone: string, country: string | null) => [
  parsePhoneNumberFromString(tidy(phone), known(country)),
  parsePhoneNumberFromString(withPlus(tidy(phone))),
];

// A number typed with its plus needs no guess, and may be of a range that is newer than the metadata.
const completed = (phone: string, country: string | null) =>
  readingsOf(phone, country).find((number) =>
    phone.includes('+') ? number?.isPossible() : number?.isValid(),
  );

/** "+8801700000000". The country completes a local number only if it is valid there; otherwise null. */
export const internationalPhone = (phone: string, country: string | null): string | null =>
  completed(phone, country)?.number ?? null;

/** The same number for reading: "+880 1700 000000". */
export const spacedInternationalPhone = (phone: string, country: string | null): string | null =>
  completed(phone, country)?.formatInternational() ?? null;

export interface PhoneSearch {
  /** The digits as typed, to be found anywhere in a number. */
  digits: string;
  /** What is left without a country or trunk prefix, to be found where a number's own digits start. */
  starts: string[];
}

/** Null when the text is not part of a phone number. */
export function readPhoneSearch(typed: string, country: string | null): PhoneSearch | null {
  const text = tidy(typed);
  const digits = digitsOf(text);
  if (!digits || !PHONE.test(text)) return null;

  const home = known(country);
  const reader = new AsYouType(home);
  reader.input(withPlus(text));
  const national = reader.getNumber()?.nationalNumber ?? digits;
  const afterHomeCode = home ? digits.replace(new RegExp(`^${getCountryCallingCode(home)}`), '') : digits;
  const starts = [national, afterHomeCode].map((rest) => rest.replace(/^0+/, ''));
  return { digits, starts: [...new Set(starts)].filter((start) => start && start !== digits) };
}

export function isSamePhone(a: string, b: string, country: string | null): boolean {
  const keyOf = (phone: string) =>
    readingsOf(phone, country).find((number) => number?.isPossible())?.number ?? digitsOf(phone);
  return keyOf(a) === keyOf(b);
}

import world from './cldr.json';

const CURRENCY: Record<string, string> = world.countryCurrency;
const WEEK_START: Record<string, number> = world.weekStart;
const LIKELY_COUNTRY: Record<string, string> = world.likelyCountry;

/** ISO 3166 codes, in alphabetical order. */
export const COUNTRIES: string[] = Object.keys(CURRENCY);

export const currencyOfCountry = (country: string): string | undefined => CURRENCY[country];

/** 0 is Sunday. The table lists only the countries whose week does not start on Monday. */
export const weekStartOf = (country: string): number => WEEK_START[country] ?? 1;

/** Where most speakers of a language live. */
export const likelyCountryOf = (language: string): string | undefined => LIKELY_COUNTRY[language];

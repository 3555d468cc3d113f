import world from './cldr.json';

const CURRENCY: Record<string, string> = world.countryCurrency;
const WEEK_START: Record<string, number> = world.weekStart;
const LANGUAGES: Record<string, string> = world.languages;
const LIKELY_COUNTRY: Record<string, string> = world.likelyCountry;

/** ISO 3166 codes, in alphabetical order. */
export const COUNTRIES: string[] = Object.keys(CURRENCY);

export const currencyOfCountry = (country: string): string | undefined => CURRENCY[country];

/** Nothing for a currency of many countries: the euro, the CFA francs, and the US dollar, which is used everywhere. */
export function countryOfCurrency(currency: string): string | undefined {
  const country = currency.slice(0, 2);
  return currency !== 'USD' && CURRENCY[country] === currency ? country : undefined;
}

/** Those of the app's languages that are official or widely spoken in a country, the most spoken first. */
export const languagesOfCountry = (country: string | null): string[] =>
  (country && LANGUAGES[country]?.split(' ')) || [];

/** 0 is Sunday. The table lists only the countries whose week does not start on Monday. */
export const weekStartOf = (country: string): number => WEEK_START[country] ?? 1;

/** Where most speakers of a language live. */
export const likelyCountryOf = (language: string): string | undefined => LIKELY_COUNTRY[language];

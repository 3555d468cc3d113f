import { COUNTRIES, currencyOfCountry, likelyCountryOf } from '#/lib/countries';
import { CURRENCIES } from '#/lib/money/currencies';
import { LANGUAGES, type Language } from './languages';

/** The parts of expo-localization's `getLocales()` that matter here. */
interface DeviceLocale {
  languageTag: string;
  regionCode?: string | null;
  currencyCode?: string | null;
}

// Older Android versions still call Indonesian "in".
const languageOf = ({ languageTag }: DeviceLocale) =>
  languageTag
    .toLowerCase()
    .replace(/[-_].*/, '')
    .replace(/^in$/, 'id');

const firstAmong = <T extends string>(known: readonly T[], candidates: (string | null | undefined)[]) =>
  candidates.find((candidate): candidate is T => known.includes(candidate as T));

/** What onboarding preselects, from the device's locales in order of preference. */
export function deviceDefaults(locales: readonly DeviceLocale[]): {
  language: Language;
  country: string | null;
  defaultCurrency: string;
} {
  const codes = LANGUAGES.map(({ code }) => code);
  const [first] = locales;
  // A second language's region says little about where the user lives, unless it is the same language.
  const regions = locales
    .filter((locale) => first && languageOf(locale) === languageOf(first))
    .map(({ regionCode }) => regionCode);
  const country = firstAmong(COUNTRIES, [...regions, first && likelyCountryOf(languageOf(first))]) ?? null;
  return {
    language: firstAmong(codes, locales.map(languageOf)) ?? 'en',
    country,
    defaultCurrency:
      firstAmong(CURRENCIES, [first?.currencyCode, country && currencyOfCountry(country)]) ?? 'USD',
  };
}

import type { Settings } from '@ledger/shared';
import {
  COUNTRIES,
  countryOfCurrency,
  currencyOfCountry,
  languagesOfCountry,
  likelyCountryOf,
} from '#/lib/countries';
import { CURRENCIES } from '#/lib/money/currencies';
import { LANGUAGES, type Language } from './languages';

/** The parts of expo-localization's `getLocales()` that matter here. */
interface DeviceLocale {
  languageTag: string;
  regionCode?: string | null;
  currencyCode?: string | null;
}

export type Place = Pick<Settings, 'language' | 'country' | 'defaultCurrency'>;

/** What a phone's tag is read as, by its first two parts or else its first. */
const READ_AS: Record<string, string> = {
  // Former codes, which Android still gives.
  in: 'id',
  iw: 'he',
  mo: 'ro',
  tl: 'fil',
  prs: 'fa',
  zh: 'zh-Hans',
  'zh-hant': 'zh-Hant',
  'zh-hk': 'zh-Hant',
  'zh-mo': 'zh-Hant',
  'zh-tw': 'zh-Hant',
  yue: 'zh-Hant',
  'yue-hans': 'zh-Hans',
  // Who reads her language in Arabic letters cannot read the app's, and learnt these at school.
  'az-arab': 'fa',
  'pa-arab': 'ur',
  'pa-pk': 'ur',
  'uz-af': 'fa',
  'uz-arab': 'fa',
};

function languageOf({ languageTag }: DeviceLocale): string {
  const [language = '', next] = languageTag.toLowerCase().split(/[-_]/);
  return READ_AS[`${language}-${next}`] ?? READ_AS[language] ?? language;
}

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

/** Every language, with the phone's and then the country's first. */
export function languagesFor(locales: readonly DeviceLocale[], country: string | null) {
  const first = [...locales.map(languageOf), ...languagesOfCountry(country)];
  const likely = first.flatMap((tag) => LANGUAGES.filter(({ code }) => code === tag));
  return [...new Set([...likely, ...LANGUAGES])];
}

/** Many phones are left on English (US) or (UK) wherever they are, so a picked language says more than their region. */
function countryOfLanguage(language: string, device: Place): string | null {
  const fitsDevice =
    language === device.language ||
    language === 'en' ||
    languagesOfCountry(device.country).includes(language);
  return fitsDevice ? device.country : (likelyCountryOf(language) ?? device.country);
}

/** At onboarding, what the user has not picked follows what she has. */
export function placeFrom(picked: Partial<Place>, device: Place): Place {
  const language = picked.language ?? device.language;
  const likely = countryOfLanguage(language, device);
  const currency = picked.defaultCurrency;
  const ofCurrency =
    currency &&
    ([likely, device.country].find((code) => code && currencyOfCountry(code) === currency) ??
      countryOfCurrency(currency));
  const country = picked.country ?? ofCurrency ?? likely;
  const ofCountry = country && country !== device.country ? currencyOfCountry(country) : undefined;
  return { language, country, defaultCurrency: currency ?? ofCountry ?? device.defaultCurrency };
}

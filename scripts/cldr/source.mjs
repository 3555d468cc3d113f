import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const LOCALES = join(dirname(require.resolve('cldr-numbers-full/package.json')), 'main');

const LIST = readFileSync(new URL('../../mobile/src/i18n/languages.ts', import.meta.url), 'utf8');
/** The app's languages, as BCP 47 tags. */
export const LANGUAGES = [...LIST.matchAll(/code: '([\w-]+)'/g)].map(([, code]) => code).sort();

export const supplemental = (file) => require(`cldr-core/supplemental/${file}.json`).supplemental;
export const scriptMetadata = require('cldr-core/scriptMetadata.json').scriptMetadata;

const main = (pack, locale, file) => require(`cldr-${pack}-full/main/${locale}/${file}.json`).main[locale];

export const numbersOf = (locale) => main('numbers', locale, 'numbers').numbers;
export const currenciesOf = (locale) => main('numbers', locale, 'currencies').numbers.currencies;
export const dateFieldsOf = (locale) => main('dates', locale, 'dateFields').dates.fields;
export const countryNamesOf = (locale) =>
  main('localenames', locale, 'territories').localeDisplayNames.territories;

// CLDR gives the Gregorian months their lunar names in Sinhala. Bills and wall calendars use these.
const SINHALA_MONTHS = {
  wide: 'ජනවාරි පෙබරවාරි මාර්තු අප්\u200dරේල් මැයි ජූනි ජූලි අගෝස්තු සැප්තැම්බර් ඔක්තෝබර් නොවැම්බර් දෙසැම්බර්',
  abbreviated: 'ජන පෙබ මාර්තු අප්\u200dරේල් මැයි ජූනි ජූලි අගෝ සැප් ඔක් නොවැ දෙසැ',
  narrow: 'ජ පෙ මා අ මැ ජූ ජූ අ සැ ඔ නො දෙ',
};

/** The Gregorian calendar, also where a language prefers another. */
export function calendarOf(locale) {
  const calendar = main('dates', locale, 'ca-gregorian').dates.calendars.gregorian;
  if (locale !== 'si') return calendar;
  const names = tableOf(Object.keys(SINHALA_MONTHS), (width) =>
    Object.fromEntries(SINHALA_MONTHS[width].split(' ').map((name, index) => [index + 1, name])),
  );
  return { ...calendar, months: { format: names, 'stand-alone': names } };
}

export const hasLocale = (locale) => existsSync(join(LOCALES, locale));

/** The countries in which CLDR describes a language separately. */
export const regionsOf = (language) =>
  readdirSync(LOCALES).flatMap((locale) => new RegExp(`^${language}-([A-Z]{2})$`).exec(locale)?.[1] ?? []);

export function likelySubtagsOf(language) {
  const { likelySubtags } = supplemental('likelySubtags');
  const [, script, country] = (likelySubtags[language] ?? likelySubtags[language.split('-')[0]]).split('-');
  return { script, country };
}

export const tableOf = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]).filter(([, value]) => value !== undefined));

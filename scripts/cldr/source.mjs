import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const LOCALES = join(dirname(require.resolve('cldr-numbers-full/package.json')), 'main');

export const supplemental = (file) => require(`cldr-core/supplemental/${file}.json`).supplemental;
export const scriptMetadata = require('cldr-core/scriptMetadata.json').scriptMetadata;

const main = (pack, locale, file) => require(`cldr-${pack}-full/main/${locale}/${file}.json`).main[locale];

export const numbersOf = (locale) => main('numbers', locale, 'numbers').numbers;
export const currenciesOf = (locale) => main('numbers', locale, 'currencies').numbers.currencies;
export const calendarOf = (locale) => main('dates', locale, 'ca-gregorian').dates.calendars.gregorian;
export const dateFieldsOf = (locale) => main('dates', locale, 'dateFields').dates.fields;
export const countryNamesOf = (locale) =>
  main('localenames', locale, 'territories').localeDisplayNames.territories;

export const hasLocale = (locale) => existsSync(join(LOCALES, locale));

/** The countries in which CLDR describes a language separately. */
export const regionsOf = (language) =>
  readdirSync(LOCALES).flatMap((locale) => new RegExp(`^${language}-([A-Z]{2})$`).exec(locale)?.[1] ?? []);

export function likelySubtagsOf(language) {
  const [, script, country] = supplemental('likelySubtags').likelySubtags[language].split('-');
  return { script, country };
}

export const tableOf = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]).filter(([, value]) => value !== undefined));

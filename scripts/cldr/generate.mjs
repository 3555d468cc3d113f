// Writes the app's locale data from the Unicode CLDR packages: `npm run cldr`.
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { calendarWords } from './calendars.mjs';
import { currencyConventions } from './currencies.mjs';
import { dateConventions, numberSystems } from './formats.mjs';
import {
  countryNamesOf,
  hasLocale,
  LANGUAGES,
  likelySubtagsOf,
  regionsOf,
  scriptMetadata,
  tableOf,
} from './source.mjs';
import { spokenWords } from './spoken.mjs';
import { COUNTRIES, world } from './world.mjs';

const pathOf = (file) => new URL(`../../mobile/src/${file}`, import.meta.url);

async function writeJson(file, data) {
  const options = await resolveConfig(pathOf(file));
  writeFileSync(pathOf(file), await format(JSON.stringify(data), { ...options, parser: 'json' }));
}

/** The place of a value in a list, which gains it if it is new. */
function placeIn(list, value) {
  const place = list.findIndex((other) => JSON.stringify(other) === JSON.stringify(value));
  return place < 0 ? list.push(value) - 1 : place;
}

function conventionsOf(language) {
  const { script, country: home } = likelySubtagsOf(language);
  const numbers = [];
  const dates = [];
  const placesOf = (locale) => [
    placeIn(numbers, numberSystems(locale)),
    placeIn(dates, dateConventions(locale, script)),
  ];
  // English outside the countries that CLDR lists is world English, with the day before the month.
  const elsewhere = placesOf(hasLocale(`${language}-001`) ? `${language}-001` : language);
  const regions = tableOf([home, ...regionsOf(language)], (country) => {
    const places = placesOf(hasLocale(`${language}-${country}`) ? `${language}-${country}` : language);
    return String(places) === String(elsewhere) ? undefined : places;
  });
  return {
    direction: scriptMetadata[script].rtl === 'YES' ? 'rtl' : 'ltr',
    numbers,
    dates,
    regions,
    elsewhere,
    ...currencyConventions(language),
    countries: tableOf(COUNTRIES, (code) => countryNamesOf(language)[code]),
    calendars: calendarWords(language),
    spoken: spokenWords(language),
  };
}

const keyOf = (language) => (language.includes('-') ? `'${language}'` : language);

await writeJson('lib/cldr.json', world());
// Search understands English beside any language.
await writeJson('i18n/cldr/spokenEnglish.json', spokenWords('en'));
for (const language of LANGUAGES) await writeJson(`i18n/cldr/${language}.json`, conventionsOf(language));
writeFileSync(
  pathOf('i18n/cldr/index.ts'),
  `// Written by \`npm run cldr\` from the Unicode CLDR, © Unicode, Inc., under the licence in this folder.
export const CONVENTIONS = {
${LANGUAGES.map((language) => `  ${keyOf(language)}: () => import('./${language}.json'),`).join('\n')}
};
`,
);

import { LANGUAGES, likelySubtagsOf, supplemental, tableOf } from './source.mjs';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const { region, fractions } = supplemental('currencyData').currencyData;
const { codeMappings } = supplemental('codeMappings');
const { territoryAlias } = supplemental('aliases').metadata.alias;

const tenderOf = (country) =>
  region[country]
    .flatMap(Object.entries)
    .filter(([, use]) => !use._to && use._tender !== 'false')
    .map(([currency]) => currency);

// CLDR also lists unions and outlying islands, which ISO 3166 gives no number below 900. XK is Kosovo.
const isCountry = (code) =>
  code === 'XK' || (Number(codeMappings[code]?._numeric) < 900 && !territoryAlias[code]);

export const COUNTRIES = Object.keys(region)
  .filter((code) => isCountry(code) && tenderOf(code).length > 0)
  .sort();
export const CURRENCIES = [...new Set(COUNTRIES.flatMap(tenderOf))].sort();

const tagOf = (name) => (name === 'zh' ? 'zh-Hans' : name.replace('_', '-'));

/** Those of the app's languages that are at home in a country, official there, or spoken by a third of it. */
const languagesOf = (country) =>
  Object.entries(supplemental('territoryInfo').territoryInfo[country]?.languagePopulation ?? {})
    .map(([name, use]) => ({
      tag: tagOf(name),
      official: use._officialStatus,
      share: use._populationPercent,
    }))
    .filter(({ tag }) => LANGUAGES.includes(tag))
    .filter(({ tag, official, share }) => official || share > 33 || likelySubtagsOf(tag).country === country)
    .sort((a, b) => b.share - a.share)
    .map(({ tag }) => tag);

/** The facts that hold in every language. */
export function world() {
  const { firstDay } = supplemental('weekData').weekData;
  const languages = Object.keys(supplemental('likelySubtags').likelySubtags).filter(
    (tag) => tag.length === 2,
  );
  return {
    currencyDecimals: tableOf(CURRENCIES, (code) => Number((fractions[code] ?? fractions.DEFAULT)._digits)),
    countryCurrency: tableOf(
      COUNTRIES,
      (code) => tenderOf(code).find((currency) => currency.startsWith(code)) ?? tenderOf(code)[0],
    ),
    weekStart: tableOf(COUNTRIES, (code) =>
      (firstDay[code] ?? 'mon') === 'mon' ? undefined : WEEKDAYS.indexOf(firstDay[code]),
    ),
    languages: tableOf(COUNTRIES, (code) => languagesOf(code).join(' ') || undefined),
    likelyCountry: tableOf([...languages, ...LANGUAGES], (code) =>
      COUNTRIES.find((c) => c === likelySubtagsOf(code).country),
    ),
  };
}

import { expect, test } from 'vitest';
import { deviceDefaults, languagesFor, placeFrom } from './defaults';
import { LANGUAGES } from './languages';

test.each([
  ['en-US', {}, 'US', 'USD'],
  ['en-US', { language: 'bn' }, 'BD', 'BDT'],
  ['en-GB', { language: 'hi' }, 'IN', 'INR'],
  ['en-GB', { language: 'bn', defaultCurrency: 'BDT' }, 'BD', 'BDT'],
  ['en-US', { language: 'bn', defaultCurrency: 'INR' }, 'IN', 'INR'],
  ['en-GB', { language: 'bn', defaultCurrency: 'GBP' }, 'GB', 'GBP'],
  ['en-US', { defaultCurrency: 'KES' }, 'KE', 'KES'],
  ['en-IN', { language: 'bn' }, 'IN', 'INR'],
  ['ar-MA', { language: 'fr' }, 'MA', 'MAD'],
  ['bn-BD', { language: 'en' }, 'BD', 'BDT'],
  ['bn-BD', { defaultCurrency: 'USD' }, 'BD', 'USD'],
  ['fr-SN', { defaultCurrency: 'EUR' }, 'SN', 'EUR'],
  ['en-US', { language: 'ar', country: 'AE' }, 'AE', 'AED'],
  ['en-US', { language: 'zh-Hant' }, 'TW', 'TWD'],
  ['en-HK', { language: 'zh-Hant' }, 'HK', 'HKD'],
  ['en-US', { language: 'fil' }, 'PH', 'PHP'],
  ['fr-NE', { language: 'ha' }, 'NE', 'XOF'],
  ['en-US', { country: 'NP', defaultCurrency: 'INR' }, 'NP', 'INR'],
])('on a phone in %s, picking %j starts in %s with %s', (languageTag, picked, country, defaultCurrency) => {
  const device = deviceDefaults([{ languageTag, regionCode: languageTag.slice(3) }]);
  expect(placeFrom(picked, device)).toMatchObject({ country, defaultCurrency });
});

test.each([
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh_HK', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['yue-Hant-HK', 'zh-Hant'],
  ['tl-PH', 'fil'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['pa-Guru-IN', 'pa'],
  ['pa-Arab-PK', 'ur'],
  ['uz-Cyrl-UZ', 'uz'],
  ['uz-Arab-AF', 'fa'],
])('a phone in %s starts in %s', (languageTag, language) => {
  expect(deviceDefaults([{ languageTag }]).language).toBe(language);
});

test.each([
  [['en-US'], 'AF', ['en', 'fa', 'ps']],
  [['sv-SE', 'zh-TW', 'en-GB'], 'TH', ['zh-Hant', 'en', 'th']],
  [['en-NG'], 'NG', ['en', 'ha']],
  [['ta-IN'], 'IN', ['ta', 'hi']],
  [[], null, ['en']],
])('on a phone in %j in %s, the list of languages starts with %j', (tags, country, first) => {
  const codes = languagesFor(
    tags.map((languageTag) => ({ languageTag })),
    country,
  ).map(({ code }) => code);
  expect(codes.slice(0, first.length)).toEqual(first);
  expect(codes.sort()).toEqual(LANGUAGES.map(({ code }) => code).sort());
});

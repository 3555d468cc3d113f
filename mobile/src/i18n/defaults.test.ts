import { expect, test } from 'vitest';
import { deviceDefaults, placeFrom } from './defaults';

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
  ['en-US', { country: 'NP', defaultCurrency: 'INR' }, 'NP', 'INR'],
])('on a phone in %s, picking %j starts in %s with %s', (languageTag, picked, country, defaultCurrency) => {
  const device = deviceDefaults([{ languageTag, regionCode: languageTag.slice(3) }]);
  expect(placeFrom(picked, device)).toMatchObject({ country, defaultCurrency });
});

import { expect, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { localeSettings } from '#testing/locales';
import { readAdjustment } from './adjustment';

const { numberStyle } = await loadLocale(localeSettings('en'));

test.each([
  ['-5-2', 1, -7000],
  ['−৫−২', 1, -7000],
  ['-5+2', -1, -3000],
  ['-2×1.5', -1, -3000],
  ['5+2', -1, -7000],
  ['+5-2', -1, 3000],
])('%s with the choice at %i changes the stock by %i thousandths', (text, sign, delta) => {
  expect(readAdjustment(text, sign, numberStyle)).toBe(delta);
});

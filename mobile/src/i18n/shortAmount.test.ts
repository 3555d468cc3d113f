import { expect, test } from 'vitest';
import { formatsOf } from '#testing/locales';
import { shortAmount, shortChange } from './shortAmount';

test.each([
  ['en', 45, '0.45'],
  ['en', 4_56, '4.6'],
  ['en', 1275_50, '1276'],
  ['en', 12_750_00, '13K'],
  ['en', 2_540_000_00, '2.5M'],
  ['bn', 250_000_00, '২.৫ লা'],
  ['de', 25_000_00, '25000'],
  ['ja', 25_000_00, '2.5万'],
  ['zh-Hant', 250_000_000_00, '2.5億'],
  ['ko', 1_250_000_00, '125만'],
  ['ne', 250_000_00, '२.५ लाख'],
  ['kk', 250_000_00, '250 мың'],
  ['id', 250_000_00, '250 rb'],
])('in a day of the calendar in %s, %i hundredths are %s', async (language, amount, text) => {
  expect(shortAmount(await formatsOf(language), amount)).toBe(text);
});

test('a change has one sign, and is as short either way', async () => {
  const locale = await formatsOf('en');
  expect([18_000_000_00, -18_000_000_00].map((change) => shortChange(locale, change))).toEqual([
    '+\u200b18M',
    '−\u200b18M',
  ]);
});

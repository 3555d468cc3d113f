import { expect, test } from 'vitest';
import { formatsOf } from '#testing/locales';
import { readBalance } from './balance';

const { numberStyle } = await formatsOf('en');
const read = (text, standing) => readBalance(text, standing, numberStyle, 'USD');

test.each([
  ['850', 'have', 85_000],
  ['850', 'owe', -85_000],
  ['-850', 'have', -85_000],
  ['−850', 'owe', -85_000],
  ['0', 'owe', 0],
  ['500×6+100×4', 'have', 340_000],
])('a balance typed as %s, that I %s, is %i hundredths', (text, standing, balance) => {
  expect(read(text, standing)).toBe(balance);
});

test.each(['-100+20', '20-100', ''])('a balance typed as "%s" is refused, not guessed', (text) => {
  expect(read(text, 'have')).toBeInstanceOf(Error);
});

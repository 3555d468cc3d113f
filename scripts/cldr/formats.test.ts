import { expect, test } from 'vitest';
import { numberSystems, writablePattern } from './formats.mjs';

test.each([
  ['EEEEที่ d MMMM G y', 'EEEEที่ d MMMM y'],
  ['Bh:mm', 'ah:mm'],
  ["d 'de' MMMM 'de' y", "d 'de' MMMM 'de' y"],
])('the pattern %s is written as %s', (pattern, written) => {
  expect(writablePattern(pattern)).toBe(written);
});

test.each(['aK:mm', 'QQQ y', 'd MMM yy', 'E d'])(
  'the pattern %s is refused, and not misprinted',
  (pattern) => {
    expect(() => writablePattern(pattern)).toThrow(pattern);
  },
);

test.each(['zh-Hans', 'zh-Hant', 'ja', 'ko', 'am', 'he'])('%s is written with 0–9 alone', (language) => {
  expect(numberSystems(language)).toMatchObject({ usual: 'latin', local: undefined });
});

test.each(['as', 'fa', 'ps', 'ne', 'my'])('%s starts with its own digits', (language) => {
  expect(numberSystems(language).usual).toBe('local');
});

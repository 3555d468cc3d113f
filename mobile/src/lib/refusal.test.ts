import { expect, test } from 'vitest';
import { readName } from './refusal';

test.each(['', ' ', '\u200b', '\u200e \u200d', '\u3164', '\u2800', '\ufe0f', '\u00ad'])(
  '%j is no name',
  (text) => {
    expect(readName(text, 40)).toMatchObject({ key: 'error.nameNeeded' });
  },
);

test.each([
  [' Food\u200b ', 'Food'],
  ['\u200fعلي', 'علي'],
  ['র\u200d্যাব  ২', 'র\u200d্যাব ২'],
  ['❤️', '❤️'],
])('the name %j is kept as %j', (text, name) => {
  expect(readName(text, 40)).toBe(name);
});

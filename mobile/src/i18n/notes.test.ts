import { expect, test } from 'vitest';
import english from './locales/en.json';
import notes from './notes.json';

const noted = notes.flatMap(({ keys }) => keys);

test('each note for translators is about a message that exists, and no message has two', () => {
  expect(noted.filter((key) => !(key in english))).toEqual([]);
  expect(new Set(noted).size).toBe(noted.length);
});

test('each question about deleting or erasing has a note', () => {
  const asks = Object.keys(english).filter((key) => /\b(delete|erase)\b.*\?$/i.test(english[key]));
  expect(asks.filter((key) => !noted.includes(key))).toEqual([]);
});

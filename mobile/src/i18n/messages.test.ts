import * as pluralRules from 'make-plural/cardinals';
import * as pluralCategories from 'make-plural/pluralCategories';
import { describe, expect, test } from 'vitest';
import { messageUses } from '#testing/messageUses';
import { LANGUAGES } from './languages';
import { baseOf } from './translate';

/** Names that every language writes in Latin letters. */
const NAMES =
  /\b(PDF|CSV|JSON|SMS|SKU|PIN|QR|MB|KB|UTF-(8|16)|Google|WhatsApp|Excel|Documents|Android|iPhone|Face ID|Touch ID|Wi-Fi|Bugsnag|gz|csv|xlsx?)\b/g;
/** Unicode's scripts for those of CLDR that are a mixture, or a variant. */
const SCRIPTS = { Jpan: ['Hani', 'Hira', 'Kana'], Kore: ['Hang'], Hans: ['Hani'], Hant: ['Hani'] };

const english = (await LANGUAGES[0].messages()).default;

const isPlural = (message) => typeof message === 'object';
const textsOf = (message) => (isPlural(message) ? Object.values(message) : [message]);
const placeholdersIn = (text) =>
  [...new Set([...text.matchAll(/\{(\w+)\}/g)].map(([, name]) => name))].sort();
const placeholdersOf = (message) => placeholdersIn(textsOf(message).join());
const wordsOf = (text) => text.replace(/\{\w+\}/g, '').replace(NAMES, '');

/** Matches a letter or vowel sign that the language is not written in. */
function foreignLetter(code) {
  const { script } = new Intl.Locale(code).maximize();
  const own = [...(SCRIPTS[script] ?? [script]), 'Zyyy', 'Zinh'].map((name) => `\\p{sc=${name}}`);
  return new RegExp(`(?![${own.join('')}])[\\p{L}\\p{M}]`, 'u');
}

describe.each(LANGUAGES)('$code', async ({ code, messages: load }) => {
  const messages = (await load()).default;
  const keysWhere = (isFaulty) =>
    Object.keys(english).filter((key) => key in messages && isFaulty(messages[key], english[key]));

  test('has every message of the English, and no other', () => {
    expect(Object.keys(english).filter((key) => !(key in messages))).toEqual([]);
    expect(Object.keys(messages).filter((key) => !(key in english))).toEqual([]);
  });

  test('has no empty message, and no broken placeholder', () => {
    expect(
      keysWhere((message) => textsOf(message).some((text) => !text.trim() || /[{}]/.test(wordsOf(text)))),
    ).toEqual([]);
  });

  test('has no middle dot beside Arabic script, where it would read as a zero', () => {
    const hasOne = (text) => text.includes('·') && /\p{sc=Arab}/u.test(text);
    expect(keysWhere((message) => textsOf(message).some(hasOne))).toEqual([]);
  });

  test('has exactly the plural forms of the language', () => {
    const formsOf = (message) => (isPlural(message) ? Object.keys(message).sort().join() : '');
    const forms = [...pluralCategories[baseOf(code)].cardinal].sort().join();
    expect(keysWhere((message, source) => formsOf(message) !== (isPlural(source) ? forms : ''))).toEqual([]);
  });

  test('keeps every placeholder, and leaves out the count only where a form means one number', () => {
    const formOfEach = Array.from({ length: 200 }, (_, count) => pluralRules[baseOf(code)](count));
    const meansOneNumber = (form) => formOfEach.filter((other) => other === form).length === 1;
    const faulty = keysWhere((message, source) =>
      Object.entries(isPlural(message) ? message : { text: message }).some(([form, text]) => {
        const compared = (names) => names.filter((name) => name !== 'count' || !meansOneNumber(form)).join();
        return compared(placeholdersIn(text)) !== compared(placeholdersOf(source));
      }),
    );
    expect(faulty).toEqual([]);
  });

  test('uses no letters of another script', () => {
    const foreign = foreignLetter(code);
    const isForeign = (text) => foreign.test(wordsOf(text));
    expect(keysWhere((message) => textsOf(message).some(isForeign))).toEqual([]);
  });

  test.skipIf(code === 'en')('leaves no English sentence untranslated', () => {
    const isSentence = (text) => wordsOf(text).match(/[a-z]{2,}/gi)?.length >= 3;
    expect(
      keysWhere((message, source) =>
        textsOf(message).some((text) => isSentence(text) && textsOf(source).includes(text)),
      ),
    ).toEqual([]);
  });
});

describe('the source', () => {
  const { strings, calls } = messageUses();

  test('uses every message', () => {
    expect(Object.keys(english).filter((key) => !strings.has(key))).toEqual([]);
  });

  test('gives each message the values that it needs', () => {
    const needed = (key) => [...placeholdersOf(english[key]), ...(isPlural(english[key]) ? ['count'] : [])];
    const missing = calls.flatMap(({ place, key, values }) =>
      key in english
        ? needed(key)
            .filter((name) => !values.includes(name))
            .map((name) => `${place}: ${key} needs {${name}}`)
        : [`${place}: there is no ${key}`],
    );
    // A call that chooses between messages may pass what only one of them shows.
    const shownAt = (place) =>
      calls.flatMap((call) => (call.place === place && call.key in english ? needed(call.key) : []));
    const surplus = calls.flatMap(({ place, key, values }) =>
      values
        .filter((name) => !shownAt(place).includes(name))
        .map((name) => `${place}: ${key} has no {${name}}`),
    );
    expect(calls.length).toBeGreaterThan(10);
    expect([...missing, ...surplus]).toEqual([]);
  });
});

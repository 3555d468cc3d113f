import { expect, test, vi } from 'vitest';
import { LANGUAGES } from '#/i18n/languages';
import { localeSettings } from '#testing/locales';
import FILE_LANGUAGES from './fileLanguages.json';
import { importVocabulary } from './import';

test.each([
  [['When', 'How much'], ['es']],
  [
    ['Tarih', 'Tutar', 'Not'],
    ['es', 'tr'],
  ],
])('a file with the columns %s loads only %s', async (cells, codes) => {
  const loads = LANGUAGES.map((language) => [language.code, vi.spyOn(language, 'messages').mockClear()]);
  await importVocabulary(localeSettings('es'), '2026-06-30', cells);
  expect(loads.flatMap(([code, load]) => (load.mock.calls.length > 0 ? code : []))).toEqual(codes);
});

test('a file in any language can be recognised: if not, run `npm run cldr`', () => {
  expect(Object.keys(FILE_LANGUAGES).sort()).toEqual(LANGUAGES.map(({ code }) => code).sort());
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeFileName, safeFileName } from './fileName';

test.each([
  ['Rahim 2027-02', 'Rahim-2027-02.pdf'],
  ['রহিম মিয়া', 'রহিম-মিয়া.pdf'.normalize('NFC')],
  ['\u2068محمد علي\u2069 ٢٠٢٧', 'محمد-علي-٢٠٢٧.pdf'],
  ['../../A/B: "50%" #1?', 'A-B-50-1.pdf'],
  ['🙂 ...', 'ledger.pdf'],
])('a file about %s is named %s', (words, name) => {
  expect(safeFileName(words, 'pdf')).toBe(name);
});

test('no text makes a path, a hidden file or a name too long to save', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (words) => {
      const name = safeFileName(words, 'csv');
      expect(name).toMatch(/^[^-./\\:*?"<>|%#\s][^./\\:*?"<>|%#\s]*\.csv$/);
      expect(Buffer.byteLength(name)).toBeLessThan(240);
    }),
    { seed: 1 },
  );
});

test('saving twice keeps both files', () => {
  expect(freeFileName('book.csv', ['other.csv'])).toBe('book.csv');
  expect(freeFileName('book.csv', ['Book.csv', 'book-2.csv'])).toBe('book-3.csv');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '#/lib/refusal';
import { fuzzRuns } from '#testing/fuzz';
import { formatsOf } from '#testing/locales';
import { readAmount } from './amount';

const RUNS = fuzzRuns({ seed: 2, numRuns: 3000 });
const STYLES = await Promise.all(['en', 'de', 'fr'].map(async (code) => (await formatsOf(code)).numberStyle));

const valueOrNull = (reading) => (reading instanceof Refusal ? null : reading);
const entryOrNull = (hundredths) => (hundredths > 0n && hundredths < 10n ** 11n ? Number(hundredths) : null);

// The oracle does not parse. It writes the text's digits in every way that people do, and sees which ways match.
function meaningsOf(text) {
  const digits = text.replace(/\D/g, '');
  const meanings = [];
  for (let places = 0; digits && places <= digits.length; places++) {
    const [whole, fraction] = [digits.slice(0, digits.length - places), digits.slice(digits.length - places)];
    const grouped = /^[1-9]/.test(whole)
      ? ['en-US', 'en-IN'].map((tag) => BigInt(whole).toLocaleString(tag))
      : [];
    for (const decimal of places ? ['.', ','] : ['.', ',', '']) {
      const groups = ['.', ',', ' '].filter((group) => group !== decimal);
      const wholes = [
        whole,
        ...groups.flatMap((group) => grouped.map((form) => form.replaceAll(',', group))),
      ];
      if (wholes.some((form) => form + decimal + fraction === text)) meanings.push({ digits, places });
    }
  }
  return meanings;
}

function expectedOf(text, { group, decimal }, currency) {
  const meanings = meaningsOf(text);
  const [usualMark, usualPlaces] = currency === 'KWD' ? [decimal, 3] : [group, 0];
  const settled = meanings.length === 2 && text.includes(usualMark);
  const [meaning, other] = settled ? meanings.filter(({ places }) => places === usualPlaces) : meanings;
  // Dinars may end in a third decimal of zero, but not after the language's own mark for thousands alone.
  const thirdZero = currency === 'KWD' && text.endsWith('0') && text.replace(/\d/g, '') !== group;
  if (!meaning || other || meaning.places > (thirdZero ? 3 : 2)) return null;
  return entryOrNull((BigInt(meaning.digits) * 100n) / 10n ** BigInt(meaning.places));
}

const digitRun = fc.string({ unit: fc.constantFrom(...'0012359'), minLength: 1, maxLength: 3, size: 'max' });
const numberLike = fc
  .array(fc.oneof(digitRun, fc.constantFrom('.', ',', ' ', ',500', '.000', ' 250', ',12', '.34')), {
    maxLength: 6,
  })
  .map((pieces) => pieces.join('').replace(/ +/g, ' ').trim());

test('a number is accepted exactly when it has one meaning, in any digits', () => {
  const zero = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6);
  fc.assert(
    fc.property(
      numberLike,
      fc.constantFrom(...STYLES),
      fc.constantFrom('USD', 'KWD'),
      zero,
      (text, style, currency, zero) => {
        const typed = text.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
        expect(valueOrNull(readAmount(typed, style, currency))).toBe(expectedOf(text, style, currency));
      },
    ),
    RUNS,
  );
});

test('a sum gives the exact result, rounded once', () => {
  const hundredths = fc.oneof(fc.bigInt(1n, 2000n), fc.bigInt(1n, 10n ** 9n));
  const factors = fc.array(hundredths, { maxLength: 2 });
  const term = fc.record({ minus: fc.boolean(), first: hundredths, times: factors, over: factors });
  const write = (value) => (Number(value) / 100).toFixed(2);
  const product = (values) => values.reduce((a, b) => a * b, 1n);
  fc.assert(
    fc.property(fc.array(term, { minLength: 1, maxLength: 3 }), (terms) => {
      const text = terms.map(({ minus, first, times, over }) =>
        [
          minus ? '−' : '+',
          write(first),
          ...over.map((n) => `÷${write(n)}`),
          ...times.map((n) => `*${write(n)}`),
        ].join(''),
      );
      // On a scale that every divisor divides, whole numbers are enough.
      const scale = product(terms.flatMap(({ over }) => over)) * 10n ** 6n;
      const total = terms.reduce((sum, { minus, first, times, over }) => {
        const size =
          (scale * first * product(times) * 100n ** BigInt(over.length)) /
          product(over) /
          100n ** BigInt(times.length);
        return minus ? sum - size : sum + size;
      }, 0n);
      const rounded = total / scale + (2n * (total % scale) >= scale ? 1n : 0n);
      expect(valueOrNull(readAmount(text.join(''), STYLES[0], 'USD'))).toBe(entryOrNull(rounded));
    }),
    RUNS,
  );
});

test('any text gives a valid amount or a refusal, never an error', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'0159.,٫٬ +-*/x$¤৳()eRs'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 8 }),
      fc.constantFrom('USD', 'PEN', 'XOF', 'ZZZ'),
      (text, currency) => {
        const reading = readAmount(text, STYLES[0], currency);
        if (!(reading instanceof Refusal)) expect(entryOrNull(BigInt(reading))).toBe(reading);
      },
    ),
    RUNS,
  );
});

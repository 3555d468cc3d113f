import { MAX_AMOUNT, MAX_QUANTITY } from '@ledger/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readAmount, readQuantity } from '#/lib/money/amount';
import { CURRENCIES } from '#/lib/money/currencies';
import { fuzzRuns } from '#testing/fuzz';
import { conventionsOf, FORMATTED_LANGUAGES, formatsOf, visible } from '#testing/locales';

test.each([
  ['en', 'US', 'USD', '$1,234,567.50'],
  ['en', 'IN', 'INR', '₹12,34,567.50'],
  ['en', 'KE', 'KES', 'Ksh 1,234,567.50'],
  ['en', 'BD', 'BDT', '৳1,234,567.50'],
  ['hi', null, 'INR', '₹12,34,567.50'],
  ['mr', 'IN', 'INR', '₹१२,३४,५६७.५०'],
  ['bn', 'BD', 'BDT', '১২,৩৪,৫৬৭.৫০৳'],
  ['ur', 'PK', 'PKR', 'Rs 1,234,567.50'],
  ['ar', 'EG', 'EGP', '١٬٢٣٤٬٥٦٧٫٥٠ ج.م.'],
  ['ar', 'MA', 'MAD', '1.234.567,50 د.م.'],
  ['es', 'ES', 'EUR', '1.234.567,50 €'],
  ['es', 'MX', 'MXN', '$1,234,567.50'],
  ['pt', 'BR', 'BRL', 'R$ 1.234.567,50'],
  ['fr', 'FR', 'EUR', '1 234 567,50 €'],
  ['de', 'DE', 'EUR', '1.234.567,50 €'],
  ['de', 'CH', 'CHF', "CHF 1'234'567.50"],
  ['tr', 'TR', 'TRY', '₺1.234.567,50'],
  ['am', 'ET', 'ETB', '1,234,567.50 ብር'],
  ['fa', 'IR', 'IRR', '۱٬۲۳۴٬۵۶۷٫۵۰ ریال'],
  ['ja', 'JP', 'JPY', '¥1,234,567.50'],
  ['ru', 'RU', 'RUB', '1 234 567,50 ₽'],
])('%s in %s writes %s as %s', async (language, country, defaultCurrency, expected) => {
  const { money } = await formatsOf(language, { country, defaultCurrency });
  expect(visible(money(123456750, defaultCurrency))).toBe(expected);
});

test.each([
  ['BD', 'BDT', ['৳1,250', '৳1,250.50', '৳1,250.00']],
  ['IN', 'INR', ['₹1,250', '₹1,250.50', '₹1,250.00']],
  ['PK', 'PKR', ['Rs 1,250', 'Rs 1,250.50', 'Rs 1,250.00']],
  ['US', 'USD', ['$1,250.00', '$1,250.50', '$1,250.00']],
])('in %s a whole amount of %s has decimals only where people pay them', async (country, code, expected) => {
  const { money } = await formatsOf('en', { country, defaultCurrency: code });
  const written = [money(1250_00, code), money(1250_50, code), money(1250_00, code, { decimals: true })];
  expect(written.map(visible)).toEqual(expected);
});

test('English figures hold no invisible marks, and a plus only when asked', async () => {
  const { money, quantity, percent, number, amountText } = await formatsOf('en');
  expect([
    money(-3050, 'USD'),
    money(5, 'USD', { signed: true }),
    money(0, 'USD', { signed: true }),
    money(-0, 'USD'),
  ]).toEqual(['-$30.50', '+$0.05', '$0.00', '$0.00']);
  expect([
    quantity(1234500),
    quantity(-250),
    percent(85),
    percent(4, { signed: true }),
    number(100000),
  ]).toEqual(['1,234.5', '-0.25', '85%', '+4%', '100,000']);
  expect([amountText(100000), amountText(1050)]).toEqual(['1000', '10.50']);
  expect(money(Number.MAX_SAFE_INTEGER, 'USD')).toBe('$90,071,992,547,409.91');
});

test.each([
  ['USD', '$', 'CA$'],
  ['CAD', 'US$', '$'],
  ['MXN', 'US$', 'CA$'],
])('with %s as the default, US and Canadian dollars are %s and %s', async (defaultCurrency, usd, cad) => {
  const { currencySign } = await formatsOf('en', { defaultCurrency });
  expect([currencySign('USD'), currencySign('CAD')]).toEqual([usd, cad]);
});

describe.each(FORMATTED_LANGUAGES)('%s', (language) => {
  test('never gives two currencies one sign, whichever is the default', async () => {
    for (const defaultCurrency of CURRENCIES) {
      const signs = CURRENCIES.map((await formatsOf(language, { defaultCurrency })).currencySign);
      expect(
        signs.filter((sign, at) => signs.indexOf(sign) !== at),
        defaultCurrency,
      ).toEqual([]);
    }
  });

  test('reads back every currency sign that it prints', async () => {
    for (const currency of CURRENCIES) {
      for (const defaultCurrency of [currency, 'CAD', 'CNY']) {
        const { money, numberStyle } = await formatsOf(language, { defaultCurrency });
        const text = money(150000, currency);
        expect(readAmount(text, numberStyle, currency), text).toBe(150000);
      }
    }
  });

  test.each(['local', 'latin'])(
    'reads back every amount and quantity that it prints in %s digits',
    async (digits) => {
      const countries = [null, 'AQ', ...Object.keys((await conventionsOf(language)).regions)];
      const upTo = (max) =>
        fc.oneof(
          fc.integer({ min: 1, max }),
          fc.integer({ min: 1, max: 2_000_000 }),
          fc.integer({ min: 1, max: 99_999 }).map((n) => n * 1000),
        );
      const currency = fc.constantFrom(...CURRENCIES);
      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...countries),
          currency,
          upTo(MAX_AMOUNT),
          upTo(MAX_QUANTITY),
          async (country, currency, amount, quantity) => {
            const locale = await formatsOf(language, { country, digits, defaultCurrency: currency });
            for (const text of [
              locale.money(amount, currency),
              locale.money(amount, currency, { signed: true }),
              locale.amountText(amount),
            ]) {
              expect(readAmount(text, locale.numberStyle, currency), text).toBe(amount);
            }
            for (const text of [locale.quantity(quantity), locale.quantityText(quantity)]) {
              expect(readQuantity(text, locale.numberStyle), text).toBe(quantity);
            }
          },
        ),
        fuzzRuns({ seed: 3, numRuns: 200 }),
      );
    },
  );
});

import { describe, expect, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { Refusal } from '#/lib/refusal';
import { formatsOf, localeSettings } from '#testing/locales';
import { readAmount, readQuantity, readSignedAmount } from './amount';

const outcome = (reading) => (reading instanceof Refusal ? reading.key.replace('amount.', '') : reading);

async function amount(language, text, currency = 'USD') {
  return outcome(readAmount(text, (await formatsOf(language)).numberStyle, currency));
}

describe('a typed amount', () => {
  test.each([
    ['ja', '￥１，５００', 'JPY', 150000],
    ['ja', '1,500円', 'JPY', 150000],
    ['zh-Hans', '15元', 'CNY', 1500],
    ['ko', '1,500원', 'KRW', 150000],
    ['th', '15 บาท', 'THB', 1500],
    ['uz', '1 500 so‘m', 'UZS', 150000],
    ['ja', '1,500円', 'USD', 'otherCurrency'],
    ['ja', '1万', 'JPY', 'notANumber'],
    ['fa', '۵۰۰ تومان', 'IRR', 'notANumber'],
  ])('in %s, %s in a field of %s is %s', async (language, text, currency, expected) => {
    expect(await amount(language, text, currency)).toBe(expected);
  });

  test.each([
    ['en', '86,40', 8640],
    ['en', '1,234.5', 123450],
    ['en', '12,34,567.50', 123456750],
    ['en', '1 234,50', 123450],
    ['en', "1'234.50", 123450],
    ['en', '1,500', 150000],
    ['en', '1.234.567', 123456700],
    ['en', '19.99', 1999],
    ['en', '.5', 50],
    ['en', '12.', 1200],
    ['en', ' 007 ', 700],
    ['en', '999,999,999.99', 99999999999],
    ['de', '2.000', 200000],
    ['de', '2.000,00', 200000],
    ['de', '12.5', 1250],
    ['fr', '1\u202f234,5', 123450],
    ['bn', '১,২৩৪.৫০', 123450],
    ['hi', '१२३४.५', 123450],
    ['ur', '۱۲۳۴٫۵', 123450],
    ['ar', '١٢٣٤٫٥٠', 123450],
    ['ar', '١٬٥٠٠', 150000],
    ['ar', '١٢،٥', 1250],
    ['ar', '1,500', 150000],
    ['fa', '۱٬۲۳۴٫۵', 123450],
    ['ne', '१२,३४,५६७', 123456700],
    ['te', '౧,౨౩౪.౫', 123450],
    ['th', '๑,๕๐๐', 150000],
    ['km', '១,៥០០', 150000],
    ['my', '၁၂၃၄.၅', 123450],
    ['ja', '１，２３４．５', 123450],
    ['ja', '１２０＋４５＊２', 21000],
    ['zh-Hans', '12。5', 1250],
  ])('in %s, %s is %i hundredths', async (language, text, expected) => {
    expect(await amount(language, text)).toBe(expected);
  });

  test.each([
    ['$ 19.99', 'USD', 1999],
    ['$.50', 'USD', 50],
    ['US$5', 'USD', 500],
    ['R$ 5,50', 'BRL', 550],
    ['12,50 €', 'EUR', 1250],
    ['usd 5', 'USD', 500],
    ['5 EUR', 'EUR', 500],
    ['$5 CAD', 'CAD', 500],
    ['$5', 'MXN', 500],
    ['Rs.50', 'INR', 5000],
    ['Rs. 1,200/-', 'INR', 120000],
    ['৫০০ টাকা', 'BDT', 50000],
    ['Ksh 250/=', 'KES', 25000],
    ['K5', 'ZMW', 500],
    ['$5 + $2.50', 'USD', 750],
  ])('may carry a currency sign: %s', async (text, currency, expected) => {
    expect(await amount('en', text, currency)).toBe(expected);
  });

  test.each([
    ['$20', 'INR'],
    ['5 EUR', 'USD'],
    ['R$ 5,50', 'USD'],
    ['US$5', 'CAD'],
    ['Rs 50', 'BDT'],
    ['₹5 + $2', 'INR'],
  ])('is refused with the sign of another currency: %s in %s', async (text, currency) => {
    expect(await amount('en', text, currency)).toBe('otherCurrency');
  });

  test.each([
    ['en', '1.250', 125],
    ['en', '0.750', 75],
    ['en', '1,234.500', 123450],
    ['de', '1,250', 125],
    ['ar', '١٫٢٥٠', 125],
    ['en', '1.255', 'twoDecimals'],
    ['de', '1.250', 'twoReadings'],
  ])('of dinars may end in a third decimal of zero: in %s, %s gives %s', async (language, text, expected) => {
    expect(await amount(language, text, 'KWD')).toBe(expected);
  });

  test.each([
    ['120+45*2', 21000],
    ['120 + 45 × 2 − 10 ÷ 4', 20750],
    ['3x2.5', 750],
    ['100/3', 3333],
    ['200/3', 6667],
    ['100/3*3', 10000],
    ['0.1+0.2', 30],
    ['2.01/2', 101],
    ['5-9+10', 600],
    ['+5', 500],
    ['1,500+2,5', 150250],
  ])('may be a sum, worked out exactly: %s', async (text, expected) => {
    expect(await amount('en', text)).toBe(expected);
  });

  test.each([
    ['', 'needed'],
    [' \u200f ', 'needed'],
    ['0', 'zero'],
    ['5-5', 'zero'],
    ['1/999', 'zero'],
    ['-5', 'negative'],
    ['-$30.50', 'negative'],
    ['$-5', 'negative'],
    ['5-9', 'negative'],
    ['1/0', 'dividedByZero'],
    ['5+', 'unfinishedSum'],
    ['5**2', 'unfinishedSum'],
    ['1e3', 'notANumber'],
    ['12abc', 'notANumber'],
    ['5k', 'notANumber'],
    ['50¢', 'notANumber'],
    ['10%', 'notANumber'],
    ['5$5', 'notANumber'],
    ['$', 'notANumber'],
    ['1,2,3', 'misplacedMark'],
    ['12 34', 'misplacedMark'],
    ['1,23.45', 'misplacedMark'],
    ['.', 'misplacedMark'],
    ['1000000000', 'tooLarge'],
    ['999999999.99+0.01', 'tooLarge'],
    ['0.875', 'twoDecimals'],
    ['1,234.567', 'twoDecimals'],
    ['1.500', 'twoReadings'],
    ['0,500', 'twoReadings'],
    ['1.234', 'twoReadingsTwoDecimals'],
    ['1+'.repeat(5000), 'tooLong'],
  ])('is refused with its cause: %#', async (text, cause) => {
    expect(await amount('en', text)).toBe(cause);
  });

  test('with two readings is refused, naming both in a form that can be typed', async () => {
    const { t, numberStyle } = await loadLocale(localeSettings('en'));
    const { key, values } = readAmount('1.500', numberStyle, 'USD');
    expect(t(key, values)).toBe('This could mean 1.5 or 1500. Type the one you mean.');
  });

  test('in a currency with three decimals is never cut or taken for thousands', async () => {
    expect(await amount('en', '0.875', 'KWD')).toBe('twoDecimals');
    expect(await amount('en', '1,500', 'KWD')).toBe('twoReadings');
    expect(await amount('en', '1,500.00', 'KWD')).toBe(150000);
  });

  test('is not read as 5 when 5K is typed, though K is the kwacha', async () => {
    expect(await amount('en', '5K', 'ZMW')).toBe('notANumber');
  });

  test('keeps its value when its currency is switched to yen', async () => {
    const { money } = await formatsOf('en');
    expect(money(await amount('en', '1500', 'JPY'), 'JPY')).toBe('¥1,500');
    expect(money(await amount('en', '12.50', 'JPY'), 'JPY')).toBe('¥12.50');
  });

  test('stays the same in German after save, reopen and save', async () => {
    const { amountText } = await formatsOf('de');
    expect(await amount('de', amountText(await amount('de', '2.000')))).toBe(200000);
  });

  test('can be added to in Arabic digits', async () => {
    const { amountText } = await formatsOf('ar', { digits: 'local' });
    expect(await amount('ar', `${amountText(1000)}+5`)).toBe(1500);
  });
});

test.each([
  ['en', '0', 0],
  ['en', '1.250', 1250],
  ['en', '1,250', 1250000],
  ['en', '0.3-0.1-0.2', 0],
  ['en', '12*24', 288000],
  ['de', '1,250', 1250],
  ['de', '1.250', 1250000],
  ['ar', '1.125', 1125],
  ['fr', '1.250', 'twoReadings'],
  ['en', '0,250', 'twoReadings'],
  ['en', '01,500', 'twoReadings'],
  ['en', '1234,567', 'twoReadings'],
  ['en', '1.2345', 'threeDecimals'],
  ['en', '-1', 'negative'],
  ['en', '1000000000', 'tooLarge'],
  ['en', '', 'quantityNeeded'],
])('in %s, the quantity "%s" gives %s', async (language, text, expected) => {
  expect(outcome(readQuantity(text, (await formatsOf(language)).numberStyle))).toBe(expected);
});

test.each([
  ['-1.234,56', ',', -123456],
  ['1.234', ',', 123400],
  ['1,234', '.', 123400],
  ['12.5000', '.', 1250],
  ['(45.00)', '.', -4500],
  ['($45.00)', '.', -4500],
  ['45.00-', '.', -4500],
  ['-$5', '.', -500],
  ['€ −5,00', ',', -500],
  ['+5', '.', 500],
  ['-0', '.', 0],
  ['৩০.৫০', '.', 3050],
  ['1.234', '.', 'twoDecimals'],
  ['30,50', '.', 'misplacedMark'],
  ['5+5', '.', 'notANumber'],
  ['--5', '.', 'notANumber'],
  ['-', '.', 'notANumber'],
  ['2026-03-04', '.', 'notANumber'],
  ['1000000000', '.', 'tooLarge'],
])('in a file, %s with the decimal mark "%s" gives %s', (text, decimal, expected) => {
  expect(outcome(readSignedAmount(text, decimal))).toBe(expected);
});

import { expect, test } from 'vitest';
import { formatsOf, localeSettings, visible } from '#testing/locales';
import { applyLocale, currentLocale, loadLocale } from '.';
import { deviceDefaults } from './defaults';
import { LANGUAGES } from './languages';

const FORMS = Object.fromEntries(['zero', 'one', 'two', 'few', 'many', 'other'].map((form) => [form, form]));

test.each([
  ['ru', [1, 2, 5, 21], 'one few many one'],
  ['ar', [0, 1, 2, 3, 11, 100], 'zero one two few many other'],
  ['pl', [1, 2, 5, 21, 22], 'one few many many few'],
  ['he', [1, 2, 3], 'one two other'],
  ['zh-Hant', [1, 2], 'other other'],
  ['en', [0, 1, 2], 'other one other'],
])('%s picks the right plural form for %j', async (language, counts, expected) => {
  const { t } = await formatsOf(language, {}, { entries: FORMS });
  expect(counts.map((count) => t('entries', { count })).join(' ')).toBe(expected);
});

test("a message's numbers follow the digits setting, while names and the user's text stay as they are", async () => {
  const messages = { note: '০–30 {count} UTF-8 {name}' };
  const values = { count: 123456, name: 'Shop 24 {count} $&' };
  expect((await formatsOf('bn', {}, messages)).t('note', values)).toBe(
    '০–৩০ ১,২৩,৪৫৬ UTF-8 Shop 24 {count} $&',
  );
  expect((await formatsOf('bn', { digits: 'latin' }, messages)).t('note', values)).toBe(
    '0–30 1,23,456 UTF-8 Shop 24 {count} $&',
  );
});

test('a name in the other direction cannot reorder the sentence around it', async () => {
  const messages = { owes: '{name}: 5' };
  const [english, urdu] = [await formatsOf('en', {}, messages), await formatsOf('ur', {}, messages)];
  expect(english.t('owes', { name: 'Rahim' })).toBe('Rahim: 5');
  expect(english.t('owes', { name: 'أحمد' })).toBe('\u2068أحمد\u2069: 5');
  expect(urdu.t('owes', { name: 'Rahim' })).toBe('\u2068Rahim\u2069: 5');
});

test('Arabic with 0–9 chosen uses them for every kind of figure', async () => {
  const locale = await formatsOf('ar', { country: 'EG', defaultCurrency: 'EGP', digits: 'latin' });
  const figures = [
    locale.money(-3980557, 'EGP'),
    locale.amountText(1050),
    locale.percent(85),
    locale.phone('٠١٠ 22'),
    locale.day('2027-03-05'),
  ];
  expect(figures.map(visible)).toEqual(['-39,805.57 ج.م.', '10.50', '85%', '010 22', '5 مارس 2027']);
});

test("names sort in the language's own order", async () => {
  expect(['Zoe', 'Ärztin', 'bob'].sort((await formatsOf('de')).compare)).toEqual(['Ärztin', 'bob', 'Zoe']);
  expect(['Çam', 'Cuma', 'ırmak', 'İpek'].sort((await formatsOf('tr')).compare)).toEqual([
    'Cuma',
    'Çam',
    'ırmak',
    'İpek',
  ]);
});

test.each([
  ['cs', 'Hora Chalupa Ivan'],
  ['pl', 'Lis Łuk Maj'],
  ['az', 'Elçin Əli Həsən Xalid İlqar'],
  ['uk', 'Гнат Ґава Ірина Олег'],
  ['th', 'กานดา เกศ ขวัญ'],
  ['zh-Hans', '陈 李 王 张'],
  ['ja', 'あおき イトウ うえだ'],
])('in %s, names sort as %s', async (language, order) => {
  expect(
    order
      .split(' ')
      .reverse()
      .sort((await formatsOf(language)).compare)
      .join(' '),
  ).toBe(order);
});

test('a language or currency from a newer version still shows', async () => {
  const locale = await loadLocale(localeSettings('xx', { defaultCurrency: 'ZZZ', country: 'ZZ' }));
  expect([locale.language, visible(locale.money(500, 'ZZZ')), locale.currencyName('ZZZ')]).toEqual([
    'en',
    'ZZZ 5.00',
    'ZZZ',
  ]);
});

test('the language chosen last wins, even when an earlier choice loads later', async () => {
  await applyLocale(localeSettings('en'));
  await Promise.all([applyLocale(localeSettings('ar')), applyLocale(localeSettings('en', { weekStart: 3 }))]);
  expect(currentLocale()).toMatchObject({ language: 'en', weekStart: 3 });
});

const device = (languageTag, currencyCode = null) => ({
  languageTag,
  regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null,
  currencyCode,
});

test.each([
  [[device('bn-IN', 'INR')], 'bn', 'IN', 'INR'],
  [[device('bn')], 'bn', 'BD', 'BDT'],
  [[device('ar-MA')], 'ar', 'MA', 'MAD'],
  [[device('en'), device('en-KE')], 'en', 'KE', 'KES'],
  [[device('bn'), device('en-US')], 'bn', 'BD', 'BDT'],
  [[device('sv-SE')], 'en', 'SE', 'SEK'],
  [[device('ckb-IQ'), device('ar-SA')], 'ar', 'IQ', 'IQD'],
  [[device('en-HR', 'HRK')], 'en', 'HR', 'EUR'],
  [[device('en-001')], 'en', 'US', 'USD'],
  [[], 'en', null, 'USD'],
])('the device %j starts in %s, %s, %s', (locales, language, country, defaultCurrency) => {
  expect(deviceDefaults(locales)).toEqual({ language, country, defaultCurrency });
});

test.each(LANGUAGES)(
  'a device in $code gets that language whatever its region, such as Portugal',
  ({ code }) => {
    expect(deviceDefaults([device(`${code}-PT`)])).toEqual({
      language: code,
      country: 'PT',
      defaultCurrency: 'EUR',
    });
  },
);

import { MAX_AMOUNT } from '@ledger/shared';
import { expect, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { LANGUAGES } from '#/i18n/languages';
import { readSearch } from '#/lib/history/search/terms';
import { dayPeriod, monthPeriod, yearPeriod } from '#/lib/time/days';
import { localeSettings } from '#testing/locales';
import { searchVocabulary } from './search';

/** A Tuesday. */
const TODAY = '2026-06-30';

async function read(language, typed) {
  const locale = await loadLocale(localeSettings(language));
  return readSearch(typed, searchVocabulary(locale, TODAY, { scope: 'personal' }));
}
const likeliest = async (language, typed) => (await read(language, typed)).map(({ readings }) => readings[0]);

const MARCH = { month: 3 };
const MARCH_12 = { month: 3, date: 12 };
const THE_DAY = dayPeriod('2026-03-12');
const THE_MONTH = monthPeriod('2026-03');
const LAST_MONTH = monthPeriod('2026-05');
const SOME_DAYS = { from: '2026-03-05', to: '2026-03-10' };

test.each([
  ['en', '12 march 26', THE_DAY],
  ['en', 'Thursday, March 12, 2026', THE_DAY],
  ['en', 'thu 12 mar', MARCH_12],
  ['en', 'on the 12th of March', MARCH_12],
  ['en', '12mar2026', THE_DAY],
  ['en', 'in march last year', monthPeriod('2025-03')],
  ['en', 'friday', { weekday: 5 }],
  ['en', 'last tuesday', dayPeriod('2026-06-23')],
  ['en', 'monday last week', dayPeriod('2026-06-22')],
  ['en', 'from 5 to 10 march', SOME_DAYS],
  ['en', 'november to february', { from: '2025-11-01', to: '2026-02-28' }],
  ['en', 'dec 20 - jan 5, 2026', { from: '2025-12-20', to: '2026-01-05' }],
  ['bn', '৫ ফেব্রুয়ারী', { month: 2, date: 5 }],
  ['bn', 'আগষ্ট', { month: 8 }],
  ['bn', 'মার্চের ১২ তারিখে', MARCH_12],
  ['bn', 'গত মাসে', LAST_MONTH],
  ['bn', '২০২৫ সালে', yearPeriod(2025)],
  ['bn', 'শুক্রবারে', { weekday: 5 }],
  ['bn', 'friday', { weekday: 5 }],
  ['hi', '5 फरवरी', { month: 2, date: 5 }],
  ['hi', 'सितम्बर', { month: 9 }],
  ['hi', 'पिछले महीने', LAST_MONTH],
  ['hi', '5 से 10 मार्च तक', SOME_DAYS],
  ['mr', 'मार्चमध्ये', MARCH],
  ['mr', '१२ मार्च २०२६ रोजी', THE_DAY],
  ['ta', 'மார்ச் 12ஆம் தேதி', MARCH_12],
  ['ta', 'போன மாதம்', LAST_MONTH],
  ['ur', '12 مارچ 2026ء کو', THE_DAY],
  ['ur', 'پچھلے مہینے', LAST_MONTH],
  ['ar', 'في شهر مارس', MARCH],
  ['ar', '١٢ آذار', MARCH_12],
  ['es', 'el jueves 12 de marzo del 2026', THE_DAY],
  ['es', 'mes pasado', LAST_MONTH],
  ['es', 'del 5 al 10 de marzo', SOME_DAYS],
  ['pt', 'em março', MARCH],
  ['pt', 'anteontem', dayPeriod('2026-06-28')],
  ['fr', 'le 1er mars', { month: 3, date: 1 }],
  ['fr', "l'année dernière", yearPeriod(2025)],
  ['de', '03.2026', THE_MONTH],
  ['de', 'letzten Monat', LAST_MONTH],
  ['de', 'vom 5. bis 10. März', SOME_DAYS],
  ['de', 'am 12.3.', MARCH_12],
  ['id', 'tgl 12 maret', MARCH_12],
  ['id', 'hari Jumat', { weekday: 5 }],
  ['vi', 'ngày 12 tháng 3', MARCH_12],
  ['vi', 'tháng 3/2026', THE_MONTH],
  ['vi', 'ngay 12 thang 3 nam 2026', THE_DAY],
  ['tr', "12 Mart'ta", MARCH_12],
  ['tr', 'geçen ay', LAST_MONTH],
  ['ru', 'в марте', MARCH],
  ['ru', '12-го марта 2026 года', THE_DAY],
  ['ru', 'в пятницу', { weekday: 5 }],
  ['sw', 'tarehe 12 Machi', MARCH_12],
  ['sw', 'mwezi wa tatu', MARCH],
])('in %s, "%s" is one date', async (language, typed, dates) => {
  expect(await likeliest(language, typed)).toEqual([{ dates }]);
});

const about = (units) => ({ min: units * 100, max: units * 100 + 99 });
const OVER_500 = { min: 500_01, max: MAX_AMOUNT };

test.each([
  ['bn', '৫০০ টাকা', about(500)],
  ['bn', '৫০০টাকা', about(500)],
  ['bn', '৫ হাজার টাকা', about(5000)],
  ['bn', '৫০০ টাকার বেশি', OVER_500],
  ['hi', '500 रुपये', about(500)],
  ['hi', '500 से ज्यादा', OVER_500],
  ['mr', '५०० रुपये', about(500)],
  ['ta', '500 ரூபாய்', about(500)],
  ['ur', '500 روپے', about(500)],
  ['ar', '٥٠٠ جنيه', about(500)],
  ['es', '500 pesos', about(500)],
  ['pt', 'mais de 500 reais', OVER_500],
  ['fr', '1 500 euros', about(1500)],
  ['de', '30 Euro', about(30)],
  ['id', 'Rp 50rb', about(50_000)],
  ['vi', '250.000đ', about(250_000)],
  ['vi', '250k', about(250_000)],
  ['tr', '500 TL', about(500)],
  ['ru', '500 рублей', about(500)],
  ['sw', 'shilingi elfu 5', about(5000)],
  ['en', 'over 500 dollars', OVER_500],
  ['en', '500 or more', { min: 500_00, max: MAX_AMOUNT }],
  ['en', 'between 100 and 200', { min: 100_00, max: 200_00 }],
  ['en', '1.5 lakh', { min: 150_000_00, max: 150_000_00 }],
])('in %s, "%s" is one amount', async (language, typed, amount) => {
  expect(await likeliest(language, typed)).toEqual([{ amount }]);
});

test.each([
  ['march >20', ['march', '>20']],
  ['march 10-20', ['march', '10-20']],
  ['march 12.50', ['march', '12.50']],
  ['march 500', ['march', '500']],
  ['tea in town', ['tea', 'in', 'town']],
  ['march april', ['march', 'april']],
  ['sun 12 march', ['sun', '12 march']],
])('"%s" is the terms %j', async (typed, terms) => {
  expect((await read('en', typed)).map((term) => term.typed)).toEqual(terms);
});

test.each(LANGUAGES.map(({ code }) => code))(
  'in %s, each named period and weekday is read as it is shown',
  async (code) => {
    const { t, weekdayNames } = await loadLocale(localeSettings(code));
    expect(await likeliest(code, t('history.lastMonth'))).toEqual([{ dates: LAST_MONTH }]);
    expect(await likeliest(code, t('common.yesterday'))).toEqual([{ dates: dayPeriod('2026-06-29') }]);
    for (const [weekday, name] of weekdayNames.long.entries())
      expect(await likeliest(code, name)).toEqual([{ dates: { weekday } }]);
  },
);

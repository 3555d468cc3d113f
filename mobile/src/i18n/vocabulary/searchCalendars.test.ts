import { CALENDARS, DATE_FORMATS } from '@ledger/shared';
import { afterEach, expect, test } from 'vitest';
import { readSearch } from '#/lib/history/search/terms';
import { setBookCalendar } from '#/lib/time/calendars';
import { dayPeriod, monthOf, monthPeriod, monthsFrom, numbersOf, yearPeriod } from '#/lib/time/days';
import { FORMATTED_LANGUAGES, formatsOf } from '#testing/locales';
import messages from '#/i18n/locales/en.json';
import { searchVocabulary } from './search';

afterEach(() => setBookCalendar());

const TODAY = '2027-01-06';

async function searchIn(language, settings) {
  setBookCalendar(settings.calendar);
  const locale = await formatsOf(language, settings, messages);
  const vocabulary = searchVocabulary(locale, TODAY, { scope: 'personal' });
  return { locale, read: (typed) => readSearch(typed, vocabulary).map(({ readings }) => readings[0]) };
}

const TODAYS = dayPeriod(TODAY);

test.each([
  ['fa', 'persian', '۱۶ دی ۱۴۰۵', TODAYS],
  ['fa', 'persian', '۱۴۰۵/۱۰/۱۶', TODAYS],
  ['fa', 'persian', '16 dey 05', TODAYS],
  ['fa', 'persian', 'دی ماه', { calendar: 'persian', month: 10 }],
  ['fa', 'persian', '۱۴۰۴', { from: '2025-03-21', to: '2026-03-20' }],
  ['fa', 'persian', 'از ۵ تا ۱۰ دی', { from: '2026-12-26', to: '2026-12-31' }],
  ['en', 'persian', 'last month', { from: '2026-11-22', to: '2026-12-21' }],
  ['en', 'persian', 'esfand last year', { from: '2026-02-20', to: '2026-03-20' }],
  ['en', 'persian', 'january', { month: 1 }],
  ['en', 'persian', '6 jan 2027', TODAYS],
  ['en', 'persian', '2027-01-06', TODAYS],
  ['ne', 'bikram', '२०८३ पौष २२ गते', TODAYS],
  ['ne', 'bikram', '2083-09-22', TODAYS],
  ['ne', 'bikram', '2027-01-06', TODAYS],
  ['ne', 'bikram', 'असार ३२', { calendar: 'bikram', month: 3, date: 32 }],
  ['am', 'ethiopic', 'ታህሳስ 28 2019 ዓ.ም.', TODAYS],
  ['am', 'ethiopic', 'ጳጉሜ 2018', { from: '2026-09-06', to: '2026-09-10' }],
  ['am', 'ethiopic', '2018/13/3', dayPeriod('2026-09-08')],
  ['am', 'ethiopic', '2027-01-06', TODAYS],
  ['th', 'buddhist', '6 ม.ค. 70', TODAYS],
  ['th', 'buddhist', '6 มกราคม พ.ศ. 2570', TODAYS],
  ['th', 'buddhist', '6 ม.ค. 2027', TODAYS],
  ['th', 'buddhist', '2569', { from: '2026-01-01', to: '2026-12-31' }],
])('in %s with the %s calendar, "%s" is one date', async (language, calendar, typed, dates) => {
  expect((await searchIn(language, { calendar })).read(typed)).toEqual([{ dates }]);
});

test('beside another calendar, a lone 2026 is an amount', async () => {
  expect((await searchIn('en', { calendar: 'persian' })).read('2026')).toMatchObject([
    { amount: { min: 2026_00 } },
  ]);
});

test.each(CALENDARS.slice(1))('every language reads back the %s dates that it prints', async (calendar) => {
  const misread = [];
  const months = monthsFrom(monthOf('2026-01-01', calendar), monthOf('2026-12-01', calendar));
  for (const [language, country] of [...FORMATTED_LANGUAGES.map((code) => [code, null]), ['fa', 'AF']]) {
    const { locale, read } = await searchIn(language, { calendar, country });
    const { year, month, date } = numbersOf(TODAY);
    const printed = [
      ...months.flatMap((one) => [
        [locale.month(one), monthPeriod(one)],
        [locale.day(monthPeriod(one).to), dayPeriod(monthPeriod(one).to)],
      ]),
      [locale.dayInFull(TODAY), TODAYS],
      [locale.dayAndMonth(TODAY), { calendar: calendar === 'buddhist' ? undefined : calendar, month, date }],
      [locale.digits(year), yearPeriod(year)],
      [locale.period({ from: '2026-09-08', to: TODAY }), { from: '2026-09-08', to: TODAY }],
      ...DATE_FORMATS.map((format) => [locale.dayAs(TODAY, format), TODAYS]).filter(() => date > 13),
    ];
    for (const [text, dates] of printed)
      if (JSON.stringify(read(text)) !== JSON.stringify([{ dates }])) misread.push(`${language}: ${text}`);
  }
  expect(misread).toEqual([]);
});

import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { LANGUAGES } from '#/i18n/languages';
import { importVocabulary } from '#/i18n/vocabulary/import';
import { setBookCalendar } from '#/lib/time/calendars';
import { fuzzRuns } from '#testing/fuzz';
import { localeSettings } from '#testing/locales';
import { DATE_ORDERS, dateText, readDay } from './dates';
import { decideColumn } from './readings';

const RUNS = fuzzRuns({ seed: 8, numRuns: 400 });
const wordsOf = async (language) => (await importVocabulary(localeSettings(language), '2026-06-30')).dates;
const words = await wordsOf('en');
const yearFirst = { ne: await wordsOf('ne'), ko: await wordsOf('ko') };
const read = (text, order) => readDay(dateText(text), order, words);
const decide = (cells) => decideColumn(cells, DATE_ORDERS, read);

test.each([
  ['2026-03-25T23:30:00-08:00', '2026-03-25'],
  ['2026-03-25 00:10:59.123Z', '2026-03-25'],
  ['25/03/2026, 9:05 p.m.', '2026-03-25'],
  ['14:05 25.03.2026', '2026-03-25'],
  ['25-Mar-26', '2026-03-25'],
  ['25MAR2026', '2026-03-25'],
  ["25 Mar '26", '2026-03-25'],
  ['March 25th, 2026 at 4:05 PM', '2026-03-25'],
  ['Wed Mar 25 10:00:00 UTC 2026', '2026-03-25'],
  ['Wed, 25/03/2026', '2026-03-25'],
  ['20260325', '2026-03-25'],
  ['46106', '2026-03-25'],
  ['২৫/০৩/২০২৬', '2026-03-25'],
  ['٢٥\u200f/٣\u200f/٢٠٢٦', '2026-03-25'],
  ['2026年3月25日', '2026-03-25'],
  ['２０２６年０３月２５日(水) 18:07', '2026-03-25'],
  ['26年3月25日星期三', '2026-03-25'],
  ['2026/3/25 下午 06:07:00', '2026-03-25'],
  ['2026년 3월 25일 수요일', '2026-03-25'],
  ['2026. 3. 25. 오후 6:07', '2026-03-25'],
  ['25/3/2026 6:07 μ.μ.', '2026-03-25'],
  ['115年3月25日', null],
  ['31/12/99', '1999-12-31'],
  ['29/02/2026', null],
  ['25/03', null],
  ['March 2026', null],
  ['25/03/202', null],
  ['Total 25/03/2026', null],
  ['01/03/2026 - 31/03/2026', null],
])('%s is %s', (text, day) => expect(read(text, 'dmy')).toBe(day));

test('one telling date settles the whole column, and a mixed column is asked about', () => {
  expect(decide(['03/04/2026', '25/04/2026', 'oops'])).toBe('dmy');
  expect(decide(['03/04/2026', '04/25/2026'])).toBe('mdy');
  expect(decide(['04/04/2026', '2026-01-02'])).toBe('dmy');
  expect(decide(['25/04/2026', '03/04/2026', '04/25/2026'])).toEqual({
    ways: ['dmy', 'mdy'],
    text: '03/04/2026',
  });
  expect(decide(['25-03-26'])).toEqual({ ways: ['dmy', 'ymd'], text: '25-03-26' });
});

test.each([
  ['ne', '26/7/10'],
  ['ko', '26. 7. 10.'],
  ['ko', '26.07.10'],
])('in %s, %s is not taken for 2010 unasked', (language, cell) => {
  const decided = decideColumn([cell], DATE_ORDERS, (text, order) =>
    readDay(text, order, yearFirst[language]),
  );
  expect(decided).toEqual({ ways: ['dmy', 'ymd'], text: cell });
});

const moments = fc.date({ min: new Date('1990-01-01'), max: new Date('2046-12-31'), noInvalidDate: true });
const isoDay = (moment) => moment.toISOString().slice(0, 10);
const formats = new Map();
function printed(moment, tag, options) {
  const key = JSON.stringify([tag, options]);
  if (!formats.has(key))
    formats.set(key, new Intl.DateTimeFormat(tag, { timeZone: 'UTC', calendar: 'gregory', ...options }));
  return formats.get(key).format(moment);
}

test('a column as the system prints it, in any language, is read right, asked about or refused', () => {
  const tags = fc.constantFrom(
    ...LANGUAGES.map(({ code }) => code),
    'en-GB',
    'en-IN',
    'en-CA',
    'de',
    'fr',
    'sv',
    'ar-EG',
  );
  const options = fc.record({
    dateStyle: fc.constantFrom('short', 'medium', 'long', 'full'),
    timeStyle: fc.constantFrom(undefined, 'short', 'medium'),
  });
  fc.assert(
    fc.property(fc.array(moments, { minLength: 1, maxLength: 5 }), tags, options, (column, tag, style) => {
      const cells = column.map((moment) => printed(moment, tag, style));
      // Nepali and Korean short dates are read year first only for those whose own dates begin with the year.
      const own = yearFirst[tag] ?? words;
      const read = (text, order) => readDay(dateText(text), order, own);
      const decided = decideColumn(cells, DATE_ORDERS, read);
      const isRight = (order) =>
        cells.every((cell, row) => [isoDay(column[row]), null].includes(read(cell, order)));
      expect(
        typeof decided === 'string' ? isRight(decided) : decided.ways.some(isRight),
        cells.join(' | '),
      ).toBe(true);
    }),
    RUNS,
  );
});

test('every date in figures is read', () => {
  const times = fc.constantFrom('', ' 23:59', ' 1:02:03 AM', ', 00:00:00.000+05:30');
  fc.assert(
    fc.property(moments, fc.constantFrom('/', '-', '.', '. '), times, (moment, mark, time) => {
      const [year, month, date] = isoDay(moment).split('-');
      expect(read([date, Number(month), year].join(mark) + time, 'dmy')).toBe(isoDay(moment));
      expect(read([month, Number(date), year.slice(2)].join(mark) + time, 'mdy')).toBe(isoDay(moment));
      expect(read([year, month, date].join(mark) + time, 'mdy')).toBe(isoDay(moment));
    }),
    RUNS,
  );
});

test.each([...LANGUAGES.map(({ code }) => code), 'en-GB'])(
  'a date with its month named, as the system or the app prints it in %s, is read',
  async (tag) => {
    const settings = localeSettings(tag.replace('-GB', ''));
    const [locale, { dates }] = [await loadLocale(settings), await importVocabulary(settings, '2026-06-30')];
    const times = fc.constantFrom('', ' 23:59', ' 1:02:03 AM', ', 00:00:00.000+05:30');
    fc.assert(
      fc.property(moments, times, (moment, time) => {
        const day = isoDay(moment);
        for (const named of [printed(moment, tag, { dateStyle: 'long' }), locale.day(day)])
          expect(readDay(dateText(named + time), locale.dateOrder, dates), named).toBe(day);
      }),
      fuzzRuns({ seed: 8, numRuns: 40 }),
    );
  },
);

test.each([
  ['persian', '۱۴۰۵/۰۱/۰۵', '2026-03-25'],
  ['persian', '25/03/26', '2026-03-25'],
  ['persian', '25 March 2026', '2026-03-25'],
  ['persian', '1404/12/30', null],
  ['bikram', '2082-12-11', '2026-03-25'],
  ['bikram', '2026-03-25', '2026-03-25'],
  ['buddhist', '25/3/69', '2026-03-25'],
  ['buddhist', '25 Mar 2569', '2026-03-25'],
  ['buddhist', '1969-03-25', null],
  ['bikram', '2060-01-01', null],
  ['gregorian', '2082-12-11', null],
  ['gregorian', '11/12/82', null],
  ['gregorian', '25/3/69', null],
  ['gregorian', '6/1/70', null],
  ['gregorian', '25/3/2569', null],
  ['gregorian', '1405/01/05', null],
  ['ethiopic', '2018-03-25', '2018-03-25'],
])('in a %s book, a file’s %s is %s', async (calendar, text, day) => {
  setBookCalendar(calendar);
  onTestFinished(() => setBookCalendar());
  const { dates } = await importVocabulary(localeSettings('en', { calendar }), '2026-06-30');
  expect(readDay(dateText(text), 'dmy', dates)).toBe(day);
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { loadLocale } from '#/i18n';
import { setBookCalendar } from '#/lib/time/calendars';
import { worded } from '#/screens/files/wording';
import { importCsv, previewCsv } from '#testing/csv';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';

const settings = localeSettings('en', { calendar: 'ethiopic' });
const fileOf = (...dates) => ['Date,Debit,Credit', ...dates.map((date) => `${date},5,`)].join('\n');

let book;
beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 10, 12), toFake: ['Date'] });
  book = await startedBook();
  setBookCalendar('ethiopic');
});
afterEach(() => {
  vi.useRealTimers();
  setBookCalendar();
});

async function daysOf(content, answers = {}) {
  const { drafts } = await importCsv(book, content, { settings, ...answers });
  return drafts.map(({ date }) => date);
}

async function offered(content, answers = {}) {
  const { file, question } = await previewCsv(book, content, { settings, ...answers });
  return worded(await loadLocale(settings), file, question).options;
}

test('an Ethiopian book asks whose 2019 a file means, and remembers it for the next', async () => {
  const [gregorian, ethiopic] = await offered(fileOf('2019-04-28'));
  expect([gregorian.title, ethiopic.title]).toEqual(['Gregorian Calendar', 'Ethiopic Calendar']);
  expect(await daysOf(fileOf('2019-04-28'), gregorian.answer)).toEqual(['2019-04-28']);
  expect(await daysOf(fileOf('2019-04-28'), ethiopic.answer)).toEqual(['2027-01-06']);
  expect(await daysOf(fileOf('2019-04-29'))).toEqual(['2027-01-07']);
  expect(await daysOf(fileOf('2027-01-08'))).toEqual(['2027-01-08']);
});

test('a day that only one of the two calendars has settles the whole file', async () => {
  expect(await daysOf(fileOf('2018-13-03', '2019-01-01'))).toEqual(['2026-09-08', '2026-09-11']);
  expect(await daysOf(fileOf('2018-12-31', '2019-01-01'))).toEqual(['2018-12-31', '2019-01-01']);
});

test('the question of day and month offers the days of the file’s calendar', async () => {
  const [dayFirst, monthFirst] = await offered(fileOf('03/04/2019'), { calendar: 'ethiopic' });
  expect(dayFirst.title).toMatch(/Tahsas.*2019/);
  expect(monthFirst.title).toMatch(/Hedar.*2019/);
});

import { afterEach, expect, test } from 'vitest';
import { getRecord } from '#/db/records';
import { openDays } from '#/lib/money/repeats';
import { setBookCalendar } from '#/lib/time/calendars';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { addRepeat, changeRepeat } from './save';

afterEach(() => setBookCalendar());

const MONTHLY = { unit: 'month', every: 1, until: null, savesItself: false };
const rent = (date, amount = 1000) => ({ transaction: transactionDraft({ date, amount }) });

test.each([
  [
    'the 31st of Shahrivar falls on the 30th of shorter months',
    'persian',
    'month',
    ['2026-09-22', '2026-10-22', '2026-11-21'],
  ],
  ['the first of each Nepali month', 'bikram', 'month', ['2026-05-15', '2026-06-15', '2026-07-17']],
  ['no thirteenth rent falls due in Pagume', 'ethiopic', 'month', ['2026-08-07', '2026-09-11', '2026-10-11']],
  [
    'one that begins in Pagume goes on in Meskerem',
    'ethiopic',
    'month',
    ['2026-09-08', '2026-09-13', '2026-10-13'],
  ],
  [
    'the sixth of Pagume is its fifth in other years',
    'ethiopic',
    'year',
    ['2023-09-11', '2024-09-10', '2025-09-10'],
  ],
])('%s', (_name, calendar, unit, days) => {
  expect(openDays({ ...MONTHLY, unit, calendar, start: days[0], settled: 0 }, days[2])).toEqual(days);
});

test('a repeat keeps its days when the calendar changes, until she gives it another day', async () => {
  const book = await startedBook();
  const id = await book.write(addRepeat, rent('2026-01-21'), MONTHLY);
  const days = async () => openDays(await book.read(getRecord, 'repeats', id), '2026-04-30');

  setBookCalendar('persian');
  await book.write(changeRepeat, id, rent('2026-01-21', 2000), MONTHLY, false);
  expect(await days()).toEqual(['2026-01-21', '2026-02-21', '2026-03-21', '2026-04-21']);

  await book.write(changeRepeat, id, rent('2026-02-20'), MONTHLY, true);
  setBookCalendar('gregorian');
  expect(await days()).toEqual(['2026-02-20', '2026-03-21', '2026-04-21']);
});

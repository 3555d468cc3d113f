import { afterEach, expect, test, vi } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { setBookCalendar } from '#/lib/time/calendars';
import { ALL_TIME, monthOf } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { listBudgets } from './budgets';
import { budgetsDuring } from './during';
import { saveBudget } from './past';

afterEach(() => {
  setBookCalendar();
  vi.useRealTimers();
});

/** A monthly budget of 100 for one category, made on `day`. */
async function withBudget(day) {
  vi.setSystemTime(`${day}T12:00`);
  const book = await startedBook();
  const [{ id: categoryId }] = await book.read(listCategories);
  const terms = {
    name: 'Food',
    scope: 'personal',
    categoryId,
    currency: 'USD',
    period: 'monthly',
    start: null,
    end: null,
  };
  await book.write(saveBudget, undefined, { ...terms, amount: 100 });
  const [{ id }] = await book.read(listBudgets, monthOf(day));
  return {
    book,
    categoryId,
    spend: (date, amount) =>
      book.write(addRecord, 'transactions', transactionDraft({ date, amount, categoryId })),
    limitOn(date, amount) {
      vi.setSystemTime(`${date}T12:00`);
      return book.write(saveBudget, id, { ...terms, amount });
    },
    months: async () =>
      (await book.read(budgetsDuring, ALL_TIME, 'USD', monthOf(today()))).map(
        ({ from, amount, spent }) => `${from}: ${spent} of ${amount}`,
      ),
  };
}

test('after a change of calendar each month has the limit that stood as it ended, and changing back loses none', async () => {
  const { spend, limitOn, months } = await withBudget('2026-11-05');
  await spend('2026-12-25', 7);
  await limitOn('2027-01-06', 200);
  const gregorian = ['2026-11-01: 0 of 100', '2026-12-01: 7 of 100', '2027-01-01: 0 of 200'];
  expect(await months()).toEqual(gregorian);

  setBookCalendar('persian');
  const persian = ['2026-10-23: 0 of 100', '2026-11-22: 0 of 100', '2026-12-22: 7 of 200'];
  expect(await months()).toEqual(persian);
  await limitOn('2027-02-10', 300);
  expect(await months()).toEqual([...persian, '2027-01-21: 0 of 300']);

  setBookCalendar('gregorian');
  expect(await months()).toEqual([...gregorian.slice(0, 2), '2027-01-01: 0 of 300', '2027-02-01: 0 of 300']);
});

test('Pagume keeps its limit like any month', async () => {
  setBookCalendar('ethiopic');
  const { spend, limitOn, months } = await withBudget('2026-09-01');
  await spend('2026-09-10', 7);
  await limitOn('2026-09-11', 200);
  expect(await months()).toEqual(['2026-08-07: 0 of 100', '2026-09-06: 7 of 100', '2026-09-11: 0 of 200']);
});

test('the spending of a deleted category stays with the days that it was counted for', async () => {
  const { book, categoryId, spend, months } = await withBudget('2026-12-05');
  await spend('2026-12-25', 7);
  vi.setSystemTime('2027-01-06T12:00');
  await book.write(deleteRecords, 'categories', [categoryId]);
  setBookCalendar('persian');
  expect(await months()).toEqual(['2026-12-01: 7 of 100']);
});

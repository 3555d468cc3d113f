import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { categoryUse, listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { budgetLevel, percentSpent } from '#/lib/budgets/usage';
import { shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { budgetDraft as budget } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { listBudgets, runningBudgets } from './budgets';

test.each([
  [-22_50, 'within', 0],
  [79_99, 'within', 79],
  [80_00, 'near', 80],
  [100_00, 'near', 100],
  [100_01, 'over', 101],
  [117_39, 'over', 117],
])('%i hundredths of 100 is %s, shown as %i%%', (spent, level, percent) => {
  expect([budgetLevel({ amount: 100_00, spent }), percentSpent({ amount: 100_00, spent })]).toEqual([
    level,
    percent,
  ]);
});

test('spent is the expenses of the budget’s currency and category, on both end days and between', async () => {
  const book = await startedBook();
  const [food, transport] = await book.read(listCategories);
  const day = fc.nat(130).map((days) => shiftDay('2026-01-25', days));
  const fields = {
    currency: fc.constantFrom('USD', 'EUR'),
    categoryId: fc.constantFrom(null, food.id, transport.id),
  };
  const type = fc.constantFrom('income', 'expense');
  const drafts = fc.sample(
    fc.record({ ...fields, type, date: day, amount: fc.integer({ min: 1, max: 9999 }) }),
    { seed: 1, numRuns: 600 },
  );
  for (const draft of drafts) await book.write(addRecord, 'transactions', transactionDraft(draft));
  for (const { days, ...rest } of fc.sample(fc.record({ ...fields, days: fc.tuple(day, day) }), {
    seed: 2,
    numRuns: 150,
  })) {
    const [start, end] = days.sort();
    await book.write(addRecord, 'budgets', budget({ ...rest, period: 'custom', start, end }));
  }
  await book.write(addRecord, 'budgets', budget({ categoryId: food.id }));

  const listed = await book.read(listBudgets, '2026-03');
  expect(listed.at(-1)).toMatchObject({ from: '2026-03-01', to: '2026-03-31' });
  for (const { from, to, currency, categoryId, spent } of listed) {
    const counted = drafts.filter(
      (one) =>
        one.type === 'expense' &&
        one.currency === currency &&
        from <= one.date &&
        one.date <= to &&
        (!categoryId || one.categoryId === categoryId),
    );
    expect(spent).toBe(counted.reduce((sum, { amount }) => sum + amount, 0));
  }
});

test('a budget whose days are over is not running', async () => {
  const book = await startedBook();
  await book.write(
    addRecord,
    'budgets',
    budget({ period: 'custom', start: '2026-03-01', end: '2026-03-10' }),
  );
  expect(await book.read(runningBudgets, '2026-03-10', 3)).toHaveLength(1);
  expect(await book.read(runningBudgets, '2026-03-11', 3)).toEqual([]);
});

test('deleting a category takes its budget, and never widens it to all expenses', async () => {
  const book = await startedBook();
  const [food] = await book.read(listCategories);
  await book.write(addRecord, 'budgets', budget({ categoryId: food.id }));
  expect(await book.read(categoryUse, food.id)).toEqual({ transactions: 0, budgets: 1 });
  await book.write(deleteRecords, 'categories', [food.id]);
  expect(await book.read(listBudgets, '2026-03')).toEqual([]);
});

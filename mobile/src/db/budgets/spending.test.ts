import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { MONEY } from '#/lib/money/figures';
import { shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { budgetDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { listBudgets } from './budgets';
import { spendingPage } from './spending';

test('the records behind a budget add up to what it says was spent', async () => {
  const book = await startedBook();
  const [food, transport] = await book.read(listCategories);
  const draft = fc.record({
    type: fc.constantFrom('income', 'expense'),
    opening: fc.constantFrom(false, false, false, true),
    currency: fc.constantFrom('USD', 'EUR'),
    categoryId: fc.constantFrom(null, food.id, transport.id),
    date: fc.nat(40).map((days) => shiftDay('2026-02-25', days)),
    amount: fc.integer({ min: 1, max: 9999 }),
  });
  await book.write(async (db) => {
    for (const fields of fc.sample(draft, { seed: 1, numRuns: 500 }))
      await addRecord(db, 'transactions', transactionDraft(fields));
    for (const categoryId of [null, food.id]) await addRecord(db, 'budgets', budgetDraft({ categoryId }));
  });

  for (const budget of await book.read(listBudgets, '2026-03')) {
    let [sum, after] = [0, null];
    do {
      const page = await book.read(spendingPage, budget, after);
      for (const row of page.rows) sum -= MONEY.effectOf(row);
      after = page.next;
    } while (after);
    expect(sum).toBeGreaterThan(0);
    expect(sum).toBe(budget.spent);
  }
});

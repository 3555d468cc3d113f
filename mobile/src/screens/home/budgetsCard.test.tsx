import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { see, startApp } from '#testing/app';
import { transactionDraft } from '#testing/drafts';
import { budgetDraft } from '#testing/plans';

test('Home counts the budgets over their limit that it has no room for', async () => {
  await startApp({}, async (db) => {
    await addRecord(db, 'transactions', transactionDraft({ type: 'expense', amount: 100_00, date: today() }));
    for (const limit of [10, 20, 30, 40, 50, 200])
      await addRecord(db, 'budgets', budgetDraft({ name: `Limit ${limit}`, amount: limit * 100 }));
  });
  expect(await see('Others over the limit: 2')).toHaveLength(1);
});

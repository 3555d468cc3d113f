import { expect, test } from 'vitest';
import { periodBalances } from '#/db/history/browse';
import { addRecord } from '#/db/records';
import { monthPeriod } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { homeSummary } from './summary';

test('an expense dated ahead is in the balance and named beside it, and joins Latest on its day', async () => {
  const book = await startedBook();
  for (const fields of [
    { type: 'income', amount: 500_00, date: '2026-01-20' },
    { amount: 120_00, date: '2026-02-15' },
    { amount: 7_00, date: '2026-01-20', currency: 'EUR' },
  ])
    await book.write(addRecord, 'transactions', transactionDraft(fields));

  const home = await book.read(homeSummary, '2026-01-20');
  expect(home.balances).toEqual([
    { currency: 'EUR', balance: -7_00, ahead: 0 },
    { currency: 'USD', balance: 380_00, ahead: -120_00 },
  ]);
  const history = await book.read(periodBalances, 'personal', monthPeriod('2026-01'));
  expect(history.map(({ closing }) => closing)).toEqual(home.balances.map((one) => one.balance - one.ahead));
  expect(home.latest.map(({ amount }) => amount)).toEqual([7_00, 500_00]);

  const onItsDay = await book.read(homeSummary, '2026-02-15');
  expect([onItsDay.balances[1].ahead, onItsDay.latest[0].amount]).toEqual([0, 120_00]);
});

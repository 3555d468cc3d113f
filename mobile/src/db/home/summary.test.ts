import { expect, test } from 'vitest';
import { periodBalances } from '#/db/history/browse';
import { addRecord } from '#/db/records';
import { saveMove } from '#/db/stock/moves';
import { listProducts } from '#/db/stock/products';
import { isLow } from '#/lib/stock/levels';
import { monthPeriod } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { productDraft } from '#testing/plans';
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

test.each([
  ['2026-03-10', '2026-02-10', 1_00, 8_00],
  ['2026-03-31', '2026-02-28', 7_00, 24_00],
])('on %s the month is set against the last up to %s', async (today, to, before, soFar) => {
  const book = await startedBook();
  const dates = ['2026-02-10', '2026-02-11', '2026-02-28', '2026-03-01', '2026-03-11'];
  for (const [index, date] of dates.entries())
    await book.write(addRecord, 'transactions', transactionDraft({ date, amount: 2 ** index * 100 }));
  expect((await book.read(homeSummary, today)).month).toMatchObject({
    daysBefore: { from: '2026-02-01', to },
    before: [{ expense: before }],
    soFar: [{ expense: soFar }],
    whole: [{ expense: 24_00 }],
  });
});

test('Home counts the products that the stock list marks as low', async () => {
  const book = await startedBook();
  const add = (fields) => book.write(addRecord, 'products', productDraft({ quantity: 5000, ...fields }));
  for (const lowStockAt of [null, 4999, 5000]) await add({ lowStockAt });
  await add({ lowStockAt: 9000, archived: true });
  const productId = await add({ lowStockAt: 1000 });
  await book.write(saveMove, undefined, { productId, delta: -4500, reason: '', date: '2026-03-01' });
  expect((await book.read(homeSummary, '2026-03-01')).lowStock).toBe(2);
  expect((await book.read(listProducts)).filter(isLow)).toHaveLength(2);
});

import { MAX_AMOUNT } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wrongTotals } from '#/db/derived';
import { addRecord, changeRecord, getRecord, setDeleted } from '#/db/records';
import { monthPeriod } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { listCategories } from './categories';
import { balances, flows } from './totals';
import { latestTransactions, suggestNotes } from './transactions';

const add = (book, fields) => book.write(addRecord, 'transactions', transactionDraft(fields));

test('each currency has its own balance', async () => {
  const book = await startedBook();
  await add(book, { type: 'income', amount: 100_00 });
  await add(book, { amount: 30_50 });
  await add(book, { type: 'income', amount: 20_00, currency: 'EUR' });
  expect(await book.read(balances)).toEqual([
    { currency: 'EUR', balance: 20_00 },
    { currency: 'USD', balance: 69_50 },
  ]);
});

test('an opening balance counts in the balance, never in a period’s income', async () => {
  const book = await startedBook();
  await add(book, { type: 'income', amount: 500_00, opening: true });
  await add(book, { type: 'income', amount: 7_00 });
  expect(await book.read(balances)).toEqual([{ currency: 'USD', balance: 507_00 }]);
  expect(await book.read(flows, monthPeriod('2026-03'))).toEqual([
    { currency: 'USD', income: 7_00, expense: 0 },
  ]);
});

test('the latest come by date, and within a day the last made comes first', async () => {
  const book = await startedBook();
  await add(book, { note: 'first' });
  await add(book, { note: 'second' });
  await add(book, { note: 'back-dated', date: '2026-03-01' });
  const latest = await book.read(latestTransactions, 10);
  expect(latest.map(({ note }) => note)).toEqual(['second', 'first', 'back-dated']);
});

test('a note is stored as typed, whatever it holds', async () => {
  const book = await startedBook();
  for (const note of ['"; DROP TABLE transactions; --', '[1, 2]', '12.50', 'null', 'চাল 🍚 \\ \n']) {
    const id = await add(book, { note });
    expect((await book.read(getRecord, 'transactions', id)).note).toBe(note);
  }
});

test.each([{ amount: 0 }, { amount: 1.5 }, { amount: MAX_AMOUNT + 1 }, { date: '2026-02-30' }])(
  'a transaction with %o is never stored',
  async (fields) => {
    const book = await startedBook();
    await expect(add(book, fields)).rejects.toThrow();
    expect(await book.read(balances)).toEqual([]);
  },
);

test('earlier notes are suggested once each, with the category that they last had', async () => {
  const book = await startedBook();
  const [food, transport] = await book.read(listCategories);
  await add(book, { note: 'Café stop', categoryId: transport.id });
  await add(book, { note: 'Café stop', categoryId: food.id });
  await add(book, { note: 'Cafe wages', type: 'income' });
  await add(book, { note: 'Bus' });
  expect(await book.read(suggestNotes, 'expense', 'CAFE')).toEqual([
    { note: 'Café stop', categoryId: food.id },
  ]);
});

test('after any adds, edits, deletes and undos, balances and totals equal a naive sum', async () => {
  const fields = fc.record({
    type: fc.constantFrom('income', 'expense'),
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    currency: fc.constantFrom('BDT', 'USD'),
    date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'),
    opening: fc.boolean(),
  });
  const step = fc.record({ action: fc.constantFrom('add', 'edit', 'toggle'), target: fc.nat(), fields });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const book = await startedBook();
      const model = [];
      for (const { action, target, fields } of steps) {
        const row = model[target % model.length];
        if (action === 'add' || !row) model.push({ ...fields, id: await add(book, fields) });
        else if (action === 'toggle')
          await book.write(setDeleted, 'transactions', [row.id], (row.gone = !row.gone));
        else if (!row.gone)
          await book.write(changeRecord, 'transactions', Object.assign(row, fields).id, fields);
      }

      const sum = (rows, type) =>
        rows.reduce((total, row) => total + (row.type === type ? row.amount : 0), 0);
      const [kept, march] = [await book.read(balances), await book.read(flows, monthPeriod('2026-03'))];
      for (const currency of ['BDT', 'USD']) {
        const live = model.filter((row) => !row.gone && row.currency === currency);
        const traded = live.filter((row) => !row.opening && row.date.startsWith('2026-03'));
        const find = (rows) => rows.find((row) => row.currency === currency);
        expect(find(kept)?.balance ?? 0).toBe(sum(live, 'income') - sum(live, 'expense'));
        expect(find(march)?.income ?? 0).toBe(sum(traded, 'income'));
        expect(find(march)?.expense ?? 0).toBe(sum(traded, 'expense'));
      }
      expect(await book.read(wrongTotals)).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

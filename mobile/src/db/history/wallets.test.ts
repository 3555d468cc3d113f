import { FIRST_WALLET_ID as CASH } from '@ledger/shared';
import { expect, test } from 'vitest';
import { saveRefund } from '#/db/money/refunds';
import { saveTransfer } from '#/db/money/transfers';
import { addRecord, getRecord } from '#/db/records';
import { transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { breakDown, summarize, totalsByDay } from './figures';
import { kindsOffered } from './marks';
import { recategorize } from './recategorize';
import { findRows } from './rows';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** $540 from the bank became €500 in cash, for a fee of $2; and $45 of February's shoes came back. */
async function household() {
  const book = await startedBook();
  const bank = await book.write(addRecord, 'wallets', walletDraft());
  const to = { walletId: CASH, amount: 50_000, currency: 'EUR' };
  const transfer = await book.write(
    saveTransfer,
    undefined,
    transferDraft(bank, CASH, 54_000, { to, fee: 200 }),
  );
  const categoryId = await book.write(addRecord, 'categories', {
    name: 'Shoes',
    kind: 'expense',
    preset: null,
    icon: null,
    color: null,
  });
  const expenseId = await book.write(
    addRecord,
    'transactions',
    transactionDraft({ amount: 12_000, date: '2026-02-01', categoryId }),
  );
  const refund = await book.write(saveRefund, undefined, {
    expenseId,
    walletId: CASH,
    amount: 4500,
    date: '2026-03-02',
    note: '',
  });
  const amounts = async (filter, paging) =>
    (await book.read(findRows, 'personal', { period: MARCH, ...filter }, paging)).rows.map(
      ({ amount }) => amount,
    );
  return { book, bank, transfer, expenseId, refund, amounts };
}

test('a transfer is listed once, by whichever side passes the filter, and a file gets both', async () => {
  const { bank, amounts } = await household();
  expect(await amounts({})).toEqual([200, 54_000, 4500]);
  expect(await amounts({}, { bothSides: true })).toEqual([200, 50_000, 54_000, 4500]);
  expect(await amounts({ currency: 'EUR' })).toEqual([50_000]);
  expect(await amounts({ walletId: CASH })).toEqual([50_000, 4500]);
  expect(await amounts({ terms: [{ words: [{ text: 'bank', walletIds: [bank] }] }] })).toEqual([200, 54_000]);
  expect(await amounts({ kinds: ['transfer'] })).toEqual([54_000]);
  expect(await amounts({ kinds: ['income', 'expense'] })).toEqual([200, 4500]);
});

test('the summary leads from the opening to the closing balance, and the categories add up to its expense', async () => {
  const { book } = await household();
  const listing = { scope: 'personal', filter: { period: MARCH } };
  expect(await book.read(summarize, listing)).toMatchObject([
    { totals: { count: 0, plus: 0, moved: 50_000 }, balance: { opening: 0, closing: 50_000 } },
    { totals: { count: 3, minus: -4300, moved: -54_000 }, balance: { opening: -12_000, closing: -61_700 } },
  ]);
  expect(await book.read(breakDown, listing)).toMatchObject([
    {
      total: -4300,
      shares: [
        { amount: 200, percent: 100 },
        { amount: -4500, percent: 0 },
      ],
    },
  ]);
});

test('a change of category takes refunds along, and passes over a transfer', async () => {
  const { book, transfer, expenseId, refund } = await household();
  const categoryId = await book.write(addRecord, 'categories', {
    name: 'Sport',
    kind: 'expense',
    preset: null,
    icon: null,
    color: null,
  });
  await book.write(recategorize, [{ ids: [transfer, expenseId], categoryId }]);
  expect(await book.read(getRecord, 'transactions', refund)).toMatchObject({ categoryId });
  expect(await book.read(getRecord, 'transactions', transfer)).toMatchObject({ categoryId: null });
});

test('a day counts a transfer as the one record that its list shows', async () => {
  const { book } = await household();
  const days = await book.read(totalsByDay, { scope: 'personal', filter: { period: MARCH } });
  const counts = days.flatMap(({ key, count }) => (key === '2026-03-10' ? count : []));
  expect(counts.reduce((sum, count) => sum + count)).toBe(2);
});

test('transfers, fees, refunds and counts are offered as types once the book has one', async () => {
  const plain = ['income', 'expense', 'opening'];
  expect(await (await startedBook()).read(kindsOffered, 'personal')).toEqual(plain);
  const { book } = await household();
  expect(await book.read(kindsOffered, 'personal')).toEqual([...plain, 'transfer', 'fee', 'refund']);
  expect(await book.read(kindsOffered, 'cash')).toEqual(plain);
});

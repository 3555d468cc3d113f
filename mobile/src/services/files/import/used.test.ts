import { FIRST_WALLET_ID } from '@ledger/shared';
import { expect, test } from 'vitest';
import { undoImport } from '#/db/files/imports';
import { findRows } from '#/db/history/rows';
import { recategorize } from '#/db/history/recategorize';
import { listCategories } from '#/db/money/categories';
import { saveRefund } from '#/db/money/refunds';
import { addRepeat } from '#/db/money/repeats/save';
import { saveTransaction } from '#/db/money/save';
import { balances, flows } from '#/db/money/totals';
import { listWallets, walletBalances } from '#/db/money/wallets';
import { addRecord, getRecord } from '#/db/records';
import { startCashBox } from '#/db/shop/cash/wallets';
import { ALL_TIME } from '#/lib/time/days';
import { exportedCsv, importCsv } from '#testing/csv';
import { transactionDraft, walletDraft } from '#testing/drafts';
import { customerWith, payment } from '#testing/shop';
import { startedBook } from '#testing/sqlite';

const HEADER = 'Date,Type,Amount,Currency,Category,Project,Note';
const rowsOf = async (book) => (await book.read(findRows, 'personal', {})).rows;
const startShop = (book) =>
  book.write(startCashBox, { currency: 'USD', date: '2026-03-01', balance: 100_00 });

test('undoing an import keeps the category and project that a repeat has come to use', async () => {
  const book = await startedBook();
  await importCsv(book, `${HEADER}\n2026-03-10,Expense,-12.50,USD,Gym,Fitness,`);
  const [{ categoryId, projectId }] = await rowsOf(book);
  const plan = { unit: 'month', every: 1, until: null, savesItself: false };
  const id = await book.write(addRepeat, { transaction: transactionDraft({ categoryId, projectId }) }, plan);
  await book.write(undoImport);
  expect(await rowsOf(book)).toEqual([]);
  expect(await book.read(getRecord, 'repeats', id)).toMatchObject({ categoryId, projectId });
});

test('undoing an import keeps an expense that has been refunded since', async () => {
  const book = await startedBook();
  await importCsv(book, `${HEADER}\n2026-03-09,Expense,-3.00,USD,,,\n2026-03-10,Expense,-12.50,USD,,,`);
  const [{ id: expenseId, walletId, date }] = await rowsOf(book);
  await book.write(saveRefund, undefined, { expenseId, walletId, date, amount: 250, note: '' });
  await book.write(undoImport);
  expect(await book.read(balances)).toEqual([{ currency: 'USD', balance: -10_00 }]);
});

test('undoing an import keeps the shop wallet that a customer has paid into since', async () => {
  const [source, book] = [await startedBook(), await startedBook()];
  const walletId = await source.write(addRecord, 'wallets', walletDraft({ name: 'Pay', scope: 'business' }));
  await source.write(saveTransaction, undefined, transactionDraft({ walletId }));
  await startShop(book);
  await importCsv(book, await exportedCsv(source, 'cash'));
  const [, made] = await book.read(listWallets, 'business');
  await customerWith(book, {}, { ...payment(500), walletId: made.id });
  await book.write(undoImport);
  expect(await book.read(walletBalances, made.id)).toEqual([{ currency: 'USD', balance: 500 }]);
});

test('a shop wallet’s statement does not count again what customers and suppliers paid', async () => {
  const book = await startedBook();
  const walletId = await startShop(book);
  const paid = (amount, date) => ({ ...payment(amount, date), walletId });
  await customerWith(book, {}, paid(20_00, '2026-03-02'), paid(50_00, '2026-03-14'));
  await customerWith(book, { party: 'supplier' }, paid(30_00, '2026-03-15'));
  const statement = `Date,Description,Amount,Balance
2026-03-14,Received,50.00,170.00
2026-03-15,Sent,-30.00,140.00
2026-03-16,Charge,-1.00,139.00`;
  const { checks } = await importCsv(book, statement, { walletId });
  expect(checks.map(({ result }) => result)).toEqual(['follows', 'agrees']);
  expect(await book.read(walletBalances, walletId)).toEqual([{ currency: 'USD', balance: 139_00 }]);
});

test('a refund whose expense is not in the file stays a refund when it is edited or refiled', async () => {
  const book = await startedBook();
  await importCsv(book, `${HEADER}\n2026-03-10,Refund,12.50,USD,,,`, { walletId: FIRST_WALLET_ID });
  const [{ id }] = await rowsOf(book);
  const { scope: _scope, mark: _mark, linkId: _link, ...typed } = transactionDraft({ amount: 20_00 });
  await book.write(saveTransaction, id, typed);
  await expect(book.write(saveTransaction, id, { ...typed, type: 'income' })).rejects.toMatchObject({
    key: 'refund.hint',
  });
  expect(await book.read(flows, ALL_TIME)).toEqual([{ currency: 'USD', income: 0, expense: -20_00 }]);

  const [{ id: categoryId }] = await book.read(listCategories);
  await book.write(recategorize, [{ ids: [id], categoryId }]);
  expect(await rowsOf(book)).toMatchObject([{ mark: 'refund', categoryId }]);
});

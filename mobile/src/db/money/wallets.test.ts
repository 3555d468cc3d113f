import { FIRST_WALLET_ID as CASH } from '@ledger/shared';
import { expect, test } from 'vitest';
import { listBudgets } from '#/db/budgets/budgets';
import { deleteRecords } from '#/db/deletions/delete';
import { getProject } from '#/db/projects/projects';
import { addRecord, insertRecords, newRecord } from '#/db/records';
import { ALL_TIME } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { budgetDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { saveRefund } from './refunds';
import { saveTransaction } from './save';
import { balances, flows } from './totals';
import { latestTransactions, suggestNotes } from './transactions';
import { saveTransfer } from './transfers';
import { walletRows } from './walletPage';
import { archiveWallet, listWallets, reorderWallets, saveWallet } from './wallets';

const spend = (book, fields) => book.write(saveTransaction, undefined, transactionDraft(fields));
const addWallet = (book, fields) => book.write(addRecord, 'wallets', walletDraft(fields));

test('a refund lowers the budget and project of its expense in its own month, and follows it to another category', async () => {
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const categoryId = await add('categories', {
    name: 'Shoes',
    kind: 'expense',
    preset: null,
    icon: null,
    color: null,
  });
  const projectId = await add('projects', { name: 'A', client: null, status: 'active', currency: 'USD' });
  await add('budgets', budgetDraft({ categoryId }));
  const expenseId = await spend(book, { amount: 12_000, categoryId, projectId });
  await book.write(saveRefund, undefined, {
    expenseId,
    walletId: CASH,
    amount: 4500,
    date: '2026-04-02',
    note: '',
  });

  const spent = () =>
    Promise.all(['2026-03', '2026-04'].map(async (month) => (await book.read(listBudgets, month))[0].spent));
  expect(await spent()).toEqual([12_000, -4500]);
  expect((await book.read(getProject, projectId)).lines).toMatchObject([{ income: 0, expense: 7500 }]);
  await book.write(saveTransaction, expenseId, transactionDraft({ amount: 12_000 }));
  expect(await spent()).toEqual([0, 0]);
});

test("the shop's wallets count in no personal figure, but for what the owner takes", async () => {
  const book = await startedBook();
  const box = await addWallet(book, { scope: 'business' });
  await book.write(addRecord, 'budgets', budgetDraft());
  await spend(book, { walletId: box, note: 'Electricity' });
  await book.write(saveTransfer, undefined, transferDraft(box, CASH, 1500));

  expect(await book.read(balances)).toEqual([{ currency: 'USD', balance: 1500 }]);
  expect(await book.read(balances, 'business')).toEqual([{ currency: 'USD', balance: -2500 }]);
  expect(await book.read(flows, ALL_TIME)).toEqual([{ currency: 'USD', income: 0, expense: 0 }]);
  expect(await book.read(listBudgets, '2026-03')).toMatchObject([{ spent: 0 }]);
  expect(await book.read(suggestNotes, 'expense', 'elec')).toEqual([]);
  expect(await book.read(latestTransactions, 10)).toMatchObject([
    { type: 'income', other: { walletId: box } },
  ]);
});

test("a wallet's running balance carries on from page to page, in each currency", async () => {
  const book = await startedBook();
  const drafts = Array.from({ length: 70 }, (_item, index) =>
    transactionDraft({ amount: 1, currency: index % 2 ? 'EUR' : 'USD' }),
  );
  await book.write(
    insertRecords,
    'transactions',
    drafts.map((draft) => newRecord('transactions', draft)),
  );
  const rows = [];
  for (let page; page?.next !== null; rows.push(...page.rows))
    page = await book.read(walletRows, CASH, page?.next ?? null);
  expect(rows.map(({ balance }) => balance).reverse()).toEqual(
    drafts.map((_draft, index) => -1 - Math.floor(index / 2)),
  );
});

test('a name is used once, the order is kept, and one wallet always stays in use', async () => {
  const book = await startedBook();
  const save = (name) =>
    book.write(
      saveWallet,
      undefined,
      { name, kind: 'bank', scope: 'personal' },
      (wallet) => wallet.name ?? wallet.kind,
    );
  await expect(save('CASH')).rejects.toMatchObject({ key: 'wallet.duplicate', field: 'name' });
  const bank = await save(null);
  await book.write(reorderWallets, [bank, CASH]);
  expect(await book.read(listWallets)).toMatchObject([{ id: bank }, { id: CASH }]);
  await book.write(archiveWallet, CASH, true);
  await expect(book.write(archiveWallet, bank, true)).rejects.toMatchObject({ key: 'wallet.lastOne' });
  await expect(book.write(deleteRecords, 'wallets', [bank], { moveTo: CASH })).rejects.toMatchObject({
    key: 'wallet.gone',
  });
});

test('a transaction deleted before its wallet comes back in the wallet that took over', async () => {
  const book = await startedBook();
  const bank = await addWallet(book);
  const deletion = await book.write(deleteRecords, 'transactions', [await spend(book, { walletId: bank })]);
  const { wallet } = await book.write(deleteRecords, 'wallets', [bank], { moveTo: CASH });
  expect(wallet).toEqual({ kind: 'bank', scope: 'personal' });
  await book.write(restore, deletion);
  expect(await book.read(latestTransactions, 1)).toMatchObject([{ walletId: CASH }]);
});

test('a deleted wallet does not come back beside a newer one of its name', async () => {
  const book = await startedBook();
  const add = (name) => book.write(addRecord, 'wallets', walletDraft({ name }));
  const deletion = await book.write(deleteRecords, 'wallets', [await add('Savings')], { moveTo: CASH });
  await add('SAVINGS');
  await expect(book.write(restore, deletion)).rejects.toMatchObject({ key: 'wallet.duplicate' });
  expect(await book.read(listWallets)).toHaveLength(2);
});

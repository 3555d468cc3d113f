import { FIRST_WALLET_ID as CASH } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { listReferences } from '#/db/backup/snapshot/kinds';
import { packChecked } from '#/db/backup/snapshot/pack';
import { listDeletions, purgeDeletions } from '#/db/backup/snapshot/purge';
import { saveBudget } from '#/db/budgets/past';
import { recategorize } from '#/db/history/recategorize';
import { moveTransactions } from '#/db/money/move';
import { saveRefund } from '#/db/money/refunds';
import { addRepeat } from '#/db/money/repeats/save';
import { saveWaiting } from '#/db/money/repeats/settle';
import { countWallet, saveTransaction } from '#/db/money/save';
import { saveTransfer } from '#/db/money/transfers';
import { walletBalance, walletBalances } from '#/db/money/wallets';
import { tableOf } from '#/db/recordTypes';
import { addRecord, getRecord } from '#/db/records';
import { idsOf } from '#/db/select';
import { closeDay, reopenDay } from '#/db/shop/cash/closings';
import { saveCashTrade } from '#/db/shop/lines/forCash';
import { getWholeEntry } from '#/db/shop/sales';
import { saveEntry } from '#/db/shop/saveEntry';
import { turnRound } from '#/db/shop/turnRound';
import { unwatched } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { fuzzRuns } from '#testing/fuzz';
import { budgetDraft, productDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { deleteForGood, deleteRecords } from './delete';
import { pageDeletions } from './list';

const MONTHLY = { unit: 'month', every: 1, until: null, savesItself: false };

/** The ids stay on offer once their records are deleted, as they do in a form that was left open. */
async function furnish(db) {
  const two = async (kind, draft) => [
    await addRecord(db, kind, draft(0)),
    await addRecord(db, kind, draft(1)),
  ];
  const category = (n) => ({ name: `C${n}`, kind: 'expense', preset: null, icon: null, color: null });
  return {
    own: [CASH, await addRecord(db, 'wallets', walletDraft())],
    shop: await two('wallets', (n) => walletDraft({ name: `W${n}`, scope: 'business' })),
    categories: await two('categories', category),
    projects: await two('projects', () => ({ name: 'P', client: null, status: 'active', currency: 'USD' })),
    customers: await two('customers', (n) => customerDraft({ party: n ? 'supplier' : 'customer' })),
    products: await two('products', () => productDraft({ quantity: 50_000 })),
  };
}

/** What a person can do. `n` makes every choice. */
function actions(db, known, n) {
  const of = (list, turn = 0) => list[(n >> turn) % list.length];
  const live = async (kind, where = 'TRUE') =>
    of(await idsOf(db, sql`${tableOf(kind)} WHERE NOT deleted AND ${sql.raw(where)}`)) ?? 'none';
  const [date, wallets] = [today(), [...known.own, ...known.shop]];
  const filed = { categoryId: of(known.categories, 1), projectId: of(known.projects, 2) };
  const expense = transactionDraft({ ...filed, walletId: of(wallets), date });
  const transfer = transferDraft(of(wallets), of(wallets, 2), 500, { fee: n % 3 ? 20 : null, date });
  const lines = known.products
    .map((productId) => ({ productId, name: 'Rice', quantity: 1000, price: 300 }))
    .slice(n % 2);
  const entry = (fields) => entryDraft(of(known.customers, 1), { date, ...fields });
  const day = { walletId: of(known.shop), currency: 'USD', date };
  const remove = (kind, where) => async () => deleteRecords(db, kind, [await live(kind, where)]);
  const ofDeletion = (act) => async () => {
    const deletion = of((await pageDeletions(db, null)).rows);
    if (deletion) await act(deletion);
  };
  const comeBack = ofDeletion((deletion) => restore(db, deletion));
  return [
    () => saveTransaction(db, undefined, expense),
    () => saveTransfer(db, undefined, transfer),
    async () => saveTransfer(db, await live('transactions', 'id = linkId'), transfer),
    async () =>
      saveRefund(db, undefined, {
        expenseId: await live('transactions', 'mark IS NULL'),
        walletId: of(wallets),
        amount: 400,
        date,
        note: '',
      }),
    () => addRepeat(db, n % 2 ? { transfer } : { transaction: expense }, MONTHLY),
    async () => saveWaiting(db, await live('repeats'), date),
    () => saveBudget(db, undefined, budgetDraft({ categoryId: filed.categoryId })),
    () => saveEntry(db, undefined, entry({ lines, paidNow: { amount: 100, walletId: day.walletId } })),
    () => saveEntry(db, undefined, entry({ kind: 'payment', mark: 'return', lines })),
    () => saveEntry(db, undefined, entry({ kind: 'payment', walletId: day.walletId })),
    () =>
      saveCashTrade(db, undefined, transactionDraft({ ...day, type: 'income' }), { lines, discount: null }),
    () => countWallet(db, { ...day, balance: n }, { categoryId: filed.categoryId }),
    () => closeDay(db, { ...day, counted: n }),
    () => reopenDay(db, day),
    () => turnRound(db, of(known.customers), n % 4 > 1),
    async () =>
      moveTransactions(db, [
        { ids: [await live('transactions', "scope = 'business'")], walletId: day.walletId },
      ]),
    async () => recategorize(db, [{ ids: [await live('transactions')], categoryId: filed.categoryId }]),
    async () => deleteRecords(db, 'wallets', [await live('wallets')], { moveTo: of(wallets, 2) }),
    remove('categories', 'preset IS NULL'),
    ...[
      'transactions',
      'transactions',
      'ledgerEntries',
      'customers',
      'products',
      'projects',
      'budgets',
      'repeats',
    ].map((kind) => remove(kind)),
    comeBack,
    comeBack,
    comeBack,
    ofDeletion(({ stamp }) => deleteForGood(db, stamp)),
    async () => n % 4 || purgeDeletions(db, await listDeletions(db)),
  ];
}

const BROKEN = {
  'a transfer with one side': `transactions WHERE NOT deleted AND mark = 'transfer' GROUP BY linkId HAVING count(*) <> 2`,
  'a fee apart from its transfer': `transactions AS row WHERE NOT deleted AND mark = 'fee' AND NOT EXISTS (
    SELECT 1 FROM transactions WHERE id = row.linkId AND NOT deleted AND walletId = row.walletId)`,
  'a refund apart from its expense': `transactions AS row WHERE NOT deleted AND mark = 'refund' AND NOT EXISTS (
    SELECT 1 FROM transactions WHERE id = row.linkId AND NOT deleted AND categoryId IS row.categoryId AND projectId IS row.projectId)`,
  'a part apart from its sale': `ledger_entries AS row WHERE NOT deleted AND saleId IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM ledger_entries WHERE id = row.saleId AND NOT deleted)`,
  'lines that miss their total': `ledger_entries AS row WHERE NOT deleted AND amount <> (
    SELECT sum(abs(delta) * price / 1000) FROM stock_moves WHERE entryId = row.id AND NOT deleted)`,
};

async function faultsOf(db) {
  const faults = [];
  for (const [name, from] of Object.entries(BROKEN))
    if ((await idsOf(db, sql.raw(from))).length > 0) faults.push(name);
  for (const { kind, field, target } of await listReferences(db)) {
    const gone = sql`${sql.identifier(field)} IN (SELECT id FROM ${tableOf(target)} WHERE deleted)`;
    if ((await idsOf(db, sql`${tableOf(kind)} WHERE NOT deleted AND ${gone}`)).length > 0)
      faults.push(`${kind}.${field}`);
  }
  return faults;
}

test('whatever is saved, deleted, restored and cleared, the book is backed up with nothing deleted in it', async () => {
  const steps = fc.array(fc.noBias(fc.tuple(fc.nat(999), fc.nat(999))), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (taken) => {
      const book = await startedBook();
      const known = await book.write(furnish);
      for (const [which, n] of taken) {
        const act = (db) => actions(db, known, n).at(which % actions(db, known, n).length)();
        await book.write(act).catch((error) => error instanceof Refusal || Promise.reject(error));
      }
      expect(await book.read(faultsOf)).toEqual([]);
      const { bytes } = await book.read(packChecked, unwatched);
      expect(gunzipSync(bytes).toString()).not.toContain('"deleted":true');
    }),
    { ...fuzzRuns({ seed: 3, numRuns: 15 }), endOnFailure: true },
  );
});

test('a deleted sale comes back with all its lines after one of its products was deleted for good', async () => {
  const book = await startedBook();
  const { customers, products } = await book.write(furnish);
  const lines = products.map((productId, n) => ({
    productId,
    name: `Item ${n}`,
    quantity: 1000,
    price: 300,
  }));
  const id = await book.write(saveEntry, undefined, entryDraft(customers[0], { lines, date: today() }));
  const sale = await book.write(deleteRecords, 'ledgerEntries', [id]);
  await book.write(deleteForGood, (await book.write(deleteRecords, 'products', [products[0]])).stamp);
  await book.write(restore, sale);
  expect(await book.read(getWholeEntry, id)).toMatchObject({
    amount: 600,
    lines: [{ ...lines[0], productId: null }, lines[1]],
  });
});

test('a budget is not saved for a category that was deleted while its form was open', async () => {
  const book = await startedBook();
  const [categoryId] = (await book.write(furnish)).categories;
  await book.write(deleteRecords, 'categories', [categoryId]);
  await expect(book.write(saveBudget, undefined, budgetDraft({ categoryId }))).rejects.toMatchObject({
    key: 'category.gone',
  });
});

test('a fee that comes back after its transfer has changed is paid from where the money now leaves', async () => {
  const book = await startedBook();
  const [, bank] = (await book.write(furnish)).own;
  const id = await book.write(saveTransfer, undefined, transferDraft(CASH, bank, 500, { fee: 20 }));
  await book.write(saveTransfer, id, transferDraft(bank, CASH, 500));
  await book.write(restore, (await book.read(pageDeletions, null)).rows[0]);
  expect(await book.read(walletBalances, bank)).toEqual([{ currency: 'USD', balance: -520 }]);
});

test('a refund made while its expense had lost its category and project follows it back', async () => {
  const book = await startedBook();
  const { categories, projects } = await book.write(furnish);
  const filed = { categoryId: categories[0], projectId: projects[0] };
  const expenseId = await book.write(saveTransaction, undefined, transactionDraft(filed));
  const category = await book.write(deleteRecords, 'categories', [filed.categoryId]);
  const project = await book.write(deleteRecords, 'projects', [filed.projectId]);
  const id = await book.write(saveRefund, undefined, {
    expenseId,
    walletId: CASH,
    amount: 1,
    date: today(),
    note: '',
  });
  await book.write(restore, category);
  await book.write(restore, project);
  expect(await book.read(getRecord, 'transactions', id)).toMatchObject(filed);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'a wallet gets its money back though the one that took it was deleted too (order %i, %i)',
  async (...order) => {
    const book = await startedBook();
    const bank = await book.write(addRecord, 'wallets', walletDraft({ name: 'Bank' }));
    const mobile = await book.write(addRecord, 'wallets', walletDraft({ name: 'Mobile' }));
    const earn = (walletId, amount) =>
      book.write(addRecord, 'transactions', transactionDraft({ type: 'income', walletId, amount }));
    await earn(bank, 700);
    await earn(mobile, 30);
    const deletions = [
      await book.write(deleteRecords, 'wallets', [bank], { moveTo: mobile }),
      await book.write(deleteRecords, 'wallets', [mobile], { moveTo: CASH }),
    ];
    for (const which of order) await book.write(restore, deletions[which]);
    const held = [bank, mobile, CASH].map((id) => book.read(walletBalance, id, 'USD'));
    expect(await Promise.all(held)).toEqual([700, 30, 0]);
  },
);

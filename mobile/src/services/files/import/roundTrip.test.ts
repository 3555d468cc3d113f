import { FIRST_WALLET_ID } from '@ledger/shared';
import { expect, test } from 'vitest';
import { wrongTotals } from '#/db/derived';
import { deleteRecords } from '#/db/deletions/delete';
import { saveRefund } from '#/db/money/refunds';
import { saveTransfer } from '#/db/money/transfers';
import { addWallet, walletsWithBalances } from '#/db/money/wallets';
import { addRecord } from '#/db/records';
import { transactions } from '#/db/schema/money';
import { findRows } from '#/db/history/rows';
import { takingsDuring } from '#/db/shop/cash/profit';
import { addCustomers, getCustomer, listCustomers } from '#/db/shop/customers';
import { today } from '#/lib/time/clock';
import { ALL_TIME, shiftDay } from '#/lib/time/days';
import { exportedCsv, importCsv, previewCsv } from '#testing/csv';
import { addShopDay } from '#testing/shopDay';
import { entryDraft, transactionDraft, transferDraft } from '#testing/drafts';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';

async function fillWallets(db) {
  const cash = FIRST_WALLET_ID;
  const bank = await addWallet(db, { name: 'Co-op', kind: 'bank', scope: 'personal' });
  const till = await addWallet(db, { name: null, kind: 'cash', scope: 'business' });
  const date = '2026-05-02';
  const add = (fields) =>
    addRecord(db, 'transactions', transactionDraft({ date, walletId: bank, ...fields }));
  const side = (walletId, amount, currency = 'USD') => ({ walletId, amount, currency });
  const move = (from, to, fee = null) => saveTransfer(db, undefined, { from, to, fee, date, note: '' });
  await add({ opening: true, type: 'income', amount: 90000 });
  await add({ opening: true, type: 'expense', amount: 700, walletId: cash });
  const expenseId = await add({ type: 'expense', amount: 4000, note: 'Total' });
  await saveRefund(db, undefined, { expenseId, walletId: cash, amount: 4000, date, note: '' });
  await add({ type: 'expense', amount: 15, mark: 'count' });
  await move(side(bank, 5000), side(cash, 5000), 120);
  await move(side(bank, 5400), side(cash, 5000, 'EUR'));
  await move(side(cash, 1000, 'EUR'), side(cash, 1100));
  await move(side(till, 2500), side(cash, 2500));
}

async function moneyOf(db) {
  const rows = await db.select().from(transactions);
  const wallets = await walletsWithBalances(db, 'personal');
  return {
    records: rows
      .map((it) => [it.scope, it.type, it.amount, it.currency, it.opening, it.mark, !!it.linkId].join())
      .sort(),
    wallets: wallets.map(({ name, balances }) => ({ name, balances })),
    wrong: await wrongTotals(db),
  };
}

test.each(['en', 'ar', 'de'])(
  'wallets, transfers, fees, refunds and counts exported in %s come back, once',
  async (language) => {
    const [source, target] = [await startedBook(), await startedBook()];
    await source.write(fillWallets);
    const file = await exportedCsv(source, 'personal', localeSettings(language));
    await importCsv(target, file);
    expect(await target.read(moneyOf)).toEqual(await source.read(moneyOf));
    expect((await previewCsv(source, file)).preview.drafts).toEqual([]);
  },
);

test.each([
  ['en', ['cash', 'personal']],
  ['bn', ['personal', 'cash']],
])('shop cash exported in %s comes back beside her own money, imported as %s', async (language, kinds) => {
  const [source, target] = [await startedBook(), await startedBook()];
  await source.write(addShopDay, 'USD');
  for (const kind of kinds)
    await importCsv(target, await exportedCsv(source, kind, localeSettings(language)));
  expect(await target.read(moneyOf)).toEqual(await source.read(moneyOf));
  expect(await target.read(takingsDuring, ALL_TIME, 'USD')).toMatchObject({
    cashSales: 2850_00,
    cashGoods: 1800_00,
    otherExpenses: 318_50,
  });
  expect((await previewCsv(source, await exportedCsv(source, 'cash'))).preview.drafts).toEqual([]);
});

test('transfers that a deleted wallet left within one wallet come back', async () => {
  const [source, target] = [await startedBook(), await startedBook()];
  await source.write(fillWallets);
  const [, bank] = await source.read(walletsWithBalances, 'personal');
  await source.write(deleteRecords, 'wallets', [bank.id], { moveTo: FIRST_WALLET_ID });
  await importCsv(target, await exportedCsv(source, 'personal'));
  expect(await target.read(moneyOf)).toEqual(await source.read(moneyOf));
});

test('an exchange in a book of one wallet comes back', async () => {
  const [source, target] = [await startedBook(), await startedBook()];
  const to = { walletId: FIRST_WALLET_ID, amount: 900, currency: 'EUR' };
  await source.write(
    saveTransfer,
    undefined,
    transferDraft(FIRST_WALLET_ID, FIRST_WALLET_ID, 1000, { to, fee: 5 }),
  );
  await importCsv(target, await exportedCsv(source, 'personal'));
  expect(await target.read(moneyOf)).toEqual(await source.read(moneyOf));
});

async function fillLedger(db) {
  const details = { phone: null, note: null, currency: 'USD', language: null, creditLimit: null };
  const [ana, mill] = await addCustomers(db, [
    { ...details, name: 'Ana' },
    { ...details, name: 'Mill', party: 'supplier' },
  ]);
  const ago = (days) => shiftDay(today(), -days);
  for (const [id, fields] of [
    [ana, { kind: 'credit', amount: 900, date: ago(100) }],
    [ana, { kind: 'credit', amount: 200, date: ago(9), promisedDate: ago(2) }],
    [ana, { kind: 'credit', amount: 50, date: ago(3) }],
    [ana, { kind: 'payment', amount: 400, date: ago(50) }],
    [ana, { kind: 'payment', amount: 600, date: ago(-40) }],
    [mill, { kind: 'payment', amount: 7500, date: ago(-2) }],
    [mill, { kind: 'credit', amount: 7000, date: ago(45) }],
  ])
    await addRecord(db, 'ledgerEntries', entryDraft(id, fields));
}

async function duesOf(db) {
  const dues = [];
  for (const { id } of [...(await listCustomers(db)), ...(await listCustomers(db, 'supplier'))]) {
    const { party, name, balance, overdue, oldestDue } = await getCustomer(db, id, today());
    dues.push({ party, name, balance, overdue, oldestDue });
  }
  return dues;
}

test('customers and suppliers come back as overdue as they were', async () => {
  const [source, target] = [await startedBook(), await startedBook()];
  await source.write(fillLedger);
  await importCsv(target, await exportedCsv(source, 'customers', localeSettings('fr')), {
    kind: 'customers',
  });
  const dues = await target.read(duesOf);
  expect(dues).toMatchObject([{ overdue: 700 }, { party: 'supplier', overdue: 7000 }]);
  expect(dues).toEqual(await source.read(duesOf));
});

test.each([
  ['business', 'transactions', 'import.isEntries'],
  ['business', 'customers', 'import.isEntries'],
  ['suppliers', 'transactions', 'import.isEntries'],
  ['suppliers', 'customers', 'import.isEntries'],
  ['cash', 'customers', 'import.isTransactions'],
  ['customers', 'transactions', 'import.isCustomers'],
  ['personal', 'products', 'import.isTransactions'],
])('the export of %s is refused by name as %s', async (exported, kind, key) => {
  const book = await startedBook();
  await book.write(fillLedger);
  await book.write(fillWallets);
  const file = await exportedCsv(book, exported, localeSettings('bn'));
  await expect(previewCsv(book, file, { kind })).rejects.toMatchObject({ key });
});

test('files with the column names of version 1.0 still import', async () => {
  const book = await startedBook();
  await importCsv(book, 'তারিখ,ধরন,পরিমাণ,মুদ্রা,নোট\n2026-03-10,খরচ,-12.50,USD,চা');
  await importCsv(book, 'नाम,फ़ोन,अभी बाकी,मुद्रा,नोट\nरहीम,,40,USD,', { kind: 'customers' });
  expect((await book.read(findRows, 'personal', {})).rows).toMatchObject([{ amount: 12_50, note: 'চা' }]);
  expect(await book.read(listCustomers)).toMatchObject([{ name: 'रहीम', balance: 40_00 }]);
});

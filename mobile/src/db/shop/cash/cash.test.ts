import { FIRST_WALLET_ID } from '@ledger/shared';
import { expect, test } from 'vitest';
import { listBudgets } from '#/db/budgets/budgets';
import { deleteRecords } from '#/db/deletions/delete';
import { summarize } from '#/db/history/figures';
import { listCategories, saveCategory, shopCategory } from '#/db/money/categories';
import { balances, flows } from '#/db/money/totals';
import { walletRows } from '#/db/money/walletPage';
import { walletBalances } from '#/db/money/wallets';
import { getProject, projectTransactionsPage } from '#/db/projects/projects';
import { addRecord } from '#/db/records';
import { saveEntry } from '#/db/shop/saveEntry';
import { loadLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { stillAgrees } from '#/lib/shop/cash';
import { costOfGoods, profitOf, salesOf } from '#/lib/shop/profit';
import { profitLines } from '#/lib/shop/profitLines';
import { today } from '#/lib/time/clock';
import { dayPeriod, monthOf, shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft } from '#testing/drafts';
import { budgetDraft } from '#testing/plans';
import { addShopDay } from '#testing/shopDay';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { closeDay, dayToClose, pageClosings, reopenDay, unsettledCount } from './closings';
import { cashDay, cashDays } from './day';
import { addCashMove } from './moves';
import { shopProfit } from './profit';
import { shopDay } from './summary';
import { shopWallets, startCashBox, usualWallet } from './wallets';

const [TODAY, currency] = [today(), 'USD'];
const YESTERDAY = shiftDay(TODAY, -1);

async function grocer() {
  const book = await startedBook();
  const { box, mobile } = await book.write(addShopDay, currency);
  const inBox = { walletId: box, currency, date: TODAY };
  return {
    ...{ book, box, mobile, inBox },
    close: (counted, kind?) => book.write(closeDay, { ...inBox, counted }, kind),
    day: () => book.read(cashDay, inBox, currency),
    held: async (walletId) => (await book.read(walletBalances, walletId))[0].balance,
    profit: () => book.read(shopProfit, dayPeriod(TODAY), currency),
  };
}

test('a grocer’s day ends with 120 of unrecorded sales and a profit of 461.50', async () => {
  const { book, box, mobile, close, day, held, profit } = await grocer();
  await close(3420_00);
  expect(await day()).toMatchObject({
    opening: 5000_00,
    cameIn: 3900_00,
    wentOut: 5600_00,
    expected: 3300_00,
    difference: 120_00,
  });
  expect([await held(box), await held(mobile)]).toEqual([3420_00, 331_50]);
  const shop = await profit();
  expect([
    salesOf(shop),
    costOfGoods(shop),
    shop.otherExpenses,
    shop.customers.writeOffs,
    profitOf(shop),
    shop.stockAtEnd,
  ]).toEqual([3840_00, 2860_00, 318_50, 200_00, 461_50, 11_340_00]);
  expect(await book.read(shopDay, TODAY)).toEqual([
    { currency, cash: 3751_50, sales: 3840_00, collected: 1400_00, willGet: 470_00, willGive: 7200_00 },
  ]);
  expect(await book.read(balances)).toEqual([{ currency, balance: 11_500_00 }]);
  expect(await book.read(flows, dayPeriod(TODAY))).toEqual([{ currency, income: 0, expense: 0 }]);
});

test('the lines add up to the profit, and each opens records of exactly its amount', async () => {
  const { book, close, profit } = await grocer();
  await close(3250_00);
  const shop = await profit();
  const lines = profitLines(shop).flatMap((line) => line.parts ?? line);
  expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(profitOf(shop));
  const listed = lines.filter(({ behind }) => behind.scope);
  expect(listed).toHaveLength(8);
  for (const { behind, amount } of listed) {
    const filter = { ...behind.picks, period: shop.period };
    const [{ totals }] = await book.read(summarize, { scope: behind.scope, filter });
    expect(totals.plus + totals.minus + totals.reduced).toBe(Math.abs(amount));
  }
});

test('a sale entered after the count unsettles the day, and closing again does not count it twice', async () => {
  const { book, box, inBox, close, day, profit } = await grocer();
  await close(3420_00);
  await book.write(addCashMove, { ...inBox, kind: 'sale', amount: 100_00 });
  expect((await book.read(pageClosings, box, null)).rows.map(stillAgrees)).toEqual([false]);

  await close(3420_00);
  expect((await book.read(pageClosings, box, null)).rows.map(stillAgrees)).toEqual([true]);
  expect([(await day()).difference, salesOf(await profit())]).toEqual([20_00, 3840_00]);
});

test('a record entered late leads today to the first count that it unsettled, which settles the rest', async () => {
  const book = await startedBook();
  const nights = [-4, -3, -2, -1].map((days) => shiftDay(TODAY, days));
  const walletId = await book.write(startCashBox, { currency, date: nights[0], balance: 100_00 });
  const on = (date) => ({ walletId, currency, date });
  for (const [index, date] of nights.entries())
    await book.write(closeDay, { ...on(date), counted: (index + 2) * 100_00 });
  expect(await book.read(unsettledCount, on(TODAY))).toBeNull();

  await book.write(addCashMove, { ...on(nights[1]), kind: 'sale', amount: 30_00 });
  expect(await book.read(unsettledCount, on(TODAY))).toMatchObject({ date: nights[1], counted: 300_00 });
  expect(await book.read(unsettledCount, on(nights[1]))).toBeNull();

  await book.write(closeDay, { ...on(nights[1]), counted: 300_00 });
  expect(await book.read(unsettledCount, on(TODAY))).toBeNull();
  expect((await book.read(cashDay, on(TODAY), currency)).opening).toBe(500_00);
});

test.each([
  [3250_00, undefined, { otherExpenses: 368_50 }, 0],
  [3250_00, 'goods', { cashGoods: 1850_00 }, 0],
  [3250_00, 'took', { otherExpenses: 318_50 }, 50_00],
  [3350_00, 'income', { otherIncome: 50_00, cashSales: 2850_00 }, 0],
  [3350_00, 'gave', { otherIncome: 0, cashSales: 2850_00 }, -50_00],
  [3350_00, 'took', { cashSales: 2900_00 }, 0],
])('a count of %i, explained as %s', async (counted, kind, lines, toOwner) => {
  const { box, close, held, profit } = await grocer();
  await close(counted, kind);
  expect(await profit()).toMatchObject(lines);
  expect([await held(box), await held(FIRST_WALLET_ID)]).toEqual([counted, 11_500_00 + toOwner]);
});

test('opening a day again takes back its difference, and Undo never closes it twice', async () => {
  const { book, inBox, close, day } = await grocer();
  await close(3420_00);
  await book.write(restore, await book.write(reopenDay, inBox));
  expect(await day()).toMatchObject({ counted: 3420_00, difference: 120_00 });

  const deletion = await book.write(reopenDay, inBox);
  expect(await day()).toMatchObject({ counted: null, difference: 0 });
  await close(0);
  await expect(book.write(restore, deletion)).rejects.toMatchObject({ key: 'cash.closedSince' });
});

test('a mistyped count that was put down to the owner leaves no sales behind once it is corrected', async () => {
  const { book, box, inBox, close, held, profit } = await grocer();
  await close(325_00, 'took');
  expect(await book.read(dayToClose, inBox)).toMatchObject({
    wentOut: 5600_00,
    expected: 3300_00,
    explained: 'took',
  });
  await close(3250_00, 'took');
  expect([await held(box), await held(FIRST_WALLET_ID)]).toEqual([3250_00, 11_550_00]);
  expect(salesOf(await profit())).toBe(3720_00);
});

test('opening a day again takes back what was put down to the owner, but not what she really took', async () => {
  const { book, box, inBox, close, held } = await grocer();
  await book.write(addCashMove, { ...inBox, kind: 'took', amount: 100_00 });
  await close(3150_00, 'took');
  const deletion = await book.write(reopenDay, inBox);
  expect([await held(box), await held(FIRST_WALLET_ID)]).toEqual([3200_00, 11_600_00]);
  await book.write(restore, deletion);
  expect([await held(box), await held(FIRST_WALLET_ID)]).toEqual([3150_00, 11_650_00]);
});

test('a payment dated before the cash box began is outside it, and never lies in a personal wallet', async () => {
  const { book, box } = await grocer();
  const wallets = await book.read(shopWallets);
  expect([TODAY, YESTERDAY, shiftDay(TODAY, -2)].map((day) => usualWallet(wallets, day))).toEqual([
    box,
    box,
    null,
  ]);
  const id = await book.write(addRecord, 'customers', customerDraft());
  const payment = entryDraft(id, { kind: 'payment', walletId: FIRST_WALLET_ID });
  await expect(book.write(saveEntry, undefined, payment)).rejects.toMatchObject({ key: 'wallet.gone' });
});

test('a payment in another currency does not change the one that the cash box is kept in', async () => {
  const book = await startedBook();
  const walletId = await book.write(startCashBox, { currency, date: TODAY, balance: 0 });
  const id = await book.write(addRecord, 'customers', customerDraft({ currency: 'EUR' }));
  await book.write(saveEntry, undefined, entryDraft(id, { kind: 'payment', date: TODAY, walletId }));
  expect(await book.read(shopWallets)).toMatchObject([{ currency }]);
  expect(await book.read(cashDays, { walletId, date: TODAY }, currency)).toMatchObject([
    { currency, expected: 0 },
    { currency: 'EUR', expected: 1000 },
  ]);
});

test('a deleted wallet hands its payments to the one that takes over, until Undo', async () => {
  const { book, box, mobile, held } = await grocer();
  const deletion = await book.write(deleteRecords, 'wallets', [mobile], { moveTo: box });
  expect(await held(box)).toBe(3631_50);
  await book.write(restore, deletion);
  expect([await held(box), await held(mobile)]).toEqual([3300_00, 331_50]);
});

test('a wallet’s page lists payments among its transactions, across pages, down to its first balance', async () => {
  const { book, box, inBox } = await grocer();
  const id = await book.write(addRecord, 'customers', customerDraft());
  for (let count = 0; count < 20; count++) {
    await book.write(addCashMove, { ...inBox, kind: 'sale', amount: 1 });
    await book.write(
      saveEntry,
      undefined,
      entryDraft(id, { kind: 'payment', amount: 2, date: TODAY, walletId: box }),
    );
  }
  const first = await book.read(walletRows, box, null);
  const rows = [...first.rows, ...(await book.read(walletRows, box, first.next)).rows];
  expect(rows.slice(0, 3).map(({ balance }) => balance)).toEqual([3300_60, 3300_58, 3300_57]);
  expect([new Set(rows.map((row) => row.id)).size, rows.at(-1).balance]).toEqual([48, 5000_00]);
});

test('sales stay sales when she renames their category', async () => {
  const { book, profit } = await grocer();
  const locale = await loadLocale(TEST_SETTINGS);
  const nameOf = (category) => categoryName(locale, category);
  const id = await book.write(shopCategory, 'sales');
  await book.write(saveCategory, { id, kind: 'income', name: 'Takings' }, nameOf);
  expect((await book.read(listCategories)).map(nameOf)).toContain('Takings');
  expect(await profit()).toMatchObject({ cashSales: 2850_00, otherIncome: 0 });
});

test('a budget counts one book, and a project both', async () => {
  const { book, inBox } = await grocer();
  for (const scope of ['personal', 'business'])
    await book.write(addRecord, 'budgets', budgetDraft({ scope }));
  const projectId = await book.write(addRecord, 'projects', {
    name: 'Sign',
    client: null,
    status: 'active',
    currency,
  });
  await book.write(addCashMove, { ...inBox, kind: 'expense', amount: 7_00, projectId });
  await book.write(addCashMove, {
    ...inBox,
    kind: 'expense',
    amount: 5_00,
    projectId,
    walletId: FIRST_WALLET_ID,
  });

  expect((await book.read(listBudgets, monthOf(TODAY))).map(({ spent }) => spent)).toEqual([5_00, 2125_50]);
  expect((await book.read(getProject, projectId)).lines).toMatchObject([{ expense: 12_00 }]);
  expect((await book.read(projectTransactionsPage, projectId, null)).rows).toHaveLength(2);
});

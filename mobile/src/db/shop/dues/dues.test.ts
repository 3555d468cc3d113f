import { expect, test } from 'vitest';
import { pageCustomers } from '#/db/shop/customerList';
import { TRADE, totalDues } from '#/lib/shop/figures';
import { ALL_TIME, monthPeriod, shiftDay } from '#/lib/time/days';
import { customerDraft } from '#testing/drafts';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook } from '#testing/sqlite';
import { ageing } from './ageing';
import { addCustomers, getCustomer } from '#/db/shop/customers';
import { comingDues } from './coming';
import { ledgerDues } from '.';
import { listEntries, pageEntries, periodStandings } from '#/db/shop/statements';

const TODAY = '2026-06-30';
const SPRING = [
  sale(500, '2026-03-01'),
  sale(200, '2026-05-15'),
  payment(550, '2026-06-01'),
  sale(100, '2026-06-20'),
];
const balancesOf = (entries) => entries.map(({ balance }) => balance);

test.each([
  ['in order', SPRING],
  ['in reverse', [...SPRING].reverse()],
])('payments clear the oldest credit first, when entered %s', async (_order, entries) => {
  const book = await startedBook();
  const { id } = await customerWith(book, {}, ...entries);
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({ balance: 250, overdue: 150 });
  expect(await book.read(ageing, 'USD', TODAY)).toEqual({
    bands: [100, 150, 0, 0],
    overdue: 150,
  });
  expect(balancesOf(await book.read(listEntries, id, ALL_TIME))).toEqual([500, 700, 150, 250]);

  const june = monthPeriod('2026-06');
  expect(await book.read(periodStandings, june, { customerId: id })).toMatchObject([
    { broughtForward: 700, closing: 250 },
  ]);
  expect(balancesOf(await book.read(listEntries, id, june))).toEqual([150, 250]);
});

const promised = { ...sale(200, '2026-12-30'), promisedDate: '2027-01-02' };
const oldDue = { ...sale(500, '2026-09-01'), mark: 'opening' };

test.each([
  ['a kept promise', 0, 1000, [sale(1000, '2026-12-25'), promised, payment(200, '2027-01-02')]],
  [
    'a payment before the promised sale',
    200,
    1000,
    [sale(1000, '2026-12-25'), promised, payment(200, '2026-12-26')],
  ],
  ['a sale paid on the spot', 500, 500, [oldDue, { ...sale(500, '2027-01-06'), paidNow: { amount: 500 } }]],
  [
    'a sale and its return',
    500,
    500,
    [oldDue, sale(500, '2027-01-06'), { ...payment(500, '2027-01-06'), mark: 'return' }],
  ],
  ['a payment dated ahead', 500, 500, [oldDue, payment(500, '2027-02-15')]],
])('after %s, %i is overdue of %i', async (_what, overdue, owed, entries) => {
  const today = '2027-01-06';
  const book = await startedBook();
  const { id } = await customerWith(book, {}, ...entries);
  expect(await book.read(getCustomer, id, today)).toMatchObject({ overdue });
  const aged = await book.read(ageing, 'USD', today);
  expect([aged.overdue, aged.bands.reduce((sum, band) => sum + band)]).toEqual([overdue, owed]);
  const { rows } = await book.read(pageCustomers, { today, filter: 'overdue', sort: 'oldest' }, null);
  expect(rows).toMatchObject(overdue ? [{ overdue, oldestDue: entries[0].date }] : []);
});

test('a payment dated ahead is in the balance, and is the last payment only from its day', async () => {
  const book = await startedBook();
  const { id } = await customerWith(
    book,
    {},
    sale(500, '2026-01-01'),
    payment(100),
    payment(400, '2026-07-15'),
  );
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({
    balance: 0,
    ahead: -400,
    overdue: 400,
    lastPayment: { amount: 100 },
  });
  expect(await book.read(getCustomer, id, '2026-07-15')).toMatchObject({
    ahead: 0,
    overdue: 0,
    lastPayment: { amount: 400 },
  });
});

test('the coming week lists what customers promised and what suppliers are due', async () => {
  const book = await startedBook();
  const dueSoon = sale(300, '2026-06-02');
  const promise = (promisedDate) => ({ ...sale(100, '2026-06-01'), promisedDate });
  const promises = ['2026-06-29', TODAY, '2026-07-07', '2026-07-07', '2026-07-08'].map(promise);
  await customerWith(book, { name: 'A' }, dueSoon, ...promises, payment(140));
  await customerWith(book, { name: 'S', party: 'supplier' }, dueSoon);
  expect(await book.read(comingDues, TODAY)).toMatchObject([
    { name: 'A', party: 'customer', dueDate: TODAY, amount: 60 },
    { name: 'S', party: 'supplier', dueDate: '2026-07-02', amount: 300 },
    { name: 'A', dueDate: '2026-07-07', amount: 200 },
  ]);
});

test('one customer’s advance never hides another’s debt', async () => {
  const book = await startedBook();
  await customerWith(book, {}, sale(700), payment(300));
  await customerWith(book, {}, sale(100), payment(150));
  const [{ allTime, toCollect, advances }] = await book.read(ledgerDues, TODAY);
  expect([totalDues(allTime), allTime.collected, TRADE.balanceOf(allTime)]).toEqual([800, 450, 350]);
  expect([toCollect, advances]).toEqual([400, 50]);
});

test('a discount settles a due without counting as money collected or as the last payment', async () => {
  const book = await startedBook();
  const { id } = await customerWith(book, {}, sale(1020), payment(1000), {
    ...payment(20),
    mark: 'discount',
  });
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({
    balance: 0,
    lastPayment: { amount: 1000 },
  });
  expect(await book.read(ledgerDues, TODAY)).toMatchObject([{ allTime: { collected: 1000, discounts: 20 } }]);
});

test('an opening due counts in the balance and in ageing, never as trade', async () => {
  const book = await startedBook();
  await book.write(addCustomers, [
    { ...customerDraft(), opening: { kind: 'credit', amount: 900, date: '2026-01-05' } },
    { ...customerDraft(), opening: { kind: 'payment', amount: 40, date: TODAY } },
  ]);
  expect(await book.read(ledgerDues, TODAY)).toMatchObject([
    {
      toCollect: 900,
      advances: 40,
      allTime: { ...TRADE.none, openingDue: 900, openingAdvance: 40 },
      day: { collected: 0 },
    },
  ]);
  expect((await book.read(ageing, 'USD', TODAY)).bands).toEqual([0, 0, 0, 900]);
});

test.each([
  ['30 days old', '2026-05-31', null, 0],
  ['31 days old', '2026-05-30', null, 100],
  ['promised for today', '2026-01-01', TODAY, 0],
  ['promised for yesterday', '2026-06-25', '2026-06-29', 100],
  ['dated next week', '2026-07-07', null, 0],
])('of a sale of 100 that is %s (%s, %s), %i is overdue', async (_what, date, promisedDate, overdue) => {
  const book = await startedBook();
  const { id } = await customerWith(book, {}, { ...sale(100, date), promisedDate });
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({ balance: 100, overdue });
});

test.each([
  ['all time', ALL_TIME, 100, 1],
  ['one month', monthPeriod('2026-06'), 90, 1],
  ['some days', { from: '2026-06-05', to: '2026-06-25' }, 75, 13],
])('the running balance is right on every page of %s', async (_name, period, last, first) => {
  const book = await startedBook();
  const threeADay = Array.from({ length: 100 }, (_, index) =>
    sale(1, shiftDay('2026-06-01', Math.floor(index / 3))),
  );
  const { id } = await customerWith(book, {}, ...threeADay.reverse());
  const seen = [];
  let cursor = null;
  do {
    const page = await book.read(pageEntries, { customerId: id, period }, cursor);
    seen.push(...balancesOf(page.rows));
    cursor = page.next;
  } while (cursor);
  expect(seen).toEqual(Array.from({ length: last - first + 1 }, (_, index) => last - index));
});

test('the currency with the most customers leads, and of equals the default one', async () => {
  const book = await startedBook();
  for (const currency of ['EUR', 'USD', 'INR', 'INR']) await customerWith(book, { currency });
  expect((await book.read(ledgerDues, TODAY)).map(({ currency }) => currency)).toEqual(['INR', 'USD', 'EUR']);
});

import { expect, test } from 'vitest';
import { TRADE, totalDues } from '#/lib/shop/figures';
import { ALL_TIME, monthPeriod, shiftDay } from '#/lib/time/days';
import { customerDraft } from '#testing/drafts';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook } from '#testing/sqlite';
import { ageing } from './ageing';
import { addCustomers, getCustomer } from './customers';
import { ledgerDues } from './dues';
import { listEntries, pageEntries, periodStandings } from './statements';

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
  expect(await book.read(ledgerDues, TODAY)).toMatchObject([{ allTime: { collected: 1000, reduced: 20 } }]);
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

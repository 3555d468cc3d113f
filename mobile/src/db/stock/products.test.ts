import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { addRecord } from '#/db/records';
import { isLow } from '#/lib/stock/levels';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { productDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { saveMove, stockMovesPage } from './moves';
import { stockDuring } from './past';
import { getProduct, saveProduct } from './products';

const RICE = productDraft();

const adjustStock = (db, productId, delta, date = today(), id = undefined) =>
  saveMove(db, id, { productId, delta, reason: '', date });

async function bookWithRice() {
  const book = await startedBook();
  const id = await book.write(addRecord, 'products', RICE);
  return { book, id, inStock: async () => (await book.read(getProduct, id)).inStock };
}

test('0.3 less 0.1 less 0.2 is exactly 0, and no less can be had', async () => {
  const { book, id, inStock } = await bookWithRice();
  await book.write(adjustStock, id, -100);
  await book.write(adjustStock, id, -200);
  await expect(book.write(adjustStock, id, -1)).rejects.toThrow('stock.notEnough');
  expect(await inStock()).toBe(0);
});

test('of two removals asked for at once, the one that would pass zero is refused', async () => {
  const { book, id, inStock } = await bookWithRice();
  const outcomes = await Promise.allSettled([1, 2].map(() => book.write(adjustStock, id, -200)));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await inStock()).toBe(100);
});

test('editing a product cannot change what is in stock', async () => {
  const { book, id } = await bookWithRice();
  await book.write(saveProduct, id, { ...RICE, name: 'Red rice', quantity: 9000 });
  expect(await book.read(getProduct, id)).toMatchObject({ name: 'Red rice', inStock: 300 });
});

test('stock is low at its threshold, and never without one', () => {
  expect([5001, 5000].map((inStock) => isLow({ inStock, lowStockAt: 5000 }))).toEqual([false, true]);
  expect(isLow({ inStock: 0, lowStockAt: null })).toBe(false);
});

test('the history pages through every move once, newest first', async () => {
  const { book, id } = await bookWithRice();
  for (let delta = 1; delta <= 60; delta++) await book.write(adjustStock, id, delta);
  const first = await book.read(stockMovesPage, id, null);
  const second = await book.read(stockMovesPage, id, first.next);
  expect([...first.rows, ...second.rows].map(({ delta }) => delta)).toEqual(
    Array.from({ length: 60 }, (_move, index) => 60 - index),
  );
  expect(second.next).toBeNull();
});

test('a period shows what came and went in it, and the stock at its end', async () => {
  const { book, id: productId } = await bookWithRice();
  const moves = { '2026-02-28': 1000, '2026-03-01': 500, '2026-03-31': -200, '2026-04-01': -900 };
  for (const [date, delta] of Object.entries(moves)) await book.write(adjustStock, productId, delta, date);
  expect(await book.read(stockDuring, { from: '2026-03-01', to: '2026-03-31' }, 'USD')).toMatchObject([
    { opening: 1300, added: 500, removed: 200, inStock: 1600 },
  ]);
});

test('no adjustment can be added, changed, deleted or restored so that any day ends below zero', async () => {
  const { book, id, inStock } = await bookWithRice();
  const delivery = await book.write(adjustStock, id, 1000, '2026-03-02');
  const sold = await book.write(adjustStock, id, -1200, '2026-03-05');
  await book.write(adjustStock, id, 5000, '2026-03-09');
  const refused = (...write) => expect(book.write(...write)).rejects.toThrow('stock.notEnoughThen');
  const named = (...write) =>
    expect(book.write(...write)).rejects.toMatchObject({ key: 'items.notEnough', values: { name: 'Rice' } });

  await refused(adjustStock, id, -101, '2026-03-01');
  await refused(adjustStock, id, 899, '2026-03-02', delivery);
  await refused(adjustStock, id, 1000, '2026-03-06', delivery);
  await refused(adjustStock, id, -1200, '2026-03-01', sold);
  await named(deleteRecords, 'stockMoves', [delivery]);
  expect(await inStock()).toBe(5100);

  await book.write(adjustStock, id, 900, '2026-03-05', delivery);
  const deletion = await book.write(deleteRecords, 'stockMoves', [sold]);
  await book.write(deleteRecords, 'stockMoves', [delivery]);
  await named(restore, deletion);
  expect(await inStock()).toBe(5300);
});

test('an adjustment cannot be dated ahead, since what is in stock is what is there today', async () => {
  const { book, id } = await bookWithRice();
  await expect(book.write(adjustStock, id, 1, shiftDay(today(), 1))).rejects.toThrow('stock.futureDate');
});

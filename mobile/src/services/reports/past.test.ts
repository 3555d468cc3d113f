import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listDeletions, purgeDeletions } from '#/db/backup/snapshot/purge';
import { saveBudget } from '#/db/budgets/past';
import { deleteRecords } from '#/db/deletions/delete';
import { pageDeletions } from '#/db/deletions/list';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { saveMove } from '#/db/stock/moves';
import { changeProduct, getProduct } from '#/db/stock/products';
import { retireProduct, undoRetiring } from '#/db/stock/retire';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { monthOf, monthPeriod, shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { transactionDraft } from '#testing/drafts';
import { budgetDraft, productDraft } from '#testing/plans';
import { readReport } from '#testing/reports';
import { restoredFrom } from '#testing/shelves';
import { startedBook } from '#testing/sqlite';

const goTo = (day) => vi.setSystemTime(`${day}T12:00`);
const table = async (book, type, month) =>
  (await readReport(book, { type, period: monthPeriod(month), currency: 'USD' })).table;
const adjust = (db, productId, delta) =>
  saveMove(db, undefined, { productId, delta, reason: '', date: today() });
const spend = (db, fields) => addRecord(db, 'transactions', transactionDraft({ date: today(), ...fields }));
const purge = async (db) => purgeDeletions(db, await listDeletions(db));

beforeEach(() => goTo('2026-01-10'));
afterEach(() => vi.useRealTimers());

test('January’s stock list keeps a product deleted in February, at January’s price, and its rows add up', async () => {
  const book = await startedBook();
  const id = await book.write(addRecord, 'products', productDraft({ quantity: 50_000, price: 2_00 }));
  await book.write(adjust, id, -30_000);
  goTo('2026-02-03');
  await book.write(changeProduct, id, { price: 3_00, lowStockAt: 25_000 });
  await expect(book.write(deleteRecords, 'products', [id])).rejects.toThrow('stock.hasPast');
  await book.write(undoRetiring, id, await book.write(retireProduct, id));
  expect(await book.read(getProduct, id)).toMatchObject({ inStock: 20_000, archived: false });
  await book.write(retireProduct, id);

  expect(await table(book, 'stock', '2026-01')).toEqual([['Rice', '$2.00', '50', '0', '30', '20', 'kg']]);
  expect(await table(book, 'stock', '2026-02')).toEqual([['Rice', '$3.00', '20', '0', '20', '0', 'kg']]);
  expect(await table(book, 'stock', '2026-03')).toEqual([]);
});

test('each month is judged against the limit that it had, and none from before the budget', async () => {
  const book = await startedBook();
  const id = await book.write(addRecord, 'budgets', budgetDraft());
  await book.write(spend, { amount: 90_00, date: '2025-12-10' });
  await book.write(spend, { amount: 90_00 });
  goTo('2026-02-03');
  const { since: _since, ...halved } = budgetDraft({ amount: 50_00 });
  await book.write(saveBudget, id, halved);
  await book.write(spend, { amount: 40_00 });
  const period = { from: '2025-01-01', to: '2026-12-31' };
  expect((await readReport(book, { type: 'budgets', period })).table.map((row) => row.slice(1))).toEqual([
    ['January 2026', '$100.00', '$90.00', '90% $10.00 left'],
    ['February 2026', '$50.00', '$40.00', '80% $10.00 left'],
  ]);
});

function edits({ products, budgets, categories }, { which, size, other }) {
  const [product, budget, category] = [products, budgets, categories].map((ids) => ids[which % ids.length]);
  const days = other ? { period: 'custom', start: today(), end: shiftDay(today(), size) } : {};
  const { since: _since, ...terms } = budgetDraft({ amount: size * 100, ...days });
  const liveCategory = async (db) => (await listCategories(db)).find(({ id }) => id === category)?.id ?? null;
  return [
    async (db) =>
      products.push(await addRecord(db, 'products', productDraft({ name: `P${products.length}` }))),
    (db) => adjust(db, product, other ? size * 10 : -size),
    (db) => changeProduct(db, product, { price: size, lowStockAt: size * 10, name: `P${which}-${size}` }),
    (db) => changeProduct(db, product, size % 3 ? { archived: other } : { currency: other ? 'EUR' : 'USD' }),
    (db) => (other ? retireProduct(db, product) : deleteRecords(db, 'products', [product])),
    async (db) => spend(db, { amount: size * 10, categoryId: await liveCategory(db) }),
    async (db) =>
      budgets.push(
        await addRecord(db, 'budgets', budgetDraft({ ...terms, categoryId: await liveCategory(db) })),
      ),
    async (db) => saveBudget(db, budget, { ...terms, categoryId: size % 2 ? await liveCategory(db) : null }),
    (db) => (other ? deleteRecords(db, 'budgets', [budget]) : deleteRecords(db, 'categories', [category])),
    async (db) => {
      const { rows } = await pageDeletions(db, null);
      const deletion = rows.filter(({ kind }) => kind !== 'products').at(-which);
      return other && deletion ? restore(db, deletion) : size % 2 && purge(db);
    },
  ];
}

test('whatever is edited later, a finished month’s stock and budget reports stay as they were', async () => {
  const step = fc.record({
    edit: fc.nat(9),
    which: fc.nat(3),
    size: fc.integer({ min: 1, max: 70 }),
    other: fc.boolean(),
    days: fc.nat(6),
  });
  // A deleted category's name is not kept, so a budget is known by its own.
  const reports = async (book, month) => [
    await table(book, 'stock', month),
    (await table(book, 'budgets', month)).map(([name, ...figures]) => [name.split(' ')[0], ...figures]),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 45, maxLength: 45 }), async (steps) => {
      goTo('2026-01-10');
      const book = await startedBook();
      const categories = (await book.read(listCategories)).slice(0, 2).map(({ id }) => id);
      const products = [await book.write(addRecord, 'products', productDraft())];
      const budgets = [await book.write(addRecord, 'budgets', budgetDraft({ categoryId: categories[0] }))];
      const printed = new Map();
      for (const { edit, days, ...choices } of steps) {
        const [month, next] = [monthOf(today()), shiftDay(today(), days)];
        if (monthOf(next) > month) printed.set(month, await reports(book, month));
        goTo(next);
        await book
          .write(edits({ products, budgets, categories }, choices)[edit])
          .catch((error) => expect(error).toBeInstanceOf(Refusal));
      }
      await book.write(purge);
      const restored = await restoredFrom(book);
      expect(printed.get('2026-01').flat().length).toBeGreaterThan(0);
      for (const [month, then] of printed) {
        expect(await reports(book, month)).toEqual(then);
        expect(await reports(restored, month)).toEqual(then);
        for (const row of then[0]) {
          const [opening, added, removed, closing] = row.slice(2, 6).map(parseFloat);
          expect(opening + added - removed).toBeCloseTo(closing, 5);
        }
      }
    }),
    { seed: 15, numRuns: 20, endOnFailure: true },
  );
});

import { CALENDARS } from '@ledger/shared';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { saveBudget } from '#/db/budgets/past';
import { homeSummary } from '#/db/home/summary';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { ledgerDues } from '#/db/shop/dues';
import { sumBy } from '#/lib/lists';
import { setBookCalendar } from '#/lib/time/calendars';
import { makeMonth, monthNumberOf, shiftDay, yearOf, yearOfMonth } from '#/lib/time/days';
import { numbersByReference } from '#testing/calendars';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { totalsBy, totalsOf } from './totals';
import { readMonths } from './trends/pictures';
import { readMonthTable } from './trends/table';

afterEach(() => setBookCalendar());

/** In Ethiopia's thirteenth month. */
const TODAY = '2026-09-08';
const records = fc.array(
  fc.record({
    date: fc
      .oneof(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -400, max: 400 }))
      .map((days) => shiftDay(TODAY, days)),
    amount: fc.integer({ min: 1, max: 99_999_999_999 }),
    plus: fc.boolean(),
    group: fc.nat(1),
  }),
  { minLength: 120, maxLength: 160 },
);

/** Each row is a transaction and an entry of the credit book. */
async function store(rows) {
  const book = await startedBook();
  const categories = (await book.read(listCategories)).map(({ id }) => id);
  const budget = { name: 'All', scope: 'personal', categoryId: categories[0], amount: 100, currency: 'USD' };
  await book.write(async (db) => {
    const customer = await addRecord(db, 'customers', customerDraft());
    await saveBudget(db, undefined, { ...budget, period: 'monthly', start: null, end: null });
    for (const { date, amount, plus, group } of rows) {
      const type = plus ? 'income' : 'expense';
      await addRecord(
        db,
        'transactions',
        transactionDraft({ date, amount, type, categoryId: categories[group] }),
      );
      await addRecord(
        db,
        'ledgerEntries',
        entryDraft(customer, { date, amount, kind: plus ? 'credit' : 'payment' }),
      );
    }
  });
  return { book, categories };
}

const sums = (rows) => ({
  plus: sumBy(rows, ({ plus, amount }) => (plus ? amount : 0)),
  minus: sumBy(rows, ({ plus, amount }) => (plus ? 0 : amount)),
});

async function expectNaiveSums({ book, categories }, drawn, calendar) {
  setBookCalendar(calendar);
  const rows = drawn.map((row) => ({ ...row, ...numbersByReference(row.date, calendar) }));
  const within = (year, month) => rows.filter((row) => row.year === year && row.month === month);
  const inMonth = (month) => within(yearOfMonth(month), monthNumberOf(month));

  for (const scope of ['personal', 'business']) {
    // The second filter passes by the kept totals, and sums the records.
    for (const filter of [{}, { amount: { min: 1, max: 99_999_999_999 } }]) {
      const found = await book.read(totalsBy, scope, filter, 'month');
      expect(found).toMatchObject(found.map(({ key }) => sums(inMonth(key))));
      expect(sumBy(found, ({ count }) => count)).toBe(rows.length);
    }
    const [asked, first] = [{ scope, currency: 'USD' }, makeMonth(yearOf(TODAY), 1)];
    const { months } = await book.read(readMonths, { ...asked, first });
    expect(months).toHaveLength(calendar === 'ethiopic' ? 13 : 12);
    expect(months).toMatchObject(months.map(({ month }) => sums(inMonth(month))));
    const { sides } = await book.read(readMonthTable, asked, first);
    expect(sides.minus.amounts).toEqual(months.map(({ minus }) => minus));
    if (scope === 'business') continue;
    expect(sides.minus.groups.find(({ groupId }) => groupId === categories[1]).amounts).toEqual(
      months.map(({ month }) => sums(inMonth(month).filter(({ group }) => group === 1)).minus),
    );
  }

  const { year, month } = numbersByReference(TODAY, calendar);
  const { plus, minus } = sums(within(year, month));
  expect(minus).toBeGreaterThan(0);
  const home = await book.read(homeSummary, TODAY);
  expect(home.month.whole).toEqual([{ currency: 'USD', income: plus, expense: minus }]);
  expect(home.budgets[0].spent).toBe(sums(within(year, month).filter(({ group }) => group === 0)).minus);
  expect((await book.read(ledgerDues, TODAY))[0].month).toMatchObject({ sold: plus, collected: minus });
  const searched = await book.read(totalsOf, 'personal', { terms: [{ dates: { calendar, month } }] });
  expect(searched).toMatchObject([sums(rows.filter((row) => row.month === month))]);
}

test('in every calendar a month’s totals are the sum of its days, in Ethiopia’s thirteenth month too', async () => {
  await fc.assert(
    fc.asyncProperty(records, async (rows) => {
      const stored = await store(rows);
      for (const calendar of CALENDARS) await expectNaiveSums(stored, rows, calendar);
    }),
    { seed: 20, numRuns: 8 },
  );
});

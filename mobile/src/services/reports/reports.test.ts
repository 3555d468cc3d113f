import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { ledgerDues } from '#/db/shop/dues';
import { unwatched } from '#/lib/progress';
import { TRADE, totalDues } from '#/lib/shop/figures';
import { ALL_TIME, monthPeriod, shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { budgetDraft, productDraft } from '#testing/plans';
import { ENTRIES, readReport } from '#testing/reports';
import { customerWith } from '#testing/shop';
import { startedBook } from '#testing/sqlite';
import { layOut } from './pages';
import { REPORT_TYPES } from './report';

let book;
beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2026, 5, 30, 12), toFake: ['Date'] });
  book = await startedBook();
});
afterEach(() => vi.useRealTimers());

const report = (type, request = {}, settings = {}) =>
  readReport(book, { type, period: monthPeriod('2026-06'), ...request }, settings);

const spend = (fields) =>
  book.write(addRecord, 'transactions', transactionDraft({ date: '2026-06-10', ...fields }));

test('the ledger summary agrees with the Ledger tab, whatever was entered', async () => {
  const entry = fc.record({
    amount: fc.integer({ min: 1, max: 900_00 }),
    date: fc.integer({ min: 0, max: 90 }).map((age) => shiftDay('2026-06-30', -age)),
    sort: fc.constantFrom(
      ['credit', null],
      ['credit', 'opening'],
      ['payment', null],
      ['payment', 'return'],
      ['payment', 'opening'],
    ),
  });
  const ledgers = fc.array(fc.array(entry, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 4 });
  const agrees = fc.asyncProperty(ledgers, async (customers) => {
    book = await startedBook();
    for (const entries of customers) {
      await customerWith(
        book,
        {},
        ...entries.map(({ sort: [kind, mark], ...rest }) => ({ ...rest, kind, mark })),
      );
    }
    const [{ allTime, month }] = await book.read(ledgerDues, '2026-06-30');
    const [june, always] = [await report('ledger'), await report('ledger', { period: ALL_TIME })];
    const cents = (text) => Number(text.replace(/[^\d-]/g, '')) || 0;
    expect(cents(always.table.at(-1)[2])).toBe(totalDues(allTime));
    expect(cents(june.figures['Payments received']) + month.collected).toBe(0);
    expect(Object.values(june.figures).reduce((sum, text) => sum + cents(text), 0)).toBe(
      TRADE.balanceOf(allTime),
    );
  });
  await fc.assert(agrees, { seed: 9, numRuns: 25 });
});

test('currencies are never summed: each has its own pages, unless one is chosen', async () => {
  await spend({ amount: 30_50 });
  await spend({ amount: 7_00, currency: 'EUR' });
  const totals = async (request) =>
    (await report('transactions', request)).table
      .filter((cells) => cells[1] === 'Total')
      .map((cells) => cells[4]);
  expect(await totals({})).toEqual(['$30.50', '€7.00']);
  expect(await totals({ currency: 'EUR' })).toEqual(['€7.00']);
});

test('a closed project appears, and its expense in another currency has its own line', async () => {
  const project = { name: 'Fair', client: null, status: 'closed', currency: 'USD' };
  const projectId = await book.write(addRecord, 'projects', project);
  await spend({ projectId, type: 'income', amount: 1000_00 });
  await spend({ projectId, amount: 400_00 });
  await spend({ projectId, amount: 500_00, currency: 'EGP' });
  await spend({ projectId, amount: 99_00, date: '2026-05-31' });
  expect((await report('projects', { currency: 'USD' })).table).toEqual([
    ['Fair', 'Closed', '$1,000.00', '$400.00', '$600.00'],
    ['Fair', 'Closed', 'EGP 0.00', 'EGP 500.00', '-EGP 500.00'],
    ['Total in USD', '', '$1,000.00', '$400.00', '$600.00'],
  ]);
  const everyCurrency = (await report('projects')).html;
  expect(everyCurrency.split('Fair')).toHaveLength(3);
});

test('a budget named after its category says that name once', async () => {
  const food = (await book.read(listCategories)).find(({ preset }) => preset === 'food');
  await book.write(addRecord, 'budgets', budgetDraft({ name: 'Food', categoryId: food.id }));
  expect((await report('budgets')).table[0][0]).toBe('Food');
});

test('a monthly budget is listed month by month, each month whole', async () => {
  await book.write(addRecord, 'budgets', budgetDraft({ since: '2026-04' }));
  await spend({ amount: 100_01, date: '2026-05-02' });
  await spend({ amount: 85_00 });
  const { table } = await report('budgets', { period: { from: '2026-05-20', to: '2026-12-31' } });
  expect(table.map((cells) => cells.slice(1))).toEqual([
    ['May 2026', '$100.00', '$100.01', '101% $0.01 over'],
    ['June 2026', '$100.00', '$85.00', '85% $15.00 left'],
  ]);
});

test.each(REPORT_TYPES)('the %s report of a range before the book began says "No records"', async (type) => {
  const { id } = await customerWith(book, {}, ...ENTRIES);
  await customerWith(book, { party: 'supplier' }, ...ENTRIES);
  const named = { name: 'Any', currency: 'USD' };
  await spend({
    projectId: await book.write(addRecord, 'projects', { ...named, client: null, status: 'active' }),
  });
  await book.write(addRecord, 'products', productDraft());
  await book.write(addRecord, 'budgets', budgetDraft());
  expect((await report(type, { customerId: id })).html).not.toContain('No records');
  expect((await report(type, { customerId: id, period: monthPeriod('2020-01') })).html).toContain(
    'No records',
  );
});

test('a long report tells its progress, which only goes forward', async () => {
  const { reports, ...contents } = await report('transactions');
  const rows = Array.from({ length: 3000 }, () => () => [['row']]);
  const told = [];
  await layOut({ ...contents, reports: [{ ...reports[0], rows }] }, async (done) => void told.push(done));
  expect(told).toEqual([...told].sort((a, b) => a - b));
  expect([told[0], told.at(-1)]).toEqual([0, 1]);
  expect(Math.max(...told.slice(1).map((done, index) => done - told[index]))).toBeLessThan(1 / 6);
});

test('notes that make a report too large for Android to print ask for a shorter range', async () => {
  const { reports, ...contents } = await report('transactions');
  const rows = Array.from({ length: 9000 }, () => () => [[], [], ['অ'.repeat(500)]]);
  const refusal = await layOut({ ...contents, reports: [{ ...reports[0], rows }] }, unwatched).catch(
    (error) => error,
  );
  expect(refusal.key).toBe('reports.tooLong');
  expect(refusal.values.limit).toBeLessThan(9000);
});

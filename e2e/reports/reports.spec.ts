import { addRecord, insertRecords, newRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { MOST_ROWS } from '#/services/reports/report';
import { transactionDraft } from '#testing/drafts';
import { expect, SAMPLE, test, type App } from '../app';
import { sharePdf } from './pdf';

async function generate(app: App, type: string, dates: 'history.allTime' | 'history.lastYear') {
  await app.choose('history.dates', app.t(dates));
  await app.tap(`reports.${type}`);
  if (type === 'statement') await app.page.getByRole('radio', { name: SAMPLE.customer }).click();
}

const PRINTED = {
  transactions: [
    'Transactions',
    'Opening balance $12,500.00',
    'Food Rice and lentils $1,275.50',
    'Total $18,325.00 $7,226.00',
    '+$11,099.00',
  ],
  statement: [
    'Customer statement',
    'Opening due $800.00 $800.00',
    'Discount $50.00 $1,750.00',
    'Total $3,940.00 $1,550.00',
    '$2,390.00 due',
  ],
  ledger: [
    'Ledger summary',
    'Green Pharmacy $0.00 $300.00 $500.00 $200.00\nadvance',
    'Total $0.00 $5,420.00 $2,050.00 $3,370.00',
    'To collect: $3,570.00',
  ],
  stock: ['Stock list', 'Rice $65.00 120 50 12.5 157.5 kg', 'Mustard oil $180.00 4 0 0 4 L\nLow stock'],
  projects: [
    'Project summary',
    'Wedding catering Active $6,000.00 $2,150.50 $3,849.50',
    'School fair Closed $0.00',
  ],
  budgets: ['Budget summary', '$1,500.00 $1,275.50 85%', '$224.50 left', '$15,000.00 $7,226.00 48%'],
};

for (const [type, lines] of Object.entries(PRINTED)) {
  test(`the ${type} report prints its figures`, async ({ app }) => {
    await app.startWithSample({ businessName: 'Corner Grocery' });
    await app.go('more', 'reports.title');
    await generate(app, type, 'history.allTime');
    const { pages } = await sharePdf(app);
    // The sample has one transaction in euros.
    expect(pages).toHaveLength(type === 'transactions' ? 2 : 1);
    for (const line of ['Corner Grocery', 'All time', ...lines]) expect(pages[0]).toContain(line);
  });
}

test('a report leaves out no currency, unless one is chosen', async ({ app }) => {
  await app.start({}, async (db) => {
    for (const currency of ['USD', 'EUR'])
      await addRecord(db, 'transactions', transactionDraft({ date: today(), currency }));
  });
  await app.go('more', 'reports.title', 'reports.transactions');
  expect((await sharePdf(app)).pages).toEqual([
    expect.stringContaining('$10.00'),
    expect.stringContaining('€10.00'),
  ]);
  await app.tap('common.back');
  await app.choose('common.currency', 'EUR');
  await app.tap('reports.transactions');
  expect((await sharePdf(app)).pages).toEqual([expect.stringContaining('€10.00')]);
});

test('an empty range prints "No records"', async ({ app }) => {
  await app.start();
  await app.go('more', 'reports.title');
  await generate(app, 'transactions', 'history.lastYear');
  expect((await sharePdf(app)).pages).toEqual([expect.stringContaining('No records')]);
});

test('a statement without a customer asks for one', async ({ app }) => {
  await app.start();
  await app.go('more', 'reports.title');
  await app.tap('reports.statement');
  await expect(app.message('ledger.chooseCustomer')).toBeVisible();
  await expect(app.message('ledger.empty')).toBeVisible();
});

const withExpenses = (app: App, count: number) =>
  app.start({}, (db) => {
    const expense = () => newRecord('transactions', transactionDraft({ date: today() }));
    return insertRecords(db, 'transactions', Array.from({ length: count }, expense));
  });

test('a long report previews its first pages and prints them all', async ({ app }) => {
  await withExpenses(app, 1200);
  await app.go('more', 'reports.title', 'reports.transactions');
  const { pages } = await sharePdf(app);
  await expect(app.message('reports.previewCut', { shown: 20, pages: pages.length })).toBeVisible();
  expect(pages.join().match(/Uncategorized \$10\.00/g)).toHaveLength(1200);
  expect(pages.filter((page) => page.includes('Date Category Note Income Expense'))).toEqual(pages);
  expect(pages.at(-1)).toContain('Total $0.00 $12,000.00');
});

test('past the limit of rows, a shorter range is asked for', async ({ app }) => {
  await withExpenses(app, MOST_ROWS + 1);
  await app.go('more', 'reports.title', 'reports.transactions');
  await expect(app.message('reports.tooLong', { rows: 20_001, limit: 20_000 })).toBeVisible();
});

test('a long amount among the notes stays on one line', async ({ app }) => {
  await app.start({ defaultCurrency: 'IRR' }, async (db) => {
    const large = { date: today(), currency: 'IRR', amount: 999_999_999_99 };
    for (const type of ['income', 'expense', 'income', 'expense'])
      await addRecord(db, 'transactions', transactionDraft({ ...large, type }));
    await addRecord(
      db,
      'transactions',
      transactionDraft({ ...large, amount: 300_000_000_50, opening: true }),
    );
  });
  await app.go('more', 'reports.title');
  await generate(app, 'transactions', 'history.allTime');
  expect((await sharePdf(app)).pages[0]).toContain('300,000,000.50');
});

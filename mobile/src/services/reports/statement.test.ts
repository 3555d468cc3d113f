import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { getRecord } from '#/db/records';
import { saveEntry } from '#/db/shop/saveEntry';
import { namedPeriods } from '#/lib/history/periods';
import { setBookCalendar } from '#/lib/time/calendars';
import { monthPeriod } from '#/lib/time/days';
import { ENTRIES, readReport } from '#testing/reports';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook } from '#testing/sqlite';

let book;
beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2026, 5, 30, 12), toFake: ['Date'] });
  book = await startedBook();
});
afterEach(() => vi.useRealTimers());

const report = (type, request = {}, settings = {}) =>
  readReport(book, { type, period: monthPeriod('2026-06'), ...request }, settings);

async function statement(entries, details = {}, request = {}, settings = {}) {
  const { id } = await customerWith(book, details, ...entries);
  return report('statement', { customerId: id, ...request }, settings);
}

test.each([[ENTRIES], [[...ENTRIES].reverse()]])(
  'June’s statement brings 700 forward, then shows 150 and 250',
  async (entries) => {
    const { table, headline, fileName } = await statement(entries);
    expect(table.map((cells) => cells.slice(1))).toEqual([
      ['Brought forward', '', '', '$700.00 due'],
      ['Payment received', '', '$550.00', '$150.00 due'],
      ['Credit sale', '$100.00', '', '$250.00 due'],
      ['Total', '$100.00', '$550.00'],
      ['Closing balance', '', '', '$250.00 due'],
    ]);
    expect(headline).toBe('Closing balance $250.00 due Overdue: $150.00');
    expect(fileName).toBe('Customer-A-Customer-statement-2026-06.pdf');
  },
);

test.each([
  ['persian', '2026-06-21', '2026-06-22', /Tir.*1405/],
  ['bikram', '2026-06-14', '2026-06-15', /As.*2083/],
  ['ethiopic', '2026-06-07', '2026-06-08', /Sene.*2018/],
  ['buddhist', '2026-05-31', '2026-06-01', /Jun.*2569/],
])(
  'this month’s statement begins with the %s month, and is dated in it',
  async (calendar, eve, first, dated) => {
    setBookCalendar(calendar);
    onTestFinished(() => setBookCalendar());
    const period = namedPeriods('2026-06-30', 0).thisMonth;
    const { table } = await statement(
      [sale(700_00, eve), sale(40_00, first)],
      { language: 'en' },
      { period },
      { calendar, language: 'bn' },
    );
    expect(table.slice(0, 2).map((cells) => cells.slice(1))).toEqual([
      ['Brought forward', '', '', '$700.00 due'],
      ['Credit sale', '$40.00', '', '$740.00 due'],
    ]);
    expect(table[1][0]).toMatch(dated);
  },
);

test('a supplier’s statement and summary turn the words round, and the ledger summary leaves suppliers out', async () => {
  const settings = { howToPay: 'Wallet' };
  const supplier = await statement(
    [sale(700_00), payment(300_00)],
    { party: 'supplier', name: 'Mill' },
    {},
    settings,
  );
  expect(supplier).toMatchObject({
    title: 'Supplier statement',
    headline: 'Closing balance $400.00 to give',
    figures: { 'Bought on credit': '+$700.00', Paid: '-$300.00' },
  });
  expect((await statement([sale(50_00)], {}, {}, settings)).headline).toBe(
    'Closing balance $50.00 due How to pay: Wallet',
  );
  expect((await report('ledger')).headline).toBe('Closing balance $50.00 due');
  expect((await report('suppliers')).headline).toBe('Closing balance $400.00 to give');
});

test('a period without entries says "No records", and still gives the balance', async () => {
  const { html, headline } = await statement(ENTRIES, {}, { period: monthPeriod('2026-04') });
  expect(html).toContain('No records');
  expect(headline).toBe('Closing balance $500.00 due');
});

test('a discount has its own line, and is not among the payments received', async () => {
  const { figures, headline } = await statement([
    sale(1020_00),
    payment(1000_00),
    { ...payment(20_00), mark: 'discount' },
  ]);
  expect(Object.values(figures)).toEqual(['$0.00', '+$1,020.00', '-$1,000.00', '-$20.00']);
  expect(headline).toBe('Closing balance Settled');
});

test('an advance and an edited entry are said in words', async () => {
  const { id, entryIds } = await customerWith(book, {}, payment(10_00));
  const entry = await book.read(getRecord, 'ledgerEntries', entryIds[0]);
  const { customerId, kind, mark, date, promisedDate, description } = entry;
  await book.write(saveEntry, entry.id, {
    customerId,
    kind,
    mark,
    date,
    promisedDate,
    description,
    amount: 50_00,
  });
  const { table } = await report('statement', { customerId: id });
  expect(table[1].slice(1)).toEqual(['Payment received Edited', '', '$50.00', '$50.00 advance']);
});

test('users’ text is never markup or a path, and a long name leaves room for the dates', async () => {
  const typed = '<b>A & "B"</b>/..';
  const shop = { businessName: typed, businessAddress: typed, businessPhone: typed };
  const { html, fileName } = await statement([{ ...sale(1), description: typed }], { name: typed }, {}, shop);
  expect(html).not.toContain('<b>');
  expect(html.split('&lt;b&gt;A &amp; &quot;B&quot;&lt;/b&gt;/..')).toHaveLength(6);
  expect(fileName).toBe('b-A-B-b-Customer-state-2026-06.pdf');
  const long = await statement(
    [],
    { name: 'x'.repeat(60) },
    { period: { from: '2026-01-05', to: '2026-02-04' } },
  );
  expect(long.fileName).toMatch(/^x+-2026-01-05-2026-02-04\.pdf$/);
});

test('a statement follows the customer’s language and currency, and the choice of 0–9', async () => {
  const arabic = { language: 'ar', currency: 'EGP' };
  const local = await statement(ENTRIES, arabic, { currency: 'USD' }, { country: 'EG' });
  expect(local.html).toContain('<html lang="ar" dir="rtl">');
  expect(local.headline).toContain('٢٥٠٫٠٠ ج.م');
  const latin = await statement(ENTRIES, arabic, {}, { country: 'EG', digits: 'latin' });
  expect(latin.html).not.toMatch(/[٠-٩]/);
});

test('a deleted customer’s statement is refused', async () => {
  const { id } = await customerWith(book, {});
  await book.write(deleteRecords, 'customers', [id]);
  await expect(report('statement', { customerId: id })).rejects.toThrow('ledger.customerGone');
});

test('an address keeps its two lines', async () => {
  const { html } = await statement(ENTRIES, {}, {}, { businessAddress: '12 Market Road\nDhaka' });
  expect(html).toMatch(/12 Market Road<\/bdi><\/p><p[^>]*><bdi>Dhaka/);
});

test('a ledger summary of a quiet month says why its customers are listed', async () => {
  await customerWith(book, {}, ...ENTRIES);
  const { html } = await report('ledger', { period: monthPeriod('2026-04') });
  expect(html).toContain('No records in this period. These balances are from before it.');
});

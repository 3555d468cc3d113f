import { expect, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { unwatched } from '#/lib/progress';
import { exportCsv } from '#/services/files/csvExport';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { findRows } from './rows';
import { totalsOf } from './totals';

async function shop() {
  const book = await startedBook();
  await customerWith(book, { name: 'Rahim' }, sale(50_00), payment(20_00));
  await customerWith(book, { name: 'Mill', party: 'supplier' }, sale(700_00), payment(300_00));
  return book;
}

test.each([
  ['browsing', {}],
  ['filtering', { amount: { min: 1, max: 1000_00 } }],
])('%s, suppliers are in no row or total of the customers', async (_how, filter) => {
  const book = await shop();
  for (const [scope, customerName, plus, minus] of [
    ['business', 'Rahim', 50_00, 20_00],
    ['suppliers', 'Mill', 700_00, 300_00],
  ]) {
    expect(await book.read(totalsOf, scope, filter)).toMatchObject([{ count: 2, plus, minus }]);
    expect((await book.read(findRows, scope, filter)).rows).toMatchObject([
      { customerName },
      { customerName },
    ]);
  }
});

test('suppliers’ entries are exported apart, in their own words', async () => {
  const job = { locale: await loadLocale(TEST_SETTINGS), filter: {}, progress: unwatched };
  const csv = new TextDecoder().decode(await (await shop()).read(exportCsv, 'suppliers', job));
  expect(
    csv
      .trim()
      .split('\r\n')
      .map((line) => line.split(',').slice(1, 3)),
  ).toEqual([
    ['Supplier', 'Type'],
    ['Mill', 'Bought on credit'],
    ['Mill', 'Paid'],
  ]);
});

import { readFile } from 'node:fs/promises';
import { monthNumberOf, monthOf } from '#/lib/time/days';
import { expect, test } from '../app';
import { sharePdf } from '../reports/pdf';
import { monthsAgo, startWithYear } from './trendsBook';

test('every bar opens its records, and going back returns to the pictures', async ({ app }) => {
  await startWithYear(app);
  await app.page.getByTestId('flow-month').click();
  const bars = (chart: number) =>
    app.page
      .getByRole('img', { name: /Expense/ })
      .nth(chart)
      .getByTestId('month-bar');
  const records = app.page.getByTestId('record');
  async function expectRecords(texts: string[]) {
    await expect(records).toHaveCount(texts.length);
    for (const text of texts) await expect(records.filter({ hasText: text })).toHaveCount(1);
    await app.tap('common.back');
  }

  await bars(0).nth(10).click();
  await expectRecords(['38,000', '12,000', '3,000', '10,000']);
  await expect(app.text('+26% from the month before · +58% from a year ago')).toBeVisible();
  await app.row('Income, A year ago, $35,000.00').click();
  await expectRecords(['35,000']);
  await app.row('Food, +$6,000.00, $18,000.00, against $12,000.00 last month').click();
  await expectRecords(['18,000']);

  await app.row('Category, Food').click();
  await app.page.getByRole('radio', { name: 'Bills' }).click();
  await expect(app.row('Category, Bills')).toBeVisible();
  await bars(1).nth(8).click();
  await expectRecords(['38,000']);
});

test('the table by month begins with the chosen month, in its CSV file and its PDF', async ({ app }) => {
  await startWithYear(app);
  const first = monthOf(monthsAgo(11));
  await app.go('more', 'reports.title', 'trends.table');
  await app.choose('trends.yearStart', String(monthNumberOf(first)));
  await expect(app.text('$460,500.00')).toBeVisible();
  await app.reload();
  await app.go('more', 'reports.title', 'trends.table');
  await expect(app.text('$460,500.00')).toBeVisible();

  const download = app.page.waitForEvent('download');
  await app.tap('trends.saveCsv');
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines[0]).toContain(`Type,Category,Currency,${app.locale.month(first)},`);
  expect(lines).toContainEqual(
    expect.stringMatching(/^Expense,Food,USD,13000.00,11000.00,.*,18000.00,178000.00$/),
  );
  expect(lines.at(-1)).toMatch(/^Net,Total,USD,6000.00,.*,10500.00,83500.00$/);

  await app.tap('reports.generate');
  const { pages } = await sharePdf(app);
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain(
    'Food $13,000.00 $11,000.00 $14,000.00 $12,000.00 $19,000.00 $15,000.00 $178,000.00',
  );
  expect(pages[1]).toMatch(/Net .* \$10,500.00 \$83,500.00/);
});

import { readFile } from 'node:fs/promises';
import { addRecord } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { workbook } from '#testing/workbook';
import { expect, test } from '../app';
import { chooseCsv } from './csv';

test('a file is asked about, previewed, imported, recognised the second time and undone', async ({ app }) => {
  const file =
    'Datum;Betrag;Notiz\n03.04.2026;-1.234,56;Miete\n05.04.2026;2.000,00;Lohn\n06.04.2026;0;Nichts';
  await app.start();
  await app.go('more', 'import.title');
  await chooseCsv(app, file);
  await app.choose('import.defaultCurrency', 'EUR');
  await app.tap('import.continue');
  await app.row('April 3, 2026').click();
  await app.tap('import.moneyOut');
  await expect(app.text(app.money(123456, 'EUR'))).toBeVisible();
  await expect(app.message('import.line', { line: 4, cause: app.t('import.zero') })).toBeVisible();
  await app.tap('import.confirm');
  await expect(app.message('import.done', { rows: 2 })).toBeVisible();

  await app.reload();
  await expect(app.page.getByTestId('balance-EUR')).toContainText('765.44');
  await app.go('more', 'import.title');
  await chooseCsv(app, file);
  await expect(app.message('import.remembered')).toBeVisible();
  await app.tap('import.continue');
  await expect(app.message('import.repeats', { rows: 2 })).toBeVisible();
  await expect(app.button('import.confirm')).toBeDisabled();

  await app.tap('common.back');
  await expect(app.control('combobox', 'import.defaultCurrency')).toHaveValue('EUR');
  await app.tap('common.back');
  await app.tap('import.undo');
  await app.tap('common.delete');
  await app.go('home');
  await expect(app.message('home.empty')).toBeVisible();
});

test('columns with unknown names are chosen by hand, and an encoding by how its words read', async ({
  app,
}) => {
  const file = 'When,Cost,What\n2026-03-25,4.50,Bäckerei';
  await app.start();
  await app.go('more', 'import.title');
  await chooseCsv(app, Buffer.from(file, 'latin1'));
  await app.row('Windows-1252').click();
  await app.tap('import.continue');
  await expect(app.message('import.columnNeeded', { name: app.t('common.date') })).toBeVisible();
  await app.choose('common.date', 'When');
  await app.choose('common.amount', 'Cost');
  await app.choose('common.note', 'What');
  await app.tap('import.continue');
  await app.tap('import.moneyOut');
  await app.tap('import.confirm');
  await app.button('import.undo').waitFor();
  await app.go('home');
  await expect(app.row('Bäckerei')).toContainText('4.50');
});

test('a sheet of a workbook is checked against its balance, and a row can be dropped and taken again', async ({
  app,
}) => {
  const May = [
    ['Date', 'Details', 'Amount', 'Balance'],
    [new Date('2026-05-01'), 'Tea', -5, 95],
    [new Date('2026-05-02'), 'Bus', -8, 87],
  ];
  await app.start();
  await app.go('more', 'import.title');
  await chooseCsv(app, Buffer.from(workbook({ Cover: [['My bank']], May })));
  await app.row('May').click();
  await app.tap('import.continue');
  const agrees = app.message('import.agrees', { amount: app.money(8700, 'USD') });
  const bus = app.page.getByRole('checkbox', { name: /^Bus/ });
  await expect(agrees).toBeVisible();
  await bus.click();
  await expect(app.page.getByText(/first differ .* line 3/)).toBeVisible();
  await bus.click();
  await expect(agrees).toBeVisible();
  await app.tap('import.confirm');
  await app.button('import.undo').waitFor();
  await app.go('home');
  await expect(app.page.getByTestId('balance-USD')).toContainText('87.00');
});

test('customers are imported with what they owe', async ({ app }) => {
  await app.start();
  await app.go('more', 'import.title', 'files.customers');
  await chooseCsv(app, 'Name,Phone,Due\nরহিম,01700000000,400');
  await app.tap('import.continue');
  await app.tap('import.confirm');
  await app.button('import.undo').waitFor();
  await app.go('ledger');
  await expect(app.row('রহিম').last()).toContainText('400');
});

test('the export is a file in which a formula is text', async ({ app }) => {
  const draft = transactionDraft({ type: 'expense', amount: 3050, date: '2026-03-25', note: '=1+1 চাল' });
  await app.start({}, (db) => addRecord(db, 'transactions', draft));
  await app.go('more', 'export.title');
  const download = app.page.waitForEvent('download');
  await app
    .control('group', 'files.transactions')
    .getByRole('button', { name: app.t('backup.saveFile') })
    .click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    "2026-03-25,Expense,-30.50,USD,,,'=1+1 চাল",
  );
});

test('History exports only the rows that it shows', async ({ app }) => {
  await app.start({}, async (db) => {
    for (const note of ['rent', 'tea']) await addRecord(db, 'transactions', transactionDraft({ note }));
  });
  await app.go('home', 'history.title');
  await app.type('common.search', 'rent');
  await expect(app.row('tea')).toHaveCount(0);
  await app.tap('history.actions');
  await app.tap('history.export');
  const download = app.page.waitForEvent('download');
  await app.tap('backup.saveFile');
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/,rent$/)]);
});

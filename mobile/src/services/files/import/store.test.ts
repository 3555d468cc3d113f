import { STARTING_CATEGORIES } from '@ledger/shared';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { listDeletions, purgeDeletions } from '#/db/backup/snapshot/purge';
import { wrongTotals } from '#/db/derived';
import { undoableImport, undoImport } from '#/db/files/imports';
import { findRows } from '#/db/history/rows';
import { listCategories } from '#/db/money/categories';
import { listProjects } from '#/db/projects/projects';
import { addRecord, setDeleted } from '#/db/records';
import { listCustomers } from '#/db/shop/customers';
import { LANGUAGES } from '#/i18n/languages';
import { exportedCsv, importCsv, previewCsv } from '#testing/csv';
import { entryDraft, transactionDraft } from '#testing/drafts';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';
import { storeImport } from './store';

/** The transactions, with names in place of ids. */
async function recordsOf(db) {
  const categories = new Map(
    (await listCategories(db)).map(({ id, name, preset }) => [id, `${name}/${preset}`]),
  );
  const projects = new Map((await listProjects(db)).map(({ id, name }) => [id, name]));
  const { rows } = await findRows(db, 'personal', {}, { size: 5000 });
  return rows.map(({ id: _id, seq: _seq, categoryId, projectId, ...row }) => ({
    ...row,
    category: categories.get(categoryId),
    project: projects.get(projectId),
  }));
}

const textOf = (bytes) => Buffer.from(bytes).toString();
const add = (db, fields) => addRecord(db, 'transactions', transactionDraft(fields));
const NOTES = ['=1+1', '=SUM(A1)', "'=x", "'plain", '-5', '+880', '@a', 'a,b;c\t"d"\ne', 'চাল · أرز 🍚', ''];

async function fill(db) {
  const projectId = await addRecord(db, 'projects', {
    name: '=Roof',
    client: null,
    status: 'active',
    currency: 'USD',
  });
  const own = await addRecord(db, 'categories', {
    name: 'চা, tea',
    kind: 'expense',
    preset: null,
    icon: null,
    color: null,
  });
  for (const { id, kind } of await listCategories(db))
    await add(db, { categoryId: id, type: kind, amount: 150000 });
  for (const note of NOTES) await add(db, { note, projectId, categoryId: own, type: 'expense', amount: 1 });
  await add(db, { opening: true, type: 'income', amount: 99_999_999_999, currency: 'JPY' });
  await add(db, { opening: true, type: 'expense', amount: 50, currency: 'KWD', date: '2026-03-04' });
  for (const date of ['1985-06-01', '2060-06-01']) await add(db, { date });
}

describe('our own export', () => {
  test.each(LANGUAGES.map(({ code }, index) => [code, LANGUAGES[(index + 1) % LANGUAGES.length].code]))(
    'made in %s gives the same records in %s',
    async (from, to) => {
      const [source, target] = [await startedBook(), await startedBook()];
      await source.write(fill);
      await importCsv(target, await exportedCsv(source, 'personal', localeSettings(from)), {
        settings: localeSettings(to),
      });
      expect(await target.read(recordsOf)).toEqual(await source.read(recordsOf));
      expect(await target.read(listCategories)).toHaveLength(
        Object.values(STARTING_CATEGORIES).flat().length + 1,
      );
    },
  );

  test('keeps projects of one name apart, in a new book and in its own', async () => {
    const [source, target] = [await startedBook(), await startedBook()];
    for (const [index, client] of ['Das', null, null].entries()) {
      const project = { name: 'Roof', client, status: 'active', currency: 'USD' };
      await source.write(add, {
        amount: index + 1,
        projectId: await source.write(addRecord, 'projects', project),
      });
    }
    const file = await exportedCsv(source, 'personal', localeSettings('en'));
    await importCsv(target, file);
    const records = await target.read(recordsOf);
    expect(records.map(({ project }) => project)).toEqual(['Roof (3)', 'Roof (2)', 'Roof (Das)']);
    expect(records).toEqual(await source.read(recordsOf));

    await source.write(
      setDeleted,
      'transactions',
      (await source.read(findRows, 'personal', {})).rows.map(({ id }) => id),
      true,
    );
    await importCsv(source, file);
    expect(await source.read(recordsOf)).toEqual(records);
  });

  test('opens in a spreadsheet with formulas as text, and holds only the rows asked for', async () => {
    const book = await startedBook();
    await book.write(add, {
      note: '=SUM(A1)',
      type: 'expense',
      amount: 123450,
      date: '2026-03-25',
      currency: 'EUR',
    });
    await book.write(add, { type: 'income' });
    expect(textOf(await exportedCsv(book, 'personal', undefined, { kinds: ['expense'] }))).toBe(
      "\ufeffDate,Type,Amount,Currency,Category,Project,Note\r\n2026-03-25,Expense,-1234.50,EUR,,,'=SUM(A1)\r\n",
    );
  });

  test('of a book longer than a page misses no row', async () => {
    const [source, target] = [await startedBook(), await startedBook()];
    await importCsv(
      source,
      `Date,Debit\n${Array.from({ length: 2500 }, (_, row) => `2026-01-01,${row + 1}`).join('\n')}`,
    );
    await importCsv(target, await exportedCsv(source, 'personal'));
    expect(await target.read(recordsOf)).toHaveLength(2500);
    expect(await target.read(recordsOf)).toEqual(await source.read(recordsOf));
  });
});

const FILE =
  'Date,Amount,Category,Project\n2026-01-01,5 Dr,FOOD,\n2026-01-01,-5,Tea,Roof\n2026-01-01,-5,tea,roof\n2026-01-02,9,Tips,';
const ownCategories = async (db) => (await listCategories(db)).filter(({ preset }) => !preset);

test('importing a file again finds its rows in the book, and adds them only when told to', async () => {
  const book = await startedBook();
  expect(await importCsv(book, FILE)).toMatchObject({
    repeats: 0,
    counts: { 'import.newCategories': 2, 'import.newProjects': 1 },
  });
  expect(await importCsv(book, FILE)).toMatchObject({ repeats: 4, drafts: [] });
  expect((await importCsv(book, `${FILE}\n2026-01-02,9,Tips,`)).drafts).toHaveLength(1);
  await importCsv(book, FILE, { keepRepeats: true });
  expect(await book.read(recordsOf)).toHaveLength(9);
});

test('undo removes what the import added, and keeps what was recorded before and since', async () => {
  const book = await startedBook();
  await book.write(add, { note: 'before' });
  await importCsv(book, FILE);
  const tips = (await book.read(ownCategories)).find(({ name }) => name === 'Tips');
  await book.write(add, { note: 'since', type: 'income', categoryId: tips.id });

  await book.write(undoImport);
  expect((await book.read(recordsOf)).map(({ note }) => note)).toEqual(['since', 'before']);
  expect(await book.read(ownCategories)).toEqual([tips]);
  expect(await book.read(listProjects)).toEqual([]);
  expect(await book.read(undoableImport)).toBeNull();
  expect(await book.read(wrongTotals)).toEqual([]);
});

test('an import can be undone after its first and last records were deleted and backed up', async () => {
  const book = await startedBook();
  await importCsv(book, 'Date,Amount,Note\n2026-01-01,-1,first\n2026-01-02,-2,middle\n2026-01-03,-3,last', {
    direction: 1,
  });
  const { firstId, lastId } = await book.read(undoableImport);
  await book.write(setDeleted, 'transactions', [firstId, lastId], true);
  await book.write(purgeDeletions, await book.read(listDeletions));
  await book.write(undoImport);
  expect(await book.read(recordsOf)).toEqual([]);
});

test('an import that fails halfway leaves nothing behind', async () => {
  const book = await startedBook();
  const { file, preview, locale } = await previewCsv(
    book,
    `Date,Debit,Category\n${'2026-01-01,5,Tea\n'.repeat(1500)}`,
  );
  const failHalfway = async (done) => expect(done).toBeLessThan(0.5);
  await expect(book.write(storeImport, file, preview, locale, failHalfway)).rejects.toThrow();
  expect(await book.read(recordsOf)).toEqual([]);
  expect(await book.read(ownCategories)).toEqual([]);
});

describe('customers', () => {
  const CUSTOMERS =
    'Customer;Mobile;Due\nরহিম;০১৭০০০০০০০০;1.500,50\nAna;+34 600 000 000;-20\nMina;;\n;;5\nTotal;;1.480,50';
  const kind = 'customers';
  const listed = async (db) =>
    (await listCustomers(db)).map(({ name, phone, balance }) => [name, phone, balance]);
  const EXPECTED = [
    ['Ana', '+34 600 000 000', -2000],
    ['Mina', null, 0],
    ['রহিম', '01700000000', 150050],
  ];

  test('come with their phone and opening due, and a line of totals is no customer', async () => {
    const book = await startedBook();
    const { totals, items } = await importCsv(book, CUSTOMERS, { kind });
    expect(await book.read(listed)).toEqual(EXPECTED);
    expect(totals).toEqual({ USD: { 'ledger.toCollect': 150050, 'ledger.advancesHeld': 2000 } });
    expect(items.flatMap(({ cause }) => cause?.key ?? [])).toEqual(['import.missing', 'import.total']);
    expect(await importCsv(book, CUSTOMERS, { kind })).toMatchObject({ repeats: 3, drafts: [] });
  });

  test('and their entries are exported, and the customers import again', async () => {
    const [source, target] = [await startedBook(), await startedBook()];
    await importCsv(source, CUSTOMERS, { kind });
    await importCsv(target, await exportedCsv(source, 'customers', localeSettings('ar')), { kind });
    expect(await target.read(listed)).toEqual(EXPECTED);
    expect(textOf(await exportedCsv(source, 'business'))).toMatch(
      /রহিম,Opening due,1500\.50,USD.*Ana,Opening advance,-20\.00,USD/s,
    );
  });

  test('whose opening due was typed in afterwards stay when the import is undone', async () => {
    const book = await startedBook();
    await importCsv(book, 'Name,Phone\nAna,\nBo,', { kind });
    const [ana] = await book.read(listCustomers);
    vi.setSystemTime(Date.now() + 1000);
    onTestFinished(() => void vi.useRealTimers());
    await book.write(addRecord, 'ledgerEntries', entryDraft(ana.id, { mark: 'opening', amount: 500 }));
    await book.write(undoImport);
    expect(await book.read(listed)).toEqual([['Ana', null, 500]]);
  });

  test('who have bought since stay when the import is undone', async () => {
    const book = await startedBook();
    await importCsv(book, CUSTOMERS, { kind });
    const [ana] = await book.read(listCustomers);
    await book.write(addRecord, 'ledgerEntries', entryDraft(ana.id, { kind: 'credit', amount: 500 }));
    await book.write(undoImport);
    expect(await book.read(listed)).toEqual([['Ana', '+34 600 000 000', -1500]]);
    expect(await book.read(wrongTotals)).toEqual([]);
  });
});

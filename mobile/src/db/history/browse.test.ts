import { expect, test } from 'vitest';
import { wrongTotals } from '#/db/derived';
import { listCategories } from '#/db/money/categories';
import { addRecord, insertRecords, newRecord } from '#/db/records';
import { kindsOf } from '#/lib/history/kinds';
import { monthPeriod } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { connect, startedBook } from '#testing/sqlite';
import { listByDay, periodBalances } from './browse';
import { recategorize } from './recategorize';
import { findRows } from './rows';
import { STRETCH } from './stretch';
import { totalsBy } from './totals';
import { waysOut } from './waysOut';

const add = (book, fields) => book.write(addRecord, 'transactions', transactionDraft(fields));
const period = monthPeriod('2026-03');

test('an empty month offers the nearest day with a record', async () => {
  const book = await startedBook();
  const nearest = async (filter) => (await book.read(waysOut, { scope: 'personal', filter })).nearest;
  expect(await nearest({ period })).toBeNull();
  await add(book, { date: '2025-12-01' });
  expect(await nearest({ period })).toBe('2025-12-01');
  await add(book, { date: '2026-04-05', type: 'income' });
  expect(await nearest({ period })).toBe('2026-04-05');
  expect(await nearest({ period, kinds: ['expense'] })).toBe('2025-12-01');
});

test('an empty result names the one filter that hides the rows', async () => {
  const book = await startedBook();
  await add(book, { note: 'shop rent' });
  const drop = async (filter) => (await book.read(waysOut, { scope: 'personal', filter })).drop;
  const terms = (...words) => words.map((text) => ({ words: [{ text }] }));
  expect(await drop({ kinds: ['expense'], currency: 'EUR', terms: terms('rent') })).toBe('currency');
  expect(await drop({ kinds: ['expense'], terms: terms('house', 'rent') })).toBe(0);
  expect(await drop({ kinds: ['income'], currency: 'EUR' })).toBeNull();
});

test('changing the category of several rows can be undone, and never puts income among expenses', async () => {
  const book = await startedBook();
  const [food, transport, rent] = (await book.read(listCategories)).map(({ id }) => id);
  const ids = [
    await add(book, { categoryId: food }),
    await add(book, { categoryId: transport }),
    await add(book),
  ];
  const filed = async () =>
    (await book.read(findRows, 'personal', { kinds: ['expense'] })).rows.map((row) => row.categoryId);

  const undo = await book.write(recategorize, [{ ids, categoryId: rent }]);
  expect(await filed()).toEqual([rent, rent, rent]);
  await book.write(recategorize, undo);
  expect(await filed()).toEqual([null, transport, food]);

  const mixed = [...ids, await add(book, { type: 'income' })];
  await expect(book.write(recategorize, [{ ids: mixed, categoryId: rent }])).rejects.toThrow(
    'history.mixedTypes',
  );
  expect(await filed()).toEqual([null, transport, food]);
  expect(await book.read(wrongTotals)).toEqual([]);
});

/** In a book where "rent", an amount of 1.00 and having no category are common. */
async function plansOf(query, ...args) {
  const connection = connect();
  const book = await startedBook({}, connection);
  const customerId = await book.write(addRecord, 'customers', customerDraft());
  const many = (kind, draft) =>
    book.write(
      insertRecords,
      kind,
      Array.from({ length: 100 }, () => newRecord(kind, draft)),
    );
  await many('transactions', transactionDraft({ note: 'rent', amount: 100, date: '2026-04-01' }));
  await many(
    'ledgerEntries',
    entryDraft(customerId, { description: 'rent', amount: 100, date: '2026-04-01' }),
  );

  const { values } = connection;
  const plans = [];
  connection.values = async (text, params) => {
    plans.push(...(await values(`EXPLAIN QUERY PLAN ${text}`, params)).map((step) => step[3]));
    return values(text, params);
  };
  await book.read(query, ...args);
  return plans.join('\n');
}

const finding = (word) => ({ terms: [{ words: [word] }] });

test.each(['personal', 'business'])(
  'what is common in the %s book is read in order from an index',
  async (book) => {
    for (const filter of [
      { period },
      finding({ text: 'rent', categoryIds: ['a'] }),
      { terms: [{ amount: { min: 100, max: 199 } }] },
      { period, kinds: kindsOf(book, 'plus'), currency: 'USD', ...finding({ text: 'en' }) },
    ]) {
      const plan = await plansOf(listByDay, { scope: book, filter }, { date: '2026-03-10', seq: 9 });
      expect(plan).toMatch(/SEARCH row USING (COVERING )?INDEX \w+_by_date \(.*date<\?/);
      expect(plan).not.toContain('TEMP B-TREE');
    }
  },
);

test('a search of a large book hands over what it has found after each stretch, and misses nothing', async () => {
  const book = await startedBook();
  const on = (date, note) => newRecord('transactions', transactionDraft({ date, note }));
  const filling = (date) => Array.from({ length: STRETCH }, () => on(date, 'rice'));
  await book.write(insertRecords, 'transactions', [
    on('2026-01-31', 'saffron 1'),
    on('2026-02-01', 'saffron 2'),
    ...filling('2026-02-10'),
    ...filling('2026-03-10'),
    ...filling('2026-04-10'),
    on('2026-04-01', 'saffron 3'),
  ]);

  const pages = [];
  let after = null;
  do {
    const page = await book.read(
      listByDay,
      { scope: 'personal', filter: finding({ text: 'saffron' }) },
      after,
    );
    pages.push(page.rows.map((item) => item.note ?? item.date));
    after = page.next;
  } while (after);
  expect(pages).toEqual([
    ['2026-04-01', 'saffron 3'],
    [],
    ['2026-02-01', 'saffron 2'],
    ['2026-01-31', 'saffron 1'],
  ]);
});

test('a project’s rows are read from its own index', async () => {
  const plan = await plansOf(findRows, 'personal', { projectId: 'a' });
  expect(plan).toContain('SEARCH row USING INDEX transactions_by_project (<expr>=?)');
  expect(plan).not.toContain('TEMP B-TREE');
});

test('browsing a month takes its figures from the kept totals, and never from the records', async () => {
  const plans = [await plansOf(totalsBy, 'personal', { period }, 'group')];
  for (const book of ['personal', 'business']) {
    for (const by of ['all', 'day', 'month'])
      plans.push(await plansOf(totalsBy, book, { period, currency: 'USD' }, by));
    plans.push(await plansOf(periodBalances, book, period));
  }
  for (const plan of plans) {
    expect(plan).toMatch(/SEARCH \w+_totals USING (PRIMARY KEY|INDEX)/);
    expect(plan).not.toMatch(/SCAN| row /);
  }
});

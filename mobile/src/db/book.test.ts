import { getTableColumns, getTableName } from 'drizzle-orm';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { transactionDraft } from '#testing/drafts';
import { connect, startedBook } from '#testing/sqlite';
import { openBook } from './book';
import { causeOf } from './failures';
import { balances } from './money/totals';
import { addRecord } from './records';
import { RECORD_TYPES } from './recordTypes';

const folder = mkdtempSync(path.join(tmpdir(), 'book-'));
afterAll(() => rmSync(folder, { recursive: true }));

const failureOf = (promise) => promise.then(() => null, causeOf);
const spend = (db, amount) => addRecord(db, 'transactions', transactionDraft({ amount }));

test('a write that fails halfway leaves nothing, and a read meanwhile sees none of it', async () => {
  const book = await startedBook();
  const writing = book.write(async (db) => {
    await spend(db, 100);
    await spend(db, 0);
  });
  const reading = book.read(balances);
  await expect(writing).rejects.toThrow();
  expect(await reading).toEqual([]);
});

test('a book opens again with what was saved', async () => {
  const file = path.join(folder, 'again.db');
  const book = await startedBook({}, connect(file));
  await book.write(spend, 250);
  await book.close();
  expect(await (await openBook(connect(file))).read(balances)).toEqual([{ currency: 'USD', balance: -250 }]);
});

test('a book from a newer app is refused, and its file is untouched', async () => {
  const file = path.join(folder, 'newer.db');
  const newer = connect(file);
  await newer.exec('PRAGMA user_version = 999');
  await newer.close();
  const before = readFileSync(file);
  expect(await failureOf(openBook(connect(file)))).toMatchObject({ key: 'error.bookNewer' });
  expect(readFileSync(file)).toEqual(before);
});

test('a damaged file is named as the cause, and is not replaced', async () => {
  const file = path.join(folder, 'damaged.db');
  writeFileSync(file, 'not SQLite '.repeat(100));
  expect(await failureOf(openBook(connect(file)))).toMatchObject({ key: 'error.bookDamaged' });
  expect(readFileSync(file, 'utf8')).toBe('not SQLite '.repeat(100));
});

test('a write that would make a total inexact is refused', async () => {
  const connection = connect();
  const book = await startedBook({}, connection);
  await book.write(spend, 1);
  await connection.exec(`UPDATE currency_totals SET expense = ${Number.MAX_SAFE_INTEGER}`);
  expect(await failureOf(book.write(spend, 1))).toMatchObject({ key: 'error.totalTooLarge' });
});

test.each(Object.entries(RECORD_TYPES))(
  'the migrations give %s the columns that queries expect',
  async (_kind, { table }) => {
    const connection = connect();
    await openBook(connection);
    const stored = await connection.values('SELECT name FROM pragma_table_xinfo(?)', [getTableName(table)]);
    expect(stored.flat().sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  },
);

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openBook } from '#/db/book';
import { changeCount } from '#/db/changes';
import { balances } from '#/db/money/totals';
import { addRecord, changeRecord, setDeleted } from '#/db/records';
import { writeDeviceValues, writeSettings } from '#/db/settings';
import { transactionDraft } from '#testing/drafts';
import { addEveryRecord } from '#testing/everyRecord';
import { connect, startedBook } from '#testing/sqlite';
import { isDerivedCurrent, wrongTotals } from '.';

test('totals that an earlier version declared otherwise are built again when the book opens', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'derived-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'book.db');
  const earlier = await startedBook({}, connect(file));
  await earlier.write(addEveryRecord);
  const right = await earlier.read(balances);
  await earlier.write((db) =>
    db.exec(`
      UPDATE currency_totals SET income = 1; UPDATE customers SET balance = 1;
      CREATE TABLE old_totals (count);
      CREATE TRIGGER old_totals_insert AFTER INSERT ON transactions BEGIN DELETE FROM old_totals; END`),
  );
  expect(await earlier.read(wrongTotals)).toEqual(['customers.balance', 'currency_totals']);
  await earlier.close();

  const book = await openBook(connect(file));
  expect(await book.read(balances)).toEqual(right);
  expect(await book.read(wrongTotals)).toEqual([]);
  expect(await book.read(isDerivedCurrent)).toBe(true);
  expect(await book.read((db) => db.values("SELECT 1 FROM sqlite_schema WHERE name = 'old_totals'"))).toEqual(
    [],
  );
  await book.close();
});

test('every write of a record or a setting is counted, and what belongs to the device is not', async () => {
  const book = await startedBook();
  async function counts(write, ...args) {
    const before = await book.read(changeCount);
    await book.write(write, ...args);
    return (await book.read(changeCount)) > before;
  }
  const id = await book.write(addRecord, 'transactions', transactionDraft());
  expect(await counts(addRecord, 'transactions', transactionDraft())).toBe(true);
  expect(await counts(changeRecord, 'transactions', id, { amount: 1 })).toBe(true);
  expect(await counts(setDeleted, 'transactions', [id], true)).toBe(true);
  expect(await counts(writeSettings, { theme: 'dark' })).toBe(true);
  expect(await counts(writeDeviceValues, { appLock: true })).toBe(false);
});

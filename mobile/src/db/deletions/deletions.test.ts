import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { emptyLog } from '#/db/backup/swap';
import { wrongTotals } from '#/db/derived';
import { rememberImport, undoImport } from '#/db/files/imports';
import { addRecord, changeRecord, getRecord, setDeleted } from '#/db/records';
import { RECORD_TYPES } from '#/db/recordTypes';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { rawContents, restoredFrom, startedPhone } from '#testing/shelves';
import { startedBook } from '#testing/sqlite';
import { deleteForGood, deleteRecords } from './delete';
import { pageDeletions } from './list';
import { DELETION_RULES } from './rules';

afterEach(() => vi.useRealTimers());

const TEA = { name: 'Tea', kind: 'expense', preset: null, icon: null, color: null };
const listed = async (book) => (await book.read(pageDeletions, null)).rows;
const spend = (book, fields) => book.write(addRecord, 'transactions', transactionDraft(fields));
const categoryOf = async (book, id) => (await book.read(getRecord, 'transactions', id)).categoryId;

/** Live records that point to one that is deleted or gone. */
async function strays(db) {
  const links =
    await db.values(sql`SELECT name, "from", "table" FROM sqlite_schema, pragma_foreign_key_list(name)
    WHERE type = 'table' AND name <> 'deletion_links'`);
  const found = [];
  for (const [table, field, target] of links) {
    found.push(
      ...(await db.values(`SELECT '${table}.${field}' FROM ${table} WHERE NOT deleted AND ${field} IS NOT NULL
        AND ${field} NOT IN (SELECT id FROM ${target} WHERE NOT deleted)`)),
    );
  }
  return found;
}

async function deleteAny(book, kind, which) {
  const ids = await book.read((db) =>
    db.values(sql`SELECT id FROM ${RECORD_TYPES[kind].table} WHERE NOT deleted`),
  );
  if (ids.length === 0) return null;
  return book.write(deleteRecords, kind, ids.at(-1 - (which % ids.length))).catch((error) => {
    expect(error.key).toBeDefined();
    return null;
  });
}

const deletions = fc.array(fc.tuple(fc.constantFrom(...Object.keys(DELETION_RULES)), fc.nat(2)), {
  minLength: 4,
});

test('any deletions, made in one instant and restored latest first, leave the book as it was', async () => {
  vi.setSystemTime('2026-03-20T12:00');
  const withoutTimes = async (book) => JSON.stringify(await contentsOf(book)).replace(/"updatedAt":\d+/g, '');
  await fc.assert(
    fc.asyncProperty(deletions, async (steps) => {
      const book = await startedBook();
      await book.write(addEveryRecord);
      const [before, earlier] = [await withoutTimes(book), await listed(book)];
      const made = [];
      for (const [kind, which] of steps) {
        made.unshift(await deleteAny(book, kind, which));
        expect(await book.read(strays)).toEqual([]);
      }
      expect((await listed(book)).map(({ stamp }) => stamp)).toEqual(
        [...made.filter(Boolean), ...earlier].map(({ stamp }) => stamp),
      );
      for (const deletion of made.filter(Boolean)) await book.write(restore, deletion);
      expect(await withoutTimes(book)).toBe(before);
      expect(await book.read(wrongTotals)).toEqual([]);
    }),
    { seed: 15, numRuns: 25 },
  );
});

test('any deletions can be made final in any order, and nothing of them stays', async () => {
  await fc.assert(
    fc.asyncProperty(deletions, async (steps) => {
      const book = await startedBook();
      await book.write(addEveryRecord);
      for (const [kind, which] of steps) await deleteAny(book, kind, which);
      for (let rows, step = 0; (rows = await listed(book)).length > 0; step++)
        await book.write(deleteForGood, rows[steps[step % steps.length][1] % rows.length].stamp);
      expect(JSON.stringify(await contentsOf(book))).not.toContain('"deleted":true');
      expect(await book.read(wrongTotals)).toEqual([]);
    }),
    { seed: 15, numRuns: 25 },
  );
});

test('a restored category takes back its transactions, but not those refiled or made income since', async () => {
  const book = await startedBook();
  const categoryId = await book.write(addRecord, 'categories', TEA);
  const other = await book.write(addRecord, 'categories', { ...TEA, name: 'Milk' });
  const [kept, refiled, income] = await Promise.all([1, 2, 3].map(() => spend(book, { categoryId })));
  const deletion = await book.write(deleteRecords, 'categories', [categoryId]);
  await book.write(changeRecord, 'transactions', refiled, { categoryId: other });
  await book.write(changeRecord, 'transactions', income, { type: 'income' });
  await book.write(restore, deletion);
  expect(await Promise.all([kept, refiled, income].map((id) => categoryOf(book, id)))).toEqual([
    categoryId,
    other,
    null,
  ]);
});

test('records that were moved to another at a deletion move back at its restore', async () => {
  const book = await startedBook();
  const categoryId = await book.write(addRecord, 'categories', TEA);
  const moveTo = await book.write(addRecord, 'categories', { ...TEA, name: 'Milk' });
  const [moved, own] = [await spend(book, { categoryId }), await spend(book, { categoryId: moveTo })];
  const deletion = await book.write(deleteRecords, 'categories', [categoryId], { moveTo });
  expect(await categoryOf(book, moved)).toBe(moveTo);
  await book.write(restore, deletion);
  expect([await categoryOf(book, moved), await categoryOf(book, own)]).toEqual([categoryId, moveTo]);
});

test('a category whose name has been taken since stays in the list until the name is free', async () => {
  const book = await startedBook();
  const deletion = await book.write(deleteRecords, 'categories', [
    await book.write(addRecord, 'categories', TEA),
  ]);
  const namesake = await book.write(addRecord, 'categories', { ...TEA, name: 'TEA' });
  await expect(book.write(restore, deletion)).rejects.toMatchObject({ key: 'deleted.nameTaken' });
  await book.write(changeRecord, 'categories', namesake, { name: 'Chai' });
  await book.write(restore, (await listed(book))[0]);
  expect(await listed(book)).toEqual([]);
});

test('an entry of a deleted customer names her as the one to restore first, and goes for good with her', async () => {
  const book = await startedBook();
  const id = await book.write(addRecord, 'customers', customerDraft());
  const entryId = await book.write(addRecord, 'ledgerEntries', entryDraft(id));
  const entry = await book.write(deleteRecords, 'ledgerEntries', [entryId]);
  const customer = await book.write(deleteRecords, 'customers', [id]);
  expect(entry).toMatchObject({ name: 'Customer A', amount: 1000, currency: 'USD', date: '2026-03-10' });
  await expect(book.write(restore, entry)).rejects.toMatchObject({
    key: 'deleted.ownerFirst',
    values: { name: 'Customer A' },
  });
  await book.write(deleteForGood, customer.stamp);
  expect(await listed(book)).toEqual([]);
});

test('an undone import is one line, which brings back its rows with their category', async () => {
  const book = await startedBook();
  const categoryId = await book.write(addRecord, 'categories', TEA);
  const ids = await Promise.all([1, 2, 3].map(() => spend(book, { categoryId })));
  const marks = { firstId: ids[0], lastId: ids[2], categoryIds: [categoryId], projectIds: [] };
  await book.write(rememberImport, { kind: 'transactions', finishedAt: Date.now(), ...marks });
  await book.write(undoImport);
  const rows = await listed(book);
  expect(rows).toMatchObject([{ kind: 'transactions', count: 3 }]);
  await book.write(restore, rows[0]);
  expect(await categoryOf(book, ids[1])).toBe(categoryId);
});

test('the list is paged, holds what an earlier release deleted, and loses what is cleared', async () => {
  const book = await startedBook();
  for (let amount = 1; amount <= 25; amount++) {
    vi.setSystemTime(amount);
    await book.write(setDeleted, 'transactions', [await spend(book, { amount })], true);
  }
  const first = await book.read(pageDeletions, null);
  const second = await book.read(pageDeletions, first.next);
  expect([first.rows.length, second.next]).toEqual([20, null]);
  expect(second.rows.map(({ amount }) => amount)).toEqual([5, 4, 3, 2, 1]);
  await book.write(restore, second.rows[0]);
  await book.write((db) => db.run(sql`DELETE FROM transactions WHERE deleted`));
  expect(await listed(book)).toEqual([]);
  expect((await contentsOf(book)).transactions).toMatchObject([{ amount: 5 }]);
});

test('a restored book has nothing to bring back, and what is deleted for good is not left in the file', async () => {
  const phone = await startedPhone();
  const id = await phone.write(addRecord, 'customers', customerDraft({ name: 'Secretive' }));
  const { stamp } = await phone.write(deleteRecords, 'customers', [id]);
  expect(await listed(await restoredFrom(phone))).toEqual([]);
  expect(rawContents(phone)).toContain('Secretive');
  await phone.write(deleteForGood, stamp);
  await phone.read(emptyLog);
  expect(rawContents(phone)).not.toMatch(/secretive/i);
});

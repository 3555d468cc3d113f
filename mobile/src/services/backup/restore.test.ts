import { API_LIMITS, MAX_LENGTH } from '@ledger/shared';
import { getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listCopies } from '#/db/backup/copies';
import { fieldsOf } from '#/db/backup/snapshot/kinds';
import { readBackupState } from '#/db/backup/state';
import { summarizeBook } from '#/db/backup/summary';
import { eraseEverything, eraseKeptBook, findKeptBook } from '#/db/backup/swap';
import { DERIVED_TABLES, wrongTotals } from '#/db/derived';
import { causeOf } from '#/db/failures';
import { listCategories } from '#/db/money/categories';
import { RECORD_KINDS, RECORD_TYPES } from '#/db/recordTypes';
import { addRecord, insertRecords, newRecord } from '#/db/records';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { liveOnly, newPhone, rawContents, startedPhone } from '#testing/shelves';
import { packBook } from './backup';
import { copyIfDue } from './dailyCopy';
import { fromFile, fromKeptBook, restore } from './restore';

const names = async (book, query) => (await book.read((db) => db.values(sql.raw(query)))).flat().sort();
const structureOf = (book) => names(book, 'SELECT sql FROM sqlite_schema');
const undo = async (book) => restore(book, await fromKeptBook(book));

async function fullBook(text?) {
  const book = await startedPhone({ language: 'bn', calendar: 'ethiopic', yearStart: 13 });
  await book.write(addEveryRecord, text);
  return book;
}

async function copy(from, to, progress = unwatched) {
  const { bytes } = await packBook(from, unwatched);
  await restore(to, await fromFile(to, bytes, progress));
  return to;
}

describe('what a backup holds', () => {
  it("is every table that is not derived or the device's own", async () => {
    const backedUp = ['settings', ...RECORD_KINDS.map((kind) => getTableName(RECORD_TYPES[kind].table))];
    expect(await names(await startedPhone(), "SELECT name FROM sqlite_schema WHERE type = 'table'")).toEqual(
      [...backedUp, ...DERIVED_TABLES, 'device', 'kept_book', 'deletions', 'deletion_links'].sort(),
    );
  });

  it.each(RECORD_KINDS)('is every column of %s that is not derived', async (kind) => {
    const book = await fullBook();
    const table = getTableName(RECORD_TYPES[kind].table);
    const columns = `SELECT name FROM pragma_table_info('${table}') WHERE name NOT IN ('seq', 'storedFold', 'balance', 'activity')`;
    expect(await names(book, columns)).toEqual(fieldsOf(kind).sort());
    expect((await contentsOf(book))[kind]).not.toEqual([]);
  });

  it("is nothing of the device's own", async () => {
    const [from, to] = [await fullBook(), await startedPhone()];
    await from.write(writeDeviceValues, { appLock: false, other: 1, deviceId: 'from' });
    await to.write(writeDeviceValues, { appLock: true });
    await copy(from, to);
    expect(await to.read(readDeviceValues)).toMatchObject({ appLock: true });
    expect(await to.read(readDeviceValues)).not.toHaveProperty('other');
    expect((await to.read(readBackupState)).deviceId).not.toBe((await from.read(readBackupState)).deviceId);
  });
});

describe('restoring', () => {
  it('gives back null fields, emoji and a NUL in a note identically, with right totals', async () => {
    const from = await fullBook();
    const to = await copy(from, await fullBook('other'));
    expect(await contentsOf(to)).toEqual(liveOnly(await contentsOf(from)));
    expect(JSON.stringify(await contentsOf(to))).toContain('\\u0000 end');
    expect(await structureOf(to)).toEqual(await structureOf(from));
    expect(await to.read(wrongTotals)).toEqual([]);
  });

  it('gives back empty tables', async () => {
    const from = await startedPhone();
    expect(await contentsOf(await copy(from, await fullBook()))).toEqual(liveOnly(await contentsOf(from)));
  });

  it('gives back any text', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\n{"id":', '}', '\u2028', '\ufeff', '\\', '"', '\0'),
    );
    const texts = fc.sample(fc.string({ unit, maxLength: 25 }), { seed: 7, numRuns: 25 });
    const from = await startedPhone();
    for (const text of texts) await from.write(addEveryRecord, text);
    expect(await contentsOf(await copy(from, await startedPhone()))).toEqual(
      liveOnly(await contentsOf(from)),
    );
  });

  it('takes a book whose longest note was cut in the middle of an emoji', async () => {
    const start = 'x'.repeat(MAX_LENGTH.note - 1);
    const from = await startedPhone();
    await from.write(addRecord, 'transactions', transactionDraft({ note: start + '🍚'[0] }));
    const to = await copy(from, await startedPhone());
    expect((await contentsOf(to)).transactions).toMatchObject([{ note: `${start}\ufffd` }]);
  });

  it('keeps the order of a long book, whatever its ids, and reports progress up to the end', async () => {
    const from = await startedPhone();
    const records = Array.from({ length: 4321 }, (_, index) =>
      newRecord('transactions', transactionDraft({ amount: index + 1, note: 'চাল'.repeat(index % 50) })),
    );
    await from.write(insertRecords, 'transactions', records.reverse());
    const steps = [];
    const to = await copy(from, await startedPhone(), async (done) => void steps.push(done));
    expect(await contentsOf(to)).toEqual(liveOnly(await contentsOf(from)));
    expect(steps.length).toBeGreaterThan(2);
    expect(steps).toEqual([...steps].sort());
  });

  it('works before onboarding, and leaves nothing to undo', async () => {
    const from = await fullBook();
    const to = await copy(from, newPhone());
    expect(await contentsOf(to)).toEqual(liveOnly(await contentsOf(from)));
    expect(await findKeptBook(to)).toBeNull();
  });

  it('leaves the book, and the book kept before, whole when it is cut short', async () => {
    const book = await fullBook('first');
    const first = await contentsOf(book);
    await copy(await fullBook('second'), book);
    const [second, structure] = [await contentsOf(book), await structureOf(book)];

    const cutShort = () => Promise.reject(new Error('closed'));
    await expect(copy(await fullBook('third'), book, cutShort)).rejects.toThrow();
    expect(await contentsOf(book)).toEqual(second);
    expect(await structureOf(book)).toEqual(structure);
    expect(await book.read(wrongTotals)).toEqual([]);
    await undo(book);
    expect(await contentsOf(book)).toEqual(first);
  });
});

describe('undoing a restore', () => {
  it('brings back the replaced book, and loses nothing that was added since', async () => {
    const book = await fullBook();
    const [before, summary] = [await contentsOf(book), await book.read(summarizeBook)];
    await copy(await startedPhone(), book);
    await book.write(addRecord, 'transactions', transactionDraft());
    const after = await contentsOf(book);
    expect((await fromKeptBook(book)).summary).toMatchObject(summary);

    await undo(book);
    expect(await contentsOf(book)).toEqual(before);
    expect((await findKeptBook(book)).summary).toMatchObject({ records: 1 });
    await undo(book);
    expect(await contentsOf(book)).toEqual(after);
  });
});

it.each(['compressedBytes', 'unpackedBytes', 'rows'])(
  'a book past the limit on %s gives no backup that would be refused, and a restore over it can be undone',
  async (limit) => {
    const book = await fullBook();
    const before = await contentsOf(book);
    await copy(await startedPhone(), book);
    const limits = { ...API_LIMITS };
    onTestFinished(() => void Object.assign(API_LIMITS, limits));
    Object.assign(API_LIMITS, { [limit]: 10 });

    await undo(book);
    expect(await contentsOf(book)).toEqual(before);
    await expect(packBook(book, unwatched)).rejects.toThrow('backup.tooLarge');
  },
);

it('a save that points to a record of the replaced book says that the record is gone', async () => {
  const book = await fullBook();
  const [category] = await book.read(listCategories);
  await copy(await startedPhone(), book);
  const saving = book.write(addRecord, 'transactions', transactionDraft({ categoryId: category.id }));
  expect((await saving.catch(causeOf)).key).toBe('error.recordGone');
});

describe('erasing', () => {
  async function withSecrets() {
    const book = await fullBook('secret one');
    await copy(await fullBook('secret two'), book);
    expect(rawContents(book)).toContain('secret one');
    return book;
  }

  it('the kept book leaves no trace of it, and the book as it was', async () => {
    const book = await withSecrets();
    const before = await contentsOf(book);
    await eraseKeptBook(book);
    expect(rawContents(book).includes('secret one')).toBe(false);
    expect([await findKeptBook(book), await contentsOf(book)]).toEqual([null, before]);
  });

  it('everything leaves no trace of the book, the kept one or a copy, but leaves the lock on', async () => {
    const book = await withSecrets();
    await book.write(writeDeviceValues, { appLock: true });
    await copyIfDue(book, () => packBook(book, unwatched));
    expect(await listCopies(book.storage)).toHaveLength(1);

    await eraseEverything(book);
    expect(rawContents(book).includes('secret')).toBe(false);
    expect([await findKeptBook(book), await listCopies(book.storage)]).toEqual([null, []]);
    expect(await contentsOf(book)).toEqual(await contentsOf(newPhone()));
    expect(await book.read(readBackupState)).toMatchObject({ appLock: true, backupSuspended: true });
  });
});

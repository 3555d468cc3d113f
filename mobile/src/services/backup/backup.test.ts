import { gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BackendFailure } from '#/api/backend';
import { noteAccountDeleted, readBackupState } from '#/db/backup/state';
import { eraseEverything } from '#/db/backup/swap';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { addRecord, setDeleted } from '#/db/records';
import { startBook } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { addTransactions, backUpNow, restoreCloud, signedIn } from '#testing/cloud';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { createMemoryBackend } from '#testing/memoryBackend';
import { rawContents, restoredFrom, startedPhone } from '#testing/shelves';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { backUp, backUpIfDue, inspectCloud, packBook } from './backup';
import { fromKeptBook, restore } from './restore';

const HOUR = 60 * 60_000;
let backend;

const signIn = (book, name?) => signedIn(book, backend, name);

async function phoneWith(records) {
  const book = await startedPhone();
  await addTransactions(book, records);
  return signIn(book);
}

const addOne = ({ book }) => book.write(addRecord, 'transactions', transactionDraft());
const inCloud = async ({ token }) => (await backend.describeBackup(token))?.records;
const stateOf = ({ book }) => book.read(readBackupState);
const rowsOf = async ({ book }, kind) => (await contentsOf(book))[kind];

function goToBackground(phone, hoursLater = 25) {
  vi.advanceTimersByTime(hoursLater * HOUR);
  return backUpIfDue(phone, unwatched);
}

/** Runs `act` after the book has been read, and before the server answers. */
function duringUpload(phone, act) {
  const putBackup = (...args) => act().then(() => backend.putBackup(...args));
  return backUpNow({ ...phone, backend: { ...backend, putBackup } });
}

beforeEach(() => {
  backend = createMemoryBackend();
  vi.useFakeTimers({ toFake: ['Date'] });
});
afterEach(() => vi.useRealTimers());

describe('automatic backup', () => {
  it('runs at most once a day', async () => {
    const phone = await phoneWith(1);
    await goToBackground(phone, 0);
    await addOne(phone);
    await goToBackground(phone, 23);
    expect(await inCloud(phone)).toBe(1);
    await goToBackground(phone, 1);
    expect(await inCloud(phone)).toBe(2);
  });

  it('leaves 500 records in the cloud when a fresh install adds one, and goes on after the restore', async () => {
    await backUpNow(await phoneWith(500));
    const fresh = await phoneWith(1);
    await goToBackground(fresh);
    expect(await inspectCloud(fresh)).toMatchObject({ foreign: true, stored: { records: 500 } });

    await restoreCloud(fresh);
    await addOne(fresh);
    await goToBackground(fresh);
    expect(await inCloud(fresh)).toBe(501);
  });

  it('stops on the old phone once a new one has backed up', async () => {
    const [old, next] = [await phoneWith(3), await phoneWith(7)];
    await backUpNow(old);
    await backUpNow(next);
    await addOne(old);
    await goToBackground(old);
    expect(await inCloud(old)).toBe(7);
    expect(await stateOf(old)).toMatchObject({ backupSuspended: true });
  });

  it.each([
    ['undoing a restore', async ({ book }) => restore(book, await fromKeptBook(book))],
    ['restoring from a file', async ({ book }) => restoredFrom(await startedBook(), book)],
    ['erasing', ({ book }) => eraseEverything(book).then(() => book.write(startBook, TEST_SETTINGS))],
  ])('waits for a confirmation after %s', async (_what, act) => {
    await backUpNow(await phoneWith(5));
    const phone = await phoneWith(0);
    await restoreCloud(phone);
    await act(phone);
    await goToBackground(phone);
    const decline = vi.fn(async () => false);
    expect(await backUp(phone, decline, unwatched)).toBe(false);
    expect(decline).toHaveBeenCalledWith(expect.objectContaining({ records: 5 }));
    expect(await inCloud(phone)).toBe(5);

    await backUpNow(phone);
    await addOne(phone);
    await goToBackground(phone);
    expect(await inCloud(phone)).toBe(1);
  });

  it('uploads nothing unasked to another account, but goes on in the same one', async () => {
    const { book } = await phoneWith(2);
    const same = await signIn(book);
    await goToBackground(same);
    expect(await inCloud(same)).toBe(2);

    const other = await signIn(book, 'other');
    await inspectCloud(other);
    await goToBackground(other);
    expect(await inCloud(other)).toBeUndefined();
    expect(await stateOf(other)).toMatchObject({ lastBackupAt: null, backupSuspended: true });
  });

  it('does not upload an unchanged book, so a second phone that only looks never pauses the first', async () => {
    const [first, second] = [await phoneWith(3), await phoneWith(0)];
    await backUpNow(first);
    await restoreCloud(second);
    await addOne(first);
    const put = vi.spyOn(backend, 'putBackup');
    await goToBackground(second);
    expect(await backUpNow(second)).toBe(true);
    expect(put).not.toHaveBeenCalled();
    await goToBackground(first);
    expect(await inCloud(first)).toBe(4);
  });

  it('sees a change that was made while the clock stood ten years back', async () => {
    const phone = await phoneWith(1);
    await backUpNow(phone);
    vi.setSystemTime(Date.now() - 3650 * 24 * HOUR);
    await addOne(phone);
    await goToBackground(phone, 0);
    expect(await inCloud(phone)).toBe(2);
  });

  it.each([
    [100, 20, false],
    [100, 21, true],
    [12, 9, false],
    [12, 10, true],
  ])('of %i records, with %i deleted, asks first: %s', async (records, deleted, asks) => {
    const phone = await phoneWith(0);
    const ids = await addTransactions(phone.book, records);
    await backUpNow(phone);
    await phone.book.write(setDeleted, 'transactions', ids.slice(0, deleted), true);
    await goToBackground(phone);
    expect(await inCloud(phone)).toBe(asks ? records : records - deleted);
    const confirm = vi.fn(async () => true);
    await backUp(phone, confirm, unwatched);
    expect([confirm.mock.calls.length, await inCloud(phone)]).toEqual([+asks, records - deleted]);
  });

  it.each([
    ['a restore from a file', async (phone) => signIn(await restoredFrom(phone.book))],
    [
      'the account was deleted',
      async ({ book, token }) => {
        await backUpNow({ book, backend, token });
        await backend.deleteAccount(token);
        await book.write(noteAccountDeleted);
        return signIn(book);
      },
    ],
  ])('is not paused in an account that has no backup, after %s', async (_what, act) => {
    const phone = await act(await phoneWith(2));
    expect(await inspectCloud(phone)).toMatchObject({ stored: null, suspended: false });
    await goToBackground(phone);
    expect(await inCloud(phone)).toBe(2);
  });

  it('knows its own backup when the app was closed before the answer came', async () => {
    const phone = await phoneWith(1);
    const putBackup = (...args) =>
      backend.putBackup(...args).then(() => Promise.reject(new BackendFailure('unavailable')));
    await expect(backUpNow({ ...phone, backend: { ...backend, putBackup } })).rejects.toThrow();
    await addOne(phone);
    await goToBackground(phone);
    expect(await inCloud(phone)).toBe(2);
  });
});

describe('backing up', () => {
  it.each(['offline', 401, 500])('keeps the book and the last backup on a fault: %s', async (fault) => {
    const phone = await phoneWith(1);
    await backUpNow(phone);
    await phone.book.write(addEveryRecord);
    const before = await contentsOf(phone.book);
    await expect(duringUpload(phone, async () => (backend.fault = fault))).rejects.toThrow(BackendFailure);
    backend.fault = null;
    expect(await contentsOf(phone.book)).toEqual(before);
    expect(await inCloud(phone)).toBe(1);
    expect(await stateOf(phone)).toMatchObject({ backupFailed: true });
  });

  it('does not replace a backup that arrived while this one was on its way', async () => {
    const [phone, other] = [await phoneWith(1), await phoneWith(9)];
    await expect(duringUpload(phone, () => backUpNow(other))).rejects.toMatchObject({ kind: 'conflict' });
    expect(await inCloud(phone)).toBe(9);
  });

  it('holds the book as it was at one instant, while saves go on', async () => {
    const phone = await phoneWith(1200);
    await backUpNow(phone, async (done) => void (done > 0 && done < 0.6 && (await addOne(phone))));
    expect(await inCloud(phone)).toBe(1200);
    expect((await rowsOf(phone, 'transactions')).length).toBeGreaterThan(1200);
  });
});

it('with no log to read from, as in a browser, saves go on and the backup is still of one instant', async () => {
  const book = await startedBook();
  await addTransactions(book, 600);
  let saves = 0;
  const { bytes, summary } = await packBook(book, async (done) => {
    if (done > 0.5 && saves++ === 0) await addOne({ book });
  });
  expect(JSON.parse(gunzipSync(bytes)).tables.transactions).toHaveLength(601);
  expect(summary.records).toBe(601);
});

describe('deleted records', () => {
  it('are in no backup file, and leave no trace on the phone once a backup has cleared them', async () => {
    const phone = await phoneWith(0);
    const doomed = [];
    await phone.book.write(async (db) => {
      for (let index = 0; index < 400; index++) {
        const [mark, padding] = [index % 7 === 0 ? 'secret' : 'plain', 'x'.repeat((index * 37) % 200)];
        const id = await addRecord(
          db,
          'customers',
          customerDraft({ name: `${mark} ${index}`, note: padding }),
        );
        await addRecord(db, 'ledgerEntries', entryDraft(id, { description: `${padding} ${mark}` }));
        if (mark === 'secret') doomed.push(id);
      }
    });
    await phone.book.write(deleteRecords, 'customers', doomed);
    expect(gunzipSync((await packBook(phone.book, unwatched)).bytes).includes('secret')).toBe(false);
    expect(rawContents(phone.book)).toContain('secret');
    await backUpNow(phone);
    expect(rawContents(phone.book).includes('secret')).toBe(false);
  });

  it('stay soft-deleted until the next backup when deleted during an upload', async () => {
    const phone = await phoneWith(0);
    const [early, late] = [await addOne(phone), await addOne(phone)];
    await phone.book.write(setDeleted, 'transactions', [early], true);
    await duringUpload(phone, () => phone.book.write(setDeleted, 'transactions', [late], true));
    expect(await rowsOf(phone, 'transactions')).toMatchObject([{ id: late, deleted: true }]);
    await backUpNow(phone);
    expect(await rowsOf(phone, 'transactions')).toEqual([]);
  });

  it.each([false, true])('are kept when changed during the upload (deleted again: %s)', async (deleted) => {
    const phone = await phoneWith(0);
    const id = await addOne(phone);
    await phone.book.write(setDeleted, 'transactions', [id], true);
    await duringUpload(phone, () => {
      vi.advanceTimersByTime(1);
      return phone.book.write(setDeleted, 'transactions', [id], deleted);
    });
    expect(await rowsOf(phone, 'transactions')).toMatchObject([{ id, deleted }]);
  });

  it("go with a customer's entries and edits, while a project that a transaction names stays", async () => {
    const phone = await phoneWith(0);
    await phone.book.write(async (db) => {
      const customerId = await addRecord(db, 'customers', customerDraft());
      const entryId = await addRecord(db, 'ledgerEntries', entryDraft(customerId));
      await addRecord(db, 'ledgerEdits', { ...entryDraft(customerId), entryId });
      const project = { name: 'Used', client: null, status: 'active', currency: 'USD' } as const;
      const projectId = await addRecord(db, 'projects', project);
      const unused = await addRecord(db, 'projects', { ...project, name: 'Unused' });
      await addRecord(db, 'transactions', transactionDraft({ projectId }));
      await setDeleted(db, 'ledgerEntries', [entryId], true);
      await setDeleted(db, 'customers', [customerId], true);
      await setDeleted(db, 'projects', [projectId, unused], true);
    });
    await backUpNow(phone);
    expect(await contentsOf(phone.book)).toMatchObject({
      customers: [],
      ledgerEntries: [],
      ledgerEdits: [],
      projects: [{ name: 'Used' }],
      transactions: [{ deleted: false }],
    });
    expect(await contentsOf(await restoredFrom(phone.book))).toEqual(await contentsOf(phone.book));
    expect(await phone.book.read(wrongTotals)).toEqual([]);
  });
});

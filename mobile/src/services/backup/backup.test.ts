import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BackendFailure } from '#/api/backend';
import { noteSignIn, readBackupState } from '#/db/backup/state';
import { wrongTotals } from '#/db/derived';
import { addRecord, insertRecords, newRecord, setDeleted } from '#/db/records';
import { startBook } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { createMemoryBackend, credentialFor } from '#testing/memoryBackend';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { backUp, backUpIfDue, inspectCloud, packBook } from './backup';
import { fromCloud, fromFile, fromKeptBook, restore, wipe } from './restore';

const HOUR = 60 * 60_000;
let backend;

async function signIn(book, name = 'owner') {
  const { token, ...account } = await backend.signIn(credentialFor(name));
  await book.write(noteSignIn, account);
  return { book, backend, token };
}

async function phoneWith(records) {
  const book = await startedBook();
  const made = Array.from({ length: records }, () => newRecord('transactions', transactionDraft()));
  await book.write(insertRecords, 'transactions', made);
  return signIn(book);
}

const addOne = ({ book }) => book.write(addRecord, 'transactions', transactionDraft());
const backUpNow = (phone, progress = unwatched) => backUp(phone, async () => true, progress);
const inCloud = async ({ token }) => (await backend.describeBackup(token))?.records;
const stateOf = ({ book }) => book.read(readBackupState);
const rowsOf = async ({ book }, kind) => (await contentsOf(book))[kind];
const restoreCloud = async (phone) => restore(phone.book, await fromCloud(phone, unwatched), unwatched);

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
    await goToBackground(old);
    expect(await inCloud(old)).toBe(7);
    expect(await stateOf(old)).toMatchObject({ backupSuspended: true });
  });

  it.each([
    ['undoing a restore', async ({ book }) => restore(book, await fromKeptBook(book, unwatched), unwatched)],
    [
      'restoring from a file',
      async ({ book }) => {
        const { bytes } = await packBook(await startedBook(), unwatched);
        await restore(book, await fromFile(book, bytes, unwatched), unwatched);
      },
    ],
    ['wiping', ({ book }) => wipe(book).then(() => book.write(startBook, TEST_SETTINGS))],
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
    await goToBackground(other);
    expect(await inCloud(other)).toBeUndefined();
    expect(await stateOf(other)).toMatchObject({ lastBackupAt: null, backupSuspended: true });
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
    await backUpNow(phone, async (done) => void (done < 0.6 && (await addOne(phone))));
    expect(await inCloud(phone)).toBe(1200);
    expect((await rowsOf(phone, 'transactions')).length).toBeGreaterThan(1200);
  });
});

describe('deleted records', () => {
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
    expect(await phone.book.read(wrongTotals)).toEqual([]);
  });
});

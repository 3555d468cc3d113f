import { openBook, type Db } from '#/db/book';
import { countChange, restartUnsaved } from '#/db/changes';
import { DATABASE_VERSION } from '#/db/migrations';
import { keptBook } from '#/db/schema/keptBook';
import { device } from '#/db/schema/settings';
import { readDeviceValues, readSettings, writeDeviceValues } from '#/db/settings';
import { lastReceiptNumber } from '#/db/shop/numbers';
import { now } from '#/lib/time/clock';
import { deleteAllCopies } from './copies';
import { readEssentials } from './essentials';
import type { Shelf } from './shelf';
import { clearFreeSlots, readSlots, writeSlots, type KeptFile } from './slots';
import { OTHER_BOOK, readBackupState, writeBackupState, type BackupState } from './state';
import { summarizeBook, type BookSummary } from './summary';

/** The book that the last restore replaced. Before database 7 that was a snapshot inside the book, not a `database`. */
export type KeptBook = KeptFile | { database?: undefined; summary: BookSummary };

export async function findKeptBook(shelf: Shelf): Promise<KeptBook | null> {
  const { kept } = await readSlots(shelf.storage);
  if (kept) return kept;
  const summary = (await shelf.read(readBackupState).catch(() => null))?.keptBook;
  return summary ? { summary } : null;
}

async function dropKeptSnapshot(db: Db): Promise<void> {
  await db.delete(keptBook);
  await writeBackupState(db, { keptBook: null });
}

/** Sign-in, the app lock and the like, from the book if it can still be read. */
async function deviceValuesOf(shelf: Shelf): Promise<Partial<BackupState & { appLock: boolean }>> {
  const { appLock = false, account = null } = await readEssentials(shelf.storage);
  return shelf.read(readDeviceValues).catch(() => ({ appLock, account }));
}

/** Undefined for a book that nobody has begun. */
async function summaryToKeep(db: Db): Promise<BookSummary | undefined> {
  const summary = await summarizeBook(db);
  return summary.records > 0 || (await readSettings(db)) ? summary : undefined;
}

/**
 * Puts the book in `database` in use, and keeps the file that was. `settle` writes what the device should know
 * of the new book. A kill at any moment leaves one book or the other in use, whole.
 */
export async function swapIn(shelf: Shelf, database: string, settle: (db: Db) => Promise<void>) {
  const { storage } = shelf;
  const values = await deviceValuesOf(shelf);
  const numbered = await shelf.read(lastReceiptNumber).then(
    (lastReceipt) => ({ lastReceipt }),
    () => ({}),
  );
  const incoming = await openBook(await storage.connect(database));
  await incoming
    .write(async (db) => {
      await db.delete(device);
      await writeDeviceValues(db, { ...values, ...numbered, ...OTHER_BOOK });
      await dropKeptSnapshot(db);
      await restartUnsaved(db, null);
      await countChange(db);
      await settle(db);
    })
    .finally(incoming.close);

  const summary = await shelf.read(summaryToKeep).catch(() => null);
  await shelf.whileClosed(async () => {
    const { current, kept } = await readSlots(storage);
    const stillKept = kept?.database === database ? null : kept;
    const keeps = summary === undefined ? stillKept : { database: current, summary };
    await writeSlots(storage, { current: database, kept: keeps });
  });
  // A first write has SQLite sync the folder, so the swap survives a dead battery before anything is deleted.
  await shelf.write(writeDeviceValues, { swappedAt: now() }).catch(() => undefined);
  await clearFreeSlots(storage);
}

async function deleteKeptFile({ storage }: Shelf): Promise<void> {
  const { current, kept } = await readSlots(storage);
  if (kept) await writeSlots(storage, { current, kept: null });
  await clearFreeSlots(storage);
}

export async function eraseKeptBook(shelf: Shelf): Promise<void> {
  await deleteKeptFile(shelf);
  await shelf.write(dropKeptSnapshot);
  await shelf.read(emptyLog);
}

/** What was overwritten stays readable in SQLite's log until this. Not in a transaction. */
export const emptyLog = (db: Db): Promise<void> => db.exec('PRAGMA wal_checkpoint(TRUNCATE)');

/** Leaves only the lock, the sign-in, and the note that the empty book must not be backed up unasked. */
export async function eraseEverything(shelf: Shelf): Promise<void> {
  const { storage } = shelf;
  const { appLock = false, account = null, firstBackupAgreed = false } = await deviceValuesOf(shelf);
  await deleteAllCopies(storage, DATABASE_VERSION);
  await deleteKeptFile(shelf);
  await shelf.whileClosed(async () => storage.deleteDatabase((await readSlots(storage)).current));
  await shelf.write(writeDeviceValues, { appLock, account, firstBackupAgreed, backupSuspended: true });
}

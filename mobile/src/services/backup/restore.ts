import type { BackupInfo } from '@ledger/shared';
import type { Copy } from '#/db/backup/copies';
import type { Essentials } from '#/db/backup/essentials';
import type { Shelf } from '#/db/backup/shelf';
import { buildFromDatabase, buildFromSnapshot, keptSnapshot } from '#/db/backup/snapshot/build';
import { noteFileSaved, noteInStep, noteSignIn, readBackupState } from '#/db/backup/state';
import type { BookSummary } from '#/db/backup/summary';
import { findKeptBook, swapIn } from '#/db/backup/swap';
import { changeCount } from '#/db/changes';
import { writeDeviceValues } from '#/db/settings';
import { gunzipText } from '#/lib/backup/gzip';
import { stepOf, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { now } from '#/lib/time/clock';
import type { Cloud } from '#/stores/session';

/** A book in a database of its own, ready to take this one's place. */
export interface Replacement {
  database: string;
  /** Null for a kept file that could not be read. */
  summary: BookSummary | null;
  /** Where it also exists off this phone: as the account's backup, or in a file. */
  source?: BackupInfo | 'file';
}

const unpack = ({ storage }: Shelf, bytes: Uint8Array, progress: Progress) =>
  buildFromSnapshot(storage, (take) => gunzipText(bytes, take, stepOf(progress, 0, 0.8)));

export async function fromFile(shelf: Shelf, bytes: Uint8Array, progress: Progress): Promise<Replacement> {
  return { ...(await unpack(shelf, bytes, progress)), source: 'file' };
}

export async function fromCloud({ book, backend, token }: Cloud, progress: Progress) {
  const backup = await backend.getBackup(token, stepOf(progress, 0, 0.4));
  if (!backup) throw new Refusal('backup.none');
  return { ...(await unpack(book, backup.bytes, stepOf(progress, 0.4, 1))), source: backup.info };
}

export async function fromCopy(shelf: Shelf, copy: Copy, progress: Progress): Promise<Replacement> {
  const built = copy.database
    ? await buildFromDatabase(shelf.storage, copy.database)
    : await unpack(shelf, await shelf.storage.readFile(copy.file), progress);
  return { ...built, summary: copy.summary };
}

export async function fromKeptBook(shelf: Shelf): Promise<Replacement> {
  const kept = await findKeptBook(shelf);
  if (!kept) throw new Refusal('error.recordGone');
  const { database = (await buildFromSnapshot(shelf.storage, keptSnapshot(shelf))).database } = kept;
  return { database, summary: kept.summary };
}

/** `known` is what the running app holds, which a damaged book may have lost or never stored. */
export function restore(
  shelf: Shelf,
  { database, source }: Replacement,
  known: Partial<Essentials> = {},
): Promise<void> {
  const { account, appLock } = known;
  return swapIn(shelf, database, async (db) => {
    if (appLock) await writeDeviceValues(db, { appLock });
    if (account && (await readBackupState(db)).account?.userId !== account.userId)
      await noteSignIn(db, account);
    if (source === 'file') await noteFileSaved(db, await changeCount(db), now());
    else if (source) await noteInStep(db, source, await changeCount(db));
  });
}

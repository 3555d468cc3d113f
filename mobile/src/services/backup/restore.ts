import type { BackupInfo } from '@ledger/shared';
import { listReferences } from '#/db/backup/snapshot/kinds';
import { snapshotOfParts, unpackSnapshot, type Snapshot } from '#/db/backup/snapshot/read';
import { readKeptBook, scrubFile, swapBook, wipeBook } from '#/db/backup/snapshot/swap';
import { noteInStep, readBackupState, writeBackupState } from '#/db/backup/state';
import { stepOf, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import type { Cloud, OpenBook } from '#/stores/session';

/** A whole, checked book that is ready to take this one's place. */
export interface Replacement {
  snapshot: Snapshot;
  /** Set when it is the account's cloud backup. */
  stored?: BackupInfo;
}

export async function fromFile(book: OpenBook, bytes: Uint8Array, progress: Progress): Promise<Replacement> {
  return { snapshot: await unpackSnapshot(bytes, await book.read(listReferences), progress) };
}

export async function fromCloud({ book, backend, token }: Cloud, progress: Progress): Promise<Replacement> {
  const backup = await backend.getBackup(token, stepOf(progress, 0, 0.4));
  if (!backup) throw new Refusal('backup.none');
  return { ...(await fromFile(book, backup.bytes, stepOf(progress, 0.4, 1))), stored: backup.info };
}

export async function fromKeptBook(book: OpenBook, progress: Progress): Promise<Replacement> {
  const { keptBook } = await book.read(readBackupState);
  const parts = await book.read(readKeptBook);
  const snapshot = await snapshotOfParts(parts, await book.read(listReferences), progress);
  return { snapshot: { ...snapshot, summary: keptBook ?? snapshot.summary } };
}

export function restore(book: OpenBook, { snapshot, stored }: Replacement, progress: Progress) {
  return book.write(async (db) => {
    await swapBook(db, snapshot, progress);
    if (stored) await noteInStep(db, stored);
    else await writeBackupState(db, { backupSuspended: true });
  });
}

export async function wipe(book: OpenBook): Promise<void> {
  await book.write(wipeBook);
  await book.read(scrubFile);
}

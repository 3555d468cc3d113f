import type { BackupInfo } from '@ledger/shared';
import { strToU8 } from 'fflate';
import { listDeletions, purgeDeletions } from '#/db/backup/snapshot/purge';
import { checkSize, withinLimit } from '#/db/backup/snapshot/size';
import { writeSnapshot } from '#/db/backup/snapshot/write';
import { noteInStep, readBackupState, writeBackupState } from '#/db/backup/state';
import { readSettings } from '#/db/settings';
import { gzip } from '#/lib/backup/gzip';
import { stepOf, type Progress } from '#/lib/progress';
import { now } from '#/lib/time/clock';
import type { Cloud, OpenBook } from '#/stores/session';

const DAY_MS = 24 * 60 * 60_000;
/** One missed day is ordinary: the app may not have been opened. */
const OVERDUE_MS = 2 * DAY_MS;

export const isOverdue = (lastBackupAt: number): boolean => now() - lastBackupAt > OVERDUE_MS;

/** The book as a backup file, and the deletions that this file holds. */
export async function packBook(book: OpenBook, progress: Progress) {
  const parts: Uint8Array[] = [];
  const take = withinLimit((part) => parts.push(part));
  // Packing is the slow step, so it waits until the book is free for saves again.
  const { header, deletions } = await book.write(async (db) => ({
    header: await writeSnapshot(db, (part) => take(strToU8(part))),
    deletions: await listDeletions(db),
  }));
  const bytes = await gzip(parts, progress);
  checkSize(bytes.length, 'compressed');
  return { bytes, header, deletions };
}

/** Finds what the cloud holds. A backup that this device neither wrote nor restored suspends automatic backup. */
export async function inspectCloud({ book, backend, token }: Cloud) {
  const stored = await backend.describeBackup(token);
  return book.write(async (db) => {
    const state = await readBackupState(db);
    const unknown = stored !== null && stored.etag !== state.backupEtag;
    const foreign =
      unknown && !(stored.deviceId === state.deviceId && stored.createdAt === state.unansweredBackup);
    if (foreign) await writeBackupState(db, { backupSuspended: true });
    else if (unknown) {
      const answer = { backupEtag: stored.etag, lastBackupAt: stored.createdAt, backupFailed: false };
      await writeBackupState(db, answer);
    }
    return { stored, foreign, suspended: foreign || state.backupSuspended };
  });
}

/** Replaces exactly the `stored` backup: if the cloud's has changed since, it fails with a conflict. */
async function upload({ book, backend, token }: Cloud, stored: BackupInfo | null, progress: Progress) {
  const { bytes, header, deletions } = await packBook(book, stepOf(progress, 0, 0.6));
  await book.write(writeBackupState, { unansweredBackup: header.createdAt });
  const onProgress = stepOf(progress, 0.6, 1);
  const info = await backend.putBackup(token, { bytes, replaces: stored?.etag ?? null, onProgress });
  await book.write(async (db) => {
    await purgeDeletions(db, deletions);
    await noteInStep(db, info);
  });
}

/** While backup is suspended, it goes ahead only if `confirm` agrees. Returns whether it did. */
export async function backUp(
  cloud: Cloud,
  confirm: (stored: BackupInfo | null) => Promise<boolean>,
  progress: Progress,
): Promise<boolean> {
  try {
    const { stored, suspended } = await inspectCloud(cloud);
    if (suspended && !(await confirm(stored))) return false;
    await upload(cloud, stored, progress);
    return true;
  } catch (error) {
    await cloud.book.write(writeBackupState, { backupFailed: true });
    throw error;
  }
}

/** The automatic backup: at most once a day, and never where the user would have to be asked. */
export async function backUpIfDue(cloud: Cloud, progress: Progress): Promise<void> {
  const { lastBackupAt, backupSuspended } = await cloud.book.read(readBackupState);
  // Either way round, so that a clock which once ran ahead cannot put backups off.
  const recent = lastBackupAt !== null && Math.abs(now() - lastBackupAt) < DAY_MS;
  if (recent || backupSuspended || !(await cloud.book.read(readSettings))) return;
  await backUp(cloud, async () => false, progress);
}

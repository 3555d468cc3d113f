import type { BackupInfo } from '@ledger/shared';
import { packChecked, type Packed } from '#/db/backup/snapshot/pack';
import { purgeDeletions } from '#/db/backup/snapshot/purge';
import { isForeign, noteCloud, noteInStep, readBackupState, writeBackupState } from '#/db/backup/state';
import { emptyLog } from '#/db/backup/swap';
import type { Book, Query } from '#/db/book';
import { changeCount } from '#/db/changes';
import { isDiskFull } from '#/db/failures';
import { readSettings } from '#/db/settings';
import { DAY_MS, isRecent } from '#/lib/backup/age';
import { lostMany } from '#/lib/backup/loss';
import { stepOf, type Progress } from '#/lib/progress';
import type { Cloud } from '#/stores/session';

/** Checks the book and packs it, while saves go on. A damaged book is refused. */
export const packBook = (book: Book, progress: Progress): Promise<Packed> =>
  book.view((db) => packChecked(db, progress));

/** Bookkeeping, which a full disk must not turn into a failed backup: that is when one is most needed. */
export async function note<Args extends unknown[]>(book: Book, write: Query<Args, void>, ...args: Args) {
  await book.write(write, ...args).catch((error: unknown) => isDiskFull(error) || Promise.reject(error));
}

/** Finds what the cloud holds. A backup that this device neither wrote nor restored suspends automatic backup. */
export async function inspectCloud({ book, backend, token }: Cloud) {
  const stored = await backend.describeBackup(token);
  await note(book, noteCloud, stored);
  const state = await book.read(readBackupState);
  const foreign = isForeign(stored, state);
  const unchanged =
    stored?.etag === state.backupEtag && state.cloudChanges === (await book.read(changeCount));
  return { stored, foreign, unchanged, suspended: foreign || state.backupSuspended };
}

/** Replaces exactly the `stored` backup: if the cloud's has changed since, it fails with a conflict. */
async function upload(cloud: Cloud, stored: BackupInfo | null, packed: Packed, progress: Progress) {
  const { book, backend, token } = cloud;
  // Until it is known to have arrived, since the app may be stopped halfway.
  await note(book, writeBackupState, { backupFailed: true });
  // An upload cannot wait for the screen, or give way to another job.
  const onProgress = (done: number) => void progress(done).catch(() => undefined);
  const replaces = stored?.etag ?? null;
  const info = await backend.putBackup(token, { bytes: packed.bytes, replaces, onProgress });
  await note(book, noteInStep, info, packed.changes);
  await note(book, purgeDeletions, packed.deletions);
  await book.read(emptyLog).catch(() => undefined);
}

type Confirm = (stored: BackupInfo | null) => Promise<boolean>;
type Pack = (progress: Progress) => Promise<Packed>;

async function replaceBackup(cloud: Cloud, confirm: Confirm, progress: Progress, pack: Pack) {
  const { stored, suspended, unchanged } = await inspectCloud(cloud);
  if (unchanged && !suspended) {
    await note(cloud.book, writeBackupState, { backupFailed: false });
    return true;
  }
  if (suspended && !(await confirm(stored))) return false;
  const packed = await pack(stepOf(progress, 0, 0.6));
  if (!suspended && stored && lostMany(stored.records, packed.summary.records)) {
    await note(cloud.book, writeBackupState, { backupSuspended: true });
    if (!(await confirm(stored))) return false;
  }
  await upload(cloud, stored, packed, stepOf(progress, 0.6, 1));
  return true;
}

/**
 * While backup is suspended, or the book has lost many records, it goes ahead only if `confirm` agrees.
 * Returns whether the cloud now holds this book.
 */
export async function backUp(
  cloud: Cloud,
  confirm: Confirm,
  progress: Progress,
  pack: Pack = (step) => packBook(cloud.book, step),
): Promise<boolean> {
  try {
    return await replaceBackup(cloud, confirm, progress, pack);
  } catch (error) {
    await cloud.book.write(writeBackupState, { backupFailed: true }).catch(() => undefined);
    throw error;
  }
}

/** The automatic backup: at most once a day, and never where the user would have to be asked. */
export async function backUpIfDue(cloud: Cloud, progress: Progress, pack?: Pack): Promise<void> {
  const { book } = cloud;
  const { lastBackupAt, backupSuspended, cloudChanges } = await book.read(readBackupState);
  if (isRecent(lastBackupAt, DAY_MS) || backupSuspended || !(await book.read(readSettings))) return;
  if (cloudChanges !== (await book.read(changeCount))) await backUp(cloud, async () => false, progress, pack);
}

import type { BackupInfo, Session } from '@ledger/shared';
import { v7 as uuid } from 'uuid';
import type { Db } from '#/db/book';
import { changeCount, restartUnsaved } from '#/db/changes';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import type { BookSummary } from './summary';

export type Account = Omit<Session, 'token'>;

/** What this device knows about sign-in and backup. None of it is backed up. */
export interface BackupState {
  /** New at each sign-in, so that a phone cloned from this one does not pass for it. */
  deviceId: string | null;
  /** The last account signed in to. It outlives a sign-out, so that a change of account is noticed. */
  account: Account | null;
  /** Of the cloud backup that this device last wrote or restored: the only one that it replaces unasked. */
  backupEtag: string | null;
  lastBackupAt: number | null;
  /** The account's backup when last seen, whichever phone made it. */
  cloud: BookSummary | null;
  /** The book's count of changes that the cloud's backup holds, and that the last saved file does. */
  cloudChanges: number | null;
  fileChanges: number | null;
  lastCopy: { changes: number; at: number } | null;
  /** No automatic backup until the user has chosen between this book and the cloud's. */
  backupSuspended: boolean;
  /** False when the book came from another account, to which this one's first backup could be a leak. */
  firstBackupAgreed: boolean;
  backupFailed: boolean;
  warningPutOffAt: number | null;
  /** Of the snapshot in `kept_book`, which only versions before database 7 wrote. */
  keptBook: BookSummary | null;
}

const NO_CLOUD = { backupEtag: null, lastBackupAt: null, cloud: null, cloudChanges: null };

/** What no longer holds once another book has taken this one's place. */
export const OTHER_BOOK = { cloudChanges: null, fileChanges: null, lastCopy: null, backupSuspended: true };

const NEW_DEVICE: BackupState = {
  ...NO_CLOUD,
  ...OTHER_BOOK,
  deviceId: null,
  account: null,
  backupSuspended: false,
  firstBackupAgreed: false,
  backupFailed: false,
  warningPutOffAt: null,
  keptBook: null,
};

export async function readBackupState(db: Db): Promise<BackupState> {
  return { ...NEW_DEVICE, ...(await readDeviceValues<BackupState>(db)) };
}

export const writeBackupState = (db: Db, changes: Partial<BackupState>): Promise<void> =>
  writeDeviceValues(db, changes);

export const summaryOf = ({ createdAt, records }: BackupInfo): BookSummary => ({ at: createdAt, records });

/** A backup that was made `at` this time now holds the book's first `changes`. */
async function noteSaved(db: Db, changes: number, at: number): Promise<void> {
  await restartUnsaved(db, changes === (await changeCount(db)) ? null : at);
}

export async function noteFileSaved(db: Db, changes: number, at: number): Promise<void> {
  await writeBackupState(db, { fileChanges: changes });
  await noteSaved(db, changes, at);
}

/** The cloud's backup is this book after `changes`; null if that is not known. */
export async function noteInStep(db: Db, backup: BackupInfo, changes: number | null): Promise<void> {
  await writeBackupState(db, {
    backupEtag: backup.etag,
    lastBackupAt: backup.createdAt,
    cloud: summaryOf(backup),
    cloudChanges: changes,
    firstBackupAgreed: true,
    backupFailed: false,
  });
  if (changes === null) return;
  await writeBackupState(db, { backupSuspended: false });
  await noteSaved(db, changes, backup.createdAt);
}

/** A backup of this device's own making counts as known, even if the answer to its upload never came. */
export const isForeign = (stored: BackupInfo | null, state: BackupState): boolean =>
  stored !== null && stored.etag !== state.backupEtag && stored.deviceId !== state.deviceId;

/** Takes in what the cloud was found to hold. */
export async function noteCloud(db: Db, stored: BackupInfo | null): Promise<void> {
  const state = await readBackupState(db);
  if (!stored) {
    const backupSuspended = state.backupSuspended && !state.firstBackupAgreed;
    return writeBackupState(db, { ...NO_CLOUD, backupSuspended });
  }
  await writeBackupState(db, { cloud: summaryOf(stored) });
  if (isForeign(stored, state)) await writeBackupState(db, { cloudChanges: null, backupSuspended: true });
  else if (stored.etag !== state.backupEtag) await noteInStep(db, stored, null);
}

/** A book that belonged to one account is not sent to another unasked. */
export async function noteSignIn(db: Db, account: Account): Promise<void> {
  const before = (await readBackupState(db)).account;
  if (!before) await writeBackupState(db, { firstBackupAgreed: true });
  else if (before.userId !== account.userId) {
    const paused = { backupSuspended: true, firstBackupAgreed: false, backupFailed: false };
    await writeBackupState(db, { ...NO_CLOUD, ...paused });
  }
  await writeBackupState(db, { account, deviceId: uuid() });
}

/** The user's id stays, for `noteSignIn`; the address need not. */
export async function noteSignOut(db: Db): Promise<void> {
  const { account } = await readBackupState(db);
  await writeBackupState(db, { account: account && { ...account, email: null }, backupFailed: false });
}

export const noteAccountDeleted = (db: Db): Promise<void> =>
  writeBackupState(db, { ...NO_CLOUD, account: null, backupFailed: false });

import type { Session } from '@ledger/shared';
import { v7 as uuid } from 'uuid';
import type { Db } from '#/db/book';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import type { BookSummary } from './snapshot/kinds';

export type Account = Omit<Session, 'token'>;

/** What this device knows about sign-in and backup. None of it is backed up. */
export interface BackupState {
  deviceId: string | null;
  /** The last account signed in to. It outlives a sign-out, so that a change of account is noticed. */
  account: Account | null;
  /** Of the cloud backup that this device last wrote or restored: the only one that it replaces unasked. */
  backupEtag: string | null;
  lastBackupAt: number | null;
  /** The `createdAt` of an upload whose answer never came, and which may have been stored all the same. */
  unansweredBackup: number | null;
  /** No automatic backup until the user has chosen between this book and the cloud's. */
  backupSuspended: boolean;
  backupFailed: boolean;
  /** The book that the last restore replaced. An undo is a restore too, so it loses nothing either. */
  keptBook: BookSummary | null;
}

const NEW_DEVICE: BackupState = {
  deviceId: null,
  account: null,
  backupEtag: null,
  lastBackupAt: null,
  unansweredBackup: null,
  backupSuspended: false,
  backupFailed: false,
  keptBook: null,
};

export async function readBackupState(db: Db): Promise<BackupState> {
  return { ...NEW_DEVICE, ...(await readDeviceValues<BackupState>(db)) };
}

export const writeBackupState = (db: Db, changes: Partial<BackupState>): Promise<void> =>
  writeDeviceValues(db, changes);

/** Made when first asked for. */
export async function deviceId(db: Db): Promise<string> {
  const known = (await readBackupState(db)).deviceId;
  if (known) return known;
  const made = uuid();
  await writeBackupState(db, { deviceId: made });
  return made;
}

/** This book and the cloud's backup are now the same one. */
export const noteInStep = (db: Db, backup: { etag: string; createdAt: number }): Promise<void> =>
  writeBackupState(db, {
    backupEtag: backup.etag,
    lastBackupAt: backup.createdAt,
    unansweredBackup: null,
    backupSuspended: false,
    backupFailed: false,
  });

/** A book that belonged to one account is not sent to another unasked. */
export async function noteSignIn(db: Db, account: Account): Promise<void> {
  const before = (await readBackupState(db)).account;
  if (before && before.userId !== account.userId) {
    const { backupEtag, lastBackupAt, unansweredBackup, backupFailed } = NEW_DEVICE;
    const forgotten = { backupEtag, lastBackupAt, unansweredBackup, backupFailed };
    await writeBackupState(db, { ...forgotten, backupSuspended: true });
  }
  await writeBackupState(db, { account });
}

/** The user's id stays, for `noteSignIn`; the address need not. */
export async function noteSignOut(db: Db): Promise<void> {
  const { account } = await readBackupState(db);
  await writeBackupState(db, { account: account && { ...account, email: null }, backupFailed: false });
}

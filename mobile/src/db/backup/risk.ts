import type { Db } from '#/db/book';
import { readChanges } from '#/db/changes';
import { lostMany } from '#/lib/backup/loss';
import { DAY_MS, isRecent } from '#/lib/backup/age';
import { readBackupState } from './state';
import { summarizeBook } from './summary';

const GRACE_MS = 3 * DAY_MS;
const PUT_OFF_MS = 7 * DAY_MS;
const MANY_RECORDS = 20;

/** Never backed up; changes that are days old and in no backup; far fewer records than the paused backup. */
export type Risk = 'never' | 'behind' | 'shrunk';

export async function riskOf(db: Db, signedIn: boolean): Promise<Risk | null> {
  const [state, changes] = [await readBackupState(db), await readChanges(db)];
  if ([state.cloudChanges, state.fileChanges].includes(changes.count)) return null;
  // The daily backup is about to see to it.
  if (signedIn && !state.backupSuspended && !state.backupFailed) return null;
  const { records } = await summarizeBook(db);
  if (signedIn && state.backupSuspended && lostMany(state.cloud?.records ?? 0, records)) return 'shrunk';

  const isOld = !isRecent(changes.unsavedSince ?? state.lastBackupAt, GRACE_MS);
  if (state.lastBackupAt !== null || state.fileChanges !== null) return isOld ? 'behind' : null;
  return records >= MANY_RECORDS || (records > 0 && isOld) ? 'never' : null;
}

/** `today` only makes a screen ask again when the day changes. */
export async function riskToShow(db: Db, signedIn: boolean, _today: string): Promise<Risk | null> {
  return isRecent((await readBackupState(db)).warningPutOffAt, PUT_OFF_MS) ? null : riskOf(db, signedIn);
}

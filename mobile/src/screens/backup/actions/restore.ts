import { SCHEMA_VERSION, type BackupInfo, type Session } from '@ledger/shared';
import type { Copy } from '#/db/backup/copies';
import { clearFreeSlots } from '#/db/backup/slots';
import { noteCloud, summaryOf } from '#/db/backup/state';
import { changeCount } from '#/db/changes';
import { say } from '#/hooks/job';
import type { MessageKey } from '#/i18n';
import { checkSize } from '#/lib/backup/size';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { pickFile } from '#/platform/files/files';
import { currentEssentials } from '#/services/backup/automatic';
import { inspectCloud } from '#/services/backup/backup';
import * as restoring from '#/services/backup/restore';
import { shelf } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { cloudOf } from '#/stores/session';
import { settingsStore } from '#/stores/settings';
import { backUpNow } from './backUp';
import { showNewBook } from './newBook';
import { askToRestore } from './questions';
import { currentSession, signIn } from './session';

type Replacement = restoring.Replacement;

/** A book that was built and then turned down does not stay on the phone. */
async function replaceIf(replacement: Replacement, agrees: () => Promise<boolean>): Promise<void> {
  try {
    if (!(await agrees())) return;
    await withProgress('restore.working', () => restoring.restore(shelf, replacement, currentEssentials()));
    await showNewBook();
    say('restore.done');
  } finally {
    await clearFreeSlots(shelf.storage);
  }
}

/** Asks before the download, which on a slow line is the long part. */
async function restoreStored(session: Session, stored: BackupInfo): Promise<void> {
  if (stored.schemaVersion > SCHEMA_VERSION) throw new Refusal('backup.newer');
  const ask = () => askToRestore('backup.cloud', summaryOf(stored));
  const changes = () => shelf.read(changeCount).catch(() => null);
  const shown = await changes();
  if (!(await ask())) return;
  const built = await withProgress('restore.working', (step) => restoring.fromCloud(cloudOf(session), step));
  await replaceIf(built, async () => {
    if (built.source.etag !== stored.etag) throw new Refusal('backup.changedMeanwhile');
    // The app stays usable during the download, and the answer did not cover what was changed in that time.
    return (await changes()) === shown || ask();
  });
}

export async function restoreFromCloud(): Promise<void> {
  const session = await currentSession();
  if (!session) return;
  const { backend, token } = cloudOf(session);
  const stored = await withProgress('account.connecting', () => backend.describeBackup(token));
  // The book may be too damaged to write to.
  await shelf.write(noteCloud, stored).catch(() => undefined);
  if (!stored) throw new Refusal('backup.none');
  await restoreStored(session, stored);
}

/** Returns whether the user signed in. */
export async function signInAndOfferRestore(): Promise<boolean> {
  const session = await signIn();
  if (!session) return false;
  const found = await withProgress('account.connecting', () => inspectCloud(cloudOf(session)));
  if (found.stored && found.foreign) await restoreStored(session, found.stored);
  if (found.stored) return true;
  say('backup.none');
  // The book came from another account, so it goes to this one only on her word.
  if (found.suspended && settingsStore.getState().started) await backUpNow();
  return true;
}

async function restoreLocal(source: MessageKey, build: (progress: Progress) => Promise<Replacement>) {
  const replacement = await withProgress('restore.checking', build);
  await replaceIf(replacement, () => askToRestore(source, replacement.summary));
}

export async function restoreFromFile(): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  checkSize(file.size, 'compressedBytes');
  await restoreLocal('backup.file', async (step) => restoring.fromFile(shelf, await file.bytes(), step));
}

export const restoreCopy = (copy: Copy): Promise<void> =>
  restoreLocal('restore.copy', (progress) => restoring.fromCopy(shelf, copy, progress));

export const restoreKeptBook = (): Promise<void> =>
  restoreLocal('restore.keptBook', () => restoring.fromKeptBook(shelf));

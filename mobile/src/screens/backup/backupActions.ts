import { SCHEMA_VERSION, type BackupInfo, type Session } from '@ledger/shared';
import { summarizeBook } from '#/db/backup/snapshot/kinds';
import { checkSize } from '#/db/backup/snapshot/size';
import { say } from '#/hooks/job';
import { currentLocale, type MessageKey } from '#/i18n';
import { safeFileName } from '#/lib/files/fileName';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { pickFile, saveFile, shareFile, type OutgoingFile } from '#/platform/files/files';
import { backUp, inspectCloud, packBook } from '#/services/backup/backup';
import { fromCloud, fromFile, fromKeptBook, restore, type Replacement } from '#/services/backup/restore';
import { withProgress } from '#/stores/job';
import { appBook, cloudOf, sessionStore } from '#/stores/session';
import { reloadSettings } from '#/stores/settings';
import { askToBackUp, askToRestore, summaryOf } from './questions';
import { signIn } from './sessionActions';

const currentSession = async () => sessionStore.getState().session ?? signIn();
const inspect = (session: Session) =>
  withProgress('account.connecting', () => inspectCloud(cloudOf(session)));

export async function backUpNow(): Promise<void> {
  const session = await currentSession();
  if (!session) return;
  const done = await withProgress('backup.working', (step) => backUp(cloudOf(session), askToBackUp, step));
  if (done) say('backup.done');
}

async function replaceBook(replacement: Replacement): Promise<void> {
  await withProgress('restore.working', (progress) => restore(appBook, replacement, progress));
  await reloadSettings();
  say('restore.done');
}

/** Asks before the download, which on a slow line is the long part. */
async function restoreStored(session: Session, stored: BackupInfo): Promise<void> {
  if (stored.schemaVersion > SCHEMA_VERSION) throw new Refusal('backup.newer');
  const ask = () => askToRestore('backup.cloud', summaryOf(stored));
  const shown = await appBook.read(summarizeBook);
  if (!(await ask())) return;
  const replacement = await withProgress('restore.working', (step) => fromCloud(cloudOf(session), step));
  if (replacement.stored?.etag !== stored.etag) throw new Refusal('backup.changedMeanwhile');
  // The app stays usable during the download, and the answer did not cover what was recorded in that time.
  const { at, records } = await appBook.read(summarizeBook);
  if ((at !== shown.at || records !== shown.records) && !(await ask())) return;
  await replaceBook(replacement);
}

export async function restoreFromCloud(): Promise<void> {
  const session = await currentSession();
  if (!session) return;
  const { stored } = await inspect(session);
  if (!stored) throw new Refusal('backup.none');
  await restoreStored(session, stored);
}

/** Returns whether the user signed in. */
export async function signInAndOfferRestore(): Promise<boolean> {
  const session = await signIn();
  if (!session) return false;
  const { stored, foreign } = await inspect(session);
  if (stored && foreign) await restoreStored(session, stored);
  return true;
}

async function restoreLocal(source: MessageKey, read: (progress: Progress) => Promise<Replacement>) {
  const replacement = await withProgress('restore.checking', read);
  if (!(await askToRestore(source, replacement.snapshot.summary))) return;
  await replaceBook(replacement);
}

export async function restoreFromFile(): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  checkSize(file.size, 'compressed');
  await restoreLocal('backup.file', async (progress) => fromFile(appBook, await file.bytes(), progress));
}

export const restoreKeptBook = (): Promise<void> =>
  restoreLocal('restore.keptBook', (progress) => fromKeptBook(appBook, progress));

async function backupFile(): Promise<OutgoingFile> {
  const { bytes } = await withProgress('backup.working', (progress) => packBook(appBook, progress));
  const name = safeFileName(`${currentLocale().t('common.appName')} ${today()}`, 'json.gz');
  return { name, mimeType: 'application/gzip', content: bytes };
}

export async function saveBackupFile(): Promise<void> {
  if (await saveFile(await backupFile(), currentLocale().t('files.folderHint'))) say('backup.fileSaved');
}

export const shareBackupFile = async (): Promise<void> => shareFile(await backupFile());

import type { Packed } from '#/db/backup/snapshot/pack';
import { noteFileSaved } from '#/db/backup/state';
import { say } from '#/hooks/job';
import { currentLocale } from '#/i18n';
import { safeFileName } from '#/lib/files/fileName';
import { today } from '#/lib/time/clock';
import { saveFile, shareFile, type OutgoingFile } from '#/platform/files/files';
import { backUp, note, packBook } from '#/services/backup/backup';
import { shelf } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { cloudOf } from '#/stores/session';
import { askToBackUp } from './questions';
import { currentSession } from './session';

export async function backUpNow(): Promise<void> {
  const session = await currentSession();
  if (!session) return;
  const done = await withProgress('backup.working', (step) => backUp(cloudOf(session), askToBackUp, step));
  if (done) say('backup.done');
}

const pack = () => withProgress('backup.working', (progress) => packBook(shelf, progress));

function asFile({ bytes }: Packed): OutgoingFile {
  const name = safeFileName(`${currentLocale().t('common.appName')} ${today()}`, 'json.gz');
  return { name, mimeType: 'application/gzip', content: bytes };
}

export async function saveBackupFile(): Promise<void> {
  const packed = await pack();
  if (!(await saveFile(asFile(packed), currentLocale().t('files.folderHint')))) return;
  await note(shelf, noteFileSaved, packed.changes, packed.header.createdAt);
  say('backup.fileSaved');
}

/** Not counted as a backup: the share sheet does not say whether anything was sent. */
export const shareBackupFile = async (): Promise<void> => shareFile(asFile(await pack()));

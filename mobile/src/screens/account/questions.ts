import type { BackupInfo } from '@ledger/shared';
import { confirm } from '../../components/Dialog';
import { readBackupState } from '../../db/backupState';
import { summarizeBook, type BookSummary } from '../../db/snapshot/kinds';
import { currentLocale, type MessageKey } from '../../i18n';
import { readBook } from '../../stores/book';
import { settingsStore } from '../../stores/settings';

/** One side of a comparison: whose book it is, how many records it has, and its date. */
function side(name: MessageKey, summary: BookSummary | null): string {
  const { t, moment } = currentLocale();
  const date = summary?.at ? [moment(summary.at)] : [];
  const size = summary ? t('backup.records', { count: summary.records }) : t('backup.noneYet');
  return [t(name), size, ...date].join('\n');
}

const thisBook = async () => side('backup.thisPhone', await readBook(summarizeBook));

export const summaryOf = ({ createdAt, records }: BackupInfo): BookSummary => ({ at: createdAt, records });

export async function askToBackUp(stored: BackupInfo | null): Promise<boolean> {
  const { t } = currentLocale();
  return confirm({
    title: t(stored ? 'backup.replaceQuestion' : 'backup.startQuestion'),
    message: [
      await thisBook(),
      side('backup.cloud', stored && summaryOf(stored)),
      ...(stored ? [t('backup.replaceWarning')] : []),
    ],
    yes: t(stored ? 'backup.replace' : 'backup.now'),
    destructive: stored !== null,
  });
}

export async function askToRestore(source: MessageKey, summary: BookSummary): Promise<boolean> {
  const { t } = currentLocale();
  const message = [side(source, summary)];
  if (settingsStore.getState().started) {
    message.push(await thisBook(), t('restore.replaces'));
    const { keptBook } = await readBook(readBackupState);
    if (keptBook?.records && source !== 'restore.keptBook') message.push(t('restore.dropsKept'));
  }
  return confirm({ title: t('restore.question'), message, yes: t('restore.action') });
}

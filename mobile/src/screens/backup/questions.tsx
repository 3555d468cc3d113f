import type { BackupInfo } from '@ledger/shared';
import { summarizeBook, type BookSummary } from '#/db/backup/snapshot/kinds';
import { readBackupState } from '#/db/backup/state';
import { currentLocale, type MessageKey } from '#/i18n';
import { confirm } from '#/kit/overlays/Dialog';
import { readBook } from '#/stores/book';
import { settingsStore } from '#/stores/settings';
import { Comparison, type Side } from './Comparison';

const thisBook = async (): Promise<Side> => ['backup.thisPhone', await readBook(summarizeBook)];

export const summaryOf = ({ createdAt, records }: BackupInfo): BookSummary => ({ at: createdAt, records });

export async function askToBackUp(stored: BackupInfo | null): Promise<boolean> {
  const { t } = currentLocale();
  const sides: Side[] = [await thisBook(), ['backup.cloud', stored && summaryOf(stored)]];
  const detail = <Comparison sides={sides} />;
  if (!stored) return confirm({ title: t('backup.startQuestion'), detail, yes: t('backup.now') });
  return confirm({
    title: t('backup.replaceQuestion'),
    detail,
    message: t('backup.replaceWarning'),
    yes: t('backup.replace'),
    destructive: true,
  });
}

export async function askToRestore(source: MessageKey, summary: BookSummary): Promise<boolean> {
  const { t } = currentLocale();
  const sides: Side[] = [[source, summary]];
  const message = [];
  if (settingsStore.getState().started) {
    sides.push(await thisBook());
    message.push(t('restore.replaces'));
    const { keptBook } = await readBook(readBackupState);
    if (keptBook?.records && source !== 'restore.keptBook') message.push(t('restore.dropsKept'));
  }
  const detail = <Comparison sides={sides} />;
  return confirm({ title: t('restore.question'), detail, message, yes: t('restore.action') });
}

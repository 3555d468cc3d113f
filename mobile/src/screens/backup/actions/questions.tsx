import type { BackupInfo } from '@ledger/shared';
import { summaryOf } from '#/db/backup/state';
import { summarizeBook, type BookSummary } from '#/db/backup/summary';
import { findKeptBook } from '#/db/backup/swap';
import { currentLocale, type MessageKey } from '#/i18n';
import { confirm } from '#/kit/overlays/Dialog';
import { healthStore, shelf } from '#/stores/book';
import { settingsStore } from '#/stores/settings';
import { Comparison, type Side } from './Comparison';

const thisBook = async (): Promise<Side> => [
  'backup.thisPhone',
  await shelf.read(summarizeBook).catch(() => null),
];

export async function askToBackUp(stored: BackupInfo | null): Promise<boolean> {
  const { t } = currentLocale();
  const sides: Side[] = [await thisBook(), ['backup.cloud', stored && summaryOf(stored), 'backup.noneYet']];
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

export async function askToRestore(source: MessageKey, summary: BookSummary | null): Promise<boolean> {
  const { t } = currentLocale();
  const sides: Side[] = [[source, summary]];
  const message = [];
  if (settingsStore.getState().started || healthStore.getState().unopened) {
    sides.push(await thisBook());
    message.push(t('restore.replaces'));
    const kept = await findKeptBook(shelf);
    const dropsKept = kept && kept.summary?.records !== 0 && source !== 'restore.keptBook';
    if (dropsKept) message.push(t('restore.dropsKept'));
  }
  const detail = <Comparison sides={sides} />;
  return confirm({ title: t('restore.question'), detail, message, yes: t('restore.action') });
}

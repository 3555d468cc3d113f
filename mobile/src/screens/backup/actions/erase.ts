import { eraseEverything, eraseKeptBook } from '#/db/backup/swap';
import { currentLocale, type MessageKey } from '#/i18n';
import { confirm } from '#/kit/overlays/Dialog';
import { clearCachedFiles } from '#/platform/files/files';
import { shelf } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { showNewBook } from './newBook';

export async function offerErase(question: MessageKey = 'account.eraseQuestion'): Promise<void> {
  const { t } = currentLocale();
  const agreed = await confirm({
    title: t(question),
    message: t('account.wipeWarning'),
    yes: t('account.wipe'),
    no: t('account.keepRecords'),
    destructive: true,
  });
  if (!agreed) return;
  await withProgress('account.wiping', async () => {
    await clearCachedFiles();
    await eraseEverything(shelf);
  });
  await showNewBook();
}

export async function offerEraseKept(): Promise<void> {
  const { t } = currentLocale();
  const question = { title: t('restore.eraseKeptQuestion'), yes: t('restore.eraseKept'), destructive: true };
  if (await confirm(question)) await withProgress('account.wiping', () => eraseKeptBook(shelf));
}

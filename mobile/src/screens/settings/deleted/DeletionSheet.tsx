import { emptyLog } from '#/db/backup/swap';
import { deleteForGood } from '#/db/deletions/delete';
import type { Deletion } from '#/db/deletions/list';
import { attempt, attemptWrite, restore } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { confirm } from '#/kit/overlays/Dialog';
import { Sheet } from '#/kit/overlays/Sheet';
import { showToast } from '#/kit/overlays/Toast';
import { Text } from '#/kit/text/Text';
import { readBook, writeBook } from '#/stores/book';
import { describe } from './describe';

export function DeletionSheet({ deletion, onClose }: { deletion: Deletion; onClose: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const { name, caption } = describe(locale, deletion);

  async function bringBack() {
    onClose();
    if (await attemptWrite(restore, deletion)) showToast(t('deleted.restored', { name }));
  }

  async function clear() {
    onClose();
    const question = { title: t('common.deleteQuestion', { name }), message: t('deleted.forGoodWarning') };
    if (!(await confirm({ ...question, yes: t('deleted.forGood'), destructive: true }))) return;
    // Until it is emptied, the database's log still holds the text.
    await attempt(() => writeBook(deleteForGood, deletion.stamp).then(() => readBook(emptyLog)));
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Text tone="inkSoft">{caption}</Text>
      <Text tone="inkSoft">{t('deleted.done', { name: locale.moment(deletion.stamp) })}</Text>
      <Button icon="undo" label={t('restore.action')} onPress={() => void bringBack()} />
      <Button look="danger" icon="delete" label={t('deleted.forGood')} onPress={() => void clear()} />
    </Sheet>
  );
}

import { currentLocale } from '#/i18n';
import { confirm } from './Dialog';

export const confirmDelete = (title: string, message?: string | string[]): Promise<boolean> =>
  confirm({ title, message, yes: currentLocale().t('common.delete'), destructive: true });

/** Before typed text is dropped. */
export function confirmDiscard(): Promise<boolean> {
  const { t } = currentLocale();
  return confirm({
    title: t('form.discardTitle'),
    yes: t('form.discard'),
    no: t('form.keepEditing'),
    destructive: true,
  });
}

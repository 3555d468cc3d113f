import { useLocale } from '#/i18n';
import { confirmDelete } from '#/kit/overlays/questions';
import { ActionButton } from './ActionButton';
import type { FormActions } from './form';

interface Props {
  form: FormActions;
  question: string;
  message?: string | string[];
  onDelete: () => Promise<unknown>;
}

/** Deletes the record that a form edits, after asking, and closes the form. */
export function DeleteButton({ form, question, message, onDelete }: Props) {
  const label = useLocale().t('common.delete');
  async function remove() {
    if (!(await confirmDelete(question, message))) return;
    await onDelete();
    form.close();
  }
  return <ActionButton form={form} look="danger" icon="delete" label={label} action={remove} />;
}

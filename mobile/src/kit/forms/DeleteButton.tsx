import type { Form } from './form';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { confirm } from '#/kit/overlays/Dialog';

interface Props {
  form: Pick<Form<unknown>, 'run' | 'close'>;
  question: string;
  message?: string | string[];
  onDelete: () => Promise<unknown>;
}

/** Deletes the record that a form edits, after asking, and closes the form. */
export function DeleteButton({ form, question, message, onDelete }: Props) {
  const label = useLocale().t('common.delete');
  async function remove() {
    if (!(await confirm({ title: question, message, yes: label, destructive: true }))) return;
    await onDelete();
    form.close();
  }
  return <Button grow look="danger" icon="delete" label={label} onPress={() => void form.run(remove)} />;
}

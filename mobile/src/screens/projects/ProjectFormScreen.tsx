import { MAX_LENGTH, type Project } from '@ledger/shared';
import { CurrencyField } from '#/components/money/CurrencyField';
import { saveRecord } from '#/db/records';
import { deleteWithUndo } from '#/hooks/actions';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { accepted, readName, readText } from '#/lib/refusal';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const stored = useRecord('projects', route.params?.id);
  return stored === undefined ? null : <ProjectForm stored={stored} />;
}

function ProjectForm({ stored }: { stored: Project | null }) {
  const { t } = useLocale();
  const { defaultCurrency } = useSettings();
  const form = useForm({
    name: stored?.name ?? '',
    client: stored?.client ?? '',
    currency: stored?.currency ?? defaultCurrency,
  });
  const { values } = form;

  async function save() {
    await writeBook(saveRecord<'projects'>, 'projects', stored?.id, {
      name: accepted('name', readName(values.name, MAX_LENGTH.name)),
      client: accepted('client', readText(values.client, MAX_LENGTH.name)) || null,
      currency: values.currency,
      status: stored?.status ?? 'active',
    });
    form.close();
  }

  return (
    <FormScreen title={t(stored ? 'project.edit' : 'project.add')} form={form} onSave={save}>
      <TextField label={t('common.name')} {...form.field('name')} autoFocus={!stored} />
      <TextField label={t('project.client')} {...form.field('client')} />
      <CurrencyField {...form.field('currency')} />
      {stored && (
        <DeleteButton
          form={form}
          question={t('common.deleteQuestion', { name: stored.name })}
          message={t('project.deleteKeeps')}
          onDelete={() => deleteWithUndo('projects', [stored.id])}
        />
      )}
    </FormScreen>
  );
}

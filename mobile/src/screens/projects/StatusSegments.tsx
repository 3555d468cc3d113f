import type { Project } from '@ledger/shared';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';

export function StatusSegments(field: FieldProps<Project['status']>) {
  const { t } = useLocale();
  return (
    <Segments
      label={t('project.status')}
      options={[
        { value: 'active', label: t('project.active') },
        { value: 'closed', label: t('project.closed') },
      ]}
      {...field}
    />
  );
}

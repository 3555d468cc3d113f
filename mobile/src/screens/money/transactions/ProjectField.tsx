import { listProjects } from '#/db/projects/projects';
import type { FieldProps } from '#/kit/forms/form';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { SelectField } from '#/kit/forms/SelectField';
import { steady } from '#/kit/steady';

/** Offers the active projects, and the closed one that an old transaction `keeps`. Absent with none. */
export const ProjectField = steady(function ProjectField({
  keeps,
  ...field
}: FieldProps<string | null> & { keeps?: string | null }) {
  const { t } = useLocale();
  const offered = useRead(listProjects)?.filter(({ id, status }) => status === 'active' || id === keeps);
  if (!offered?.length) return null;
  const options = [
    { value: null, label: t('project.none') },
    ...offered.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <SelectField label={t('project.one')} options={options} {...field} />;
});

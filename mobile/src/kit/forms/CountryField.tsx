import { useMemo } from 'react';
import { useLocale } from '#/i18n';
import { COUNTRIES } from '#/lib/countries';
import type { FieldProps } from './form';
import { SelectField } from './SelectField';

export function CountryField(field: FieldProps<string | null>) {
  const { t, countryName, compare } = useLocale();
  const countries = useMemo(
    () =>
      COUNTRIES.map((code) => ({ value: code, label: countryName(code) })).sort((a, b) =>
        compare(a.label, b.label),
      ),
    [countryName, compare],
  );
  const options = field.value ? countries : [{ value: null, label: t('settings.notSet') }, ...countries];
  return (
    <SelectField
      label={t('settings.country')}
      hint={t('settings.countryHint')}
      options={options}
      {...field}
    />
  );
}

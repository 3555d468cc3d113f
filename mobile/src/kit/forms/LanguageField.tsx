import { useState } from 'react';
import type { FieldProps } from './form';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { PickerSheet, type Option } from '#/kit/overlays/PickerSheet';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { Field, useFieldStyles } from './Field';

interface Props extends FieldProps<string> {
  options: (Option<string> & { keywords: string })[];
}

/** Each language under its own name, behind an icon that can be found in a language one cannot read. */
export function LanguageField({ options, value, onChange }: Props) {
  const { t } = useLocale();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const label = t('settings.language');
  const name = options.find((option) => option.value === value)?.label;
  return (
    <Field label={label}>
      <Touch label={`${label}, ${name}`} onPress={() => setOpen(true)} style={[styles.well, styles.face]}>
        <Icon name="language" tone="actionInk" />
        <Text style={styles.faceText}>{name}</Text>
        <Icon name="expand" tone="inkSoft" />
      </Touch>
      {open && (
        <PickerSheet
          title={label}
          options={options}
          selected={[value]}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

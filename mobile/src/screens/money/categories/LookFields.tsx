import { CATEGORY_COLORS, CATEGORY_ICONS } from '@ledger/shared';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import { useLocale } from '#/i18n';
import { COLOR_NAMES, PICTURE_NAMES } from '#/i18n/names/money';
import { Radios } from '#/kit/controls/Radios';
import { Field } from '#/kit/forms/Field';
import { Disc } from '#/kit/layout/Row';
import type { CategoryLook } from '#/lib/money/categoryLook';
import { radius, themedStyles } from '#/theme';

interface Props {
  value: CategoryLook;
  onChange: (changes: Partial<CategoryLook>) => void;
}

/** A category's picture and colour. Each choice is drawn as it would look. */
export function LookFields({ value: { icon, color }, onChange }: Props) {
  const { t } = useLocale();
  const styles = useStyles();
  const grid = { style: styles.grid, styleOf: (chosen: boolean) => [styles.cell, chosen && styles.chosen] };
  return (
    <>
      <Field label={t('category.picture')}>
        <Radios
          {...grid}
          label={t('category.picture')}
          options={CATEGORY_ICONS.map((value) => ({ value, label: t(PICTURE_NAMES[value]) }))}
          value={icon}
          onChange={(icon) => onChange({ icon })}
        >
          {({ value }, chosen) => <CategoryDisc icon={value} color={color} chosen={chosen} />}
        </Radios>
      </Field>
      <Field label={t('category.color')}>
        <Radios
          {...grid}
          label={t('category.color')}
          options={CATEGORY_COLORS.map((value) => ({ value, label: t(COLOR_NAMES[value]) }))}
          value={color}
          onChange={(color) => onChange({ color })}
        >
          {({ value }, chosen) => <Disc solid icon={chosen ? 'check' : icon} tone={value} />}
        </Radios>
      </Field>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.ink },
}));

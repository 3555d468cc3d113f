import type { Scope, TransactionType } from '@ledger/shared';
import { useState } from 'react';
import { favouriteCategories } from '#/db/money/categories';
import { useCategories } from '#/hooks/money/useCategories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { AboveKeyboard } from '#/kit/forms/AboveKeyboard';
import type { FieldProps } from '#/kit/forms/form';
import { Select } from '#/kit/forms/SelectField';
import { Line, Stack } from '#/kit/layout/Layout';
import { steady } from '#/kit/steady';
import { Icon } from '#/kit/text/Icon';
import { monthOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { CategorySheet } from '#/screens/money/categories/CategorySheet';
import { CategoryStrip } from '#/screens/money/categories/CategoryStrip';
import { radius, size, themedStyles } from '#/theme';

const ADD = 'add';

/** The categories as pictures, the most used first, beside a picker of them all that can also add one. */
export const CategoryField = steady(function CategoryField({
  kind,
  scope,
  value,
  onChange,
}: FieldProps<string | null> & { kind: TransactionType; scope?: Scope }) {
  const { t } = useLocale();
  const styles = useStyles();
  const categories = useCategories();
  const favourites = useRead(favouriteCategories, monthOf(useToday()), scope)?.[kind];
  const [adding, setAdding] = useState(false);

  const ofKind = categories?.all.filter((category) => category.kind === kind) ?? [];
  return (
    <>
      <AboveKeyboard>
        <Line gap="xs">
          <Stack grow>
            {categories && (
              <CategoryStrip key={kind} {...{ categories, value, onChange }} ids={favourites ?? []} />
            )}
          </Stack>
          <Select
            label={t('common.category')}
            options={[
              { value: null, label: t('category.none') },
              ...ofKind.map(({ id, name }) => ({ value: id, label: name })),
              { value: ADD, label: t('category.add') },
            ]}
            value={value}
            onChange={(picked) => (picked === ADD ? setAdding(true) : onChange(picked))}
            style={styles.all}
          >
            <Icon name="category" />
            <Icon name="expand" tone="inkSoft" />
          </Select>
        </Line>
      </AboveKeyboard>
      {adding && <CategorySheet kind={kind} onSaved={onChange} onClose={() => setAdding(false)} />}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  all: {
    width: size.target,
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
}));

import type { Scope, TransactionType } from '@ledger/shared';
import { useState } from 'react';
import { favouriteCategories } from '#/db/money/categories';
import { useCategories } from '#/hooks/money/useCategories';
import type { FieldProps } from '#/kit/forms/form';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Chip, Chips } from '#/kit/controls/Chip';
import { SelectField } from '#/kit/forms/SelectField';
import { Stack } from '#/kit/layout/Layout';
import { monthOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { CategorySheet } from '#/screens/money/categories/CategorySheet';

const ADD = 'add';

/** The most used categories as chips, over a picker of them all that can also add one. */
export function CategoryField({
  kind,
  scope,
  value,
  onChange,
}: FieldProps<string | null> & { kind: TransactionType; scope?: Scope }) {
  const { t } = useLocale();
  const categories = useCategories();
  const favourites = useRead(favouriteCategories, monthOf(useToday()), scope)?.[kind];
  const [adding, setAdding] = useState(false);

  const ofKind = categories?.all.filter((category) => category.kind === kind) ?? [];
  return (
    <Stack gap="xs">
      <Chips scroll>
        {categories &&
          favourites?.map((id) => (
            <Chip
              key={id}
              text={categories.nameOf(id)}
              selected={id === value}
              onPress={() => onChange(id === value ? null : id)}
            />
          ))}
      </Chips>
      <SelectField
        label={t('common.category')}
        options={[
          { value: null, label: t('category.none') },
          ...ofKind.map(({ id, name }) => ({ value: id, label: name })),
          { value: ADD, label: t('category.add') },
        ]}
        value={value}
        onChange={(picked) => (picked === ADD ? setAdding(true) : onChange(picked))}
      />
      {adding && <CategorySheet kind={kind} onSaved={onChange} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

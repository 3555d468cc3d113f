import type { TransactionType } from '@ledger/shared';
import { useState } from 'react';
import { Chip, Chips } from '../../components/Chip';
import { SelectField } from '../../components/SelectField';
import { Stack } from '../../components/Layout';
import { favouriteCategories } from '../../db/categories';
import { useCategories } from '../../hooks/useCategories';
import type { FieldProps } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { monthOf } from '../../lib/days';
import { useToday } from '../../stores/today';
import { CategorySheet } from '../categories/CategorySheet';

const ADD = 'add';

/** The most used categories as chips, over a picker of them all that can also add one. */
export function CategoryField({
  kind,
  value,
  onChange,
}: FieldProps<string | null> & { kind: TransactionType }) {
  const { t } = useLocale();
  const categories = useCategories();
  const favourites = useRead(favouriteCategories, monthOf(useToday()))?.[kind];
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

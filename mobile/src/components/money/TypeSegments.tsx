import type { TransactionType } from '@ledger/shared';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';

/** Expense or income. */
export function TypeSegments(field: FieldProps<TransactionType>) {
  const { t } = useLocale();
  return (
    <Segments
      label={t('common.type')}
      options={[
        { value: 'expense', label: t('common.expense'), fill: 'lossInk' },
        { value: 'income', label: t('common.income'), fill: 'gainInk' },
      ]}
      {...field}
    />
  );
}

import type { TransactionType } from '@ledger/shared';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale, type Locale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';

export const typeOptions = ({ t }: Locale) => [
  { value: 'expense', label: t('common.expense'), fill: 'lossInk' } as const,
  { value: 'income', label: t('common.income'), fill: 'gainInk' } as const,
];

/** Expense or income. */
export function TypeSegments(field: FieldProps<TransactionType>) {
  const locale = useLocale();
  return <Segments label={locale.t('common.type')} options={typeOptions(locale)} {...field} />;
}

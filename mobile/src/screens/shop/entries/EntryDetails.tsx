import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { CalendarField } from '#/kit/forms/DateField';
import { TextField } from '#/kit/forms/Field';
import { EntryDateField } from './EntryDateField';
import type { EntryValues } from './entryValues';
import { MarkField } from './MarkField';

interface Props {
  form: Form<EntryValues>;
  currency: string;
  isNew: boolean;
}

/** The fields beneath the amount, all of which may be left alone. */
export function EntryDetails({ form, currency, isNew }: Props) {
  const { t } = useLocale();
  const { kind, mark } = form.values;
  return (
    <>
      {kind === 'credit' && isNew && (
        <AmountField label={t('ledger.paidNow')} currency={currency} {...form.field('paidNow')} />
      )}
      {kind === 'payment' && mark !== 'opening' && <MarkField {...form.field('mark')} />}
      <TextField label={t('ledger.description')} {...form.field('description')} />
      <EntryDateField {...form.field('date')} />
      {kind === 'credit' && (
        <CalendarField
          label={t('ledger.promisedDate')}
          {...form.field('promisedDate')}
          onClear={() => form.set({ promisedDate: null })}
        />
      )}
    </>
  );
}

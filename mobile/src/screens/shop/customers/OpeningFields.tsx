import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { EntryDateField } from '#/screens/shop/entries/EntryDateField';
import { KindSegments } from '#/screens/shop/entries/KindSegments';
import type { CustomerValues } from './customerValues';

/** A due or advance carried over from a paper book. */
export function OpeningFields({ form }: { form: Form<CustomerValues> }) {
  const { t } = useLocale();
  const { currency, openingAmount } = form.values;
  return (
    <>
      <AmountField label={t('ledger.openingAmount')} currency={currency} {...form.field('openingAmount')} />
      {openingAmount.trim() !== '' && (
        <>
          <KindSegments opening {...form.field('openingKind')} />
          <EntryDateField label={t('ledger.openingSince')} {...form.field('openingDate')} />
        </>
      )}
    </>
  );
}

import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { OpeningOrderNotice } from '#/components/shop/OpeningOrderNotice';
import { DateField } from '#/kit/forms/DateField';
import { KindSegments } from '#/screens/shop/entries/KindSegments';
import type { CustomerValues } from './customerValues';

/** A due or advance carried over from a paper book. */
export function OpeningFields({ id, form }: { id?: string; form: Form<CustomerValues> }) {
  const { t } = useLocale();
  const { currency, openingAmount, openingDate } = form.values;
  return (
    <>
      <AmountField label={t('ledger.openingAmount')} currency={currency} {...form.field('openingAmount')} />
      {openingAmount.trim() !== '' && (
        <>
          <KindSegments opening party={form.values.party} {...form.field('openingKind')} />
          <DateField label={t('ledger.openingSince')} {...form.field('openingDate')} />
          {id && <OpeningOrderNotice customerId={id} date={openingDate} isOpening />}
        </>
      )}
    </>
  );
}

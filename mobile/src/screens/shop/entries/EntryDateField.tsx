import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { DateField } from '#/kit/forms/DateField';
import { Notice } from '#/kit/layout/Status';
import { today } from '#/lib/time/clock';
import type { Day } from '#/lib/time/days';

/** A day ahead is allowed, as for a post-dated cheque, but is more often a slip of the thumb. */
export function EntryDateField(field: FieldProps<Day> & { label?: string }) {
  const { t } = useLocale();
  return (
    <>
      <DateField {...field} />
      {field.value > today() && <Notice kind="warning" text={t('ledger.futureDate')} />}
    </>
  );
}

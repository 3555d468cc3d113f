import { returnableSales } from '#/db/shop/sales';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import type { FieldProps } from '#/kit/forms/form';
import { SelectField } from '#/kit/forms/SelectField';
import type { Day } from '#/lib/time/days';

interface Props extends FieldProps<string | null> {
  customerId: string;
  /** Of the return. */
  date: Day;
  currency: string;
}

/** The sale that a return lowers: the latest, unless she picks another. */
export function ReturnedSaleField({ customerId, date, currency, value, onChange }: Props) {
  const locale = useLocale();
  const sales = useRead(returnableSales, { customerId, date, saleId: value });
  if (!sales?.length) return null;
  return (
    <SelectField
      label={locale.t('ledger.returnOf')}
      options={sales.map((sale) => ({
        value: sale.id,
        label: joinFacts(locale, [
          locale.day(sale.date),
          locale.money(sale.amount, currency),
          sale.description.split(/\s+/, 4).join(' '),
        ]),
      }))}
      value={(sales.find(({ id }) => id === value) ?? sales[0]!).id}
      onChange={onChange}
    />
  );
}

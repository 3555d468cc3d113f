import { hasMovedCashOrStock, type CustomerStanding } from '#/db/shop/customers';
import { deleteWithUndo } from '#/hooks/actions';
import { useRead } from '#/hooks/useRead';
import { forParty } from '#/i18n/names/suppliers';
import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { balanceText } from '#/i18n/names/shop';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { Line } from '#/kit/layout/Layout';
import type { CustomerValues } from './customerValues';

export function DeleteCustomerButton({
  customer,
  form,
}: {
  customer: CustomerStanding;
  form: Form<CustomerValues>;
}) {
  const locale = forParty(useLocale(), customer.party);
  const { t } = locale;
  const { id, name, balance, currency } = customer;
  const outstanding = balance ? balanceText(locale, balance, currency) : locale.money(0, currency);
  const message = [t('ledger.deleteOutstanding', { balance: outstanding })];
  const hasMoved = useRead(hasMovedCashOrStock, id);
  if (hasMoved === undefined) return null;
  if (hasMoved) message.push(t('ledger.deleteMoved'));
  return (
    <Line>
      <DeleteButton
        form={form}
        question={t('common.deleteQuestion', { name })}
        message={message}
        onDelete={() => deleteWithUndo('customers', [id])}
      />
    </Line>
  );
}

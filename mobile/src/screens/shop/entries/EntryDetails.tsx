import type { Party } from '@ledger/shared';
import { forParty } from '#/i18n/names/suppliers';
import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { OpeningOrderNotice } from '#/components/shop/OpeningOrderNotice';
import { ShopWalletField } from '#/components/shop/ShopWalletField';
import type { ShopWallet } from '#/db/shop/cash/wallets';
import { CalendarField, DateField } from '#/kit/forms/DateField';
import { TextField } from '#/kit/forms/Field';
import { chosenWallet, type EntryValues } from './entryValues';
import { MarkField } from './MarkField';
import { ReturnedSaleField } from './ReturnedSaleField';

interface Props {
  form: Form<EntryValues>;
  currency: string;
  party: Party;
  wallets: ShopWallet[];
  /** Of a stored entry. */
  id?: string;
}

/** The fields beneath the amount, all of which may be left alone. */
export function EntryDetails({ form, currency, party, wallets, id }: Props) {
  const { t } = forParty(useLocale(), party);
  const { kind, mark, customerId, date, paidNow } = form.values;
  const movesMoney = kind === 'payment' ? !mark : mark !== 'opening' && !!paidNow.trim();
  return (
    <>
      {kind === 'credit' && mark !== 'opening' && (
        <AmountField label={t('ledger.paidNow')} currency={currency} {...form.field('paidNow')} />
      )}
      {kind === 'payment' && mark !== 'opening' && <MarkField party={party} {...form.field('mark')} />}
      {movesMoney && (
        <ShopWalletField
          outside
          wallets={wallets}
          direction={party === 'customer' ? 'in' : 'out'}
          {...form.field('walletId')}
          value={chosenWallet(form.values, wallets)}
        />
      )}
      {kind === 'payment' && mark === 'return' && customerId && (
        <ReturnedSaleField
          customerId={customerId}
          date={date}
          currency={currency}
          {...form.field('saleId')}
        />
      )}
      <TextField label={t('ledger.description')} {...form.field('description')} />
      <DateField {...form.field('date')} />
      {customerId && (
        <OpeningOrderNotice id={id} customerId={customerId} date={date} isOpening={mark === 'opening'} />
      )}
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

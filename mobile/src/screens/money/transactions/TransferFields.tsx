import type { ReactNode } from 'react';
import { AmountField } from '#/components/money/AmountField';
import { CurrencyField } from '#/components/money/CurrencyField';
import { WalletField } from '#/components/money/WalletField';
import type { OfferedWallet } from '#/db/money/formStart';
import { useLocale, type Locale } from '#/i18n';
import { TextField } from '#/kit/forms/Field';
import type { Form } from '#/kit/forms/form';
import { Text } from '#/kit/text/Text';
import { readAmount } from '#/lib/money/amount';
import { impliedRate } from '#/lib/money/balance';
import { Refusal } from '#/lib/refusal';
import { arrivingCurrency, type Values } from './values';

/** The rate that the two typed amounts imply. Nothing while either is refused. */
function rateText(
  { t, numberStyle, quantity }: Locale,
  values: Values,
  arriving: string,
): string | undefined {
  const [sent, received] = [
    readAmount(values.amount, numberStyle, values.currency),
    readAmount(values.toAmount, numberStyle, arriving),
  ];
  if (sent instanceof Refusal || received instanceof Refusal) return undefined;
  const { dear, cheap, thousandths } = impliedRate(
    { amount: sent, currency: values.currency },
    { amount: received, currency: arriving },
  );
  return t('transfer.rate', {
    one: `${quantity(1000)} ${dear.currency}`,
    other: `${quantity(thousandths)} ${cheap.currency}`,
  });
}

interface Props {
  form: Form<Values>;
  wallets: OfferedWallet[];
  offered: OfferedWallet[];
  date: ReactNode;
}

/** Where the money goes, what arrives there, and what it cost to send. */
export function TransferFields({ form, wallets, offered, date }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { values } = form;
  const arriving = arrivingCurrency(values, wallets);
  const exchanges = arriving !== values.currency;
  const rate = exchanges && rateText(locale, values, arriving);
  const to = form.field('to');
  return (
    <>
      <WalletField label={t('transfer.to')} offered={offered} {...to} />
      <CurrencyField
        label={t('transfer.toCurrency')}
        value={arriving}
        error={offered.length < 2 ? to.error : undefined}
        onChange={(toCurrency) => form.set({ toCurrency, to: values.to })}
      />
      {exchanges && (
        <AmountField label={t('transfer.toAmount')} currency={arriving} {...form.field('toAmount')} />
      )}
      {rate && (
        <Text variant="label" aria-live="polite">
          {rate}
        </Text>
      )}
      <AmountField
        label={t('transfer.fee')}
        hint={t('transfer.feeHint')}
        currency={values.currency}
        {...form.field('fee')}
      />
      {date}
      <TextField label={t('common.note')} {...form.field('note')} />
    </>
  );
}

import type { ReactNode, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { AmountCard } from '#/components/money/AmountField';
import { WalletField } from '#/components/money/WalletField';
import type { OfferedWallet } from '#/db/money/formStart';
import { useLocale } from '#/i18n';
import { DateField } from '#/kit/forms/DateField';
import type { Form } from '#/kit/forms/form';
import { EntryFields } from './EntryFields';
import { TransferFields } from './TransferFields';
import type { useWalletChoice } from './useWalletChoice';
import type { Values } from './values';

interface Props {
  form: Form<Values>;
  wallets: OfferedWallet[];
  choice: ReturnType<typeof useWalletChoice>;
  opening?: boolean;
  keptProject?: string | null;
  /** Stands in place of the booking's date. */
  dateField?: ReactNode;
  autoFocus?: boolean;
  onSubmit: () => void;
  inputRef?: RefObject<TextInput | null>;
}

/** The fields of a transaction or a transfer, from the amount down. */
export function MoneyFields({
  form,
  wallets,
  choice,
  opening = false,
  keptProject,
  dateField,
  ...input
}: Props) {
  const { t } = useLocale();
  const { mode, currency, walletId } = form.values;
  const date = dateField ?? <DateField {...form.field('date')} />;
  return (
    <>
      <AmountCard
        {...form.field('amount')}
        currency={currency}
        onCurrencyChange={choice.setCurrency}
        {...input}
      />
      <WalletField
        label={mode === 'transfer' ? t('transfer.from') : undefined}
        offered={choice.offered}
        value={walletId}
        onChange={choice.setWallet}
      />
      {mode === 'transfer' ? (
        <TransferFields form={form} wallets={wallets} offered={choice.offered} date={date} />
      ) : (
        <EntryFields
          form={form}
          opening={opening}
          scope={choice.scope}
          keptProject={keptProject}
          date={date}
        />
      )}
    </>
  );
}

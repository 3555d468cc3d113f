import type { Wallet } from '@ledger/shared';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';
import type { FieldProps } from '#/kit/forms/form';
import { SelectField } from '#/kit/forms/SelectField';
import { steady } from '#/kit/steady';
import { walletIcon } from './WalletRow';

/** More would push the rest of a form out of sight. */
const MOST_CHIPS = 6;

interface Props extends FieldProps<string> {
  /** "Wallet" unless given. */
  label?: string;
  offered: Pick<Wallet, 'id' | 'kind' | 'scope'>[];
}

/** One of some wallets. Absent while there is nothing to choose. */
export const WalletField = steady(function WalletField({ offered, label, ...field }: Props) {
  const { t } = useLocale();
  const wallets = useWallets();
  const title = label ?? t('wallet.one');
  if (!wallets || offered.length < 2) return null;
  if (offered.length > MOST_CHIPS) {
    const options = offered.map(({ id }) => ({ value: id, label: wallets.nameOf(id) }));
    return <SelectField label={title} options={options} {...field} />;
  }
  return (
    <Field label={title} error={field.error}>
      <Chips>
        {offered.map((wallet) => (
          <Chip
            key={wallet.id}
            icon={walletIcon(wallet)}
            text={wallets.nameOf(wallet.id)}
            label={[title, wallets.nameOf(wallet.id)].join(', ')}
            selected={wallet.id === field.value}
            onPress={() => field.onChange(wallet.id)}
          />
        ))}
      </Chips>
    </Field>
  );
});

import type { ShopWallet } from '#/db/shop/cash/wallets';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';
import type { FieldProps } from '#/kit/forms/form';

interface Props extends FieldProps<string | null> {
  wallets: ShopWallet[];
  /** Whether the money comes into the shop or leaves it. */
  direction: 'in' | 'out';
  /** Offers null: money that none of the shop's wallets saw. */
  outside?: boolean;
}

/** The shop wallet that money moves. It shows only when there is a choice. */
export function ShopWalletField({ wallets, direction, outside, value, onChange, error }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const options = [
    ...wallets
      .filter(({ id, archived }) => !archived || id === value)
      .map((wallet) => ({ id: wallet.id, text: walletName(locale, wallet) })),
    ...(outside ? [{ id: null, text: t('cash.outside') }] : []),
  ];
  if (options.length < 2) return null;
  return (
    <Field label={t(direction === 'in' ? 'cash.paidInto' : 'cash.paidFrom')} error={error}>
      <Chips>
        {options.map(({ id, text }) => (
          <Chip key={id ?? ''} text={text} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </Chips>
    </Field>
  );
}

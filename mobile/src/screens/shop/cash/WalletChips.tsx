import { useNavigation } from '@react-navigation/native';
import type { ShopWallet } from '#/db/shop/cash/wallets';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { Chip, Chips } from '#/kit/controls/Chip';
import type { FieldProps } from '#/kit/forms/form';

export function WalletChips({ wallets, value, onChange }: FieldProps<string> & { wallets: ShopWallet[] }) {
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <Chips scroll>
      {wallets.map((wallet) => (
        <Chip
          key={wallet.id}
          text={walletName(locale, wallet)}
          selected={wallet.id === value}
          onPress={() => onChange(wallet.id)}
        />
      ))}
      <Chip
        icon="add"
        text={locale.t('wallet.add')}
        onPress={() => navigation.navigate('WalletForm', { scope: 'business' })}
      />
    </Chips>
  );
}

import type { Wallet } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import type { WalletWithBalances } from '#/db/money/wallets';
import { useLocale } from '#/i18n';
import { KIND_NAMES, walletName } from '#/i18n/names/wallets';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import type { IconName } from '#/kit/text/Icon';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';

export const walletIcon = ({ kind, scope }: Pick<Wallet, 'kind' | 'scope'>): IconName =>
  scope === 'business' && kind === 'cash' ? 'shop' : kind;

/** Its balances that are not zero, or else one that is. */
export function heldIn({ balances }: WalletWithBalances, defaultCurrency: string) {
  const all = defaultFirst(balances, defaultCurrency, { balance: 0 });
  const held = all.filter(({ balance }) => balance !== 0);
  return held.length > 0 ? held : all.slice(0, 1);
}

/** A wallet with what it holds, which opens its page. `card` is for a list of its own. */
export function WalletRow({ wallet, card }: { wallet: WalletWithBalances; card?: boolean }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const [name, kind] = [walletName(locale, wallet), locale.t(KIND_NAMES[wallet.kind])];
  const shown = heldIn(wallet, useSettings().defaultCurrency);
  return (
    <Row
      card={card}
      leading={<Disc icon={walletIcon(wallet)} />}
      title={name}
      caption={card && kind !== name && kind}
      label={[name, ...shown.map(({ balance, currency }) => locale.money(balance, currency))].join(', ')}
      trailing={shown.map(({ currency, balance }) => (
        <Amount key={currency} value={balance} currency={currency} tone={balance < 0 ? 'lossInk' : 'ink'} />
      ))}
      onPress={() => navigation.navigate('Wallet', { id: wallet.id })}
    />
  );
}

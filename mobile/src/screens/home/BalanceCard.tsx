import { useNavigation } from '@react-navigation/native';
import { Balances, useBalanceLines } from '#/components/money/Balances';
import { WalletRow } from '#/components/money/WalletRow';
import type { BalanceWithAhead } from '#/db/home/summary';
import type { WalletWithBalances } from '#/db/money/wallets';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { Card } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';

const MOST_WALLETS = 5;

/** The balance, which leads to the wallets, and beneath it the first few once there are two. */
export function BalanceCard({
  balances,
  wallets,
}: {
  balances: BalanceWithAhead[];
  wallets: WalletWithBalances[];
}) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Wallets');
  // An archived wallet that still holds money is part of the balance, so it stays in sight.
  const listed = wallets.filter(
    (wallet) => !wallet.archived || wallet.balances.some(({ balance }) => balance !== 0),
  );
  const spoken = useBalanceLines(balances).flatMap(({ title, balance, currency, remark }) =>
    [title, money(balance, currency), remark ?? []].flat(),
  );
  return (
    <Card>
      <Touch label={[...spoken, t('wallet.title')].join(', ')} onPress={open}>
        <Line>
          <Stack grow>
            <Balances balances={balances} testID="balance" />
          </Stack>
          <Icon name="next" tone="inkSoft" />
        </Line>
      </Touch>
      {listed.length > 1 && (
        <Stack gap="none">
          <Divider />
          {listed.slice(0, MOST_WALLETS).map((wallet) => (
            <WalletRow key={wallet.id} wallet={wallet} />
          ))}
          {listed.length > MOST_WALLETS && <Button look="link" label={t('wallet.all')} onPress={open} />}
        </Stack>
      )}
    </Card>
  );
}

import type { Wallet } from '@ledger/shared';
import { walletIcon } from '#/components/money/WalletRow';
import { reorderWallets } from '#/db/money/wallets';
import { attemptWrite } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { IconButton } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';

/** Buttons and not dragging, which a screen reader cannot do. */
export function WalletOrder({ wallets }: { wallets: Wallet[] }) {
  const locale = useLocale();

  function move(from: number, to: number) {
    const ids = wallets.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    void attemptWrite(reorderWallets, ids);
  }

  return (
    <Card rows>
      {wallets.map((wallet, index) => {
        const name = walletName(locale, wallet);
        return (
          <Row
            key={wallet.id}
            leading={<Disc icon={walletIcon(wallet)} />}
            title={name}
            trailing={
              <Line gap="none">
                <IconButton
                  icon="income"
                  label={locale.t('wallet.moveUp', { name })}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="expense"
                  label={locale.t('wallet.moveDown', { name })}
                  disabled={index === wallets.length - 1}
                  onPress={() => move(index, index + 1)}
                />
              </Line>
            }
          />
        );
      })}
    </Card>
  );
}

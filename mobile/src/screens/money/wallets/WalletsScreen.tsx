import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Balances } from '#/components/money/Balances';
import { WalletRow } from '#/components/money/WalletRow';
import { balances } from '#/db/money/totals';
import { walletsWithBalances } from '#/db/money/wallets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button, IconButton } from '#/kit/controls/Button';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Screen } from '#/kit/layout/Screen';
import { Text } from '#/kit/text/Text';
import { WalletOrder } from './WalletOrder';

export function WalletsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const wallets = useRead(walletsWithBalances, 'personal');
  const total = useRead(balances);
  const [ordering, setOrdering] = useState(false);
  if (!wallets || !total) return <Screen title={t('wallet.title')} />;

  const inUse = wallets.filter(({ archived }) => !archived);
  const archived = wallets.filter((wallet) => wallet.archived);
  if (ordering) {
    const done = <Button look="link" label={t('common.done')} onPress={() => setOrdering(false)} />;
    return (
      <Screen title={t('wallet.title')} words={done}>
        <WalletOrder wallets={inUse} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('wallet.title')}
      actions={
        inUse.length > 1 && (
          <IconButton icon="sort" label={t('wallet.reorder')} onPress={() => setOrdering(true)} />
        )
      }
      add={{ label: t('wallet.add'), onPress: () => navigation.navigate('WalletForm') }}
    >
      <Card>
        <Balances balances={total} testID="wallets-balance" />
      </Card>
      {inUse.map((wallet) => (
        <WalletRow key={wallet.id} wallet={wallet} card />
      ))}
      {inUse.length > 1 ? (
        <Button
          look="secondary"
          icon="transfer"
          label={t('transfer.one')}
          onPress={() => navigation.navigate('TransactionForm', { transfer: true })}
        />
      ) : (
        <Text tone="inkSoft">{t('wallet.hint')}</Text>
      )}
      {archived.length > 0 && <SectionTitle title={t('ledger.archived')} />}
      {archived.map((wallet) => (
        <WalletRow key={wallet.id} wallet={wallet} card />
      ))}
    </Screen>
  );
}

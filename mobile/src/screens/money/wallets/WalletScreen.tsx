import { useNavigation } from '@react-navigation/native';
import { Balances } from '#/components/money/Balances';
import { WalletRecordRow } from '#/components/money/WalletRecordRow';
import { getWallet, walletRows } from '#/db/money/walletPage';
import { useCategories } from '#/hooks/money/useCategories';
import type { Routes, ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { nearDay } from '#/i18n/nearDay';
import { Button, IconButton } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { Badge, EmptyState } from '#/kit/layout/Status';
import { useToday } from '#/platform/today';

export function WalletScreen({ route: { params } }: ScreenProps<'Wallet'>) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const wallet = useRead(getWallet, params.id);
  const { rows, loadMore } = usePages(walletRows, params.id);
  const categories = useCategories();
  useLeaveWhenGone(wallet);
  if (!wallet || !categories) return null;

  const add = (preset?: Routes['TransactionForm']) =>
    navigation.navigate('TransactionForm', { ...preset, walletId: wallet.id });
  const header = (
    <>
      <Card>
        {wallet.archived && (
          <Line>
            <Badge text={t('ledger.archived')} />
          </Line>
        )}
        <Balances balances={wallet.balances} testID="wallet-balance" />
      </Card>
      <Line wrap>
        <Button
          grow
          look="secondary"
          icon="count"
          label={t('count.title')}
          onPress={() => navigation.navigate('Count', { walletId: wallet.id })}
        />
        <Button
          grow
          look="secondary"
          icon="transfer"
          label={t('transfer.one')}
          onPress={() => add({ transfer: true })}
        />
      </Line>
      {!wallet.hasOpening && (
        <Button
          look="link"
          icon="wallet"
          label={t('transaction.addOpening')}
          onPress={() => add({ opening: true })}
        />
      )}
    </>
  );
  return (
    <Screen
      list
      title={walletName(locale, wallet)}
      actions={
        <IconButton
          icon="edit"
          label={t('wallet.edit')}
          onPress={() => navigation.navigate('WalletForm', params)}
        />
      }
      add={wallet.archived ? undefined : { label: t('transaction.add'), onPress: () => add() }}
    >
      <List
        header={header}
        rows={rows}
        onEndReached={loadMore}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t('home.empty')} />}
        renderRow={(row) => (
          <WalletRecordRow
            record={row}
            balance={row.balance}
            categories={categories}
            day={nearDay(locale, row.date, today)}
          />
        )}
      />
    </Screen>
  );
}

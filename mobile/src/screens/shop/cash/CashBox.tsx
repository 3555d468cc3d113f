import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { WalletRecordRow } from '#/components/money/WalletRecordRow';
import { walletRecords } from '#/db/money/walletPage';
import { unsettledCount } from '#/db/shop/cash/closings';
import { cashDays } from '#/db/shop/cash/day';
import type { ShopWallet } from '#/db/shop/cash/wallets';
import { useCategories } from '#/hooks/money/useCategories';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { List } from '#/kit/layout/List';
import { EmptyState } from '#/kit/layout/Status';
import type { Day } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';
import { CashActions } from './CashActions';
import { ClosingRow } from './ClosingRow';
import { DayCard } from './DayCard';
import { WalletChips } from './WalletChips';

/** The shop's money: one wallet's day, and the ways to add to it. */
export function CashBox() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const wallets = useShopWallets()?.filter(({ archived }) => !archived);
  if (!wallets) return null;
  if (wallets.length > 0) return <WalletDay wallets={wallets} />;
  const start = { label: t('cash.start'), onPress: () => navigation.navigate('CashStart') };
  return (
    <ScrollView>
      <EmptyState text={t('cash.intro')} action={start} />
    </ScrollView>
  );
}

function WalletDay({ wallets }: { wallets: ShopWallet[] }) {
  const { t } = useLocale();
  const today = useToday();
  const [chosenId, setChosenId] = useState<string>();
  // An earlier day is shown only until midnight, so that a phone left open overnight books on the right day.
  const [chosen, setChosen] = useState<{ date: Day; on: Day }>();
  const day = {
    walletId: (wallets.find(({ id }) => id === chosenId) ?? wallets[0]!).id,
    date: chosen?.on === today && chosen.date < today ? chosen.date : today,
  };
  const { defaultCurrency } = useSettings();
  // The wallet's own, so that one payment in another currency does not change what a cash sale is in.
  const currency = wallets.find(({ id }) => id === day.walletId)!.currency ?? defaultCurrency;
  const days = useRead(cashDays, day, currency);
  const unsettled = useRead(unsettledCount, { ...day, currency });
  const { rows, loadMore } = usePages(walletRecords, day);
  const categories = useCategories();
  if (!days || !categories || unsettled === undefined) return null;

  return (
    <List
      header={
        <>
          <WalletChips wallets={wallets} value={day.walletId} onChange={setChosenId} />
          {unsettled && <ClosingRow card walletId={day.walletId} day={unsettled} />}
          <DayCard {...day} days={days} onDate={(date) => setChosen({ date, on: today })} />
          <CashActions {...day} currency={currency} canTransfer={wallets.length > 1} />
        </>
      }
      rows={rows}
      onEndReached={loadMore}
      keyOf={({ id }) => id}
      empty={<EmptyState text={t('cash.quietDay')} />}
      renderRow={(record) => <WalletRecordRow record={record} categories={categories} />}
    />
  );
}

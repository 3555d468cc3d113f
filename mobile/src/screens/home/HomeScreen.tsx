import { useNavigation } from '@react-navigation/native';
import { homeSummary } from '#/db/home/summary';
import { useCategories } from '#/hooks/money/useCategories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { AdBanner } from '#/kit/layout/AdBanner';
import { Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { isTextLarge } from '#/kit/text/largeText';
import { useToday } from '#/platform/today';
import { RiskLine } from '#/screens/backup/RiskLine';
import { Attention } from './Attention';
import { BalanceCard } from './BalanceCard';
import { BudgetsCard } from './BudgetsCard';
import { DueCard } from './DueCard';
import { Latest } from './Latest';
import { MonthCard } from './MonthCard';
import { QuickAdd } from './QuickAdd';
import { ShopCard } from './ShopCard';

export function HomeScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const summary = useRead(homeSummary, useToday());
  const categories = useCategories();

  const add = { label: t('transaction.add'), onPress: () => navigation.navigate('TransactionForm') };
  const history = (
    <Button
      look="link"
      icon="search"
      label={t('history.title')}
      onPress={() => navigation.navigate('History')}
    />
  );
  const footer = (
    <>
      {!isTextLarge() && <QuickAdd />}
      <AdBanner />
    </>
  );
  return (
    <Screen root title={t('tab.home')} actions={history} add={add} footer={footer}>
      {summary && categories && (
        <>
          <Stack gap="sm">
            <RiskLine />
            <BalanceCard balances={summary.balances} wallets={summary.wallets} />
            {isTextLarge() && <QuickAdd />}
            <MonthCard month={summary.month} />
            <ShopCard shop={summary.shop} />
            {/* With no shop's card above it, the list of what is due is in sight and needs no count. */}
            <Attention due={summary.shop.length > 0 ? summary.due.length : 0} lowStock={summary.lowStock} />
          </Stack>
          <DueCard due={summary.due} />
          <BudgetsCard budgets={summary.budgets} />
          <Latest summary={summary} categories={categories} />
          <Button
            look="link"
            icon="wallet"
            label={t('transaction.addOpening')}
            onPress={() => navigation.navigate('TransactionForm', { opening: true })}
          />
        </>
      )}
    </Screen>
  );
}

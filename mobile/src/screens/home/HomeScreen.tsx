import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { TransactionRow } from '#/components/money/TransactionRow';
import { homeSummary } from '#/db/home/summary';
import { useCategories } from '#/hooks/money/useCategories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { nearDay } from '#/i18n/nearDay';
import { Button } from '#/kit/controls/Button';
import { AdBanner } from '#/kit/layout/AdBanner';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { useToday } from '#/platform/today';
import { RiskLine } from '#/screens/backup/RiskLine';
import { BalanceCard } from './BalanceCard';
import { BudgetsCard } from './BudgetsCard';
import { FlowCard } from './FlowCard';

export function HomeScreen() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const summary = useRead(homeSummary, today);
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
  return (
    <Screen root title={t('tab.home')} actions={history} add={add} footer={<AdBanner />}>
      {summary && categories && (
        <>
          <RiskLine />
          <BalanceCard balances={summary.balances} wallets={summary.wallets} />
          <FlowCard today={summary.today} month={summary.month} />
          <BudgetsCard budgets={summary.budgets} />
          <SectionTitle title={t('home.latest')} />
          <Card rows>
            {summary.latest.length === 0 && (
              <EmptyState text={t(summary.balances.length > 0 ? 'home.allAhead' : 'home.empty')} />
            )}
            {summary.latest.map((transaction, index) => (
              <Fragment key={transaction.id}>
                {index > 0 && <Divider />}
                <TransactionRow
                  transaction={transaction}
                  categoryName={categories.nameOf(transaction.categoryId)}
                  day={nearDay(locale, transaction.date, today)}
                />
              </Fragment>
            ))}
          </Card>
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

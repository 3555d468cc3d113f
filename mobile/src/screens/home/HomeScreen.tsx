import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { AdBanner } from '../../components/AdBanner';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/Status';
import { TransactionRow } from '../../components/TransactionRow';
import { homeSummary } from '../../db/home';
import { useCategories } from '../../hooks/useCategories';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { nearDay } from '../../i18n/nearDay';
import { useToday } from '../../stores/today';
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
          <BalanceCard balances={summary.balances} />
          <FlowCard today={summary.today} month={summary.month} />
          <BudgetsCard budgets={summary.budgets} />
          <SectionTitle title={t('home.latest')} />
          <Card rows>
            {summary.latest.length === 0 && <EmptyState text={t('home.empty')} />}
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

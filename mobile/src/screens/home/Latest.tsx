import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { TransactionRow } from '#/components/money/TransactionRow';
import type { HomeSummary } from '#/db/home/summary';
import type { Flow } from '#/db/money/totals';
import type { Categories } from '#/hooks/money/useCategories';
import { useLocale } from '#/i18n';
import { nearDay } from '#/i18n/nearDay';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { EmptyState } from '#/kit/layout/Status';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

function Today({ flows }: { flows: Flow[] }) {
  const { t } = useLocale();
  const shown = defaultFirst(flows, useSettings().defaultCurrency, { income: 0, expense: 0 });
  return (
    <Line spread wrap testID="flow-today" style={styles.today}>
      <Text variant="label">{t('common.today')}</Text>
      {shown.map(({ currency, income, expense }) => (
        <Line key={currency} wrap gap="md" style={styles.figures}>
          <Figure label={t('common.income')} value={income} currency={currency} variant="label" />
          <Figure label={t('common.expense')} value={expense} currency={currency} variant="label" />
        </Line>
      ))}
    </Line>
  );
}

/** The newest transactions, beneath what came in and went out today. */
export function Latest({ summary, categories }: { summary: HomeSummary; categories: Categories }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { latest, balances } = summary;
  return (
    <>
      <SectionTitle title={t('home.latest')} />
      <Card rows>
        {latest.length > 0 && <Today flows={summary.today} />}
        {latest.length === 0 && <EmptyState text={t(balances.length > 0 ? 'home.allAhead' : 'home.empty')} />}
        {latest.map((transaction) => (
          <Fragment key={transaction.id}>
            <Divider />
            <TransactionRow
              transaction={transaction}
              categoryName={categories.nameOf(transaction.categoryId)}
              day={nearDay(locale, transaction.date, today)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  today: { paddingVertical: space.sm, rowGap: 0 },
  figures: { maxWidth: '100%', rowGap: 0 },
});

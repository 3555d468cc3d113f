import { useNavigation } from '@react-navigation/native';
import { TransactionRow } from '#/components/money/TransactionRow';
import { listBudgets, type SpentBudget } from '#/db/budgets/budgets';
import { spendingPage } from '#/db/budgets/spending';
import { useCategories } from '#/hooks/money/useCategories';
import type { ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { monthOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { BudgetBar } from './BudgetBar';

/** A budget, and what was spent from it. */
export function BudgetScreen({ route: { params } }: ScreenProps<'Budget'>) {
  const budgets = useRead(listBudgets, monthOf(useToday()));
  const budget = budgets && (budgets.find(({ id }) => id === params.id) ?? null);
  useLeaveWhenGone(budget);
  return budget && <Spent budget={budget} />;
}

function Spent({ budget }: { budget: SpentBudget }) {
  const { t, day, period } = useLocale();
  const navigation = useNavigation();
  const { id, scope, categoryId, currency, from, to } = budget;
  const pages = usePages(spendingPage, { scope, categoryId, currency, from, to });
  const categories = useCategories();
  const edit = () => navigation.navigate('BudgetForm', { id });
  return (
    <Screen
      list
      title={budget.name}
      actions={<IconButton icon="edit" label={t('budget.edit')} onPress={edit} />}
    >
      <List
        header={
          <Card>
            <BudgetBar budget={budget} caption={period(budget)} onPress={edit} />
          </Card>
        }
        rows={categories && pages.rows}
        onEndReached={pages.loadMore}
        keyOf={(row) => row.id}
        empty={<EmptyState text={t('reports.noRecords')} />}
        renderRow={(row) => (
          <TransactionRow
            transaction={row}
            categoryName={categories!.nameOf(row.categoryId)}
            day={day(row.date)}
          />
        )}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { listBudgets, type SpentBudget } from '#/db/budgets/budgets';
import { useCategories } from '#/hooks/money/useCategories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Card } from '#/kit/layout/Card';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { monthOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { BudgetBar } from './BudgetBar';

export function BudgetsScreen() {
  const locale = useLocale();
  const { t, month, period } = locale;
  const navigation = useNavigation();
  const thisMonth = monthOf(useToday());
  const budgets = useRead(listBudgets, thisMonth);
  const categories = useCategories();

  const captionOf = (budget: SpentBudget) =>
    joinFacts(locale, [
      budget.categoryId ? categories?.nameOf(budget.categoryId) : t('budget.allExpenses'),
      budget.period === 'monthly' ? month(thisMonth) : period(budget),
    ]);
  return (
    <Screen
      list
      title={t('budget.title')}
      add={{ label: t('budget.add'), onPress: () => navigation.navigate('BudgetForm') }}
    >
      <List
        cards
        rows={categories && budgets}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t('budget.empty')} />}
        renderRow={(budget) => (
          <Card>
            <BudgetBar budget={budget} caption={captionOf(budget)} />
          </Card>
        )}
      />
    </Screen>
  );
}

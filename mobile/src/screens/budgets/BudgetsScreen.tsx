import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/Status';
import { listBudgets, type SpentBudget } from '../../db/budgets';
import { useCategories } from '../../hooks/useCategories';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { joinFacts } from '../../i18n/facts';
import { monthOf } from '../../lib/days';
import { useToday } from '../../stores/today';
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

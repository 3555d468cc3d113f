import { useNavigation } from '@react-navigation/native';
import type { SpentBudget } from '#/db/budgets/budgets';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { BudgetBar } from '#/screens/budgets/BudgetBar';

/** The most used up of the running budgets. */
export function BudgetsCard({ budgets }: { budgets: SpentBudget[] }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (budgets.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('budget.title')}>
        <Button look="link" label={t('budget.seeAll')} onPress={() => navigation.navigate('Budgets')} />
      </SectionTitle>
      <Card>
        {budgets.map((budget) => (
          <BudgetBar key={budget.id} budget={budget} />
        ))}
      </Card>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import type { SpentBudget } from '../../db/budgets';
import { useLocale } from '../../i18n';
import { BudgetBar } from '../budgets/BudgetBar';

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

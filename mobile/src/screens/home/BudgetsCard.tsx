import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { runningBudgets, type SpentBudget } from '#/db/budgets/budgets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Text } from '#/kit/text/Text';
import { budgetLevel } from '#/lib/budgets/usage';
import { useToday } from '#/platform/today';
import { BudgetBar } from '#/screens/budgets/BudgetBar';

const isOver = (budget: SpentBudget) => budgetLevel(budget) === 'over';
/** SQLite's word for no limit. */
const ALL = -1;

function MoreOver({ shown }: { shown: number }) {
  const { t } = useLocale();
  const number = useRead(runningBudgets, useToday(), ALL)?.slice(shown).filter(isOver).length;
  if (!number) return null;
  return (
    <Text variant="label" tone="lossInk">
      {t('budget.moreOver', { number })}
    </Text>
  );
}

/** The most used up of the running budgets. */
export const BudgetsCard = memo(function BudgetsCard({ budgets }: { budgets: SpentBudget[] }) {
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
        {budgets.every(isOver) && <MoreOver shown={budgets.length} />}
      </Card>
    </>
  );
});

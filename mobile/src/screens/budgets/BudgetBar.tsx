import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import type { SpentBudget } from '#/db/budgets/budgets';
import { useCategoryLook } from '#/hooks/money/useCategories';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Line } from '#/kit/layout/Layout';
import { Disc } from '#/kit/layout/Row';
import { ProgressBar } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { budgetLevel, percentSpent } from '#/lib/budgets/usage';
import { space } from '#/theme';

const TONES = {
  within: { bar: 'gainFill', ink: 'ink' },
  near: { bar: 'actionFill', ink: 'actionInk' },
  over: { bar: 'lossFill', ink: 'lossInk' },
} as const;

interface Props {
  budget: SpentBudget;
  caption?: string;
  /** Left out, a tap opens what was spent. */
  onPress?: () => void;
}

/** Spent against the limit. */
export function BudgetBar({ budget, caption, onPress }: Props) {
  const look = useCategoryLook(budget.categoryId);
  const { t, money, percent } = useLocale();
  const navigation = useNavigation();
  const { id, name, amount, spent, currency } = budget;
  const tones = TONES[budgetLevel(budget)];
  const used = percent(percentSpent(budget));
  const progress = t('budget.spentOf', { spent: money(spent, currency), limit: money(amount, currency) });
  const rest = t(spent > amount ? 'budget.over' : 'budget.left', {
    amount: money(Math.abs(amount - spent), currency),
  });
  return (
    <Touch
      label={[name, used, caption, progress, rest].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('Budget', { id }))}
      style={styles.budget}
    >
      <Line>
        {look ? <CategoryDisc {...look} /> : <Disc icon="budget" />}
        <Text style={styles.name}>{name}</Text>
        <Text variant="button" tone={tones.ink} style={styles.used}>
          {used}
        </Text>
      </Line>
      {caption && (
        <Text variant="caption" tone="inkSoft">
          {caption}
        </Text>
      )}
      <ProgressBar label={name} share={spent / amount} tone={tones.bar} />
      <Line spread wrap style={styles.figures}>
        <Text variant="caption" tone="inkSoft">
          {progress}
        </Text>
        <Text variant="label" tone={tones.ink}>
          {rest}
        </Text>
      </Line>
    </Touch>
  );
}

const styles = StyleSheet.create({
  budget: { gap: space.xs },
  name: { flex: 1 },
  used: { flexShrink: 0 },
  figures: { rowGap: 0 },
});

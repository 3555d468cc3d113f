import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeSummary } from '#/db/home/summary';
import type { Flow } from '#/db/money/totals';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { ProgressBar } from '#/kit/layout/Status';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

const SIDES = [
  { type: 'income', name: 'common.income', fill: 'gainFill' },
  { type: 'expense', name: 'common.expense', fill: 'lossFill' },
] as const;

/** This month's income and expense. The bars set its days so far against the same days of the last. */
export const MonthCard = memo(function MonthCard({ month }: Pick<HomeSummary, 'month'>) {
  const { t, money, dayAndMonth } = useLocale();
  const navigation = useNavigation();
  const shown = defaultFirst(month.whole, useSettings().defaultCurrency, { income: 0, expense: 0 });
  const { currency } = shown[0]!;
  const { from, to } = month.daysBefore;
  const inCurrency = (flows: Flow[]) => flows.find((flow) => flow.currency === currency);
  const [soFar, before] = [inCurrency(month.soFar), inCurrency(month.before)];
  const largest = Math.max(1, ...SIDES.flatMap(({ type }) => [soFar?.[type] ?? 0, before?.[type] ?? 0]));
  const period = from === to ? dayAndMonth(to) : `${dayAndMonth(from)} – ${dayAndMonth(to)}`;
  const against = before && t('home.against', { period });

  // In the order shown, so that voice control finds it by its words.
  const spoken = SIDES.flatMap(({ type, name }) => [
    t(name),
    ...[shown[0], before, ...shown.slice(1)].map((flow) => flow && money(flow[type], flow.currency)),
  ]);
  return (
    <Touch
      once
      testID="flow-month"
      label={[t('common.thisMonth'), against, ...spoken].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Trends')}
      style={[useCardStyles().card, styles.card]}
    >
      <Line>
        <Line grow spread wrap style={styles.tight}>
          <Text variant="label">{t('common.thisMonth')}</Text>
          {before && (
            <Text variant="caption" tone="inkSoft">
              {against}
            </Text>
          )}
        </Line>
        <Icon name="next" tone="inkSoft" />
      </Line>
      <Line wrap gap="none" style={styles.columns}>
        {SIDES.map(({ type, name, fill }) => (
          <Stack key={type} gap="none" style={styles.column}>
            <Line gap="xs">
              <Icon name={type} tone={fill} size={space.lg} />
              <Text variant="caption" tone="inkSoft">
                {t(name)}
              </Text>
            </Line>
            <Amount value={shown[0]![type]} currency={currency} variant="heading" />
            {before && (
              <View aria-hidden style={styles.bars}>
                <ProgressBar label={t(name)} share={(soFar?.[type] ?? 0) / largest} tone={fill} />
                <ProgressBar label={t(name)} share={before[type] / largest} tone="tabInk" />
                <Amount value={before[type]} currency={currency} variant="caption" tone="inkSoft" />
              </View>
            )}
            {shown.slice(1).map((flow) => (
              <Amount key={flow.currency} value={flow[type]} currency={flow.currency} />
            ))}
          </Stack>
        ))}
      </Line>
    </Touch>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: space.xs },
  tight: { rowGap: 0 },
  columns: { alignItems: 'flex-start', rowGap: space.sm },
  column: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingEnd: space.md },
  bars: { gap: 2, paddingTop: 2 },
});

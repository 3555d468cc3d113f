import { StyleSheet } from 'react-native';
import type { Flow } from '#/db/money/totals';
import { useLocale } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';

function PeriodFlows({ title, flows, testID }: { title: string; flows: Flow[]; testID: string }) {
  const { t } = useLocale();
  const shown = defaultFirst(flows, useSettings().defaultCurrency, { income: 0, expense: 0 });
  return (
    <Stack gap="xs" testID={testID}>
      <Text variant="label">{title}</Text>
      <Line wrap style={styles.columns}>
        {(['income', 'expense'] as const).map((type) => (
          <Stack key={type} gap="none" accessible style={styles.column}>
            <Text variant="caption" tone="inkSoft">
              {t(type === 'income' ? 'common.income' : 'common.expense')}
            </Text>
            {shown.map((flow) => (
              <Amount
                key={flow.currency}
                value={flow[type]}
                currency={flow.currency}
                variant="heading"
                tone={flow[type] === 0 ? 'inkSoft' : type === 'income' ? 'gainInk' : 'ink'}
              />
            ))}
          </Stack>
        ))}
      </Line>
    </Stack>
  );
}

/** Today's and this month's income and expense. */
export function FlowCard({ today, month }: { today: Flow[]; month: Flow[] }) {
  const { t } = useLocale();
  return (
    <Card>
      <PeriodFlows title={t('common.today')} flows={today} testID="flow-today" />
      <Divider />
      <PeriodFlows title={t('common.thisMonth')} flows={month} testID="flow-month" />
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

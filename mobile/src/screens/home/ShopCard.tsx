import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shopDay } from '#/db/shop/cash/summary';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { withFirst } from '#/lib/money/byCurrency';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

const CELLS = [
  { figure: 'cash', label: 'profit.cash', part: 'cash' },
  { figure: 'sales', label: 'cash.todaysSales', part: 'cash' },
  { figure: 'willGet', label: 'cash.willGet', part: 'customers' },
  { figure: 'willGive', label: 'suppliers.willGive', part: 'suppliers' },
] as const;

/** The shop at a glance. Absent until it has records. */
export function ShopCard() {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const days = withFirst(useSettings().defaultCurrency, useRead(shopDay, useToday()) ?? []);
  if (days.length === 0) return null;

  return (
    <Card>
      <Line>
        <Icon name="shop" tone="actionInk" />
        <Text variant="heading" role="heading">
          {t('cash.shop')}
        </Text>
      </Line>
      <Line wrap testID="shop-card" style={styles.cells}>
        {CELLS.filter(({ figure }) => days[0]![figure] !== null).map(({ figure, label, part }) => {
          const shown = days.filter((day, index) => index === 0 || day[figure]);
          return (
            <Touch
              key={figure}
              once
              label={[t(label), ...shown.map((day) => money(day[figure]!, day.currency))].join(', ')}
              onPress={() =>
                navigation.navigate('LedgerTab', { screen: 'Ledger', params: { part }, pop: true })
              }
              style={styles.cell}
            >
              <Text variant="caption" tone="inkSoft">
                {t(label)}
              </Text>
              {shown.map((day) => (
                <Amount key={day.currency} value={day[figure]!} currency={day.currency} variant="heading" />
              ))}
            </Touch>
          );
        })}
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: 'flex-start', rowGap: space.xs },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { HomeSummary } from '#/db/home/summary';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Disc } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { isTextLarge } from '#/kit/text/largeText';
import { Text } from '#/kit/text/Text';
import { withFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

const CELLS = [
  { figure: 'cash', label: 'profit.cash', part: 'cash' },
  { figure: 'sales', label: 'cash.todaysSales', part: 'cash' },
  { figure: 'willGet', label: 'cash.willGet', part: 'customers' },
  { figure: 'willGive', label: 'suppliers.willGive', part: 'suppliers' },
] as const;

/** Below this width, two columns of amounts need the picture's room. */
const NARROW = 360;

/** The shop at a glance. Absent until it has records. */
export const ShopCard = memo(function ShopCard({ shop }: Pick<HomeSummary, 'shop'>) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const { card } = useCardStyles();
  const pictured = useWindowDimensions().width >= NARROW && !isTextLarge();
  const days = withFirst(useSettings().defaultCurrency, shop);
  if (days.length === 0) return null;

  return (
    <Line gap="md" role="group" aria-label={t('cash.shop')} style={[card, styles.card]}>
      {pictured && <Disc icon="shop" />}
      <Line grow wrap gap="none" testID="shop-card" style={styles.cells}>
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
    </Line>
  );
});

const styles = StyleSheet.create({
  cells: { alignItems: 'flex-start' },
  card: { paddingVertical: space.xs },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingEnd: space.md },
});

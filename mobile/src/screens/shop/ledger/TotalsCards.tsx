import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Dues } from '#/db/shop/dues';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { TRADE } from '#/lib/shop/figures';
import { size, space } from '#/theme';
import { allTimeFigures, splitFigures, type NamedFigure } from './figures';

/** On a shorter screen the outstanding amount is set small, to keep the room for customers. */
const LARGE_FROM_HEIGHT = 660;

function Cells({ figures, currency }: { figures: NamedFigure[]; currency: string }) {
  const { t } = useLocale();
  return (
    <Line wrap gap="md" style={styles.cells}>
      {figures.map(([label, value]) => (
        <View key={label} style={[styles.cell, figures.length === 3 ? styles.third : styles.half]}>
          <Text variant="caption" tone="inkSoft">
            {t(label)}
          </Text>
          <Amount value={value} currency={currency} variant="label" />
        </View>
      ))}
    </Line>
  );
}

function TotalsCard({ dues, style }: { dues: Dues; style?: ViewStyle }) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const { currency, allTime } = dues;
  const title = t('ledger.outstandingIn', { currency });
  const totals = allTimeFigures(allTime);
  const large = useWindowDimensions().height >= LARGE_FROM_HEIGHT;
  // With no advances, all that is outstanding is to collect.
  const split = dues.advances > 0 ? splitFigures(dues) : [];
  const spoken = [...totals, ...split].map(([label, value]) => `${t(label)} ${money(value, currency)}`);
  return (
    <Touch
      label={[`${title} ${money(TRADE.balanceOf(allTime), currency)}`, ...spoken].join(', ')}
      onPress={() => navigation.navigate('Dues', { currency })}
      style={[useCardStyles().card, styles.card, style]}
    >
      <View>
        <Line gap="xs">
          <Line spread wrap style={styles.headline}>
            <Text variant="label" tone="inkSoft">
              {title}
            </Text>
            {!large && <Amount value={TRADE.balanceOf(allTime)} currency={currency} variant="heading" />}
          </Line>
          {large && <Icon name="budget" tone="actionInk" />}
          <Icon name="next" tone="actionInk" />
        </Line>
        {large && <Amount value={TRADE.balanceOf(allTime)} currency={currency} variant="balance" />}
      </View>
      <Cells figures={totals} currency={currency} />
      {split.length > 0 && (
        <>
          <Divider />
          <Cells figures={split} currency={currency} />
        </>
      )}
    </Touch>
  );
}

/** Several currencies slide sideways, each showing the edge of the next, so that customers stay in sight. */
export function TotalsCards({ dues }: { dues: Dues[] }) {
  const width = Math.min(useWindowDimensions().width, size.page) - 2 * space.lg - space.xl;
  if (dues.length < 2) return dues.map((one) => <TotalsCard key={one.currency} dues={one} />);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.slider}
      contentContainerStyle={styles.slides}
    >
      {dues.map((one) => (
        <TotalsCard key={one.currency} dues={one} style={{ width }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', gap: space.xs, paddingVertical: space.md },
  headline: { flex: 1, rowGap: 0 },
  cells: { rowGap: space.xs, alignItems: 'flex-end' },
  cell: { maxWidth: '100%' },
  half: { minWidth: '46%' },
  third: { flexGrow: 1 },
  slider: { marginHorizontal: -space.lg },
  slides: { gap: space.sm, paddingHorizontal: space.lg },
});

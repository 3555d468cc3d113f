import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Amount } from '../../components/Amount';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Line } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import type { Dues } from '../../db/dues';
import { useLocale } from '../../i18n';
import { outstanding } from '../../lib/dues';
import { size, space } from '../../theme';
import { allTimeFigures, splitFigures, type NamedFigure } from './figures';

const SPLIT_FROM_HEIGHT = 600;

function Cells({ figures, currency }: { figures: NamedFigure[]; currency: string }) {
  const { t } = useLocale();
  return (
    <Line wrap gap="lg" style={styles.cells}>
      {figures.map(([label, value]) => (
        <View key={label} style={styles.cell}>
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
  // With no advances, all that is outstanding is to collect. A short phone keeps the room for customers.
  const tall = useWindowDimensions().height >= SPLIT_FROM_HEIGHT;
  const split = dues.advances > 0 && tall ? splitFigures(dues) : [];
  const spoken = [...totals, ...split].map(([label, value]) => `${t(label)} ${money(value, currency)}`);
  return (
    <Touch
      label={[`${title} ${money(outstanding(allTime), currency)}`, ...spoken].join(', ')}
      onPress={() => navigation.navigate('Dues', { currency })}
      style={[useCardStyles().card, styles.card, style]}
    >
      <View>
        <Line gap="xs">
          <Text variant="label" tone="inkSoft" style={styles.headline}>
            {title}
          </Text>
          <Icon name="budget" tone="actionInk" />
          <Icon name="next" tone="actionInk" />
        </Line>
        <Amount value={outstanding(allTime)} currency={currency} variant="balance" />
      </View>
      <Cells figures={totals} currency={currency} />
      {split.length > 0 && <Cells figures={split} currency={currency} />}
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
  card: { justifyContent: 'flex-start', gap: space.sm, paddingVertical: space.md },
  headline: { flex: 1 },
  cells: { rowGap: space.xs, alignItems: 'flex-end' },
  cell: { maxWidth: '100%' },
  slider: { marginHorizontal: -space.lg },
  slides: { gap: space.sm, paddingHorizontal: space.lg },
});

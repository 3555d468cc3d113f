import type { Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Dues } from '#/db/shop/dues';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { forParty } from '#/i18n/names/suppliers';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { TRADE } from '#/lib/shop/figures';
import { size, space } from '#/theme';
import { mainFigures } from './figures';

/** On a shorter screen the outstanding amount is set small, to keep the room for customers. */
const LARGE_FROM_HEIGHT = 660;

interface Props {
  party: Party;
  dues: Dues;
  style?: ViewStyle;
}

/** One large figure and the two that it comes from. The rest are a tap away. */
function TotalsCard({ party, dues: { currency, allTime, toCollect }, style }: Props) {
  const locale = forParty(useLocale(), party);
  const { t, money } = locale;
  const navigation = useNavigation();
  const large = useWindowDimensions().height >= LARGE_FROM_HEIGHT;
  // An advance to one supplier does not lessen what another is to be given.
  const [title, headline] =
    party === 'supplier'
      ? [joinFacts(locale, [t('suppliers.willGive'), currency]), toCollect]
      : [t('ledger.outstandingIn', { currency }), TRADE.balanceOf(allTime)];
  const totals = mainFigures(allTime);
  const spoken = totals.map(([label, value]) => `${t(label)} ${money(value, currency)}`);
  return (
    <Touch
      label={[`${title} ${money(headline, currency)}`, ...spoken].join(', ')}
      onPress={() => navigation.navigate('Dues', { currency, party })}
      style={[useCardStyles().card, styles.card, style]}
    >
      <View>
        <Line gap="xs">
          <Line spread wrap style={styles.headline}>
            <Text variant="label" tone="inkSoft">
              {title}
            </Text>
            {!large && <Amount value={headline} currency={currency} variant="heading" />}
          </Line>
          <Icon name="next" tone="actionInk" />
        </Line>
        {large && <Amount value={headline} currency={currency} variant="balance" />}
      </View>
      <Line wrap gap="md" style={styles.cells}>
        {totals.map(([label, value]) => (
          <View key={label} style={styles.cell}>
            <Text variant="caption" tone="inkSoft">
              {t(label)}
            </Text>
            <Amount value={value} currency={currency} variant="label" />
          </View>
        ))}
      </Line>
    </Touch>
  );
}

/** Several currencies slide sideways, each showing the edge of the next, so that customers stay in sight. */
export function TotalsCards({ party, dues }: { party: Party; dues: Dues[] }) {
  const width = Math.min(useWindowDimensions().width, size.page) - 2 * space.lg - space.xl;
  if (dues.length < 2) return dues.map((one) => <TotalsCard key={one.currency} party={party} dues={one} />);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.slider}
      contentContainerStyle={styles.slides}
    >
      {dues.map((one) => (
        <TotalsCard key={one.currency} party={party} dues={one} style={{ width }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', gap: space.xs, paddingVertical: space.md },
  headline: { flex: 1, rowGap: 0 },
  cells: { rowGap: space.xs, alignItems: 'flex-end' },
  cell: { minWidth: '46%', maxWidth: '100%' },
  slider: { marginHorizontal: -space.lg },
  slides: { gap: space.sm, paddingHorizontal: space.lg },
});

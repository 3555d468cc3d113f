import type { Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Ageing } from '#/db/shop/dues/ageing';
import { useLocale } from '#/i18n';
import { BAND_NAMES } from '#/i18n/names/shop';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { radius, size, space, useColors } from '#/theme';

interface Props {
  aged: Ageing;
  /** With the entries dated ahead. */
  owed: number;
  currency: string;
  party: Party;
}

export function AgeingCard({ aged, owed, currency, party }: Props) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const colors = useColors();

  const fills = [colors.gainFill, colors.actionFill, colors.lossFill, colors.ink];
  const bands = BAND_NAMES.map((name, band) => ({
    name,
    band,
    amount: aged.bands[band] ?? 0,
    fill: { backgroundColor: fills[band] },
  }));
  const opening = (title: string, amount: number, band?: number) => ({
    title,
    label: `${title}, ${money(amount, currency)}`,
    trailing: <Amount value={amount} currency={currency} />,
    end: 'next' as const,
    onPress: () => navigation.navigate('Debtors', { currency, party, band }),
  });

  return (
    <Card>
      <SectionTitle title={t('ledger.ageing')} />
      <Line aria-hidden gap="none" style={[styles.bar, { backgroundColor: colors.well }]}>
        {bands.map(
          ({ band, amount, fill }) =>
            amount > 0 && <View key={band} style={[styles.part, fill, { flexGrow: amount }]} />,
        )}
      </Line>
      <Stack gap="none">
        {bands.map(({ name, band, amount, fill }) => (
          <Row key={band} leading={<View style={[styles.dot, fill]} />} {...opening(t(name), amount, band)} />
        ))}
        <Divider />
        <Row
          leading={<Icon name="remind" tone="lossInk" />}
          {...opening(t('ledger.overdue'), aged.overdue)}
        />
        <Text variant="caption" tone="inkSoft">
          {t('ledger.overdueRule')}
        </Text>
        {aged.bands.reduce((sum, amount) => sum + amount) !== owed && (
          <Text variant="caption" tone="inkSoft">
            {t('ledger.agedToday')}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.md, gap: 2, borderRadius: radius.round, overflow: 'hidden', alignItems: 'stretch' },
  part: { minWidth: size.bar },
  dot: { width: space.md, height: space.md, marginHorizontal: 3, borderRadius: radius.round },
});

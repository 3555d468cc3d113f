import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Line } from '#/kit/layout/Layout';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { textRoom } from '#/platform/host';
import { radius, space, tint, useColors, type ColorName } from '#/theme';

interface TileProps {
  icon: IconName;
  tone: ColorName;
  text: string;
  count: number;
  onPress: () => void;
}

function Tile({ icon, tone, text, count, onPress }: TileProps) {
  const number = useLocale().number(count);
  const backgroundColor = tint(useColors()[tone]);
  if (count === 0) return null;
  return (
    <Touch once label={`${text}, ${number}`} onPress={onPress} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <Text variant="heading" style={styles.count}>
        {number}
      </Text>
    </Touch>
  );
}

/** How many things are due, and how many products are low. Absent with none. */
export const Attention = memo(function Attention({ due, lowStock }: { due: number; lowStock: number }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (due + lowStock === 0) return null;
  const openDue = () => navigation.navigate('Due');
  const openStock = () => navigation.navigate('StockTab', { screen: 'Stock', pop: true });
  return (
    <Line wrap style={styles.tiles}>
      <Tile icon="remind" tone="actionInk" text={t('repeat.due')} count={due} onPress={openDue} />
      <Tile icon="stock" tone="lossInk" text={t('stock.low')} count={lowStock} onPress={openStock} />
    </Line>
  );
});

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: textRoom(150),
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  count: { flexShrink: 0 },
});

import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Disc } from '#/kit/layout/Row';
import type { IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { textRoom } from '#/platform/host';
import { REPORT_TITLES } from '#/services/reports/contents';
import { REPORT_TYPES } from '#/services/reports/report';
import { space } from '#/theme';

const TILES = [...REPORT_TYPES, 'months'] as const;
type Tile = (typeof TILES)[number];

const ICONS: Record<Tile, IconName> = {
  transactions: 'transfer',
  statement: 'customer',
  ledger: 'ledger',
  suppliers: 'shop',
  profit: 'cash',
  stock: 'stock',
  projects: 'projects',
  budgets: 'budget',
  months: 'table',
};

/** Each report as a picture with its name. */
export function ReportTiles({ onOpen }: { onOpen: (type: Tile) => void }) {
  const { t } = useLocale();
  const { card } = useCardStyles();
  return (
    <Line wrap style={styles.tiles}>
      {TILES.map((type) => (
        <Touch
          once
          key={type}
          label={t(REPORT_TITLES[type])}
          onPress={() => onOpen(type)}
          style={[card, styles.tile]}
        >
          <Disc icon={ICONS[type]} />
          <Text variant="label" align="center">
            {t(REPORT_TITLES[type])}
          </Text>
        </Touch>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: textRoom(100),
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});

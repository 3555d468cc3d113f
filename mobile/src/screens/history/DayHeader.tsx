import { memo } from 'react';
import { Amount } from '../../components/Amount';
import { Line } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { DayHeading } from '../../db/history/browse';
import { useLocale } from '../../i18n';
import { changeOf } from '../../lib/history/totals';
import { space, themedStyles } from '../../theme';

/** A day, and what its listed rows add to the balance in each currency. */
export const DayHeader = memo(function DayHeader({ heading }: { heading: DayHeading }) {
  const { dayInFull } = useLocale();
  const styles = useStyles();
  return (
    <Line wrap accessible role="heading" style={styles.header}>
      <Text variant="label" tone="inkSoft" style={styles.day}>
        {dayInFull(heading.date)}
      </Text>
      {heading.totals.map((totals) => (
        <Amount
          key={totals.currency}
          value={changeOf(totals)}
          currency={totals.currency}
          signed
          variant="label"
          tone="inkSoft"
        />
      ))}
    </Line>
  );
});

const useStyles = themedStyles((colors) => ({
  header: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.well,
  },
  day: { flexGrow: 1, flexShrink: 1 },
}));

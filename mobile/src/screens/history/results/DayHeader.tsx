import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DayHeading, Listing } from '#/db/history/browse';
import { totalsByDay } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Line } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { changeOf, type Totals } from '#/lib/history/totals';
import { dayPeriod, type Day } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import { size, space, themedStyles } from '#/theme';

const Changes = ({ totals }: { totals: Totals[] }) =>
  totals.map((figures) => (
    <Amount
      key={figures.currency}
      value={changeOf(figures)}
      currency={figures.currency}
      signed
      variant="label"
      tone="inkSoft"
    />
  ));

/** For a day so busy that its rows were shown first. */
function LateChanges({ listing: { scope, filter }, day }: { listing: Listing; day: Day }) {
  const totals = useFigures(totalsByDay, { scope, filter: { ...filter, period: dayPeriod(day) } });
  return <Changes totals={totals ?? []} />;
}

/** A day, and what its listed rows add to the balance in each currency. */
export const DayHeader = memo(function DayHeader({
  heading,
  listing,
}: {
  heading: DayHeading;
  listing: Listing;
}) {
  const { dayInFull } = useLocale();
  const styles = useStyles();
  // On a short screen the padding would cost the fifth record.
  const roomy = useWindowDimensions().height >= size.tall;
  const { date, totals } = heading;
  return (
    <Line wrap accessible role="heading" style={[styles.header, roomy && styles.roomy]}>
      <Text variant="label" tone="inkSoft" style={styles.day}>
        {dayInFull(date)}
      </Text>
      {totals ? <Changes totals={totals} /> : <LateChanges listing={listing} day={date} />}
    </Line>
  );
});

const useStyles = themedStyles((colors) => ({
  header: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.lg,
    backgroundColor: colors.well,
  },
  roomy: { paddingVertical: space.xs },
  day: { flexGrow: 1 },
}));

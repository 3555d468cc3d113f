import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '#/db/history/browse';
import { summarize } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { useCardStyles } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { withFirst } from '#/lib/money/byCurrency';
import { ALL_TIME } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import { periodText } from '#/screens/history/words';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';
import { CurrencySummary, useFitsSideBySide } from './CurrencySummary';

/** More than these would push the rows off the screen. */
const CURRENCIES_SHOWN = 2;

/** The totals of all the rows that a listing has, one currency at a time. */
export const SummaryCard = memo(function SummaryCard({
  listing,
  counted,
}: {
  listing: Listing;
  counted: boolean;
}) {
  const locale = useLocale();
  const { defaultCurrency } = useSettings();
  const { card } = useCardStyles();
  const summaries = useFigures(summarize, listing);
  const [showsAll, setShowsAll] = useState(false);
  const [height, setHeight] = useState(0);
  const shown = withFirst(defaultCurrency, summaries ?? []).slice(0, showsAll ? undefined : CURRENCIES_SHOWN);
  const sideBySide = useFitsSideBySide(shown);

  // The card keeps its size while new figures are read, so that the rows beneath it do not jump.
  if (!summaries) return <View style={[card, { height }]} />;
  if (summaries.length === 0) return null;
  const count = summaries.reduce((sum, { totals }) => sum + totals.count, 0);
  // "All time" would mislabel the totals of a search for a month.
  const { period, terms } = listing.filter;
  const dated = terms?.some(({ readings }) => readings?.some(({ dates }) => dates));
  return (
    <Stack
      gap="xs"
      style={[card, styles.card]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {counted && (
        <Line spread wrap aria-live="polite" style={styles.tight}>
          <Text variant="button">{locale.t('history.records', { count })}</Text>
          <Text variant="label" tone="inkSoft">
            {!dated && periodText(locale, period ?? ALL_TIME)}
          </Text>
        </Line>
      )}
      {shown.map((summary, index) => (
        <Stack gap="xs" key={summary.currency}>
          {index > 0 && <Divider />}
          <CurrencySummary scope={listing.scope} sideBySide={sideBySide} {...summary} />
        </Stack>
      ))}
      {shown.length < summaries.length && (
        <Button look="link" label={locale.t('history.allCurrencies')} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.md },
  tight: { rowGap: 0 },
});

import { memo, useState } from 'react';
import { View } from 'react-native';
import type { Listing } from '#/db/history/browse';
import { summarize } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { flowsOf, netOf } from '#/lib/history/totals';
import { sumBy } from '#/lib/lists';
import { withFirst } from '#/lib/money/byCurrency';
import { ALL_TIME } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import { periodText } from '#/screens/history/words';
import { useSettings } from '#/stores/settings';
import { size, space, themedStyles } from '#/theme';
import { CurrencySummary, Flows, useFitsSideBySide } from './CurrencySummary';

/** More than these would push the rows off the screen. */
const CURRENCIES_SHOWN = 2;

interface Props {
  listing: Listing;
  counted: boolean;
  /** One line of one currency, until it is tapped. */
  brief: boolean;
}

/** The totals of all the rows that a listing has, one currency at a time. */
export const SummaryCard = memo(function SummaryCard({ listing, counted, brief }: Props) {
  const locale = useLocale();
  const { t, money } = locale;
  const { defaultCurrency } = useSettings();
  const { card } = useCardStyles();
  const styles = useStyles();
  const summaries = useFigures(summarize, listing);
  const [showsAll, setShowsAll] = useState(false);
  const [height, setHeight] = useState<number>(size.target);
  const all = withFirst(defaultCurrency, summaries ?? []);
  const shown = all.slice(0, showsAll ? undefined : CURRENCIES_SHOWN);
  const sideBySide = useFitsSideBySide(shown, 'button');
  const [first, ...others] = all.filter(({ totals }) => totals.count > 0);
  const fitsLine = useFitsSideBySide(first ? [first] : [], 'label');
  const { scope, filter } = listing;

  // The card keeps its size while new figures are read, so that the rows beneath it do not jump.
  if (!summaries) return <View style={{ height }} />;
  if (all.length === 0) return null;

  const line = brief && !showsAll && first && (
    <Touch
      label={[...flowsOf(scope, first), { name: 'history.net' as const, amount: netOf(first.totals) }]
        .map(({ name, amount }) => `${t(name)} ${money(amount, first.currency)}`)
        .join(', ')}
      aria-expanded={false}
      onPress={() => setShowsAll(true)}
      style={styles.brief}
    >
      <Stack grow gap="none">
        <Flows scope={scope} sideBySide={fitsLine} variant="label" {...first} />
      </Stack>
      <View style={styles.more}>
        {others.length > 0 && <Text variant="tab" tone="inkSoft">{`+${locale.number(others.length)}`}</Text>}
        <Icon name="expand" tone="inkSoft" />
      </View>
    </Touch>
  );
  const count = sumBy(all, ({ totals }) => totals.count);
  // "All time" would mislabel the totals of a search for a month.
  const dated = filter.terms?.some(({ dates }) => dates);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {line || (
        <Stack gap="xs" style={[card, styles.card]}>
          {counted && (
            <Line spread wrap aria-live="polite" style={styles.tight}>
              <Text variant="button">{t('history.records', { count })}</Text>
              <Text variant="label" tone="inkSoft">
                {!dated && periodText(locale, filter.period ?? ALL_TIME)}
              </Text>
            </Line>
          )}
          {shown.map((summary, index) => (
            <Stack gap="xs" key={summary.currency}>
              {index > 0 && <Divider />}
              <CurrencySummary scope={scope} sideBySide={sideBySide} {...summary} />
            </Stack>
          ))}
          {shown.length < all.length && (
            <Button look="link" label={t('history.allCurrencies')} onPress={() => setShowsAll(true)} />
          )}
        </Stack>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    marginVertical: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  brief: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  more: { alignItems: 'center' },
  tight: { rowGap: 0 },
}));

import { Pressable, View } from 'react-native';
import { totalsByMonth } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { monthOf, yearOf, yearPeriod } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { useYear } from '#/screens/history/useYear';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { radius, size, space, themedStyles, tint, useColors } from '#/theme';
import { ActivityCalendar } from './ActivityCalendar';

const SIDES = ['plus', 'minus'] as const;

/** The year as twelve months of bars, and beneath it the days of the browsed one. */
export function Overview({ history }: { history: History }) {
  const locale = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const { view, change, asked } = history;
  const year = yearOf(view.day);
  const found = useFigures(totalsByMonth, {
    ...asked,
    filter: { ...asked.filter, period: yearPeriod(year) },
  });
  const { months, largest, currency, currencyChips } = useYear(found ?? [], year);

  const spoken = months.flatMap(({ month, totals }) => {
    if (!totals) return [];
    const sides = SIDES.map(
      (side) => `${locale.t(SCOPE_WORDS[view.scope][side])} ${locale.money(totals[side], currency)}`,
    );
    return [locale.month(month), ...sides];
  });
  // Beneath a bar there is room for one letter, or for the month's number.
  const { narrow } = locale.monthNames;
  const initials = narrow.every((name) => name.length === 1);
  // A bar is narrower than a thumb, so it is only a short cut: the arrows and the month's name reach the same.
  const bars = months.map(({ month, totals }, index) => (
    <Pressable
      key={month}
      testID="month-bar"
      accessible={false}
      tabIndex={-1}
      onPress={() => change({ day: `${month}-01` })}
      style={[styles.month, month === monthOf(view.day) && styles.browsed]}
    >
      <View style={styles.bars}>
        {SIDES.map((side) => {
          const height = totals?.[side] ? Math.max(2, (totals[side] / largest) * size.target) : 0;
          return (
            <View
              key={side}
              style={[styles.bar, { height, backgroundColor: colors[SIDE_FILLS[view.scope][side]] }]}
            />
          );
        })}
      </View>
      <Text variant="tab" align="center">
        {initials ? narrow[index] : locale.digits(index + 1)}
      </Text>
    </Pressable>
  ));

  return (
    <Stack gap="sm" style={styles.overview}>
      <View
        accessible
        role="img"
        aria-label={[locale.digits(year), ...spoken].join(', ')}
        style={styles.year}
      >
        {bars}
      </View>
      <ActivityCalendar history={history} currency={currency} />
      {currencyChips}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  overview: { paddingTop: space.sm, paddingHorizontal: space.lg },
  year: { flexDirection: 'row' },
  month: {
    flex: 1,
    paddingTop: space.xs,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  browsed: { borderColor: colors.actionInk, backgroundColor: tint(colors.actionFill) },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: size.target,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  bar: { width: '34%', borderTopLeftRadius: 2, borderTopRightRadius: 2 },
}));

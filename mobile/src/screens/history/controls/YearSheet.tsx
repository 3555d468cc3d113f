import { useState } from 'react';
import { View } from 'react-native';
import { totalsByMonth } from '#/db/history/figures';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Stepper } from '#/kit/controls/Stepper';
import { Touch } from '#/kit/controls/Touch';
import { Line } from '#/kit/layout/Layout';
import { Sheet } from '#/kit/overlays/Sheet';
import { Text } from '#/kit/text/Text';
import { stepFrom } from '#/lib/history/periods';
import type { HistoryView } from '#/lib/history/view';
import { firstDayOf, monthOf, monthsInYear, yearOf, yearOfMonth, yearPeriod } from '#/lib/time/days';
import type { History } from '#/screens/history/useHistory';
import { useYear } from '#/screens/history/useYear';
import { SIDE_FILLS } from '#/screens/history/words';
import { radius, size, space, themedStyles, useColors } from '#/theme';

/** A year's months with their totals, and every year that has records one tap away. */
export function YearSheet({
  history: { view, change, asked },
  onClose,
}: {
  history: History;
  onClose: () => void;
}) {
  const { t, digits, money, month: monthText, monthNames } = useLocale();
  const styles = useStyles();
  const [year, setYear] = useState(yearOf(view.day));
  const colors = useColors();
  const found = useRead(totalsByMonth, { ...asked, filter: { ...asked.filter, period: undefined } }) ?? [];

  const years = [...new Set(found.map(({ key }) => yearOfMonth(key)))].reverse();
  const { months, largest, currency, currencyChips } = useYear(found, year);
  const fills = [SIDE_FILLS[view.scope].plus, SIDE_FILLS[view.scope].minus].map((fill) => ({
    backgroundColor: colors[fill],
  }));

  function open(changes: Partial<HistoryView>) {
    onClose();
    change(changes);
  }

  function cell({ month, totals }: (typeof months)[number], index: number) {
    const name = monthNames.short[index];
    const amounts = totals ? [totals.plus, 0 - totals.minus] : [];
    const texts = amounts.map((amount) => money(amount, currency, { signed: true }));
    return (
      <Touch
        key={index}
        label={[name, ...texts, monthText(month)].join(', ')}
        onPress={() => open({ day: firstDayOf(month) })}
        style={[styles.month, month === monthOf(view.day) && styles.current]}
      >
        <Text variant="label">{name}</Text>
        {amounts.map((amount, side) => (
          <View key={side}>
            <Text variant="caption" tone="inkSoft">
              {texts[side]}
            </Text>
            <View style={[styles.bar, fills[side], { width: `${(Math.abs(amount) / largest) * 100}%` }]} />
          </View>
        ))}
      </Touch>
    );
  }

  return (
    <Sheet title={t('history.chooseMonth')} onClose={onClose}>
      <View>
        <Stepper
          title={digits(year)}
          previousLabel={t('common.previousYear')}
          nextLabel={t('common.nextYear')}
          onStep={(step) => setYear(yearOf(stepFrom(yearPeriod(year).from, 'month', step * monthsInYear())))}
        />
        {years.some((other) => other !== yearOf(view.day)) && (
          <Chips scroll>
            {years.map((other) => (
              <Chip
                key={other}
                text={digits(other)}
                selected={other === year}
                onPress={() => setYear(other)}
              />
            ))}
          </Chips>
        )}
        {currencyChips}
      </View>
      <Line wrap gap="xs" style={styles.months}>
        {months.map(cell)}
      </Line>
      <Button
        look="secondary"
        label={t('history.wholeYear')}
        onPress={() => open({ range: yearPeriod(year) })}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  months: { alignItems: 'stretch' },
  month: {
    flexGrow: 1,
    minWidth: '32%',
    maxWidth: '100%',
    justifyContent: 'flex-start',
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  current: { borderColor: colors.actionInk },
  bar: { height: size.bar / 2, borderRadius: radius.round },
}));

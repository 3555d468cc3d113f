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
import { makeMonth, monthOf, yearOf, yearPeriod } from '#/lib/time/days';
import type { History } from '#/screens/history/useHistory';
import { useSettings } from '#/stores/settings';
import { radius, size, space, themedStyles } from '#/theme';

const distinct = <Value,>(values: Value[]) => [...new Set(values)];

/** A year's twelve months with their totals, and every year that has records one tap away. */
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
  const [wanted, setWanted] = useState(useSettings().defaultCurrency);
  const months = useRead(totalsByMonth, { ...asked, filter: { ...asked.filter, period: undefined } }) ?? [];

  const years = distinct(months.map(({ key }) => yearOf(key))).reverse();
  const ofYear = months.filter(({ key }) => yearOf(key) === year);
  const currencies = distinct(ofYear.map(({ currency }) => currency)).sort();
  const currency = currencies.includes(wanted) ? wanted : (currencies[0] ?? wanted);
  const drawn = ofYear.filter((totals) => totals.currency === currency);
  const largest = Math.max(1, ...drawn.flatMap(({ plus, minus }) => [plus, minus]));
  const fills = view.scope === 'personal' ? [styles.gain, styles.loss] : [styles.loss, styles.gain];

  function open(changes: Partial<HistoryView>) {
    onClose();
    change(changes);
  }

  function cell(name: string, index: number) {
    const month = makeMonth(year, index + 1);
    const totals = drawn.find(({ key }) => key === month);
    const amounts = totals ? [totals.plus, 0 - totals.minus] : [];
    const texts = amounts.map((amount) => money(amount, currency, { signed: true }));
    return (
      <Touch
        key={index}
        label={[name, ...texts, monthText(month)].join(', ')}
        onPress={() => open({ day: `${month}-01` })}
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
          onStep={(step) => setYear(yearOf(stepFrom(`${year}-01-01`, 'month', step * 12)))}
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
        {currencies.length > 1 && (
          <Chips scroll>
            {currencies.map((code) => (
              <Chip key={code} text={code} selected={code === currency} onPress={() => setWanted(code)} />
            ))}
          </Chips>
        )}
      </View>
      <Line wrap gap="xs" style={styles.months}>
        {monthNames.short.map(cell)}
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
  gain: { backgroundColor: colors.gainFill },
  loss: { backgroundColor: colors.lossFill },
}));

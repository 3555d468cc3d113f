import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Months } from '#/db/history/trends/pictures';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Button } from '#/kit/controls/Button';
import { Line, Stack } from '#/kit/layout/Layout';
import { Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { SIDES } from '#/lib/history/trends/figures';
import { sumBy } from '#/lib/lists';
import { monthPeriod, type Month } from '#/lib/time/days';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { radius, space, useColors, type ColorName } from '#/theme';
import { MonthChart, monthFacts } from './MonthChart';
import { useRecords } from './useRecords';

interface KeyProps {
  name: string;
  tone: ColorName;
  /** The line's key stands across the chart, so that its figure is over the last point. */
  line?: boolean;
  value: number;
  currency: string;
}

/** Says what a colour stands for, and its figure. */
function Key({ name, tone, line, ...amount }: KeyProps) {
  return (
    <View accessible style={line ? styles.across : styles.key}>
      <Line gap="xs">
        <View style={[line ? styles.line : styles.square, { backgroundColor: useColors()[tone] }]} />
        <Text variant="caption" tone="inkSoft">
          {name}
        </Text>
      </Line>
      <Amount {...amount} />
    </View>
  );
}

interface Props {
  found: Months & { groupId?: string };
  /** Without the list of months. */
  brief?: boolean;
}

/** Twelve months: their totals, their chart, and on request their figures. */
export function MonthsPicture({ found, brief }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const [listed, setListed] = useState(false);
  const openRecords = useRecords(found);
  const { scope, currency, months, groupId } = found;
  const used = SIDES.filter((side) => months.some((figures) => figures[side] !== 0));
  const sides = groupId === undefined || used.length === 0 ? SIDES : used;
  const balance = months.at(-1)?.balance;
  const open = (month: Month) => openRecords({ period: monthPeriod(month), groupId });

  if (used.length === 0 && !months.some((figures) => figures.balance))
    return (
      <Text tone="inkSoft" align="center" style={styles.empty}>
        {t('history.empty')}
      </Text>
    );
  return (
    <Stack gap="sm">
      <Line wrap gap="md" style={styles.keys}>
        {sides.map((side) => (
          <Key
            key={side}
            name={t(SCOPE_WORDS[scope][side])}
            tone={SIDE_FILLS[scope][side]}
            value={sumBy(months, (figures) => figures[side])}
            currency={currency}
          />
        ))}
      </Line>
      {balance !== undefined && (
        <Key line name={t('common.balance')} tone="actionInk" value={balance} currency={currency} />
      )}
      <MonthChart {...found} sides={sides} onOpen={open} />
      {!brief && (
        <View>
          <Button
            look="link"
            label={t(listed ? 'trends.hideMonths' : 'trends.showMonths')}
            onPress={() => setListed(!listed)}
          />
          {listed &&
            [...months]
              .reverse()
              .map((figures) => (
                <Row
                  key={figures.month}
                  title={locale.month(figures.month)}
                  caption={joinFacts(locale, monthFacts(locale, { scope, currency, sides }, figures))}
                  end="next"
                  onPress={() => open(figures.month)}
                />
              ))}
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  keys: { rowGap: space.xs },
  key: { flexGrow: 1, maxWidth: '100%' },
  across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  square: { width: space.sm, height: space.sm, borderRadius: 2 },
  line: { width: space.md, height: 3, borderRadius: radius.round },
  empty: { paddingVertical: space.lg },
});

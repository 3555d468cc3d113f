import { StyleSheet } from 'react-native';
import { useLocale, type Locale } from '#/i18n';
import { shortAmount } from '#/i18n/shortAmount';
import { Bars } from '#/kit/charts/Bars';
import { Columns } from '#/kit/charts/Columns';
import { Curve } from '#/kit/charts/Curve';
import { Text } from '#/kit/text/Text';
import type { Scope, Side } from '#/lib/history/filter';
import { SIDES, type MonthFigures } from '#/lib/history/trends/figures';
import { monthNumberOf, type Month } from '#/lib/time/days';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { size, space } from '#/theme';

interface Props {
  scope: Scope;
  currency: string;
  months: MonthFigures[];
  sides?: readonly Side[];
  /** As low as a button, and without a scale. */
  small?: boolean;
  marked?: Month;
  onOpen: (month: Month) => void;
}

const BARS_HEIGHT = 104;

/** A month's figures in words: "Income $30.00", and so on. */
export function monthFacts(
  { t, money }: Locale,
  { scope, currency, sides = SIDES }: Pick<Props, 'scope' | 'currency' | 'sides'>,
  figures: MonthFigures,
): string[] {
  const words = SCOPE_WORDS[scope];
  const facts = sides.map((side) => `${t(words[side])} ${money(figures[side], currency)}`);
  return figures.balance === undefined
    ? facts
    : [...facts, t(words.closing, { amount: money(figures.balance, currency) })];
}

/** The figure at the top of the bars' scale. */
function Top({ values }: { values: number[] }) {
  const locale = useLocale();
  const most = Math.max(...values);
  return (
    <Text variant="tab" tone="inkSoft" style={styles.top}>
      {most > 0 ? shortAmount(locale, most) : ' '}
    </Text>
  );
}

/** Months as bars. The balance has a scale of its own, so its line runs above them and not through them. */
export function MonthChart(props: Props) {
  const { scope, months, sides = SIDES, small, marked, onOpen } = props;
  const locale = useLocale();
  const balances = months.flatMap(({ balance }) => balance ?? []);
  const series = sides.map((side) => ({
    fill: SIDE_FILLS[scope][side],
    values: months.map((figures) => figures[side]),
  }));
  const spoken = months.flatMap((figures) => [
    locale.month(figures.month),
    ...monthFacts(locale, props, figures),
  ]);
  // Beneath a bar there is room for one letter, or for the month's number.
  const { narrow } = locale.monthNames;
  const initials = narrow.every((name) => name.length === 1);
  const nameOf = (number: number) => (initials && narrow[number - 1]) || locale.digits(number);

  return (
    <Columns
      label={spoken.join(', ')}
      columns={months.map(({ month }) => ({
        name: nameOf(monthNumberOf(month)),
        marked: month === marked,
        onPress: () => onOpen(month),
      }))}
    >
      {balances.length > 0 && <Curve values={balances} height={size.row} />}
      {!small && <Top values={series.flatMap(({ values }) => values)} />}
      <Bars series={series} height={small ? size.target : BARS_HEIGHT} />
    </Columns>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.sm } });

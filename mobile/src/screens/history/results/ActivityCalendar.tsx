import { totalsByDay } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { shortChange } from '#/i18n/shortAmount';
import { Calendar, type DayMark } from '#/kit/controls/Calendar';
import { Text } from '#/kit/text/Text';
import { heatOf, peaksOf } from '#/lib/history/heat';
import { opened } from '#/lib/history/view';
import { sumBy } from '#/lib/lists';
import { monthOf, numbersOf, type Day } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';

/** The browsed month, each day shaded by its amount in one currency, with the figure. */
export function ActivityCalendar({ history, currency }: { history: History; currency: string }) {
  const locale = useLocale();
  const { t } = locale;
  const { view, change, asked } = history;
  const days = useFigures(totalsByDay, asked) ?? [];
  const drawn = days.filter((totals) => totals.currency === currency);
  const peaks = peaksOf(drawn);

  function markOf(day: Day): DayMark | undefined {
    const count = sumBy(days, (totals) => (totals.key === day ? totals.count : 0));
    if (count === 0) return undefined;
    const label = `${locale.dayInFull(day)}, ${t('history.records', { count })}`;
    const totals = drawn.find(({ key }) => key === day);
    const sides = (['plus', 'minus'] as const).filter((side) => totals?.[side]);
    // Its records are in another currency, or are neither money in nor out.
    if (!totals || sides.length === 0) return { label, mark: <Text variant="tab">•</Text> };

    const { side, share } = heatOf(totals, peaks);
    const spoken = sides.map(
      (one) => `${t(SCOPE_WORDS[view.scope][one])} ${locale.money(totals[one], currency)}`,
    );
    const figures = sides.map((one) => shortChange(locale, one === 'plus' ? totals.plus : -totals.minus));
    // Someone who steers by voice says what she sees.
    const seen = [locale.digits(numbersOf(day).date), ...figures].join(' ');
    return {
      label: [seen, label, ...spoken].join(', '),
      shade: { fill: SIDE_FILLS[view.scope][side], share },
      mark: figures.map((figure, index) => (
        <Text key={sides[index]} variant="mark" align="center">
          {figure}
        </Text>
      )),
    };
  }

  return (
    <Calendar
      month={monthOf(view.day)}
      markOf={markOf}
      onPick={(day) => change(opened(view, { mode: 'day', day }))}
    />
  );
}

import { StyleSheet } from 'react-native';
import { totalsByMonth } from '#/db/history/figures';
import { Stack } from '#/kit/layout/Layout';
import { NO_TOTALS } from '#/lib/history/totals';
import { monthOf, monthPeriod, yearOf, yearPeriod } from '#/lib/time/days';
import { MonthChart } from '#/screens/history/trends/MonthChart';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { useYear } from '#/screens/history/useYear';
import { space } from '#/theme';
import { ActivityCalendar } from './ActivityCalendar';

/** The year as bars by month, and beneath it the days of the browsed one. */
export function Overview({ history }: { history: History }) {
  const { view, change, asked } = history;
  const year = yearOf(view.day);
  const found = useFigures(totalsByMonth, {
    ...asked,
    filter: { ...asked.filter, period: yearPeriod(year) },
  });
  const { months, currency, currencyChips } = useYear(found ?? [], year);

  return (
    <Stack gap="sm" style={styles.overview}>
      <MonthChart
        small
        scope={view.scope}
        currency={currency}
        months={months.map(({ month, totals }) => ({ month, ...(totals ?? NO_TOTALS) }))}
        marked={monthOf(view.day)}
        onOpen={(month) => change({ day: monthPeriod(month).from })}
      />
      <ActivityCalendar history={history} currency={currency} />
      {currencyChips}
    </Stack>
  );
}

const styles = StyleSheet.create({ overview: { paddingTop: space.sm, paddingHorizontal: space.lg } });

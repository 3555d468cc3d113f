import { waysOut } from '#/db/history/waysOut';
import { useLocale } from '#/i18n';
import { EmptyState } from '#/kit/layout/Status';
import { activePicks } from '#/lib/history/filter';
import { isBrowsing, withoutFilters } from '#/lib/history/view';
import { ALL_TIME, monthOf } from '#/lib/time/days';
import { useChoices } from '#/screens/history/useChoices';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { chosenText, periodText, readingText } from '#/screens/history/words';

/** An empty list offers one way to records: the filter to drop, or else the nearest day or month that has some. */
export function NoRecords({ history }: { history: History }) {
  const locale = useLocale();
  const { t } = locale;
  const { view, change, terms, asked } = history;
  const choices = useChoices(history);
  const { drop, nearest } = useFigures(waysOut, asked) ?? {};
  const filtered = activePicks(view.picks).length > 0;

  function wayOut() {
    const dropping = (filter = '', changes: Parameters<typeof change>[0]) => ({
      label: t('history.drop', { filter }),
      onPress: () => change(changes),
    });
    if (typeof drop === 'string')
      return dropping(chosenText(locale, choices[drop].chosen), {
        picks: { ...view.picks, [drop]: undefined },
      });
    if (nearest && isBrowsing(view)) {
      const period = view.mode === 'day' ? locale.dayInFull(nearest) : locale.month(monthOf(nearest));
      return { label: t('history.goTo', { period }), onPress: () => change({ day: nearest }) };
    }
    if (nearest && view.range) return dropping(periodText(locale, view.range), { range: ALL_TIME });
    const [term, reading] = typeof drop === 'number' ? [terms[drop], asked.filter.terms?.[drop]] : [];
    if (term && reading) return dropping(readingText(locale, reading, term.typed), { search: term.without });
    return filtered ? { label: t('history.clear'), onPress: () => change(withoutFilters(view)) } : undefined;
  }

  const text = t(filtered || terms.length > 0 ? 'history.noMatch' : 'history.empty');
  return <EmptyState text={text} action={drop === undefined ? undefined : wayOut()} />;
}

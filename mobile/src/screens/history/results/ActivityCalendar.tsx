import { totalsByDay } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Calendar } from '#/kit/controls/Calendar';
import { Icon } from '#/kit/text/Icon';
import { monthOf, type Day } from '#/lib/time/days';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { space } from '#/theme';

/** The browsed month, with an arrow for each side that a day has. */
export function ActivityCalendar({ history: { view, change, asked } }: { history: History }) {
  const { t, dayInFull } = useLocale();
  const days = useFigures(totalsByDay, asked);
  const personal = view.scope === 'personal';

  function markOf(day: Day) {
    const totals = days?.filter(({ key }) => key === day) ?? [];
    const count = totals.reduce((sum, figures) => sum + figures.count, 0);
    if (count === 0) return undefined;
    const raised = totals.some(({ plus, opening }) => plus > 0 || opening > 0);
    const lowered = totals.some(({ minus, reduced, opening }) => minus + reduced > 0 || opening < 0);
    const mark = (
      <>
        {raised && <Icon name="income" tone={personal ? 'gainInk' : 'lossInk'} size={space.md} />}
        {lowered && <Icon name="expense" tone={personal ? 'lossInk' : 'gainInk'} size={space.md} />}
      </>
    );
    return { mark, label: `${dayInFull(day)}, ${t('history.records', { count })}` };
  }

  return (
    <Calendar month={monthOf(view.day)} markOf={markOf} onPick={(day) => change({ mode: 'day', day })} />
  );
}

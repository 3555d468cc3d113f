import { Calendar } from '../../components/Calendar';
import { Icon } from '../../components/Icon';
import { totalsByDay } from '../../db/history/figures';
import { useLocale } from '../../i18n';
import { monthOf, type Day } from '../../lib/days';
import { space } from '../../theme';
import { useFigures } from './useFigures';
import type { History } from './useHistory';

/** The browsed month, with an arrow for each side that a day has. */
export function ActivityCalendar({ history: { view, change, asked } }: { history: History }) {
  const { t, dayInFull } = useLocale();
  const days = useFigures(totalsByDay, asked);
  const personal = view.book === 'personal';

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

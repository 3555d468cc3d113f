import { memo } from 'react';
import type { Listing } from '#/db/history/browse';
import { isBrowsing, stepped } from '#/lib/history/view';
import { PeriodBar } from '#/screens/history/controls/PeriodBar';
import { Swipe } from '#/screens/history/controls/Swipe';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import type { Selection } from '#/screens/history/useSelection';
import { ActivityCalendar } from './ActivityCalendar';
import { GroupList } from './GroupList';
import { RecordList } from './RecordList';
import { SummaryCard } from './SummaryCard';

interface Props {
  history: History;
  pages: HistoryPages;
  selection: Selection;
}

const searchOf = ({ filter }: Listing) => JSON.stringify(filter.terms);

/** Until the rows for a typed letter are in, drawing the old ones again would only hold them up. */
const awaitsSearch = (_before: Props, { history, pages }: Props) =>
  searchOf(history.asked) !== searchOf(pages.filter);

/** All that lies beneath the search and its chips. */
export const Results = memo(function Results({ history, pages, selection }: Props) {
  const { view, change } = history;
  const browsing = isBrowsing(view);
  const header = (
    <>
      <PeriodBar history={history} />
      {browsing && view.mode === 'calendar' && <ActivityCalendar history={history} />}
      <SummaryCard listing={pages.filter} counted={!browsing} />
    </>
  );
  return (
    <Swipe enabled={browsing && !selection.active} onStep={(step) => change(stepped(view, step))}>
      {view.mode === 'groups' ? (
        <GroupList history={history} pages={pages} header={header} />
      ) : (
        <RecordList history={history} pages={pages} header={header} selection={selection} />
      )}
    </Swipe>
  );
}, awaitsSearch);

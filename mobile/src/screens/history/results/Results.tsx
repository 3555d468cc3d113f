import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Listing } from '#/db/history/browse';
import { isBrowsing, stepped } from '#/lib/history/view';
import type { Fold } from '#/screens/history/controls/Folding';
import { PeriodBar } from '#/screens/history/controls/PeriodBar';
import { Swipe } from '#/screens/history/controls/Swipe';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import type { Selection } from '#/screens/history/useSelection';
import { GroupList } from './GroupList';
import { Overview } from './Overview';
import { RecordList } from './RecordList';
import { SummaryCard } from './SummaryCard';

interface Props {
  history: History;
  pages: HistoryPages;
  selection: Selection;
  fold: Fold;
}

/** On a shorter screen the whole summary would leave room for fewer than five records. */
const TALL = 720;

const searchOf = ({ filter }: Listing) => JSON.stringify(filter.terms);

/** Until the rows for a typed letter are in, drawing the old ones again would only hold them up. */
const awaitsSearch = (_before: Props, { history, pages }: Props) =>
  searchOf(history.asked) !== searchOf(pages.filter);

/** All that lies beneath the search and its chips. */
export const Results = memo(function Results({ history, pages, selection, fold }: Props) {
  const short = useWindowDimensions().height < TALL;
  const { view, change } = history;
  const browsing = isBrowsing(view);
  const header = (
    <View style={{ paddingTop: fold.height }}>
      <PeriodBar history={history} />
      {browsing && view.mode === 'calendar' && <Overview history={history} />}
      <SummaryCard listing={pages.filter} counted={!browsing} brief={browsing && short} />
    </View>
  );
  return (
    <Swipe enabled={browsing && !selection.active} onStep={(step) => change(stepped(view, step))}>
      {view.mode === 'groups' ? (
        <GroupList history={history} pages={pages} header={header} onScroll={fold.onScroll} />
      ) : (
        <RecordList
          history={history}
          pages={pages}
          header={header}
          onScroll={fold.onScroll}
          selection={selection}
        />
      )}
    </Swipe>
  );
}, awaitsSearch);

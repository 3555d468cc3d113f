import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryItem } from '#/db/history/browse';
import { useCustomerName } from '#/hooks/shop/useCustomerName';
import { List } from '#/kit/layout/List';
import { PARTY_OF, searchesAmount } from '#/lib/history/filter';
import type { Fold } from '#/screens/history/controls/Folding';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import type { Selection } from '#/screens/history/useSelection';
import { space } from '#/theme';
import { DayHeader } from './DayHeader';
import { FoundRow } from './FoundRow';
import { NoRecords } from './NoRecords';

interface Props {
  history: History;
  pages: HistoryPages;
  header: ReactElement;
  onScroll: Fold['onScroll'];
  selection: Selection;
}

const kindOf = (item: HistoryItem) => ('totals' in item ? 'day' : 'type' in item ? 'transaction' : 'entry');

/** The rows by day, each day's header staying in sight while its rows pass. */
export function RecordList({ history, pages, header, onScroll, selection }: Props) {
  const { categories } = history;
  const rows = categories && pages.rows;
  const customerName = useCustomerName(!!PARTY_OF[history.view.scope]);
  const { filter } = pages.filter;
  const words = useMemo(
    () => filter.terms?.flatMap((term) => term.words?.map(({ text }) => text) ?? []).join(' '),
    [filter],
  );
  const headers = useMemo(() => rows?.flatMap((item, index) => ('totals' in item ? index : [])), [rows]);

  // Another listing starts at its top. The same one, read again after an edit, keeps the place.
  const list = useRef<FlashListRef<HistoryItem>>(null);
  const listing = JSON.stringify(pages.filter);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing]);

  const renderRow = (item: HistoryItem, index: number) =>
    'totals' in item ? (
      <DayHeader heading={item} listing={pages.filter} />
    ) : (
      <FoundRow
        row={item}
        groupName={
          'type' in item
            ? (categories?.nameOf(item.categoryId) ?? '')
            : customerName(item.customerId, item.customerName)
        }
        words={words}
        inWallet={Boolean(filter.walletId)}
        divided={!headers?.includes(index - 1)}
        amountMatched={searchesAmount(filter, item.amount)}
        selected={selection.active ? selection.ids.has(item.id) : undefined}
        onToggle={selection.toggle}
      />
    );

  return (
    <List
      ref={list}
      rows={rows}
      keyOf={(item) => ('totals' in item ? item.date : item.id)}
      getItemType={kindOf}
      renderRow={renderRow}
      stickyHeaderIndices={headers}
      ListHeaderComponent={header}
      empty={<NoRecords history={history} />}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      onScroll={onScroll}
      listing={listing}
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
    />
  );
}

// A sticky header is drawn outside the list's padding, so each item brings its own.
const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
});

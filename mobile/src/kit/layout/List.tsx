import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '#/theme';
import { Divider, Stack } from './Layout';

interface Props<Row> extends Omit<FlashListProps<Row>, 'data' | 'renderItem'> {
  /** Undefined while they load. */
  rows: Row[] | undefined;
  keyOf: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  /** The rows are cards with a gap between them, not lines with a divider. */
  cards?: boolean;
  /** Names what is listed, where that can change quickly, as with each letter of a search. */
  listing?: string;
  ref?: Ref<FlashListRef<Row>>;
}

const Gap = () => <View style={styles.gap} />;
const NO_ANCHOR = { disabled: true };
/** Left alone, it draws two rows, measures them, and repeats until the screen is full. */
const IN_ONE_GO = { initialDrawBatchSize: 20 };
const DRAWN_AHEAD = 250;

/** A list that mounts only the rows near the screen. For a paged one, `onEndReached` loads more. */
export function List<Row>({
  rows,
  keyOf,
  renderRow,
  header,
  empty,
  cards,
  listing = '',
  onScroll,
  ...props
}: Props<Row>) {
  // Rows beyond the screen would hold up those on it, so they wait for a scroll.
  const [scrolled, setScrolled] = useState<string>();
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={rows ? empty : null}
      ItemSeparatorComponent={cards ? Gap : Divider}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // Anchoring to the first visible row would hide a new row that sorts above it.
      maintainVisibleContentPosition={NO_ANCHOR}
      overrideProps={IN_ONE_GO}
      drawDistance={scrolled === listing ? DRAWN_AHEAD : 0}
      onScroll={(event) => {
        onScroll?.(event);
        setScrolled(listing);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
  gap: { height: space.sm },
});

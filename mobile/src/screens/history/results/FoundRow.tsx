import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransactionRow } from '#/components/money/TransactionRow';
import { EntryRow } from '#/components/shop/EntryRow';
import type { RowOf } from '#/db/history/rows';
import { Match } from '#/kit/text/Match';
import type { Scope } from '#/lib/history/filter';
import { excerpt, highlight } from '#/lib/history/search/highlight';
import { space, themedStyles, tint } from '#/theme';

interface Props {
  row: RowOf[Scope];
  /** Of its category, or in the business book of its customer. */
  groupName: string;
  /** The folded words of the search, with spaces between them. */
  words?: string;
  amountMatched: boolean;
  inWallet: boolean;
  /** A line parts it from the row above. */
  divided: boolean;
  /** Undefined unless rows are being selected. */
  selected?: boolean;
  onToggle: (id: string) => void;
}

/** A row of either book. Its props are plain values, so that a keystroke or a tick redraws only what changed. */
export const FoundRow = memo(function FoundRow({
  row,
  groupName,
  words,
  amountMatched,
  inWallet,
  divided,
  selected,
  onToggle,
}: Props) {
  const styles = useStyles();
  const searched = words?.split(' ') ?? [];
  const mark = (text: string) =>
    highlight(text, searched).map((run, index) =>
      run.matched ? <Match key={index} text={run.text} /> : run.text,
    );
  const toggle = () => onToggle(row.id);
  const shared = {
    amountMatched,
    onLongPress: toggle,
    highlight: words ? mark : undefined,
    shorten: words ? (note: string) => excerpt(note, searched) : undefined,
    selection: selected === undefined ? undefined : { selected, toggle },
  };
  return (
    <View testID="record" style={[styles.row, divided && styles.divided, selected && styles.selected]}>
      {'type' in row ? (
        <TransactionRow transaction={row} categoryName={groupName} inWallet={inWallet} {...shared} />
      ) : (
        <EntryRow
          entry={row}
          currency={row.currency}
          party={row.party}
          customerName={groupName}
          {...shared}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.lg },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  selected: { backgroundColor: tint(colors.actionFill) },
}));

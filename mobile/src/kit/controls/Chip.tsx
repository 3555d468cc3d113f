import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Line } from '#/kit/layout/Layout';
import { steady } from '#/kit/steady';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { radius, space, themedStyles } from '#/theme';
import { Touch } from './Touch';

interface Props {
  text: string;
  /** What a screen reader says, when the text alone does not tell what a tap does. */
  label?: string;
  onPress: () => void;
  /** Given, true or false, the chip is a choice; left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  /** An icon after the text: `close` on a chip that a tap removes, `expand` on one that opens a sheet. */
  end?: IconName;
}

export const Chip = steady(function Chip({ text, label = text, onPress, selected, icon, end }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'ink';
  const start = selected && !end ? 'check' : icon;
  const choice = selected !== undefined && !end;
  return (
    <Touch
      label={label}
      onPress={onPress}
      role={choice ? 'checkbox' : 'button'}
      aria-checked={choice ? selected : undefined}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {start && <Icon name={start} tone={tone} size={space.lg} />}
        <Text variant="label" tone={tone}>
          {text}
        </Text>
        {end && <Icon name={end} tone={tone} size={space.lg} />}
      </View>
    </Touch>
  );
});

interface ChipsProps {
  children: ReactNode;
  scroll?: boolean;
  /** When this changes, a sliding line goes back to its start. */
  restartOn?: string;
}

/** Chips that wrap, or with `scroll` stay on one line that slides. */
export function Chips({ children, scroll, restartOn }: ChipsProps) {
  const styles = useStyles();
  const [slid, setSlid] = useState(false);
  const [start, setStart] = useState({ restartOn, count: 0 });
  // A new scroller begins at its start in either direction of writing, but is only worth making once slid.
  if (start.restartOn !== restartOn) {
    setStart({ restartOn, count: start.count + Number(slid) });
    setSlid(false);
  }
  const chips = (
    <Line wrap={!scroll} style={styles.chips}>
      {children}
    </Line>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      key={start.count}
      onScroll={() => setSlid(true)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
  chips: { rowGap: 0 },
  scroll: { flexGrow: 0, flexShrink: 0 },
}));

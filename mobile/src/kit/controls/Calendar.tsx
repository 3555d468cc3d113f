import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '#/i18n';
import { Text } from '#/kit/text/Text';
import { numbersOf, weeksOf, type Day, type Month } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { radius, space, themedStyles, useColors, type ColorName } from '#/theme';
import { Touch } from './Touch';

export interface DayMark {
  /** Drawn beneath the day's number. */
  mark: ReactNode;
  /** What a screen reader says in place of the date. */
  label: string;
  /** `share` runs from 0 to 1. */
  shade?: { fill: ColorName; share: number };
}

/** Ink keeps its contrast on the deepest shade, in either theme. */
const [PALEST, DEEPEST] = [0.08, 0.5];
/** Any larger, and two Khmer or Telugu digits would not share a day's line. */
const WIDE_DIGITS_SCALE = 1.6;

interface Props {
  month: Month;
  selected?: Day | null;
  onPick: (day: Day) => void;
  markOf?: (day: Day) => DayMark | undefined;
}

/** A month's days. It reaches over its parent's gutters, so that seven targets fit a narrow phone. */
export function Calendar({ month, selected, onPick, markOf }: Props) {
  const { weekStart, weekdayNames, digits, dayInFull } = useLocale();
  const today = useToday();
  const styles = useStyles();
  const colors = useColors();
  const weekdays = [...weekdayNames.narrow.slice(weekStart), ...weekdayNames.narrow.slice(0, weekStart)];

  function cell(day: Day | null, column: number) {
    if (!day) return <View key={column} style={styles.cell} />;
    const marked = markOf?.(day);
    const shade = marked?.shade;
    return (
      <Touch
        key={column}
        label={marked?.label ?? dayInFull(day)}
        onPress={() => onPick(day)}
        testID="calendar-day"
        style={[
          styles.cell,
          markOf && styles.marked,
          day === today && styles.today,
          day === selected && styles.selected,
        ]}
      >
        {markOf && <View style={[styles.shade, styles.blank]} />}
        {shade && (
          <View
            style={[
              styles.shade,
              { backgroundColor: colors[shade.fill], opacity: PALEST + (DEEPEST - PALEST) * shade.share },
            ]}
          />
        )}
        <Text
          variant={markOf ? 'caption' : day === selected ? 'button' : 'body'}
          tone={day === selected ? 'onAction' : 'ink'}
          align="center"
          mostScale={digits(0) === '0' ? undefined : WIDE_DIGITS_SCALE}
        >
          {digits(numbersOf(day).date)}
        </Text>
        {markOf && <View style={styles.mark}>{marked?.mark}</View>}
      </Touch>
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((name, column) => (
          <Text key={column} variant="tab" tone="inkSoft" align="center" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  calendar: { marginHorizontal: -space.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.actionInk },
  selected: { backgroundColor: colors.actionFill },
  shade: { position: 'absolute', inset: 0, borderRadius: radius.field },
  marked: { paddingVertical: 2 },
  blank: { backgroundColor: colors.well },
  mark: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
}));

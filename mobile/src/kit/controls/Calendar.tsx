import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '#/i18n';
import { Text } from '#/kit/text/Text';
import { weeksOf, type Day, type Month } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { radius, space, themedStyles } from '#/theme';
import { Touch } from './Touch';

interface Props {
  month: Month;
  selected?: Day | null;
  onPick: (day: Day) => void;
  /** What to draw beneath a day's number, and what a screen reader says for the day in place of its date. */
  markOf?: (day: Day) => { mark: ReactNode; label: string } | undefined;
}

/** A month's days. It reaches over its parent's gutters, so that seven targets fit a narrow phone. */
export function Calendar({ month, selected, onPick, markOf }: Props) {
  const { weekStart, weekdayNames, digits, dayInFull } = useLocale();
  const today = useToday();
  const styles = useStyles();
  const weekdays = [...weekdayNames.narrow.slice(weekStart), ...weekdayNames.narrow.slice(0, weekStart)];

  function cell(day: Day | null, column: number) {
    if (!day) return <View key={column} style={styles.cell} />;
    const marked = markOf?.(day);
    return (
      <Touch
        key={column}
        label={marked?.label ?? dayInFull(day)}
        onPress={() => onPick(day)}
        testID="calendar-day"
        style={[styles.cell, day === today && styles.today, day === selected && styles.selected]}
      >
        <Text
          variant={day === selected ? 'button' : 'body'}
          tone={day === selected ? 'onAction' : 'ink'}
          align="center"
        >
          {digits(Number(day.slice(8)))}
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
  calendar: { marginHorizontal: -space.lg },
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
  mark: { flexDirection: 'row', alignItems: 'center', height: space.md },
}));

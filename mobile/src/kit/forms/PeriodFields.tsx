import { StyleSheet } from 'react-native';
import { Line, Stack } from '#/kit/layout/Layout';
import { ALL_TIME, withEnd, type Period } from '#/lib/time/days';
import { CalendarField } from './DateField';

interface Props {
  labels: Record<keyof Period, string>;
  value: Period;
  onChange: (period: Period) => void;
  /** Either day may be left empty, for a period with no start or no end. */
  openEnded?: boolean;
}

/** A period's first and last days, side by side. */
export function PeriodFields({ labels, value, onChange, openEnded }: Props) {
  return (
    <Line wrap gap="md">
      {(['from', 'to'] as const).map((end) => (
        <Stack key={end} style={styles.half}>
          <CalendarField
            label={labels[end]}
            value={value[end] === ALL_TIME[end] ? null : value[end]}
            onChange={(day) => onChange(withEnd(value, end, day))}
            onClear={openEnded ? () => onChange(withEnd(value, end, ALL_TIME[end])) : undefined}
          />
        </Stack>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });

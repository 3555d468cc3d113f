import { Line } from '../../components/Layout';
import type { Option } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { space, themedStyles } from '../../theme';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice as underlined words: quieter and narrower than segments, on a screen that has two of them. */
export function Tabs<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Line wrap gap="none" role="radiogroup" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'ink' : 'inkSoft'} align="center">
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { alignItems: 'stretch', flexShrink: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.well,
  },
  selected: { borderColor: colors.actionFill },
}));

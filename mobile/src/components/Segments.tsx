import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  label: string;
  /** A choice between kinds of money takes that kind's `fill`; others are amber. */
  options: { value: Value; label: string; fill?: 'gainInk' | 'lossInk' }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = !selected ? 'inkSoft' : option.fill ? 'onMoney' : 'onAction';
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, selected && { backgroundColor: colors[option.fill ?? 'actionFill'] }]}
            >
              {selected && <Icon name="check" tone={tone} size={space.lg} />}
              <Text variant="label" tone={tone} align="center" style={styles.text}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  text: { flexShrink: 1 },
}));

import { View } from 'react-native';
import { steady } from '#/kit/steady';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { radius, space, themedStyles, useColors } from '#/theme';
import { Radios, type Choice } from './Radios';

/** A choice between kinds of money takes that kind's `fill`; others are amber. */
export const Segments = steady(function Segments<Value>(
  choice: Choice<Value, { fill?: 'gainInk' | 'lossInk' }>,
) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Radios {...choice} style={styles.track} styleOf={() => styles.target}>
      {({ label, fill }, selected) => {
        const tone = !selected ? 'inkSoft' : fill ? 'onMoney' : 'onAction';
        return (
          <View style={[styles.segment, selected && { backgroundColor: colors[fill ?? 'actionFill'] }]}>
            {selected && <Icon name="check" tone={tone} size={space.lg} />}
            <Text variant="label" tone={tone} align="center">
              {label}
            </Text>
          </View>
        );
      }}
    </Radios>
  );
});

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
}));

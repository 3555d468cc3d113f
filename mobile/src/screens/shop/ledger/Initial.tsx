import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '#/kit/text/Text';
import { radius, size, space, themedStyles, tint } from '#/theme';

/** The room that a card leaves at its start for the initial. */
export const INITIAL_ROOM = size.disc + 2 * space.md;

/** A Thai name is filed under its first consonant, though a vowel is written before it. */
const INITIAL = /(?![\u0e40-\u0e44])\p{L}/u;

/** Lays the first letter of a name over a card. It is outside the card's button, whose label does not say it. */
export function WithInitial({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      {children}
      <View aria-hidden style={styles.place}>
        <View style={styles.disc}>
          <Text variant="label" align="center">
            {name.match(INITIAL)?.[0].toUpperCase() ?? '#'}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: INITIAL_ROOM,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    minWidth: size.disc,
    minHeight: size.disc,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(colors.actionFill),
  },
}));

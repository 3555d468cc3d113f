import { View } from 'react-native';
import { Text } from '#/kit/text/Text';
import { radius, size, space, themedStyles, tint } from '#/theme';

/** The first letter of a party's name, which the eye finds sooner than the name. */
export function Initial({ name }: { name: string }) {
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="button" align="center">
        {name.match(/\p{L}/u)?.[0].toUpperCase() ?? '#'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    minWidth: size.disc,
    minHeight: size.disc,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(colors.actionFill),
  },
}));

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { Icon } from '#/kit/text/Icon';
import { isTextLarge } from '#/kit/text/largeText';
import { radius, size, space, themedStyles } from '#/theme';

export interface Add {
  label: string;
  onPress: () => void;
}

/** Whether the screen can spare a line of buttons at its foot. */
export const useRoomAtFoot = (): boolean => useWindowDimensions().height >= size.tall && !isTextLarge();

/** The "+" of a title bar. */
export function AddInBar(add: Add) {
  const styles = useStyles();
  return (
    <Touch once {...add} style={styles.target}>
      <View style={styles.disc}>
        <Icon name="add" tone="onAction" size={size.tabIcon} />
      </View>
    </Touch>
  );
}

/** The "+" beneath a screen's content, under the thumb. */
export const AddAtFoot = (add: Add) => (
  <View style={useFootStyles().foot}>
    <Button grow icon="add" {...add} />
  </View>
);

const useStyles = themedStyles((colors) => ({
  target: { alignItems: 'center', paddingStart: space.sm, paddingEnd: space.xs },
  disc: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.actionFill },
}));

export const useFootStyles = themedStyles((colors) => ({
  foot: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardStickyView } from '#/platform/keyboard';
import { space, themedStyles } from '#/theme';

/** The foot of a screen that covers the tabs. It stays above the keyboard and clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[useStyles().bar, { paddingBottom: bottom + space.sm }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    backgroundColor: colors.canvas,
  },
}));

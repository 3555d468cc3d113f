import { useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { currentLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { KeyboardStickyView } from '#/platform/keyboard';
import { isVoiceOverOn } from '#/platform/voiceOver';
import { radius, SchemeContext, size, space, themedStyles } from '#/theme';
import { confirm } from './Dialog';

interface Options {
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

/** The library wraps a toast in one touchable, and VoiceOver cannot reach a button inside that. */
async function offerInDialog(title: string, { label, onPress }: NonNullable<Options['action']>) {
  if (!(await isVoiceOverOn())) return;
  hideToast();
  if (await confirm({ title, yes: label, no: currentLocale().t('common.close') })) onPress();
}

export function showToast(text: string, options: Options = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  const visibilityTime = options.action || options.failed ? 8000 : 3000;
  Toast.show({ type: 'default', text1: text, props: options, visibilityTime });
  if (options.action) void offerInDialog(text, options.action);
}

export const hideToast = (): void => Toast.hide();

function Message({ text, failed, action }: Options & { text?: string }) {
  const styles = useStyles();
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <Line role="status" gap="md" style={styles.toast}>
      <Icon name={failed ? 'warning' : 'check'} tone={failed ? 'lossInk' : 'gainInk'} />
      <Text style={styles.text}>{text}</Text>
      {action && <Button look="link" label={action.label} onPress={act} />}
    </Line>
  );
}

// Dark in both themes, like the tab bar that it floats over.
const config = {
  default: ({ text1, props }: { text1?: string; props?: Options }) => (
    <SchemeContext value="dark">
      <Message text={text1} {...props} />
    </SchemeContext>
  ),
};

/** Shows what `showToast` says, above the keyboard and the "+". The app has one. */
export function ToastHost() {
  // The library leaves its timer running when it is unmounted.
  useLayoutEffect(() => hideToast, []);
  const tabBar = useSafeAreaInsets().bottom + size.tabBar;
  return (
    <KeyboardStickyView offset={{ opened: tabBar }} style={[StyleSheet.absoluteFill, useStyles().layer]}>
      <ToastManager
        config={config}
        useModal={false}
        showProgressBar={false}
        position="bottom"
        bottomOffset={tabBar + size.target + space.xl}
      />
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { pointerEvents: 'box-none' },
  toast: {
    width: '92%',
    maxWidth: size.page,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.rule,
  },
  text: { flex: 1, paddingVertical: space.sm },
}));

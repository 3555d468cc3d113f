import { createContext, useContext, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { isStrayTap } from '#/kit/controls/secondTap';
import { Direction, Line } from '#/kit/layout/Layout';
import { isTextLarge } from '#/kit/text/largeText';
import { Text } from '#/kit/text/Text';
import { useModalTurn } from '#/platform/modalTurn';
import { radius, size, space, themedStyles } from '#/theme';

/** A modal is a window of its own, which the app lock's screen does not cover. */
export const LockContext = createContext<'open' | 'away' | 'locked'>('open');

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed layer over the whole app. A tap beside its content, or the back button, closes it. */
export function Overlay({ title, onClose, children, style }: Props & { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const lock = useContext(LockContext);
  const mayShow = useModalTurn();
  return (
    <Modal
      visible={mayShow && lock !== 'locked'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Direction>
        <View onAccessibilityEscape={onClose} style={[styles.scrim, style, lock === 'away' && styles.unseen]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={(event) => isStrayTap(event, null) || onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </Direction>
    </Modal>
  );
}

interface SheetProps extends Props {
  /** The content scrolls by itself. */
  list?: boolean;
  /** A button beside the title, for a sheet that is long enough to reach beneath the keyboard. */
  action?: ReactNode;
}

/** Hangs from the top, clear of the keyboard. Render it only while it is open. */
export function Sheet({ title, onClose, children, list, action }: SheetProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose} style={{ paddingTop: useSafeAreaInsets().top + space.sm }}>
      <View style={[styles.sheet, list && styles.listSheet]}>
        <Line style={styles.bar}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {!isTextLarge() && action}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Line>
        {list ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fitted}
            contentContainerStyle={styles.content}
          >
            {children}
            {isTextLarge() && action}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  unseen: { opacity: 0 },
  sheet: {
    width: '100%',
    maxWidth: size.page,
    maxHeight: '85%',
    borderRadius: radius.chip,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  listSheet: { height: '65%' },
  // On a phone, a child that may grow stretches its parent to the greatest height allowed.
  fitted: { flexGrow: 0 },
  bar: { paddingStart: space.lg, padding: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
}));

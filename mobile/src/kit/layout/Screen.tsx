import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Text } from '#/kit/text/Text';
import { textRoom } from '#/platform/host';
import { size, space, themedStyles } from '#/theme';
import { AddAtFoot, AddInBar, useRoomAtFoot, type Add } from './AddButton';
import { Line } from './Layout';

/** The ground of every screen: clear of the status bar, and no wider than a page. */
export function Page({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.canvas, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

interface Props {
  title: string;
  /** The first screen of a tab: a large title, and no way back. */
  root?: boolean;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Words at the very end of the title bar. Unlike an icon, they bring no margin of their own. */
  words?: ReactNode;
  /** The "+". It covers nothing: it stands at the foot where that is free and there is room, else in the title bar. */
  add?: Add;
  /** The content scrolls by itself, as a `List` does. */
  list?: boolean;
  /** Stays beneath the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, root, actions, words, add, list, footer, children }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const atFoot = useRoomAtFoot() && !footer;
  const inBar = add && !atFoot && <AddInBar {...add} />;
  const styles = useStyles();
  return (
    <Page>
      <Line gap="none" wrap style={[styles.bar, root && styles.rootBar]}>
        {!root && (
          <IconButton once icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <Text
          variant={root ? 'title' : 'heading'}
          role="heading"
          style={[root ? styles.rootTitle : styles.title, !!words && styles.besideWords]}
        >
          {title}
        </Text>
        {(actions || inBar) && (
          <Line gap="none" style={styles.actions}>
            {actions}
            {inBar}
          </Line>
        )}
        {words && <Line style={[styles.actions, styles.words]}>{words}</Line>}
      </Line>
      <View style={styles.body}>
        {list ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </View>
      {add && atFoot && <AddAtFoot {...add} />}
      {footer}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, alignItems: 'center', backgroundColor: colors.canvas },
  page: { flex: 1, width: '100%', maxWidth: size.page },
  bar: { minHeight: size.row, padding: space.xs, alignContent: 'center' },
  rootBar: { paddingHorizontal: space.lg, paddingTop: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(64), paddingVertical: space.xs },
  besideWords: { flexBasis: textRoom(104) },
  rootTitle: { flexGrow: 1, flexShrink: 1 },
  actions: { marginStart: 'auto', maxWidth: '100%' },
  words: { paddingEnd: space.md },
  body: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
}));

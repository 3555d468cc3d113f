import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from './form';
import { useLocale } from '#/i18n';
import { Button, IconButton } from '#/kit/controls/Button';
import { ActionBar } from '#/kit/layout/ActionBar';
import { Line, Stack } from '#/kit/layout/Layout';
import { Page } from '#/kit/layout/Screen';
import { Notice } from '#/kit/layout/Status';
import { hideToast } from '#/kit/overlays/Toast';
import { isTextLarge } from '#/kit/text/largeText';
import { Text } from '#/kit/text/Text';
import { textRoom } from '#/platform/host';
import { KeyboardAwareScrollView } from '#/platform/keyboard';
import { size, space, themedStyles } from '#/theme';
import { DockContext } from './AboveKeyboard';
import { RevealContext } from './Field';

interface Props {
  title: string;
  form: Pick<Form<unknown>, 'error' | 'saved' | 'run'>;
  /** Run through `form.run`. It closes the form when it is done. */
  onSave: () => Promise<unknown>;
  /** "Save" unless given. */
  saveLabel?: string;
  /** Stands above Save, always in sight: a notice, a second way to save. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Room for a field above its error, when the error is scrolled into sight. */
const FIELD_ROOM = size.target * 3;

/** Cancel, title and Save; the fields; and Save again, above the keyboard. */
export function FormScreen({ title, form, onSave, saveLabel, footer, children }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const styles = useStyles();
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [docked, dock] = useState<ReactNode>(null);

  // Above the keyboard, a toast from before would cover the fields, with its Undo under a thumb.
  useEffect(hideToast, []);

  const largeText = isTextLarge();
  const cancel = { label: t('common.cancel'), onPress: () => navigation.goBack() };
  const save = { label: saveLabel ?? t('common.save'), onPress: () => void form.run(onSave) };
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - FIELD_ROOM) }),
    );
  }, []);

  return (
    <Page>
      <Line spread wrap style={styles.bar}>
        {largeText ? <IconButton once icon="close" {...cancel} /> : <Button look="quiet" {...cancel} />}
        <Text variant="heading" role="heading" align="center" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {!largeText && <Button look="link" {...save} />}
      </Line>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={footerHeight + size.target}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={[styles.fields, { paddingBottom: footerHeight }]}>
          <RevealContext value={reveal}>
            <DockContext value={dock}>{children}</DockContext>
          </RevealContext>
        </View>
      </KeyboardAwareScrollView>
      <ActionBar>
        <Stack gap="sm" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height + space.lg)}>
          {form.error && <Notice kind="error" text={form.error} />}
          {form.saved && <Notice kind="done" text={form.saved} />}
          {docked}
          {footer}
          <Button {...save} />
        </Stack>
      </ActionBar>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    minHeight: size.row,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(96), paddingVertical: space.xs },
  fields: { gap: space.md, padding: space.lg },
}));

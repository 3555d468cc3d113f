import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { create } from 'zustand';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { radius, size, space, themedStyles } from '#/theme';
import { Overlay } from './Sheet';

interface Question {
  title: string;
  /** Figures that the answer depends on, shown above the message. */
  detail?: ReactNode;
  /** One or more paragraphs. */
  message?: string | string[];
  /** Names the action, such as "Delete". */
  yes: string;
  /** "Cancel" unless given. */
  no?: string;
  destructive?: boolean;
}

const dialogStore = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

const decline = () => dialogStore.getState().asked?.answer(false);

/** Asks, and gives whether the user agreed. A new question takes an open one as declined. */
export function confirm(question: Question): Promise<boolean> {
  decline();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(yes: boolean) {
      dialogStore.setState({ asked: null });
      resolve(yes);
    }
    dialogStore.setState({ asked: { ...question, answer } });
  });
}

/** Shows what `confirm` asks. The app has one. */
export function DialogHost() {
  const { t } = useLocale();
  const styles = useStyles();
  const { asked } = dialogStore();
  // Android can rebuild the screens while the code lives on, and a question must not outlast its screen.
  useEffect(() => decline, []);
  if (!asked) return null;
  const { title, detail, message = [], yes, no = t('common.cancel'), destructive, answer } = asked;
  return (
    <Overlay title={title} onClose={() => answer(false)} style={styles.centred}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {detail}
        {[message].flat().map((paragraph) => (
          <Text key={paragraph} tone="inkSoft">
            {paragraph}
          </Text>
        ))}
        <Line wrap style={styles.buttons}>
          <Button grow look="secondary" label={no} onPress={() => answer(false)} />
          <Button grow look={destructive ? 'loss' : 'primary'} label={yes} onPress={() => answer(true)} />
        </Line>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: size.row },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  content: { gap: space.md, padding: space.xl },
  buttons: { marginTop: space.sm },
}));

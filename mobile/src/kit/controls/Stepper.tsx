import { StyleSheet } from 'react-native';
import { Line } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { space } from '#/theme';
import { IconButton } from './Button';
import { Touch } from './Touch';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  /** Makes the title a button. */
  onOpen?: () => void;
}

/** A day, month or year between two arrows. */
export function Stepper({ title, previousLabel, nextLabel, onStep, onOpen }: Props) {
  const text = (
    <Text variant="heading" align="center" aria-live="polite" style={!onOpen && styles.grow}>
      {title}
    </Text>
  );
  return (
    <Line gap="none">
      <IconButton icon="previous" label={previousLabel} onPress={() => onStep(-1)} />
      {onOpen ? (
        <Touch label={title} onPress={onOpen} style={[styles.grow, styles.button]}>
          {text}
          <Icon name="expand" tone="inkSoft" />
        </Touch>
      ) : (
        text
      )}
      <IconButton icon="next" label={nextLabel} onPress={() => onStep(1)} />
    </Line>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

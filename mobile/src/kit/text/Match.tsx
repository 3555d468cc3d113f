import { useColors } from '#/theme';
import { Text } from './Text';

/** The part of a text that a search found. It goes inside a `Text`. */
export function Match({ text }: { text: string }) {
  return (
    <Text tone="onAction" testID="match" style={{ backgroundColor: useColors().actionFill }}>
      {text}
    </Text>
  );
}

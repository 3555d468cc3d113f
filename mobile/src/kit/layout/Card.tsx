import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '#/kit/text/Text';
import { radius, space, themedStyles } from '#/theme';
import { Line } from './Layout';

interface Props {
  children: ReactNode;
  /** For a card of rows, which bring their own height. */
  rows?: boolean;
}

export function Card({ children, rows }: Props) {
  const styles = useCardStyles();
  return <View style={[styles.card, rows ? styles.rows : styles.padded]}>{children}</View>;
}

/** The title over a part of a screen, with room at its end for a link. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Line spread wrap>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Line>
  );
}

export const useCardStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.panel,
    borderColor: colors.rule,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
  },
  padded: { paddingVertical: space.lg, gap: space.md },
  rows: { paddingVertical: space.xs },
}));

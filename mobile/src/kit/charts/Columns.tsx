import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { isStrayTap } from '#/kit/controls/secondTap';
import { Text } from '#/kit/text/Text';
import { radius, themedStyles, tint } from '#/theme';

interface Props {
  /** The chart's figures, for a screen reader. */
  label: string;
  columns: { name: string; marked?: boolean; onPress: () => void }[];
  /** What is drawn over the columns. */
  children: ReactNode;
}

/** A chart's named columns. Each is narrower than a thumb, so it is only a short cut: a screen offers another way too. */
export function Columns({ label, columns, children }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label}>
      {children}
      <View style={styles.row}>
        {columns.map(({ name }, index) => (
          <Text key={index} variant="mark" tone="inkSoft" align="center" style={styles.name}>
            {name}
          </Text>
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        {columns.map(({ marked, onPress }, index) => (
          <Pressable
            key={index}
            testID="month-bar"
            accessible={false}
            tabIndex={-1}
            onPress={(event) => isStrayTap(event, null) || onPress()}
            style={({ pressed }) => [styles.column, (marked || pressed) && styles.marked]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  name: { flex: 1 },
  column: { flex: 1, borderRadius: radius.badge, borderWidth: 1, borderColor: 'transparent' },
  marked: { borderColor: colors.actionInk, backgroundColor: tint(colors.actionFill) },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLocale } from '#/i18n';
import { directionProps } from '#/platform/host';
import { space, themedStyles } from '#/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

/** Children one beneath the other. */
export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

interface LineProps extends Props {
  /** Children that do not fit go to the next line. */
  wrap?: boolean;
  /** The first child at the start and the last at the end. */
  spread?: boolean;
}

/** Children side by side, in the direction of writing. */
export function Line({ gap = 'sm', grow, wrap, spread, style, ...props }: LineProps) {
  return (
    <View
      style={[
        styles.line,
        gaps[gap],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={useDividerStyles().divider} />;
}

/** Lays its children out in the language's direction. The app's root needs one, and so does each modal. */
export function Direction({ children }: { children: ReactNode }) {
  const { direction, language } = useLocale();
  return <View {...directionProps(direction, language)}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

const useDividerStyles = themedStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.rule },
}));

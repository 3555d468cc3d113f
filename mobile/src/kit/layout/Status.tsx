import { StyleSheet, View } from 'react-native';
import { Button } from '#/kit/controls/Button';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { useVoiceOver } from '#/platform/voiceOver';
import { radius, size, space, tint, useColors, type ColorName } from '#/theme';
import { Line, Stack } from './Layout';

export function Badge({ text, tone = 'inkSoft' }: { text: string; tone?: ColorName }) {
  return (
    <View style={[styles.badge, { borderColor: useColors()[tone] }]}>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

/** `share` runs from 0 to 1. The figure that the bar draws is also printed beside it. */
export function ProgressBar({
  label,
  share,
  tone = 'gainFill',
}: {
  label: string;
  share: number;
  tone?: ColorName;
}) {
  const colors = useColors();
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.well }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const NOTICES = {
  error: { tone: 'lossInk', icon: 'warning' },
  warning: { tone: 'actionInk', icon: 'warning' },
  done: { tone: 'gainInk', icon: 'check' },
} as const;

/** A message that stays on the screen, and is read out when it appears. */
export function Notice({ text, kind }: { text: string; kind: keyof typeof NOTICES }) {
  const { tone, icon } = NOTICES[kind];
  useVoiceOver(text);
  return (
    <Line
      role="alert"
      aria-live="polite"
      accessible
      style={[styles.notice, { backgroundColor: tint(useColors()[tone]) }]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" style={styles.noticeText}>
        {text}
      </Text>
    </Line>
  );
}

export function EmptyState({
  text,
  action,
}: {
  text: string;
  action?: { label: string; onPress: () => void };
}) {
  return (
    <Stack gap="lg" style={styles.empty}>
      <Text tone="inkSoft" align="center">
        {text}
      </Text>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: radius.badge, paddingHorizontal: space.sm, maxWidth: '100%' },
  bar: { height: size.bar, borderRadius: radius.round, flexDirection: 'row', overflow: 'hidden' },
  notice: { borderRadius: radius.field, padding: space.md },
  noticeText: { flex: 1 },
  empty: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.lg },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import { steady } from '#/kit/steady';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { radius, size, space, useColors, type ColorName } from '#/theme';
import { Touch } from './Touch';

const LOOKS = {
  primary: { ground: 'actionFill', ink: 'onAction' },
  secondary: { ground: 'well', ink: 'ink' },
  gain: { ground: 'gainInk', ink: 'onMoney' },
  loss: { ground: 'lossInk', ink: 'onMoney' },
  link: { ink: 'actionInk' },
  quiet: { ink: 'inkSoft' },
  danger: { ink: 'lossInk' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;

interface Props {
  label: string;
  /** Shorter words to show, where the icon says the rest. */
  text?: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shares a wrapping `Line` with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export const Button = steady(function Button({
  label,
  text = label,
  onPress,
  look = 'primary',
  icon,
  grow,
  busy,
  disabled,
}: Props) {
  const colors = useColors();
  const { ground, ink }: { ground?: ColorName; ink: ColorName } = LOOKS[look];
  return (
    <Touch
      once
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        ground && [styles.filled, { backgroundColor: colors[ground] }],
        grow && styles.grow,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} tone={ink} />}
      <Text variant="button" tone={ink} align="center">
        {text}
      </Text>
    </Touch>
  );
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: ColorName;
  once?: boolean;
  disabled?: boolean;
}

export const IconButton = steady(function IconButton({ icon, tone, ...touch }: IconButtonProps) {
  return (
    <Touch {...touch} style={styles.icon}>
      <Icon name={icon} tone={tone} size={size.tabIcon} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  filled: { borderRadius: radius.button, paddingHorizontal: space.lg },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center' },
});

import { useId } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '#/theme';
import { isStrayTap } from './secondTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** A double tap counts as one. Otherwise it counts as two while the control stays as it was, as an arrow does. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a thumb, labelled, dimmed while pressed, and deaf to a stray second tap. */
export function Touch({ label, role = 'button', style, onPress, once, ...props }: TouchProps) {
  const control = [useId(), label, props['aria-checked'], props['aria-selected']].join();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => isStrayTap(event, once ? null : control) || onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

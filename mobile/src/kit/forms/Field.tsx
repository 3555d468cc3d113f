import { createContext, useContext, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { steady } from '#/kit/steady';
import type { FieldProps } from './form';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { useVoiceOver } from '#/platform/voiceOver';
import { radius, size, space, themedStyles, useColors } from '#/theme';
import { useInputStyle } from './useInputStyle';
import { useSumText } from './useSumText';

/** Scrolls a view into sight. A form provides it, so that an error is never left off the screen. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

export function FieldError({ error }: { error?: string }) {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (error && view.current) reveal(view.current);
  }, [error, reveal]);
  useVoiceOver(error);
  if (!error) return null;
  return (
    <View ref={view} role="alert" aria-live="polite" accessible>
      <Text variant="label" tone="lossInk">
        {error}
      </Text>
    </View>
  );
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its hint or error beneath. */
export function Field({ label, hint, error, children }: Props) {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="inkSoft">
        {label}
      </Text>
      {children}
      {hint && !error ? (
        <Text variant="caption" tone="inkSoft">
          {hint}
        </Text>
      ) : null}
      <FieldError error={error} />
    </Stack>
  );
}

export type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & {
    label: string;
    hint?: string;
    ref?: Ref<TextInput>;
  };

/** Never cuts text short: a length is checked on saving, so that pasted text is not lost in silence. */
export const TextField = steady(function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  ...input
}: TextFieldProps) {
  const styles = useFieldStyles();
  const sum = useSumText(value, onChange);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        {...(input.inputMode === 'decimal' ? sum : { value, onChangeText: onChange })}
        placeholderTextColor={useColors().inkSoft}
        style={[
          styles.well,
          useInputStyle('body', value),
          input.multiline && styles.tall,
          !!error && styles.refused,
        ]}
        {...input}
      />
    </Field>
  );
});

/** `label` also stands in the empty field, unless there is a `placeholder`. */
export function SearchField({ label, value, onChange, ...input }: Omit<TextFieldProps, 'error' | 'hint'>) {
  const { t } = useLocale();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, styles.face, styles.search, focused && styles.focused]}>
      <Icon name="search" tone="inkSoft" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().inkSoft}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.searchInput, useInputStyle('body', value || label)]}
        {...input}
      />
      {value ? (
        <IconButton
          icon="close"
          tone="inkSoft"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  well: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    backgroundColor: colors.well,
    outlineColor: colors.actionInk,
  },
  /** A well that shows a value and an icon. */
  face: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  faceText: { flex: 1 },
  refused: { borderColor: colors.lossInk, borderWidth: 1 },
  tall: { minHeight: size.target * 2, textAlignVertical: 'top' },
  search: { borderRadius: radius.button, paddingVertical: 0, paddingHorizontal: 0, paddingStart: space.md },
  searchInput: { flex: 1, minWidth: 0, minHeight: size.target, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: colors.actionInk },
}));

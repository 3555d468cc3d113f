import { Picker } from '@react-native-picker/picker';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { steady } from '#/kit/steady';
import type { FieldProps } from './form';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import type { Option } from '#/kit/overlays/PickerSheet';
import { Sheet } from '#/kit/overlays/Sheet';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { useColors } from '#/theme';
import { Field, useFieldStyles } from './Field';

export interface SelectProps<Value> extends FieldProps<Value> {
  label: string;
  options: Option<Value>[];
}

interface FaceProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The platform's picker carries strings, and null needs one too. */
const keyOf = (value: unknown) => String(value ?? '');

const labelOf = <Value,>({ options, value }: { options: Option<Value>[]; value: Value }) =>
  options.find((option) => option.value === value)?.label;

function NativePicker<Value>({
  label,
  options,
  value,
  onChange,
  hidden,
}: SelectProps<Value> & { hidden?: boolean }) {
  const { ink } = useColors();
  // A form draws again at each key, and there are many currencies.
  const items = useMemo(
    () =>
      options.map((option) => (
        <Picker.Item key={keyOf(option.value)} value={keyOf(option.value)} label={option.label} />
      )),
    [options],
  );
  return (
    <Picker
      aria-label={label}
      // Phones ignore the line above, and TalkBack reads this one in place of the choice.
      accessibilityLabel={hidden ? [label, labelOf({ options, value })].join(', ') : label}
      prompt={label}
      selectedValue={keyOf(value)}
      onValueChange={(_key, index) => options[index] && onChange(options[index].value)}
      style={hidden && styles.hidden}
      itemStyle={{ color: ink }}
    >
      {items}
    </Picker>
  );
}

/** On iOS the picker is a wheel, which opens in a sheet. A turn counts only with Done. */
function WheelSelect<Value>({ style, children, ...select }: SelectProps<Value> & FaceProps) {
  const { t } = useLocale();
  const [turned, setTurned] = useState<{ value: Value } | null>(null);
  const text = labelOf(select);
  // With nothing chosen the wheel rests on its first row, so that row is what Done takes.
  const resting = text === undefined ? select.options[0] : select;
  return (
    <>
      <Touch
        label={select.label}
        aria-valuetext={text}
        onPress={() => resting && setTurned({ value: resting.value })}
        style={style}
      >
        {children}
      </Touch>
      {turned && (
        <Sheet title={select.label} onClose={() => setTurned(null)}>
          <NativePicker {...select} value={turned.value} onChange={(value) => setTurned({ value })} />
          <Button
            label={t('common.done')}
            onPress={() => {
              setTurned(null);
              select.onChange(turned.value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** The platform's own picker behind a face that we draw, so that it has the app's fonts and direction. */
export function Select<Value>({ onChange, ...given }: SelectProps<Value> & FaceProps) {
  // Phones also report a pick of what was chosen already.
  const props = { ...given, onChange: (value: Value) => value !== given.value && onChange(value) };
  // The picker is unseen and has up to hundreds of options, so the form is drawn first.
  const drawn = useDeferredValue(true, false);
  if (Platform.OS === 'ios') return <WheelSelect {...props} />;
  return (
    <View>
      <View aria-hidden style={props.style}>
        {props.children}
      </View>
      {drawn && <NativePicker {...props} hidden />}
    </View>
  );
}

export const SelectField = steady(function SelectField<Value>({
  hint,
  ...select
}: SelectProps<Value> & { hint?: string }) {
  const field = useFieldStyles();
  return (
    <Field label={select.label} hint={hint} error={select.error}>
      <Select {...select} style={[field.well, field.face, !!select.error && field.refused]}>
        <Text style={field.faceText}>{labelOf(select)}</Text>
        <Icon name="expand" tone="inkSoft" />
      </Select>
    </Field>
  );
});

const styles = StyleSheet.create({
  // Not quite zero on Android: TalkBack passes over a view that is wholly transparent.
  hidden: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});

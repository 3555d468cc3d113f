import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Option } from '#/kit/overlays/PickerSheet';
import { Touch } from './Touch';

export interface Choice<Value, Extra = unknown> {
  label: string;
  options: (Option<Value> & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value, Extra> extends Choice<Value, Extra> {
  style: StyleProp<ViewStyle>;
  styleOf: (selected: boolean) => StyleProp<ViewStyle>;
  children: (option: Option<Value> & Extra, selected: boolean) => ReactNode;
}

/** One of a few options, all in sight. It has no look of its own. */
export function Radios<Value, Extra>({
  label,
  options,
  value,
  onChange,
  style,
  styleOf,
  children,
}: Props<Value, Extra>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styleOf(selected)}
          >
            {children(option, selected)}
          </Touch>
        );
      })}
    </View>
  );
}

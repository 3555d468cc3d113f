import type { TextStyle } from 'react-native';
import { useLocale } from '#/i18n';
import { sideOf, type Align } from '#/lib/text/alignment';
import { tallestScript } from '#/lib/text/scripts';
import { textSize, useFonts } from '#/platform/fonts/fonts';
import { useColors, type TextVariant } from '#/theme';
import { typeMetrics } from '#/theme/type';

/** A TextInput's lettering. `text` is what it shows: its value, or else its placeholder. */
export function useInputStyle(variant: TextVariant, text: string, align: Align = 'start'): TextStyle {
  const { direction } = useLocale();
  const { ink } = useColors();
  const fontOf = useFonts(text);
  // A field has one font. Those of the other scripts hold Latin letters too.
  const script = tallestScript(text);
  const metrics = typeMetrics(variant, script);
  return {
    ...fontOf(script, metrics.weight),
    // No line height: on iOS it pushes a field's text off centre.
    fontSize: textSize(metrics).fontSize,
    fontVariant: ['tabular-nums'],
    color: ink,
    textAlign: sideOf(align, direction),
  };
}

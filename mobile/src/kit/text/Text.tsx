import { Children, createContext, isValidElement, memo, useContext, useMemo, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useLocale } from '#/i18n';
import type { Align } from '#/lib/text/alignment';
import { tallestScript, type Script } from '#/lib/text/scripts';
import { fontRuns, paragraph, textSide, textSize, useFonts } from '#/platform/fonts/fonts';
import { useColors, type ColorName, type TextVariant } from '#/theme';
import { typeMetrics } from '#/theme/type';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** Follows the app's direction, whatever the text's own script. */
  align?: Align;
  /** How far it follows the text size setting, in a box that cannot grow. */
  mostScale?: number;
}

const Outer = createContext<{ variant: TextVariant; tone: ColorName; script: Script } | null>(null);

// Left alone, a browser lets a long word widen its box, and a phone lets text push its neighbours off a line.
const BLOCK: TextStyle = { flexShrink: 1, minWidth: 0, maxWidth: '100%' };
const letterings = new Map<string, TextStyle>();

/** A registered style is far cheaper to apply than a new object, and a screen has hundreds of texts. */
function registered(style: TextStyle): TextStyle {
  const key = Object.values(style).join();
  const known =
    letterings.get(key) ?? StyleSheet.create({ style: { ...style, fontVariant: ['tabular-nums'] } }).style;
  letterings.set(key, known);
  return known;
}

function plainText(node: ReactNode): string {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(plainText).join('');
  return isValidElement<{ children?: ReactNode }>(node) ? plainText(node.props.children) : '';
}

/** All of the app's text. Weight comes from the variant: phones cannot embolden a bundled font by style. */
export const Text = memo(function Text({
  variant: ownVariant,
  tone: ownTone,
  align,
  mostScale,
  style,
  children,
  ...props
}: TextProps) {
  const outer = useContext(Outer);
  const { direction } = useLocale();
  const colors = useColors();
  const text = plainText(children);
  const fontOf = useFonts(text);

  const variant = ownVariant ?? outer?.variant ?? 'body';
  const tone = ownTone ?? outer?.tone ?? 'ink';
  const script = outer && outer.script !== 'latin' ? outer.script : tallestScript(text);
  const metrics = typeMetrics(variant, script);
  metrics.mostScale ??= mostScale;
  const flow = outer ? undefined : paragraph(text, direction);
  const inherited = useMemo(() => ({ variant, tone, script }), [variant, tone, script]);

  const lettering = registered({
    ...fontOf(script, metrics.weight),
    ...textSize(metrics),
    color: colors[tone],
    ...(outer ? {} : { ...BLOCK, textAlign: textSide(align ?? 'start', direction) }),
  });
  const lettered = Children.map(children, (child) => {
    if (isValidElement(child)) return <Outer value={inherited}>{child}</Outer>;
    const runs = typeof child === 'string' ? fontRuns(child) : [];
    if (runs.every((run) => run.script === script)) return child;
    return runs.map((run, index) =>
      run.script === script ? (
        run.text
      ) : (
        <NativeText key={index} style={fontOf(run.script, metrics.weight)}>
          {run.text}
        </NativeText>
      ),
    );
  });

  return (
    <NativeText
      maxFontSizeMultiplier={metrics.mostScale}
      // Unlike a view, native text does not know `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...flow?.props}
      {...props}
      style={[lettering, style]}
    >
      {flow?.mark}
      {lettered}
    </NativeText>
  );
});

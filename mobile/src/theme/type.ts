import type { Script } from '#/lib/text/scripts';
import { typeScale, type TextVariant } from './measures';

/** Android cuts off what reaches past a text's first or last line, so each leaves room for its stacked marks. */
const LEADING: Partial<Record<Script, number>> = {
  khmer: 1.9,
  myanmar: 1.8,
  arabic: 1.8,
  oriya: 1.8,
  telugu: 1.6,
  kannada: 1.6,
  thai: 1.6,
  bengali: 1.6,
  devanagari: 1.6,
  gujarati: 1.6,
  gurmukhi: 1.6,
  malayalam: 1.6,
  sinhala: 1.6,
  tamil: 1.6,
  cjk: 1.4,
  ethiopic: 1.4,
};
const LATIN_LEADING = 1.3;
/** For the scripts above, whose letters have more detail than Latin, Greek or Hebrew ones. */
const LEAST_DETAILED_SIZE = 13;

export const leadingOf = (script: Script): number => LEADING[script] ?? LATIN_LEADING;

/** Whether a script's lines bring their own air. */
export const isTall = (script: Script): boolean => leadingOf(script) > 1.5;

/** Large sizes are legible already, and five tabs share one row, so these follow the text size setting only so far. */
export const MOST_SCALE: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  balance: 1.2,
  title: 1.3,
  tab: 1.15,
  mark: 1.15,
};

export function typeMetrics(variant: TextVariant, script: Script) {
  const { size, weight } = typeScale[variant];
  return {
    size: script in LEADING ? Math.max(size, LEAST_DETAILED_SIZE) : size,
    weight,
    leading: leadingOf(script),
    // A mark in a detailed script starts as large as its box allows.
    mostScale: variant === 'mark' && script in LEADING ? 1 : MOST_SCALE[variant],
  };
}

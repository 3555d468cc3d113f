import type { Script } from '#/lib/text/scripts';
import { typeScale, type TextVariant } from './measures';

const LEADING: Partial<Record<Script, number>> = { arabic: 1.8, bengali: 1.6, devanagari: 1.6, tamil: 1.6 };
const LATIN_LEADING = 1.3;
const LEAST_NON_LATIN_SIZE = 13;

/** Large sizes are legible already, and five tabs share one row, so these follow the text size setting only so far. */
export const MOST_SCALE: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  balance: 1.2,
  title: 1.3,
  tab: 1.15,
};

export function typeMetrics(variant: TextVariant, script: Script) {
  const { size, weight } = typeScale[variant];
  return {
    size: script === 'latin' ? size : Math.max(size, LEAST_NON_LATIN_SIZE),
    weight,
    leading: LEADING[script] ?? LATIN_LEADING,
    mostScale: MOST_SCALE[variant],
  };
}

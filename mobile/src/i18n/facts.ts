import { isolate, turnsText } from './bidi';
import type { Locale } from './locale';

/**
 * Short facts on one line, without the empty ones. Each keeps its own direction. A line in Arabic script has
 * commas, since a middle dot beside its digits reads as a zero.
 */
export function joinFacts(
  { direction, localDigits }: Locale,
  facts: (string | false | 0 | null | undefined)[],
): string {
  const rightToLeft = direction === 'rtl';
  return facts
    .flatMap((fact) => (fact ? [rightToLeft || turnsText(fact) ? isolate(fact) : fact] : []))
    .join(rightToLeft && localDigits ? '، ' : ' · ');
}

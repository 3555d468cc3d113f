export type Align = 'start' | 'center' | 'end';
export type Direction = 'ltr' | 'rtl';

/** The side of the screen that an alignment means. */
export function sideOf(align: Align, direction: Direction): 'left' | 'center' | 'right' {
  if (align === 'center') return align;
  return (align === 'start') === (direction === 'ltr') ? 'left' : 'right';
}

const ISOLATE = /[\u2066-\u2068]/;
const INNERMOST_ISOLATE = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;
const LETTER = /\p{L}/u;

/** Whether the app put this text together: it wraps each name and amount in a Unicode isolate. */
export const isComposed = (text: string): boolean => ISOLATE.test(text);

/** Whether composed text has no letter of its own to give the order of its pieces, as in "name · amount". */
export function lacksDirection(text: string): boolean {
  if (!isComposed(text)) return false;
  let outline = text;
  for (let last; last !== outline;) [last, outline] = [outline, outline.replace(INNERMOST_ISOLATE, '#')];
  return outline.length > 1 && !LETTER.test(outline);
}

export type Align = 'start' | 'center' | 'end';
export type Direction = 'ltr' | 'rtl';

/** The side of the screen that an alignment means. */
export function sideOf(align: Align, direction: Direction): 'left' | 'center' | 'right' {
  if (align === 'center') return align;
  return (align === 'start') === (direction === 'ltr') ? 'left' : 'right';
}

import type { Side } from './filter';
import type { Totals } from './totals';

/** The largest of each side among some days or months, against which each is drawn. */
export const peaksOf = (totals: Totals[]): Record<Side, number> => ({
  plus: Math.max(1, ...totals.map(({ plus }) => plus)),
  minus: Math.max(1, ...totals.map(({ minus }) => minus)),
});

/** A day takes the colour of its larger side. By the square root, one large day does not leave the rest blank. */
export function heatOf(day: Totals, peaks: Record<Side, number>): { side: Side; share: number } {
  const side = day.plus > day.minus ? 'plus' : 'minus';
  return { side, share: Math.sqrt(day[side] / peaks[side]) };
}

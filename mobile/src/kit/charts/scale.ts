/** Gives the distance from the top at which a value is drawn. Zero is always on the scale. */
export function scaleOf(values: number[], height: number, inset = 0): (value: number) => number {
  const most = Math.max(0, ...values);
  const least = Math.min(0, ...values);
  if (most === least) return () => height - inset;
  return (value) => inset + ((most - value) / (most - least)) * (height - 2 * inset);
}

/** Gives the percentage from the left of a place counted in columns, which run in the direction of writing. */
export const acrossOf =
  (columns: number, direction: 'ltr' | 'rtl') =>
  (place: number): number =>
    ((direction === 'rtl' ? columns - place : place) / columns) * 100;

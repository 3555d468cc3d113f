/** The same figures, with those of one currency moved to the front. */
export const withFirst = <Figures extends { currency: string }>(
  currency: string,
  all: Figures[],
): Figures[] => [
  ...all.filter((figures) => figures.currency === currency),
  ...all.filter((figures) => figures.currency !== currency),
];

/** Figures per currency with the default currency's first. With none at all, it gets the `zero` figures. */
export function defaultFirst<Figures extends { currency: string }>(
  rows: Figures[],
  defaultCurrency: string,
  zero: Omit<Figures, 'currency'>,
): Figures[] {
  if (rows.length === 0) return [{ ...zero, currency: defaultCurrency } as Figures];
  return withFirst(defaultCurrency, rows);
}

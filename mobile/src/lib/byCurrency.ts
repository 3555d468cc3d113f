import { withFirst } from './history/totals';

/** Figures per currency with the default currency's first. With none at all, it gets the `zero` figures. */
export function defaultFirst<Figures extends { currency: string }>(
  rows: Figures[],
  defaultCurrency: string,
  zero: Omit<Figures, 'currency'>,
): Figures[] {
  if (rows.length === 0) return [{ ...zero, currency: defaultCurrency } as Figures];
  return withFirst(defaultCurrency, rows);
}

import type { Locale } from '#/i18n';

/** A quantity with its unit, if the product has one. */
export function quantityIn(
  { t, quantity }: Locale,
  value: number,
  unit: string,
  options?: { signed: boolean },
): string {
  const text = quantity(value, options);
  return unit ? t('stock.withUnit', { quantity: text, unit }) : text;
}

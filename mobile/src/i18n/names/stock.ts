import { joinFacts } from '#/i18n/facts';
import type { Locale } from '#/i18n/locale';

/** A quantity with its unit, if the product has one. */
export function quantityIn(
  { t, quantity, direction }: Locale,
  value: number,
  unit: string,
  options?: { signed: boolean },
): string {
  const text = quantity(value, options);
  // Both parts are isolated, so inside another message only this mark gives the pair its direction.
  const mark = direction === 'rtl' ? '\u200f' : '';
  return unit ? mark + t('stock.withUnit', { quantity: text, unit }) : text;
}

const MOST_NAMED = 5;

/** Names the products that a stock value leaves out. Null when there are none. */
export function withoutCostText(locale: Locale, products: { name: string }[]): string | null {
  if (products.length === 0) return null;
  const more = products.length - MOST_NAMED;
  const names = products.slice(0, MOST_NAMED).map(({ name }) => name);
  return locale.t('stock.withoutCost', {
    names: joinFacts(locale, [...names, more > 0 && `+${locale.digits(more)}`]),
  });
}

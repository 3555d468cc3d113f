import { stillAgrees, type CashDay } from '#/lib/shop/cash';
import type { Locale } from '#/i18n/locale';
import type { ShopProfit } from '#/lib/shop/profit';
import type { NamedFigure } from './shop';
import { withoutCostText } from './stock';

/** What leads to the amount that should be there. */
export const dayFlows = ({ opening, cameIn, wentOut }: CashDay): NamedFigure[] => [
  ['cash.opening', opening],
  ['cash.in', cameIn],
  ['cash.out', wentOut],
];

export function differenceText({ t, money }: Locale, difference: number, currency: string): string {
  if (difference === 0) return t('count.agrees');
  return t(difference > 0 ? 'cash.over' : 'cash.short', { amount: money(Math.abs(difference), currency) });
}

/** What the cost of goods leaves out, if anything. */
export const stockNote = (locale: Locale, { valuesStock, withoutCost }: ShopProfit) =>
  valuesStock ? withoutCostText(locale, withoutCost) : locale.t('profit.noStock');

/** How a closed day's count came out, or that it no longer holds. */
export const closingText = (locale: Locale, day: CashDay): string =>
  stillAgrees(day) ? differenceText(locale, day.difference, day.currency) : locale.t('cash.noLongerAgrees');

import { sumBy } from '#/lib/lists';
import type { Side } from './filter';
import type { KeyedTotals } from './totals';

/** One category's or customer's part of a side. Percentages are whole. */
export interface Share {
  groupId: string;
  amount: number;
  percent: number;
  /** From the period before; null when that had nothing to compare with. */
  change: number | null;
}

export interface Breakdown {
  currency: string;
  side: Side;
  total: number;
  /** Largest first. */
  shares: Share[];
}

/** Null when there was nothing to compare with. */
export const percentChange = (amount: number, was: number): number | null =>
  was > 0 ? Math.round(((amount - was) * 100) / was) : null;

/** One for each currency and side that has an amount. */
export function breakdowns(totals: KeyedTotals[], before: KeyedTotals[], sides: Side[]): Breakdown[] {
  const earlier = new Map(before.map((group) => [group.currency + group.key, group]));
  const currencies = [...new Set(totals.map(({ currency }) => currency))].sort();

  function breakdown(currency: string, side: Side): Breakdown {
    const groups = totals.filter((group) => group.currency === currency && group[side] !== 0);
    const total = sumBy(groups, (group) => group[side]);
    // Refunds can take a category below zero, and it then has no share.
    const shared = sumBy(groups, (group) => Math.max(group[side], 0));
    const shares = groups.map(({ key, [side]: amount }) => {
      const change = percentChange(amount, earlier.get(currency + key)?.[side] ?? 0);
      return { groupId: key, amount, percent: amount > 0 ? Math.round((amount / shared) * 100) : 0, change };
    });
    return { currency, side, total, shares: shares.sort((a, b) => b.amount - a.amount) };
  }

  return currencies
    .flatMap((currency) => sides.map((side) => breakdown(currency, side)))
    .filter(({ shares }) => shares.length > 0);
}

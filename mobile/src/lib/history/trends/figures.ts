import { PARTY_OF, type Scope, type Side } from '#/lib/history/filter';
import { kindsOf } from '#/lib/history/kinds';
import type { KeyedTotals, Totals } from '#/lib/history/totals';
import type { HistoryStart } from '#/lib/history/view';
import type { Month, Period } from '#/lib/time/days';

export const SIDES = ['plus', 'minus'] as const;

/** One currency of one book, which is what a picture draws. */
export interface Pictured {
  scope: Scope;
  currency: string;
  /** All that the book has records in. */
  currencies: string[];
}

export interface MonthFigures extends Pick<Totals, Side> {
  month: Month;
  /** At the month's end. */
  balance?: number;
}

/** The side whose rise is worth a look: spending, or what is given or taken on credit. */
export const watchedSide = (scope: Scope): Side => (PARTY_OF[scope] ? 'plus' : 'minus');

export interface Rise {
  groupId: string;
  amount: number;
  before: number;
}

const MOST_RISES = 5;

/** By the amount and not the percentage, by which a cup of tea would outrank the rent. */
export function risesOf(now: KeyedTotals[], earlier: KeyedTotals[], side: Side): Rise[] {
  const was = new Map(earlier.map((group) => [group.key, group[side]]));
  return now
    .map(({ key, [side]: amount }) => ({ groupId: key, amount, before: was.get(key) ?? 0 }))
    .filter(({ amount, before }) => amount > Math.max(before, 0))
    .sort((a, b) => b.amount - b.before - (a.amount - a.before))
    .slice(0, MOST_RISES);
}

export interface Bar {
  period: Period;
  side?: Side;
  groupId?: string;
}

/** Where History lists the records that a bar adds up. */
export const recordsOf = (
  { scope, currency, currencies }: Pictured,
  { period, side, groupId }: Bar,
): HistoryStart => ({
  scope,
  range: period,
  picks: {
    ...(currencies.length > 1 && { currency }),
    ...(side && { kinds: kindsOf(scope, side) }),
    ...(groupId !== undefined && { groupIds: [groupId] }),
  },
});

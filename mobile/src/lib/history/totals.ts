import type { MessageKey } from '#/i18n/messages';
import type { Scope } from './filter';
import { KINDS, type Kind } from './kinds';

/** The figures of some rows of one book, in one currency. */
export interface Totals {
  currency: string;
  count: number;
  /** Income, or credit sales. */
  plus: number;
  /** Expenses, or payments collected. */
  minus: number;
  /** Discounts, returns and write-offs: they lower the dues although nothing was collected. */
  reduced: number;
  /** Opening balances, signed. They are in none of the figures above. */
  opening: number;
  /** What transfers brought in, less what they took out. */
  moved: number;
}

/** Totals of one day, month, category or customer, which `key` names. */
export interface KeyedTotals extends Totals {
  key: string;
}

export const NO_TOTALS = { count: 0, plus: 0, minus: 0, reduced: 0, opening: 0, moved: 0 };

export const netOf = ({ plus, minus, reduced }: Totals): number => plus - minus - reduced;

/** What the rows add to the balance. */
export const changeOf = (totals: Totals): number => netOf(totals) + totals.opening + totals.moved;

/** `reduced`, by the kinds that make it up. */
export type Reductions = { kind: Kind; amount: number }[];

export const SIDE_NAMES = {
  personal: { plus: 'common.income', minus: 'common.expense' },
  cash: { plus: 'common.income', minus: 'common.expense' },
  business: { plus: 'ledger.creditGiven', minus: 'ledger.collected' },
  suppliers: { plus: 'suppliers.bought', minus: 'suppliers.paid' },
} as const;

/** The figures that give the net: the first, less all the others. */
export const flowsOf = (
  scope: Scope,
  { totals, reductions }: { totals: Totals; reductions: Reductions },
): { name: MessageKey; amount: number }[] => [
  { name: SIDE_NAMES[scope].plus, amount: totals.plus },
  { name: SIDE_NAMES[scope].minus, amount: totals.minus },
  ...reductions.map(({ kind, amount }) => ({ name: KINDS[kind].name, amount })),
];

import type { TransactionType } from '@ledger/shared';
import type { MessageKey } from '#/i18n/messages';
import type { Day } from '#/lib/time/days';

/** One currency of a shop wallet on one day. `opening + cameIn − wentOut = expected`. */
export interface CashDay {
  currency: string;
  date: Day;
  /** It includes an opening balance entered on the day. */
  opening: number;
  cameIn: number;
  wentOut: number;
  expected: number;
  /** What was booked as a surplus or, below zero, as a shortage. */
  difference: number;
  /** Null until the day is closed. */
  counted: number | null;
}

/** False for a closed day that has been changed since, or that follows one. */
export const stillAgrees = ({ expected, difference, counted }: CashDay): boolean =>
  counted === null || counted === expected + difference;

export type CashMoveKind = 'sale' | 'income' | 'gave' | 'expense' | 'goods' | 'took';

interface Declared {
  name: MessageKey;
  /** What it is to the shop's wallet. */
  type: TransactionType;
  /** The starting category that it is filed under. */
  preset?: 'sales' | 'supplies';
  /** It is a transfer with the owner's own money. */
  owner?: true;
}

/** The ways that money enters and leaves the shop. The first of each type is what a count's difference usually is. */
export const CASH_MOVES: Record<CashMoveKind, Declared> = {
  sale: { name: 'cash.sale', type: 'income', preset: 'sales' },
  income: { name: 'profit.otherIncome', type: 'income' },
  gave: { name: 'transfer.ownerGave', type: 'income', owner: true },
  expense: { name: 'common.expense', type: 'expense' },
  goods: { name: 'preset.supplies', type: 'expense', preset: 'supplies' },
  took: { name: 'transfer.ownerTook', type: 'expense', owner: true },
};

/** What a difference may be booked as, the usual one first. */
export const explanationsOf = (difference: number): CashMoveKind[] =>
  (Object.keys(CASH_MOVES) as CashMoveKind[]).filter(
    (kind) => CASH_MOVES[kind].type === (difference > 0 ? 'income' : 'expense'),
  );

/** The chosen kind if it fits the difference, and otherwise the usual one. */
export function explanationOf(difference: number, chosen?: CashMoveKind | null): CashMoveKind {
  const fitting = explanationsOf(difference);
  return fitting.find((kind) => kind === chosen) ?? fitting[0]!;
}

import type { LedgerEntry } from '@ledger/shared';

/** A sale with no promised date is overdue when it is still unpaid after this many days. */
export const DAYS_TO_PAY = 30;

/** The last day of age in each ageing band. One more band holds all that is older. */
export const BAND_ENDS = [30, 60, 90] as const;

/** Ledger entries added up by what they mean. */
export interface Trade {
  /** Credit sales. */
  sold: number;
  /** Money received. */
  collected: number;
  /** Discounts, returns and write-offs. */
  reduced: number;
  openingDue: number;
  openingAdvance: number;
}

export const NO_TRADE: Trade = { sold: 0, collected: 0, reduced: 0, openingDue: 0, openingAdvance: 0 };

/** Σ credit. */
export const totalDues = (trade: Trade): number => trade.sold + trade.openingDue;

/** Σ credit − Σ payment. */
export const outstanding = (trade: Trade): number =>
  totalDues(trade) - trade.collected - trade.reduced - trade.openingAdvance;

/** What an entry adds to its customer's balance. */
export const effectOf = ({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): number =>
  kind === 'credit' ? amount : -amount;

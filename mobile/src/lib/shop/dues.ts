import type { LedgerEntry } from '@ledger/shared';
import { TRADE } from './figures';

/** A sale with no promised date is overdue when it is still unpaid after this many days. */
export const DAYS_TO_PAY = 30;

/** The last day of age in each ageing band. One more band holds all that is older. */
export const BAND_ENDS = [30, 60, 90] as const;

/** What an entry adds to its customer's balance, whatever its mark. */
export const effectOf = ({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): number =>
  TRADE.effectOf({ kind, amount, mark: null });

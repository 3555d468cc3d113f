import type { LedgerEntry } from '@ledger/shared';
import { declareFigures } from '#/lib/figures';

/** `sold` is credit sales, `collected` money received, and `reduced` discounts, returns and write-offs. */
export type TradeFigure = 'sold' | 'collected' | 'reduced' | 'openingDue' | 'openingAdvance';

/** Ledger entries added up by what they mean. */
export type Trade = Record<TradeFigure, number>;

/** Its balance is what is outstanding: Σ credit − Σ payment. */
export const TRADE = declareFigures<Pick<LedgerEntry, 'kind' | 'mark'>, 'kind', TradeFigure>({
  toBalance: { sold: 1, collected: -1, reduced: -1, openingDue: 1, openingAdvance: -1 },
  by: 'kind',
  cases: {
    credit: [{ when: { mark: 'opening' }, figure: 'openingDue' }, { figure: 'sold' }],
    payment: [
      { when: { mark: null }, figure: 'collected' },
      { when: { mark: 'opening' }, figure: 'openingAdvance' },
      { figure: 'reduced' },
    ],
  },
});

/** Σ credit. */
export const totalDues = (trade: Trade): number => trade.sold + trade.openingDue;

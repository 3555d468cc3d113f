import type { LedgerEntry } from '@ledger/shared';
import { declareFigures } from '#/lib/figures';

/** `sold` is credit sales and `collected` money received; with a supplier, what was bought and what was paid. */
export type TradeFigure =
  'sold' | 'collected' | 'discounts' | 'returns' | 'writeOffs' | 'openingDue' | 'openingAdvance';

/** Ledger entries added up by what they mean. */
export type Trade = Record<TradeFigure, number>;

/** Its balance is what is outstanding: Σ credit − Σ payment. */
export const TRADE = declareFigures<Pick<LedgerEntry, 'kind' | 'mark'>, 'kind', TradeFigure>({
  toBalance: {
    sold: 1,
    collected: -1,
    discounts: -1,
    returns: -1,
    writeOffs: -1,
    openingDue: 1,
    openingAdvance: -1,
  },
  by: 'kind',
  cases: {
    credit: [{ when: { mark: 'opening' }, figure: 'openingDue' }, { figure: 'sold' }],
    payment: [
      { when: { mark: null }, figure: 'collected' },
      { when: { mark: 'opening' }, figure: 'openingAdvance' },
      { when: { mark: 'discount' }, figure: 'discounts' },
      { when: { mark: 'return' }, figure: 'returns' },
      { figure: 'writeOffs' },
    ],
  },
});

/** Σ credit. */
export const totalDues = (trade: Trade): number => trade.sold + trade.openingDue;

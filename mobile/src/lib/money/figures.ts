import type { Transaction } from '@ledger/shared';
import { declareFigures } from '#/lib/figures';

/** `opening` is money already on hand: part of the balance, never of a period's income or expense. */
export type MoneyFigure = 'income' | 'expense' | 'opening';

export const MONEY = declareFigures<Pick<Transaction, 'type' | 'opening'>, 'type', MoneyFigure>({
  toBalance: { income: 1, expense: -1, opening: 1 },
  by: 'type',
  cases: {
    income: [{ when: { opening: true }, figure: 'opening' }, { figure: 'income' }],
    expense: [{ when: { opening: true }, figure: 'opening', sign: -1 }, { figure: 'expense' }],
  },
});

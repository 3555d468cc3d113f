import type { Transaction } from '@ledger/shared';
import { declareFigures } from '#/lib/figures';

/**
 * `opening` is money already on hand, and `moved` what transfers brought in less what they took out. Both are part
 * of the balance, never of a period's income or expense.
 */
export type MoneyFigure = 'income' | 'expense' | 'opening' | 'moved';

export const MONEY = declareFigures<Pick<Transaction, 'type' | 'opening' | 'mark'>, 'type', MoneyFigure>({
  toBalance: { income: 1, expense: -1, opening: 1, moved: 1 },
  by: 'type',
  cases: {
    income: [
      { when: { opening: true }, figure: 'opening' },
      { when: { mark: 'transfer' }, figure: 'moved' },
      { figure: 'income' },
    ],
    expense: [
      { when: { opening: true }, figure: 'opening', sign: -1 },
      { when: { mark: 'transfer' }, figure: 'moved', sign: -1 },
      { when: { mark: 'refund' }, figure: 'expense', sign: -1 },
      { figure: 'expense' },
    ],
  },
});

/** The type and amount of a record that moves a balance by `change`. */
export const asChange = (change: number): Pick<Transaction, 'type' | 'amount'> => ({
  type: change > 0 ? 'income' : 'expense',
  amount: Math.abs(change),
});

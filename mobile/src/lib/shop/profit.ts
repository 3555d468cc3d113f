import type { Trade } from './figures';

/** What happened in the shop during a period, in one currency. */
export interface Earnings {
  cashSales: number;
  otherIncome: number;
  /** The "Goods for the shop" category. */
  cashGoods: number;
  otherExpenses: number;
  customers: Trade;
  suppliers: Trade;
  stockAtStart: number;
  stockAtEnd: number;
}

const netOfReductions = ({ sold, returns, discounts }: Trade) => sold - returns - discounts;

export const salesOf = ({ cashSales, customers }: Pick<Earnings, 'cashSales' | 'customers'>): number =>
  cashSales + netOfReductions(customers);

export const costOfGoods = ({ stockAtStart, cashGoods, suppliers, stockAtEnd }: Earnings): number =>
  stockAtStart + cashGoods + netOfReductions(suppliers) - stockAtEnd;

/** What a supplier writes off is the shop's gain. */
export const profitOf = (earnings: Earnings): number =>
  salesOf(earnings) +
  earnings.otherIncome +
  earnings.suppliers.writeOffs -
  costOfGoods(earnings) -
  earnings.otherExpenses -
  earnings.customers.writeOffs;

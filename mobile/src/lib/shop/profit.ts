import type { Period } from '#/lib/time/days';
import type { Trade } from './figures';

/** The lines that the shop's own transactions make. `cashGoods` is the "Goods for the shop" category. */
export type CashLine = 'cashSales' | 'otherIncome' | 'cashGoods' | 'otherExpenses';

/** What happened in the shop during a period, in one currency. */
export interface Takings extends Record<CashLine, number> {
  /** Those that make up each line, with the empty id for none. */
  categories: Record<CashLine, string[]>;
  customers: Trade;
  suppliers: Trade;
}

/** An advance lessens neither what others owe nor what others are owed. */
export interface Standing {
  /** In all of the shop's wallets. */
  cash: number;
  willGet: number;
  willGive: number;
}

/** What the shop earned in a period, and how it stood at the end. */
export interface ShopProfit extends Takings, Standing {
  currency: string;
  period: Period;
  /** It includes the starting quantities of products that were entered during the period. */
  stockAtStart: number;
  stockAtEnd: number;
  /** Whether any stock has a cost. Without, the cost of goods is simply what was bought. */
  valuesStock: boolean;
  /** The products that are left out of the stock's value, at either end. */
  withoutCost: { id: string; name: string }[];
}

const netOfReductions = ({ sold, returns, discounts }: Trade) => sold - returns - discounts;

export const salesOf = ({ cashSales, customers }: Takings): number => cashSales + netOfReductions(customers);

export const costOfGoods = ({ stockAtStart, cashGoods, suppliers, stockAtEnd }: ShopProfit): number =>
  stockAtStart + cashGoods + netOfReductions(suppliers) - stockAtEnd;

/** What a supplier writes off is the shop's gain. */
export const profitOf = (shop: ShopProfit): number =>
  salesOf(shop) +
  shop.otherIncome +
  shop.suppliers.writeOffs -
  costOfGoods(shop) -
  shop.otherExpenses -
  shop.customers.writeOffs;

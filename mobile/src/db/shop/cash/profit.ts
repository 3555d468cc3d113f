import type { Party } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { keptSumsOf } from '#/db/derived/figures';
import { columns, select } from '#/db/select';
import { TRADE, type Trade } from '#/lib/shop/figures';
import type { Earnings } from '#/lib/shop/profit';
import type { Period } from '#/lib/time/days';
import { standingOn, type Standing } from './standing';

const during = ({ from, to }: Period, currency: string) =>
  sql`currency = ${currency} AND date BETWEEN ${from} AND ${to}`;

async function tradeDuring(db: Db, period: Period, currency: string, party: Party): Promise<Trade> {
  const from = sql`ledger_day_totals WHERE ${during(period, currency)} AND party = ${party}`;
  return (await select<Trade>(db, keptSumsOf(TRADE), from))[0]!;
}

type CashLine = 'cashSales' | 'otherIncome' | 'cashGoods' | 'otherExpenses';

/** `categories` are those that make up each line, with the empty id for none. */
export type Takings = Omit<Earnings, 'stockAtStart' | 'stockAtEnd'> & {
  categories: Record<CashLine, string[]>;
};

/** All of a period's earnings but the stock. Only kept totals are read. */
export async function takingsDuring(db: Db, period: Period, currency: string): Promise<Takings> {
  const rows = await select<{ categoryId: string; preset: string | null; income: number; expense: number }>(
    db,
    {
      ...columns('categoryId'),
      preset: '(SELECT preset FROM categories WHERE id = categoryId)',
      income: 'sum(income)',
      expense: 'sum(expense)',
    },
    sql`shop_days WHERE ${during(period, currency)} GROUP BY categoryId`,
  );
  const sums = { cashSales: 0, otherIncome: 0, cashGoods: 0, otherExpenses: 0 };
  const categories: Takings['categories'] = {
    cashSales: [],
    otherIncome: [],
    cashGoods: [],
    otherExpenses: [],
  };
  for (const { categoryId, preset, income, expense } of rows) {
    const shares = [
      [preset === 'sales' ? 'cashSales' : 'otherIncome', income],
      [preset === 'supplies' ? 'cashGoods' : 'otherExpenses', expense],
    ] as const;
    for (const [line, amount] of shares) {
      sums[line] += amount;
      if (amount !== 0) categories[line].push(categoryId);
    }
  }
  return {
    ...sums,
    categories,
    customers: await tradeDuring(db, period, currency, 'customer'),
    suppliers: await tradeDuring(db, period, currency, 'supplier'),
  };
}

export interface ShopProfit extends Takings, Earnings, Standing {
  currency: string;
  period: Period;
  /** Whether any product has a cost. Without, the cost of goods is simply what was bought. */
  valuesStock: boolean;
  /** The names of the products in stock that have no cost. */
  unvalued: string[];
}

/** What the shop earned in a period, and how it stood at the end. */
export async function shopProfit(db: Db, period: Period, currency: string): Promise<ShopProfit> {
  return {
    currency,
    period,
    ...(await takingsDuring(db, period, currency)),
    ...(await standingOn(db, period.to, currency)),
    stockAtStart: 0,
    stockAtEnd: 0,
    valuesStock: false,
    unvalued: [],
  };
}

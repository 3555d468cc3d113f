import type { Party } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { keptSumsOf } from '#/db/derived/figures';
import { columns, select, selectOne } from '#/db/select';
import { stockAtEnds } from '#/db/stock/value';
import { TRADE, type Trade } from '#/lib/shop/figures';
import type { ShopProfit, Takings } from '#/lib/shop/profit';
import { type Period } from '#/lib/time/days';
import { standingOn } from './standing';

const during = ({ from, to }: Period, currency: string) =>
  sql`currency = ${currency} AND date BETWEEN ${from} AND ${to}`;

async function tradeDuring(db: Db, period: Period, currency: string, party: Party): Promise<Trade> {
  const from = sql`ledger_day_totals WHERE ${during(period, currency)} AND party = ${party}`;
  return (await selectOne<Trade>(db, keptSumsOf(TRADE), from))!;
}

/** Only kept totals are read. */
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

export async function shopProfit(db: Db, period: Period, currency: string): Promise<ShopProfit> {
  const { start: before, end: after } = await stockAtEnds(db, period, currency);
  const unvalued = [after, before].flatMap(({ withoutCost }) => withoutCost);
  const stockAtStart = before.value;
  return {
    currency,
    period,
    ...(await takingsDuring(db, period, currency)),
    ...(await standingOn(db, period.to, currency)),
    stockAtStart,
    stockAtEnd: after.value,
    valuesStock: stockAtStart > 0 || after.value > 0,
    withoutCost: [...new Map(unvalued.map((product) => [product.id, product])).values()],
  };
}

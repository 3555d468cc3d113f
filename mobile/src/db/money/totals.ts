import type { Scope } from '@ledger/shared';
import { and, between, eq, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import type { Db } from '#/db/book';
import { keptBalanceOf } from '#/db/derived/figures';
import { sumOf } from '#/db/schema/columns';
import { currencyTotals, dayTotals } from '#/db/schema/money';
import { ledgerTotals } from '#/db/schema/shop';
import { select } from '#/db/select';
import { MONEY } from '#/lib/money/figures';
import type { Period } from '#/lib/time/days';

export interface Balance {
  currency: string;
  balance: number;
}

/** Opening balances and transfers are in neither figure. */
export interface Flow {
  currency: string;
  income: number;
  expense: number;
}

/** One for each currency that has transactions. */
export const balances = (db: Db, scope: Scope = 'personal'): Promise<Balance[]> =>
  select(
    db,
    { currency: 'currency', balance: keptBalanceOf(MONEY) },
    sql`currency_totals WHERE scope = ${scope} ORDER BY currency`,
  );

/** One for each currency that has transactions in the period. */
export async function flows(db: Db, { from, to }: Period, scope: Scope = 'personal'): Promise<Flow[]> {
  return db
    .select({
      currency: dayTotals.currency,
      income: sumOf(dayTotals.income),
      expense: sumOf(dayTotals.expense),
    })
    .from(dayTotals)
    .where(and(eq(dayTotals.scope, scope), between(dayTotals.date, from, to)))
    .groupBy(dayTotals.currency);
}

/** The currencies of the book's transactions and ledger entries. */
export async function currenciesInUse(db: Db): Promise<string[]> {
  const rows = await union(
    db.select({ currency: currencyTotals.currency }).from(currencyTotals),
    db.select({ currency: ledgerTotals.currency }).from(ledgerTotals),
  );
  return rows.map(({ currency }) => currency);
}

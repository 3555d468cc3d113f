import type { Party } from '@ledger/shared';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { dueTotals, ledgerDayTotals, ledgerMonthTotals, ledgerTotals } from '#/db/schema/shop';
import { TRADE, type Trade, type TradeFigure } from '#/lib/shop/figures';
import { monthOf, type Day } from '#/lib/time/days';

const tradeColumns = <Totals extends Record<TradeFigure, Column>>(totals: Totals) =>
  Object.fromEntries(TRADE.names.map((name) => [name, totals[name]])) as Pick<Totals, TradeFigure>;

/** One currency of the ledger. `toCollect − advances` is the outstanding amount of `allTime`. */
export interface Dues {
  currency: string;
  customers: number;
  toCollect: number;
  advances: number;
  allTime: Trade;
  month: Trade;
  day: Trade;
}

/** The currency with the most customers comes first; of equals, the default one. */
export const mainCurrencyFirst: SQL = sql`${dueTotals.count} DESC,
  ${dueTotals.currency} IS NOT (SELECT value ->> '$' FROM settings WHERE key = 'defaultCurrency'),
  ${dueTotals.currency}`;

/** One for each currency that has customers, or suppliers. The two are never netted. */
export async function ledgerDues(db: Db, today: Day, party: Party = 'customer'): Promise<Dues[]> {
  const { currency, count, toCollect, advances } = dueTotals;
  const isTheirs = (totals: { currency: Column; party: Column }) =>
    and(eq(totals.currency, currency), eq(totals.party, party));
  const rows = await db
    .select({
      currency,
      customers: count,
      toCollect,
      advances,
      allTime: tradeColumns(ledgerTotals),
      month: tradeColumns(ledgerMonthTotals),
      day: tradeColumns(ledgerDayTotals),
    })
    .from(dueTotals)
    .leftJoin(ledgerTotals, isTheirs(ledgerTotals))
    .leftJoin(
      ledgerMonthTotals,
      and(eq(ledgerMonthTotals.month, monthOf(today)), isTheirs(ledgerMonthTotals)),
    )
    .leftJoin(ledgerDayTotals, and(eq(ledgerDayTotals.date, today), isTheirs(ledgerDayTotals)))
    .where(eq(dueTotals.party, party))
    .orderBy(mainCurrencyFirst);
  return rows.map((row) => ({
    ...row,
    allTime: row.allTime ?? TRADE.none,
    month: row.month ?? TRADE.none,
    day: row.day ?? TRADE.none,
  }));
}

export async function hasParties(db: Db, party: Party): Promise<boolean> {
  return (
    (await db.select({ count: dueTotals.count }).from(dueTotals).where(eq(dueTotals.party, party))).length > 0
  );
}

import type { Party } from '@ledger/shared';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { keptSumsOf } from '#/db/derived/figures';
import { dueTotals, ledgerDayTotals, ledgerTotals } from '#/db/schema/shop';
import { asObject, select } from '#/db/select';
import { TRADE, type Trade, type TradeFigure } from '#/lib/shop/figures';
import { monthOf, monthPeriod, type Day } from '#/lib/time/days';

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
      day: tradeColumns(ledgerDayTotals),
    })
    .from(dueTotals)
    .leftJoin(ledgerTotals, isTheirs(ledgerTotals))
    .leftJoin(ledgerDayTotals, and(eq(ledgerDayTotals.date, today), isTheirs(ledgerDayTotals)))
    .where(eq(dueTotals.party, party))
    .orderBy(mainCurrencyFirst);
  const { from, to } = monthPeriod(monthOf(today));
  const months = await select<{ currency: string; trade: Trade }>(
    db,
    { currency: 'currency', trade: asObject(keptSumsOf(TRADE)) },
    sql`ledger_day_totals WHERE date BETWEEN ${from} AND ${to} AND party = ${party} GROUP BY currency`,
  );
  return rows.map((row) => ({
    ...row,
    allTime: row.allTime ?? TRADE.none,
    month: months.find((month) => month.currency === row.currency)?.trade ?? TRADE.none,
    day: row.day ?? TRADE.none,
  }));
}

export async function hasParties(db: Db, party: Party): Promise<boolean> {
  return (
    (await db.select({ count: dueTotals.count }).from(dueTotals).where(eq(dueTotals.party, party))).length > 0
  );
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { select } from '#/db/select';
import { breakdowns, type Breakdown } from '#/lib/history/breakdown';
import { PARTY_OF, picksRows } from '#/lib/history/filter';
import { kindsOf } from '#/lib/history/kinds';
import { periodAround, samePeriod, stepFrom } from '#/lib/history/periods';
import { NO_TOTALS, type KeyedTotals, type Reductions, type Totals } from '#/lib/history/totals';
import { periodBalances, type Listing, type PeriodBalance } from './browse';
import { isSecondSide, onDates, rowsPassing } from './conditions';
import { SOURCES } from './sources';
import { totalsBy, totalsOf } from './totals';

export interface Summary {
  currency: string;
  totals: Totals;
  reductions: Reductions;
  /** Only beside all of a period's rows: beside a part of them it would not add up. */
  balance?: PeriodBalance;
}

/** The kept totals hold only the sum of these kinds, so the records are read, but only when it is not zero. */
async function reductionsIn(
  db: Db,
  { scope, filter }: Listing,
  { currency, reduced }: Totals,
): Promise<Reductions> {
  const reductions: Reductions = [];
  let left = reduced;
  for (const kind of kindsOf(scope, 'reduced').filter(
    (one) => !filter.kinds?.length || filter.kinds.includes(one),
  )) {
    if (left === 0) break;
    const [ofKind] = await totalsOf(db, scope, { ...filter, currency, kinds: [kind] });
    if (ofKind) reductions.push({ kind, amount: ofKind.reduced });
    left -= ofKind?.reduced ?? 0;
  }
  return reductions;
}

/** The totals, with a transfer counted as the one record that the list shows. */
async function listedTotals(db: Db, { scope, filter }: Listing, by: 'all' | 'day'): Promise<KeyedTotals[]> {
  const source = SOURCES[scope];
  const all = await totalsBy(db, scope, filter, by);
  if (!source.hasTransfers) return all;
  const key = by === 'day' ? 'date' : "''";
  const unlisted = await select<{ key: string; currency: string; count: number }>(
    db,
    { key, currency: 'currency', count: 'count(*)' },
    sql`${rowsPassing(source, filter, filter.period && onDates(filter.period))}
      AND EXISTS (SELECT 1 FROM transactions WHERE linkId IS NOT NULL) AND ${isSecondSide(source, filter)} GROUP BY ${sql.raw(key)}, currency`,
  );
  return all.map((totals) => ({
    ...totals,
    count:
      totals.count -
      (unlisted.find((one) => one.key === totals.key && one.currency === totals.currency)?.count ?? 0),
  }));
}

/** One for each currency that has rows, or a balance carried through the period. */
export async function summarize(db: Db, listing: Listing): Promise<Summary[]> {
  const { scope, filter } = listing;
  const summaries: Summary[] = [];
  for (const totals of await listedTotals(db, listing, 'all'))
    summaries.push({
      currency: totals.currency,
      totals,
      reductions: await reductionsIn(db, listing, totals),
    });
  // The shop's wallets also hold the credit book's payments, so its transactions alone lead to no balance.
  if (!filter.period || picksRows(filter) || scope === 'cash') return summaries;

  return (await periodBalances(db, scope, filter.period)).flatMap((balance) => {
    const { currency } = balance;
    const summary = summaries.find((other) => other.currency === currency);
    const carried = balance.closing !== 0 && currency === (filter.currency ?? currency);
    if (summary) return { ...summary, balance };
    return carried ? { currency, totals: { ...NO_TOTALS, currency }, reductions: [], balance } : [];
  });
}

export const totalsByDay = (db: Db, listing: Listing): Promise<KeyedTotals[]> =>
  listedTotals(db, listing, 'day');

export const totalsByMonth = (db: Db, { scope, filter }: Listing): Promise<KeyedTotals[]> =>
  totalsBy(db, scope, filter, 'month');

/** By category or customer. A month is compared with the month before. */
export async function breakDown(db: Db, { scope, filter }: Listing): Promise<Breakdown[]> {
  const { period } = filter;
  const isMonth = period && samePeriod(period, periodAround(period.from, 'month'));
  const monthBefore = isMonth && {
    ...filter,
    period: periodAround(stepFrom(period.from, 'month', -1), 'month'),
  };
  return breakdowns(
    await totalsBy(db, scope, filter, 'group'),
    monthBefore ? await totalsBy(db, scope, monthBefore, 'group') : [],
    PARTY_OF[scope] ? ['plus', 'minus'] : ['minus', 'plus'],
  );
}

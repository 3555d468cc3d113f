import type { Db } from '#/db/book';
import { breakdowns, type Breakdown } from '#/lib/history/breakdown';
import { picksRows } from '#/lib/history/filter';
import { periodAround, samePeriod, stepFrom } from '#/lib/history/periods';
import { NO_TOTALS, type KeyedTotals, type Totals } from '#/lib/history/totals';
import { periodBalances, type Listing, type PeriodBalance } from './browse';
import { totalsBy, totalsOf } from './totals';

export interface Summary {
  currency: string;
  totals: Totals;
  /** Only beside all of a period's rows: beside a part of them it would not add up. */
  balance?: PeriodBalance;
}

/** One for each currency that has rows, or a balance carried through the period. */
export async function summarize(db: Db, { scope, filter }: Listing): Promise<Summary[]> {
  const totals = await totalsOf(db, scope, filter);
  if (!filter.period || picksRows(filter))
    return totals.map((figures) => ({ currency: figures.currency, totals: figures }));

  return (await periodBalances(db, scope, filter.period)).flatMap((balance) => {
    const { currency } = balance;
    const figures = totals.find((other) => other.currency === currency);
    const carried = balance.closing !== 0 && currency === (filter.currency ?? currency);
    return figures || carried ? [{ currency, totals: figures ?? { ...NO_TOTALS, currency }, balance }] : [];
  });
}

export const totalsByDay = (db: Db, { scope, filter }: Listing): Promise<KeyedTotals[]> =>
  totalsBy(db, scope, filter, 'day');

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
    scope === 'personal' ? ['minus', 'plus'] : ['plus', 'minus'],
  );
}

import type { Db } from '#/db/book';
import { periodBalances } from '#/db/history/browse';
import { totalsBy, totalsOf } from '#/db/history/totals';
import { PARTY_OF, type Scope } from '#/lib/history/filter';
import { changeOf, NO_TOTALS, type KeyedTotals, type Totals } from '#/lib/history/totals';
import { risesOf, watchedSide, type MonthFigures, type Pictured } from '#/lib/history/trends/figures';
import { COMPARED, soFar, yearOfMonthsFrom, yearPeriodFrom } from '#/lib/history/trends/periods';
import { monthPeriod, type Day, type Month, type Period } from '#/lib/time/days';

// Every figure here is one of History's totals, asked for by its period.

export interface Asked {
  scope: Scope;
  /** Another stands in when the book has no record in it. */
  currency: string;
  first: Month;
}

async function picturedOf(db: Db, { scope, currency }: Omit<Asked, 'first'>): Promise<Pictured> {
  const currencies = (await totalsOf(db, scope, {})).map((totals) => totals.currency);
  return {
    scope,
    currencies,
    currency: currencies.includes(currency) ? currency : (currencies[0] ?? currency),
  };
}

async function totalsIn(db: Db, { scope, currency }: Pictured, period: Period): Promise<Totals> {
  const [totals = { ...NO_TOTALS, currency }] = await totalsOf(db, scope, { period, currency });
  return totals;
}

export const groupsIn = (
  db: Db,
  { scope, currency }: Pick<Pictured, 'scope' | 'currency'>,
  period: Period,
): Promise<KeyedTotals[]> => totalsBy(db, scope, { period, currency }, 'group');

export interface Months extends Pictured {
  first: Month;
  months: MonthFigures[];
}

/** A year of months, in and out, with the balance wherever History gives one. */
export async function readMonths(db: Db, asked: Asked): Promise<Months> {
  const { scope, first } = asked;
  const pictured = await picturedOf(db, asked);
  const balances = await periodBalances(db, scope, yearPeriodFrom(first));
  let balance = balances.find(({ currency }) => currency === pictured.currency)?.opening ?? 0;
  const months: MonthFigures[] = [];
  for (const month of yearOfMonthsFrom(first)) {
    const totals = await totalsIn(db, pictured, monthPeriod(month));
    balance += changeOf(totals);
    months.push({ month, plus: totals.plus, minus: totals.minus, ...(scope !== 'cash' && { balance }) });
  }
  return { ...pictured, first, months };
}

/** The same months of one category or party. */
export async function readGroupMonths(db: Db, asked: Asked, groupId: string) {
  const { scope, first } = asked;
  const pictured = await picturedOf(db, asked);
  // Categories have kept totals, which a filter would pass by.
  const groupIds = PARTY_OF[scope] && [groupId];
  const months: MonthFigures[] = [];
  for (const month of yearOfMonthsFrom(first)) {
    const filter = { period: monthPeriod(month), currency: pictured.currency, groupIds };
    const groups = await totalsBy(db, scope, filter, 'group');
    const { plus, minus } = groups.find(({ key }) => key === groupId) ?? NO_TOTALS;
    months.push({ month, plus, minus });
  }
  return { ...pictured, first, months, groupId };
}

/** This month against the last and against a year ago, up to the same day. */
export async function readComparison(db: Db, asked: Omit<Asked, 'first'>, today: Day) {
  const pictured = await picturedOf(db, asked);
  const periods = soFar(today);
  const compared = [];
  for (const name of COMPARED)
    compared.push({ name, period: periods[name], totals: await totalsIn(db, pictured, periods[name]) });

  const side = watchedSide(asked.scope);
  const now = await groupsIn(db, pictured, periods.thisMonth);
  const earlier = await groupsIn(db, pictured, periods.lastMonth);
  const [largest] = [...now, ...earlier].filter((group) => group[side] > 0).sort((a, b) => b[side] - a[side]);
  return {
    ...pictured,
    period: periods.thisMonth,
    compared,
    rises: risesOf(now, earlier, side),
    /** The category or party to draw until she chooses one. */
    largestId: largest?.key,
  };
}
export type Comparison = Awaited<ReturnType<typeof readComparison>>;

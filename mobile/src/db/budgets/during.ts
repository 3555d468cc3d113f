import { desc } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { budgetMonths, budgets } from '#/db/schema/budgets';
import { isLive } from '#/db/schema/columns';
import { daysOf, monthsEndingIn, monthsJudged } from '#/lib/budgets/months';
import { firstDayOf, monthOf, monthPeriod, type Month, type Period } from '#/lib/time/days';
import type { SpentBudget } from './budgets';
import { spentByMonthEnd, type MonthOfBudget } from './past';

/** `categoryGone` tells a budget whose category has been deleted from one of all expenses. */
export type JudgedBudget = SpentBudget & { categoryGone: boolean };

/**
 * The terms kept for the months in a period, earliest first. Those of a monthly budget that were kept in another
 * calendar pass to the book's months, unless the spending of their own days is all that is left.
 */
async function keptDuring(db: Db, { from, to }: Period): Promise<MonthOfBudget[]> {
  const kept = await db.select().from(budgetMonths).orderBy(desc(budgetMonths.seq));
  // Months of two calendars overlap. Of those that hold a month's end, the one that was kept first comes last.
  return kept
    .flatMap((terms) =>
      terms.period === 'monthly' && terms.lastSpent === null
        ? monthsEndingIn(terms.month).map((month) => ({ ...terms, month }))
        : terms,
    )
    .map((terms) => ({ terms, days: monthPeriod(terms.month) }))
    .filter(({ days }) => days.from <= to && days.to >= from)
    .sort((a, b) => Number(a.days.to > b.days.to) - Number(a.days.to < b.days.to))
    .map(({ terms }) => terms);
}

/**
 * The budgets that the period touches, earliest first: a monthly one for each of its months up to `lastMonth`,
 * and any other once, as it stood in the last month of the period.
 */
export async function budgetsDuring(
  db: Db,
  period: Period,
  currency: string,
  lastMonth: Month,
): Promise<JudgedBudget[]> {
  const [first, last] = [monthOf(period.from), monthOf(period.to)];
  const live = await db.select().from(budgets).where(isLive(budgets));
  const months: MonthOfBudget[] = [
    ...(await keptDuring(db, { from: firstDayOf(first), to: monthPeriod(last).to })),
    ...live.flatMap((budget) =>
      monthsJudged(budget, budget.period === 'monthly' && lastMonth < last ? lastMonth : last)
        .filter((month) => month >= first)
        .map((month) => ({ ...budget, budgetId: budget.id, month })),
    ),
  ];
  const latest = new Map(
    months.map((terms) => [`${terms.budgetId} ${terms.period === 'monthly' ? terms.month : ''}`, terms]),
  );
  const rows = [...latest.values()]
    .map((terms) => ({ ...terms, ...daysOf(terms, terms.month), id: terms.budgetId }))
    .filter((row) => row.currency === currency && row.from <= period.to && row.to >= period.from)
    .sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1));
  const spent = await spentByMonthEnd(db, rows);
  return rows.map(({ lastSpent = null, ...row }, index) => ({
    ...row,
    spent: lastSpent ?? spent[index]!,
    categoryGone: lastSpent !== null,
  }));
}

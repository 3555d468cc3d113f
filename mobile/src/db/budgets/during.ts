import { between } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { budgetMonths, budgets } from '#/db/schema/budgets';
import { isLive } from '#/db/schema/columns';
import { daysOf, monthsJudged } from '#/lib/budgets/months';
import { monthOf, type Month, type Period } from '#/lib/time/days';
import type { SpentBudget } from './budgets';
import { spentByMonthEnd, type MonthOfBudget } from './past';

/** `categoryGone` tells a budget whose category has been deleted from one of all expenses. */
export type JudgedBudget = SpentBudget & { categoryGone: boolean };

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
    ...(await db
      .select()
      .from(budgetMonths)
      .where(between(budgetMonths.month, first, last))
      .orderBy(budgetMonths.month)),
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

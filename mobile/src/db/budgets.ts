import type { Budget } from '@ledger/shared';
import { eq } from 'drizzle-orm';
import { splitAtMonths } from '../lib/budgets';
import { isWithin, monthOf, monthPeriod, type Day, type Month, type Period } from '../lib/days';
import type { KeyedTotals } from '../lib/history/totals';
import type { Db } from './book';
import { totalsBy } from './history/totals';
import { budgets } from './schema/plans';

/** A budget with the days that it covers, and the expenses of its currency and category in them. */
export type SpentBudget = Budget & Period & { spent: number };

/** In the order made, those that `wanted` keeps. Monthly budgets cover `month`. */
async function withSpending(
  db: Db,
  month: Month,
  wanted: (period: Period) => boolean,
): Promise<SpentBudget[]> {
  const byCategory = new Map<string, KeyedTotals[]>();
  async function spendingIn(period: Period): Promise<KeyedTotals[]> {
    const key = period.from + period.to;
    const totals = byCategory.get(key) ?? (await totalsBy(db, 'personal', { period }, 'group'));
    byCategory.set(key, totals);
    return totals;
  }

  const listed: SpentBudget[] = [];
  for (const budget of await db.select().from(budgets).orderBy(budgets.seq)) {
    const { start, end, currency, categoryId } = budget;
    const period = budget.period === 'custom' && start && end ? { from: start, to: end } : monthPeriod(month);
    if (!wanted(period)) continue;
    let spent = 0;
    for (const part of splitAtMonths(period)) {
      for (const totals of await spendingIn(part)) {
        if (totals.currency === currency && (categoryId ?? totals.key) === totals.key) spent += totals.minus;
      }
    }
    listed.push({ ...budget, ...period, spent });
  }
  return listed;
}

export const listBudgets = (db: Db, month: Month): Promise<SpentBudget[]> =>
  withSpending(db, month, () => true);

/** The budgets that cover today, the most used up first. */
export async function runningBudgets(db: Db, today: Day): Promise<SpentBudget[]> {
  const running = await withSpending(db, monthOf(today), (period) => isWithin(today, period));
  return running.sort((a, b) => b.spent / b.amount - a.spent / a.amount);
}

export async function deleteBudget(db: Db, id: string): Promise<void> {
  await db.delete(budgets).where(eq(budgets.id, id));
}

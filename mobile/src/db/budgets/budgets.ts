import type { Budget } from '@ledger/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { budgets } from '#/db/schema/budgets';
import { monthOf, monthPeriod, type Day, type Month, type Period } from '#/lib/time/days';

/** A budget with the days that it covers, and the expenses of its currency and category in them. */
export type SpentBudget = Omit<Budget, 'createdAt' | 'start' | 'end'> & Period & { spent: number };

/** The whole months that a budget touches, less the days of those months that it leaves out. */
const spentIn = (months: string, days: string, match: string) => `
  coalesce((SELECT sum(expense) FROM ${months} WHERE ${match} AND month IN (
    SELECT month FROM month_totals WHERE currency = dated.currency AND month BETWEEN substr("from", 1, 7) AND "to")), 0)
  - coalesce((SELECT sum(expense) FROM ${days} WHERE ${match} AND date > substr("from", 1, 7) AND date < "from"), 0)
  - coalesce((SELECT sum(expense) FROM ${days} WHERE ${match} AND date > "to" AND date <= substr("to", 1, 8) || '31'), 0)`;

// Only kept totals are read, so a budget costs the same however many records its days hold.
const WITH_SPENDING = `
  WITH dated AS (SELECT *, coalesce(start, ?) AS "from", coalesce("end", ?) AS "to" FROM budgets),
    summed AS MATERIALIZED (SELECT *, iif(categoryId IS NULL,
      ${spentIn('month_totals', 'day_totals', 'currency = dated.currency')},
      ${spentIn('category_totals', 'category_spending', 'currency = dated.currency AND categoryId = dated.categoryId')}
    ) AS spent FROM dated)
  SELECT id, name, categoryId, amount, currency, period, "from", "to", spent FROM summed`;

async function withSpending(
  db: Db,
  month: Month,
  rest: string,
  params: unknown[] = [],
): Promise<SpentBudget[]> {
  const whole = monthPeriod(month);
  const rows = await db.plain(`${WITH_SPENDING} ${rest}`, [whole.from, whole.to, ...params]);
  return rows.map(
    ([id, name, categoryId, amount, currency, period, from, to, spent]) =>
      ({ id, name, categoryId, amount, currency, period, from, to, spent }) as SpentBudget,
  );
}

/** In the order made. Monthly budgets cover `month`. */
export const listBudgets = (db: Db, month: Month): Promise<SpentBudget[]> =>
  withSpending(db, month, 'ORDER BY seq');

/** The most used up of the budgets that cover today. */
export const runningBudgets = (db: Db, today: Day, limit: number): Promise<SpentBudget[]> =>
  withSpending(
    db,
    monthOf(today),
    'WHERE ? BETWEEN "from" AND "to" ORDER BY 1.0 * spent / amount DESC, seq LIMIT ?',
    [today, limit],
  );

export async function deleteBudget(db: Db, id: string): Promise<void> {
  await db.delete(budgets).where(eq(budgets.id, id));
}

import type { Budget } from '@ledger/shared';
import { eq } from 'drizzle-orm';
import { monthOf, monthPeriod, type Day, type Month, type Period } from '../lib/days';
import type { Db } from './book';
import { budgets } from './schema/plans';

/** A budget with the days that it covers, and the expenses of its currency and category in them. */
export type SpentBudget = Omit<Budget, 'createdAt' | 'start' | 'end'> & Period & { spent: number };

// Sums totals kept by day, so a budget costs its number of days, however many records they hold.
const WITH_SPENDING = `
  WITH dated AS (SELECT *, coalesce(start, ?) AS "from", coalesce("end", ?) AS "to" FROM budgets)
  SELECT id, name, categoryId, amount, currency, period, "from", "to", coalesce(iif(categoryId IS NULL,
    (SELECT sum(expense) FROM day_totals WHERE date BETWEEN "from" AND "to" AND currency = dated.currency),
    (SELECT sum(expense) FROM category_spending
      WHERE categoryId = dated.categoryId AND currency = dated.currency AND date BETWEEN "from" AND "to")
  ), 0) AS spent
  FROM dated`;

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

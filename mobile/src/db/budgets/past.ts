import type { Budget } from '@ledger/shared';
import { and } from 'drizzle-orm';
import type { Db } from '#/db/book';
import {
  addRecord,
  changeRecord,
  changeRecords,
  getRecord,
  insertRecords,
  newRecord,
  type Draft,
} from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { budgetMonths, budgets } from '#/db/schema/budgets';
import { daysOf, isNewIn, monthsJudged } from '#/lib/budgets/months';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { monthOf, monthPeriod, shiftMonth } from '#/lib/time/days';
import { spentOver } from './budgets';

/** Those of the budgets, deleted or not, whose terms stood when an earlier month ended. */
async function withPast(db: Db, ids: string[]): Promise<Budget[]> {
  const found = await db.select().from(budgets).where(isAmong(budgets.id, ids));
  return found.filter((budget) => !isNewIn(budget, monthOf(today())));
}

/** From now on, their terms judge no finished month. */
export async function startAfresh(db: Db, ids: string[]): Promise<void> {
  const older = (await withPast(db, ids)).map(({ id }) => id);
  await changeRecords(db, 'budgets', isAmong(budgets.id, older), { since: monthOf(today()) });
}

/** Before budgets change or go: each finished month keeps the terms that it had. */
export async function keepPast(db: Db, ids: string[]): Promise<void> {
  const lastMonth = shiftMonth(monthOf(today()), -1);
  const kept = (await withPast(db, ids)).flatMap((budget) =>
    monthsJudged(budget, lastMonth).map((month) =>
      newRecord('budgetMonths', { ...budget, budgetId: budget.id, month, lastSpent: null }),
    ),
  );
  await insertRecords(db, 'budgetMonths', kept);
  await startAfresh(db, ids);
}

export async function saveBudget(
  db: Db,
  id: string | undefined,
  terms: Omit<Draft<'budgets'>, 'since'>,
): Promise<void> {
  // With no category it would count every expense.
  if (terms.categoryId && !(await getRecord(db, 'categories', terms.categoryId)))
    throw new Refusal('category.gone');
  if (!id) return void (await addRecord(db, 'budgets', { ...terms, since: null }));
  await keepPast(db, [id]);
  await changeRecord(db, 'budgets', id, terms);
}

export type MonthOfBudget = Omit<Draft<'budgetMonths'>, 'lastSpent'> & { lastSpent?: number | null };

/** A budget that runs on past `month` counts what had been spent by that month's end. */
export function spentByMonthEnd(db: Db, months: MonthOfBudget[]): Promise<number[]> {
  return spentOver(
    db,
    months.map((terms) => {
      const { from, to } = daysOf(terms, terms.month);
      const monthEnd = monthPeriod(terms.month).to;
      return {
        scope: terms.scope,
        categoryId: terms.categoryId,
        currency: terms.currency,
        from,
        to: to < monthEnd ? to : monthEnd,
      };
    }),
  );
}

/** Before categories go, and their expenses become uncategorized: finished months keep what was spent. */
export async function keepSpending(db: Db, categoryIds: string[]): Promise<void> {
  const going = await db
    .select({ id: budgets.id })
    .from(budgets)
    .where(and(isAmong(budgets.categoryId, categoryIds), isLive(budgets)));
  await keepPast(
    db,
    going.map(({ id }) => id),
  );
  const kept = await db.select().from(budgetMonths).where(isAmong(budgetMonths.categoryId, categoryIds));
  const spent = await spentByMonthEnd(db, kept);
  for (const [index, { id }] of kept.entries())
    await changeRecord(db, 'budgetMonths', id, { lastSpent: spent[index] });
}

/** Once categories are back with their expenses. */
export async function countSpendingAgain(db: Db, categoryIds: string[]): Promise<void> {
  await changeRecords(db, 'budgetMonths', isAmong(budgetMonths.categoryId, categoryIds), { lastSpent: null });
}

import { dayPeriod, monthOf, monthPeriod, type Day } from '#/lib/time/days';
import type { Db } from '#/db/book';
import { runningBudgets } from '#/db/budgets/budgets';
import { balances, flows } from '#/db/money/totals';
import { latestTransactions } from '#/db/money/transactions';

const BUDGETS = 3;
const LATEST = 10;

/** Home's figures in one read, so that they always agree with each other. */
export async function homeSummary(db: Db, today: Day) {
  return {
    balances: await balances(db),
    today: await flows(db, dayPeriod(today)),
    month: await flows(db, monthPeriod(monthOf(today))),
    budgets: await runningBudgets(db, today, BUDGETS),
    latest: await latestTransactions(db, LATEST),
  };
}

import type { Db } from '#/db/book';
import { runningBudgets } from '#/db/budgets/budgets';
import { totalsOf } from '#/db/history/totals';
import { balances, flows, type Balance } from '#/db/money/totals';
import { latestTransactions } from '#/db/money/transactions';
import { walletsWithBalances } from '#/db/money/wallets';
import { changeOf } from '#/lib/history/totals';
import { ALL_TIME, dayPeriod, monthOf, monthPeriod, shiftDay, type Day } from '#/lib/time/days';

const BUDGETS = 3;
const LATEST = 10;

/** `ahead` is the part of the balance that is dated after today. */
export type BalanceWithAhead = Balance & { ahead: number };

async function balancesWithAhead(db: Db, today: Day): Promise<BalanceWithAhead[]> {
  const later = await totalsOf(db, 'personal', { period: { from: shiftDay(today, 1), to: ALL_TIME.to } });
  const ahead = new Map(later.map((totals) => [totals.currency, changeOf(totals)]));
  return (await balances(db)).map((balance) => ({ ...balance, ahead: ahead.get(balance.currency) ?? 0 }));
}

/** Home's figures in one read, so that they always agree with each other. */
export async function homeSummary(db: Db, today: Day) {
  return {
    balances: await balancesWithAhead(db, today),
    wallets: await walletsWithBalances(db, 'personal'),
    today: await flows(db, dayPeriod(today)),
    month: await flows(db, monthPeriod(monthOf(today))),
    budgets: await runningBudgets(db, today, BUDGETS),
    latest: await latestTransactions(db, LATEST, 'personal', today),
  };
}

import type { Db } from '#/db/book';
import { runningBudgets } from '#/db/budgets/budgets';
import { totalsOf } from '#/db/history/totals';
import { balances, flows, type Balance } from '#/db/money/totals';
import { latestTransactions } from '#/db/money/transactions';
import { walletsWithBalances } from '#/db/money/wallets';
import { shopDay } from '#/db/shop/cash/summary';
import { changeOf } from '#/lib/history/totals';
import {
  ALL_TIME,
  dayPeriod,
  daysBetween,
  monthOf,
  monthPeriod,
  shiftDay,
  shiftMonth,
  type Day,
} from '#/lib/time/days';
import { dueAndComing } from './due';
import { lowStockCount } from './lowStock';

const BUDGETS = 3;
const LATEST = 10;

/** `ahead` is the part of the balance that is dated after today. */
export type BalanceWithAhead = Balance & { ahead: number };

async function balancesWithAhead(db: Db, today: Day): Promise<BalanceWithAhead[]> {
  const later = await totalsOf(db, 'personal', { period: { from: shiftDay(today, 1), to: ALL_TIME.to } });
  const ahead = new Map(later.map((totals) => [totals.currency, changeOf(totals)]));
  return (await balances(db)).map((balance) => ({ ...balance, ahead: ahead.get(balance.currency) ?? 0 }));
}

/** `before` covers the last month up to the same day, or to its end if it is shorter. */
async function monthAgainstLast(db: Db, today: Day) {
  const month = monthPeriod(monthOf(today));
  const last = monthPeriod(shiftMonth(monthOf(today), -1));
  const sameDay = shiftDay(last.from, daysBetween(month.from, today));
  const daysBefore = { from: last.from, to: sameDay < last.to ? sameDay : last.to };
  return {
    whole: await flows(db, month),
    soFar: await flows(db, { from: month.from, to: today }),
    before: await flows(db, daysBefore),
    daysBefore,
  };
}

/** Home's figures in one read, so that they always agree with each other. */
export async function homeSummary(db: Db, today: Day) {
  return {
    balances: await balancesWithAhead(db, today),
    wallets: await walletsWithBalances(db, 'personal'),
    today: await flows(db, dayPeriod(today)),
    month: await monthAgainstLast(db, today),
    shop: await shopDay(db, today),
    due: await dueAndComing(db, today),
    lowStock: await lowStockCount(db),
    budgets: await runningBudgets(db, today, BUDGETS),
    latest: await latestTransactions(db, LATEST, 'personal', today),
  };
}

export type HomeSummary = Awaited<ReturnType<typeof homeSummary>>;

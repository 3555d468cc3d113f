import type { Budget } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { categorySeq } from '#/db/derived/money';
import { columns, select, selectValues } from '#/db/select';
import { monthOf, monthPeriod, type Day, type Month, type Period } from '#/lib/time/days';

/** A budget with the days that it covers, and the expenses of its currency and category in them. */
export type SpentBudget = Omit<Budget, 'createdAt' | 'updatedAt' | 'deleted' | 'start' | 'end' | 'since'> &
  Period & { spent: number };

const its = (totals: string) => `${totals} WHERE scope = dated.scope AND currency = dated.currency`;

/** The whole months that a budget touches, less the days of those months that it leaves out. */
const spentIn = (months: string, days: string) => `
  coalesce((SELECT sum(expense) FROM ${months} AND month IN (
    SELECT month FROM ${its('month_totals')} AND month BETWEEN substr("from", 1, 7) AND "to")), 0)
  - coalesce((SELECT sum(expense) FROM ${days} AND date > substr("from", 1, 7) AND date < "from"), 0)
  - coalesce((SELECT sum(expense) FROM ${days} AND date > "to" AND date <= substr("to", 1, 8) || '31'), 0)`;

// Only kept totals are read, so a budget costs the same however many records its days hold.
const SPENT = sql.raw(`iif(categoryId IS NULL,
  ${spentIn(its('month_totals'), its('day_totals'))},
  ${spentIn(`${its('category_totals')} AND categoryId = dated.categoryId`, `${its('category_spending')} AND categorySeq = ${categorySeq('dated.categoryId')}`)})`);

export type Spending = Pick<Budget, 'scope' | 'categoryId' | 'currency'> & Period;

/** What was spent in each, in order. */
export async function spentOver(db: Db, spendings: Spending[]): Promise<number[]> {
  const listed = spendings.map(({ categoryId, currency, from, to, scope }) => [
    categoryId,
    currency,
    from,
    to,
    scope,
  ]);
  return selectValues(
    db,
    SPENT,
    sql`(
      WITH listed (place, categoryId, currency, "from", "to", scope) AS MATERIALIZED (
        SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(${JSON.stringify(listed)})
      ) SELECT * FROM listed
    ) AS dated ORDER BY place`,
  );
}

function withSpending(db: Db, month: Month, rest: SQL): Promise<SpentBudget[]> {
  const { from, to } = monthPeriod(month);
  return select(
    db,
    columns('id', 'name', 'scope', 'categoryId', 'amount', 'currency', 'period', 'from', 'to', 'spent'),
    sql`(
      WITH dated AS (
        SELECT *, coalesce(start, ${from}) AS "from", coalesce("end", ${to}) AS "to" FROM budgets WHERE deleted = 0
      ), summed AS MATERIALIZED (SELECT *, ${SPENT} AS spent FROM dated)
      SELECT * FROM summed
    ) ${rest}`,
  );
}

/** In the order made. Monthly budgets cover `month`. */
export const listBudgets = (db: Db, month: Month): Promise<SpentBudget[]> =>
  withSpending(db, month, sql`ORDER BY seq`);

/** The most used up of the budgets that cover today. */
export const runningBudgets = (db: Db, today: Day, limit: number): Promise<SpentBudget[]> =>
  withSpending(
    db,
    monthOf(today),
    sql`WHERE ${today} BETWEEN "from" AND "to" ORDER BY 1.0 * spent / amount DESC, seq LIMIT ${limit}`,
  );

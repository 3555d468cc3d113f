import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { shiftDay, type Day } from '../lib/days';
import { BAND_ENDS, DAYS_TO_PAY } from '../lib/dues';
import type { Db } from './book';
import { isLive } from './schema/columns';
import { customers } from './schema/ledger';

// Payments clear the oldest credit first, so what a customer owes is always their newest credit. Ageing
// therefore reads the balance and the last few months of sales, however long the history is.
// Each expression here is about the `customers` row of the query that holds it.

const CREDITS = sql.raw(`ledger_entries AS credit
  WHERE credit.customerId = customers.id AND credit.deleted = 0 AND credit.kind = 'credit'`);

const creditWhere = (condition: SQL) =>
  sql`(SELECT coalesce(sum(credit.amount), 0) FROM ${CREDITS} AND ${condition})`;

/** The part of a due that comes from credit given on that day or later. */
const unpaidSince = (day: Day) => sql`min(customers.balance, ${creditWhere(sql`credit.date >= ${day}`)})`;

/** All credit past the usual time to pay, corrected for each sale whose promised date says otherwise. */
export function overdueOn(today: Day): SQL<number> {
  const earliestInTime = shiftDay(today, -DAYS_TO_PAY);
  const newerCredit = creditWhere(sql`(credit.date, credit.seq) > (sale.date, sale.seq)`);
  const unpaid = sql`max(0, min(sale.amount, customers.balance - ${newerCredit}))`;
  const correction = sql`(
    SELECT coalesce(sum(iif(sale.promisedDate < ${today}, 1, -1) * ${unpaid}), 0)
    FROM ledger_entries AS sale
    WHERE sale.customerId = customers.id AND sale.deleted = 0 AND sale.kind = 'credit'
      AND sale.promisedDate >= ${earliestInTime}
      AND (sale.promisedDate < ${today}) <> (sale.date < ${earliestInTime}))`;
  return sql`iif(customers.balance > 0, customers.balance - ${unpaidSince(earliestInTime)} + ${correction}, 0)`;
}

/** The part of a due that is no older than a band's end. The last band has no end. */
function unpaidUpTo(band: number, today: Day): SQL {
  const end = BAND_ENDS[band];
  return end ? unpaidSince(shiftDay(today, -end)) : sql`customers.balance`;
}

/** The part of a due that lies in one ageing band, for a customer who owes. */
export const dueInBand = (band: number, today: Day): SQL<number> =>
  sql`(${unpaidUpTo(band, today)} - ${band > 0 ? unpaidUpTo(band - 1, today) : sql`0`})`;

/** The date of the oldest credit that is not fully paid; null when nothing is owed. */
export const oldestDue = sql<Day | null>`iif(customers.balance > 0, (
  SELECT date FROM (
    SELECT credit.date,
      sum(credit.amount) OVER (ORDER BY credit.date DESC, credit.seq DESC ROWS UNBOUNDED PRECEDING) AS reached
    FROM ${CREDITS}
  ) WHERE reached >= customers.balance LIMIT 1), NULL)`;

export interface Ageing {
  /** What is owed in each band, youngest first. They add up to what there is to collect. */
  bands: number[];
  overdue: number;
  overdueCustomers: number;
}

/** Of one currency's customers. A sale dated after today is in the youngest band. */
export async function ageing(db: Db, currency: string, today: Day): Promise<Ageing> {
  const upTo = [...BAND_ENDS, null].map((_end, band) => sql`coalesce(sum(${unpaidUpTo(band, today)}), 0)`);
  const owing = and(isLive(customers), eq(customers.currency, currency), gt(customers.balance, 0));
  const [reached = []] = await db.values<number[]>(
    sql`SELECT ${sql.join(upTo, sql`, `)} FROM customers WHERE ${owing}`,
  );
  const [[overdue, overdueCustomers] = [0, 0]] = await db.values<[number, number]>(sql`
    WITH late AS MATERIALIZED (SELECT ${overdueOn(today)} AS amount FROM customers WHERE ${owing})
    SELECT coalesce(sum(amount), 0), count(*) FROM late WHERE amount > 0`);
  return { bands: reached.map((sum, band) => sum - (reached[band - 1] ?? 0)), overdue, overdueCustomers };
}

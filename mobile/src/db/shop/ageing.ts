import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { sumOf } from '#/db/schema/columns';
import { select } from '#/db/select';
import { BAND_ENDS, DAYS_TO_PAY } from '#/lib/shop/dues';
import { shiftDay, type Day } from '#/lib/time/days';

// Payments clear the oldest credit first, so what a customer owes is always their newest credit. Ageing
// therefore reads the balance and the last few months of sales, however long the history is.
// Each expression here is about the `customers` row of the query that holds it.

/** From totals kept by day, so that the busiest customer costs no more than their number of days. */
const creditOnDays = (condition: SQL) =>
  sql`(SELECT coalesce(sum(day.credit), 0) FROM credit_days AS day
    WHERE day.customerId = customers.id AND ${condition})`;

/** The part of a due that comes from credit given on that day or later. */
const unpaidSince = (day: Day) => sql`min(customers.balance, ${creditOnDays(sql`day.date >= ${day}`)})`;

/** All credit past the usual time to pay, corrected for each sale whose promised date says otherwise. */
export function overdueOn(today: Day): SQL<number> {
  const earliestInTime = shiftDay(today, -DAYS_TO_PAY);
  const newerCredit = sql`(${creditOnDays(sql`day.date > sale.date`)} + (SELECT coalesce(sum(credit.amount), 0)
    FROM ledger_entries AS credit WHERE credit.customerId = customers.id AND credit.deleted = 0
      AND credit.kind = 'credit' AND credit.date = sale.date AND credit.seq > sale.seq))`;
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
    SELECT day.date, sum(day.credit) OVER (ORDER BY day.date DESC ROWS UNBOUNDED PRECEDING) AS reached
    FROM credit_days AS day WHERE day.customerId = customers.id
  ) WHERE reached >= customers.balance LIMIT 1), NULL)`;

export interface Ageing {
  /** What is owed in each band, youngest first. They add up to what there is to collect. */
  bands: number[];
  overdue: number;
}

/** Of one currency's customers. A sale dated after today is in the youngest band. */
export async function ageing(db: Db, currency: string, today: Day): Promise<Ageing> {
  const starts = BAND_ENDS.map((end) => shiftDay(today, -end));
  const creditSince = starts.map(
    (start, band) => sql`sum(iif(date >= ${start}, credit, 0)) AS ${sql.raw(`since${band}`)}`,
  );
  const unpaidSums = starts.map((_start, band) => sumOf(sql.raw(`min(customers.balance, since${band})`)));
  const owing = sql`customers.currency = ${currency} AND customers.balance > 0`;

  // The last months lie together in the index by date; visiting every customer's days would read it all.
  // Whoever has neither a recent sale nor a promise still to come is overdue in full.
  const [found] = await select<{ toCollect: number; inTime: number; reached: number[] }>(
    db,
    {
      toCollect: sql`(SELECT coalesce(sum(toCollect), 0) FROM due_totals WHERE currency = ${currency})`,
      inTime: sql`(SELECT ${sumOf(sql`customers.balance - ${overdueOn(today)}`)} FROM customers WHERE ${owing} AND id IN (
        SELECT customerId FROM credit_days INDEXED BY credit_days_by_date WHERE date >= ${shiftDay(today, -DAYS_TO_PAY)}
        UNION ALL SELECT customerId FROM ledger_entries WHERE promisedDate >= ${today}))`,
      reached: sql`json_array(${sql.join(unpaidSums, sql`, `)})`,
    },
    sql`(
      SELECT customerId, ${sql.join(creditSince, sql`, `)} FROM credit_days INDEXED BY credit_days_by_date
      WHERE date >= ${starts.at(-1)} GROUP BY customerId
    ) CROSS JOIN customers ON customers.id = customerId WHERE ${owing}`,
  );
  const { toCollect, inTime, reached } = found!;
  return {
    bands: [...reached, toCollect].map((sum, band) => sum - (reached[band - 1] ?? 0)),
    overdue: toCollect - inTime,
  };
}

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { BAND_ENDS } from '#/lib/shop/dues';
import { ALL_TIME, shiftDay, type Day } from '#/lib/time/days';
import { replayDues } from './replay';

/** Whether a `sale` lies in an ageing band. The last band has no end. */
export function isInBand(band: number, today: Day): SQL {
  const [younger, end] = [BAND_ENDS[band - 1], BAND_ENDS[band]];
  const from = end ? shiftDay(today, -end) : ALL_TIME.from;
  return sql`sale.date BETWEEN ${from} AND ${younger ? shiftDay(today, -younger - 1) : today}`;
}

export const isOverdue = (today: Day): SQL => sql`sale.dueDate < ${today}`;

const FIELDS = sql.raw(
  ['dueDate', 'date', 'seq', 'amount'].map((name) => `own.value ->> '${name}' AS ${name}`).join(),
);

/** What is unpaid today, as SQL. With `only`, it is right for that party alone. */
export async function unpaidOn(db: Db, today: Day, only?: string) {
  const all = only
    ? [{ id: only }]
    : await select<{ id: string }>(db, columns('id'), sql`customers WHERE deleted = 0`);
  const afresh = JSON.stringify(
    await replayDues(
      db,
      all.map(({ id }) => id),
      today,
    ),
  );

  /** About the `customers` row of the query that holds it. */
  function ofCustomer<Value>(aggregate: string, where: SQL = sql`TRUE`): SQL<Value> {
    return sql`(SELECT ${sql.raw(aggregate)} FROM
      (SELECT ${FIELDS} FROM json_each(${afresh}, '$."' || customers.id || '"') AS own) AS sale WHERE ${where})`;
  }
  const owed = (where: SQL) => ofCustomer<number>('coalesce(sum(sale.amount), 0)', where);

  return {
    /** A table of every unpaid `sale`. */
    sales: sql`(SELECT party.key AS customerId, ${FIELDS} FROM json_each(${afresh}) AS party, json_each(party.value) AS own) AS sale`,
    overdue: owed(isOverdue(today)),
    inBand: (band: number) => owed(isInBand(band, today)),
    /** The date of the oldest sale that is not fully paid; null when nothing is owed. */
    oldestDue: ofCustomer<Day | null>('min(sale.date)'),
  };
}

export type Unpaid = Awaited<ReturnType<typeof unpaidOn>>;

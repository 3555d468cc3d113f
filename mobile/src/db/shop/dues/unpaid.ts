import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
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

/**
 * What is unpaid today, as SQL. The kept sales count every entry, so those of the few parties who have one
 * dated ahead are worked out afresh. With `only`, it is right for that party alone.
 */
export async function unpaidOn(db: Db, today: Day, only?: string) {
  const found = await select<{ customerId: string }>(
    db,
    columns('customerId'),
    sql`ledger_entries INDEXED BY ledger_entries_by_date WHERE deleted = 0 AND date > ${today}`,
  );
  const ahead = [...new Set(found.map(({ customerId }) => customerId))].filter((id) => id === (only ?? id));
  const afresh = JSON.stringify(await replayDues(db, ahead, today));

  /** About the `customers` row of the query that holds it. */
  function ofCustomer<Value>(aggregate: string, where: SQL = sql`TRUE`): SQL<Value> {
    const over = (sales: SQL) => sql`(SELECT ${sql.raw(aggregate)} FROM ${sales} AS sale WHERE ${where})`;
    return sql`iif(${isAmong(sql`customers.id`, ahead)},
      ${over(sql`(SELECT ${FIELDS} FROM json_each(${afresh}, '$."' || customers.id || '"') AS own)`)},
      ${over(sql`(SELECT * FROM unpaid_sales WHERE customerId = customers.id)`)})`;
  }
  const owed = (where: SQL) => ofCustomer<number>('coalesce(sum(sale.amount), 0)', where);

  return {
    /** A table of every unpaid `sale`. */
    sales: sql`(SELECT * FROM unpaid_sales WHERE NOT ${isAmong(sql`customerId`, ahead)}
      UNION ALL SELECT party.key, ${FIELDS} FROM json_each(${afresh}) AS party, json_each(party.value) AS own) AS sale`,
    total: sql<number>`iif(${isAmong(sql`customers.id`, ahead)}, ${owed(sql`TRUE`)}, max(customers.balance, 0))`,
    overdue: owed(isOverdue(today)),
    inBand: (band: number) => owed(isInBand(band, today)),
    /** The date of the oldest sale that is not fully paid; null when nothing is owed. */
    oldestDue: ofCustomer<Day | null>('min(sale.date)'),
  };
}

export type Unpaid = Awaited<ReturnType<typeof unpaidOn>>;

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { DAYS_TO_PAY, unpaidSales, type DueEntry, type UnpaidSale } from '#/lib/shop/dues';
import { ALL_TIME, type Day } from '#/lib/time/days';

/** Live entries in the order that `unpaidSales` takes them. `which` follows the table's name, and has a `WHERE`. */
export const dueEntries = (db: Db, which: SQL) =>
  select<DueEntry>(
    db,
    {
      ...columns('seq', 'kind', 'date', 'amount'),
      dueDate: `iif(kind = 'credit', coalesce(promisedDate, date(date, '+${DAYS_TO_PAY} days'), '${ALL_TIME.to}'), date)`,
      saleSeq: '(SELECT seq FROM ledger_entries WHERE id = entry.saleId)',
    },
    sql`ledger_entries AS entry ${which} AND deleted = 0 ORDER BY date, seq`,
  );

/** For each of these parties, what their entries up to a day leave unpaid. */
export async function replayDues(db: Db, ids: string[], until: Day): Promise<Record<string, UnpaidSale[]>> {
  const owed: Record<string, UnpaidSale[]> = {};
  for (const id of ids)
    owed[id] = unpaidSales(await dueEntries(db, sql`WHERE customerId = ${id} AND date <= ${until}`));
  return owed;
}

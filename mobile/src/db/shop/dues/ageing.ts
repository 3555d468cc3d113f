import type { Party } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectOne, selectValue } from '#/db/select';
import { BAND_ENDS } from '#/lib/shop/dues';
import { shiftDay, type Day } from '#/lib/time/days';
import { isInBand, isOverdue, unpaidOn } from './unpaid';

export interface Ageing {
  /** What is owed today in each band, youngest first. Entries dated ahead are no part of it. */
  bands: number[];
  overdue: number;
}

const owed = (where: SQL) => sql`coalesce(sum(sale.amount) FILTER (WHERE ${where}), 0)`;

/** Of one currency's customers, or of its suppliers. */
export async function ageing(
  db: Db,
  currency: string,
  today: Day,
  party: Party = 'customer',
): Promise<Ageing> {
  const unpaid = await unpaidOn(db, today);
  const theirs = sql`customers WHERE party = ${party} AND currency = ${currency} AND deleted = 0`;
  const total = await selectValue<number>(db, sql`coalesce(sum(${unpaid.total}), 0)`, theirs);

  // No sale falls due before its day, so one that fell due before the last band's start is in that band, and
  // overdue. Those can be very many: they are what is left of the total.
  const bands = BAND_ENDS.map((_end, band) => owed(isInBand(band, today)));
  const { younger, inTime } = (await selectOne<{ younger: number[]; inTime: number }>(
    db,
    { younger: sql`json_array(${sql.join(bands, sql`, `)})`, inTime: owed(sql`NOT ${isOverdue(today)}`) },
    sql`${unpaid.sales} WHERE sale.dueDate >= ${shiftDay(today, -Math.max(...BAND_ENDS))}
      AND +customerId IN (SELECT id FROM ${theirs})`,
  ))!;
  return { bands: [...younger, younger.reduce((rest, sum) => rest - sum, total)], overdue: total - inTime };
}

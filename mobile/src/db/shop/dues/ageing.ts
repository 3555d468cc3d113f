import type { Party } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectOne } from '#/db/select';
import { BAND_ENDS } from '#/lib/shop/dues';
import type { Day } from '#/lib/time/days';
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
  const bands = [...BAND_ENDS, null].map((_end, band) => owed(isInBand(band, today)));
  const aged = await selectOne<Ageing>(
    db,
    { bands: sql`json_array(${sql.join(bands, sql`, `)})`, overdue: owed(isOverdue(today)) },
    sql`${(await unpaidOn(db, today)).sales}
      WHERE customerId IN (SELECT id FROM customers WHERE party = ${party} AND currency = ${currency} AND deleted = 0)`,
  );
  return aged!;
}

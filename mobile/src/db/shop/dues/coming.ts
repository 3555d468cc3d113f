import type { Party } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { lastComingDay } from '#/lib/home/coming';
import type { Day } from '#/lib/time/days';
import { unpaidOn } from './unpaid';

/** What one party is to pay, or to be paid, on one day. */
export interface ComingDue {
  customerId: string;
  party: Party;
  name: string;
  currency: string;
  dueDate: Day;
  amount: number;
}

/** From today to a week ahead, soonest first: what customers have promised, and all that suppliers are due. */
export async function comingDues(db: Db, today: Day): Promise<ComingDue[]> {
  return select(
    db,
    { ...columns('customerId', 'party', 'name', 'currency', 'dueDate'), amount: 'sum(sale.amount)' },
    sql`${(await unpaidOn(db, today)).sales} CROSS JOIN customers ON customers.id = customerId
      WHERE dueDate BETWEEN ${today} AND ${lastComingDay(today)}
        AND (party = 'supplier' OR (SELECT promisedDate FROM ledger_entries WHERE seq = sale.seq) IS NOT NULL)
      GROUP BY dueDate, customerId ORDER BY dueDate, customers.fold`,
  );
}

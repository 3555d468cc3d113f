import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { unpaidOn } from '#/db/shop/dues/unpaid';
import type { UnpaidPart } from '#/lib/files/import/lists/unpaid';
import { DAYS_TO_PAY } from '#/lib/shop/dues';
import type { Day } from '#/lib/time/days';

/** What each customer or supplier has left unpaid, oldest first, and then their payments dated ahead, by their id. */
export async function unpaidParts(db: Db, today: Day): Promise<Map<string, UnpaidPart[]>> {
  const sales = await select<UnpaidPart & { customerId: string }>(
    db,
    {
      ...columns('customerId', 'date', 'amount'),
      promisedDate: `nullif(dueDate, date(date, '+${DAYS_TO_PAY} days'))`,
    },
    sql`${(await unpaidOn(db, today)).sales} ORDER BY date, seq`,
  );
  const ahead = await select<UnpaidPart & { customerId: string }>(
    db,
    { ...columns('customerId', 'date'), amount: '-amount', promisedDate: 'NULL' },
    sql`ledger_entries INDEXED BY ledger_entries_by_date
      WHERE deleted = 0 AND date > ${today} AND kind = 'payment' ORDER BY date, seq`,
  );
  const parts = new Map<string, UnpaidPart[]>();
  for (const { customerId, ...part } of [...sales, ...ahead])
    if (!parts.get(customerId)?.push(part)) parts.set(customerId, [part]);
  return parts;
}

import { and, eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { currencyTotals } from '#/db/schema/money';

/** The sum of the opening balances in a currency. */
export async function openingBalance(db: Db, currency: string): Promise<number> {
  const [totals] = await db
    .select({ opening: currencyTotals.opening })
    .from(currencyTotals)
    .where(and(eq(currencyTotals.scope, 'personal'), eq(currencyTotals.currency, currency)));
  return totals?.opening ?? 0;
}

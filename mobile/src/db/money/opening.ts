import { and, eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { walletTotals } from '#/db/schema/money';

/** The sum of a wallet's opening balances in a currency. */
export async function openingBalance(db: Db, walletId: string, currency: string): Promise<number> {
  const [totals] = await db
    .select({ opening: walletTotals.opening })
    .from(walletTotals)
    .where(and(eq(walletTotals.walletId, walletId), eq(walletTotals.currency, currency)));
  return totals?.opening ?? 0;
}

import { and, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { changeRecords } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { exists } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { liveWallet, placeIn } from './wallets';

/** Some transactions, and the wallet that they are to lie in. */
export interface Placing {
  ids: string[];
  walletId: string;
}

/** A transfer's outgoing side and its fee lie in one wallet, so either takes the other along. */
const withPartners = (ids: string[]) => sql`id IN (
  SELECT value FROM json_each(${JSON.stringify(ids)})
  UNION SELECT partner.id FROM transactions AS chosen JOIN transactions AS partner USING (linkId, type)
    WHERE ${isAmong(sql`chosen.id`, ids)} AND chosen.mark IN ('transfer', 'fee'))`;

async function checkSidesDiffer(db: Db, ids: string[]): Promise<void> {
  const alike = sql`transactions AS moved
    CROSS JOIN transactions AS other INDEXED BY transactions_by_link ON other.linkId = moved.linkId
    WHERE ${isAmong(sql`moved.id`, ids)} AND moved.mark = 'transfer' AND other.mark = 'transfer'
      AND other.id <> moved.id AND other.walletId = moved.walletId AND other.currency = moved.currency`;
  if (await exists(db, alike)) throw new Refusal('transfer.sameSides');
}

/** Returns the placings that take the move back. */
export async function moveTransactions(db: Db, placings: Placing[]): Promise<Placing[]> {
  const before = new Map<string, string[]>();
  for (const { ids, walletId } of placings) {
    const wallet = await liveWallet(db, walletId);
    const chosen = and(withPartners(ids), isLive(transactions), sql`walletId <> ${walletId}`);
    const rows = await db
      .select({ id: transactions.id, walletId: transactions.walletId })
      .from(transactions)
      .where(chosen);
    for (const row of rows) {
      if (!before.has(row.walletId)) before.set(row.walletId, []);
      before.get(row.walletId)!.push(row.id);
    }
    await changeRecords(db, 'transactions', chosen, placeIn(wallet));
  }
  await checkSidesDiffer(db, [...before.values()].flat());
  return [...before].map(([walletId, ids]) => ({ ids, walletId }));
}

import type { StockMove } from '@ledger/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isLive } from '#/db/schema/columns';
import { products, stockMoves } from '#/db/schema/stock';
import type { Line } from '#/lib/shop/lines';

/** The record that lines belong to. */
export type Owner = { entryId: string } | { transactionId: string };

export type StoredLine = Line & Pick<StockMove, 'id' | 'date'> & { unit: string };

export const belongsTo = (owner: Owner): SQL =>
  'entryId' in owner
    ? eq(stockMoves.entryId, owner.entryId)
    : eq(stockMoves.transactionId, owner.transactionId);

/** In the order in which they were entered. */
export async function linesOf(db: Db, owner: Owner): Promise<StoredLine[]> {
  const { seq, id, productId, reason, delta, price, date } = stockMoves;
  return db
    .select({
      id,
      productId,
      date,
      name: reason,
      quantity: sql<number>`abs(${delta})`,
      price: sql<number>`${price}`,
      unit: sql<string>`coalesce(${products.unit}, '')`,
    })
    .from(stockMoves)
    .leftJoin(products, eq(products.id, productId))
    .where(and(belongsTo(owner), isLive(stockMoves)))
    .orderBy(seq);
}

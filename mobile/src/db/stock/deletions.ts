import { min } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { DeletionRules } from '#/db/deletions/rule';
import { isAmong } from '#/db/schema/columns';
import { stockMoves } from '#/db/schema/stock';
import { Refusal } from '#/lib/refusal';
import { checkStock } from './moves';
import { havePast } from './past';

async function checkNoPast(db: Db, ids: string[]): Promise<void> {
  if (await havePast(db, ids)) throw new Refusal('stock.hasPast');
}

async function checkMoves(db: Db, ids: string[]): Promise<void> {
  const touched = await db
    .select({ productId: stockMoves.productId, since: min(stockMoves.date) })
    .from(stockMoves)
    .where(isAmong(stockMoves.id, ids))
    .groupBy(stockMoves.productId);
  for (const { productId, since } of touched) await checkStock(db, productId, since!);
}

export const stockDeletions = {
  products: {
    shown: { name: 'row.name' },
    takes: [
      { kind: 'stockMoves', field: 'productId' },
      { kind: 'productEdits', field: 'productId' },
    ],
    deleting: checkNoPast,
  },
  stockMoves: {
    shown: {
      name: '(SELECT name FROM products WHERE id = row.productId)',
      quantity: 'row.delta',
      date: 'row.date',
    },
    deleting: checkMoves,
    restored: checkMoves,
  },
} satisfies DeletionRules;

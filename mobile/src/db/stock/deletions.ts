import { and, isNotNull } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { DeletionRules } from '#/db/deletions/rule';
import { changeRecords } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { stockMoves } from '#/db/schema/stock';
import { checkCurrencies, checkReturns } from '#/db/shop/lines/rules';
import { Refusal } from '#/lib/refusal';
import { havePast } from './past';
import { checkStock } from './shortages';

async function checkNoPast(db: Db, ids: string[]): Promise<void> {
  if (await havePast(db, ids)) throw new Refusal('stock.hasPast');
}

async function checkMoves(db: Db, ids: string[]): Promise<void> {
  const { id, productId, date } = stockMoves;
  await checkStock(db, await db.selectDistinct({ productId, date }).from(stockMoves).where(isAmong(id, ids)));
}

/** A deleted sale can still come back, and its lines must add up to it: they stay, as free text. */
async function freeLines(db: Db, ids: string[]): Promise<void> {
  const lines = and(isAmong(stockMoves.productId, ids), isNotNull(stockMoves.party));
  await changeRecords(db, 'stockMoves', lines, { productId: null });
}

export const stockDeletions = {
  products: {
    shown: { name: 'row.name' },
    takes: [
      { kind: 'stockMoves', field: 'productId' },
      { kind: 'productEdits', field: 'productId' },
    ],
    deleting: checkNoPast,
    erasing: freeLines,
  },
  stockMoves: {
    shown: {
      name: '(SELECT name FROM products WHERE id = row.productId)',
      quantity: 'row.delta',
      date: 'row.date',
    },
    deleted: checkMoves,
    async restored(db, ids) {
      await checkCurrencies(db, isAmong(stockMoves.id, ids));
      await checkReturns(db, isAmong(stockMoves.id, ids));
      await checkMoves(db, ids);
    },
  },
} satisfies DeletionRules;

import { MAX_QUANTITY, type StockMove } from '@ledger/shared';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { pageByDate, type DateCursor } from '#/db/paging';
import { getRecord, saveRecord, type Draft } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { stockMoves } from '#/db/schema/stock';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import type { Day } from '#/lib/time/days';
import { changeProduct, getProduct } from './products';

/**
 * The rule that stock is never below zero at the end of any day. Call it after writing a product's moves, with
 * the earliest day that was touched: its refusal takes back the whole write.
 */
export async function checkStock(db: Db, productId: string, since: Day): Promise<void> {
  const product = await getProduct(db, productId);
  if (!product) return;
  // Counted back from what is in stock now, so a move of today reads no earlier ones.
  const [mostSince, leastSince] = await db.get<[number, number]>(
    sql`SELECT max(0, coalesce(max(moved), 0)), min(0, coalesce(min(moved), 0)) FROM (
      SELECT sum(sum(delta)) OVER (ORDER BY date DESC) AS moved FROM stock_moves
      WHERE productId = ${productId} AND deleted = 0 AND date > ${since} GROUP BY date)`,
  );
  if (product.inStock < 0) throw new Refusal('stock.notEnough', {}, 'quantity');
  if (product.inStock < mostSince) throw new Refusal('stock.notEnoughThen', {}, 'quantity');
  if (product.inStock - leastSince > MAX_QUANTITY) throw new Refusal('error.totalTooLarge', {}, 'quantity');
}

/** Adds an adjustment, which takes its product out of the archive, or changes one. Returns its id. */
export async function saveMove(db: Db, id: string | undefined, draft: Draft<'stockMoves'>): Promise<string> {
  const { productId, delta, date } = draft;
  if (delta === 0) throw new Refusal('stock.zero', {}, 'quantity');
  if (date > today()) throw new Refusal('stock.futureDate', {}, 'date');
  const before = id ? await getRecord(db, 'stockMoves', id) : null;
  await changeProduct(db, productId, id ? {} : { archived: false });
  const saved = await saveRecord(db, 'stockMoves', id, draft);
  await checkStock(db, productId, before && before.date < date ? before.date : date);
  return saved;
}

const MOVES_PER_PAGE = 50;

/** A product's history, newest first. */
export async function stockMovesPage(
  db: Db,
  productId: string,
  after: DateCursor | null,
): Promise<Page<StockMove, DateCursor>> {
  const { date, seq } = stockMoves;
  const rows = await db
    .select()
    .from(stockMoves)
    .where(
      and(
        eq(stockMoves.productId, productId),
        isLive(stockMoves),
        after ? sql`(${date}, ${seq}) < (${after.date}, ${after.seq})` : undefined,
      ),
    )
    .orderBy(desc(date), desc(seq))
    .limit(MOVES_PER_PAGE + 1);
  return pageByDate(rows, MOVES_PER_PAGE);
}

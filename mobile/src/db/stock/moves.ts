import type { StockMove } from '@ledger/shared';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { pageByDate, type DateCursor } from '#/db/paging';
import { getRecord, saveRecord } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { customers, ledgerEntries } from '#/db/schema/shop';
import { stockMoves } from '#/db/schema/stock';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { changeProduct } from './products';
import { findShortages } from './shortages';

/** What an adjustment has in place of a line's fields. */
export const BY_HAND = { entryId: null, transactionId: null, party: null, price: null };

export type Adjustment = Pick<StockMove, 'delta' | 'reason' | 'date'> & { productId: string };

/** Adds an adjustment, which takes its product out of the archive, or changes one. Returns its id. */
export async function saveMove(db: Db, id: string | undefined, draft: Adjustment): Promise<string> {
  const { productId, delta, date } = draft;
  if (delta === 0) throw new Refusal('stock.zero', {}, 'quantity');
  if (date > today()) throw new Refusal('stock.futureDate', {}, 'date');
  const before = id ? await getRecord(db, 'stockMoves', id) : null;
  await changeProduct(db, productId, id ? {} : { archived: false });
  const saved = await saveRecord(db, 'stockMoves', id, { ...draft, ...BY_HAND });
  const [shortage] = await findShortages(db, before ? [before, draft] : [draft]);
  if (shortage) throw new Refusal(shortage.now ? 'stock.notEnough' : 'stock.notEnoughThen', {}, 'quantity');
  return saved;
}

const MOVES_PER_PAGE = 50;

/** `partyName` is that of a line on credit. */
export type ListedMove = StockMove & { partyName: string | null };

/** A product's adjustments, sales, purchases and returns, newest first. */
export async function stockMovesPage(
  db: Db,
  productId: string,
  after: DateCursor | null,
): Promise<Page<ListedMove, DateCursor>> {
  const { date, seq } = stockMoves;
  const rows = await db
    .select({ ...getTableColumns(stockMoves), partyName: customers.name })
    .from(stockMoves)
    .leftJoin(ledgerEntries, eq(ledgerEntries.id, stockMoves.entryId))
    .leftJoin(customers, eq(customers.id, ledgerEntries.customerId))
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

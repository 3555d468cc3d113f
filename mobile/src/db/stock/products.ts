import { MAX_QUANTITY, type Product, type StockMove } from '@ledger/shared';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { pageByDate, type DateCursor } from '#/db/paging';
import { addRecord, changeRecord, type Draft } from '#/db/records';
import { isLive, sumOf } from '#/db/schema/columns';
import { products, stockMoves, stockTotals } from '#/db/schema/stock';
import { columns, select } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { dayOf, type Period } from '#/lib/time/days';

export type StockedProduct = Product & { inStock: number };

const inStock = sql<number>`${products.quantity} + coalesce(${stockTotals.moved}, 0)`;
const itsTotal = eq(stockTotals.productId, products.id);

type ListedProduct = Pick<StockedProduct, 'id' | 'name' | 'sku' | 'unit' | 'lowStockAt' | 'inStock'>;

/** In no order: SQLite does not know a language's alphabet. */
export const listProducts = (db: Db): Promise<ListedProduct[]> =>
  select(
    db,
    { ...columns('id', 'name', 'sku', 'unit', 'lowStockAt'), inStock },
    sql`products LEFT JOIN stock_totals ON ${itsTotal} WHERE deleted = 0`,
  );

export async function getProduct(db: Db, id: string): Promise<StockedProduct | null> {
  const [product] = await db
    .select({ ...getTableColumns(products), inStock })
    .from(products)
    .leftJoin(stockTotals, itsTotal)
    .where(and(eq(products.id, id), isLive(products)));
  return product ?? null;
}

/** An edit leaves the starting quantity alone: only a move changes what is in stock. */
export async function saveProduct(db: Db, id: string | undefined, draft: Draft<'products'>): Promise<void> {
  const { quantity: _quantity, ...details } = draft;
  await (id ? changeRecord(db, 'products', id, details) : addRecord(db, 'products', draft));
}

export async function adjustStock(db: Db, productId: string, delta: number, reason: string): Promise<void> {
  const product = await getProduct(db, productId);
  if (!product) throw new Refusal('error.recordGone');
  if (delta === 0) throw new Refusal('stock.zero', {}, 'quantity');
  if (product.inStock + delta < 0) throw new Refusal('stock.notEnough', {}, 'quantity');
  if (product.inStock + delta > MAX_QUANTITY) throw new Refusal('error.totalTooLarge', {}, 'quantity');
  await addRecord(db, 'stockMoves', { productId, delta, reason, date: today() });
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

/** The products of a currency that there were by the period's end: what came and went in it, and what was left. */
export async function stockDuring(db: Db, { from, to }: Period, currency: string) {
  const { name, sku, unit, price, lowStockAt, createdAt } = products;
  const { date, delta } = stockMoves;
  const rows = await db
    .select({
      name,
      sku,
      unit,
      price,
      lowStockAt,
      createdAt,
      moves: sql<number>`count(${delta})`,
      added: sumOf(sql`iif(${date} >= ${from}, max(${delta}, 0), 0)`),
      removed: sumOf(sql`iif(${date} >= ${from}, max(-${delta}, 0), 0)`),
      inStock: sql<number>`${products.quantity} + ${sumOf(delta)}`,
    })
    .from(products)
    .leftJoin(
      stockMoves,
      and(eq(stockMoves.productId, products.id), isLive(stockMoves), sql`${date} <= ${to}`),
    )
    .where(and(isLive(products), eq(products.currency, currency)))
    .groupBy(products.seq);
  return rows.filter((row) => row.moves > 0 || dayOf(row.createdAt) <= to);
}

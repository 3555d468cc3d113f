import type { Product } from '@ledger/shared';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, getRecord, type Draft } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { productEdits, products, stockTotals } from '#/db/schema/stock';
import { asFlag, columns, select } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { dayOf } from '#/lib/time/days';

export type StockedProduct = Product & { inStock: number };

const inStock = sql<number>`${products.quantity} + coalesce(${stockTotals.moved}, 0)`;
const itsTotal = eq(stockTotals.productId, products.id);

type ListedProduct = Pick<
  StockedProduct,
  'id' | 'name' | 'sku' | 'unit' | 'lowStockAt' | 'archived' | 'inStock'
>;

/** In no order: SQLite does not know a language's alphabet. */
export const listProducts = (db: Db): Promise<ListedProduct[]> =>
  select(
    db,
    { ...columns('id', 'name', 'sku', 'unit', 'lowStockAt'), archived: asFlag('archived'), inStock },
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

type Details = Omit<Draft<'products'>, 'quantity'>;

/** Keeps what the product was until today, which is what reports of earlier days print. */
export async function changeProduct(db: Db, id: string, changes: Partial<Details>): Promise<void> {
  const before = await getRecord(db, 'products', id);
  if (!before) throw new Refusal('error.recordGone');
  if ((Object.keys(changes) as (keyof Details)[]).every((field) => changes[field] === before[field])) return;

  const changedOn = today();
  const kept = await db.$count(
    productEdits,
    and(eq(productEdits.productId, id), eq(productEdits.changedOn, changedOn)),
  );
  if (kept === 0 && dayOf(before.createdAt) < changedOn)
    await addRecord(db, 'productEdits', { ...before, productId: id, changedOn });
  await changeRecord(db, 'products', id, changes);
}

/** An edit leaves the starting quantity alone: only a move changes what is in stock. */
export async function saveProduct(
  db: Db,
  id: string | undefined,
  draft: Omit<Draft<'products'>, 'archived'>,
): Promise<void> {
  const { quantity: _quantity, ...details } = draft;
  await (id ? changeProduct(db, id, details) : addRecord(db, 'products', { ...draft, archived: false }));
}

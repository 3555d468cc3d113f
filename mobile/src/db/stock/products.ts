import type { Product } from '@ledger/shared';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, changeRecords, getRecord, type Draft } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { productEdits, products, stockMoves, stockTotals } from '#/db/schema/stock';
import { asFlag, columns, select } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { dayOf } from '#/lib/time/days';

export type StockedProduct = Product & { inStock: number };

const inStock = sql<number>`${products.quantity} + coalesce(${stockTotals.moved}, 0)`;
const itsTotal = eq(stockTotals.productId, products.id);

type ListedProduct = Pick<
  StockedProduct,
  'id' | 'name' | 'sku' | 'unit' | 'price' | 'currency' | 'lowStockAt' | 'archived' | 'inStock'
>;

/** In no order: SQLite does not know a language's alphabet. */
export const listProducts = (db: Db): Promise<ListedProduct[]> =>
  select(
    db,
    {
      ...columns('id', 'name', 'sku', 'unit', 'price', 'currency', 'lowStockAt'),
      archived: asFlag('archived'),
      inStock,
    },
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

/** A line's price is in its product's currency, and must stay so. */
async function checkCurrency(db: Db, { id, currency }: Product, wanted: string): Promise<void> {
  const lines = and(eq(stockMoves.productId, id), isLive(stockMoves), isNotNull(stockMoves.party));
  if (currency !== wanted && (await db.$count(stockMoves, lines)) > 0)
    throw new Refusal('stock.currencyFixed', {}, 'currency');
}

/**
 * An edit leaves the starting quantity alone: only a move changes what is in stock. A new cost counts from today,
 * unless it is the first or `correctsCost`.
 */
export async function saveProduct(
  db: Db,
  id: string | undefined,
  draft: Omit<Draft<'products'>, 'archived'>,
  correctsCost = false,
): Promise<void> {
  if (!id) return void (await addRecord(db, 'products', { ...draft, archived: false }));
  const before = await getRecord(db, 'products', id);
  if (!before) throw new Refusal('error.recordGone');
  const { quantity: _quantity, ...details } = draft;
  await checkCurrency(db, before, draft.currency);
  await changeProduct(db, id, details);

  const startsAfresh = before.cost === null || draft.cost === null || before.currency !== draft.currency;
  if (draft.cost === before.cost || !(startsAfresh || correctsCost)) return;
  const mistaken = startsAfresh ? undefined : eq(productEdits.cost, before.cost!);
  await changeRecords(db, 'productEdits', and(eq(productEdits.productId, id), mistaken), {
    cost: draft.cost,
  });
}

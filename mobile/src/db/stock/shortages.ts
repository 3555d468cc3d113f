import { MAX_QUANTITY, type StockMove } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectOne } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import type { Day } from '#/lib/time/days';
import { getProduct } from './products';

export interface Shortage {
  productId: string;
  name: string;
  unit: string;
  /** What would have to come in on `date` for no day to end below zero. */
  missing: number;
  date: Day;
  /** Whether it is short today, and not only on an earlier day. */
  now: boolean;
}

export class NotEnoughStock extends Refusal {
  constructor(readonly shortages: Shortage[]) {
    super('items.notEnough', { name: shortages.map(({ name }) => name).join(', ') });
  }
}

/** Moves as they were before a write, and as they are after it. */
export type Touched = readonly Pick<StockMove, 'productId' | 'date'>[];

async function shortageOf(db: Db, productId: string, date: Day): Promise<Shortage[]> {
  const product = await getProduct(db, productId);
  if (!product) return [];
  const { name, unit, inStock } = product;
  // Counted back from what is in stock now, so a move of today reads no earlier ones.
  const since = await selectOne<{ most: number; least: number }>(
    db,
    { most: 'max(0, coalesce(max(moved), 0))', least: 'min(0, coalesce(min(moved), 0))' },
    sql`(
      SELECT sum(sum(delta)) OVER (ORDER BY date DESC) AS moved FROM stock_moves
      WHERE productId = ${productId} AND deleted = 0 AND date > ${date} GROUP BY date)`,
  );
  if (inStock - since!.least > MAX_QUANTITY) throw new Refusal('error.totalTooLarge', {}, 'quantity');
  const missing = since!.most - inStock;
  return missing > 0 ? [{ productId, name, unit, missing, date, now: inStock < 0 }] : [];
}

/** The rule that stock is never below zero at the end of any day. Ask after writing, in the same write. */
export async function findShortages(db: Db, touched: Touched): Promise<Shortage[]> {
  const earliest = new Map<string, Day>();
  for (const { productId, date } of touched)
    if (productId && date <= (earliest.get(productId) ?? date)) earliest.set(productId, date);
  const shortages = [];
  for (const [productId, since] of earliest) shortages.push(...(await shortageOf(db, productId, since)));
  return shortages;
}

/** Its refusal names the products, and takes back the whole write. */
export async function checkStock(db: Db, touched: Touched): Promise<void> {
  const shortages = await findShortages(db, touched);
  if (shortages.length > 0) throw new NotEnoughStock(shortages);
}

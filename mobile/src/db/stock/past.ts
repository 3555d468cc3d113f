import type { Product } from '@ledger/shared';
import { and, isNotNull, lt, or, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong, isLive } from '#/db/schema/columns';
import { products, stockMoves } from '#/db/schema/stock';
import { asFlag, select } from '#/db/select';
import { today } from '#/lib/time/clock';
import { dayOf, firstDayOf, monthOf, type Period } from '#/lib/time/days';

/** `opening` + `added` − `removed` = `inStock`. A starting quantity is part of `opening`. */
type StockRow = Pick<
  Product,
  'id' | 'name' | 'sku' | 'unit' | 'price' | 'lowStockAt' | 'archived' | 'createdAt'
> &
  Record<'opening' | 'added' | 'removed' | 'inStock' | 'moves', number>;

const asItWas = (column: string) => `iif(edit.id IS NULL, product.${column}, edit.${column})`;

/** The products of a currency as they were at the period's end. An archived one counts while it has stock. */
export async function stockDuring(db: Db, { from, to }: Period, currency: string): Promise<StockRow[]> {
  const rows = await select<StockRow>(
    db,
    {
      id: 'product.id',
      createdAt: 'product.createdAt',
      name: asItWas('name'),
      sku: asItWas('sku'),
      unit: asItWas('unit'),
      price: asItWas('price'),
      lowStockAt: asItWas('lowStockAt'),
      archived: asFlag(asItWas('archived')),
      moves: 'count(delta)',
      opening: sql`quantity + coalesce(sum(delta) FILTER (WHERE date < ${from}), 0)`,
      added: sql`coalesce(sum(delta) FILTER (WHERE date >= ${from} AND delta > 0), 0)`,
      removed: sql`coalesce(sum(-delta) FILTER (WHERE date >= ${from} AND delta < 0), 0)`,
      inStock: 'quantity + coalesce(sum(delta), 0)',
    },
    sql`products AS product
      LEFT JOIN product_edits AS edit ON edit.seq = (SELECT seq FROM product_edits
        WHERE productId = product.id AND changedOn > ${to} ORDER BY changedOn LIMIT 1)
      LEFT JOIN stock_moves AS move ON move.productId = product.id AND move.deleted = 0 AND date <= ${to}
      WHERE product.deleted = 0 AND ${sql.raw(asItWas('currency'))} = ${currency} GROUP BY product.seq`,
  );
  return rows.filter(
    (row) => (row.moves > 0 || dayOf(row.createdAt) <= to) && (!row.archived || row.opening + row.added > 0),
  );
}

/** Whether a finished month's report, or a sale or purchase, holds any of these products. Such a one is retired, never deleted. */
export async function havePast(db: Db, ids: string[]): Promise<boolean> {
  const monthStart = firstDayOf(monthOf(today()));
  const made = await db.select({ at: products.createdAt }).from(products).where(isAmong(products.id, ids));
  const earlier = and(
    isAmong(stockMoves.productId, ids),
    isLive(stockMoves),
    or(lt(stockMoves.date, monthStart), isNotNull(stockMoves.party)),
  );
  return made.some(({ at }) => dayOf(at) < monthStart) || (await db.$count(stockMoves, earlier)) > 0;
}

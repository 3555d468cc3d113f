import type { Party, Product } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { fold } from '#/lib/text/fold';
import { ALL_TIME } from '#/lib/time/days';
import { givenCosts, lastPaid, latestCost, type KnownCost } from './costs';

/** `price` is what a unit sells for or, from a supplier, what it last cost. */
export type OfferedProduct = Pick<Product, 'id' | 'name' | 'sku' | 'unit' | 'price'> & { inStock: number };

interface Wanted {
  search: string;
  party: Party;
  currency: string;
}

const MOST = 30;
/** How far back "recent" looks, in stock moves. */
const RECENT_MOVES = 100;

const offered = (db: Db, from: SQL) =>
  select<OfferedProduct & Pick<Product, 'cost'> & { paid: KnownCost | null }>(
    db,
    {
      ...columns('id', 'name', 'sku', 'unit', 'price', 'cost'),
      inStock: 'quantity + coalesce((SELECT moved FROM stock_totals WHERE productId = product.id), 0)',
      paid: lastPaid('product.id', `'${ALL_TIME.to}'`),
    },
    sql`(SELECT products.* FROM ${from} LIMIT ${MOST}) AS product`,
  );

/** A screenful: the very SKU first, then what was used lately, then the rest by name. A search looks in the archive too. */
export async function offerProducts(db: Db, { search, party, currency }: Wanted): Promise<OfferedProduct[]> {
  const [typed, folded] = [search.trim(), fold(search.trim())];
  const isFound = (word: string) => sql`(instr(fold, ${word}) OR instr(lower(sku), ${word}))`;
  const matches = folded
    ? sql`(${sql.join(folded.split(/\s+/).map(isFound), sql` AND `)} OR instr(sku, ${typed}))`
    : sql`NOT archived`;
  const wanted = sql`deleted = 0 AND currency = ${currency} AND ${matches}`;

  const bySku = folded ? await offered(db, sql`products WHERE lower(sku) = ${folded} AND ${wanted}`) : [];
  const recent = await offered(
    db,
    sql`(SELECT productId, max(seq) AS used FROM (SELECT seq, productId, deleted, party FROM stock_moves ORDER BY seq DESC LIMIT ${RECENT_MOVES})
        WHERE deleted = 0 AND party IS NOT NULL GROUP BY productId)
      CROSS JOIN products ON id = productId WHERE ${wanted} ORDER BY used DESC`,
  );
  const byName = await offered(db, sql`products WHERE ${wanted} ORDER BY fold`);

  const given = party === 'supplier' && (await givenCosts(db));
  const once = new Map([...bySku, ...recent, ...byName].map((product) => [product.id, product]));
  return [...once.values()].slice(0, MOST).map(({ cost, paid, ...product }) => ({
    ...product,
    price: given
      ? (latestCost(paid, given({ id: product.id, cost }, ALL_TIME.to))?.[1] ?? null)
      : product.price,
  }));
}

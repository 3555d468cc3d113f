import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { groupBy } from '#/lib/lists';
import type { Day } from '#/lib/time/days';

/** A cost, and the day from which it is known. A purchase's is before its discount, and names its line's `seq`. */
export type KnownCost = [since: Day, cost: number, line?: number];

interface Change {
  productId: string;
  changedOn: Day;
  was: number;
  became: number;
}

/** The costs that she has given to products, as they changed. */
export async function givenCosts(db: Db) {
  const latestFirst = await select<Change>(
    db,
    columns('productId', 'changedOn', 'was', 'became'),
    sql`(SELECT productId, changedOn, edit.cost AS was,
        lead(edit.cost, 1, product.cost) OVER (PARTITION BY productId ORDER BY changedOn) AS became
      FROM product_edits AS edit CROSS JOIN products AS product ON product.id = productId)
      WHERE was <> became ORDER BY changedOn DESC`,
  );
  const changes = groupBy(latestFirst, (change) => change.productId);

  /** The first cost that a product was given holds from the beginning, which is the day ''. */
  return ({ id, cost }: { id: string; cost: number | null }, day: Day): KnownCost | null => {
    const itsChanges = changes.get(id);
    if (!itsChanges) return cost === null ? null : ['', cost];
    const latest = itsChanges.find(({ changedOn }) => changedOn <= day);
    return latest ? [latest.changedOn, latest.became] : ['', itsChanges.at(-1)!.was];
  };
}

/** The later of the two. On one day, what was paid counts before what was said. */
export const latestCost = (paid: KnownCost | null, given: KnownCost | null): KnownCost | null =>
  paid && paid[0] >= (given?.[0] ?? '') ? paid : given;

/** SQL for the `KnownCost` of a product's latest purchase by a day. */
export const lastPaid = (productId: string, day: string): string => `json((SELECT json_array(date, price, seq)
  FROM stock_moves INDEXED BY stock_purchases WHERE productId = ${productId} AND deleted = 0 AND delta > 0
    AND party = 'supplier' AND date <= ${day} ORDER BY date DESC, seq DESC LIMIT 1))`;

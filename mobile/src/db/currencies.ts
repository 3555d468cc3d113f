import { union } from 'drizzle-orm/sqlite-core';
import type { Db } from './book';
import { currenciesInUse } from './money/totals';
import { budgets } from './schema/budgets';
import { isLive } from './schema/columns';
import { products } from './schema/stock';

/** Those in use, and those that only a product or a budget names. It reads every product, so forms do without. */
export async function everyCurrency(db: Db): Promise<string[]> {
  const named = await union(
    db.select({ currency: products.currency }).from(products),
    db.select({ currency: budgets.currency }).from(budgets).where(isLive(budgets)),
  );
  return [...new Set([...(await currenciesInUse(db)), ...named.map(({ currency }) => currency)])];
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectValue } from '#/db/select';

/** How many products are at or below their threshold. */
export function lowStockCount(db: Db): Promise<number> {
  return selectValue(
    db,
    'count(*)',
    sql`products LEFT JOIN stock_totals ON productId = id
      WHERE deleted = 0 AND NOT archived AND lowStockAt IS NOT NULL AND quantity + coalesce(moved, 0) <= lowStockAt`,
  );
}

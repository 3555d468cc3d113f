import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';

/** How many products are at or below their threshold. */
export async function lowStockCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(
    sql`SELECT count(*) FROM products LEFT JOIN stock_totals ON productId = id
      WHERE deleted = 0 AND NOT archived AND lowStockAt IS NOT NULL AND quantity + coalesce(moved, 0) <= lowStockAt`,
  );
  return row![0];
}

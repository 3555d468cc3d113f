import { MAX_AMOUNT } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectOne } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { linesTotal, type Line } from '#/lib/shop/lines';

// Each `lines` is a condition on `stock_moves`. Call these after writing, in the same write.

/** A product is sold and bought in its own currency, or its value would add two together. */
export async function checkCurrencies(db: Db, lines: SQL): Promise<void> {
  const odd = await selectOne<{ name: string; currency: string }>(
    db,
    { name: 'product.name', currency: 'product.currency' },
    sql`stock_moves
    CROSS JOIN products AS product ON product.id = productId WHERE ${lines} AND stock_moves.deleted = 0
      AND product.currency <> coalesce((SELECT currency FROM transactions WHERE id = transactionId),
        (SELECT currency FROM customers WHERE id = (SELECT customerId FROM ledger_entries WHERE id = entryId)))`,
  );
  if (odd) throw new Refusal('items.otherCurrency', odd);
}

/** No more of an item comes back than its sale held. A sale with no lines may have held anything. */
export async function checkReturns(db: Db, lines: SQL): Promise<void> {
  const sales = sql`SELECT DISTINCT coalesce(saleId, entryId) AS id FROM stock_moves
    CROSS JOIN ledger_entries AS entry ON entry.id = entryId WHERE ${lines}`;
  const over = await selectOne<{ name: string }>(
    db,
    { name: 'line.reason' },
    sql`(${sales}) AS sale
      CROSS JOIN ledger_entries AS back ON back.saleId = sale.id
      CROSS JOIN stock_moves AS line ON line.entryId = back.id AND line.deleted = 0
    GROUP BY sale.id, coalesce(line.productId, line.reason)
    HAVING sum(abs(line.delta)) > (
      SELECT sum(abs(delta) * (coalesce(productId, reason) = coalesce(line.productId, line.reason)))
      FROM stock_moves WHERE entryId = sale.id AND deleted = 0)`,
  );
  if (over) throw new Refusal('items.returnedTooMuch', over);
}

/** What the lines come to, which is the amount of their record before any discount. */
export function amountOf(lines: readonly Line[]): number {
  const total = linesTotal(lines);
  if (total === 0) throw new Refusal('amount.zero');
  if (total > MAX_AMOUNT) throw new Refusal('amount.tooLarge', { most: MAX_AMOUNT / 100 });
  return total;
}

export function checkDiscount(discount: number | null | undefined, amount: number): void {
  if ((discount ?? 0) >= amount) throw new Refusal('items.discountTooLarge', {}, 'discount');
}

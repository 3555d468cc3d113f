import type { Db } from '#/db/book';
import { getWholeEntry, saleOfReturn, type Return } from '#/db/shop/sales';
import { itemKey } from '#/lib/shop/lines';
import { linesOf, type StoredLine } from './read';

/**
 * The lines of a return's sale, less what its other returns took back. Null when that sale has no lines, or there
 * is no sale. `id` is that of a stored return.
 */
export async function returnableLines(db: Db, back: Return, id?: string): Promise<StoredLine[] | null> {
  const saleId = await saleOfReturn(db, back, id);
  const sale = saleId && (await getWholeEntry(db, saleId));
  if (!sale || sale.lines.length === 0) return null;

  const returned = new Map<string, number>();
  for (const other of sale.returns.filter((entry) => entry.id !== id))
    for (const line of await linesOf(db, { entryId: other.id }))
      returned.set(itemKey(line), (returned.get(itemKey(line)) ?? 0) + line.quantity);

  return sale.lines.flatMap((line) => {
    const gone = returned.get(itemKey(line)) ?? 0;
    returned.set(itemKey(line), Math.max(0, gone - line.quantity));
    return gone < line.quantity ? { ...line, quantity: line.quantity - gone } : [];
  });
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { sumBy } from '#/lib/lists';
import { lineTotal, shareOf, spread } from '#/lib/shop/lines';

interface Purchase {
  /** On credit, the discount is an entry of its own. */
  discount: number | null;
  /** For cash, it is whatever the lines come to beyond what was paid. */
  paid: number | null;
  lines: [seq: number, quantity: number, price: number][];
}

/**
 * Spreads each purchase's discount over its lines by their totals. Given purchased lines by their `seq`, it returns
 * how much comes off goods of some worth at the price of one of them.
 */
export async function discountsOn(db: Db, seqs: Set<number>) {
  const inOrder = [...seqs].sort((a, b) => a - b);
  const purchases = await select<Purchase>(
    db,
    {
      ...columns('discount', 'paid'),
      lines: `json((SELECT json_group_array(json_array(seq, delta, price)) FROM stock_moves
        WHERE (entryId = purchase.entryId OR transactionId = purchase.transactionId) AND deleted = 0))`,
    },
    sql`(SELECT DISTINCT entryId, transactionId,
        (SELECT amount FROM ledger_entries INDEXED BY ledger_discounts
          WHERE saleId = entryId AND mark = 'discount' AND deleted = 0) AS discount,
        (SELECT amount FROM transactions WHERE id = transactionId) AS paid
      FROM json_each(${JSON.stringify(inOrder)}) CROSS JOIN stock_moves INDEXED BY stock_purchase_owners
      WHERE seq = value AND party = 'supplier' AND (discount OR paid)) AS purchase`,
  );
  const shares = new Map<number, [share: number, total: number]>();
  for (const { discount, paid, lines } of purchases) {
    lines.sort(([a], [b]) => a - b);
    const totals = lines.map(([, quantity, price]) => lineTotal({ quantity, price }));
    const off = discount ?? sumBy(totals, Number) - paid!;
    for (const [index, share] of off > 0 ? spread(off, totals).entries() : [])
      if (share > 0) shares.set(lines[index]![0], [share, totals[index]!]);
  }

  return (seq: number, worth: number): number => {
    const its = shares.get(seq);
    return its ? shareOf(its[0], worth, its[1]) : 0;
  };
}

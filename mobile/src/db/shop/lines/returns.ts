import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, getRecord } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { selectValues } from '#/db/select';
import { getWholeEntry, saleOfReturn, type Return } from '#/db/shop/sales';
import { creditsOf, type ReturnedSale } from '#/lib/shop/returns';
import { linesOf, type StoredLine } from './read';

export type StoredSale = ReturnedSale<StoredLine>;

/** Null when there is no such sale, or it has no lines. */
export async function returnedSale(db: Db, saleId: string | null): Promise<StoredSale | null> {
  const sale = saleId && (await getWholeEntry(db, saleId));
  if (!sale || sale.lines.length === 0) return null;
  const returns = [];
  for (const { id, amount } of sale.returns)
    returns.push({ id, amount, lines: await linesOf(db, { entryId: id }) });
  return { lines: sale.lines, charged: sale.amount - (sale.discount?.amount ?? 0), returns };
}

/** The sale that a return picks its lines from. `id` is that of a stored return. */
export const saleToPickFrom = async (db: Db, back: Return | null, id?: string): Promise<StoredSale | null> =>
  back && returnedSale(db, await saleOfReturn(db, back, id));

/** What a return is worth depends on its sale's discount and its earlier returns. Call this once one has changed. */
export async function repriceReturns(db: Db, saleIds: (string | null | undefined)[]): Promise<void> {
  for (const saleId of new Set(saleIds)) {
    const sale = await returnedSale(db, saleId ?? null);
    for (const [index, amount] of sale ? creditsOf(sale).entries() : []) {
      const { id, amount: stored } = sale!.returns[index]!;
      if (amount === stored) continue;
      const before = (await getRecord(db, 'ledgerEntries', id!))!;
      await addRecord(db, 'ledgerEdits', { ...before, entryId: before.id });
      await changeRecord(db, 'ledgerEntries', before.id, { amount });
    }
  }
}

/** After entries are deleted or brought back. */
export async function repriceReturnsBeside(db: Db, entryIds: string[]): Promise<void> {
  const sales = sql`ledger_entries AS entry WHERE ${isAmong(sql`id`, entryIds)} AND EXISTS (
    SELECT 1 FROM ledger_entries WHERE saleId = entry.saleId AND mark = 'return' AND deleted = 0)`;
  await repriceReturns(db, await selectValues(db, 'saleId', sales));
}

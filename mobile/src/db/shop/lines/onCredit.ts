import type { LedgerEntry } from '@ledger/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { getRecord } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { checkStock, type Touched } from '#/db/stock/shortages';
import { idsOf } from '#/db/select';
import type { Line } from '#/lib/shop/lines';
import { linesOf } from './read';
import { checkReturns } from './rules';
import { writeLines } from './write';

/** A sale, a purchase or a return. */
export const holdsLines = ({ kind, mark }: Pick<LedgerEntry, 'kind' | 'mark'>): boolean =>
  kind === 'credit' ? !mark : mark === 'return';

/** Brings the lines of entries that have been written into step with them. Those not in `changed` keep their items. */
export async function settleLines(
  db: Db,
  entryIds: string[],
  changed: Record<string, readonly Line[]> = {},
): Promise<void> {
  const touched: Touched[] = [];
  for (const entryId of entryIds) {
    const entry = (await getRecord(db, 'ledgerEntries', entryId))!;
    const { party } = (await getRecord(db, 'customers', entry.customerId))!;
    const lines = holdsLines(entry) ? (changed[entryId] ?? (await linesOf(db, { entryId }))) : [];
    const trade = { party, date: entry.date, isReturn: entry.kind === 'payment' };
    touched.push(await writeLines(db, { entryId }, trade, lines));
  }
  await checkReturns(db, isAmong(sql`entryId`, entryIds));
  await checkStock(db, touched.flat());
}

/** After a party is turned round, what went out to it came in from it. `entries` is a condition on `ledger_entries`. */
export async function turnLines(db: Db, entries: SQL): Promise<void> {
  const outOfStep = sql`ledger_entries WHERE ${entries} AND deleted = 0 AND EXISTS (
    SELECT 1 FROM stock_moves WHERE entryId = ledger_entries.id
      AND party <> (SELECT party FROM customers WHERE id = customerId))`;
  await settleLines(db, await idsOf(db, outOfStep));
}

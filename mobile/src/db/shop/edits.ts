import type { LedgerEdit } from '@ledger/shared';
import { and, desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { customers, ledgerEdits, ledgerEntries } from '#/db/schema/shop';

/** `customerName` is null when that customer has since been cleared from the book. */
export type EarlierVersion = LedgerEdit & { customerName: string | null };

/** What an entry and its parts said before each edit, latest first. */
export async function listEarlierVersions(db: Db, entryId: string): Promise<EarlierVersion[]> {
  const { id, saleId, mark } = ledgerEntries;
  const parts = db
    .select({ id })
    .from(ledgerEntries)
    .where(and(eq(saleId, entryId), sql`${mark} IS NOT 'return'`));
  return db
    .select({ ...getTableColumns(ledgerEdits), customerName: customers.name })
    .from(ledgerEdits)
    .leftJoin(customers, eq(customers.id, ledgerEdits.customerId))
    .where(or(eq(ledgerEdits.entryId, entryId), inArray(ledgerEdits.entryId, parts)))
    .orderBy(desc(ledgerEdits.seq));
}

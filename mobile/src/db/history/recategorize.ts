import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { settleLinks } from '#/db/money/links';
import { changeRecords, getRecord } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { Refusal } from '#/lib/refusal';

/** Some transactions, and the category that they are to have. */
export interface Filing {
  ids: string[];
  categoryId: string | null;
}

/** An opening balance and a transfer have no category, and a refund has its expense's, if it has one: they are left as they are. */
const fileable = (ids: string[]) =>
  and(
    isAmong(transactions.id, ids),
    isLive(transactions),
    eq(transactions.opening, false),
    sql`mark IS NOT 'transfer' AND (mark IS NOT 'refund' OR linkId IS NULL)`,
  );

/** Whose categories could be given to these transactions. */
export async function typesAmong(db: Db, ids: string[]) {
  const rows = await db.selectDistinct({ type: transactions.type }).from(transactions).where(fileable(ids));
  return rows.map(({ type }) => type);
}

async function file(db: Db, { ids, categoryId }: Filing): Promise<void> {
  const chosen = isAmong(transactions.id, ids);
  if (categoryId) {
    const category = await getRecord(db, 'categories', categoryId);
    if (!category) throw new Refusal('error.recordGone');
    const misfits = await db.$count(transactions, and(chosen, ne(transactions.type, category.kind)));
    if (misfits > 0) throw new Refusal('history.mixedTypes');
  }
  await changeRecords(db, 'transactions', chosen, { categoryId });
  await settleLinks(db, ids);
}

/** Returns the filings that take the change back. */
export async function recategorize(db: Db, filings: Filing[]): Promise<Filing[]> {
  const before = new Map<string | null, string[]>();
  for (const { ids, categoryId } of filings) {
    const rows = await db
      .select({ id: transactions.id, categoryId: transactions.categoryId })
      .from(transactions)
      .where(fileable(ids));
    for (const row of rows) {
      if (!before.has(row.categoryId)) before.set(row.categoryId, []);
      before.get(row.categoryId)?.push(row.id);
    }
    await file(db, { ids: rows.map(({ id }) => id), categoryId });
  }
  return [...before].map(([categoryId, ids]) => ({ ids, categoryId }));
}

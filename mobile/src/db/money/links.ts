import type { Transaction } from '@ledger/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { changeRecords, getRecord } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { selectValues } from '#/db/select';
import { Refusal } from '#/lib/refusal';

// Rows that share a `linkId` belong together: a transfer's sides and its fee, or the refunds of one expense.

/** The live rows of a transfer, or the live refunds of an expense, oldest first. */
export async function linkedTo(db: Db, linkId: string): Promise<Transaction[]> {
  return db
    .select()
    .from(transactions)
    .where(and(eq(transactions.linkId, linkId), isLive(transactions)))
    .orderBy(transactions.seq);
}

function checkTransfer(rows: Transaction[]): void {
  const sides = rows.filter(({ mark }) => mark === 'transfer').length;
  if (sides !== 2 || rows.length > 3) throw new Refusal('transfer.changedSince');
}

async function settleRefunds(db: Db, expenseId: string, refunds: Transaction[]): Promise<void> {
  const expense = await getRecord(db, 'transactions', expenseId);
  if (!expense) throw new Refusal('refund.expenseGone');
  const { type, currency, amount, date, categoryId, projectId } = expense;
  if (type !== 'expense' || refunds.some((refund) => refund.currency !== currency))
    throw new Refusal('refund.fixesExpense');
  if (refunds.reduce((sum, refund) => sum + refund.amount, 0) > amount)
    throw new Refusal('refund.tooMuch', {}, 'amount');
  if (refunds.some((refund) => refund.date < date)) throw new Refusal('refund.tooEarly', {}, 'date');

  const strayed = refunds.filter(
    (refund) => refund.categoryId !== categoryId || refund.projectId !== projectId,
  );
  const ids = strayed.map(({ id }) => id);
  if (ids.length > 0)
    await changeRecords(db, 'transactions', isAmong(transactions.id, ids), { categoryId, projectId });
}

/**
 * Call it after writing the transactions `ids`, in the same write. It refuses a broken transfer and a refund that
 * does not fit its expense, and files each refund under its expense's category and project.
 */
export async function settleLinks(db: Db, ids: readonly string[]): Promise<void> {
  const links = await selectValues<string>(
    db,
    'DISTINCT linkId',
    sql`transactions INDEXED BY transactions_by_link WHERE deleted = 0 AND linkId IS NOT NULL
      AND linkId IN (SELECT coalesce(linkId, id) FROM transactions WHERE ${isAmong(sql`id`, ids)})`,
  );
  for (const linkId of links) {
    const rows = await linkedTo(db, linkId);
    if (rows[0]!.mark === 'refund') await settleRefunds(db, linkId, rows);
    else checkTransfer(rows);
  }
}

import type { Transaction } from '@ledger/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { changeRecord, changeRecords, getRecord } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { idsOf, selectValues } from '#/db/select';
import { sumBy } from '#/lib/lists';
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

/** A fee that was deleted while its transfer changed comes back to the wallet and day that the money left. */
async function settleTransfer(db: Db, rows: Transaction[]): Promise<void> {
  const sides = rows.filter(({ mark }) => mark === 'transfer');
  if (sides.length !== 2 || rows.length > 3) throw new Refusal('transfer.changedSince');
  const fee = rows.find(({ mark }) => mark === 'fee');
  const { walletId, scope, date, currency } = sides.find(({ type }) => type === 'expense')!;
  if (fee && fee.currency !== currency) throw new Refusal('transfer.changedSince');
  if (fee && (fee.walletId !== walletId || fee.date !== date))
    await changeRecord(db, 'transactions', fee.id, { walletId, scope, date });
}

async function settleRefunds(db: Db, expenseId: string, refunds: Transaction[]): Promise<void> {
  const expense = await getRecord(db, 'transactions', expenseId);
  if (!expense) throw new Refusal('refund.expenseGone');
  const { type, currency, amount, date, categoryId, projectId } = expense;
  if (type !== 'expense' || refunds.some((refund) => refund.currency !== currency))
    throw new Refusal('refund.fixesExpense');
  if (sumBy(refunds, (refund) => refund.amount) > amount) throw new Refusal('refund.tooMuch', {}, 'amount');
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
    else await settleTransfer(db, rows);
  }
}

/** A restored wallet, category or project takes back its records. A fee or refund that was added since follows. */
export const settleAdded =
  (field: 'walletId' | 'categoryId' | 'projectId') =>
  async (db: Db, ids: string[]): Promise<void> => {
    const column = sql.identifier(field);
    const apart = sql`transactions AS part INDEXED BY transactions_by_link
      WHERE linkId IS NOT NULL AND deleted = 0 AND mark <> 'transfer' AND EXISTS (SELECT 1 FROM transactions
        WHERE id = part.linkId AND ${isAmong(sql`${column}`, ids)} AND ${column} IS NOT part.${column})`;
    await settleLinks(db, await idsOf(db, apart));
  };

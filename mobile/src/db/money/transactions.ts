import type { Transaction, TransactionType } from '@ledger/shared';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { fold } from '#/lib/text/fold';

/** What a list shows of a transaction, and `seq`, by which it pages. */
export type ListedTransaction = Omit<Transaction, 'createdAt' | 'updatedAt' | 'deleted' | 'projectId'> & {
  seq: number;
};

const { seq, id, type, amount, currency, categoryId, date, note, opening } = transactions;
const listedColumns = { seq, id, type, amount, currency, categoryId, date, note, opening };
const newestFirst = [desc(date), desc(seq)];

export async function latestTransactions(db: Db, limit: number): Promise<ListedTransaction[]> {
  return db
    .select(listedColumns)
    .from(transactions)
    .where(isLive(transactions))
    .orderBy(...newestFirst)
    .limit(limit);
}

/** How far back suggestions look, so that a keystroke costs the same in any size of book. */
const NOTES_SEARCHED = 5000;
const SUGGESTIONS = 3;

/** Earlier notes that contain the typed text, newest first, each with the category that it last had. */
export async function suggestNotes(
  db: Db,
  ofType: TransactionType,
  typed: string,
): Promise<Pick<Transaction, 'note' | 'categoryId'>[]> {
  const wanted = fold(typed.trim());
  if (!wanted) return [];
  const recent = db
    .select({ seq, type, opening, fold: transactions.fold })
    .from(transactions)
    .where(isLive(transactions))
    .orderBy(...newestFirst)
    .limit(NOTES_SEARCHED)
    .as('recent');
  const matches = db
    .select({ seq: sql`max(${recent.seq})` })
    .from(recent)
    .where(and(eq(recent.type, ofType), eq(recent.opening, false), sql`instr(${recent.fold}, ${wanted})`))
    .groupBy(recent.fold);
  return db
    .select({ note, categoryId })
    .from(transactions)
    .where(sql`${seq} IN ${matches}`)
    .orderBy(desc(seq))
    .limit(SUGGESTIONS);
}

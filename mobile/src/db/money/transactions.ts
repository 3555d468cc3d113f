import type { Scope, Transaction, TransactionType } from '@ledger/shared';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { asFlag, columns, select, type Fields } from '#/db/select';
import { fold } from '#/lib/text/fold';
import { ALL_TIME, type Day } from '#/lib/time/days';

/** What a list shows of a transaction, and `seq`, by which it pages. */
export type ListedTransaction = Omit<Transaction, 'createdAt' | 'updatedAt' | 'deleted'> & {
  seq: number;
  /** Of a transfer's side, the other one. */
  other: Pick<Transaction, 'walletId' | 'scope' | 'amount' | 'currency'> | null;
};

const OTHER_SIDE = `transactions AS other INDEXED BY transactions_by_link
  WHERE other.linkId = row.linkId AND other.mark = 'transfer' AND other.type <> row.type`;

/** The listed table is `row`. */
export const LISTED_FIELDS: Fields<ListedTransaction> = {
  ...columns('seq', 'id', 'date', 'amount', 'currency', 'type', 'categoryId', 'projectId', 'note'),
  ...columns('walletId', 'scope', 'mark', 'linkId'),
  opening: asFlag('opening'),
  other: `json(iif(mark = 'transfer', (SELECT
    json_object('walletId', walletId, 'scope', scope, 'amount', amount, 'currency', currency) FROM ${OTHER_SIDE}), NULL))`,
};

/** A transfer within the scope is listed once, by its outgoing side. */
export function latestTransactions(
  db: Db,
  limit: number,
  scope: Scope = 'personal',
  until: Day = ALL_TIME.to,
): Promise<ListedTransaction[]> {
  return select(
    db,
    LISTED_FIELDS,
    sql`transactions AS row INDEXED BY transactions_by_date WHERE deleted = 0 AND scope = ${scope}
      AND date <= ${until} AND NOT (mark IS 'transfer' AND type = 'income'
        AND EXISTS (SELECT 1 FROM ${sql.raw(OTHER_SIDE)} AND other.scope = row.scope))
      ORDER BY date DESC, seq DESC LIMIT ${limit}`,
  );
}

/** How far back suggestions look, so that a keystroke costs the same in any size of book. */
const NOTES_SEARCHED = 5000;
const SUGGESTIONS = 3;

/** Earlier notes that contain the typed text, newest first, each with the category that it last had. */
export async function suggestNotes(
  db: Db,
  ofType: TransactionType,
  typed: string,
  scope: Scope = 'personal',
): Promise<Pick<Transaction, 'note' | 'categoryId'>[]> {
  const wanted = fold(typed.trim());
  if (!wanted) return [];
  const { seq, type, opening, mark, date, note, categoryId } = transactions;
  const recent = db
    .select({ seq, type, opening, mark, fold: transactions.fold })
    .from(transactions)
    .where(and(isLive(transactions), eq(transactions.scope, scope)))
    .orderBy(desc(date), desc(seq))
    .limit(NOTES_SEARCHED)
    .as('recent');
  const matches = db
    .select({ seq: sql`max(${recent.seq})` })
    .from(recent)
    .where(
      and(
        eq(recent.type, ofType),
        eq(recent.opening, false),
        isNull(recent.mark),
        sql`instr(${recent.fold}, ${wanted})`,
      ),
    )
    .groupBy(recent.fold);
  return db
    .select({ note, categoryId })
    .from(transactions)
    .where(sql`${seq} IN ${matches}`)
    .orderBy(desc(seq))
    .limit(SUGGESTIONS);
}

/** The notes of the latest transactions that have a category, oldest first. */
export async function filedNotes(db: Db, scope: Scope): Promise<Pick<Transaction, 'note' | 'categoryId'>[]> {
  const { seq, date, note, categoryId } = transactions;
  const latest = await db
    .select({ note, categoryId })
    .from(transactions)
    .where(and(isLive(transactions), eq(transactions.scope, scope)))
    .orderBy(desc(date), desc(seq))
    .limit(NOTES_SEARCHED);
  return latest.filter((it) => it.note && it.categoryId).reverse();
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { sharesOf } from '#/db/derived/figures';
import { LISTED_FIELDS, type ListedTransaction } from '#/db/money/transactions';
import { olderThan, pageByDate, type DateCursor } from '#/db/paging';
import { select } from '#/db/select';
import { MONEY } from '#/lib/money/figures';
import type { Spending } from './budgets';

const PAGE = 30;
const IS_SPENT = sql.raw(`${sharesOf(MONEY).expense} <> 0`);

/** The expenses and refunds that a budget counts, newest first. */
export async function spendingPage(db: Db, spending: Spending, after: DateCursor | null) {
  const { scope, currency, categoryId, from, to } = spending;
  const found = await select<ListedTransaction>(
    db,
    LISTED_FIELDS,
    sql`transactions AS row INDEXED BY transactions_by_date
      WHERE deleted = 0 AND scope = ${scope} AND date BETWEEN ${from} AND ${after?.date ?? to}
      AND ${olderThan(after)}
      AND currency = ${currency} AND ${IS_SPENT}
      ${categoryId ? sql`AND categoryId = ${categoryId}` : sql``}
      ORDER BY date DESC, seq DESC LIMIT ${PAGE + 1}`,
  );
  return pageByDate(found, PAGE);
}

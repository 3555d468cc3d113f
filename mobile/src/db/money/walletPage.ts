import { sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { pageByDate, type DateCursor } from '#/db/paging';
import { getRecord } from '#/db/records';
import { select } from '#/db/select';
import { MONEY } from '#/lib/money/figures';
import { LISTED_FIELDS, type ListedTransaction } from './transactions';
import { walletBalances, type WalletWithBalances } from './wallets';

/** `records` are its live transactions, and `hasOpening` says whether an opening balance is among them. */
export async function getWallet(
  db: Db,
  id: string,
): Promise<(WalletWithBalances & { records: number; hasOpening: boolean }) | null> {
  const wallet = await getRecord(db, 'wallets', id);
  if (!wallet) return null;
  const [records, openings] = await db.get<[number, number]>(
    sql`SELECT total(count), total(opening <> 0) FROM wallet_totals WHERE walletId = ${id}`,
  );
  return { ...wallet, balances: await walletBalances(db, id), records, hasOpening: openings > 0 };
}

/** `balance` is the wallet's in the row's currency, once the row had happened. */
export type WalletRow = ListedTransaction & { balance: number };

/** It carries the balances before its row, so that no page has to add up those above it. */
export type WalletCursor = DateCursor & { balances: Record<string, number> };

const PAGE_SIZE = 30;

/** Newest first. */
export async function walletRows(
  db: Db,
  walletId: string,
  after: WalletCursor | null,
): Promise<Page<WalletRow, WalletCursor>> {
  const older = after ? sql`AND (date, seq) < (${after.date}, ${after.seq})` : sql``;
  const found = await select<ListedTransaction>(
    db,
    LISTED_FIELDS,
    sql`transactions AS row INDEXED BY transactions_by_wallet WHERE deleted = 0 AND walletId = ${walletId} ${older}
      ORDER BY date DESC, seq DESC LIMIT ${PAGE_SIZE + 1}`,
  );
  const balances = after
    ? { ...after.balances }
    : Object.fromEntries(
        (await walletBalances(db, walletId)).map(({ currency, balance }) => [currency, balance]),
      );

  const page = pageByDate(found, PAGE_SIZE);
  const rows = page.rows.map((row) => {
    const balance = balances[row.currency] ?? 0;
    balances[row.currency] = balance - MONEY.effectOf(row);
    return { ...row, balance };
  });
  return { rows, next: page.next && { ...page.next, balances } };
}

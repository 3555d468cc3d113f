import type { LedgerEntry, Party } from '@ledger/shared';
import { and, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { PAID_IN } from '#/db/derived/cash';
import { ofCustomer } from '#/db/derived/declaration';
import { inWallet } from '#/db/derived/money';
import { olderThan, type DateCursor } from '#/db/paging';
import { getRecord } from '#/db/records';
import { asFlag, columns, select, selectOne, type Fields } from '#/db/select';
import { MONEY } from '#/lib/money/figures';
import type { Day } from '#/lib/time/days';
import { LISTED_FIELDS, type ListedTransaction } from './transactions';
import { walletBalances, type WalletWithBalances } from './wallets';

/** `records` are its live transactions and payments, and `hasOpening` says whether an opening balance is among them. */
export async function getWallet(
  db: Db,
  id: string,
): Promise<(WalletWithBalances & { records: number; hasOpening: boolean }) | null> {
  const wallet = await getRecord(db, 'wallets', id);
  if (!wallet) return null;
  const counts = await selectOne<{ records: number; hasOpening: boolean }>(
    db,
    {
      records: sql`total(count) + (SELECT total(count) FROM wallet_payments WHERE walletId = ${id})`,
      hasOpening: asFlag('total(opening <> 0) > 0'),
    },
    sql`wallet_totals WHERE walletId = ${id}`,
  );
  return { ...wallet, balances: await walletBalances(db, id), ...counts! };
}

/** A payment of the credit book, as a shop wallet lists it. `change` is what it added to the wallet. */
export interface WalletPayment extends DateCursor, Pick<LedgerEntry, 'id' | 'description' | 'saleId'> {
  name: string;
  party: Party;
  currency: string;
  change: number;
}

const PAYMENT_FIELDS: Fields<WalletPayment> = {
  ...columns('seq', 'id', 'date', 'description', 'saleId'),
  name: ofCustomer('name'),
  party: ofCustomer('party'),
  currency: ofCustomer('currency'),
  change: PAID_IN,
};

export type WalletRecord = ListedTransaction | WalletPayment;

/** The last row that was listed of each table. */
type Reached = Partial<Record<'transactions' | 'ledger_entries', DateCursor>>;

const PAGE_SIZE = 30;

/** Ids grow with time, so they order a day's rows across the two tables. */
const isLater = (a: WalletRecord, b: WalletRecord) => a.date + a.id > b.date + b.id;

/** A wallet's transactions and payments, of one day or of all, newest first. */
export async function walletRecords(
  db: Db,
  { walletId, date }: { walletId: string; date?: Day },
  after: Reached | null,
): Promise<Page<WalletRecord, Reached>> {
  const reached = { ...after };
  function rowsOf(table: keyof Reached) {
    return sql`${sql.raw(`${table} AS row INDEXED BY ${table}_by_wallet`)} WHERE ${and(
      sql`deleted = 0 AND ${inWallet(walletId)}`,
      date ? sql`date = ${date}` : undefined,
      olderThan(reached[table]),
    )} ORDER BY date DESC, seq DESC LIMIT ${PAGE_SIZE + 1}`;
  }
  const own = await select<ListedTransaction>(db, LISTED_FIELDS, rowsOf('transactions'));
  const paid = await select<WalletPayment>(db, PAYMENT_FIELDS, rowsOf('ledger_entries'));

  const rows = [];
  while (rows.length < PAGE_SIZE && own.length + paid.length > 0) {
    const isPayment = !own[0] || (paid[0] && isLater(paid[0], own[0]));
    const row = (isPayment ? paid : own).shift()!;
    reached[isPayment ? 'ledger_entries' : 'transactions'] = { date: row.date, seq: row.seq };
    rows.push(row);
  }
  return { rows, next: own.length + paid.length > 0 ? reached : null };
}

/** `balance` is the wallet's in the row's currency, once the row had happened. */
export type WalletRow = WalletRecord & { balance: number };

/** It carries the balances before its row, so that no page has to add up those above it. */
export type WalletCursor = Reached & { balances: Record<string, number> };

/** Newest first. */
export async function walletRows(
  db: Db,
  walletId: string,
  after: WalletCursor | null,
): Promise<Page<WalletRow, WalletCursor>> {
  const balances = after
    ? { ...after.balances }
    : Object.fromEntries(
        (await walletBalances(db, walletId)).map(({ currency, balance }) => [currency, balance]),
      );

  const page = await walletRecords(db, { walletId }, after);
  const rows = page.rows.map((row) => {
    const balance = balances[row.currency] ?? 0;
    balances[row.currency] = balance - ('change' in row ? row.change : MONEY.effectOf(row));
    return { ...row, balance };
  });
  return { rows, next: page.next && { ...page.next, balances } };
}

import type { Customer, Product, Transaction } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { PAID_IN } from '#/db/derived/cash';
import { ofCustomer } from '#/db/derived/declaration';
import { inWallet } from '#/db/derived/money';
import { asFlag, columns, select } from '#/db/select';
import { sumBy } from '#/lib/lists';
import { MONEY } from '#/lib/money/figures';
import type { Day, Period } from '#/lib/time/days';

// What a file's rows are compared with, to find those that the book already holds.

/** One with no note is a payment of the credit book. */
type Stored = Pick<Transaction, 'walletId' | 'date' | 'type' | 'amount' | 'currency' | 'mark' | 'opening'> & {
  note: string | null;
};

/** Whatever has moved a wallet. A shop's statement also lists what customers and suppliers paid or were paid. */
const MOVED = sql.raw(`(
  SELECT walletId, date, type, amount, currency, note, mark, opening FROM transactions WHERE deleted = 0
  UNION ALL SELECT walletId, date, iif(${PAID_IN} > 0, 'income', 'expense'), amount, ${ofCustomer('currency')}, NULL, NULL, 0
    FROM ledger_entries AS row WHERE deleted = 0 AND walletId IS NOT NULL)`);

export const transactionsDuring = (db: Db, { from, to }: Period): Promise<Stored[]> =>
  select(
    db,
    {
      ...columns('walletId', 'date', 'type', 'amount', 'currency', 'note', 'mark'),
      opening: asFlag('opening'),
    },
    sql`${MOVED} WHERE date BETWEEN ${from} AND ${to}`,
  );

/** What a wallet held before a day. Null when it has no record in that currency at all. */
export async function balanceBefore(
  db: Db,
  walletId: string,
  currency: string,
  day: Day,
): Promise<number | null> {
  const sums = await select<Pick<Stored, 'type' | 'amount' | 'mark' | 'opening'>>(
    db,
    {
      ...columns('type', 'mark'),
      opening: asFlag('opening'),
      amount: sql`sum(iif(date < ${day}, amount, 0))`,
    },
    sql`${MOVED} WHERE ${inWallet(walletId)} AND currency = ${currency} GROUP BY type, mark, opening`,
  );
  return sums.length > 0 ? sumBy(sums, MONEY.effectOf) : null;
}

export const storedParties = (db: Db): Promise<Pick<Customer, 'party' | 'name' | 'phone' | 'currency'>[]> =>
  select(db, columns('party', 'name', 'phone', 'currency'), sql`customers WHERE deleted = 0`);

export const storedProducts = (db: Db): Promise<Pick<Product, 'name' | 'sku'>[]> =>
  select(db, columns('name', 'sku'), sql`products WHERE deleted = 0`);

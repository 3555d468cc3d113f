import type { Transaction } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { effectOf } from '#/db/derived/figures';
import { inWallet } from '#/db/derived/money';
import { addRecord, changeRecord, getRecord, type Draft } from '#/db/records';
import { exists, selectValue } from '#/db/select';
import { asChange, MONEY } from '#/lib/money/figures';
import { Refusal } from '#/lib/refusal';
import { liveFiling } from './filing';
import { settleLinks } from './links';
import { liveWallet, placeIn, walletBalance } from './wallets';

/** An income, an expense or an opening balance. */
export type TransactionInput = Omit<Draft<'transactions'>, 'scope' | 'mark' | 'linkId'>;

/** What a transaction has unless it is told otherwise. */
export const PLAIN = {
  categoryId: null,
  projectId: null,
  note: '',
  opening: false,
  mark: null,
  linkId: null,
};

/** The lines of a cash sale add up to it and move stock on its day, so these change only together with them. */
async function checkNoLines(db: Db, id: string, { type, amount, currency, date }: TransactionInput) {
  const apart = sql`transactions AS row JOIN stock_moves ON transactionId = row.id
    WHERE row.id = ${id} AND (type, amount, currency, row.date) <> (${type}, ${amount}, ${currency}, ${date})`;
  if (await exists(db, apart)) throw new Refusal('items.changeInCashBox');
}

/** Changes the transaction with that id, or adds one when there is no id. Returns the id. */
export async function saveTransaction(
  db: Db,
  id: string | undefined,
  input: TransactionInput,
  { withLines = false } = {},
): Promise<string> {
  const fields = {
    ...input,
    ...(await liveFiling(db, input)),
    ...placeIn(await liveWallet(db, input.walletId)),
  };
  if (!id) return addRecord(db, 'transactions', { ...PLAIN, ...fields });
  const stored = await getRecord(db, 'transactions', id);
  if (stored?.mark === 'refund' && input.type !== 'expense') throw new Refusal('refund.hint');
  if (!withLines) await checkNoLines(db, id, input);
  await changeRecord(db, 'transactions', id, fields);
  await settleLinks(db, [id]);
  return id;
}

/** What a wallet holds in one currency, of either sign. */
export type Holding = Pick<Transaction, 'walletId' | 'currency' | 'date'> & { balance: number };

async function addChange(
  db: Db,
  { walletId, currency, date }: Holding,
  change: number,
  fields: Partial<Draft<'transactions'>>,
): Promise<string | null> {
  const place = placeIn(await liveWallet(db, walletId));
  if (change === 0) return null;
  return addRecord(db, 'transactions', {
    ...PLAIN,
    ...place,
    currency,
    date,
    ...asChange(change),
    ...fields,
  });
}

/** Returns the record's id, or null for a balance of zero. */
export const addOpening = (db: Db, opening: Holding): Promise<string | null> =>
  addChange(db, opening, opening.balance, { opening: true });

/** What the wallet should hold at the end of a day: records dated later are not in it yet. */
export async function balanceOn(
  db: Db,
  { walletId, currency, date }: Omit<Holding, 'balance'>,
): Promise<number> {
  const total = await walletBalance(db, walletId, currency);
  const later = await selectValue<number>(
    db,
    `coalesce(sum(${effectOf(MONEY)}), 0)`,
    sql`transactions AS row INDEXED BY transactions_by_wallet
      WHERE deleted = 0 AND ${inWallet(walletId)} AND date > ${date} AND currency = ${currency}`,
  );
  const paidLater = await selectValue<number>(
    db,
    'coalesce(sum(cameIn - wentOut), 0)',
    sql`wallet_payment_days WHERE walletId = ${walletId} AND currency = ${currency} AND date > ${date}`,
  );
  return total - later - paidLater;
}

/** Books the difference from what was really there as income or expense. Returns its id, or null when they agree. */
export async function countWallet(
  db: Db,
  counted: Holding,
  filing: Partial<Pick<Transaction, 'categoryId' | 'note'>> = {},
): Promise<string | null> {
  return addChange(db, counted, counted.balance - (await balanceOn(db, counted)), {
    ...filing,
    ...(await liveFiling(db, { ...PLAIN, ...filing })),
    mark: 'count',
  });
}

import { FIRST_WALLET_ID, type Scope, type Transaction, type Wallet } from '@ledger/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { keptBalanceOf } from '#/db/derived/figures';
import { addRecord, changeRecord, getRecord, insertRecords, newRecord } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { wallets } from '#/db/schema/money';
import { columns, select } from '#/db/select';
import { MONEY } from '#/lib/money/figures';
import { Refusal } from '#/lib/refusal';
import { nameKey } from '#/lib/text/namesakes';
import type { Balance } from './totals';

export type WalletWithBalances = Wallet & { balances: Balance[] };

/** For a new or a wiped book. */
export async function addFirstWallet(db: Db): Promise<void> {
  if ((await db.$count(wallets)) > 0) return;
  const draft = { name: null, kind: 'cash', scope: 'personal', position: 0, archived: false } as const;
  await insertRecords(db, 'wallets', [{ ...newRecord('wallets', draft), id: FIRST_WALLET_ID }]);
}

/** In the user's order, archived ones too. With no scope, those of both. */
export async function listWallets(db: Db, scope?: Scope): Promise<Wallet[]> {
  return db
    .select()
    .from(wallets)
    .where(and(isLive(wallets), scope && eq(wallets.scope, scope)))
    .orderBy(wallets.position, wallets.seq);
}

/** The first personal wallet in use. A book always has one. */
export const firstWallet = async (db: Db): Promise<Wallet> =>
  (await listWallets(db, 'personal')).find(({ archived }) => !archived)!;

/** A wallet holds its transactions, and a shop's also the payments that name it. */
const HELD = sql.raw(`(SELECT walletId, currency, ${keptBalanceOf(MONEY)} AS balance FROM wallet_totals
  UNION ALL SELECT walletId, currency, balance FROM wallet_payments)`);

/** One for each currency that the wallet has records in. */
export const walletBalances = (db: Db, walletId: string): Promise<Balance[]> =>
  select(
    db,
    { currency: 'currency', balance: 'sum(balance)' },
    sql`${HELD} WHERE walletId = ${walletId} GROUP BY currency ORDER BY currency`,
  );

/** Zero in a currency that it has no records in. */
export const walletBalance = async (db: Db, walletId: string, currency: string): Promise<number> =>
  (await walletBalances(db, walletId)).find((held) => held.currency === currency)?.balance ?? 0;

export async function walletsWithBalances(db: Db, scope?: Scope): Promise<WalletWithBalances[]> {
  const totals = await select<Balance & { walletId: string }>(
    db,
    { ...columns('walletId', 'currency'), balance: 'sum(balance)' },
    sql`${HELD} GROUP BY walletId, currency ORDER BY walletId, currency`,
  );
  return (await listWallets(db, scope)).map((wallet) => ({
    ...wallet,
    balances: totals.flatMap(({ walletId, ...balance }) => (walletId === wallet.id ? [balance] : [])),
  }));
}

/** Refuses a wallet that has been deleted. */
export async function liveWallet(db: Db, id: string): Promise<Wallet> {
  const wallet = await getRecord(db, 'wallets', id);
  if (!wallet) throw new Refusal('wallet.gone');
  return wallet;
}

/** The fields that put a transaction in a wallet. */
export const placeIn = ({ id, scope }: Wallet): Pick<Transaction, 'walletId' | 'scope'> => ({
  walletId: id,
  scope,
});

export type WalletDetails = Pick<Wallet, 'name' | 'kind' | 'scope'>;

/** It comes last in the order. Returns its id. */
export async function addWallet(db: Db, { name, kind, scope }: WalletDetails): Promise<string> {
  const position = ((await listWallets(db)).at(-1)?.position ?? 0) + 1;
  return addRecord(db, 'wallets', { name, kind, scope, position, archived: false });
}

/** Gives a name as the user sees it. */
export type WalletNamer = (wallet: WalletDetails) => string;

export async function checkNameFree(
  db: Db,
  wallet: WalletDetails & { id?: string },
  nameOf: WalletNamer,
): Promise<void> {
  const keyOf = (any: WalletDetails) => nameKey(nameOf(any));
  const others = (await listWallets(db, wallet.scope)).filter((other) => other.id !== wallet.id);
  const namesake = others.find((other) => keyOf(other) === keyOf(wallet));
  if (namesake) throw new Refusal('wallet.duplicate', { name: nameOf(namesake) }, 'name');
}

/** Adds or changes, and refuses a name that is taken. Returns the id. */
export async function saveWallet(
  db: Db,
  id: string | undefined,
  details: WalletDetails,
  nameOf: WalletNamer,
): Promise<string> {
  await checkNameFree(db, { ...details, id }, nameOf);
  if (!id) return addWallet(db, details);
  await changeRecord(db, 'wallets', id, { name: details.name, kind: details.kind });
  return id;
}

/** Refuses to take away the last wallet that a new record of its scope could go into. */
export async function checkNotLast(db: Db, { id, scope }: Wallet): Promise<void> {
  const others = (await listWallets(db, scope)).filter((other) => other.id !== id && !other.archived);
  if (others.length === 0) throw new Refusal('wallet.lastOne');
}

/** An archived wallet is no longer offered. Its records, and its money, still count. */
export async function archiveWallet(db: Db, id: string, archived: boolean): Promise<void> {
  if (archived) await checkNotLast(db, await liveWallet(db, id));
  await changeRecord(db, 'wallets', id, { archived });
}

export async function reorderWallets(db: Db, ids: string[]): Promise<void> {
  for (const [position, id] of ids.entries()) await changeRecord(db, 'wallets', id, { position });
}

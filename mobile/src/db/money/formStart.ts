import type { Scope, Transaction } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getRecord } from '#/db/records';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import { getCashTrade } from '#/db/shop/lines/forCash';
import { refundedExpense } from './refunds';
import { getTransfer } from './transfers';
import { liveWallet, walletsWithBalances, type WalletWithBalances } from './wallets';

/** What was last saved by hand on this device. Imports and repeats say nothing about the next entry. */
interface LastUsed {
  lastWallets: Partial<Record<Scope, string>>;
  lastCurrencies: Record<string, string>;
}

type Use = Pick<Transaction, 'walletId' | 'currency'>;

export async function rememberCurrency(db: Db, { walletId, currency }: Use): Promise<void> {
  const { lastCurrencies } = await readDeviceValues<LastUsed>(db);
  await writeDeviceValues(db, { lastCurrencies: { ...lastCurrencies, [walletId]: currency } });
}

export async function rememberWallet(db: Db, use: Use): Promise<void> {
  const { lastWallets } = await readDeviceValues<LastUsed>(db);
  const { id, scope } = await liveWallet(db, use.walletId);
  await writeDeviceValues(db, { lastWallets: { ...lastWallets, [scope]: id } });
  await rememberCurrency(db, use);
}

export type OfferedWallet = WalletWithBalances & {
  /** The last one used in it, else the only one that it holds. */
  currency: string | undefined;
  /** Whether it is its scope's last used. */
  isLast: boolean;
};

export async function offeredWallets(db: Db): Promise<OfferedWallet[]> {
  const { lastWallets, lastCurrencies } = await readDeviceValues<LastUsed>(db);
  return (await walletsWithBalances(db)).map((wallet) => ({
    ...wallet,
    currency:
      lastCurrencies?.[wallet.id] ??
      (wallet.balances.length === 1 ? wallet.balances[0]!.currency : undefined),
    isLast: lastWallets?.[wallet.scope] === wallet.id,
  }));
}

/** All that a form starts from, to add a record or to edit the one with that id. */
export async function formStart(db: Db, id: string | undefined) {
  const stored = id ? await getRecord(db, 'transactions', id) : null;
  const isTransfer = stored?.mark === 'transfer' || stored?.mark === 'fee';
  const trade = stored && (await getCashTrade(db, stored.id));
  return {
    wallets: await offeredWallets(db),
    stored,
    transfer: isTransfer ? await getTransfer(db, stored.linkId!) : null,
    /** Of a cash sale or a purchase that has lines. */
    trade: trade?.lines.length ? trade : null,
    /** Of an expense, and of a refund its expense. */
    refunded: stored && !isTransfer ? await refundedExpense(db, stored.linkId ?? stored.id) : null,
  };
}

export type FormStart = Awaited<ReturnType<typeof formStart>>;

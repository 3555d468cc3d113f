import type { Wallet } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { offeredWallets, rememberCurrency, type OfferedWallet } from '#/db/money/formStart';
import { addOpening, type Holding } from '#/db/money/save';
import { addWallet, listWallets } from '#/db/money/wallets';
import { select } from '#/db/select';
import type { Day } from '#/lib/time/days';

/** `since` is the day of its opening balance, which already holds whatever was paid before. */
export type ShopWallet = OfferedWallet & { since: Day | null };

/** In the user's order, archived ones too. */
export async function shopWallets(db: Db): Promise<ShopWallet[]> {
  const starts = await select<Pick<ShopWallet, 'id' | 'since'>>(
    db,
    { id: 'id', since: '(SELECT min(date) FROM wallet_days WHERE walletId = id AND opening <> 0)' },
    sql`wallets WHERE scope = 'business'`,
  );
  return (await offeredWallets(db))
    .filter(({ scope }) => scope === 'business')
    .map((wallet) => ({
      ...wallet,
      since: starts.find(({ id }) => id === wallet.id)!.since,
    }));
}

/** The wallet that money paid on a day moves unless she says otherwise: the first in use, if it was there by then. */
export function usualWallet(wallets: ShopWallet[], day: Day): Wallet['id'] | null {
  const first = wallets.find(({ archived }) => !archived);
  return first && (first.since ?? day) <= day ? first.id : null;
}

/** The shop's first wallet, from what is in the cash box now. Returns its id. */
export async function startCashBox(db: Db, held: Omit<Holding, 'walletId'>): Promise<string> {
  const [stored] = await listWallets(db, 'business');
  if (stored) return stored.id;
  const walletId = await addWallet(db, { name: null, kind: 'cash', scope: 'business' });
  await addOpening(db, { ...held, walletId });
  await rememberCurrency(db, { walletId, currency: held.currency });
  return walletId;
}

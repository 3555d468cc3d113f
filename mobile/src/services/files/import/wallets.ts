import { MAX_LENGTH, type Wallet } from '@ledger/shared';
import type { Db } from '#/db/book';
import { listWallets } from '#/db/money/wallets';
import { newRecord } from '#/db/records';
import type { Locale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { remembered } from '#/lib/files/import/readings';
import { readName, Refusal } from '#/lib/refusal';
import { nameKey } from '#/lib/text/namesakes';
import type { ImportFile } from './file';

/** More than this means that the wrong column was chosen. */
const MOST_NEW = 100;

/** The name of the wallet that a file gets when she wants a new one. */
export function newWalletName({ opening }: ImportFile, { t }: Locale): string {
  const name = readName(opening.picked.name.replace(/\.\w+$/, '').slice(0, MAX_LENGTH.name), MAX_LENGTH.name);
  return name instanceof Refusal ? t('wallet.bank') : name;
}

/** Gives the wallet of each name in a file, which is the chosen one for none. What the book lacks is made, not stored. */
export async function walletResolver(db: Db, file: ImportFile, locale: Locale) {
  const stored = await listWallets(db);
  const keyOf = (wallet: Pick<Wallet, 'name' | 'kind' | 'scope'>) =>
    `${wallet.scope} ${nameKey(walletName(locale, wallet))}`;
  const known = new Map(stored.map((wallet) => [keyOf(wallet), wallet]));
  const made: Wallet[] = [];
  const { walletCalled } = file.vocabulary;

  function find(name: string): Wallet | undefined {
    const { isPlain, ...called } = walletCalled(name);
    const asHere = isPlain ? known.get(keyOf({ ...called, name: null })) : undefined;
    const ofShop = file.isOwn ? undefined : known.get(keyOf({ ...called, scope: 'business' }));
    return known.get(keyOf(called)) ?? asHere ?? ofShop;
  }

  function make(name: string): Wallet {
    const position = (stored.at(-1)?.position ?? 0) + made.length + 1;
    const wallet = newRecord('wallets', { ...walletCalled(name), position, archived: false });
    if (made.push(wallet) > MOST_NEW) throw new Refusal('import.tooManyWallets', { most: MOST_NEW });
    known.set(keyOf(wallet), wallet);
    return wallet;
  }

  const walletOf = remembered((written): Wallet => {
    const name = written || newWalletName(file, locale);
    return (
      (written ? undefined : stored.find(({ id }) => id === file.answers.walletId)) ??
      find(name) ??
      make(name)
    );
  });
  return { walletOf, made, has: (name: string) => !!name && !!find(name) };
}

export type Wallets = Awaited<ReturnType<typeof walletResolver>>;

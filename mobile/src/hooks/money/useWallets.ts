import type { Wallet } from '@ledger/shared';
import { useMemo } from 'react';
import { listWallets } from '#/db/money/wallets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { walletNames } from '#/i18n/names/wallets';

export interface Wallets {
  /** Of both scopes, in the user's order, each with its `name` as shown. */
  all: (Wallet & { name: string })[];
  nameOf: (id: string) => string;
  /** Whether the wallet has company in its scope. A lone wallet is never named. */
  isOneOfSeveral: (id: string) => boolean;
}

/** Undefined while they load. */
export function useWallets(): Wallets | undefined {
  const locale = useLocale();
  const stored = useRead(listWallets);
  return useMemo(() => {
    if (!stored) return undefined;
    const names = walletNames(locale, stored);
    const nameOf = (id: string) => names.get(id) ?? '';
    const scopeOf = (id: string) => stored.find((wallet) => wallet.id === id)?.scope;
    return {
      all: stored.map((wallet) => ({ ...wallet, name: nameOf(wallet.id) })),
      nameOf,
      isOneOfSeveral: (id) => stored.some((other) => other.id !== id && other.scope === scopeOf(id)),
    };
  }, [stored, locale]);
}

import { useRef, useState } from 'react';
import type { OfferedWallet } from '#/db/money/formStart';
import type { Form } from '#/kit/forms/form';
import { useSettings } from '#/stores/settings';
import { usualTarget, type Values } from './values';

/** Which wallets the form offers, and what follows from a choice. A currency that is `settled` stays as it is. */
export function useWalletChoice(form: Form<Values>, wallets: OfferedWallet[], settled: boolean) {
  const { defaultCurrency } = useSettings();
  const { mode, walletId, to } = form.values;
  const [first] = useState([walletId, to]);
  const currencySettled = useRef(settled);
  const walletOf = (id: string) => wallets.find((wallet) => wallet.id === id)!;
  const { scope } = walletOf(walletId);

  function setWallet(id: string) {
    const wallet = walletOf(id);
    form.set({
      walletId: id,
      ...(!currencySettled.current && { currency: wallet.currency ?? defaultCurrency }),
      ...(id === to && { to: usualTarget(wallets, wallet).id }),
    });
  }

  function setCurrency(currency: string) {
    currencySettled.current = true;
    form.set({ currency });
  }

  // Only a transfer crosses between her own money and the shop's.
  const offered = wallets.filter(
    (wallet) =>
      (!wallet.archived || first.includes(wallet.id)) && (mode === 'transfer' || wallet.scope === scope),
  );
  return { offered, scope, setWallet, setCurrency };
}

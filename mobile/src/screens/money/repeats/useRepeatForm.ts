import { useCallback } from 'react';
import type { Db } from '#/db/book';
import { repeatStart, type RepeatStart } from '#/db/money/repeats/start';
import { useForm } from '#/hooks/useForm';
import { useStored } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { today } from '#/lib/time/clock';
import { useWalletChoice } from '#/screens/money/transactions/useWalletChoice';
import { readBooking, startValues, type Values } from '#/screens/money/transactions/values';
import { useSettings } from '#/stores/settings';

/** Read once, so that a save never changes the form. Undefined while it loads. */
export function useRepeatStart({ id, like }: { id?: string; like?: string } = {}) {
  return useStored(
    useCallback((db: Db) => repeatStart(db, { id, like }, today()), [id, like]),
    id ?? like ?? 'new',
  );
}

/** The transaction form's values, filled from a repeat, with `changes` on top. */
export function useRepeatForm({ wallets, booking }: RepeatStart, changes: Partial<Values>) {
  const locale = useLocale();
  const stored = booking && 'transaction' in booking ? booking.transaction : null;
  const transfer = booking && 'transfer' in booking ? booking.transfer : null;
  const first = {
    ...startValues({ wallets, stored, transfer }, {}, locale, useSettings().defaultCurrency),
    ...changes,
  };
  const form = useForm(first);
  const choice = useWalletChoice(form, wallets, Boolean(booking));
  return { form, choice, read: () => readBooking(form.values, false, wallets, locale.numberStyle) };
}

import { MAX_LENGTH, type TransactionType } from '@ledger/shared';
import type { Db } from '#/db/book';
import { storeBooking, type Booking } from '#/db/money/booking';
import { rememberWallet, type OfferedWallet } from '#/db/money/formStart';
import { addWithRepeat, type Plan } from '#/db/money/repeats/save';
import type { TransactionInput } from '#/db/money/save';
import type { Transfer } from '#/db/money/transfers';
import type { Routes } from '#/hooks/routes';
import type { Locale } from '#/i18n';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { planValues } from '#/screens/money/repeats/plan';

export type Preset = NonNullable<Routes['TransactionForm']>;
export type Mode = TransactionType | 'transfer';

/** A wallet in use to start with: the last used of its scope, else the first. */
function usualWallet(wallets: OfferedWallet[]): OfferedWallet {
  const inUse = wallets.filter(({ scope, archived }) => scope === 'personal' && !archived);
  return inUse.find(({ isLast }) => isLast) ?? inUse[0]!;
}

/** Where a transfer from `from` goes unless she says otherwise. With no other wallet, it is an exchange. */
export function usualTarget(wallets: OfferedWallet[], from: OfferedWallet): OfferedWallet {
  const others = wallets.filter(({ id, archived }) => id !== from.id && !archived);
  return others.find(({ scope }) => scope === from.scope) ?? others[0] ?? from;
}

interface Start {
  wallets: OfferedWallet[];
  stored: TransactionInput | null;
  transfer: Transfer | null;
}

export function startValues(
  { wallets, stored, transfer }: Start,
  preset: Preset,
  locale: Locale,
  defaultCurrency: string,
) {
  const { amountText } = locale;
  const side = transfer?.from ?? stored;
  const wallet = wallets.find(({ id }) => id === (side?.walletId ?? preset.walletId)) ?? usualWallet(wallets);
  const walletCurrency = wallets.length > 1 ? wallet.currency : undefined;
  const newMode = preset.transfer ? 'transfer' : preset.opening ? 'income' : (preset.type ?? 'expense');
  const exchange = transfer && transfer.to.currency !== transfer.from.currency ? transfer.to : null;
  return {
    mode: (transfer ? 'transfer' : (stored?.type ?? newMode)) as Mode,
    amount: side ? amountText(side.amount) : '',
    currency: side?.currency ?? preset.currency ?? walletCurrency ?? defaultCurrency,
    walletId: wallet.id,
    // Each type keeps its own, so that a look at the other loses nothing.
    expenseCategory: stored?.type === 'expense' ? stored.categoryId : null,
    incomeCategory: stored?.type === 'income' ? stored.categoryId : null,
    projectId: stored?.projectId ?? preset.projectId ?? null,
    to: transfer?.to.walletId ?? preset.toWalletId ?? usualTarget(wallets, wallet).id,
    /** Null until she chooses one: see `arrivingCurrency`. */
    toCurrency: exchange?.currency ?? null,
    toAmount: exchange ? amountText(exchange.amount) : '',
    fee: transfer?.fee ? amountText(transfer.fee) : '',
    date: (transfer ?? stored)?.date ?? preset.date ?? today(),
    note: (transfer ?? stored)?.note ?? '',
    ...planValues(locale),
  };
}

export type Values = ReturnType<typeof startValues>;

/** What "Save and add another" empties. */
export const NEXT_ENTRY = {
  amount: '',
  expenseCategory: null,
  incomeCategory: null,
  toAmount: '',
  fee: '',
  note: '',
  unit: null,
};

/** Money arrives in the currency that it left in, unless the wallet has only ever held another. */
export function arrivingCurrency({ to, toCurrency, currency }: Values, wallets: OfferedWallet[]): string {
  const target = wallets.find(({ id }) => id === to);
  const holdsIt = target?.balances.some((held) => held.currency === currency);
  return toCurrency ?? (holdsIt ? currency : (target?.currency ?? currency));
}

/** Throws the refusal of the first field that cannot be read. */
export function readBooking(
  values: Values,
  opening: boolean,
  wallets: OfferedWallet[],
  style: NumberStyle,
): Booking {
  const { mode, walletId, currency, projectId, date } = values;
  const from = { walletId, currency, amount: accepted('amount', readAmount(values.amount, style, currency)) };
  const note = accepted('note', readText(values.note, MAX_LENGTH.note));
  if (mode !== 'transfer')
    return {
      transaction: {
        ...from,
        type: mode,
        categoryId: values[`${mode}Category`],
        projectId,
        date,
        note,
        opening,
      },
    };

  const arriving = arrivingCurrency(values, wallets);
  const amount =
    arriving === currency ? from.amount : accepted('toAmount', readAmount(values.toAmount, style, arriving));
  const fee = accepted('fee', readOptionalAmount(values.fee, style, currency));
  return { transfer: { from, to: { walletId: values.to, currency: arriving, amount }, fee, date, note } };
}

/** The wallet, amount and currency that a booking was typed with. */
export const mainSide = (booking: Booking) =>
  'transfer' in booking ? booking.transfer.from : booking.transaction;

export async function saveBooking(
  db: Db,
  id: string | undefined,
  booking: Booking,
  plan: Plan | null,
): Promise<void> {
  if (plan) await addWithRepeat(db, booking, plan, today());
  else await storeBooking(db, id, booking);
  if (!id) await rememberWallet(db, mainSide(booking));
}

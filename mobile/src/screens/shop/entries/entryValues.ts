import { MAX_LENGTH, type LedgerEntry } from '@ledger/shared';
import { usualWallet, type ShopWallet } from '#/db/shop/cash/wallets';
import type { EntryDraft } from '#/db/shop/saveEntry';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readText, Refusal } from '#/lib/refusal';
import { TRADE } from '#/lib/shop/figures';

/** What the entry form holds. A field that the chosen kind hides keeps its value, and is not saved. */
export interface EntryValues extends Pick<
  LedgerEntry,
  'kind' | 'mark' | 'date' | 'promisedDate' | 'description' | 'saleId'
> {
  customerId: string | null;
  amount: string;
  paidNow: string;
  /** Of the payment, or of what is paid now. Undefined until she picks one, which means the usual wallet. */
  walletId?: string | null;
}

/** The wallet that the form shows, and saves. */
export const chosenWallet = ({ walletId, date }: EntryValues, wallets: ShopWallet[]): string | null =>
  walletId === undefined ? usualWallet(wallets, date) : walletId;

function readAmounts({ kind, mark, ...values }: EntryValues, style: NumberStyle, currency: string) {
  const amount = accepted('amount', readAmount(values.amount, style, currency));
  const mayBePaid = kind === 'credit' && mark !== 'opening';
  const paid = mayBePaid && accepted('paidNow', readOptionalAmount(values.paidNow, style, currency));
  return {
    kind,
    mark: mayBePaid ? null : mark,
    amount,
    paidNow: paid ? { amount: paid, walletId: values.walletId } : null,
  };
}

/** What an entry adds to the balance, with the part of it that was paid on the spot. */
export const netEffect = (entry: Pick<EntryDraft, 'kind' | 'mark' | 'amount' | 'paidNow'>): number =>
  TRADE.effectOf(entry) - (entry.paidNow?.amount ?? 0);

/** Null while an amount cannot be read. */
export function typedEffect(values: EntryValues, style: NumberStyle, currency: string): number | null {
  try {
    return netEffect(readAmounts(values, style, currency));
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Throws the refusal of the first field that cannot be read. */
export function readEntry(
  values: EntryValues,
  style: NumberStyle,
  customer: { id: string; currency: string },
): EntryDraft {
  return {
    ...readAmounts(values, style, customer.currency),
    customerId: customer.id,
    date: values.date,
    saleId: values.saleId,
    walletId: values.walletId ?? null,
    promisedDate: values.kind === 'credit' ? values.promisedDate : null,
    description: accepted('description', readText(values.description, MAX_LENGTH.note)),
  };
}

import { MAX_LENGTH, type LedgerEntry } from '@ledger/shared';
import { usualWallet, type ShopWallet } from '#/db/shop/cash/wallets';
import { holdsLines } from '#/db/shop/lines/onCredit';
import { isSale } from '#/db/shop/sales';
import type { EntryDraft } from '#/db/shop/saveEntry';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readText, unlessRefused } from '#/lib/refusal';
import { TRADE } from '#/lib/shop/figures';
import { linesTotal } from '#/lib/shop/lines';
import { readItems, type ItemValues } from '#/screens/shop/lines/typedItems';

/** What the entry form holds. A field that the chosen kind hides keeps its value, and is not saved. */
export interface EntryValues
  extends
    ItemValues,
    Pick<LedgerEntry, 'kind' | 'mark' | 'date' | 'promisedDate' | 'description' | 'saleId'> {
  customerId: string | null;
  amount: string;
  paidNow: string;
  /** Of the payment, or of what is paid now. Undefined until she picks one, which means the usual wallet. */
  walletId?: string | null;
}

/** The wallet that the form shows, and saves. */
export const chosenWallet = ({ walletId, date }: EntryValues, wallets: ShopWallet[]): string | null =>
  walletId === undefined ? usualWallet(wallets, date) : walletId;

/** A sale has no mark, though the form remembers the one that it had as a payment. */
export const typedKind = ({ kind, mark }: EntryValues) => ({
  kind,
  mark: kind === 'credit' && mark !== 'opening' ? null : mark,
});

function readAmounts(values: EntryValues, style: NumberStyle, currency: string) {
  const entry = typedKind(values);
  const typed = {
    lines: holdsLines(entry) ? values.lines : [],
    discount: isSale(entry) ? values.discount : '',
  };
  const { lines, discount } = readItems(typed, style, currency);
  const amount =
    lines.length > 0 ? linesTotal(lines) : accepted('amount', readAmount(values.amount, style, currency));
  const paid = isSale(entry) && accepted('paidNow', readOptionalAmount(values.paidNow, style, currency));
  return {
    ...entry,
    amount,
    lines,
    discount: discount ? { amount: discount } : null,
    paidNow: paid ? { amount: paid, walletId: values.walletId } : null,
  };
}

/** What an entry adds to the balance, after its discount and the part of it that was paid on the spot. */
export const netEffect = (
  entry: Pick<EntryDraft, 'kind' | 'mark' | 'amount' | 'discount' | 'paidNow'>,
): number => TRADE.effectOf(entry) - (entry.discount?.amount ?? 0) - (entry.paidNow?.amount ?? 0);

/** Null while an amount cannot be read. */
export const typedEffect = (values: EntryValues, style: NumberStyle, currency: string): number | null =>
  unlessRefused(() => netEffect(readAmounts(values, style, currency)));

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

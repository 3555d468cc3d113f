import { MAX_LENGTH, type LedgerEntry } from '@ledger/shared';
import { usualWallet, type ShopWallet } from '#/db/shop/cash/wallets';
import { holdsLines } from '#/db/shop/lines/onCredit';
import { isSale, type WholeEntry } from '#/db/shop/sales';
import type { EntryDraft } from '#/db/shop/saveEntry';
import type { Routes } from '#/hooks/routes';
import type { Locale } from '#/i18n';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readText, unlessRefused } from '#/lib/refusal';
import { TRADE } from '#/lib/shop/figures';
import { linesTotal } from '#/lib/shop/lines';
import { today } from '#/lib/time/clock';
import { priceReturn, type ReturnedSale } from '#/lib/shop/returns';
import { readItems, typedItems, type ItemValues } from '#/screens/shop/lines/typedItems';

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

/** The stored entry as it would be typed, or a new one with what its route gives. */
export const startValues = (
  locale: Locale,
  stored: WholeEntry | null,
  preset: NonNullable<Routes['EntryForm']>,
): EntryValues => ({
  customerId: stored?.customerId ?? preset.customerId ?? null,
  kind: stored?.kind ?? preset.kind ?? 'credit',
  mark: stored?.mark ?? null,
  amount: stored ? locale.amountText(stored.amount) : '',
  paidNow: stored?.paidNow ? locale.amountText(stored.paidNow.amount) : '',
  saleId: stored?.saleId ?? null,
  walletId: (stored?.kind === 'payment' && !stored.mark ? stored : stored?.paidNow)?.walletId,
  date: stored?.date ?? preset.date ?? today(),
  promisedDate: stored?.promisedDate ?? null,
  description: stored?.words ?? '',
  ...typedItems(locale, stored && { lines: stored.lines, discount: stored.discount?.amount ?? null }),
});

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

/** Null while an amount cannot be read. `sale` is that of a return, and `id` that of a stored one. */
export const typedEffect = (
  values: EntryValues,
  style: NumberStyle,
  currency: string,
  { sale, id }: { sale: ReturnedSale | null; id?: string },
): number | null =>
  unlessRefused(() => {
    const entry = readAmounts(values, style, currency);
    if (!sale) return netEffect(entry);
    const { credit, toOthers } = priceReturn(sale, { ...entry, id });
    return -credit - toOthers;
  });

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

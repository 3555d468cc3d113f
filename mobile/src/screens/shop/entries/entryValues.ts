import { MAX_LENGTH, type LedgerEntry } from '@ledger/shared';
import type { EntryDraft } from '#/db/shop/entries';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readText, Refusal } from '#/lib/refusal';
import { effectOf } from '#/lib/shop/dues';

/** What the entry form holds. A field that the chosen kind hides keeps its value, and is not saved. */
export interface EntryValues extends Pick<
  LedgerEntry,
  'kind' | 'mark' | 'date' | 'promisedDate' | 'description'
> {
  customerId: string | null;
  amount: string;
  paidNow: string;
}

type Figures = Pick<EntryDraft, 'kind' | 'amount'>;

/** The entry itself and, for a sale that was partly paid on the spot, its payment. */
function readAmounts(
  { kind, ...values }: EntryValues,
  style: NumberStyle,
  currency: string,
): [Figures, ...Figures[]] {
  const amount = accepted('amount', readAmount(values.amount, style, currency));
  const paid = kind === 'credit' && accepted('paidNow', readOptionalAmount(values.paidNow, style, currency));
  if (!paid) return [{ kind, amount }];
  return [
    { kind, amount },
    { kind: 'payment', amount: paid },
  ];
}

/** What saving would add to the balance; null while an amount cannot be read. */
export function typedEffect(values: EntryValues, style: NumberStyle, currency: string): number | null {
  try {
    return readAmounts(values, style, currency).reduce((sum, figures) => sum + effectOf(figures), 0);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Throws the refusal of the first field that cannot be read. */
export function readEntries(
  values: EntryValues,
  style: NumberStyle,
  customer: { id: string; currency: string },
): [EntryDraft, ...EntryDraft[]] {
  const [figures, ...payments] = readAmounts(values, style, customer.currency);
  const plain = {
    customerId: customer.id,
    date: values.date,
    mark: null,
    promisedDate: null,
    description: '',
  };
  const isCredit = values.kind === 'credit';
  return [
    {
      ...plain,
      ...figures,
      mark: isCredit && values.mark !== 'opening' ? null : values.mark,
      promisedDate: isCredit ? values.promisedDate : null,
      description: accepted('description', readText(values.description, MAX_LENGTH.note)),
    },
    ...payments.map((payment) => ({ ...plain, ...payment })),
  ];
}

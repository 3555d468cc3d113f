import type { LedgerEntry, Transaction } from '@ledger/shared';
import type { MessageKey } from '#/i18n/messages';
import type { Scope, Side } from './filter';

interface Declared {
  scopes: Scope[];
  name: MessageKey;
  /** The fields of such a record. */
  when: Partial<Transaction> | Partial<LedgerEntry>;
  /** A record with these fields is not one, after all. */
  unless?: Partial<Transaction>;
  /** The total that it counts in; a `part` is also an income or expense. Each `reduced` kind has a line in a summary. */
  figure: Side | 'reduced' | 'opening' | 'moved' | 'part';
  /** Its rows do not print the name, so a search for a part of it does not find them. */
  unnamed?: true;
}

const entry = (
  name: MessageKey,
  figure: Declared['figure'],
  when: Partial<LedgerEntry>,
  scopes: Scope[] = ['business', 'suppliers'],
): Declared => ({
  scopes,
  name,
  figure,
  when,
});
const transaction = (name: MessageKey, figure: Declared['figure'], when: Partial<Transaction>): Declared => ({
  scopes: ['personal', 'cash'],
  name,
  figure,
  when,
});

const TRANSFER = { mark: 'transfer' } as const;

/** The kinds of row. One line here puts a kind into the Type chip, the search and the summary. */
export const KINDS = {
  income: {
    ...transaction('common.income', 'plus', { type: 'income', opening: false }),
    unless: TRANSFER,
    unnamed: true,
  },
  expense: {
    ...transaction('common.expense', 'minus', { type: 'expense', opening: false }),
    unless: TRANSFER,
    unnamed: true,
  },
  opening: transaction('transaction.opening', 'opening', { opening: true }),
  transfer: transaction('transfer.one', 'moved', TRANSFER),
  fee: transaction('transfer.feeRow', 'part', { mark: 'fee' }),
  refund: transaction('refund.one', 'part', { mark: 'refund' }),
  count: transaction('count.row', 'part', { mark: 'count' }),

  sale: entry('ledger.creditSale', 'plus', { kind: 'credit', mark: null }, ['business']),
  payment: entry('ledger.payment', 'minus', { kind: 'payment', mark: null }, ['business']),
  purchase: entry('suppliers.bought', 'plus', { kind: 'credit', mark: null }, ['suppliers']),
  paid: entry('suppliers.paid', 'minus', { kind: 'payment', mark: null }, ['suppliers']),
  discount: entry('ledger.discount', 'reduced', { kind: 'payment', mark: 'discount' }),
  return: entry('ledger.return', 'reduced', { kind: 'payment', mark: 'return' }),
  writeOff: entry('ledger.writeOff', 'reduced', { kind: 'payment', mark: 'writeOff' }),
  openingDue: entry('ledger.openingDue', 'opening', { kind: 'credit', mark: 'opening' }),
  openingAdvance: entry('ledger.openingAdvance', 'opening', { kind: 'payment', mark: 'opening' }),
} satisfies Record<string, Declared>;
export type Kind = keyof typeof KINDS;

/** A book's kinds, or those of them that count in one figure. */
export const kindsOf = (scope: Scope, figure?: Declared['figure']): Kind[] =>
  (Object.keys(KINDS) as Kind[]).filter(
    (kind) => KINDS[kind].scopes.includes(scope) && KINDS[kind].figure === (figure ?? KINDS[kind].figure),
  );

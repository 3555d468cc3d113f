import type { LedgerEntry, Transaction } from '@ledger/shared';
import { among, clause, raw, type Clause } from '#/db/clause';
import { LISTED_COLUMNS } from '#/db/migrations/006-lookups';
import type { ListedTransaction } from '#/db/money/transactions';
import {
  OPENING,
  UNCATEGORIZED,
  type Scope,
  type HistoryFilter,
  type SearchWord,
  type Side,
} from '#/lib/history/filter';

export type FoundTransaction = ListedTransaction & Pick<Transaction, 'projectId'>;
export type FoundEntry = Omit<LedgerEntry, 'createdAt' | 'updatedAt' | 'deleted'> & {
  seq: number;
  customerName: string;
  currency: string;
};
export interface RowOf {
  personal: FoundTransaction;
  business: FoundEntry;
}

/** All that differs between the two books, as SQL. The searched table is always `row`. */
export interface Source<Row> {
  table: string;
  /** Left to choose, SQLite takes an index that has to sort every match. */
  index: (filter: HistoryFilter) => string;
  columns: string;
  toRow: (values: never) => Row;
  currency: string;
  inCurrency: (currency: string) => Clause;
  group: string;
  inGroups: (ids: string[]) => Clause;
  sides: Record<Side, string>;
  /** Where a word is looked for beside the row's own text. */
  named: (word: SearchWord) => Clause | undefined;
  /** `plus`, `minus`, `reduced` and `opening`, summed over records and over kept totals. */
  sums: string;
  keptSums: string;
  /** The tables of kept totals. */
  kept: { day: string; month: string; group?: string };
}

/** The values of a row's fields, in the order given. */
type Values<Row, Fields extends (keyof Row)[]> = { [Index in keyof Fields]: Row[Fields[Index]] };
type Shared = ['seq', 'id', 'date', 'amount', 'currency'];

/** Spelt as in the index `transactions_by_category`, or SQLite would not use it. */
const shownAs = (ids: string[]) =>
  clause`${raw(`coalesce(categoryId, iif(opening, '${OPENING}', ''))`)} IN ${among(ids)}`;

const personal: Source<FoundTransaction> = {
  table: 'transactions',
  // One index holds all that a list shows; a search reads the narrower one, with the folded notes.
  index: ({ projectId, terms }) =>
    `transactions_by_${projectId ? 'project' : terms?.length ? 'date_folded' : 'date'}`,
  columns: LISTED_COLUMNS,
  toRow: (
    row: Values<FoundTransaction, [...Shared, 'type', 'categoryId', 'projectId', 'note', 'opening']>,
  ) => ({
    seq: row[0],
    id: row[1],
    date: row[2],
    amount: row[3],
    currency: row[4],
    type: row[5],
    categoryId: row[6],
    projectId: row[7],
    note: row[8],
    opening: Boolean(row[9]),
  }),
  currency: 'currency',
  inCurrency: (currency) => clause`currency = ${currency}`,
  group: "coalesce(categoryId, '')",
  inGroups: (ids) => shownAs(ids.includes(UNCATEGORIZED) ? [...ids, OPENING] : ids),
  sides: { plus: "type = 'income'", minus: "type = 'expense'" },
  named: ({ categoryIds }) => (categoryIds?.length ? shownAs(categoryIds) : undefined),
  sums: `sum(iif(type = 'income' AND NOT opening, amount, 0)), sum(iif(type = 'expense' AND NOT opening, amount, 0)),
    0, sum(iif(opening, iif(type = 'income', amount, -amount), 0))`,
  keptSums: 'sum(income), sum(expense), 0, sum(opening)',
  kept: { day: 'day_totals', month: 'month_totals', group: 'category_totals' },
};

const ofCustomer = (column: string) => `(SELECT ${column} FROM customers WHERE id = row.customerId)`;

const business: Source<FoundEntry> = {
  table: 'ledger_entries',
  index: () => 'ledger_entries_by_date',
  columns: `seq, id, date, amount, ${ofCustomer('currency')}, kind, mark, customerId, ${ofCustomer('name')},
    description, promisedDate`,
  toRow: (
    row: Values<
      FoundEntry,
      [...Shared, 'kind', 'mark', 'customerId', 'customerName', 'description', 'promisedDate']
    >,
  ) => ({
    seq: row[0],
    id: row[1],
    date: row[2],
    amount: row[3],
    currency: row[4],
    kind: row[5],
    mark: row[6],
    customerId: row[7],
    customerName: row[8],
    description: row[9],
    promisedDate: row[10],
  }),
  currency: '(SELECT currency FROM customers INDEXED BY customers_by_id WHERE id = row.customerId)',
  inCurrency: (currency) => clause`customerId IN (SELECT id FROM customers WHERE currency = ${currency})`,
  group: 'customerId',
  inGroups: (ids) => clause`customerId IN ${among(ids)}`,
  sides: { plus: "kind = 'credit'", minus: "kind = 'payment'" },
  named: ({ text }) => clause`customerId IN (SELECT id FROM customers WHERE instr(fold, ${text}))`,
  sums: `sum(iif(kind = 'credit' AND mark IS NOT 'opening', amount, 0)),
    sum(iif(kind = 'payment' AND mark IS NULL, amount, 0)), sum(iif(kind = 'payment' AND mark <> 'opening', amount, 0)),
    sum(iif(mark = 'opening', iif(kind = 'credit', amount, -amount), 0))`,
  keptSums: 'sum(sold), sum(collected), sum(reduced), sum(openingDue - openingAdvance)',
  kept: { day: 'ledger_day_totals', month: 'ledger_month_totals' },
};

export const SOURCES: { [Name in Scope]: Source<RowOf[Name]> } = { personal, business };

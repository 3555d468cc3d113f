import type { LedgerEntry, Party } from '@ledger/shared';
import { or, sql, type SQL } from 'drizzle-orm';
import { keptSumsOf, sumsOf } from '#/db/derived/figures';
import { LISTED_FIELDS, type ListedTransaction } from '#/db/money/transactions';
import { isAmong } from '#/db/schema/columns';
import { columns, type Fields } from '#/db/select';
import { UNCATEGORIZED, type HistoryFilter, type Scope, type SearchWord } from '#/lib/history/filter';
import type { Totals } from '#/lib/history/totals';
import { MONEY, type MoneyFigure } from '#/lib/money/figures';
import { TRADE, type TradeFigure } from '#/lib/shop/figures';
import { isOfParty } from './parties';

export type FoundTransaction = ListedTransaction;
export type FoundEntry = Omit<
  LedgerEntry,
  'createdAt' | 'updatedAt' | 'deleted' | 'saleId' | 'number' | 'walletId'
> & {
  seq: number;
  party: Party;
  customerName: string;
  currency: string;
};
export interface RowOf {
  personal: FoundTransaction;
  cash: FoundTransaction;
  business: FoundEntry;
  suppliers: FoundEntry;
}

type Sums = Fields<Omit<Totals, 'currency' | 'count'>>;

/** All that differs between the scopes, as SQL. The searched table is always `row`. */
export interface Source<Row> {
  table: string;
  /** What its index and its kept totals begin with. */
  within: string;
  /** Which of the table's rows are the book's, where not all are. It is tested last. */
  only?: SQL;
  /** Left to choose, SQLite takes an index that has to sort every match. */
  index: (filter: HistoryFilter) => string;
  hasTransfers?: true;
  fields: Fields<Row>;
  currency: string;
  inCurrency: (currency: string) => SQL;
  group: string;
  inGroups: (ids: string[]) => SQL;
  /** Where a word is looked for beside the row's own text. */
  named: (word: SearchWord) => SQL | undefined;
  /** Over records, and over kept totals. */
  sums: Sums;
  keptSums: Sums;
  /** The tables of kept totals. */
  kept: { day: string; month: string; group?: string };
}

const CATEGORY = `coalesce(categoryId, '${UNCATEGORIZED}')`;
/** Only a plain income or expense is ever called "Uncategorized". */
const SHOWN_CATEGORY = `iif(opening, NULL, iif(mark IS NULL, ${CATEGORY}, categoryId))`;

/** The first test is made once, and spares fetching every transaction for a category that has none. */
const inCategories = (ids: string[]) =>
  sql`(EXISTS (SELECT 1 FROM category_totals WHERE ${isAmong(sql`categoryId`, ids)})
    AND ${isAmong(sql.raw(SHOWN_CATEGORY), ids)})`;

const moneySums = ({ income, expense, opening, moved }: Record<MoneyFigure, string>): Sums => ({
  plus: income,
  minus: expense,
  reduced: '0',
  opening,
  moved,
});

const personal: Source<FoundTransaction> = {
  table: 'transactions',
  within: "scope = 'personal'",
  index: ({ projectId, walletId }) =>
    `transactions_by_${projectId ? 'project' : walletId ? 'wallet' : 'date'}`,
  hasTransfers: true,
  fields: LISTED_FIELDS,
  currency: 'currency',
  inCurrency: (currency) => sql`currency = ${currency}`,
  group: CATEGORY,
  inGroups: (ids) => sql`(mark IS NOT 'transfer' AND ${isAmong(sql.raw(CATEGORY), ids)})`,
  named: ({ categoryIds = [], walletIds = [] }) =>
    or(
      categoryIds.length > 0 ? inCategories(categoryIds) : undefined,
      walletIds.length > 0 ? isAmong(sql`walletId`, walletIds) : undefined,
    ),
  sums: moneySums(sumsOf(MONEY)),
  keptSums: moneySums(keptSumsOf(MONEY)),
  kept: { day: 'day_totals', month: 'month_totals', group: 'category_totals' },
};

const tradeSums = (trade: Record<TradeFigure, string>): Sums => ({
  plus: trade.sold,
  minus: trade.collected,
  reduced: `${trade.discounts} + ${trade.returns} + ${trade.writeOffs}`,
  opening: `${trade.openingDue} - ${trade.openingAdvance}`,
  moved: '0',
});

const CUSTOMER_CURRENCY =
  '(SELECT currency FROM customers INDEXED BY customers_by_id WHERE id = row.customerId)';

const SUPPLIERS = "(SELECT id FROM customers WHERE party = 'supplier' AND deleted = 0)";
const ONLY: Record<Party, string> = {
  customer: `customerId NOT IN ${SUPPLIERS}`,
  supplier: `EXISTS ${SUPPLIERS} AND customerId IN ${SUPPLIERS}`,
};

const theirs = (totals: string, party: Party) => `(SELECT * FROM ${totals} WHERE party = '${party}')`;

const entriesOf = (party: Party): Source<FoundEntry> => ({
  table: 'ledger_entries',
  within: 'TRUE',
  only: sql.raw(ONLY[party]),
  index: () => 'ledger_entries_by_date',
  fields: {
    ...columns('seq', 'id', 'date', 'amount', 'kind', 'mark', 'customerId', 'description', 'promisedDate'),
    currency: CUSTOMER_CURRENCY,
    party: `'${party}'`,
    customerName: '(SELECT name FROM customers WHERE id = row.customerId)',
  },
  currency: CUSTOMER_CURRENCY,
  inCurrency: (currency) => sql`customerId IN (SELECT id FROM customers WHERE currency = ${currency})`,
  group: 'customerId',
  inGroups: (ids) => isAmong(sql`customerId`, ids),
  named: isOfParty,
  sums: tradeSums(sumsOf(TRADE)),
  keptSums: tradeSums(keptSumsOf(TRADE)),
  kept: { day: theirs('ledger_day_totals', party), month: theirs('ledger_month_totals', party) },
});

export const SOURCES: { [Name in Scope]: Source<RowOf[Name]> } = {
  personal,
  cash: { ...personal, within: "scope = 'business'" },
  business: entriesOf('customer'),
  suppliers: entriesOf('supplier'),
};

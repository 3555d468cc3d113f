import { sql } from 'drizzle-orm';
import { MONEY } from '#/lib/money/figures';
import { LIVE, MONTH, type Derived } from './declaration';
import { sharesOf } from './figures';

const shares = sharesOf(MONEY);
const totals = { source: 'transactions', where: LIVE, sums: shares };
const currency = 'row.currency';
const scope = 'row.scope';

/** A whole id would be most of an index's size. Its end is random, so it tells nearly all apart. */
const endOf = (column: string) => `substr(${column}, -4)`;

/** `column = id`, in the form that an index on the id's end can look up. */
const holds = (column: string) => (id: string) =>
  sql`${sql.raw(endOf(column))} = ${id.slice(-4)} AND ${sql.raw(column)} = ${id}`;

export const inWallet = holds('walletId');
export const inProject = holds('projectId');

/** A short key for a total, which has to be exact. A missing category is left for the foreign key to refuse. */
export const categorySeq = (id: string) => `coalesce((SELECT seq FROM categories WHERE id = ${id}), 0)`;

export const money: Derived = {
  indexes: {
    // It holds what every search tests and sums. An id is as long as all of that, so it is fetched when needed.
    transactions_by_date:
      'transactions (scope, date, seq, currency, type, opening, mark, amount, fold) WHERE deleted = 0',
    transactions_by_project: `transactions (${endOf('projectId')}, date) WHERE projectId IS NOT NULL`,
    transactions_by_wallet: `transactions (${endOf('walletId')}, date) WHERE deleted = 0`,
    transactions_by_link: 'transactions (linkId) WHERE linkId IS NOT NULL',
    month_totals_by_currency: 'month_totals (scope, currency, month)',
  },
  totals: [
    { ...totals, table: 'currency_totals', keys: { scope, currency } },
    { ...totals, table: 'wallet_totals', keys: { walletId: 'row.walletId', currency } },
    { ...totals, table: 'day_totals', keys: { scope, date: 'row.date', currency } },
    { ...totals, table: 'month_totals', keys: { scope, month: MONTH, currency } },
    {
      ...totals,
      table: 'category_totals',
      keys: { scope, month: MONTH, currency, categoryId: "coalesce(row.categoryId, '')" },
    },
    {
      table: 'mark_totals',
      source: 'transactions',
      where: `${LIVE} AND row.mark IS NOT NULL`,
      keys: { scope, mark: 'row.mark' },
      sums: { linked: 'row.linkId IS NOT NULL' },
    },
    {
      table: 'category_spending',
      source: 'transactions',
      where: `${LIVE} AND row.categoryId IS NOT NULL AND ${shares.expense} <> 0`,
      keys: { scope, categorySeq: categorySeq('row.categoryId'), currency, date: 'row.date' },
      sums: { expense: shares.expense },
    },
    {
      ...totals,
      table: 'project_totals',
      where: `${LIVE} AND row.projectId IS NOT NULL`,
      keys: { projectId: 'row.projectId', currency },
    },
  ],
};

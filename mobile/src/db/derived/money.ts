import { MONEY } from '#/lib/money/figures';
import { LIVE, MONTH, type Derived } from './declaration';
import { sharesOf } from './figures';

const shares = sharesOf(MONEY);
const totals = { source: 'transactions', where: LIVE, sums: shares };
const currency = 'row.currency';

export const money: Derived = {
  indexes: {
    // It holds what every search tests and sums. An id is as long as all of that, so it is fetched when needed.
    transactions_by_date: 'transactions (date, seq, currency, type, opening, amount, fold) WHERE deleted = 0',
    transactions_by_project: 'transactions (projectId, date, seq) WHERE projectId IS NOT NULL',
    month_totals_by_currency: 'month_totals (currency, month)',
  },
  totals: [
    { ...totals, table: 'currency_totals', keys: { currency } },
    { ...totals, table: 'day_totals', keys: { date: 'row.date', currency } },
    { ...totals, table: 'month_totals', keys: { month: MONTH, currency } },
    {
      ...totals,
      table: 'category_totals',
      keys: { month: MONTH, currency, categoryId: "coalesce(row.categoryId, '')" },
    },
    {
      table: 'category_spending',
      source: 'transactions',
      where: `${LIVE} AND row.categoryId IS NOT NULL AND ${shares.expense} <> 0`,
      keys: { categoryId: 'row.categoryId', currency, date: 'row.date' },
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

import type { Rollup } from './rollup';

export const statements = `
  CREATE TABLE transactions (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    type TEXT NOT NULL, amount INTEGER NOT NULL, currency TEXT NOT NULL,
    categoryId TEXT REFERENCES categories (id), projectId TEXT REFERENCES projects (id),
    date TEXT NOT NULL, note TEXT NOT NULL, opening INTEGER NOT NULL, fold TEXT NOT NULL
  ) STRICT;

  CREATE INDEX transactions_by_date
    ON transactions (date, seq, currency, type, opening, categoryId, amount, id, projectId, note) WHERE deleted = 0;
  CREATE INDEX transactions_by_date_folded
    ON transactions (date, seq, currency, type, opening, categoryId, amount, fold) WHERE deleted = 0;
  CREATE INDEX transactions_by_project ON transactions (projectId, date, seq) WHERE projectId IS NOT NULL;
`;

const transactionTotals = {
  source: 'transactions',
  where: 'row.deleted = 0',
  sums: {
    income: "iif(row.type = 'income' AND NOT row.opening, row.amount, 0)",
    expense: "iif(row.type = 'expense' AND NOT row.opening, row.amount, 0)",
    opening: "iif(row.opening, iif(row.type = 'income', row.amount, -row.amount), 0)",
  },
};

export const rollups: Rollup[] = [
  { ...transactionTotals, table: 'currency_totals', keys: { currency: 'row.currency' } },
  { ...transactionTotals, table: 'day_totals', keys: { date: 'row.date', currency: 'row.currency' } },
  {
    ...transactionTotals,
    table: 'month_totals',
    keys: { month: 'substr(row.date, 1, 7)', currency: 'row.currency' },
  },
  {
    ...transactionTotals,
    table: 'category_totals',
    keys: {
      month: 'substr(row.date, 1, 7)',
      currency: 'row.currency',
      categoryId: "coalesce(row.categoryId, '')",
    },
  },
  {
    table: 'category_spending',
    source: 'transactions',
    where: "row.deleted = 0 AND row.type = 'expense' AND NOT row.opening AND row.categoryId IS NOT NULL",
    keys: { categoryId: 'row.categoryId', currency: 'row.currency', date: 'row.date' },
    sums: { expense: 'row.amount' },
  },
  {
    ...transactionTotals,
    table: 'project_totals',
    where: 'row.deleted = 0 AND row.projectId IS NOT NULL',
    keys: { projectId: 'row.projectId', currency: 'row.currency' },
  },
];

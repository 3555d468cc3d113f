import type { Draft } from '#/db/records';

export const productDraft = (fields: Partial<Draft<'products'>> = {}): Draft<'products'> => ({
  name: 'Rice',
  sku: null,
  unit: 'kg',
  price: null,
  cost: null,
  currency: 'USD',
  quantity: 300,
  lowStockAt: null,
  archived: false,
  ...fields,
});

export const budgetDraft = (fields: Partial<Draft<'budgets'>> = {}): Draft<'budgets'> => ({
  name: 'B',
  scope: 'personal',
  categoryId: null,
  amount: 100_00,
  currency: 'USD',
  period: 'monthly',
  start: null,
  end: null,
  since: null,
  ...fields,
});

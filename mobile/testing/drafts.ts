import type { Draft } from '#/db/records';

export const transactionDraft = (fields: Partial<Draft<'transactions'>> = {}): Draft<'transactions'> => ({
  type: 'expense',
  amount: 1000,
  currency: 'USD',
  categoryId: null,
  projectId: null,
  date: '2026-03-10',
  note: '',
  opening: false,
  ...fields,
});

export const customerDraft = (fields: Partial<Draft<'customers'>> = {}): Draft<'customers'> => ({
  party: 'customer',
  name: 'Customer A',
  phone: null,
  note: null,
  currency: 'USD',
  language: null,
  creditLimit: null,
  archived: false,
  remindedAt: null,
  ...fields,
});

export const entryDraft = (
  customerId: string,
  fields: Partial<Draft<'ledgerEntries'>> = {},
): Draft<'ledgerEntries'> => ({
  customerId,
  kind: 'credit',
  mark: null,
  amount: 1000,
  date: '2026-03-10',
  promisedDate: null,
  description: '',
  saleId: null,
  number: null,
  ...fields,
});

import { FIRST_WALLET_ID } from '@ledger/shared';
import type { Transfer } from '#/db/money/transfers';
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
  walletId: FIRST_WALLET_ID,
  scope: 'personal',
  mark: null,
  linkId: null,
  ...fields,
});

export const walletDraft = (fields: Partial<Draft<'wallets'>> = {}): Draft<'wallets'> => ({
  name: null,
  kind: 'bank',
  scope: 'personal',
  position: 1,
  archived: false,
  ...fields,
});

/** Between two wallets, in one currency and with no fee unless `fields` say otherwise. */
export const transferDraft = (
  from: string,
  to: string,
  amount: number,
  fields: Partial<Transfer> = {},
): Transfer => ({
  from: { walletId: from, amount, currency: 'USD' },
  to: { walletId: to, amount, currency: 'USD' },
  fee: null,
  date: '2026-03-10',
  note: '',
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
  walletId: null,
  ...fields,
});

import { MONEY } from '#/lib/money/figures';
import { LIVE, ofCustomer, type Derived } from './declaration';
import { effectOf, sharesOf } from './figures';

/** What the payment `row` adds to its wallet: a customer's comes in, and one to a supplier goes out. */
export const PAID_IN = `iif(${ofCustomer('party')} = 'customer', row.amount, -row.amount)`;

const payments = { source: 'ledger_entries', where: `${LIVE} AND row.walletId IS NOT NULL` };
const paidInto = { walletId: 'row.walletId', currency: ofCustomer('currency') };

const shopTransactions = { source: 'transactions', where: `${LIVE} AND row.scope = 'business'` };
const shares = sharesOf(MONEY);
const flow = `iif(row.opening OR row.mark IS 'count', 0, ${effectOf(MONEY)})`;

export const cash: Derived = {
  indexes: {
    ledger_entries_by_wallet: 'ledger_entries (walletId, date) WHERE walletId IS NOT NULL',
    closings_by_day: 'closings (walletId, date)',
  },
  totals: [
    { ...payments, table: 'wallet_payments', keys: paidInto, sums: { balance: PAID_IN } },
    {
      ...payments,
      table: 'wallet_payment_days',
      keys: { ...paidInto, date: 'row.date' },
      sums: { cameIn: `max(${PAID_IN}, 0)`, wentOut: `max(-${PAID_IN}, 0)` },
    },
    {
      ...shopTransactions,
      table: 'wallet_days',
      keys: { walletId: 'row.walletId', currency: 'row.currency', date: 'row.date' },
      sums: {
        cameIn: `max(${flow}, 0)`,
        wentOut: `max(-${flow}, 0)`,
        opening: shares.opening,
        difference: `iif(row.mark IS 'count', ${effectOf(MONEY)}, 0)`,
      },
    },
    {
      ...shopTransactions,
      table: 'shop_days',
      keys: { currency: 'row.currency', date: 'row.date', categoryId: "coalesce(row.categoryId, '')" },
      sums: { income: shares.income, expense: shares.expense },
    },
  ],
};

import { sql, type SQL } from 'drizzle-orm';
import { TRADE } from '#/lib/shop/figures';
import type { Day } from '#/lib/time/days';
import { LIVE, MONTH, ofCustomer, type Derived, type KeptColumns } from './declaration';
import { effectOf, sharesOf } from './figures';
import { unpaid } from './unpaidSales';

const PLACES_A_DAY = '1000000000';

/** One number that orders entries by date and then as they were made. */
const placeOf = (row: string) => `CAST(julianday(${row}.date) AS INTEGER) * ${PLACES_A_DAY} + ${row}.seq`;

/** Whether a customer has an entry after the day, told without reading her entries. */
export const isActiveAfter = (day: Day): SQL =>
  sql`activity / ${sql.raw(PLACES_A_DAY)} > CAST(julianday(${day}) AS INTEGER)`;

const WITH_NEW_ENTRY = `max(activity, ${placeOf('NEW')})`;
const THEIR_ENTRIES = 'ledger_entries AS entry WHERE customerId = customers.id AND entry.deleted = 0';
const LATEST_ENTRY = `coalesce((SELECT ${placeOf('entry')} FROM ${THEIR_ENTRIES}
  ORDER BY date DESC, entry.seq DESC LIMIT 1), 0)`;

// A live entry is removed for good only with its customer, so that leaves `activity` as it is.
const changeBalance = (row: 'NEW' | 'OLD', sign: '+' | '-', activity = 'activity') => `
  UPDATE customers SET activity = ${activity}, balance = balance ${sign} ${effectOf(TRADE, row)}
  WHERE id = ${row}.customerId AND ${row}.deleted = 0;`;

const balances: KeptColumns = {
  table: 'customers',
  recount: {
    balance: `(SELECT coalesce(sum(${effectOf(TRADE, 'entry')}), 0) FROM ${THEIR_ENTRIES})`,
    activity: LATEST_ENTRY,
  },
  triggers: {
    balance_insert: `AFTER INSERT ON ledger_entries BEGIN ${changeBalance('NEW', '+', WITH_NEW_ENTRY)} END`,
    balance_update: `AFTER UPDATE ON ledger_entries
      BEGIN ${changeBalance('OLD', '-', LATEST_ENTRY)} ${changeBalance('NEW', '+', WITH_NEW_ENTRY)} END`,
    balance_delete: `AFTER DELETE ON ledger_entries BEGIN ${changeBalance('OLD', '-')} END`,
  },
};

const totals = { source: 'ledger_entries', where: LIVE, sums: sharesOf(TRADE) };

// Neither changes while a customer has live entries, so an entry always leaves the total that it joined.
const ofParty = { currency: ofCustomer('currency'), party: ofCustomer('party') };

export const shop: Derived = {
  indexes: {
    customers_by_id: 'customers (id, currency, party)',
    customers_by_due: 'customers (party, currency, -balance, fold) WHERE deleted = 0',
    customers_by_name: 'customers (fold, party) WHERE deleted = 0',
    // It holds all that a replay of dues reads, since a party's entries lie far apart in the table.
    ledger_entries_by_customer:
      'ledger_entries (customerId, deleted, date, seq, kind, mark, amount, promisedDate, saleId)',
    ledger_entries_by_sale: 'ledger_entries (saleId) WHERE saleId IS NOT NULL',
    ledger_entries_by_date: 'ledger_entries (date, seq, kind, mark, amount, fold) WHERE deleted = 0',
    ledger_edits_by_entry: 'ledger_edits (entryId)',
    unpaid_sales_by_due_date: 'unpaid_sales (dueDate)',
  },
  kept: [balances],
  replayed: [unpaid],
  totals: [
    { ...totals, table: 'customer_totals', keys: { customerId: 'row.customerId' } },
    { ...totals, table: 'ledger_totals', keys: ofParty },
    { ...totals, table: 'ledger_day_totals', keys: { date: 'row.date', ...ofParty } },
    { ...totals, table: 'ledger_month_totals', keys: { month: MONTH, ...ofParty } },
    {
      table: 'due_totals',
      source: 'customers',
      where: LIVE,
      keys: { currency: 'row.currency', party: 'row.party' },
      sums: { toCollect: 'max(row.balance, 0)', advances: 'max(-row.balance, 0)' },
    },
  ],
};

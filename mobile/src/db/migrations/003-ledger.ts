import { EXACT_TOTAL, type Rollup } from './rollup';

/** One number that orders entries by date and then as they were made. */
const placeOf = (row: string) => `CAST(julianday(${row}.date) AS INTEGER) * 1000000000 + ${row}.seq`;
const WITH_NEW_ENTRY = `max(activity, ${placeOf('NEW')})`;
const LATEST_ENTRY = `coalesce((SELECT ${placeOf('entry')} FROM ledger_entries AS entry
  WHERE customerId = customers.id AND entry.deleted = 0 ORDER BY date DESC, entry.seq DESC LIMIT 1), 0)`;

// A live entry is removed for good only with its customer, so that leaves `activity` as it is.
const changeBalance = (row: 'NEW' | 'OLD', sign: '+' | '-', activity = 'activity') => `
  UPDATE customers SET activity = ${activity},
    balance = balance ${sign} iif(${row}.kind = 'credit', ${row}.amount, -${row}.amount)
  WHERE id = ${row}.customerId AND ${row}.deleted = 0;`;

export const statements = `
  CREATE TABLE customers (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    name TEXT NOT NULL, phone TEXT, note TEXT, currency TEXT NOT NULL, language TEXT,
    creditLimit INTEGER, archived INTEGER NOT NULL, remindedAt INTEGER, fold TEXT NOT NULL,
    activity INTEGER NOT NULL DEFAULT 0,
    balance INTEGER NOT NULL DEFAULT 0
      CONSTRAINT ${EXACT_TOTAL} CHECK (abs(balance) <= ${Number.MAX_SAFE_INTEGER})
  ) STRICT;

  CREATE TABLE ledger_entries (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers (id), kind TEXT NOT NULL, mark TEXT,
    amount INTEGER NOT NULL, date TEXT NOT NULL, promisedDate TEXT, description TEXT NOT NULL,
    fold TEXT NOT NULL
  ) STRICT;

  CREATE TABLE ledger_edits (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
    entryId TEXT NOT NULL REFERENCES ledger_entries (id) ON DELETE CASCADE,
    customerId TEXT NOT NULL, kind TEXT NOT NULL, mark TEXT,
    amount INTEGER NOT NULL, date TEXT NOT NULL, promisedDate TEXT, description TEXT NOT NULL
  ) STRICT;

  CREATE INDEX customers_by_due ON customers (currency, -balance, fold) WHERE deleted = 0;
  CREATE INDEX customers_by_name ON customers (fold) WHERE deleted = 0;
  CREATE INDEX ledger_entries_by_customer
    ON ledger_entries (customerId, deleted, date, seq, kind, mark, amount);
  CREATE INDEX ledger_entries_by_promise
    ON ledger_entries (customerId, deleted, promisedDate, date, kind, amount) WHERE promisedDate IS NOT NULL;
  CREATE INDEX ledger_entries_by_date
    ON ledger_entries (date, seq, customerId, kind, mark, amount, fold) WHERE deleted = 0;
  CREATE INDEX ledger_edits_by_entry ON ledger_edits (entryId);

  CREATE TRIGGER balance_insert AFTER INSERT ON ledger_entries BEGIN ${changeBalance('NEW', '+', WITH_NEW_ENTRY)} END;
  CREATE TRIGGER balance_update AFTER UPDATE ON ledger_entries
    BEGIN ${changeBalance('OLD', '-', LATEST_ENTRY)} ${changeBalance('NEW', '+', WITH_NEW_ENTRY)} END;
  CREATE TRIGGER balance_delete AFTER DELETE ON ledger_entries BEGIN ${changeBalance('OLD', '-')} END;
`;

const entryTotals = {
  source: 'ledger_entries',
  where: 'row.deleted = 0',
  sums: {
    sold: "iif(row.kind = 'credit' AND row.mark IS NOT 'opening', row.amount, 0)",
    collected: "iif(row.kind = 'payment' AND row.mark IS NULL, row.amount, 0)",
    reduced: "iif(row.kind = 'payment' AND row.mark <> 'opening', row.amount, 0)",
    openingDue: "iif(row.kind = 'credit' AND row.mark = 'opening', row.amount, 0)",
    openingAdvance: "iif(row.kind = 'payment' AND row.mark = 'opening', row.amount, 0)",
  },
};

// A customer's currency is fixed while it has entries, so an entry always leaves the total that it joined.
const currency = '(SELECT currency FROM customers WHERE id = row.customerId)';

export const rollups: Rollup[] = [
  { ...entryTotals, table: 'customer_totals', keys: { customerId: 'row.customerId' } },
  { ...entryTotals, table: 'ledger_totals', keys: { currency } },
  { ...entryTotals, table: 'ledger_day_totals', keys: { date: 'row.date', currency } },
  { ...entryTotals, table: 'ledger_month_totals', keys: { month: 'substr(row.date, 1, 7)', currency } },
  {
    table: 'credit_days',
    source: 'ledger_entries',
    where: "row.deleted = 0 AND row.kind = 'credit'",
    keys: { customerId: 'row.customerId', date: 'row.date' },
    sums: { credit: 'row.amount' },
  },
  {
    table: 'due_totals',
    source: 'customers',
    where: 'row.deleted = 0',
    keys: { currency: 'row.currency' },
    sums: { toCollect: 'max(row.balance, 0)', advances: 'max(-row.balance, 0)' },
  },
];

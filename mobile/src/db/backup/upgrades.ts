import { FIRST_WALLET_ID } from '@ledger/shared';
import type { RecordKind } from '#/db/records';

type Stored = Record<string, unknown>;

/** What one version of the snapshot changed. A record is brought up knowing only the one `before` it, so that a restore can stream. */
interface Upgrade {
  settings?: (old: Stored) => Stored;
  records?: Partial<Record<RecordKind, (old: Stored, before?: Stored) => Stored>>;
  /** The tables that it added, with the records that an older book gains. */
  tables?: Partial<Record<RecordKind, Stored[]>>;
}

const softDeletable = (old: Stored): Stored => ({ ...old, updatedAt: old.createdAt, deleted: false });

const isPlain = (entry: Stored, kind: string) => entry.kind === kind && !entry.mark && !entry.deleted;

/** It used to be a plain payment, written straight after its sale: sooner than anyone can enter one by hand. */
function isPaidNow(paid: Stored, sale: Stored): boolean {
  const wait = Number(paid.createdAt) - Number(sale.createdAt);
  const together = paid.customerId === sale.customerId && paid.date === sale.date && wait >= 0 && wait < 1000;
  return together && isPlain(sale, 'credit') && isPlain(paid, 'payment') && !paid.description;
}

const completeShop: Upgrade = {
  records: {
    customers: (old) => ({ ...old, party: 'customer' }),
    ledgerEntries: (old, before) => ({
      ...old,
      saleId: before && isPaidNow(old, before) ? before.id : null,
      number: null,
    }),
  },
  tables: { counters: [] },
};

const intoOneWallet: Upgrade = {
  records: {
    transactions: (old) => ({
      ...old,
      walletId: FIRST_WALLET_ID,
      scope: 'personal',
      mark: null,
      linkId: null,
    }),
  },
  tables: {
    wallets: [
      {
        id: FIRST_WALLET_ID,
        createdAt: 0,
        updatedAt: 0,
        deleted: false,
        name: null,
        kind: 'cash',
        scope: 'personal',
        position: 0,
        archived: false,
      },
    ],
  },
};

const addCashBox: Upgrade = {
  records: {
    ledgerEntries: (old) => ({ ...old, walletId: null }),
    budgets: (old) => ({ ...old, scope: 'personal' }),
  },
  tables: { closings: [] },
};

const addItems: Upgrade = {
  records: {
    products: (old) => ({ ...old, cost: null }),
    stockMoves: (old) => ({ ...old, entryId: null, transactionId: null, party: null, price: null }),
  },
  tables: { cashReceipts: [] },
};

/** The steps that bring a snapshot up to each `schemaVersion`. A released one never changes. */
const UPGRADES: [version: number, steps: Upgrade[]][] = [
  [
    2,
    [
      {
        records: {
          categories: softDeletable,
          budgets: softDeletable,
          ledgerEdits: softDeletable,
          stockMoves: softDeletable,
        },
      },
      { records: { categories: (old) => ({ ...old, icon: null, color: null }) } },
      completeShop,
      {
        records: {
          products: (old) => ({ ...old, archived: false }),
          budgets: (old) => ({ ...old, since: null }),
        },
        tables: { productEdits: [], budgetMonths: [] },
      },
      intoOneWallet,
      addCashBox,
      { tables: { repeats: [] } },
      addItems,
    ],
  ],
];

function upgradeBy(steps: Upgrade[], kind: RecordKind, record: Stored, before?: Stored): Stored {
  return steps.reduce((old, { records }) => records?.[kind]?.(old, before) ?? old, record);
}

/** Brings the parts of a snapshot of `version` up to today's, one version at a time, before they are checked. */
export function upgraderFrom(version: number) {
  const steps = UPGRADES.flatMap(([reached, ofVersion]) => (reached > version ? ofVersion : []));
  const added = steps.flatMap(({ tables = {} }, index) =>
    (Object.entries(tables) as [RecordKind, Stored[]][]).map(
      ([kind, records]) =>
        [kind, records.map((record) => upgradeBy(steps.slice(index + 1), kind, record))] as const,
    ),
  );
  const latest: Partial<Record<RecordKind, Stored>> = {};
  return {
    settings: (stored: Stored) => steps.reduce((old, { settings }) => settings?.(old) ?? old, stored),
    /** Takes the records of a kind in their order. */
    record: (kind: RecordKind, stored: Stored) =>
      (latest[kind] = upgradeBy(steps, kind, stored, latest[kind])),
    /** The tables that it lacks. */
    addedTables: Object.fromEntries(added) as Partial<Record<RecordKind, Stored[]>>,
  };
}

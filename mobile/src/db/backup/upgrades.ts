import type { RecordKind } from '#/db/records';

type Stored = Record<string, unknown>;

/** What one version of the snapshot changed. Each record is brought up alone, so that a restore can stream. */
interface Upgrade {
  settings?: (old: Stored) => Stored;
  records?: Partial<Record<RecordKind, (old: Stored) => Stored>>;
  /** The tables that it added, with the records that an older book gains. */
  tables?: Partial<Record<RecordKind, Stored[]>>;
}

const softDeletable = (old: Stored): Stored => ({ ...old, updatedAt: old.createdAt, deleted: false });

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
    ],
  ],
];

function upgradeBy(steps: Upgrade[], kind: RecordKind, record: Stored): Stored {
  return steps.reduce((old, { records }) => records?.[kind]?.(old) ?? old, record);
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
  return {
    settings: (stored: Stored) => steps.reduce((old, { settings }) => settings?.(old) ?? old, stored),
    record: (kind: RecordKind, stored: Stored) => upgradeBy(steps, kind, stored),
    /** The tables that it lacks. */
    addedTables: Object.fromEntries(added) as Partial<Record<RecordKind, Stored[]>>,
  };
}

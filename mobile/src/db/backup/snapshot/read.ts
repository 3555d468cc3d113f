import {
  isLiveRecord,
  SCHEMA_VERSION,
  settingsSchema,
  snapshotSchema,
  type Settings,
  type SnapshotHeader,
} from '@ledger/shared';
import { z } from 'zod';
import { upgraderFrom } from '#/db/backup/upgrades';
import { RECORD_KINDS, RECORD_TYPES } from '#/db/recordTypes';
import type { RecordKind, RecordOf } from '#/db/records';
import { checkSize } from '#/lib/backup/size';
import { Refusal } from '#/lib/refusal';
import { documentCutter } from './document';
import { COUNTED_KINDS } from './kinds';

const VERSION = /"schemaVersion"\s*:\s*(\d+)/;
// Strict throughout: a table or a field that this version would drop must not pass for a whole restore.
const SCHEMAS = new Map(RECORD_KINDS.map((kind) => [kind, z.compile(RECORD_TYPES[kind].schema.strict())]));

/** Gives a snapshot's text to `take`, from its start, a piece at a time. */
export type Feed = (take: (piece: string) => Promise<void>) => Promise<unknown>;
export type Keep = (kind: RecordKind, records: RecordOf<RecordKind>[]) => Promise<void>;
type Stored = Record<string, unknown>;

export interface Contents {
  header: SnapshotHeader;
  settings: Settings;
  /** Those that a person counts as hers. */
  records: number;
}

function refuseNewer(version: unknown): void {
  if (Number(version) > SCHEMA_VERSION) throw new Refusal('backup.newer');
}

/**
 * Brings each record up to date, checks it, and hands it to `keep`. Throws at the first fault. Repeated ids and
 * references to nothing are left for SQLite to find, so that nothing here grows with the book.
 */
export async function readSnapshot(feed: Feed, keep: Keep, knownVersion?: number): Promise<Contents> {
  const cutter = documentCutter();
  const settings: Settings[] = [];
  let upgrade = knownVersion ? upgraderFrom(knownVersion) : undefined;
  let [rowCount, records, begun] = [0, 0, false];

  async function takeRecords(kind: RecordKind, rows: Stored[]): Promise<void> {
    const schema = SCHEMAS.get(kind)!;
    const checked = rows.map((row) => schema.parse(row));
    if (COUNTED_KINDS.includes(kind)) records += checked.filter(isLiveRecord).length;
    await keep(kind, checked);
  }

  await feed(async (piece) => {
    // A later version may lay out the rest in a way that would look like damage here.
    if (!begun) refuseNewer(VERSION.exec(piece)?.[1]);
    begun = true;
    for (const { outline, table, rows } of cutter.take(piece)) {
      checkSize((rowCount += rows.length), 'rows');
      if (outline.schemaVersion !== undefined) upgrade ??= upgraderFrom(Number(outline.schemaVersion));
      if (!upgrade) continue;
      const [kind, stored, { record }] = [table as RecordKind, rows as Stored[], upgrade];
      if (table !== 'settings')
        await takeRecords(
          kind,
          stored.map((row) => record(kind, row)),
        );
      else for (const row of stored) settings.push(settingsSchema.strict().parse(upgrade.settings(row)));
      if (settings.length > 1) throw new Error('More than one set of settings');
    }
  });

  const outline = cutter.finish();
  refuseNewer((outline as Stored).schemaVersion);
  const { tables, ...header } = snapshotSchema.parse(outline);
  // A tool has put the version after the tables, which could not be read without it.
  if (!upgrade) return readSnapshot(feed, keep, header.schemaVersion);

  const added = Object.entries(upgrade.addedTables) as [RecordKind, Stored[]][];
  for (const [kind, rows] of added) await takeRecords(kind, rows);
  const names = [...Object.keys(tables), ...added.map(([kind]) => kind)];
  if (String(names.sort()) !== String(['settings', ...RECORD_KINDS].sort()) || !settings[0]) {
    throw new Error('A table is missing or unknown');
  }
  return { header, settings: settings[0], records };
}

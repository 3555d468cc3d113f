import { isLiveRecord, settingsSchema, type Settings, type SnapshotHeader } from '@ledger/shared';
import { strToU8 } from 'fflate';
import { z } from 'zod';
import { upgraderFrom } from '#/db/backup/upgrades';
import { RECORD_TYPES, type RecordKind } from '#/db/records';
import { gunzip, isGzip } from '#/lib/backup/gzip';
import { stepOf, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { documentParser } from './document';
import { COUNTED_KINDS, KINDS, type BookSummary, type Reference } from './kinds';
import { checkSize, withinLimit } from './size';

type Row = { id: string } & Record<string, unknown>;

/** A snapshot that has been checked from end to end. */
export interface Snapshot {
  header: SnapshotHeader;
  summary: BookSummary;
  settings: Settings;
  tables: Record<RecordKind, Row[]>;
}

const RECORDS_PER_STEP = 500;
// Strict throughout: a table or a field that this version would drop must not pass for a whole restore.
const tablesSchema = z.strictObject({
  settings: z.tuple([settingsSchema.strict()]),
  ...Object.fromEntries(KINDS.map((kind) => [kind, z.custom(Array.isArray)])),
});

async function checkRecords(tables: Snapshot['tables'], references: Reference[], progress: Progress) {
  const total = KINDS.reduce((sum, kind) => sum + tables[kind].length, 0);
  const idsOf = new Map(KINDS.map((kind) => [kind, new Set<unknown>()]));
  let checked = 0;
  for (const kind of KINDS) {
    const schema = RECORD_TYPES[kind].schema.strict();
    const links = references.filter((reference) => reference.kind === kind);
    const ids = idsOf.get(kind)!;
    for (const row of tables[kind]) {
      schema.parse(row);
      const dangles = links.some(({ field, target }) => row[field] && !idsOf.get(target)!.has(row[field]));
      if (dangles || ids.has(row.id)) throw new Refusal('backup.damaged');
      ids.add(row.id);
      if (++checked % RECORDS_PER_STEP === 0) await progress(checked / total);
    }
  }
}

function upToDate({ schemaVersion }: SnapshotHeader, tables: Record<string, unknown[]>) {
  const upgrade = upgraderFrom(schemaVersion);
  const upgraded = Object.entries(tables as Record<string, Row[]>).map(([name, rows]) => [
    name,
    rows.map((row) =>
      name === 'settings' ? upgrade.settings(row) : upgrade.record(name as RecordKind, row),
    ),
  ]);
  return { ...upgrade.addedTables, ...Object.fromEntries(upgraded) };
}

async function readSnapshot(
  feed: (take: (piece: Uint8Array) => void, progress: Progress) => Promise<void>,
  references: Reference[],
  progress: Progress,
): Promise<Snapshot> {
  try {
    const parser = documentParser();
    await feed(parser.take, stepOf(progress, 0, 0.6));
    const document = parser.finish();
    const { settings, ...rest } = tablesSchema.parse(upToDate(document.header, document.tables));
    const tables = rest as Snapshot['tables'];
    await checkRecords(tables, references, stepOf(progress, 0.6, 1));
    const records = COUNTED_KINDS.flatMap((kind) => tables[kind]).filter(isLiveRecord).length;
    const { header } = document;
    return { header, summary: { at: header.createdAt, records }, settings: settings[0], tables };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('backup.damaged');
  }
}

/** Reads a backup from the cloud or a file, or refuses it whole. */
export async function unpackSnapshot(bytes: Uint8Array, references: Reference[], progress: Progress) {
  if (!isGzip(bytes)) throw new Refusal('backup.notABackup');
  checkSize(bytes.length, 'compressed');
  return readSnapshot((take, step) => gunzip(bytes, withinLimit(take), step), references, progress);
}

/** Reads a snapshot that was kept without compression. No size limit applies: an undo must always work. */
export function snapshotOfParts(parts: string[], references: Reference[], progress: Progress) {
  async function feed(take: (piece: Uint8Array) => void, step: Progress) {
    for (const [index, part] of parts.entries()) {
      take(strToU8(part));
      await step(index / parts.length);
    }
  }
  return readSnapshot(feed, references, progress);
}

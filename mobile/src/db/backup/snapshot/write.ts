import { SCHEMA_VERSION, type SnapshotHeader } from '@ledger/shared';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { deviceId } from '#/db/backup/state';
import type { Db } from '#/db/book';
import { RECORD_TYPES, type RecordKind } from '#/db/records';
import { readSettings } from '#/db/settings';
import { now } from '#/lib/time/clock';
import { fieldsOf, KINDS } from './kinds';

const RECORDS_PER_LINE = 500;

type Emit = (part: string) => unknown;

/** SQLite writes the JSON: it is far quicker than a phone's JavaScript, and keeps a NUL that drivers cut text at. */
function recordAsJson(kind: RecordKind): SQL {
  const columns: Record<string, Column> = getTableColumns(RECORD_TYPES[kind].table);
  const pairs = fieldsOf(kind).map((field) =>
    columns[field]?.dataType === 'boolean'
      ? `'${field}', json(iif("${field}", 'true', 'false'))`
      : `'${field}', "${field}"`,
  );
  return sql.raw(`json_object(${pairs.join(', ')})`);
}

// Text and not blobs: in a browser, expo-sqlite hands out blobs that point into memory it has since reused.
async function writeTable(db: Db, kind: RecordKind, emit: Emit): Promise<void> {
  const record = recordAsJson(kind);
  await emit(`,\n"${kind}":[`);
  for (let after = 0; ;) {
    const [line, last] = await db.get<[string, number | null]>(
      sql`SELECT group_concat(${record}, ',' ORDER BY seq), max(seq) FROM (
        SELECT * FROM ${RECORD_TYPES[kind].table} WHERE seq > ${after} ORDER BY seq LIMIT ${RECORDS_PER_LINE})`,
    );
    if (last === null) break;
    await emit(`${after > 0 ? ',' : ''}\n${line}`);
    after = last;
  }
  await emit('\n]');
}

/** Emits the book's JSON in parts. Run as one job, so that a save made meanwhile is wholly in it or not at all. */
export async function writeSnapshot(db: Db, emit: Emit): Promise<SnapshotHeader> {
  const header = { schemaVersion: SCHEMA_VERSION, createdAt: now(), deviceId: await deviceId(db) };
  const settings = JSON.stringify([await readSettings(db)]);
  await emit(`${JSON.stringify(header).slice(0, -1)},"tables":{\n"settings":${settings}`);
  for (const kind of KINDS) await writeTable(db, kind, emit);
  await emit('\n}}\n');
  return header;
}

import { SCHEMA_VERSION, type SnapshotHeader } from '@ledger/shared';
import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import { readBackupState } from '#/db/backup/state';
import type { Db } from '#/db/book';
import { RECORD_KINDS, RECORD_TYPES } from '#/db/recordTypes';
import type { RecordKind } from '#/db/records';
import { asFlag, asObject, selectUnparsed } from '#/db/select';
import { readSettings } from '#/db/settings';
import { now } from '#/lib/time/clock';
import { fieldsOf } from './kinds';
import { findUnneeded } from './purge';

const RECORDS_PER_LINE = 200;

/** Takes a part of the text, and the number of rows that it covers. */
type Emit = (part: string, rows: number) => Promise<void>;

type Line = { line: string | null; last: number | null; rows: number };

/** SQLite writes the JSON: it is far quicker than a phone's JavaScript, and keeps a NUL that drivers cut text at. */
function recordAsJson(kind: RecordKind) {
  const columns: Record<string, Column> = getTableColumns(RECORD_TYPES[kind].table);
  const valueOf = (field: string) =>
    columns[field]?.dataType === 'boolean' ? asFlag(`"${field}"`) : `"${field}"`;
  return asObject(Object.fromEntries(fieldsOf(kind).map((field) => [field, valueOf(field)])));
}

// Text and not blobs: in a browser, expo-sqlite hands out blobs that point into memory it has since reused.
async function writeTable(db: Db, kind: RecordKind, leftOut: number[], emit: Emit): Promise<void> {
  const record = recordAsJson(kind);
  await emit(`,\n"${kind}":[`, 0);
  for (let [after, skipped, comma] = [0, 0, '']; ;) {
    const skips = leftOut.slice(skipped, skipped + RECORDS_PER_LINE);
    const { line, last, rows } = await selectUnparsed<Line>(
      db,
      {
        line: sql`group_concat(${record}, ',' ORDER BY seq)
          FILTER (WHERE seq NOT IN (SELECT value FROM json_each(${JSON.stringify(skips)})))`,
        last: 'max(seq)',
        rows: 'count(*)',
      },
      sql`(SELECT * FROM ${RECORD_TYPES[kind].table} WHERE seq > ${after} ORDER BY seq LIMIT ${RECORDS_PER_LINE})`,
    );
    if (last === null) break;
    await emit(line === null ? '' : `${comma}\n${line}`, rows);
    if (line !== null) comma = ',';
    skipped += skips.filter((seq) => seq <= last).length;
    after = last;
  }
  await emit('\n]', 0);
}

/** Emits the book's JSON in parts, without what is deleted. Run in a view, so that it is of one instant. */
export async function writeSnapshot(db: Db, emit: Emit): Promise<void> {
  const deviceId = (await readBackupState(db)).deviceId ?? uuid();
  const header: SnapshotHeader = { schemaVersion: SCHEMA_VERSION, createdAt: now(), deviceId };
  const settings = JSON.stringify([await readSettings(db)]);
  await emit(`${JSON.stringify(header).slice(0, -1)},"tables":{\n"settings":${settings}`, 0);
  const unneeded = await findUnneeded(db);
  for (const kind of RECORD_KINDS) await writeTable(db, kind, unneeded[kind], emit);
  await emit('\n}}\n', 0);
}

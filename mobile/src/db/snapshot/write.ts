import { SCHEMA_VERSION, type SnapshotHeader } from '@ledger/shared';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import { now } from '../../lib/clock';
import type { Db } from '../book';
import { RECORD_TYPES, type RecordKind } from '../records';
import { readSettings } from '../settings';
import { fieldsOf, KINDS, summarizeBook, type BookSummary } from './kinds';

const RECORDS_PER_LINE = 500;

/** A book at one instant. Joined, `parts` are the snapshot's JSON in UTF-8. */
export interface Capture {
  header: SnapshotHeader;
  summary: BookSummary;
  parts: Uint8Array[];
}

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

async function tableParts(db: Db, kind: RecordKind): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [strToU8(`,\n"${kind}":[\n`)];
  const record = recordAsJson(kind);
  for (let after = 0; ;) {
    const [line, last] = await db.get<[Uint8Array, number | null]>(
      sql`SELECT CAST(group_concat(${record}, ',' ORDER BY seq) AS BLOB), max(seq) FROM (
        SELECT * FROM ${RECORD_TYPES[kind].table} WHERE seq > ${after} ORDER BY seq LIMIT ${RECORDS_PER_LINE})`,
    );
    if (last === null) return [...parts, strToU8('\n]')];
    if (after > 0) parts.push(strToU8(',\n'));
    parts.push(line);
    after = last;
  }
}

/** Run as one job of the book, so that a save made meanwhile is either wholly in it or not at all. */
export async function captureBook(db: Db, deviceId: string): Promise<Capture> {
  const header = { schemaVersion: SCHEMA_VERSION, createdAt: now(), deviceId };
  const settings = JSON.stringify([await readSettings(db)]);
  const parts = [strToU8(`${JSON.stringify(header).slice(0, -1)},"tables":{\n"settings":${settings}`)];
  const tables = [];
  for (const kind of KINDS) tables.push(await tableParts(db, kind));
  return { header, summary: await summarizeBook(db), parts: [parts, ...tables, strToU8('\n}}\n')].flat() };
}

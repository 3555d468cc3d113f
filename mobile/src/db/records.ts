import { and, eq, sql, type SQL } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import type { z } from 'zod';
import { Refusal } from '#/lib/refusal';
import { now } from '#/lib/time/clock';
import type { Db } from './book';
import { countChange } from './changes';
import { RECORD_TYPES, type RecordKind, type RecordType } from './recordTypes';
import { isAmong, isLive, storedFold } from './schema/columns';

export type { RecordKind };
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_TYPES)[Kind]['schema']>;
/** The fields of a record that a person decides. */
export type Draft<Kind extends RecordKind> = Omit<
  RecordOf<Kind>,
  'id' | 'createdAt' | 'updatedAt' | 'deleted'
>;

type Row = Record<string, unknown>;

const typeOf = (kind: RecordKind): RecordType => RECORD_TYPES[kind];

function withFold({ searched }: RecordType, record: Row): Row {
  return searched && searched in record
    ? { ...record, storedFold: storedFold(record[searched] as string) }
    : record;
}

/** Gives a draft its id and times, and checks it against the shared schema. */
export function newRecord<Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>): RecordOf<Kind> {
  const createdAt = now();
  const record = { ...draft, id: uuid(), createdAt, updatedAt: createdAt, deleted: false };
  return typeOf(kind).schema.parse(record) as RecordOf<Kind>;
}

/** Ids in rising order from one draw of chance, which on a phone is a call into native code. */
export function idSeries(): () => string {
  const start = uuid().slice(0, -6);
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
}

/** As `newRecord`, for many that have their ids. They are much alike, so each different value is checked once. */
export function newRecords<Kind extends RecordKind>(
  kind: Kind,
  drafts: (Draft<Kind> & { id: string })[],
): RecordOf<Kind>[] {
  const stamps = { createdAt: now(), updatedAt: now(), deleted: false };
  const records: Row[] = drafts.map((draft) => Object.assign(draft, stamps));
  for (const [field, schema] of Object.entries(typeOf(kind).schema.shape)) {
    if (field !== 'id')
      new Set(records.map((record) => record[field])).forEach((value) => schema.parse(value));
  }
  return records as RecordOf<Kind>[];
}

const ROWS_PER_INSERT = 2000;

/** Rows travel as JSON, far quicker than as parameters, and a value that all of them share travels once. */
async function insertRows(db: Db, { table, schema, searched }: RecordType, rows: Row[]): Promise<void> {
  const columns = Object.fromEntries(
    Object.keys(schema.shape).map((field) => [field, rows.map((row) => row[field])]),
  );
  if (searched) columns.storedFold = rows.map((row) => storedFold(row[searched] as string));

  const shared: unknown[] = [];
  const varying: unknown[][] = [];
  const values = Object.values(columns).map((column) =>
    column.every((value) => value === column[0])
      ? `(SELECT list ->> ${shared.push(column[0]) - 1} FROM shared)`
      : `row ->> ${varying.push(column) - 1}`,
  );
  const json = JSON.stringify(rows.map((_row, index) => varying.map((column) => column[index])));
  // Materialized, or SQLite would parse a row again for each of its fields.
  await db.run(sql`WITH shared (list) AS MATERIALIZED (SELECT jsonb(${JSON.stringify(shared)})),
      parsed (row) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(${json}))
    INSERT INTO ${table} ${sql.raw(`("${Object.keys(columns).join('", "')}") SELECT ${values.join()}`)} FROM parsed`);
}

/** Stores records that have been checked, in order, as no change: for a book that is being built. */
export async function fillWithRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  records: readonly RecordOf<Kind>[],
): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
    await insertRows(db, typeOf(kind), records.slice(start, start + ROWS_PER_INSERT));
  }
}

/** Stores records that have been checked, in order. */
export const insertRecords: typeof fillWithRecords = async (db, kind, records) => {
  await fillWithRecords(db, kind, records);
  if (records.length > 0) await countChange(db);
};

/** Returns the new record's id. */
export async function addRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  draft: Draft<Kind>,
): Promise<string> {
  const record = newRecord(kind, draft);
  await insertRecords(db, kind, [record]);
  return record.id;
}

/** Null when there is no such record, or it has been deleted. */
export async function getRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | null> {
  const { table } = typeOf(kind);
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row && !row.deleted ? (row as RecordOf<Kind>) : null;
}

/** Every change of a stored record goes through here. Returns the ids of those that it changed. */
async function update(db: Db, kind: RecordKind, where: SQL | undefined, values: object): Promise<string[]> {
  const { table } = typeOf(kind);
  const changed = await db
    .update(table)
    // A deleted record keeps the time of its deletion, which is what ties it to those that went with it.
    .set({ updatedAt: sql`iif(${table.deleted}, updatedAt, ${now()})`, ...values })
    .where(where)
    .returning({ id: table.id });
  if (changed.length > 0) await countChange(db);
  return changed.map(({ id }) => id as string);
}

export async function changeRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  id: string,
  changes: Partial<Draft<Kind>>,
): Promise<void> {
  const type = typeOf(kind);
  const before = await getRecord(db, kind, id);
  if (!before) throw new Refusal('error.recordGone');
  // The id is left out of the update: setting it makes SQLite search every table that points here.
  const { id: _id, ...after } = type.schema.parse({ ...before, ...changes });
  await update(db, kind, eq(type.table.id, id), withFold(type, after));
}

/** Makes the same changes to every record that passes `where`, deleted or not. Returns their ids. */
export function changeRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  where: SQL | undefined,
  changes: Partial<Draft<Kind>>,
): Promise<string[]> {
  const type = typeOf(kind);
  return update(db, kind, where, withFold(type, type.schema.partial().parse(changes)));
}

/** Changes the record with that id, or adds one when there is no id. Returns the id. */
export async function saveRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  id: string | undefined,
  draft: Draft<Kind>,
): Promise<string> {
  if (!id) return addRecord(db, kind, draft);
  await changeRecord(db, kind, id, draft);
  return id;
}

/** The flag alone: `db/deletions` also sees to what goes along. Refuses when one of the records is no longer there. */
export async function setDeleted(
  db: Db,
  kind: RecordKind,
  ids: readonly string[],
  deleted: boolean,
): Promise<void> {
  const changed = await update(db, kind, isAmong(typeOf(kind).table.id, ids), { deleted, updatedAt: now() });
  if (changed.length < ids.length) throw new Refusal('error.recordGone');
}

/** Flags the live records that pass `where` as deleted at `stamp`. Returns their ids. */
export const markDeleted = (db: Db, kind: RecordKind, where: SQL, stamp: number): Promise<string[]> =>
  update(db, kind, and(isLive(typeOf(kind).table), where), { deleted: true, updatedAt: stamp });

/** For a part that an edit takes out of a record, and that must never come back on its own. */
export async function eraseRecords(db: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const { table } = typeOf(kind);
  await db.delete(table).where(isAmong(table.id, ids));
  await countChange(db);
}

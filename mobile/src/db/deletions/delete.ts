import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { tableOf } from '#/db/recordTypes';
import { markDeleted, type RecordKind } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { idsOf } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { getDeletion, type Deletion } from './list';
import { repoint } from './repoint';
import { ruleOf, type DeletableKind } from './rules';
import { forget, newStamp, stampedIds, wholeDeletion } from './stamps';

interface Options {
  /** The record of the same kind that takes over what pointed to the deleted ones. */
  moveTo?: string | null;
  /** The stamp of a deletion, made in the same write, that this one joins. */
  partOf?: number;
}

/** The ids that a deletion has taken so far. */
type Taken = Map<RecordKind, string[]>;

async function take(
  db: Db,
  stamp: number,
  taken: Taken,
  kind: RecordKind,
  where: SQL,
  moveTo: string | null = null,
) {
  const ids = await markDeleted(db, kind, where, stamp);
  if (ids.length === 0) return;
  taken.set(kind, ids.concat(taken.get(kind) ?? []));
  const { takes = [], frees = [], deleting } = ruleOf(kind);
  const facts = JSON.stringify((await deleting?.(db, ids, moveTo)) ?? {});
  await db.run(sql`UPDATE deletions SET size = size + ${ids.length}, facts = json_patch(facts, ${facts})
    WHERE stamp = ${stamp}`);

  for (const { kind: part, field, key = 'id' } of takes) {
    const keys = sql`SELECT ${sql.raw(key)} FROM ${tableOf(kind)} WHERE ${isAmong(sql`id`, ids)}`;
    await take(db, stamp, taken, part, sql`${sql.identifier(field)} IN (${keys})`);
  }
  for (const { kind: part, field } of frees) {
    const pointing = isAmong(sql`${sql.identifier(field)}`, ids);
    await db.run(sql`INSERT INTO deletion_links
      SELECT ${stamp}, ${part}, ${field}, ${sql.identifier(field)}, id, ${moveTo} FROM ${tableOf(part)} WHERE ${pointing}`);
    await repoint(db, stamp, { kind: part, field }, pointing, moveTo);
  }
}

/** Deletes softly, with all that the kind's rule takes along. */
export async function deleteRecords(
  db: Db,
  kind: DeletableKind,
  ids: readonly string[],
  { moveTo, partOf }: Options = {},
): Promise<Deletion> {
  const stamp = partOf ?? (await newStamp(db, kind));
  const taken: Taken = new Map();
  await take(db, stamp, taken, kind, isAmong(sql`id`, ids), moveTo);
  if (taken.size === 0) throw new Refusal('error.recordGone');
  for (const [part, gone] of taken) await ruleOf(part).deleted?.(db, gone);
  return (await getDeletion(db, stamp))!;
}

async function erase(db: Db, kind: RecordKind, where: SQL): Promise<void> {
  const gone = sql`${tableOf(kind)} WHERE deleted AND ${where}`;
  await ruleOf(kind).erasing?.(db, await idsOf(db, gone));
  await db.run(sql`UPDATE deletions SET size = size - lost
    FROM (SELECT updatedAt, count(*) AS lost FROM ${gone} GROUP BY updatedAt) WHERE stamp = updatedAt`);
  for (const { kind: part, field, key } of ruleOf(kind).takes ?? []) {
    if (!key && part !== kind)
      await erase(db, part, sql`${sql.identifier(field)} IN (SELECT id FROM ${gone})`);
  }
  await db.run(sql`DELETE FROM ${gone}`);
}

/** Parts of it that were deleted earlier go too, since they have nothing left to come back to. */
export async function deleteForGood(db: Db, stamp: number): Promise<void> {
  for (const kind of (await wholeDeletion(db, stamp))?.kinds.reverse() ?? [])
    await erase(db, kind, isAmong(sql`id`, await stampedIds(db, kind, stamp)));
  await forget(db, sql`stamp = ${stamp}`);
}

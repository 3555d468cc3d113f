import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { RecordKind } from '#/db/records';
import { RECORD_KINDS, tableOf } from '#/db/recordTypes';
import { columns, idsOf, select, selectOne } from '#/db/select';
import { sumBy } from '#/lib/lists';
import { now } from '#/lib/time/clock';
import type { Facts } from './rule';

// Records that were deleted together share one `updatedAt`, their stamp. So a deletion is there for exactly as
// long as its records are, and the tables `deletions` and `deletion_links` only add what the records cannot say.

/** `query` of each kind's deleted records, one after another. */
export const ofEveryKind = (query: (deleted: SQL, kind: RecordKind) => SQL): SQL =>
  sql.join(
    RECORD_KINDS.map((kind) => sql`SELECT * FROM (${query(sql`${tableOf(kind)} WHERE deleted`, kind)})`),
    sql` UNION ALL `,
  );

export const stampedIds = (db: Db, kind: RecordKind, stamp: number): Promise<string[]> =>
  idsOf(db, sql`${tableOf(kind)} WHERE deleted AND updatedAt = ${stamp}`);

/** How many records of each kind carry the stamp. A kind comes after those that it points to. */
async function partsOf(db: Db, stamp: number): Promise<{ kind: RecordKind; count: number }[]> {
  const counts = ofEveryKind(
    (deleted, kind) =>
      sql`SELECT ${kind} AS kind, count(*) AS count FROM ${deleted} AND updatedAt = ${stamp}`,
  );
  return select(db, columns('kind', 'count'), sql`(${counts}) WHERE count > 0`);
}

/** Null once any of it has been cleared for good: a customer must never come back without her entries. */
export async function wholeDeletion(db: Db, stamp: number) {
  const parts = await partsOf(db, stamp);
  const noted = await selectOne<{ kind: RecordKind; size: number; facts: Facts }>(
    db,
    { kind: 'kind', size: 'size', facts: 'json(facts)' },
    sql`deletions WHERE stamp = ${stamp}`,
  );
  const size = sumBy(parts, ({ count }) => count);
  if (size === 0 || size < (noted?.size ?? 0)) return null;
  const { kind, count } = parts.find((part) => part.kind === noted?.kind) ?? parts[0]!;
  return { kind, count, kinds: parts.map((part) => part.kind), facts: noted?.facts ?? {} };
}

export const forget = (db: Db, which: SQL) => db.run(sql`DELETE FROM deletions WHERE ${which}`);

/** Starts a deletion. The notes of those that have since been cleared go here. */
export async function newStamp(db: Db, kind: RecordKind): Promise<number> {
  const oldest = ofEveryKind((deleted) => sql`SELECT min(updatedAt) AS stamp FROM ${deleted}`);
  await forget(db, sql`coalesce(stamp < (SELECT min(stamp) FROM (${oldest})), TRUE)`);
  let stamp = now();
  while ((await partsOf(db, stamp)).length > 0) stamp++;
  await forget(db, sql`stamp = ${stamp}`);
  await db.run(sql`INSERT INTO deletions VALUES (${stamp}, ${kind}, 0, '{}')`);
  return stamp;
}

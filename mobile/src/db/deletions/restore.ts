import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { tableOf } from '#/db/recordTypes';
import { setDeleted, type RecordKind } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { columns, select, selectOne } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { getDeletion } from './list';
import { repoint } from './repoint';
import type { Namers, Restoring } from './rule';
import { DELETION_RULES, ruleOf } from './rules';
import { forget, stampedIds, wholeDeletion } from './stamps';

/** A live record never points to a deleted one. */
async function checkOwners(db: Db, kind: RecordKind, ids: string[], { nameOf }: Restoring): Promise<void> {
  for (const owner of Object.keys(DELETION_RULES) as RecordKind[]) {
    for (const { field } of ruleOf(owner).takes?.filter((link) => link.kind === kind && !link.key) ?? []) {
      const gone = await selectOne<{ updatedAt: number }>(
        db,
        columns('updatedAt'),
        sql`${tableOf(owner)} WHERE deleted
        AND id IN (SELECT ${sql.identifier(field)} FROM ${tableOf(kind)} WHERE ${isAmong(sql`id`, ids)})`,
      );
      if (!gone) continue;
      const first = await getDeletion(db, gone.updatedAt);
      if (!first) throw new Refusal('error.recordGone');
      throw new Refusal('deleted.ownerFirst', { name: nameOf({ ...first, name: first.name ?? '' }) });
    }
  }
}

/** A record that has been pointed elsewhere since stays where it is. */
async function relink(db: Db, stamp: number, owner: RecordKind): Promise<void> {
  for (const { kind, field, fits = 'TRUE' } of ruleOf(owner).frees ?? []) {
    const groups = await select<{ was: string; ids: string[] }>(
      db,
      { was: 'link.was', ids: 'json_group_array(row.id)' },
      sql`deletion_links AS link
        JOIN ${tableOf(kind)} AS row ON row.id = link.id JOIN ${tableOf(owner)} AS owner ON owner.id = link.was
      WHERE link.stamp = ${stamp} AND link.kind = ${kind} AND link.field = ${field}
        AND row.${sql.identifier(field)} IS link.became AND (${sql.raw(fits)}) GROUP BY link.was`,
    );
    for (const { was, ids } of groups) await repoint(db, stamp, { kind, field }, isAmong(sql`id`, ids), was);
  }
}

/** Brings back exactly what one deletion took, or refuses and says why. */
export async function restoreDeletion(db: Db, stamp: number, namers: Namers): Promise<void> {
  const deletion = await wholeDeletion(db, stamp);
  if (!deletion) throw new Refusal('error.recordGone');
  const restoring = { facts: deletion.facts, ...namers };

  const parts = new Map<RecordKind, string[]>();
  for (const kind of deletion.kinds) {
    const ids = await stampedIds(db, kind, stamp);
    await setDeleted(db, kind, ids, false);
    parts.set(kind, ids);
  }
  for (const [kind, ids] of parts) {
    await checkOwners(db, kind, ids, restoring);
    await relink(db, stamp, kind);
    await ruleOf(kind).restored?.(db, ids, restoring);
  }
  await forget(db, sql`stamp = ${stamp}`);
}

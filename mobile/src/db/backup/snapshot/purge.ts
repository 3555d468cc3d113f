import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { undoableImport } from '#/db/files/imports';
import { RECORD_TYPES, type RecordKind } from '#/db/records';
import { isSoftDeleted, KINDS, listReferences } from './kinds';

/** For each kind, its soft-deleted records as a JSON array of `[id, updatedAt]`. */
export type Deletions = [RecordKind, string][];

export async function listDeletions(db: Db): Promise<Deletions> {
  const deletions: Deletions = [];
  // An import is known by its first and last records, which must stay for as long as it can be undone.
  const { firstId = '', lastId = '' } = (await undoableImport(db)) ?? {};
  for (const kind of KINDS.filter(isSoftDeleted)) {
    const [rows] = await db.get<[string]>(
      sql`SELECT json_group_array(json_array(id, updatedAt)) FROM ${RECORD_TYPES[kind].table}
        WHERE deleted AND id NOT IN (${firstId}, ${lastId})`,
    );
    deletions.push([kind, rows]);
  }
  return deletions;
}

/** Clears for good those of the listed records that are still as they were, and that nothing points to. */
export async function purgeDeletions(db: Db, deletions: Deletions): Promise<void> {
  const references = await listReferences(db);
  // Entries go before their customer, who is then free to go too.
  for (const [kind, rows] of [...deletions].reverse()) {
    const unneeded = references
      .filter(({ target, cascades }) => target === kind && !cascades)
      .map(
        (link) =>
          sql` AND NOT EXISTS (SELECT 1 FROM ${RECORD_TYPES[link.kind].table} WHERE ${sql.identifier(link.field)} = gone.id)`,
      );
    await db.run(
      sql`DELETE FROM ${RECORD_TYPES[kind].table} AS gone WHERE deleted
        AND (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${rows}))${sql.join(unneeded)}`,
    );
  }
}

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { forget, ofEveryKind } from '#/db/deletions/stamps';
import { undoableImport } from '#/db/files/imports';
import { RECORD_KINDS, tableOf } from '#/db/recordTypes';
import type { RecordKind } from '#/db/records';
import { selectValue } from '#/db/select';
import { listReferences } from './kinds';

/** For each kind, its soft-deleted records as a JSON array of `[seq, updatedAt]`. */
export type Deletions = Record<RecordKind, string>;
type Seqs = Record<RecordKind, number[]>;

const listed = (seqs: number[]) => sql`(SELECT value FROM json_each(${JSON.stringify(seqs)}))`;

async function byKind<Value>(find: (kind: RecordKind) => Promise<Value>) {
  const found = {} as Record<RecordKind, Value>;
  for (const kind of RECORD_KINDS) found[kind] = await find(kind);
  return found;
}

async function seqsWhere(db: Db, kind: RecordKind, where: SQL): Promise<number[]> {
  return JSON.parse(await selectValue(db, 'json_group_array(seq)', sql`${tableOf(kind)} WHERE ${where}`));
}

/**
 * The records that can go, in order: the deleted ones that pass `where`, and what belongs to those. One that a
 * remaining record points to stays, so that no reference is ever left dangling, whichever way kinds point.
 */
export async function findUnneeded(db: Db, where = (_kind: RecordKind) => sql`TRUE`): Promise<Seqs> {
  const references = await listReferences(db);
  const deleted = await byKind((kind) => seqsWhere(db, kind, sql`deleted AND ${where(kind)}`));
  const needed = await byKind(async () => new Set<number>());
  const without = (kind: RecordKind, seqs: number[]) => seqs.filter((seq) => !needed[kind].has(seq));

  for (;;) {
    const going = await byKind(async (kind) => without(kind, deleted[kind]));
    const links = () => references.filter(({ target }) => going[target].length > 0);

    for (let grown = true; grown;) {
      grown = false;
      for (const { kind, field, target } of links().filter(({ cascades }) => cascades)) {
        const belongs = sql`seq NOT IN ${listed(going[kind])} AND ${sql.identifier(field)} IN (
          SELECT id FROM ${tableOf(target)} WHERE seq IN ${listed(going[target])})`;
        const more = without(kind, await seqsWhere(db, kind, belongs));
        going[kind] = going[kind].concat(more);
        grown ||= more.length > 0;
      }
    }

    let settled = true;
    for (const { kind, field, target } of links()) {
      const isUsed = sql`seq IN ${listed(going[target])} AND id IN (
        SELECT ${sql.identifier(field)} FROM ${tableOf(kind)} WHERE seq NOT IN ${listed(going[kind])})`;
      const used = await seqsWhere(db, target, isUsed);
      for (const seq of used) needed[target].add(seq);
      settled &&= used.length === 0;
    }
    if (settled) return byKind(async (kind) => going[kind].sort((a, b) => a - b));
  }
}

export async function listDeletions(db: Db): Promise<Deletions> {
  // An import is known by its first and last records, which must stay for as long as it can be undone.
  const { firstId = '', lastId = '' } = (await undoableImport(db)) ?? {};
  return byKind((kind) =>
    selectValue<string>(
      db,
      'json_group_array(json_array(seq, updatedAt))',
      sql`${tableOf(kind)} WHERE deleted AND id NOT IN (${firstId}, ${lastId})`,
    ),
  );
}

/** Clears for good those of the listed records that are still as they were, and that nothing needs. */
export async function purgeDeletions(db: Db, deletions: Deletions): Promise<void> {
  const unneeded = await findUnneeded(
    db,
    (kind) => sql`(seq, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${deletions[kind]}))`,
  );
  await db.exec('PRAGMA defer_foreign_keys = ON');
  for (const kind of [...RECORD_KINDS].reverse()) {
    await db.run(sql`DELETE FROM ${tableOf(kind)} WHERE seq IN ${listed(unneeded[kind])}`);
  }
  await forget(db, sql`stamp NOT IN (${ofEveryKind((deleted) => sql`SELECT updatedAt FROM ${deleted}`)})`);
}

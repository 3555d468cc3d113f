import type { Db } from '#/db/book';

export async function addDeletions(db: Db): Promise<void> {
  await db.exec(`
    CREATE TABLE deletions (
      stamp INTEGER PRIMARY KEY, kind TEXT NOT NULL, size INTEGER NOT NULL, facts TEXT NOT NULL
    ) STRICT;

    CREATE TABLE deletion_links (
      stamp INTEGER NOT NULL REFERENCES deletions (stamp) ON DELETE CASCADE,
      kind TEXT NOT NULL, field TEXT NOT NULL, was TEXT NOT NULL, id TEXT NOT NULL, became TEXT,
      PRIMARY KEY (stamp, kind, field, was, id)
    ) STRICT, WITHOUT ROWID`);
  await groupDeleted(db);
}

/**
 * For the records of an older book or snapshot. What was deleted with a record takes its `updatedAt`: a
 * customer's entries were marked just before she was. Nothing is left pointing to a deleted project.
 */
export async function groupDeleted(db: Db): Promise<void> {
  await db.exec(`
    UPDATE transactions SET projectId = NULL WHERE projectId IN (SELECT id FROM projects WHERE deleted);
    UPDATE ledger_entries AS part SET updatedAt = owner.updatedAt FROM customers AS owner
      WHERE owner.id = part.customerId AND owner.deleted AND part.deleted
        AND abs(owner.updatedAt - part.updatedAt) < 2000;
    UPDATE ledger_edits AS part SET deleted = 1, updatedAt = owner.updatedAt FROM ledger_entries AS owner
      WHERE owner.id = part.entryId AND owner.deleted;
    UPDATE stock_moves AS part SET deleted = 1, updatedAt = owner.updatedAt FROM products AS owner
      WHERE owner.id = part.productId AND owner.deleted`);
}

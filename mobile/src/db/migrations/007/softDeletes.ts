import type { Db } from '#/db/book';

export async function addSoftDeletes(db: Db): Promise<void> {
  for (const table of ['categories', 'budgets', 'ledger_edits', 'stock_moves']) {
    await db.exec(`
      ALTER TABLE ${table} ADD COLUMN updatedAt INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE ${table} ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0;
      UPDATE ${table} SET updatedAt = createdAt`);
  }
}

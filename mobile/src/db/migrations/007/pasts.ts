import type { Db } from '#/db/book';

const RECORD = `seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL`;

/** Products and budgets keep what they were, for the reports of earlier months. */
export async function addPasts(db: Db): Promise<void> {
  await db.exec(`
    ALTER TABLE products ADD COLUMN archived INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE budgets ADD COLUMN since TEXT;

    CREATE TABLE product_edits (
      ${RECORD}, productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE, changedOn TEXT NOT NULL,
      name TEXT NOT NULL, sku TEXT, unit TEXT NOT NULL, price INTEGER, currency TEXT NOT NULL,
      lowStockAt INTEGER, archived INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE budget_months (
      ${RECORD}, budgetId TEXT NOT NULL, month TEXT NOT NULL,
      name TEXT NOT NULL, categoryId TEXT REFERENCES categories (id), amount INTEGER NOT NULL,
      currency TEXT NOT NULL, period TEXT NOT NULL, start TEXT, "end" TEXT, lastSpent INTEGER
    ) STRICT`);
}

import type { Db } from '#/db/book';
import { addFold } from './search';

const RECORD = `seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL`;
const KEPT = 'seq, id, createdAt, updatedAt, deleted, productId, delta, reason, date';

/** Costs, and stock moves that are lines of a sale. Their table is made again, since a line may have no product. */
export async function addItems(db: Db): Promise<void> {
  await db.exec(`
    ALTER TABLE products ADD COLUMN cost INTEGER;
    ALTER TABLE product_edits ADD COLUMN cost INTEGER;

    ALTER TABLE stock_moves RENAME TO adjustments;
    CREATE TABLE stock_moves (
      ${RECORD}, productId TEXT REFERENCES products (id) ON DELETE CASCADE,
      delta INTEGER NOT NULL, reason TEXT NOT NULL, date TEXT NOT NULL,
      entryId TEXT REFERENCES ledger_entries (id) ON DELETE CASCADE,
      transactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE, party TEXT, price INTEGER
    ) STRICT;
    INSERT INTO stock_moves (${KEPT}) SELECT ${KEPT} FROM adjustments;
    DROP TABLE adjustments;

    CREATE TABLE cash_receipts (
      ${RECORD}, transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
      number INTEGER NOT NULL
    ) STRICT`);
  await addFold(db, 'products', 'name');
}

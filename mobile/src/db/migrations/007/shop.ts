import type { Db } from '#/db/book';

/**
 * Suppliers, receipt numbers, and sales that hold their "Paid now". That used to be a plain payment, written
 * straight after its sale: sooner than anyone can enter one by hand.
 */
export const completeShop = (db: Db): Promise<void> =>
  db.exec(`
    ALTER TABLE customers ADD COLUMN party TEXT NOT NULL DEFAULT 'customer';
    ALTER TABLE ledger_entries ADD COLUMN saleId TEXT;
    ALTER TABLE ledger_entries ADD COLUMN number INTEGER;

    CREATE TABLE counters (
      seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL, name TEXT NOT NULL, last INTEGER NOT NULL
    ) STRICT;

    UPDATE ledger_entries AS paid SET saleId = sale.id FROM ledger_entries AS sale
    WHERE sale.seq = paid.seq - 1 AND paid.createdAt - sale.createdAt BETWEEN 0 AND 999
      AND sale.kind = 'credit' AND sale.mark IS NULL AND sale.deleted = 0
      AND paid.kind = 'payment' AND paid.mark IS NULL AND paid.deleted = 0 AND paid.description = ''
      AND paid.customerId = sale.customerId AND paid.date = sale.date`);

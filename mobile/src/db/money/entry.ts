import type { Db } from '#/db/book';
import { saveTransaction, type TransactionInput } from './save';
import { saveTransfer, type Transfer } from './transfers';

/** What the transaction form saves. */
export type Entry = { transfer: Transfer } | { transaction: TransactionInput };

export const dateOf = (entry: Entry) => ('transfer' in entry ? entry.transfer : entry.transaction).date;

/** Changes the record with that id, or adds one when there is no id. Returns the id. */
export const storeEntry = (db: Db, id: string | undefined, entry: Entry): Promise<string> =>
  'transfer' in entry ? saveTransfer(db, id, entry.transfer) : saveTransaction(db, id, entry.transaction);

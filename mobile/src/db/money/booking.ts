import type { Db } from '#/db/book';
import { saveTransaction, type TransactionInput } from './save';
import { saveTransfer, type Transfer } from './transfers';

/** What the transaction form saves. */
export type Booking = { transfer: Transfer } | { transaction: TransactionInput };

export const dateOf = (booking: Booking) =>
  ('transfer' in booking ? booking.transfer : booking.transaction).date;

/** Changes the record with that id, or adds one when there is no id. Returns the id. */
export const storeBooking = (db: Db, id: string | undefined, booking: Booking): Promise<string> =>
  'transfer' in booking
    ? saveTransfer(db, id, booking.transfer)
    : saveTransaction(db, id, booking.transaction);

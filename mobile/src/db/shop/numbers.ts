import { eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { saveRecord } from '#/db/records';
import { counters } from '#/db/schema/shop';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';

const bookCounter = async (db: Db) =>
  (await db.select().from(counters).where(eq(counters.name, 'receipt')))[0];

/** The highest number that this book or this phone knows to have been given out. */
export async function lastReceiptNumber(db: Db): Promise<number> {
  const { lastReceipt = 0 } = await readDeviceValues<{ lastReceipt: number }>(db);
  return Math.max((await bookCounter(db))?.last ?? 0, lastReceipt);
}

/**
 * The number of the next receipt or bill. The book's count goes with a backup to a new phone, and the phone's
 * own stays when an older backup is restored: so no number that a customer holds comes again.
 */
export async function takeReceiptNumber(db: Db): Promise<number> {
  const last = (await lastReceiptNumber(db)) + 1;
  await saveRecord(db, 'counters', (await bookCounter(db))?.id, { name: 'receipt', last });
  await writeDeviceValues(db, { lastReceipt: last });
  return last;
}

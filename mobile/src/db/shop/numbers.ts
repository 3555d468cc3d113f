import { eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { saveRecord } from '#/db/records';
import { counters } from '#/db/schema/shop';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';

/**
 * The number of the next receipt or bill. The book's count goes with a backup to a new phone, and the phone's
 * own stays when an older backup is restored: so no number that a customer holds comes again.
 */
export async function takeReceiptNumber(db: Db): Promise<number> {
  const [counter] = await db.select().from(counters).where(eq(counters.name, 'receipt'));
  const { lastReceipt = 0 } = await readDeviceValues<{ lastReceipt: number }>(db);
  const last = Math.max(counter?.last ?? 0, lastReceipt) + 1;
  await saveRecord(db, 'counters', counter?.id, { name: 'receipt', last });
  await writeDeviceValues(db, { lastReceipt: last });
  return last;
}

import { writeBackupState } from '#/db/backup/state';
import type { Db } from '#/db/book';
import { addRecord } from '#/db/records';
import { now, today } from '#/lib/time/clock';
import { firstDayOf, monthOf, shiftMonth } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft, walletDraft } from '#testing/drafts';
import { productDraft } from '#testing/plans';

/** A book in one currency, with something for each card of Home's first screenful. */
export async function addBusyShop(db: Db, currency: string): Promise<void> {
  const date = today();
  const before = firstDayOf(shiftMonth(monthOf(date), -1));
  const walletId = await addRecord(db, 'wallets', walletDraft());
  await addRecord(db, 'wallets', walletDraft({ name: null, kind: 'cash', scope: 'business' }));
  for (const fields of [
    { type: 'income', amount: 18_000_00, date: before },
    { amount: 9_400_00, date: before },
    { type: 'income', amount: 21_500_00, date, walletId },
    { amount: 6_250_00, date },
  ] as const)
    await addRecord(db, 'transactions', transactionDraft({ ...fields, currency }));
  const customerId = await addRecord(db, 'customers', customerDraft({ currency }));
  await addRecord(
    db,
    'ledgerEntries',
    entryDraft(customerId, { amount: 1_180_00, date, promisedDate: date }),
  );
  await addRecord(db, 'products', productDraft({ currency, quantity: 1000, lowStockAt: 5000 }));
  await writeBackupState(db, { warningPutOffAt: now() });
}

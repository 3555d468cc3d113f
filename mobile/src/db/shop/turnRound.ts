import type { Party } from '@ledger/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { changeRecord, changeRecords, getRecord, markDeleted, setDeleted } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { ledgerEntries } from '#/db/schema/shop';
import { exists } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { now } from '#/lib/time/clock';
import { turnLines } from './lines/onCredit';

export const otherParty = (party: Party): Party => (party === 'customer' ? 'supplier' : 'customer');

/**
 * Whether sales and payments can change places with nothing lost. Only a sale has items, parts or a promised date, and
 * only a payment a wallet or a mark other than `opening`.
 */
export const canSwapKinds = async (db: Db, id: string): Promise<boolean> =>
  !(await exists(
    db,
    sql`ledger_entries AS entry WHERE customerId = ${id} AND (mark <> 'opening'
      OR coalesce(walletId, promisedDate, saleId) IS NOT NULL
      OR EXISTS (SELECT 1 FROM stock_moves WHERE entryId = entry.id))`,
  ));

/** Deleted entries too, since they may be brought back. */
async function swapKinds(db: Db, theirs: SQL): Promise<void> {
  const { id, kind } = ledgerEntries;
  const sales = await db
    .select({ id })
    .from(ledgerEntries)
    .where(and(theirs, eq(kind, 'credit')));
  await changeRecords(db, 'ledgerEntries', theirs, { kind: 'credit' });
  await changeRecords(
    db,
    'ledgerEntries',
    isAmong(
      id,
      sales.map((sale) => sale.id),
    ),
    { kind: 'payment' },
  );
}

/**
 * Makes a customer a supplier, or the other way round. Sales become purchases, so what was to get is to give.
 * With `swap` it is the payments that become purchases: for a supplier whose goods were written as money received.
 */
export async function turnRound(db: Db, id: string, swap: boolean): Promise<void> {
  const customer = await getRecord(db, 'customers', id);
  if (!customer) throw new Refusal('ledger.customerGone');
  if (swap && !(await canSwapKinds(db, id))) throw new Refusal('error.notSaved');
  const theirs = eq(ledgerEntries.customerId, id);
  // The entries leave the totals of one side before they join the other's.
  const entryIds = await markDeleted(db, 'ledgerEntries', theirs, now());
  await changeRecord(db, 'customers', id, { party: otherParty(customer.party) });
  if (swap) await swapKinds(db, theirs);
  await setDeleted(db, 'ledgerEntries', entryIds, false);
  await turnLines(db, theirs);
}

import type { Customer, LedgerEdit } from '@ledger/shared';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, getRecord, type Draft } from '#/db/records';
import { customers, ledgerEdits } from '#/db/schema/shop';
import { Refusal } from '#/lib/refusal';

export type EntryDraft = Draft<'ledgerEntries'>;

/** The customer that the entry is for, once the entry has passed the rules. */
async function checkEntry(db: Db, { customerId, date, promisedDate }: EntryDraft): Promise<Customer> {
  if (promisedDate && promisedDate < date) throw new Refusal('ledger.promiseTooEarly', {}, 'promisedDate');
  const customer = await getRecord(db, 'customers', customerId);
  if (!customer) throw new Refusal('ledger.customerGone');
  return customer;
}

/** Returns their ids, in order. A new entry takes its customer out of the archive. */
export async function addEntries(db: Db, drafts: readonly EntryDraft[]): Promise<string[]> {
  const ids = [];
  for (const draft of drafts) {
    const customer = await checkEntry(db, draft);
    if (customer.archived) await changeRecord(db, 'customers', customer.id, { archived: false });
    ids.push(await addRecord(db, 'ledgerEntries', draft));
  }
  return ids;
}

/** Edits an entry or moves it to another customer, and keeps what it said before. */
export async function changeEntry(db: Db, id: string, draft: EntryDraft): Promise<void> {
  const before = await getRecord(db, 'ledgerEntries', id);
  if (!before) throw new Refusal('error.recordGone');
  if ((Object.keys(draft) as (keyof EntryDraft)[]).every((field) => draft[field] === before[field])) return;

  const to = await checkEntry(db, draft);
  const from = await getRecord(db, 'customers', before.customerId);
  if (from?.currency !== to.currency) throw new Refusal('ledger.moveCurrency', {}, 'customerId');
  await addRecord(db, 'ledgerEdits', { ...before, entryId: id });
  await changeRecord(db, 'ledgerEntries', id, draft);
}

/** `customerName` is null when that customer has since been cleared from the book. */
export type EarlierVersion = LedgerEdit & { customerName: string | null };

/** What an entry said before each edit, latest first. */
export async function listEarlierVersions(db: Db, entryId: string): Promise<EarlierVersion[]> {
  return db
    .select({ ...getTableColumns(ledgerEdits), customerName: customers.name })
    .from(ledgerEdits)
    .leftJoin(customers, eq(customers.id, ledgerEdits.customerId))
    .where(eq(ledgerEdits.entryId, entryId))
    .orderBy(desc(ledgerEdits.seq));
}

import type { Customer, LedgerEdit } from '@ledger/shared';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, getRecord, setDeleted, type Draft } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { customers, ledgerEdits, ledgerEntries } from '#/db/schema/shop';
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

/** Deleted entries, each with the currency that its amount was in. */
export type EntryDeletion = { id: string; currency: string }[];

function withCurrencies(db: Db, ids: readonly string[]): Promise<EntryDeletion> {
  return db
    .select({ id: ledgerEntries.id, currency: customers.currency })
    .from(ledgerEntries)
    .innerJoin(customers, eq(customers.id, ledgerEntries.customerId))
    .where(and(isAmong(ledgerEntries.id, ids), isLive(customers)));
}

export async function deleteEntries(db: Db, ids: readonly string[]): Promise<EntryDeletion> {
  await setDeleted(db, 'ledgerEntries', ids, true);
  return withCurrencies(db, ids);
}

/** Refused when a customer has since been deleted, or given a currency in which the amount would be wrong. */
export async function restoreEntries(db: Db, deletion: EntryDeletion): Promise<void> {
  const ids = deletion.map(({ id }) => id);
  const currencies = new Map((await withCurrencies(db, ids)).map(({ id, currency }) => [id, currency]));
  for (const { id, currency } of deletion) {
    if (!currencies.has(id)) throw new Refusal('error.recordGone');
    if (currencies.get(id) !== currency) throw new Refusal('ledger.undoCurrency');
  }
  await setDeleted(db, 'ledgerEntries', ids, false);
}

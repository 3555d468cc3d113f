import type { Book, Db } from '#/db/book';
import { addCustomers, type CustomerDetails } from '#/db/shop/customers';
import { saveEntry, type EntryDraft } from '#/db/shop/saveEntry';
import { customerDraft, entryDraft } from './drafts';

export async function addEntries(db: Db, drafts: EntryDraft[]): Promise<string[]> {
  const ids = [];
  for (const draft of drafts) ids.push(await saveEntry(db, undefined, draft));
  return ids;
}

/** Adds a customer and their entries. */
export async function addAccount(
  db: Db,
  details: Partial<CustomerDetails>,
  ...entries: Partial<EntryDraft>[]
): Promise<{ id: string; entryIds: string[] }> {
  const [id = ''] = await addCustomers(db, [customerDraft(details)]);
  const drafts = entries.map((fields) => entryDraft(id, fields));
  return { id, entryIds: await addEntries(db, drafts) };
}

export const customerWith = (
  book: Book,
  details: Partial<CustomerDetails>,
  ...entries: Partial<EntryDraft>[]
) => book.write(addAccount, details, ...entries);

export const sale = (amount: number, date = '2026-06-30'): Partial<EntryDraft> => ({ amount, date });
export const payment = (amount: number, date?: string): Partial<EntryDraft> => ({
  ...sale(amount, date),
  kind: 'payment',
});

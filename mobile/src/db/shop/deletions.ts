import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { DeletionRules, Facts, Restoring } from '#/db/deletions/rule';
import { ofCustomer } from '#/db/derived/declaration';
import { changeRecords } from '#/db/records';
import { isAmong } from '#/db/schema/columns';
import { customers, ledgerEntries } from '#/db/schema/shop';
import { exists } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { turnLines } from './lines/onCredit';
import { repriceReturnsBeside } from './lines/returns';

/** The currency that the entries' amounts are in, by customer. */
async function currenciesOf(db: Db, entryIds: string[]): Promise<Facts> {
  const rows = await db
    .selectDistinct({ id: customers.id, currency: customers.currency })
    .from(ledgerEntries)
    .innerJoin(customers, eq(customers.id, ledgerEntries.customerId))
    .where(isAmong(ledgerEntries.id, entryIds));
  return Object.fromEntries(rows.map(({ id, currency }) => [id, currency]));
}

/** A customer with no entries left can be given another currency, in which the amount would be wrong. */
async function checkCurrencies(db: Db, entryIds: string[], { facts }: Restoring): Promise<void> {
  for (const [id, currency] of Object.entries(await currenciesOf(db, entryIds)))
    if ((facts[id] ?? currency) !== currency) throw new Refusal('ledger.undoCurrency');
}

/** A payment comes back standing alone if its sale has since been moved or changed, or been given another such part. */
const STRANDED = sql`saleId IS NOT NULL AND (
  NOT EXISTS (SELECT 1 FROM ledger_entries AS sale
    WHERE sale.id = ledger_entries.saleId AND sale.kind = 'credit' AND sale.mark IS NULL
      AND sale.customerId = ledger_entries.customerId AND sale.date <= ledger_entries.date)
  OR mark IS NOT 'return' AND EXISTS (SELECT 1 FROM ledger_entries AS part
    WHERE part.saleId = ledger_entries.saleId AND part.deleted = 0
      AND part.mark IS ledger_entries.mark AND part.seq <> ledger_entries.seq))`;

async function entriesRestored(db: Db, ids: string[], restoring: Restoring): Promise<void> {
  await checkCurrencies(db, ids, restoring);
  await changeRecords(db, 'ledgerEntries', and(isAmong(ledgerEntries.id, ids), STRANDED), { saleId: null });
  await turnLines(db, isAmong(ledgerEntries.id, ids));
  await repriceReturnsBeside(db, ids);
}

async function checkClosedOnce(db: Db, ids: string[]): Promise<void> {
  const twice = sql`closings AS back JOIN closings AS other USING (walletId, date, currency)
    WHERE ${isAmong(sql`back.id`, ids)} AND other.id <> back.id AND other.deleted = 0`;
  if (await exists(db, twice)) throw new Refusal('cash.closedSince');
}

export const shopDeletions = {
  customers: { shown: { name: 'row.name' }, takes: [{ kind: 'ledgerEntries', field: 'customerId' }] },
  ledgerEntries: {
    shown: {
      name: ofCustomer('name'),
      amount: 'row.amount',
      currency: `coalesce(facts ->> row.customerId, ${ofCustomer('currency')})`,
      date: 'row.date',
    },
    takes: [
      { kind: 'ledgerEdits', field: 'entryId' },
      { kind: 'ledgerEntries', field: 'saleId' },
      { kind: 'stockMoves', field: 'entryId' },
    ],
    deleting: currenciesOf,
    deleted: repriceReturnsBeside,
    restored: entriesRestored,
  },
  closings: {
    shown: { amount: 'row.counted', currency: 'row.currency', date: 'row.date' },
    restored: checkClosedOnce,
  },
} satisfies DeletionRules;

import { eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { DeletionRules, Facts, Restoring } from '#/db/deletions/rule';
import { isAmong } from '#/db/schema/columns';
import { customers, ledgerEntries } from '#/db/schema/shop';
import { Refusal } from '#/lib/refusal';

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

const ofCustomer = (column: string) => `(SELECT ${column} FROM customers WHERE id = row.customerId)`;

export const shopDeletions = {
  customers: { shown: { name: 'row.name' }, takes: [{ kind: 'ledgerEntries', field: 'customerId' }] },
  ledgerEntries: {
    shown: {
      name: ofCustomer('name'),
      amount: 'row.amount',
      currency: `coalesce(facts ->> row.customerId, ${ofCustomer('currency')})`,
      date: 'row.date',
    },
    takes: [{ kind: 'ledgerEdits', field: 'entryId' }],
    deleting: currenciesOf,
    restored: checkCurrencies,
  },
} satisfies DeletionRules;

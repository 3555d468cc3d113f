import type { Customer, LedgerEntry, Party } from '@ledger/shared';
import { and, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { effectOf } from '#/db/derived/figures';
import { changeRecord, insertRecords, newRecord, type Draft } from '#/db/records';
import { isLive, sumOf } from '#/db/schema/columns';
import { customers, customerTotals } from '#/db/schema/shop';
import { columns, exists, select } from '#/db/select';
import { Refusal } from '#/lib/refusal';
import { TRADE } from '#/lib/shop/figures';
import { isSamePhone, readPhoneSearch } from '#/lib/shop/phone';
import { fold } from '#/lib/text/fold';
import type { Day } from '#/lib/time/days';
import { hasPhone, standingColumns, type ListedCustomer } from './customerList';
import { unpaidOn } from './dues/unpaid';

export type CustomerStanding = Customer &
  Pick<ListedCustomer, 'balance' | 'overdue' | 'lastPayment'> & {
    /** The part of the balance that is dated after today. */
    ahead: number;
    entryCount: number;
    hasOpening: boolean;
  };

/** Null when there is no such customer, or they have been deleted. */
export async function getCustomer(db: Db, id: string, today: Day): Promise<CustomerStanding | null> {
  const [customer] = await db
    .select({
      ...getTableColumns(customers),
      ...standingColumns(today, await unpaidOn(db, today, id)),
      ahead: sql<number>`(SELECT ${sumOf(sql.raw(effectOf(TRADE, 'entry')))} FROM ledger_entries AS entry
        WHERE entry.customerId = customers.id AND entry.deleted = 0 AND entry.date > ${today})`,
      entryCount: sql<number>`coalesce(${customerTotals.count}, 0)`,
      hasOpening: sql`coalesce(${customerTotals.openingDue} + ${customerTotals.openingAdvance}, 0)`.mapWith(
        Boolean,
      ),
    })
    .from(customers)
    .leftJoin(customerTotals, eq(customerTotals.customerId, customers.id))
    .where(and(eq(customers.id, id), isLive(customers)));
  return customer ?? null;
}

/** Whether any of their entries moved a shop wallet or the stock, which deleting them would undo. */
export const hasMovedCashOrStock = (db: Db, id: string): Promise<boolean> =>
  exists(
    db,
    sql`ledger_entries AS entry WHERE customerId = ${id} AND deleted = 0 AND (walletId IS NOT NULL
      OR EXISTS (SELECT 1 FROM stock_moves WHERE entryId = entry.id AND productId IS NOT NULL))`,
  );

type CustomerWithBalance = Pick<CustomerStanding, 'id' | 'name' | 'phone' | 'note' | 'currency' | 'balance'>;

/** All of them, archived ones too, in the order of their folded names. */
export const listCustomers = (db: Db, party: Party = 'customer'): Promise<CustomerWithBalance[]> =>
  select(
    db,
    columns('id', 'name', 'phone', 'note', 'currency', 'balance'),
    sql`customers WHERE deleted = 0 AND party = ${party} ORDER BY fold, seq`,
  );

/** The fields of a customer that a person fills in. */
export type CustomerDetails = Omit<Draft<'customers'>, 'party' | 'archived' | 'remindedAt'> & {
  party?: Party;
};
/** A due (credit) or an advance (payment) carried over from a paper book, and the date that it runs from. */
export type Opening = Pick<LedgerEntry, 'kind' | 'amount' | 'date'>;

type DetailsAndOpening = CustomerDetails & { opening?: Opening | null };

function openingEntries(customerId: string, opening?: Opening | null): LedgerEntry[] {
  if (!opening) return [];
  return [
    newRecord('ledgerEntries', {
      ...opening,
      customerId,
      mark: 'opening',
      promisedDate: null,
      saleId: null,
      number: null,
      walletId: null,
      description: '',
    }),
  ];
}

/** Returns their ids, in order. */
export async function addCustomers(db: Db, added: readonly DetailsAndOpening[]): Promise<string[]> {
  const records = added.map((details) =>
    newRecord('customers', { party: 'customer', ...details, archived: false, remindedAt: null }),
  );
  await insertRecords(db, 'customers', records);
  await insertRecords(
    db,
    'ledgerEntries',
    records.flatMap(({ id }, index) => openingEntries(id, added[index]?.opening)),
  );
  return records.map(({ id }) => id);
}

/** Only `turnRound` makes a customer a supplier. */
export async function changeCustomer(
  db: Db,
  id: string,
  { opening, party: _kept, ...details }: DetailsAndOpening,
): Promise<void> {
  const [withEntries] = await db
    .select({ currency: customers.currency })
    .from(customers)
    .innerJoin(customerTotals, eq(customerTotals.customerId, customers.id))
    .where(eq(customers.id, id));
  if (withEntries && withEntries.currency !== details.currency)
    throw new Refusal('ledger.currencyFixed', {}, 'currency');
  await changeRecord(db, 'customers', id, opening ? { ...details, archived: false } : details);
  await insertRecords(db, 'ledgerEntries', openingEntries(id, opening));
}

/** The names of other customers who have this name, or this phone number. */
export async function findLookalikes(
  db: Db,
  { id = '', party = 'customer', name, phone }: { id?: string; party?: Party; name: string; phone: string },
  country: string | null,
): Promise<{ sameName: string | null; samePhone: string | null }> {
  const folded = fold(name).trim().replace(/\s+/g, ' ');
  const number = readPhoneSearch(phone, country);
  const others = await db
    .select({ name: customers.name, fold: customers.fold, phone: customers.phone })
    .from(customers)
    .where(
      and(
        isLive(customers),
        eq(customers.party, party),
        ne(customers.id, id),
        or(eq(customers.fold, folded), number && number.digits.length > 5 ? hasPhone(number) : undefined),
      ),
    );
  return {
    sameName: others.find((other) => other.fold === folded)?.name ?? null,
    samePhone: others.find((other) => other.phone && isSamePhone(other.phone, phone, country))?.name ?? null,
  };
}

export async function setArchived(db: Db, id: string, archived: boolean): Promise<void> {
  const [customer] = await db
    .select({ balance: customers.balance })
    .from(customers)
    .where(eq(customers.id, id));
  if (archived && customer?.balance) throw new Refusal('ledger.archiveUnsettled');
  await changeRecord(db, 'customers', id, { archived });
}

import type { Party } from '@ledger/shared';
import { and, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { sharesOf } from '#/db/derived/figures';
import { isAmong, isLive } from '#/db/schema/columns';
import { customers } from '#/db/schema/shop';
import { columns, select } from '#/db/select';
import { TRADE } from '#/lib/shop/figures';
import { PHONE_MARKS, readPhoneSearch, type PhoneSearch } from '#/lib/shop/phone';
import { fold } from '#/lib/text/fold';
import type { Day } from '#/lib/time/days';
import { ORDERS, type CustomerSort } from './customerOrder';
import { unpaidOn, type Unpaid } from './dues/unpaid';

export type CustomerFilter = 'all' | 'owing' | 'overdue' | 'advance' | 'settled' | 'archived';

export interface CustomerQuery {
  today: Day;
  /** Customers unless it says otherwise. */
  party?: Party | 'any';
  sort?: CustomerSort;
  /** Whose alphabet the order by name follows. */
  language?: string;
  filter?: CustomerFilter;
  /** Only those who owe something in this ageing band. */
  band?: number;
  currency?: string;
  /** Part of a name or phone number. It finds archived customers too. */
  search?: string;
  /** The shop's country, whose prefix a searched number may carry. */
  country?: string | null;
}

/** An archived customer comes back into view as soon as an edit or an import unsettles them. */
const isArchived = sql<boolean>`(customers.archived AND customers.balance = 0)`.mapWith(Boolean);

const FILTERS: Record<CustomerFilter, (query: CustomerQuery, unpaid: Unpaid) => SQL | undefined> = {
  all: ({ search }) => (search?.trim() ? undefined : not(isArchived)),
  owing: () => sql`customers.balance > 0`,
  overdue: (_query, { overdue }) => sql`${overdue} > 0`,
  advance: () => sql`customers.balance < 0`,
  settled: () => sql`customers.balance = 0 AND NOT customers.archived`,
  archived: () => isArchived,
};

const phoneDigits = sql.raw(
  PHONE_MARKS.reduce((text, mark) => `replace(${text}, '${mark}', '')`, 'customers.phone'),
);

export function hasPhone({ digits, starts }: PhoneSearch): SQL | undefined {
  // A number's own digits follow its trunk zero, or else a country code of up to three digits.
  const latestStart = sql`iif(${phoneDigits} GLOB '0[1-9]*', 1, 4)`;
  return or(
    sql`instr(${phoneDigits}, ${digits})`,
    ...starts.map((start) => sql`instr(ltrim(${phoneDigits}, '0'), ${start}) BETWEEN 1 AND ${latestStart}`),
  );
}

function isFound(search: string, country: string | null): SQL | undefined {
  const words = fold(search).split(/\s+/).filter(Boolean);
  const phone = readPhoneSearch(search, country);
  return or(
    and(...words.map((word) => sql`instr(customers.fold, ${word})`)),
    phone ? hasPhone(phone) : undefined,
  );
}

function matches(query: CustomerQuery, unpaid: Unpaid): SQL | undefined {
  const { party = 'customer', filter = 'all', band, currency, search = '', country = null } = query;
  return and(
    isLive(customers),
    party === 'any' ? undefined : eq(customers.party, party),
    currency ? eq(customers.currency, currency) : undefined,
    isFound(search, country),
    FILTERS[filter](query, unpaid),
    band === undefined ? undefined : sql`${unpaid.inBand(band)} > 0`,
  );
}

type Payment = { date: Day; amount: number };

const IS_COLLECTED = sql.raw(`${sharesOf(TRADE, 'entry').collected} <> 0`);

/** The figures that are worked out for a customer wherever one is shown. */
export const standingColumns = (today: Day, { overdue }: Unpaid) => ({
  archived: isArchived,
  overdue,
  /** The latest money paid by today. */
  lastPayment:
    sql`(SELECT json_object('date', entry.date, 'amount', entry.amount) FROM ledger_entries AS entry
    WHERE entry.customerId = customers.id AND entry.deleted = 0 AND ${IS_COLLECTED}
      AND entry.date <= ${today}
    ORDER BY entry.date DESC, entry.seq DESC LIMIT 1)`.mapWith((json: string): Payment | null =>
      JSON.parse(json),
    ),
});

export interface ListedCustomer {
  id: string;
  party: Party;
  name: string;
  phone: string | null;
  currency: string;
  balance: number;
  archived: boolean;
  overdue: number;
  remindedAt: number | null;
  lastPayment: Payment | null;
  /** Read only for the list that is sorted by it. */
  oldestDue: Day | null;
  /** The part of the balance that lies in the query's band. */
  inBand: number | null;
}

const PAGE_SIZE = 30;

/** The cursor is how many customers came before: a write has every page read again. */
export async function pageCustomers(
  db: Db,
  query: CustomerQuery,
  before: number | null,
): Promise<Page<ListedCustomer, number>> {
  const end = (before ?? 0) + PAGE_SIZE;
  const unpaid = await unpaidOn(db, query.today);
  // The page is chosen first, so that figures are worked out for its rows alone.
  const listed = await ORDERS[query.sort ?? 'due'](db, matches(query, unpaid), end + 1, {
    language: query.language ?? 'en',
    unpaid,
  });
  const page = listed.slice(end - PAGE_SIZE, end);
  const { seq, id, party, name, phone, currency, balance, remindedAt } = customers;
  const rows = await db
    .select({
      ...{ seq, id, party, name, phone, currency, balance, remindedAt },
      ...standingColumns(query.today, unpaid),
      oldestDue: query.sort === 'oldest' ? unpaid.oldestDue : sql<null>`NULL`,
      inBand: query.band === undefined ? sql<null>`NULL` : unpaid.inBand(query.band),
    })
    .from(customers)
    .where(isAmong(seq, page));
  rows.sort((a, b) => page.indexOf(a.seq) - page.indexOf(b.seq));
  return { rows, next: listed.length > end ? end : null };
}

/** Everyone that the query lists, least recently reminded first, so that a broken-off round carries on. */
export async function listReminderTurns(db: Db, query: CustomerQuery): Promise<string[]> {
  const rows = await db
    .select({ id: customers.id })
    .from(customers)
    .where(matches(query, await unpaidOn(db, query.today)))
    .orderBy(customers.remindedAt, customers.currency, desc(customers.balance), customers.fold);
  return rows.map(({ id }) => id);
}

const RECENT_CUSTOMERS = 8;
/** How far back to look for them, so that it costs the same in any size of book. */
const RECENT_ENTRIES = 60;

/** Those who last had an entry written, whatever its date. */
export const recentCustomers = (
  db: Db,
  party: Party = 'customer',
): Promise<Pick<ListedCustomer, 'id' | 'name'>[]> =>
  select(
    db,
    columns('id', 'name'),
    sql`(SELECT seq, customerId FROM ledger_entries NOT INDEXED WHERE deleted = 0
      ORDER BY seq DESC LIMIT ${RECENT_ENTRIES}) AS entry
    CROSS JOIN customers ON customers.id = entry.customerId
    WHERE party = ${party} AND NOT ${isArchived}
    GROUP BY entry.customerId ORDER BY max(entry.seq) DESC LIMIT ${RECENT_CUSTOMERS}`,
  );

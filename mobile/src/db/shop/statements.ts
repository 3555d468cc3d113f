import type { LedgerEntry, Party } from '@ledger/shared';
import { and, between, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { effectOf, sumsOf } from '#/db/derived/figures';
import { olderThan, pageByDate, type DateCursor } from '#/db/paging';
import { isLive, sumOf } from '#/db/schema/columns';
import { customers, ledgerEntries } from '#/db/schema/shop';
import { asObject } from '#/db/select';
import { TRADE, type Trade } from '#/lib/shop/figures';
import type { Period } from '#/lib/time/days';

const { seq, id, customerId, kind, mark, amount, date, promisedDate, description, saleId, number } =
  ledgerEntries;

/** What a list shows of an entry, and `seq`, by which it pages. */
export type ListedEntry = Omit<LedgerEntry, 'createdAt' | 'updatedAt' | 'deleted' | 'walletId'> & {
  seq: number;
  edited: boolean;
};

const listedEntryColumns = {
  ...{ seq, id, customerId, kind, mark, amount, date, promisedDate, description, saleId, number },
  edited: sql`EXISTS (SELECT 1 FROM ledger_edits WHERE entryId = ledger_entries.id)`.mapWith(Boolean),
};

/** `balance` is the customer's balance after this entry. */
export type RunningEntry = ListedEntry & { balance: number };

const entriesOf = (customer: string | typeof customers.id) =>
  and(eq(customerId, customer), isLive(ledgerEntries));

/** A customer's balance without the later entries. It counts back from today's, so recent pages cost least. */
const balanceWithout = (later: SQL) => sql<number>`customers.balance - (
  SELECT ${sumOf(sql.raw(effectOf(TRADE, 'ledger_entries')))} FROM ${ledgerEntries}
  WHERE ${entriesOf(customers.id)} AND ${later})`;

/** The customer's balance just before an entry. */
export async function balanceBefore(
  db: Db,
  entry: Pick<LedgerEntry, 'id' | 'customerId' | 'date'>,
): Promise<number> {
  const itsSeq = sql`(SELECT own.seq FROM ledger_entries AS own WHERE own.id = ${entry.id})`;
  return balanceOf(db, entry.customerId, sql`(${date}, ${seq}) >= (${entry.date}, ${itsSeq})`);
}

async function balanceOf(db: Db, customer: string, without: SQL): Promise<number> {
  const [found] = await db
    .select({ balance: balanceWithout(without) })
    .from(customers)
    .where(eq(customers.id, customer));
  return found?.balance ?? 0;
}

async function runningEntries(
  db: Db,
  customer: string,
  period: Period,
  after: DateCursor | null,
  limit: number,
) {
  const later = after ? sql`(${date}, ${seq}) >= (${after.date}, ${after.seq})` : gt(date, period.to);
  const entries = await db
    .select(listedEntryColumns)
    .from(ledgerEntries)
    .where(and(entriesOf(customer), between(date, period.from, after?.date ?? period.to), olderThan(after)))
    .orderBy(desc(date), desc(seq))
    .limit(limit);

  let running = await balanceOf(db, customer, later);
  return entries.map((entry): RunningEntry => {
    const balance = running;
    running -= TRADE.effectOf(entry);
    return { ...entry, balance };
  });
}

const PAGE_SIZE = 30;

/** Newest first; within a day, the last written comes first. */
export async function pageEntries(
  db: Db,
  { customerId: customer, period }: { customerId: string; period: Period },
  cursor: DateCursor | null,
): Promise<Page<RunningEntry, DateCursor>> {
  return pageByDate(await runningEntries(db, customer, period, cursor, PAGE_SIZE + 1), PAGE_SIZE);
}

/** Every entry of the period, oldest first. */
export async function listEntries(db: Db, customer: string, period: Period): Promise<RunningEntry[]> {
  return (await runningEntries(db, customer, period, null, Number.MAX_SAFE_INTEGER)).reverse();
}

/** One customer's period: the balance of `trade` leads from `broughtForward` to `closing`. */
export interface PeriodStanding {
  customerId: string;
  name: string;
  phone: string | null;
  currency: string;
  broughtForward: number;
  trade: Trade;
  closing: number;
  /** The number of entries in the period. */
  count: number;
}

/** Of one party, or else of the customers or the suppliers; archived ones too. Highest closing due first. */
export async function periodStandings(
  db: Db,
  { from, to }: Period,
  of: { customerId?: string; currency?: string; party?: Party },
): Promise<PeriodStanding[]> {
  const rows = await db
    .select({
      customerId: customers.id,
      name: customers.name,
      phone: customers.phone,
      currency: customers.currency,
      trade: asObject(sumsOf(TRADE, 'ledger_entries')).mapWith((json: string): Trade => JSON.parse(json)),
      closing: balanceWithout(gt(date, to)).as('closing'),
      count: sql<number>`count(${seq})`,
    })
    .from(customers)
    .leftJoin(ledgerEntries, and(entriesOf(customers.id), between(date, from, to)))
    .where(
      and(
        isLive(customers),
        of.customerId ? eq(customers.id, of.customerId) : eq(customers.party, of.party ?? 'customer'),
        of.currency ? eq(customers.currency, of.currency) : undefined,
      ),
    )
    .groupBy(customers.seq)
    .orderBy(customers.currency, sql`closing DESC`, customers.fold);
  return rows.map((row) => ({ ...row, broughtForward: row.closing - TRADE.balanceOf(row.trade) }));
}

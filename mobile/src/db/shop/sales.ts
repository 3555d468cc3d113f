import type { LedgerEntry } from '@ledger/shared';
import { and, desc, eq, isNull, lte, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { getRecord } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { ledgerEntries } from '#/db/schema/shop';
import { ownWords } from '#/lib/shop/lines';
import { linesOf, type StoredLine } from './lines/read';

// A sale, or a purchase, is a credit entry together with the payments that name it.

/** The payments that are made with a sale and edited in it, by their marks. A return comes later. */
export const PART_MARKS = { discount: 'discount', paidNow: null } as const;
export type PartName = keyof typeof PART_MARKS;

export const isSale = ({ kind, mark }: Pick<LedgerEntry, 'kind' | 'mark'>): boolean =>
  kind === 'credit' && !mark;

const isPart = ({ saleId, mark }: Pick<LedgerEntry, 'saleId' | 'mark'>): boolean =>
  !!saleId && mark !== 'return';

export type WholeEntry = LedgerEntry &
  Record<PartName, LedgerEntry | null> & {
    returns: LedgerEntry[];
    lines: StoredLine[];
    /** Its description, without the names of its lines. */
    words: string;
  };

/** An entry with all that names it. Asked for a part, it gives that part's sale. Null when it is gone. */
export async function getWholeEntry(db: Db, id: string): Promise<WholeEntry | null> {
  const asked = await getRecord(db, 'ledgerEntries', id);
  if (!asked) return null;
  const entry = (isPart(asked) && (await getRecord(db, 'ledgerEntries', asked.saleId!))) || asked;
  const linked = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.saleId, entry.id), isLive(ledgerEntries)))
    .orderBy(ledgerEntries.seq);
  const part = (name: PartName) => linked.find(({ mark }) => mark === PART_MARKS[name]) ?? null;
  const lines = await linesOf(db, { entryId: entry.id });
  return {
    ...entry,
    lines,
    words: ownWords(entry.description, lines),
    discount: part('discount'),
    paidNow: part('paidNow'),
    returns: linked.filter(({ mark }) => mark === 'return'),
  };
}

type ListedSale = Pick<LedgerEntry, 'id' | 'date' | 'amount' | 'description'>;

export type Return = Pick<LedgerEntry, 'customerId' | 'date' | 'saleId'>;

const SALES_TO_PICK_FROM = 100;

/** The customer's latest sales by the day of a return, latest first, with the one that it names if that is one too. */
export async function returnableSales(db: Db, back: Return): Promise<ListedSale[]> {
  const { seq, id, customerId, kind, mark, date, amount, description } = ledgerEntries;
  const theirs = and(
    eq(customerId, back.customerId),
    isLive(ledgerEntries),
    lte(date, back.date),
    eq(kind, 'credit'),
    isNull(mark),
  );
  const sales = (only?: SQL) =>
    db.select({ id, date, amount, description }).from(ledgerEntries).where(and(theirs, only));
  const latest = await sales().orderBy(desc(date), desc(seq)).limit(SALES_TO_PICK_FROM);
  if (!back.saleId || latest.some((sale) => sale.id === back.saleId)) return latest;
  return [...latest, ...(await sales(eq(id, back.saleId)))];
}

/** The sale that was picked, if it is this customer's and no later than the return; or else their latest. */
export async function saleOfReturn(db: Db, back: Return, id?: string): Promise<string | null> {
  const sales = (await returnableSales(db, back)).map((sale) => sale.id).filter((sale) => sale !== id);
  return sales.find((sale) => sale === back.saleId) ?? sales[0] ?? null;
}

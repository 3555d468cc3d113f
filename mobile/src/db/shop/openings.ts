import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isLive } from '#/db/schema/columns';
import { customers, ledgerEntries } from '#/db/schema/shop';
import { now } from '#/lib/time/clock';
import type { Day } from '#/lib/time/days';

/** An entry as its form holds it. `id` is that of a stored one. */
export interface DatedEntry {
  id?: string;
  customerId: string;
  date: Day;
  isOpening: boolean;
}

/** The two days, if saving this would put an entry before the customer's balance from the paper book. */
export async function entryBeforeOpening(
  db: Db,
  { id = '', customerId, date, isOpening }: DatedEntry,
): Promise<{ entry: Day; opening: Day } | null> {
  const { mark, date: otherDate } = ledgerEntries;
  const [other] = await db
    .select({ date: otherDate })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.customerId, customerId),
        isLive(ledgerEntries),
        isOpening
          ? and(lt(otherDate, date), sql`${mark} IS NOT 'opening'`)
          : and(gt(otherDate, date), eq(mark, 'opening')),
        sql`${ledgerEntries.id} <> ${id}`,
      ),
    )
    .orderBy(otherDate)
    .limit(1);
  if (!other) return null;
  return isOpening ? { entry: other.date, opening: date } : { entry: date, opening: other.date };
}

/** A paper book is being copied while one of the last few customers came with a balance a short while ago. */
const COPYING = { customers: 5, milliseconds: 15 * 60_000 };

/** What the customer last copied from a paper book had, and the next is likely to share. Null when none is being copied. */
export async function lastCopied(db: Db): Promise<{ openingDate: Day; language: string | null } | null> {
  const { seq, id, language, createdAt } = customers;
  const recent = db
    .select({ seq, id, language, createdAt })
    .from(customers)
    .orderBy(desc(seq))
    .limit(COPYING.customers)
    .as('recent');
  const [copied] = await db
    .select({ openingDate: ledgerEntries.date, language: recent.language })
    .from(recent)
    .crossJoin(ledgerEntries)
    .where(
      and(
        gt(recent.createdAt, now() - COPYING.milliseconds),
        eq(ledgerEntries.customerId, recent.id),
        isLive(ledgerEntries),
        eq(ledgerEntries.mark, 'opening'),
      ),
    )
    .orderBy(desc(recent.seq))
    .limit(1);
  return copied ?? null;
}

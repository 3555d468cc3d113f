import type { Repeat } from '@ledger/shared';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { listWallets } from '#/db/money/wallets';
import { isLive } from '#/db/schema/columns';
import { repeats } from '#/db/schema/repeats';
import { lastComingDay } from '#/lib/home/coming';
import { isLongOverdue, nextDay, openDays } from '#/lib/money/repeats';
import type { Day } from '#/lib/time/days';

export type ListedRepeat = Repeat & {
  /** Null once it has ended. */
  next: Day | null;
  /** Why she has to look at it before it is saved again. */
  held: 'wallet' | 'clock' | null;
};

const AFTER_EVERY_DAY = '9';

/** Soonest first, then those that have ended. */
export async function listRepeats(db: Db, today: Day): Promise<ListedRepeat[]> {
  const stored = await db.select().from(repeats).where(isLive(repeats)).orderBy(repeats.seq);
  if (stored.length === 0) return [];
  const archived = new Set<string | null>(
    (await listWallets(db)).flatMap((wallet) => (wallet.archived ? wallet.id : [])),
  );
  const listed = stored.map((repeat): ListedRepeat => {
    const { walletId, toWalletId, currency, toCurrency } = repeat;
    const next = nextDay(repeat);
    // Deleting one wallet of a transfer can leave the other on both sides.
    const lost =
      archived.has(walletId) ||
      archived.has(toWalletId) ||
      (walletId === toWalletId && currency === toCurrency);
    const doubtful = repeat.savesItself && next && isLongOverdue(next, today);
    return { ...repeat, next, held: lost ? 'wallet' : doubtful ? 'clock' : null };
  });
  const turn = ({ next }: ListedRepeat) => next ?? AFTER_EVERY_DAY;
  return listed.sort((a, b) => Number(turn(a) > turn(b)) - Number(turn(a) < turn(b)));
}

export async function walletHasRepeats(db: Db, id: string): Promise<boolean> {
  const inIt = or(eq(repeats.walletId, id), eq(repeats.toWalletId, id));
  return (await db.$count(repeats, and(isLive(repeats), inIt))) > 0;
}

/** `waiting` counts its days up to today. */
export type DueRepeat = ListedRepeat & { next: Day; waiting: number };

/** What is due, or will be within a week. */
export async function dueRepeats(db: Db, today: Day): Promise<DueRepeat[]> {
  const last = lastComingDay(today);
  return (await listRepeats(db, today)).flatMap(({ next, ...repeat }) =>
    next && next <= last && !repeat.pausedOn
      ? { ...repeat, next, waiting: openDays(repeat, today).length }
      : [],
  );
}

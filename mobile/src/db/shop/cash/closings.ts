import type { Closing } from '@ledger/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import type { Deletion } from '#/db/deletions/list';
import { inWallet } from '#/db/derived/money';
import { linkedTo } from '#/db/money/links';
import { PLAIN } from '#/db/money/save';
import { liveWallet, placeIn } from '#/db/money/wallets';
import { olderThan, pageByDate, type DateCursor } from '#/db/paging';
import { saveRecord } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { closings } from '#/db/schema/shop';
import { columns, select } from '#/db/select';
import { sumBy } from '#/lib/lists';
import { asChange, MONEY } from '#/lib/money/figures';
import { Refusal } from '#/lib/refusal';
import { CASH_MOVES, explanationOf, stillAgrees, type CashDay, type CashMoveKind } from '#/lib/shop/cash';
import { today } from '#/lib/time/clock';
import { cashDay } from './day';
import { addCashMove, categoryOfMove } from './moves';

type ClosedDay = Pick<Closing, 'walletId' | 'currency' | 'date'>;

const isOn = (table: typeof closings | typeof transactions, day: ClosedDay) =>
  and(isLive(table), inWallet(day.walletId), eq(table.date, day.date), eq(table.currency, day.currency));

/** The day's closing, if it has one, and the records as which its difference was booked. */
async function closedAs(db: Db, day: ClosedDay) {
  const [closing] = await db.select().from(closings).where(isOn(closings, day));
  const counts = await db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(isOn(transactions, day), eq(transactions.mark, 'count')));
  const transfer = closing?.transferId ? await linkedTo(db, closing.transferId) : [];
  const isOfDay = ({ walletId, date, currency }: ClosedDay) =>
    walletId === day.walletId && date === day.date && currency === day.currency;
  return {
    closing,
    countIds: counts.map(({ id }) => id),
    /** None once she has moved the transfer to another day or wallet. */
    toOwner: transfer.filter(isOfDay),
    ownWalletId: transfer.find(({ walletId }) => walletId !== day.walletId)?.walletId,
  };
}

/** `explained` is the owner's part in the day's last closing, which its figures leave out. */
export type DayToClose = CashDay & { explained: CashMoveKind | null };

/** The day as a new count finds it. Elsewhere, a difference that was put down to the owner shows as any transfer does. */
export async function dayToClose(db: Db, day: ClosedDay): Promise<DayToClose> {
  const found = await cashDay(db, day, day.currency);
  const change = sumBy((await closedAs(db, day)).toOwner, MONEY.effectOf);
  if (change === 0) return { ...found, explained: null };
  const open = { ...found, expected: found.expected - change };
  return change > 0
    ? { ...open, cameIn: found.cameIn - change, explained: 'gave' }
    : { ...open, wentOut: found.wentOut + change, explained: 'took' };
}

/**
 * Stores the count and books the difference. Closing a day again replaces what was booked before, so that a sale
 * entered late is not also left in the surplus.
 */
export async function closeDay(
  db: Db,
  { counted, ...day }: ClosedDay & Pick<Closing, 'counted'>,
  chosen?: CashMoveKind | null,
): Promise<void> {
  const place = placeIn(await liveWallet(db, day.walletId));
  if (day.date > today()) throw new Refusal('stock.futureDate');
  const difference = counted - (await dayToClose(db, day)).expected;
  const kind = explanationOf(difference, chosen);
  const { closing, countIds, toOwner, ownWalletId } = await closedAs(db, day);
  const change = { ...day, ...asChange(difference) };

  let transferId = null;
  if (difference !== 0 && CASH_MOVES[kind].owner)
    transferId = await addCashMove(db, { ...change, kind, ownWalletId });
  else if (difference !== 0) {
    const filed = { ...PLAIN, ...place, categoryId: await categoryOfMove(db, kind), mark: 'count' } as const;
    await saveRecord(db, 'transactions', countIds.shift(), { ...filed, ...change });
  }
  const replaced = [...countIds, ...toOwner.map(({ id }) => id)];
  if (replaced.length > 0) await deleteRecords(db, 'transactions', replaced);
  await saveRecord(db, 'closings', closing?.id, { ...day, counted, transferId });
}

/** Takes away the count, and the difference that it booked. */
export async function reopenDay(db: Db, day: ClosedDay): Promise<Deletion> {
  const { closing, countIds, toOwner } = await closedAs(db, day);
  if (!closing) throw new Refusal('error.recordGone');
  const deletion = await deleteRecords(db, 'closings', [closing.id]);
  const booked = [...countIds, ...toOwner.map(({ id }) => id)];
  if (booked.length > 0) await deleteRecords(db, 'transactions', booked, { partOf: deletion.stamp });
  return deletion;
}

const MOST_LOOKED_BACK = 31;

/**
 * The count to put right before this day's can be trusted. A record entered late unsettles every count after it,
 * and closing the first of those again settles them all.
 */
export async function unsettledCount(
  db: Db,
  { walletId, currency, date }: ClosedDay,
): Promise<CashDay | null> {
  const closed = await select<Pick<CashDay, 'date'>>(
    db,
    columns('date'),
    sql`closings WHERE walletId = ${walletId} AND currency = ${currency} AND date <= ${date} AND deleted = 0
      ORDER BY date DESC LIMIT ${MOST_LOOKED_BACK}`,
  );
  let first: CashDay | null = null;
  for (const one of closed) {
    const day = await cashDay(db, { walletId, ...one }, currency);
    if (stillAgrees(day)) break;
    if (day.date < date) first = day;
  }
  return first;
}

const PAGE_SIZE = 20;

/** A wallet's closed days, latest first. */
export async function pageClosings(
  db: Db,
  walletId: string,
  after: DateCursor | null,
): Promise<Page<CashDay, DateCursor>> {
  const found = await select<DateCursor & { currency: string }>(
    db,
    columns('date', 'seq', 'currency'),
    sql`closings WHERE walletId = ${walletId} AND deleted = 0 AND ${olderThan(after)}
      ORDER BY date DESC, seq DESC LIMIT ${PAGE_SIZE + 1}`,
  );
  const page = pageByDate(found, PAGE_SIZE);
  const rows = [];
  for (const { date, currency } of page.rows) rows.push(await cashDay(db, { walletId, date }, currency));
  return { rows, next: page.next };
}

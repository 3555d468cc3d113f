import { and, eq, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import type { Deletion } from '#/db/deletions/list';
import { inWallet } from '#/db/derived/money';
import { PLAIN } from '#/db/money/save';
import { liveWallet, placeIn } from '#/db/money/wallets';
import { olderThan, pageByDate, type DateCursor } from '#/db/paging';
import { saveRecord, type Draft } from '#/db/records';
import { isLive } from '#/db/schema/columns';
import { transactions } from '#/db/schema/money';
import { closings } from '#/db/schema/shop';
import { columns, select } from '#/db/select';
import { asChange } from '#/lib/money/figures';
import { Refusal } from '#/lib/refusal';
import { CASH_MOVES, explanationOf, stillAgrees, type CashDay, type CashMoveKind } from '#/lib/shop/cash';
import { today } from '#/lib/time/clock';
import { cashDay } from './day';
import { addCashMove, categoryOfMove } from './moves';

type ClosedDay = Omit<Draft<'closings'>, 'counted'>;

async function idsOn(
  db: Db,
  table: typeof closings | typeof transactions,
  day: ClosedDay,
): Promise<string[]> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(
      and(
        isLive(table),
        inWallet(day.walletId),
        eq(table.date, day.date),
        eq(table.currency, day.currency),
        table === transactions ? eq(transactions.mark, 'count') : undefined,
      ),
    );
  return rows.map(({ id }) => id);
}

/**
 * Stores the count and books the difference. Closing a day again replaces what was booked before, so that a sale
 * entered late is not also left in the surplus.
 */
export async function closeDay(
  db: Db,
  closing: Draft<'closings'>,
  chosen?: CashMoveKind | null,
): Promise<void> {
  const { counted, ...day } = closing;
  const place = placeIn(await liveWallet(db, day.walletId));
  if (day.date > today()) throw new Refusal('stock.futureDate');
  const difference = counted - (await cashDay(db, day, day.currency)).expected;
  const kind = explanationOf(difference, chosen);
  const booked = await idsOn(db, transactions, day);

  const change = { ...day, ...asChange(difference) };
  if (difference !== 0 && CASH_MOVES[kind].owner) await addCashMove(db, { ...change, kind });
  else if (difference !== 0) {
    const filed = { ...PLAIN, ...place, categoryId: await categoryOfMove(db, kind), mark: 'count' } as const;
    await saveRecord(db, 'transactions', booked.shift(), { ...filed, ...change });
  }
  if (booked.length > 0) await deleteRecords(db, 'transactions', booked);
  await saveRecord(db, 'closings', (await idsOn(db, closings, day))[0], closing);
}

/** Takes away the count, and the difference that it booked. */
export async function reopenDay(db: Db, day: ClosedDay): Promise<Deletion> {
  const deletion = await deleteRecords(db, 'closings', await idsOn(db, closings, day));
  const booked = await idsOn(db, transactions, day);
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

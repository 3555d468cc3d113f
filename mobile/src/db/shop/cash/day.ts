import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { walletBalance, walletBalances } from '#/db/money/wallets';
import { columns, selectOne } from '#/db/select';
import type { CashDay } from '#/lib/shop/cash';
import type { Day } from '#/lib/time/days';

export interface WalletDay {
  walletId: string;
  date: Day;
}

/** What moved each shop wallet on each day: its transactions, and the payments that name it. */
export const DAILY_MOVES = sql.raw(`(
  SELECT walletId, currency, date, cameIn, wentOut, opening, difference FROM wallet_days
  UNION ALL SELECT walletId, currency, date, cameIn, wentOut, 0, 0 FROM wallet_payment_days)`);
export const DAYS_CHANGE = 'cameIn - wentOut + opening + difference';

/** It counts back from the wallet's balance, so that today costs the same in any size of book. */
export async function cashDay(db: Db, { walletId, date }: WalletDay, currency: string): Promise<CashDay> {
  const balance = await walletBalance(db, walletId, currency);
  const theDays = sql`walletId = ${walletId} AND currency = ${currency} AND date`;
  const onTheDay = (column: string) =>
    sql`coalesce(sum(${sql.raw(column)}) FILTER (WHERE date = ${date}), 0)`;
  const moves = await selectOne<Pick<CashDay, 'cameIn' | 'wentOut' | 'difference'> & { later: number }>(
    db,
    {
      cameIn: onTheDay('cameIn'),
      wentOut: onTheDay('wentOut'),
      difference: onTheDay('difference'),
      later: sql`coalesce(sum(${sql.raw(DAYS_CHANGE)}) FILTER (WHERE date > ${date}), 0)`,
    },
    sql`${DAILY_MOVES} WHERE ${theDays} >= ${date}`,
  );
  const closing = await selectOne<{ counted: number }>(
    db,
    columns('counted'),
    sql`closings WHERE ${theDays} = ${date} AND deleted = 0`,
  );
  const { later, cameIn, wentOut, difference } = moves!;
  const expected = balance - later - difference;
  const opening = expected - cameIn + wentOut;
  return {
    currency,
    date,
    opening,
    cameIn,
    wentOut,
    expected,
    difference,
    counted: closing?.counted ?? null,
  };
}

/** The day in `usual` and in each other currency that the wallet held or moved then. */
export async function cashDays(db: Db, day: WalletDay, usual: string): Promise<CashDay[]> {
  const held = (await walletBalances(db, day.walletId)).map(({ currency }) => currency);
  const days = [];
  for (const currency of new Set([usual, ...held])) days.push(await cashDay(db, day, currency));
  return days.filter(
    (one) =>
      one.currency === usual ||
      one.opening ||
      one.cameIn ||
      one.wentOut ||
      one.difference ||
      one.counted !== null,
  );
}

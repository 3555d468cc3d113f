import type { Repeat } from '@ledger/shared';
import type { Db } from '#/db/book';
import { dateOf, storeBooking, type Booking } from '#/db/money/booking';
import { liveFiling } from '#/db/money/filing';
import { liveWallet } from '#/db/money/wallets';
import { addRecord, changeRecord, getRecord, type Draft } from '#/db/records';
import { dayInTurn, openDays, settledBefore, type Rhythm, type Schedule } from '#/lib/money/repeats';
import { Refusal } from '#/lib/refusal';
import { bookCalendar } from '#/lib/time/calendars';
import { shiftDay, type Day } from '#/lib/time/days';
import { templateOf } from './template';

/** When it comes round, and whether it asks. */
export type Plan = Rhythm & Pick<Repeat, 'until' | 'savesItself'>;
type Place = Pick<Schedule, 'calendar' | 'start' | 'settled'>;

const startingOn = (start: Day, settled = 0): Place => ({ calendar: bookCalendar(), start, settled });

export async function liveRepeat(db: Db, id: string): Promise<Repeat> {
  const repeat = await getRecord(db, 'repeats', id);
  if (!repeat) throw new Refusal('error.recordGone');
  return repeat;
}

async function draftOf(
  db: Db,
  booking: Booking,
  plan: Plan,
  place: Place,
): Promise<Omit<Draft<'repeats'>, 'pausedOn'>> {
  const template = templateOf(booking);
  const { walletId, toWalletId, currency, toCurrency } = template;
  if (walletId === toWalletId && currency === toCurrency) throw new Refusal('transfer.sameSides', {}, 'to');
  await liveWallet(db, walletId);
  if (toWalletId) await liveWallet(db, toWalletId);
  const filing = await liveFiling(db, template);
  const { calendar, start, settled } = place;
  return { ...template, ...filing, ...plan, calendar, start, settled };
}

function checkEnd({ until }: Plan, first: Day): void {
  if (until && until < first) throw new Refusal('repeat.endsEarly', {}, 'until');
}

/** Saves nothing yet. Its first day is the booking's, unless it carries on `from` an earlier one. Returns its id. */
export async function addRepeat(db: Db, booking: Booking, plan: Plan, from?: Place): Promise<string> {
  checkEnd(plan, dateOf(booking));
  const draft = await draftOf(db, booking, plan, from ?? startingOn(dateOf(booking)));
  return addRecord(db, 'repeats', { ...draft, pausedOn: null });
}

/** A new booking and its repeat. One that is dated ahead waits for its day, like those after it. */
export async function addWithRepeat(db: Db, booking: Booking, plan: Plan, today: Day): Promise<string> {
  const start = dateOf(booking);
  if (start <= today) await storeBooking(db, undefined, booking);
  return addRepeat(db, booking, plan, startingOn(start, Number(start <= today)));
}

/**
 * Changes the days to come, never what was saved. Unless she has `moved` it to the booking's date, it keeps its
 * place as stored now, since it may have saved itself while the form was open.
 */
export async function changeRepeat(
  db: Db,
  id: string,
  booking: Booking,
  plan: Plan,
  moved: boolean,
): Promise<void> {
  const stored = await liveRepeat(db, id);
  if (moved || plan.until !== stored.until) checkEnd(plan, moved ? dateOf(booking) : stored.start);
  const keeps = !moved && plan.unit === stored.unit && plan.every === stored.every;
  const place = keeps ? stored : startingOn(moved ? dateOf(booking) : dayInTurn(stored));
  await changeRecord(db, 'repeats', id, await draftOf(db, booking, plan, place));
}

export const pauseRepeat = (db: Db, id: string, today: Day): Promise<void> =>
  changeRecord(db, 'repeats', id, { pausedOn: today });

/** If a day of it fell in the pause, it carries on from today. */
export async function resumeRepeat(db: Db, id: string, today: Day): Promise<void> {
  const repeat = await liveRepeat(db, id);
  const missed = openDays(repeat, shiftDay(today, -1)).some((day) => day >= (repeat.pausedOn ?? today));
  const settled = missed ? settledBefore(repeat, today) : repeat.settled;
  await changeRecord(db, 'repeats', id, { pausedOn: null, settled });
}

/** Nothing more falls due, not even what is waiting. */
export async function endRepeat(db: Db, id: string, today: Day): Promise<void> {
  const beforeNext = shiftDay(dayInTurn(await liveRepeat(db, id)), -1);
  await changeRecord(db, 'repeats', id, { until: beforeNext < today ? beforeNext : today, pausedOn: null });
}

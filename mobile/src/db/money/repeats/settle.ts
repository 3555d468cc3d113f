import type { Db } from '#/db/book';
import { deleteForGood, deleteRecords } from '#/db/deletions/delete';
import { storeBooking, type Booking } from '#/db/money/booking';
import { projectIfOpen } from '#/db/money/filing';
import { changeRecord } from '#/db/records';
import { dayInTurn, nextDay, openDays } from '#/lib/money/repeats';
import { Refusal } from '#/lib/refusal';
import type { Day } from '#/lib/time/days';
import { dueRepeats } from './list';
import { liveRepeat } from './save';
import { bookingOf, type Template } from './template';

// A day is settled once because the repeat's count moves on in the write that saves it. The count never looks at
// the saved records or at the clock, and a backup holds it together with them.

export async function bookingToSave(db: Db, repeat: Template, date: Day): Promise<Booking> {
  return bookingOf({ ...repeat, projectId: await projectIfOpen(db, repeat.projectId) }, date);
}

export interface Settling {
  id: string;
  day: Day;
  /** Null when it was skipped. */
  savedId: string | null;
}

/** Saves `booking` for the repeat's next day, or with none skips that day. Refuses if `day` is no longer the next. */
export async function settleDay(db: Db, id: string, day: Day, booking: Booking | null): Promise<Settling> {
  const repeat = await liveRepeat(db, id);
  if (nextDay(repeat) !== day) throw new Refusal('repeat.settled');
  await changeRecord(db, 'repeats', id, { settled: repeat.settled + 1 });
  return { id, day, savedId: booking && (await storeBooking(db, undefined, booking)) };
}

/** The day is open again. What was saved for it goes for good, or restoring it would count the day twice. */
export async function unsettleDay(db: Db, { id, day, savedId }: Settling): Promise<void> {
  const repeat = await liveRepeat(db, id);
  const settled = repeat.settled - 1;
  if (settled < 0 || dayInTurn({ ...repeat, settled }) !== day) throw new Refusal('repeat.settled');
  await changeRecord(db, 'repeats', id, { settled });
  if (savedId) await deleteForGood(db, (await deleteRecords(db, 'transactions', [savedId])).stamp);
}

/** Saves each waiting day under its own date. */
export async function saveWaiting(db: Db, id: string, today: Day): Promise<void> {
  const repeat = await liveRepeat(db, id);
  const days = repeat.pausedOn ? [] : openDays(repeat, today);
  if (days.length === 0) return;
  for (const day of days) await storeBooking(db, undefined, await bookingToSave(db, repeat, day));
  await changeRecord(db, 'repeats', id, { settled: repeat.settled + days.length });
}

/** The ids of the repeats that have days to save without asking. */
export async function selfSaving(db: Db, today: Day): Promise<string[]> {
  const due = await dueRepeats(db, today);
  return due.flatMap(({ id, savesItself, waiting, held }) => (savesItself && waiting && !held ? id : []));
}

/** It looks again, since an edit or a restore may have come between the finding and this write. */
export async function saveItself(db: Db, id: string, today: Day): Promise<void> {
  if ((await selfSaving(db, today)).includes(id)) await saveWaiting(db, id, today);
}

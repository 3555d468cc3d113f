import type { Repeat } from '@ledger/shared';
import type { Db } from '#/db/book';
import type { Booking } from '#/db/money/booking';
import { formStart, offeredWallets, type OfferedWallet } from '#/db/money/formStart';
import { getRecord } from '#/db/records';
import { dayInTurn, settledBefore, type Schedule } from '#/lib/money/repeats';
import { bookCalendar } from '#/lib/time/calendars';
import type { Day } from '#/lib/time/days';
import { listRepeats } from './list';
import { bookingToSave } from './settle';
import { templateOf } from './template';

export interface RepeatStart {
  wallets: OfferedWallet[];
  repeat: Repeat | null;
  /** Null on an empty form. */
  booking: Booking | null;
  /** How a new repeat carries on from a saved record, unless she chooses other days. */
  following?: Schedule;
}

const TELLS_APART = ['type', 'walletId', 'toWalletId', 'currency', 'categoryId', 'note'] as const;

async function startOf(db: Db, repeat: Repeat | null): Promise<RepeatStart> {
  const booking = repeat && (await bookingToSave(db, repeat, dayInTurn(repeat)));
  return { wallets: await offeredWallets(db), repeat, booking };
}

/** A record that already repeats leads to that repeat, so that the rent is not set up twice. */
async function startLike(db: Db, id: string, today: Day): Promise<RepeatStart> {
  const { wallets, stored, transfer } = await formStart(db, id);
  if (!stored) return startOf(db, null);
  const template = templateOf(transfer ? { transfer } : { transaction: stored });
  const twin = (await listRepeats(db, today)).find(
    (repeat) =>
      repeat.next &&
      TELLS_APART.every((field) => repeat[field] === template[field]) &&
      (template.note || repeat.amount === template.amount),
  );
  if (twin) return startOf(db, twin);

  const monthly: Schedule = {
    unit: 'month',
    every: 1,
    calendar: bookCalendar(),
    start: stored.date,
    until: null,
    settled: 1,
  };
  const following = { ...monthly, settled: settledBefore(monthly, today) };
  return {
    wallets,
    repeat: null,
    following,
    booking: await bookingToSave(db, template, dayInTurn(following)),
  };
}

/** All that a form starts from: the repeat with that `id`, one `like` a saved transaction, or a new one. */
export async function repeatStart(db: Db, { id, like }: { id?: string; like?: string }, today: Day) {
  if (like) return startLike(db, like, today);
  return startOf(db, id ? await getRecord(db, 'repeats', id) : null);
}

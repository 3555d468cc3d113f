import type { Booking } from '#/db/money/booking';
import type { Draft } from '#/db/records';
import type { Schedule } from '#/lib/money/repeats';
import type { Day } from '#/lib/time/days';

/** What a repeat saves each time. */
export type Template = Omit<Draft<'repeats'>, keyof Schedule | 'savesItself' | 'pausedOn'>;

const NEITHER = {
  categoryId: null,
  projectId: null,
  toWalletId: null,
  toAmount: null,
  toCurrency: null,
  fee: null,
};

export function templateOf(booking: Booking): Template {
  if ('transaction' in booking) {
    const { type, amount, currency, walletId, categoryId, projectId, note } = booking.transaction;
    return { ...NEITHER, type, amount, currency, walletId, categoryId, projectId, note };
  }
  const { from, to, fee, note } = booking.transfer;
  const arriving = { toWalletId: to.walletId, toAmount: to.amount, toCurrency: to.currency };
  return { ...NEITHER, type: 'transfer', ...from, ...arriving, fee, note };
}

export function bookingOf(repeat: Template, date: Day): Booking {
  const { type, amount, currency, walletId, categoryId, projectId, note, fee } = repeat;
  const from = { walletId, amount, currency };
  if (type !== 'transfer')
    return { transaction: { ...from, type, categoryId, projectId, date, note, opening: false } };
  const to = {
    walletId: repeat.toWalletId ?? walletId,
    amount: repeat.toAmount ?? amount,
    currency: repeat.toCurrency ?? currency,
  };
  return { transfer: { from, to, fee, date, note } };
}

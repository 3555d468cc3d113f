import type { Customer } from '@ledger/shared';
import { changeRecord } from '#/db/records';
import { Refusal } from '#/lib/refusal';
import { internationalPhone } from '#/lib/shop/phone';
import { now } from '#/lib/time/clock';
import { openDialler, openWhatsApp, shareText } from '#/platform/messaging/messaging';
import { openSms } from '#/platform/messaging/sms';
import { writeBook } from '#/stores/book';
import { currentPhoneCountry } from '#/stores/settings';

export type Channel = 'whatsApp' | 'sms' | 'share';

/** As typed, since the network knows best what a local number means. */
const dialled = (phone: string) => phone.replace(/[^\d+]/g, '');

function noApp(): never {
  throw new Refusal('messages.noApp');
}

export const callPhone = (phone: string): Promise<void> => openDialler(dialled(phone)).catch(noApp);

function open(channel: Channel, phone: string | null, text: string): Promise<boolean> {
  if (channel === 'share') return shareText(text);
  if (channel === 'sms') return openSms(phone && dialled(phone), text);
  const number = phone && internationalPhone(phone, currentPhoneCountry());
  return openWhatsApp(number, text).then(
    () => true,
    () => shareText(text),
  );
}

/** Hands the text to another app, where the user sends it. False when she is known to have cancelled. */
export function openMessage(
  channel: Channel,
  { phone }: Pick<Customer, 'phone'>,
  text: string,
): Promise<boolean> {
  if (!text.trim()) throw new Refusal('messages.empty', {}, 'text');
  return open(channel, phone, text.trim()).catch(noApp);
}

export const recordReminder = (customerId: string): Promise<void> =>
  writeBook(changeRecord<'customers'>, 'customers', customerId, { remindedAt: now() });

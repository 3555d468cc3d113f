import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getCustomer, type CustomerStanding } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import { chatLines, leftToRight } from '#/i18n/bidi';
import type { Day } from '#/lib/time/days';
import { customerLocale } from './customerLocale';
import { howToPay, readCashReceipt, readReceipt, type Figure, type Receipt, type Slip } from './receipt';

/** A receipt for this entry, or without one a reminder. */
export interface MessageRequest {
  customerId: string;
  entryId?: string;
}

export interface MessageDraft {
  customer: CustomerStanding;
  language: Locale['language'];
  text: string;
}

type Line = string | false | null;

/** A message speaks of today: what is dated ahead is no part of it. */
const owedToday = ({ balance, ahead }: CustomerStanding): number => balance - ahead;

function balanceLine({ t, money }: Locale, customer: CustomerStanding): string {
  const owed = owedToday(customer);
  if (owed === 0) return t('messages.settled');
  return t(owed > 0 ? 'messages.due' : 'messages.advance', {
    amount: money(Math.abs(owed), customer.currency),
  });
}

function reminderLines(locale: Locale, customer: CustomerStanding): Line[] {
  const { t, money, day } = locale;
  const { overdue, lastPayment, currency } = customer;
  return [
    balanceLine(locale, customer),
    overdue > 0 && t('messages.overdue', { amount: money(overdue, currency) }),
    lastPayment &&
      t('messages.lastPayment', { amount: money(lastPayment.amount, currency), date: day(lastPayment.date) }),
    owedToday(customer) > 0 && t('messages.pleasePay'),
  ];
}

const figureLine = ({ t }: Locale, [name, value]: Figure) => t('messages.figure', { name, value });

function slipLines({ locale, title, day, description, items }: Slip, amounts: Figure[]): Line[] {
  return [title, day, description, ...[...items, ...amounts].map((figure) => figureLine(locale, figure))];
}

function receiptLines(receipt: Receipt): Line[] {
  const { locale, customer } = receipt;
  return [
    ...slipLines(receipt, [receipt.before, ...receipt.amounts]),
    // The next line says it, unless the receipt is for another day or entries have been made since.
    receipt.balanceAfter !== owedToday(customer) && figureLine(locale, receipt.after),
    balanceLine(locale, customer),
    receipt.promise,
  ];
}

function signed(locale: Locale, { businessName, businessPhone }: Settings, lines: Line[]): string {
  // In the digits 0–9, or the customer could not tap it to call.
  const phone = businessPhone && (locale.direction === 'rtl' ? leftToRight(businessPhone) : businessPhone);
  const all = [...lines, locale.t('messages.thanks'), businessName, phone].flatMap((line) => line || []);
  // One no-break space would turn an SMS into Unicode, which holds under half as much for the same price.
  return chatLines(all, locale.direction).replace(/[\u00a0\u202f]/g, ' ');
}

/** In the customer's language. Null when the customer, or the entry of a receipt, is gone. */
export async function draftMessage(
  db: Db,
  settings: Settings,
  { customerId, entryId }: MessageRequest,
  today: Day,
): Promise<MessageDraft | null> {
  const receipt = entryId ? await readReceipt(db, settings, entryId, today) : null;
  const customer = entryId ? receipt?.customer : await getCustomer(db, customerId, today);
  if (customer?.id !== customerId) return null;

  const locale = receipt?.locale ?? (await customerLocale(settings, customer));
  const lines = [
    locale.t('messages.greeting', { name: customer.name }),
    ...(receipt ? receiptLines(receipt) : reminderLines(locale, customer)),
    howToPay(locale, settings, owedToday(customer)),
  ];
  return { customer, language: locale.language, text: signed(locale, settings, lines) };
}

/** Null when the sale is gone. */
export async function cashReceiptText(
  db: Db,
  settings: Settings,
  transactionId: string,
): Promise<string | null> {
  const slip = await readCashReceipt(db, settings, transactionId);
  return slip && signed(slip.locale, settings, slipLines(slip, slip.amounts));
}

import type { LedgerEntry, Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getRecord } from '#/db/records';
import { getCustomer, type CustomerStanding } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import { leftToRight } from '#/i18n/bidi';
import { entryName } from '#/i18n/names/shop';
import type { Day } from '#/lib/time/days';
import { customerLocale } from './customerLocale';

/** A receipt for these entries, or without any a reminder. */
export interface MessageRequest {
  customerId: string;
  entryIds?: string[];
}

export interface MessageDraft {
  customer: CustomerStanding;
  language: Locale['language'];
  text: string;
}

type Line = string | false | null;

function balanceLine({ t, money }: Locale, { balance, currency }: CustomerStanding): string {
  if (balance === 0) return t('messages.settled');
  return t(balance > 0 ? 'messages.due' : 'messages.advance', { amount: money(Math.abs(balance), currency) });
}

function reminderLines(locale: Locale, customer: CustomerStanding): Line[] {
  const { t, money, day } = locale;
  const { balance, overdue, lastPayment, currency } = customer;
  return [
    balanceLine(locale, customer),
    overdue > 0 && t('messages.overdue', { amount: money(overdue, currency) }),
    lastPayment &&
      t('messages.lastPayment', { amount: money(lastPayment.amount, currency), date: day(lastPayment.date) }),
    balance > 0 && t('messages.pleasePay'),
  ];
}

function receiptLines(locale: Locale, customer: CustomerStanding, entries: LedgerEntry[]): Line[] {
  const { t, money, day } = locale;
  const lines = entries.flatMap((entry) => [
    t('messages.entry', {
      kind: entryName(locale, entry),
      amount: money(entry.amount, customer.currency),
      date: day(entry.date),
    }),
    entry.description,
    entry.promisedDate && t('messages.promised', { date: day(entry.promisedDate) }),
  ]);
  return [...lines, balanceLine(locale, customer)];
}

/** In the customer's language. Null when the customer, or every entry of a receipt, is gone. */
export async function draftMessage(
  db: Db,
  settings: Settings,
  { customerId, entryIds }: MessageRequest,
  today: Day,
): Promise<MessageDraft | null> {
  const customer = await getCustomer(db, customerId, today);
  const entries: LedgerEntry[] = [];
  for (const id of entryIds ?? []) {
    const entry = await getRecord(db, 'ledgerEntries', id);
    if (entry?.customerId === customerId) entries.push(entry);
  }
  if (!customer || (entryIds && entries.length === 0)) return null;

  const locale = await customerLocale(settings, customer);
  const { businessName, businessPhone } = settings;
  const lines = [
    locale.t('messages.greeting', { name: customer.name }),
    ...(entryIds ? receiptLines(locale, customer, entries) : reminderLines(locale, customer)),
    locale.t('messages.thanks'),
    businessName,
    // In the digits 0–9, or the customer could not tap it to call.
    businessPhone && (locale.direction === 'rtl' ? leftToRight(businessPhone) : businessPhone),
  ];
  // One no-break space would turn an SMS into Unicode, which holds under half as much for the same price.
  const text = lines
    .filter(Boolean)
    .join('\n')
    .replace(/[\u00a0\u202f]/g, ' ');
  return { customer, language: locale.language, text };
}

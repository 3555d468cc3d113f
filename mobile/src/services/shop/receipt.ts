import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getCustomer, type CustomerStanding } from '#/db/shop/customers';
import { getWholeEntry, isSale } from '#/db/shop/sales';
import { balanceBefore } from '#/db/shop/statements';
import type { Locale } from '#/i18n';
import { balanceText, entryName } from '#/i18n/names/shop';
import { TRADE } from '#/lib/shop/figures';
import type { Day } from '#/lib/time/days';
import { customerLocale } from './customerLocale';

export type Figure = [name: string, value: string];

/** What a receipt or a bill says, in the customer's language. The text and the PDF are both made from it. */
export interface Receipt {
  customer: CustomerStanding;
  locale: Locale;
  title: string;
  day: string;
  description: string;
  /** One for each thing sold, with its total. */
  items: Figure[];
  /** The amount, its discount and what was paid of it. */
  amounts: Figure[];
  before: Figure;
  after: Figure;
  balanceAfter: number;
  promise: string | null;
}

/** Null when the entry is gone. */
export async function readReceipt(
  db: Db,
  settings: Settings,
  entryId: string,
  today: Day,
): Promise<Receipt | null> {
  const entry = await getWholeEntry(db, entryId);
  const customer = entry && (await getCustomer(db, entry.customerId, today));
  if (!entry || !customer) return null;

  const locale = await customerLocale(settings, customer);
  const { t, money, day } = locale;
  const parts = [entry, entry.discount, entry.paidNow].filter((part) => !!part);
  const before = await balanceBefore(db, entry);
  const after = parts.reduce((balance, part) => balance + TRADE.effectOf(part), before);
  const number = entry.number && locale.digits(entry.number);
  return {
    customer,
    locale,
    title: number
      ? t(isSale(entry) ? 'messages.billNumber' : 'messages.receiptNumber', { number })
      : t('messages.receipt'),
    day: day(entry.date),
    description: entry.description,
    items: [],
    amounts: parts.map((part) => [entryName(locale, part), money(part.amount, customer.currency)]),
    before: [t('ledger.balanceBefore'), balanceText(locale, before, customer.currency)],
    after: [t('ledger.balanceAfter'), balanceText(locale, after, customer.currency)],
    balanceAfter: after,
    promise: entry.promisedDate && t('messages.promised', { date: day(entry.promisedDate) }),
  };
}

/** Only for someone who owes. */
export function howToPay({ t }: Locale, { howToPay: value }: Settings, owed: number): string | null {
  return value && owed > 0 ? t('messages.figure', { name: t('messages.howToPay'), value }) : null;
}

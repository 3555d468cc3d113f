import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getCustomer, type CustomerStanding } from '#/db/shop/customers';
import { getCashTrade } from '#/db/shop/lines/forCash';
import type { StoredLine } from '#/db/shop/lines/read';
import { getWholeEntry, isSale } from '#/db/shop/sales';
import { balanceBefore } from '#/db/shop/statements';
import { loadLocale, type Locale } from '#/i18n';
import { balanceText, entryName } from '#/i18n/names/shop';
import { quantityIn } from '#/i18n/names/stock';
import { sumBy } from '#/lib/lists';
import { TRADE } from '#/lib/shop/figures';
import { linesTotal, lineTotal } from '#/lib/shop/lines';
import type { Day } from '#/lib/time/days';
import { customerLocale } from './customerLocale';

export type Figure = [name: string, value: string];

/** What a receipt or a bill says, in the customer's language. The text and the PDF are both made from it. */
export interface Slip {
  locale: Locale;
  title: string;
  day: string;
  description: string;
  /** One for each thing sold, with its total. */
  items: Figure[];
  /** The amount, its discount and what was paid of it. */
  amounts: Figure[];
}

/** A slip for someone in the credit book, which also says what is owed. */
export interface Receipt extends Slip {
  customer: CustomerStanding;
  before: Figure;
  after: Figure;
  balanceAfter: number;
  promise: string | null;
}

export const isOnAccount = (slip: Slip): slip is Receipt => 'customer' in slip;

function itemsOf(locale: Locale, lines: readonly StoredLine[], currency: string): Figure[] {
  const { t, money } = locale;
  return lines.map(({ name, unit, ...line }) => [
    t('items.line', {
      name,
      quantity: quantityIn(locale, line.quantity, unit),
      price: money(line.price, currency),
    }),
    money(lineTotal(line), currency),
  ]);
}

/** How lines come to a smaller amount: that of a cash sale, or of a return that bears its sale's discount. */
function lessDiscount(
  { t, money }: Locale,
  lines: readonly StoredLine[],
  amount: number,
  currency: string,
): Figure[] {
  const total = linesTotal(lines);
  if (total <= amount) return [];
  return [
    [t('reports.total'), money(total, currency)],
    [t('ledger.discount'), money(total - amount, currency)],
  ];
}

/** In the app's language. Null when the sale is gone. */
export async function readCashReceipt(
  db: Db,
  settings: Settings,
  transactionId: string,
): Promise<Slip | null> {
  const sale = await getCashTrade(db, transactionId);
  if (!sale) return null;
  const locale = await loadLocale(settings);
  const { t, money } = locale;
  const { amount, lines, currency, number } = sale;
  return {
    locale,
    title: number ? t('messages.receiptNumber', { number: locale.digits(number) }) : t('messages.receipt'),
    day: locale.day(sale.date),
    description: sale.note,
    items: itemsOf(locale, lines, currency),
    amounts: [
      ...lessDiscount(locale, lines, amount, currency),
      [t('ledger.payment'), money(amount, currency)],
    ],
  };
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
  const after = before + sumBy(parts, TRADE.effectOf);
  const number = entry.number && locale.digits(entry.number);
  return {
    customer,
    locale,
    title: number
      ? t(isSale(entry) ? 'messages.billNumber' : 'messages.receiptNumber', { number })
      : t('messages.receipt'),
    day: day(entry.date),
    description: entry.words,
    items: itemsOf(locale, entry.lines, customer.currency),
    amounts: [
      ...lessDiscount(locale, entry.lines, entry.amount, customer.currency),
      ...parts.map((part): Figure => [entryName(locale, part), money(part.amount, customer.currency)]),
    ],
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

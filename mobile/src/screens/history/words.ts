import { MAX_AMOUNT } from '@ledger/shared/limits';
import type { Locale, MessageKey } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import type { AmountRange, Scope, Dates, Reading } from '#/lib/history/filter';
import { periodAround, samePeriod, someDayOf } from '#/lib/history/periods';
import { SIDE_NAMES } from '#/lib/history/totals';
import { ALL_TIME, monthOf, yearOf, yearPeriod, type Period } from '#/lib/time/days';

const OF_TRANSACTIONS = {
  ...SIDE_NAMES.personal,
  opening: 'history.opening',
  closing: 'history.closing',
  group: 'common.category',
  byGroup: 'history.byCategory',
  add: 'transaction.add',
} as const;

/** What each book calls the same things. */
export const SCOPE_WORDS = {
  personal: { name: 'history.personal', ...OF_TRANSACTIONS },
  cash: { name: 'wallet.cashBox', ...OF_TRANSACTIONS },
  business: {
    name: 'files.customers',
    ...SIDE_NAMES.business,
    opening: 'history.duesBefore',
    closing: 'history.duesAfter',
    group: 'ledger.customer',
    byGroup: 'history.byCustomer',
    add: 'ledger.newEntry',
  },
  suppliers: {
    name: 'suppliers.title',
    ...SIDE_NAMES.suppliers,
    opening: 'history.duesBefore',
    closing: 'history.duesAfter',
    group: 'suppliers.supplier',
    byGroup: 'suppliers.byName',
    add: 'ledger.newEntry',
  },
} as const satisfies Record<Scope, Record<string, MessageKey>>;

/** Credit given is money that has not come in. */
export const SIDE_FILLS = {
  personal: { plus: 'gainFill', minus: 'lossFill' },
  cash: { plus: 'gainFill', minus: 'lossFill' },
  business: { plus: 'lossFill', minus: 'gainFill' },
  suppliers: { plus: 'lossFill', minus: 'gainFill' },
} as const;

export function periodText(locale: Locale, period: Period): string {
  const { from } = period;
  if (samePeriod(period, ALL_TIME)) return locale.t('history.allTime');
  if (samePeriod(period, yearPeriod(yearOf(from)))) return locale.digits(yearOf(from));
  return samePeriod(period, periodAround(from, 'month'))
    ? locale.month(monthOf(from))
    : locale.period(period);
}

function datesText(locale: Locale, dates: Dates): string {
  // A typed day is named in words, so that it shows which figure was taken for the month.
  if ('from' in dates)
    return dates.from === dates.to ? locale.dayInFull(dates.from) : periodText(locale, dates);
  if ('weekday' in dates) return locale.weekdayNames.long[dates.weekday] ?? '';
  const day = dates.date && someDayOf(dates);
  const { dayAndMonth, monthNames } = dates.calendar ? locale : locale.gregorian;
  return day ? dayAndMonth(day) : (monthNames.long[dates.month - 1] ?? '');
}

export function amountsText({ t, amountText }: Locale, { min, max }: AmountRange): string {
  if (min === max) return amountText(min);
  if (max === MAX_AMOUNT) return t('history.atLeast', { amount: amountText(min) });
  if (min === 0) return t('history.atMost', { amount: amountText(max) });
  return t('history.between', { min: amountText(min), max: amountText(max) });
}

export function readingText(locale: Locale, { dates, amount, phone }: Reading, typed = ''): string {
  if (dates && amount) return joinFacts(locale, [datesText(locale, dates), amountsText(locale, amount)]);
  if (dates) return datesText(locale, dates);
  if (amount) return amountsText(locale, amount);
  return phone
    ? locale.t('history.asPhone', { phone: locale.phone(typed) })
    : locale.t('history.asText', { text: locale.digits(typed) });
}

/** "Food +2". */
export const chosenText = ({ number }: Locale, [first, ...others]: string[]): string | undefined =>
  others.length > 0 ? `${first} +${number(others.length)}` : first;

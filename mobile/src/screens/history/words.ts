import { MAX_AMOUNT } from '@ledger/shared/limits';
import type { Locale, MessageKey } from '#/i18n';
import type { AmountRange, Scope, Dates, Reading } from '#/lib/history/filter';
import { periodAround, samePeriod } from '#/lib/history/periods';
import { ALL_TIME, makeDay, monthOf, yearOf, yearPeriod, type Period } from '#/lib/time/days';

/** What each book calls the same things. */
export const SCOPE_WORDS = {
  personal: {
    name: 'history.personal',
    plus: 'common.income',
    minus: 'common.expense',
    minusRows: 'common.expense',
    opening: 'history.opening',
    closing: 'history.closing',
    group: 'common.category',
    byGroup: 'history.byCategory',
    add: 'transaction.add',
  },
  business: {
    name: 'history.business',
    plus: 'ledger.creditGiven',
    minus: 'ledger.collected',
    minusRows: 'ledger.payment',
    opening: 'history.duesBefore',
    closing: 'history.duesAfter',
    group: 'ledger.customer',
    byGroup: 'history.byCustomer',
    add: 'ledger.newEntry',
  },
} as const satisfies Record<Scope, Record<string, MessageKey>>;

export function periodText(locale: Locale, period: Period): string {
  const { from } = period;
  if (samePeriod(period, ALL_TIME)) return locale.t('history.allTime');
  if (samePeriod(period, yearPeriod(yearOf(from)))) return locale.digits(yearOf(from));
  return samePeriod(period, periodAround(from, 'month'))
    ? locale.month(monthOf(from))
    : locale.period(period);
}

const LEAP_YEAR = 2000;

function datesText(locale: Locale, dates: Dates): string {
  // A typed day is named in words, so that it shows which figure was taken for the month.
  if ('from' in dates)
    return dates.from === dates.to ? locale.dayInFull(dates.from) : periodText(locale, dates);
  const day = dates.date && makeDay(LEAP_YEAR, dates.month, dates.date);
  return day ? locale.dayAndMonth(day) : (locale.monthNames.long[dates.month - 1] ?? '');
}

export function amountsText({ t, amountText }: Locale, { min, max }: AmountRange): string {
  if (min === max) return amountText(min);
  if (max === MAX_AMOUNT) return t('history.atLeast', { amount: amountText(min) });
  if (min === 0) return t('history.atMost', { amount: amountText(max) });
  return t('history.between', { min: amountText(min), max: amountText(max) });
}

export const readingText = (locale: Locale, { dates, amount }: Reading): string | undefined =>
  dates ? datesText(locale, dates) : amount && amountsText(locale, amount);

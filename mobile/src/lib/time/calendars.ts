import {
  CalendarDate,
  EthiopicCalendar,
  GregorianCalendar,
  parseDate,
  PersianCalendar,
  toCalendar,
  type Calendar as Converter,
} from '@internationalized/date';
import type { Calendar } from '@ledger/shared';
import { BIKRAM_EPOCH, daysToBikramMonth } from './bikramSambat';
import type { Day } from './days';

// A module runs when it is first used, so neither library runs for a book with Gregorian months.

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

interface Rules {
  months: number;
  /** Added to a Gregorian year, it gives the year that begins in it. */
  yearsAhead: number;
  firstDay: (year: number, month: number) => Day;
}

const withGregorianMonths = (yearsAhead: number): Rules => ({
  months: 12,
  yearsAhead,
  firstDay: (year, month) => `${year - yearsAhead}-${twoDigits(month)}-01`,
});

/** Every date that is printed asks for several. */
function remembered(firstDay: (year: number, month: number) => CalendarDate): Rules['firstDay'] {
  const known = new Map<number, Day>();
  return (year, month) => {
    const key = year * 100 + month;
    if (!known.has(key))
      known.set(key, toCalendar(firstDay(year, month), new GregorianCalendar()).toString());
    return known.get(key)!;
  };
}

const convertedBy = (converter: () => Converter) =>
  remembered((year, month) => new CalendarDate(converter(), year, month, 1));

export const RULES: Record<Calendar, Rules> = {
  gregorian: withGregorianMonths(0),
  buddhist: withGregorianMonths(543),
  persian: { months: 12, yearsAhead: -621, firstDay: convertedBy(() => new PersianCalendar()) },
  ethiopic: { months: 13, yearsAhead: -7, firstDay: convertedBy(() => new EthiopicCalendar()) },
  bikram: {
    months: 12,
    yearsAhead: 57,
    firstDay: remembered((year, month) =>
      parseDate(BIKRAM_EPOCH).add({ days: daysToBikramMonth(year, month) }),
    ),
  },
};

/** Buddhist years number the Gregorian months. */
export const monthsOf = (calendar: Calendar): Exclude<Calendar, 'buddhist'> =>
  calendar === 'buddhist' ? 'gregorian' : calendar;

const BY_COUNTRY: Record<string, Calendar> = {
  AF: 'persian',
  ET: 'ethiopic',
  IR: 'persian',
  NP: 'bikram',
  TH: 'buddhist',
};

/** The one that shops there keep their books in, where that is not the Gregorian. */
export const calendarOfCountry = (country: string | null): Calendar | undefined => BY_COUNTRY[country ?? ''];

let inUse: Calendar = 'gregorian';

/** What a month or a year means wherever no calendar is named. Like today's date, it is the same for the whole app. */
export const bookCalendar = (): Calendar => inUse;
export const setBookCalendar = (calendar: Calendar = 'gregorian'): void => void (inUse = calendar);

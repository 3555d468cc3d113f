import type { Calendar, Settings } from '@ledger/shared';
import type { NumberStyle } from '#/lib/money/amount';
import type { Day, Month, Period } from '#/lib/time/days';
import type { Spoken } from './conventions';
import type { Language } from './languages';
import type { MessageKey, MessageValues } from './messages';

export type LocaleSettings = Pick<
  Settings,
  'language' | 'country' | 'defaultCurrency' | 'dateFormat' | 'digits' | 'weekStart' | 'calendar'
>;

/** Everything that depends on the language. Screens, reminders and PDFs print through one of these. */
export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: (key: MessageKey, values?: MessageValues) => string;

  /** What the readers in `lib/amount` need to know about this language. */
  numberStyle: NumberStyle;
  /** Hundredths with the currency's sign. `signed` adds a plus to what is above zero. */
  money: (amount: number, currency: string, options?: { signed?: boolean; decimals?: boolean }) => string;
  /** Hundredths as a form field holds them: no currency sign, no grouping. */
  amountText: (amount: number) => string;
  /** Thousandths, for reading. */
  quantity: (quantity: number, options?: { signed?: boolean }) => string;
  /** Thousandths as a form field holds them. */
  quantityText: (quantity: number) => string;
  /** A whole number, grouped. */
  number: (value: number) => string;
  /** A whole percentage: 85 gives "85%". */
  percent: (value: number, options?: { signed?: boolean }) => string;
  /** Text with its 0–9 written in the chosen digits: years, days of the month. */
  digits: (text: string | number) => string;
  /** The language's own ten digits, whichever are chosen; null when it has only 0–9. */
  localDigits: string | null;
  /** A phone number in the chosen digits, kept left to right. */
  phone: (text: string) => string;

  /** Every date below is written in it. */
  calendar: Calendar;
  /** For the dates of files and of people who use both. */
  gregorian: Pick<Locale, 'dayAndMonth' | 'monthNames'>;
  /** In the date format setting. */
  day: (day: Day) => string;
  /** In any of the date formats, as an example of it. */
  dayAs: (day: Day, format: Settings['dateFormat']) => string;
  /** "Wednesday, 3 February 2027". */
  dayInFull: (day: Day) => string;
  /** "3 Feb". */
  dayAndMonth: (day: Day) => string;
  /** "February 2027". */
  month: (month: Month) => string;
  /** Two days, or one when both ends are the same. */
  period: (period: Period) => string;
  /** The day and time of a timestamp. */
  moment: (timestamp: number) => string;
  /** The order in which the date format setting writes a date's parts. */
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  /** The year's first month first. The forms `inDates` follow a day's number: Russian "марта". */
  monthNames: {
    long: string[];
    short: string[];
    narrow: string[];
    inDates: string[];
    shortInDates: string[];
  };
  /** Sunday first. */
  weekdayNames: { long: string[]; short: string[]; narrow: string[] };
  /** 0 is Sunday. */
  weekStart: number;

  currencyName: (currency: string) => string;
  currencySign: (currency: string) => string;
  calendarNames: Record<Calendar, string>;
  countryName: (country: string) => string;
  /** What search and import read beyond what the app prints. */
  spoken: Spoken;
  /** Orders names as the language does. */
  compare: (a: string, b: string) => number;
}

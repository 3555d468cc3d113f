import type { Calendar } from '@ledger/shared';

/** How one set of digits is written. In the patterns, `#` is the number and `¤` the currency sign. */
export interface NumberConventions {
  digits: string;
  decimal: string;
  group: string;
  /** Digits in each group after the first three: 2 gives lakhs. */
  groupSize: number;
  /** The fewest whole digits that are grouped: Spanish writes 1234 but 12.345. */
  groupFrom: number;
  minus: string;
  plus: string;
  money: string;
  /** Holds a `-` where the minus or plus goes. */
  signedMoney: string;
  percent: string;
}

export interface NumberSystems {
  usual: string;
  latin: NumberConventions;
  local?: NumberConventions;
}

/** Names, and patterns in CLDR's date field letters. */
export interface DateConventions {
  months: { long: string[]; short: string[]; narrow: string[]; inDates: string[]; shortInDates: string[] };
  weekdays: { long: string[]; short: string[]; narrow: string[] };
  halvesOfDay: string[];
  day: string;
  dayInFull: string;
  dayAndMonth: string;
  month: string;
  time: string;
  /** `{1}` is the day and `{0}` the time. */
  moment: string;
  period: string;
}

/** How a language says dates and amounts. In each text `|` parts the spellings, and `#` is a number. */
export interface Spoken {
  /** Left out of a date: "on", "de", the "th" of "12th". */
  small?: string;
  /** Joined to the name of a month or day. */
  endings?: string;
  beginnings?: string;
  until?: string;
  atLeast?: string;
  atMost?: string;
  above?: string;
  below?: string;
  halvesOfDay?: string;
  currencies?: string;
  /** By the month's number, or the weekday's from 0 for Sunday. */
  months?: Record<string, string>;
  weekdays?: Record<string, string>;
  lastWeekdays?: Record<string, string>;
  periods?: Record<string, string>;
  multiples?: Record<string, number>;
  /** From which size each short form is used: `{ 1000: '#K' }`. */
  compact?: Record<string, string>;
  /** What banks and other apps write in a file, by the keys of `vocabulary/importWords.json`. */
  headers?: Record<string, string>;
  meanings?: Record<string, string>;
}

export interface CalendarWords {
  names: Record<Calendar, string>;
  /** By calendar, or as `persian-AF` by calendar and country. `|` parts the months, and a missing form is the long one. */
  months: Record<string, { long: string; short?: string; inDates?: string }>;
}

/** One language's file in `cldr/`, as `npm run cldr` writes it. */
export interface Conventions {
  direction: string;
  numbers: NumberSystems[];
  dates: DateConventions[];
  /** A country's places in `numbers` and `dates`; `elsewhere` serves those not listed. */
  regions: Record<string, number[]>;
  elsewhere: number[];
  /** A currency's name, the sign that no other currency has, and the short sign used at home. */
  currencies: Record<string, string[]>;
  /** Signs to fall back on when the default currency has taken the usual one. */
  spareSigns: Record<string, string>;
  countries: Record<string, string>;
  calendars: CalendarWords;
  spoken: Spoken;
}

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
}

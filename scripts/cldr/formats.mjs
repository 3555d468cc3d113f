import { calendarOf, numbersOf, supplemental } from './source.mjs';
import { WEEKDAYS } from './world.mjs';

const NUMBER = /[#,]*0(\.[0#]+)?/;

/** CLDR puts these languages' signs first, where they mislead. */
const SIGN_LAST = {
  // A minus would run into the first stroke of ብር.
  am: '0\u00a0¤',
  // ریال would be read before its number. The marks are those of Hebrew's pattern.
  fa: '\u200f0\u00a0\u200f¤;\u200f-0\u00a0\u200f¤',
};

function numberConventions(numbers, system, language) {
  const part = (name) => numbers[`${name}-numberSystem-${system}`];
  const symbols = part('symbols');
  const groups = part('decimalFormats').standard.split('.')[0].split(',');
  const [money, signedMoney = `-${money}`] = (SIGN_LAST[language] ?? part('currencyFormats').standard)
    .split(';')
    .map((pattern) => pattern.replace(NUMBER, '#'));
  return {
    digits: supplemental('numberingSystems').numberingSystems[system]._digits,
    // Where money has marks of its own, every number takes them, so that typed text has one reading.
    decimal: symbols.currencyDecimal ?? symbols.decimal,
    // The narrow no-break space is missing from many fonts.
    group: (symbols.currencyGroup ?? symbols.group).replace('\u202f', '\u00a0'),
    groupSize: groups.length > 2 ? groups[1].length : 3,
    groupFrom: 3 + Number(numbers.minimumGroupingDigits),
    minus: symbols.minusSign,
    plus: symbols.plusSign,
    money,
    signedMoney,
    percent: part('percentFormats').standard.replace(NUMBER, '#').replace('%', symbols.percentSign),
  };
}

/** A language's own digits, where it has ten that stand for 0–9 and nothing else: 一 and 三 are words too. */
function localConventions(numbers, latin, language) {
  const { native } = numbers.otherNumberingSystems;
  // Tamil and Malayalam have digits of their own, but no country uses them day to day.
  if (['latn', 'tamldec', 'mlym'].includes(native)) return undefined;
  const local = numberConventions(numbers, native, language);
  if (!/^\p{Nd}{10}$/u.test(local.digits)) return undefined;
  // A point or comma means the same with either digits, or typed text would have two readings.
  const { decimal, group, groupSize } = /[.,]/.test(local.decimal) ? latin : local;
  return { ...local, decimal, group, groupSize };
}

export function numberSystems(locale) {
  const numbers = numbersOf(locale);
  const [language] = locale.split('-');
  const latin = numberConventions(numbers, 'latn', language);
  return {
    usual: numbers.defaultNumberingSystem === 'latn' ? 'latin' : 'local',
    latin,
    local: localConventions(numbers, latin, language),
  };
}

const WRITTEN_FIELD = /^(y|M{1,4}|LLLL|dd?|EEEE|HH?|hh?|mm|a)$/;
/** The era goes, "in the evening" becomes "PM", and a short month has one form. */
const STAND_INS = { G: '', B: 'a', LLL: 'MMM' };

/** A date pattern in the fields that the app writes. Any other would be printed as its letter, so it is refused. */
export const writablePattern = (pattern) =>
  pattern
    .replace(/'[^']*'|([a-zA-Z])\1*/g, (part, letter) => {
      if (!letter || WRITTEN_FIELD.test(part)) return part;
      if (part in STAND_INS) return STAND_INS[part];
      throw new Error(`The app cannot write the field ${part} of the pattern "${pattern}"`);
    })
    .replace(/ +/g, ' ')
    .trim();

export function dateConventions(locale, script) {
  const { months, days, dayPeriods, dateFormats, timeFormats, dateTimeFormats } = calendarOf(locale);
  const { availableFormats, intervalFormats } = dateTimeFormats;
  const week = (names) => WEEKDAYS.map((day) => names[day]);
  const halvesOfDay = [dayPeriods.format.abbreviated.am, dayPeriods.format.abbreviated.pm];
  // Several Indian languages write "PM" in Latin letters. The 24-hour clock needs no word at all.
  const needsForeignWord = script !== 'Latn' && /[a-z]/i.test(halvesOfDay.join(''));
  const conventions = {
    months: {
      long: Object.values(months['stand-alone'].wide),
      short: Object.values(months['stand-alone'].abbreviated),
      narrow: Object.values(months['stand-alone'].narrow),
      inDates: Object.values(months.format.wide),
      shortInDates: Object.values(months.format.abbreviated),
    },
    weekdays: {
      long: week(days.format.wide),
      short: week(days['stand-alone'].abbreviated),
      narrow: week(days['stand-alone'].narrow),
    },
    halvesOfDay,
    day: writablePattern(availableFormats.yMMMd),
    dayInFull: writablePattern(dateFormats.full),
    dayAndMonth: writablePattern(availableFormats.MMMd),
    month: writablePattern(availableFormats.yMMMM),
    time: writablePattern(needsForeignWord ? availableFormats.Hm : timeFormats.short),
    moment: dateTimeFormats.medium.replaceAll("'", ''),
    period: intervalFormats.intervalFormatFallback,
  };
  return JSON.parse(
    JSON.stringify(conventions)
      .replace(/\u202f/g, '\u00a0')
      .replace(/\u2009/g, ' '),
  );
}

import { calendarOf, numbersOf, supplemental } from './source.mjs';
import { WEEKDAYS } from './world.mjs';

const NUMBER = /[#,]*0(\.[0#]+)?/;

function numberConventions(numbers, system) {
  const part = (name) => numbers[`${name}-numberSystem-${system}`];
  const symbols = part('symbols');
  const groups = part('decimalFormats').standard.split('.')[0].split(',');
  const [money, signedMoney = `-${money}`] = part('currencyFormats')
    .standard.split(';')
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

export function numberSystems(locale) {
  const numbers = numbersOf(locale);
  const { native } = numbers.otherNumberingSystems;
  return {
    usual: numbers.defaultNumberingSystem === 'latn' ? 'latin' : 'local',
    latin: numberConventions(numbers, 'latn'),
    // Tamil has digits of its own, but no country uses them day to day.
    local: ['latn', 'tamldec'].includes(native) ? undefined : numberConventions(numbers, native),
  };
}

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
    day: availableFormats.yMMMd,
    dayInFull: dateFormats.full,
    dayAndMonth: availableFormats.MMMd,
    month: availableFormats.yMMMM,
    time: needsForeignWord ? availableFormats.Hm : timeFormats.short,
    moment: dateTimeFormats.medium.replaceAll("'", ''),
    period: intervalFormats.intervalFormatFallback,
  };
  return JSON.parse(
    JSON.stringify(conventions)
      .replace(/\u202f/g, '\u00a0')
      .replace(/\u2009/g, ' '),
  );
}

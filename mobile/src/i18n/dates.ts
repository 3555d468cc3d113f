import type { Calendar, Settings } from '@ledger/shared';
import { dayOf, firstDayOf, numbersOf, weekdayOf, type Day, type Month, type Period } from '#/lib/time/days';
import { wallClockAt } from '#/lib/time/zone';
import { leftToRight } from './bidi';
import type { DateConventions } from './conventions';

type Numbers = ReturnType<typeof numbersOf>;

const FIELD = /'([^']*)'|y+|M+|L+|d+|E+|H+|h+|m+|a/g;

function orderOf(pattern: string): 'dmy' | 'mdy' | 'ymd' {
  const first = /[dMy]/.exec(pattern.replace(/'[^']*'/g, ''))?.[0];
  if (first === 'y') return 'ymd';
  return first === 'M' ? 'mdy' : 'dmy';
}

export function dateWriter(
  conventions: DateConventions,
  { calendar, dateFormat }: { calendar: Calendar; dateFormat: Settings['dateFormat'] },
  digits: (text: string) => string,
  rightToLeft: boolean,
) {
  const { months, weekdays, halvesOfDay } = conventions;

  function fieldOf(field: string, day: Day, numbers: Numbers, time?: Date): string | undefined {
    const { year, month, date } = numbers;
    const hour = time?.getHours() ?? 0;
    const padded = (value: number) => String(value).padStart(field.length, '0');
    switch (field[0]) {
      case 'y':
        return String(year);
      case 'M':
        if (field.length < 3) return padded(month);
        return (field.length === 3 ? months.shortInDates : months.inDates)[month - 1];
      case 'L':
        return months.long[month - 1];
      case 'd':
        return padded(date);
      case 'E':
        return weekdays.long[weekdayOf(day)];
      case 'H':
        return padded(hour);
      case 'h':
        return padded(hour % 12 || 12);
      case 'm':
        return padded(time?.getMinutes() ?? 0);
      default:
        return halvesOfDay[hour < 12 ? 0 : 1];
    }
  }

  function write(pattern: string, day: Day, time?: Date): string {
    const numbers = numbersOf(day, calendar);
    return digits(
      pattern.replace(FIELD, (field, quoted?: string) => quoted ?? fieldOf(field, day, numbers, time) ?? ''),
    );
  }

  function dayAs(day: Day, format: Settings['dateFormat']): string {
    if (format === 'language') return write(conventions.day, day);
    return rightToLeft ? leftToRight(write(format, day)) : write(format, day);
  }

  const day = (value: Day) => dayAs(value, dateFormat);

  return {
    day,
    dayAs,
    dayInFull: (value: Day) => write(conventions.dayInFull, value),
    dayAndMonth: (value: Day) => write(conventions.dayAndMonth, value),
    month: (value: Month) => write(conventions.month, firstDayOf(value)),
    period: ({ from, to }: Period) =>
      from === to ? day(from) : conventions.period.replace('{0}', day(from)).replace('{1}', day(to)),
    moment: (timestamp: number) =>
      conventions.moment
        .replace('{1}', day(dayOf(timestamp)))
        .replace('{0}', write(conventions.time, dayOf(timestamp), wallClockAt(timestamp))),
    dateOrder: orderOf(dateFormat === 'language' ? conventions.day : dateFormat),
    monthNames: months,
    weekdayNames: weekdays,
  };
}

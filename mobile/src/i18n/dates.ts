import type { Settings } from '@ledger/shared';
import { dayOf, weekdayOf, type Day, type Month, type Period } from '#/lib/time/days';
import { wallClockAt } from '#/lib/time/zone';
import { leftToRight } from './bidi';
import type { DateConventions } from './conventions';

const FIELD = /'([^']*)'|y+|M+|L+|d+|E+|H+|h+|m+|a/g;

function orderOf(pattern: string): 'dmy' | 'mdy' | 'ymd' {
  const first = /[dMy]/.exec(pattern.replace(/'[^']*'/g, ''))?.[0];
  if (first === 'y') return 'ymd';
  return first === 'M' ? 'mdy' : 'dmy';
}

export function dateWriter(
  conventions: DateConventions,
  dateFormat: Settings['dateFormat'],
  digits: (text: string) => string,
  rightToLeft: boolean,
) {
  const { months, weekdays, halvesOfDay } = conventions;

  function fieldOf(field: string, day: Day, time?: Date): string | undefined {
    const month = Number(day.slice(5, 7));
    const hour = time?.getHours() ?? 0;
    const padded = (value: number) => String(value).padStart(field.length, '0');
    switch (field[0]) {
      case 'y':
        return day.slice(0, 4);
      case 'M':
        if (field.length < 3) return padded(month);
        return (field.length === 3 ? months.shortInDates : months.inDates)[month - 1];
      case 'L':
        return months.long[month - 1];
      case 'd':
        return padded(Number(day.slice(8, 10)));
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

  const write = (pattern: string, day: Day, time?: Date) =>
    digits(pattern.replace(FIELD, (field, quoted?: string) => quoted ?? fieldOf(field, day, time) ?? ''));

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
    month: (value: Month) => write(conventions.month, value),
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

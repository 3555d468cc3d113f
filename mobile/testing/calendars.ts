import type { Calendar } from '@ledger/shared';
import NepaliDate from 'nepali-date-converter';
import type { Day } from '#/lib/time/days';

const formats = new Map<Calendar, Intl.DateTimeFormat>();

/** A day's numbers by none of the app's own arithmetic: Node's Intl, or for Bikram Sambat its library's converter. */
export function numbersByReference(day: Day, calendar: Calendar) {
  if (calendar === 'bikram') {
    const { year, month, date } = new NepaliDate(new Date(`${day}T12:00`)).getBS();
    return { year, month: month + 1, date };
  }
  const known = calendar === 'gregorian' ? 'gregory' : calendar;
  const format = formats.get(calendar) ?? new Intl.DateTimeFormat('en', { calendar: known, timeZone: 'UTC' });
  formats.set(calendar, format);
  const parts = format.formatToParts(new Date(day));
  const part = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  return { year: part('year'), month: part('month'), date: part('day') };
}

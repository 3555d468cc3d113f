import { shiftDay, type Day } from '#/lib/time/days';
import type { Locale } from './locale';

/** A day as one would say it today: "Today", "Yesterday", and otherwise its date. */
export function nearDay(locale: Locale, day: Day, today: Day): string {
  if (day === today) return locale.t('common.today');
  return day === shiftDay(today, -1) ? locale.t('common.yesterday') : locale.day(day);
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectOne } from '#/db/select';
import { bookCalendar } from '#/lib/time/calendars';
import { firstDayOf, monthOf, monthPeriod, monthsFrom, type Day, type Period } from '#/lib/time/days';

// SQLite knows only Gregorian months, so those of another calendar reach it as their days.

/** SQL for the value of the last step that has begun by `date`. It halves the steps, so hundreds cost a few tests. */
function stepped(steps: [from: Day, value: string][]): string {
  const half = steps.length >> 1;
  if (half === 0) return steps[0]?.[1] ?? 'NULL';
  return `iif(date < '${steps[half]![0]}', ${stepped(steps.slice(0, half))}, ${stepped(steps.slice(half))})`;
}

/** Whether `date` is in one of the periods, which are in order. */
export const inPeriods = (periods: Period[]): string =>
  stepped(periods.map(({ from, to }) => [from, `date BETWEEN '${from}' AND '${to}'`]));

/** SQL for the book's month of `date`, among the records that a table of totals by month counts. */
export async function monthOfDate(db: Db, monthTotals: string): Promise<string> {
  if (bookCalendar() === 'gregorian') return 'substr(date, 1, 7)';
  const { first, last } = (await selectOne<Record<'first' | 'last', string | null>>(
    db,
    { first: 'min(month)', last: 'max(month)' },
    sql.raw(monthTotals),
  ))!;
  const months = first && last ? monthsFrom(monthOf(firstDayOf(first)), monthOf(monthPeriod(last).to)) : [];
  return stepped(months.map((month) => [firstDayOf(month), `'${month}'`]));
}

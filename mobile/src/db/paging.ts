import { sql, type SQL } from 'drizzle-orm';
import type { Day } from '#/lib/time/days';
import type { Page } from './book';

/** The last row of the page before, in a list that runs by date and then in the order made. */
export interface DateCursor {
  date: Day;
  seq: number;
}

/** The rows that follow a cursor in a list that runs newest first: all of them, on its first page. */
export const olderThan = (cursor?: DateCursor | null): SQL =>
  cursor ? sql`(date, seq) < (${cursor.date}, ${cursor.seq})` : sql`TRUE`;

/** Ask for one row more than `size`: its being there says that another page follows. */
export function pageByDate<Row extends DateCursor>(found: Row[], size: number): Page<Row, DateCursor> {
  const last = found.length > size ? found[size - 1] : undefined;
  return { rows: found.slice(0, size), next: last ? { date: last.date, seq: last.seq } : null };
}

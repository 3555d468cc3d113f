import { sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import type { DateCursor } from '#/db/paging';
import { selectValues } from '#/db/select';
import { PARTY_OF, picksRows, type HistoryFilter, type Scope } from '#/lib/history/filter';
import { ALL_TIME, keptMonthOf, shiftDay, type Day } from '#/lib/time/days';
import { withParties } from './parties';
import { findRows, type RowOf } from './rows';
import { SOURCES } from './sources';

/** About as many records as a cheap phone tests between two keystrokes. */
export const STRETCH = 10_000;

/** The search with its parties looked up. A cursor hands it on, so that this is done once. */
type Terms = Pick<HistoryFilter, 'terms'>;
export type StretchCursor = DateCursor & Terms;

/** The first day of the whole months, up to `last`, that hold a stretch of records. Null when fewer are left. */
async function stretchStart(db: Db, scope: Scope, last: Day): Promise<Day | null> {
  const { kept, within } = SOURCES[scope];
  const [month] = await selectValues<string>(
    db,
    'month',
    sql`(SELECT month, sum(count) OVER (ORDER BY month DESC) AS passed
      FROM ${sql.raw(`${kept.month} WHERE ${within}`)} AND month <= ${keptMonthOf(last)}) WHERE passed >= ${STRETCH} LIMIT 1`,
  );
  return month ? `${month}-01` : null;
}

/**
 * The next rows, newest first. A filter that few rows pass would read the whole book for one page, so it reads
 * one stretch: the page may then be short or empty with more to come, and other jobs get their turn.
 */
export async function findInStretch(
  db: Db,
  scope: Scope,
  filter: HistoryFilter,
  after: StretchCursor | null,
  size: number,
): Promise<Page<RowOf[Scope], StretchCursor> & Terms> {
  const terms =
    PARTY_OF[scope] && filter.terms ? (after?.terms ?? (await withParties(db, filter.terms))) : filter.terms;
  const { from, to } = filter.period ?? ALL_TIME;
  // A stretch ends between two days, and a day alone is quicker to compare with than a cursor.
  const within = after?.seq === 0 ? null : after;
  const last = after ? shiftDay(after.date, within ? 0 : -1) : to;
  const start = picksRows(filter) && (await stretchStart(db, scope, last));
  const isCut = start && start > from;
  const period = { from: isCut ? start : from, to: last };

  const { rows, next } = await findRows(db, scope, { ...filter, terms, period }, { after: within, size });
  const reached = next ?? (isCut ? { date: start, seq: 0 } : null);
  return { rows, terms, next: reached && { ...reached, terms } };
}

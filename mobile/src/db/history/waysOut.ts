import type { Db } from '#/db/book';
import { activePicks, type HistoryFilter, type Picks, type Scope } from '#/lib/history/filter';
import { ALL_TIME, daysBetween, type Day } from '#/lib/time/days';
import type { Listing } from './browse';
import { findRows } from './rows';

async function firstDay(
  db: Db,
  scope: Scope,
  filter: HistoryFilter,
  oldestFirst = false,
): Promise<Day | null> {
  return (await findRows(db, scope, filter, { size: 1, oldestFirst })).rows[0]?.date ?? null;
}

/** The day closest to an empty period on which a row passes the filter; the earlier, when two are as close. */
async function nearestDay(db: Db, scope: Scope, filter: HistoryFilter): Promise<Day | null> {
  if (!filter.period) return null;
  const { from, to } = filter.period;
  const before = await firstDay(db, scope, { ...filter, period: { from: ALL_TIME.from, to: from } });
  const after = await firstDay(db, scope, { ...filter, period: { from: to, to: ALL_TIME.to } }, true);
  if (!before || !after) return before ?? after;
  return daysBetween(before, from) <= daysBetween(to, after) ? before : after;
}

/** Each term that is tried may cost a pass over the book. */
const TERMS_TRIED = 4;

/** A chip's name or a search term's position. A search of one term is not offered for dropping. */
async function filterToDrop(
  db: Db,
  scope: Scope,
  filter: HistoryFilter,
): Promise<keyof Picks | number | null> {
  for (const name of activePicks(filter)) {
    if (await firstDay(db, scope, { ...filter, [name]: undefined })) return name;
  }
  const { terms = [] } = filter;
  if (terms.length < 2) return null;
  for (const term of terms.slice(-TERMS_TRIED).reverse()) {
    if (await firstDay(db, scope, { ...filter, terms: terms.filter((other) => other !== term) }))
      return terms.indexOf(term);
  }
  return null;
}

/** For a listing without rows: the one filter that hides them, and the nearest day that has some. */
export async function waysOut(db: Db, { scope, filter }: Listing) {
  return { drop: await filterToDrop(db, scope, filter), nearest: await nearestDay(db, scope, filter) };
}

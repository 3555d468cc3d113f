import type { Db } from '#/db/book';
import { allOf, among, clause, raw, type Clause, type Condition } from '#/db/clause';
import type { HistoryFilter } from '#/lib/history/filter';
import { candidatesOf } from './candidates';
import { conditionsOf } from './conditions';
import type { Source } from './sources';

/** A filter whose candidates may have been looked up already, for several queries to share. */
export type Narrowed = HistoryFilter & { candidates?: number[] | null };

/** Each row that is fetched is a read of the disk, so more than these are first put in order by an index. */
const MOST_FETCHED = 100;

function wayTo(source: Source<unknown>, filter: HistoryFilter, candidates: number[] | null) {
  if (!candidates) return { way: `INDEXED BY ${source.index(filter)}` };
  return candidates.length <= MOST_FETCHED
    ? { way: 'NOT INDEXED', listed: clause`seq IN ${among(candidates)}` }
    : // The plus keeps SQLite from seeking every candidate on every day.
      { way: `INDEXED BY ${source.table}_in_order`, listed: clause`+seq IN ${among(candidates)}` };
}

/** What follows `FROM` to select the rows that pass a filter. `when` takes the place of its period. */
export async function rowsPassing(
  db: Db,
  source: Source<unknown>,
  filter: Narrowed,
  when: Condition[],
): Promise<Clause> {
  const { candidates = await candidatesOf(db, source, filter) } = filter;
  const { way, listed } = wayTo(source, filter, candidates);
  const conditions = allOf([listed, ...when, ...conditionsOf(source, filter)]);
  return clause`${raw(`${source.table} AS row ${way}`)} WHERE ${conditions}`;
}

import type { HistoryFilter } from '../../lib/history/filter';
import type { Db } from '../book';
import { candidatesOf } from './candidates';
import { allOf, among, clause, raw, type Clause, type Condition } from '../clause';
import { conditionsOf } from './conditions';
import type { Source } from './sources';

/** A filter whose candidates may have been looked up already, for several queries to share. */
export type Narrowed = HistoryFilter & { candidates?: number[] | null };

/** What follows `FROM` to select the rows that pass a filter. `when` takes the place of its period. */
export async function rowsPassing(
  db: Db,
  source: Source<unknown>,
  filter: Narrowed,
  when: Condition[],
): Promise<Clause> {
  const { candidates = await candidatesOf(db, source, filter) } = filter;
  const way = candidates ? 'NOT INDEXED' : `INDEXED BY ${source.index(filter)}`;
  const conditions = [
    candidates !== null && clause`seq IN ${among(candidates)}`,
    ...when,
    ...conditionsOf(source, filter),
  ];
  return clause`${raw(`${source.table} AS row ${way}`)} WHERE ${allOf(conditions)}`;
}

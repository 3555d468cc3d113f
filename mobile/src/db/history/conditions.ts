import { and, or, sql, type SQL } from 'drizzle-orm';
import type { AmountRange, Dates, HistoryFilter, SearchTerm, SearchWord } from '#/lib/history/filter';
import type { Source } from './sources';

const inRange = ({ min, max }: AmountRange): SQL => sql`amount BETWEEN ${min} AND ${max}`;

export function onDates(dates: Dates): SQL {
  if ('from' in dates) return sql`date BETWEEN ${dates.from} AND ${dates.to}`;
  const pattern = [dates.month, dates.date ?? '??'].map((part) => String(part).padStart(2, '0')).join('-');
  return sql`date GLOB ${`????-${pattern}`}`;
}

const matchesWord = (source: Source<unknown>, word: SearchWord) =>
  or(word.amount && inRange(word.amount), sql`instr(fold, ${word.text})`, source.named(word));

function matchesTerm(source: Source<unknown>, { words, readings = [] }: SearchTerm) {
  const asWords = and(...words.map((word) => matchesWord(source, word)));
  const asRead = readings.map(({ dates, amount }) => and(amount && inRange(amount), dates && onDates(dates)));
  return or(...asRead, asWords);
}

/** All that the filter asks of a row but its period, the cheapest test first. */
function conditionsOf(source: Source<unknown>, filter: HistoryFilter): (SQL | undefined)[] {
  const { side, groupIds = [], currency, amount, projectId, terms = [] } = filter;
  return [
    sql`deleted = 0`,
    projectId ? sql`projectId = ${projectId}` : undefined,
    side && sql.raw(source.sides[side]),
    amount && inRange(amount),
    currency ? source.inCurrency(currency) : undefined,
    groupIds.length > 0 ? source.inGroups(groupIds) : undefined,
    ...terms.map((term) => matchesTerm(source, term)),
  ];
}

/** What follows `FROM` to select the rows that pass a filter. `when` takes the place of its period. */
export const rowsPassing = (source: Source<unknown>, filter: HistoryFilter, when: SQL | undefined): SQL =>
  sql`${sql.raw(`${source.table} AS row INDEXED BY ${source.index(filter)}`)}
    WHERE ${and(when, ...conditionsOf(source, filter))}`;

import { sql, type SQL } from 'drizzle-orm';
import type { AmountRange, Dates, HistoryFilter, SearchTerm, SearchWord } from '../../lib/history/filter';
import { among, type Source } from './sources';

type Condition = SQL | false | '' | undefined;

function joined(conditions: Condition[], operator: 'AND' | 'OR'): SQL {
  const given = conditions.filter((condition): condition is SQL => Boolean(condition));
  return given.length === 1 && given[0] ? given[0] : sql`(${sql.join(given, sql.raw(` ${operator} `))})`;
}
export const allOf = (conditions: Condition[]): SQL => joined(conditions, 'AND');

const inRange = ({ min, max }: AmountRange) => sql`amount BETWEEN ${min} AND ${max}`;

export function onDates(dates: Dates): SQL {
  if ('from' in dates) return sql`date BETWEEN ${dates.from} AND ${dates.to}`;
  const pattern = [dates.month, dates.date ?? '??'].map((part) => String(part).padStart(2, '0')).join('-');
  return sql`date GLOB ${`????-${pattern}`}`;
}

function matchesWord(source: Source<unknown>, word: SearchWord): SQL {
  return joined(
    [word.amount && inRange(word.amount), sql`instr(fold, ${word.text})`, source.named(word)],
    'OR',
  );
}

function matchesTerm(source: Source<unknown>, { words, readings = [] }: SearchTerm): SQL {
  const asWords = allOf(words.map((word) => matchesWord(source, word)));
  const asRead = readings.map(({ dates, amount }) =>
    allOf([amount && inRange(amount), dates && onDates(dates)]),
  );
  return joined([...asRead, asWords], 'OR');
}

/** All that the filter asks of a row but its period, the cheapest test first. */
export function conditionsOf(source: Source<unknown>, filter: HistoryFilter): Condition[] {
  const { side, groupIds = [], currency, amount, projectId, terms = [] } = filter;
  return [
    sql`deleted = 0`,
    projectId && sql`projectId = ${projectId}`,
    side && sql.raw(source.sides[side]),
    amount && inRange(amount),
    currency && source.inCurrency(currency),
    groupIds.length > 0 && sql`${sql.raw(source.group)} IN ${among(groupIds)}`,
    ...terms.map((term) => matchesTerm(source, term)),
  ];
}

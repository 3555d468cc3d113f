import { allOf, anyOf, clause, raw, type Clause, type Condition } from '#/db/clause';
import type { AmountRange, Dates, HistoryFilter, SearchTerm, SearchWord } from '#/lib/history/filter';
import type { Source } from './sources';

export const inRange = ({ min, max }: AmountRange): Clause => clause`amount BETWEEN ${min} AND ${max}`;

export function onDates(dates: Dates): Clause {
  if ('from' in dates) return clause`date BETWEEN ${dates.from} AND ${dates.to}`;
  const pattern = [dates.month, dates.date ?? '??'].map((part) => String(part).padStart(2, '0')).join('-');
  return clause`date GLOB ${`????-${pattern}`}`;
}

function matchesWord(source: Source<unknown>, word: SearchWord): Clause {
  return anyOf([word.amount && inRange(word.amount), clause`instr(fold, ${word.text})`, source.named(word)]);
}

function matchesTerm(source: Source<unknown>, { words, readings = [] }: SearchTerm): Clause {
  const asWords = allOf(words.map((word) => matchesWord(source, word)));
  const asRead = readings.map(({ dates, amount }) =>
    allOf([amount && inRange(amount), dates && onDates(dates)]),
  );
  return anyOf([...asRead, asWords]);
}

/** All that the filter asks of a row but its period, the cheapest test first. */
export function conditionsOf(source: Source<unknown>, filter: HistoryFilter): Condition[] {
  const { side, groupIds = [], currency, amount, projectId, terms = [] } = filter;
  return [
    clause`deleted = 0`,
    projectId && clause`projectId = ${projectId}`,
    side && raw(source.sides[side]),
    amount && inRange(amount),
    currency && source.inCurrency(currency),
    groupIds.length > 0 && source.inGroups(groupIds),
    ...terms.map((term) => matchesTerm(source, term)),
  ];
}

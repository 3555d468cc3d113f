import { and, or, sql, type SQL } from 'drizzle-orm';
import { inProject, inWallet } from '#/db/derived/money';
import {
  activePicks,
  type AmountRange,
  type Dates,
  type HistoryFilter,
  type Picks,
  type Reading,
  type SearchWord,
} from '#/lib/history/filter';
import { KINDS, type Kind } from '#/lib/history/kinds';
import { everyYear } from '#/lib/history/periods';
import { monthsOf } from '#/lib/time/calendars';
import { inPeriods } from './months';
import { isOfParty } from './parties';
import type { Source } from './sources';

const inRange = ({ min, max }: AmountRange): SQL => sql`amount BETWEEN ${min} AND ${max}`;

export function onDates(dates: Dates): SQL {
  if ('from' in dates) return sql`date BETWEEN ${dates.from} AND ${dates.to}`;
  if ('weekday' in dates) return sql`strftime('%w', date) = ${String(dates.weekday)}`;
  if (monthsOf(dates.calendar ?? 'gregorian') !== 'gregorian') return sql.raw(inPeriods(everyYear(dates)));
  const pattern = [dates.month, dates.date ?? '??'].map((part) => String(part).padStart(2, '0')).join('-');
  return sql`date GLOB ${`????-${pattern}`}`;
}

const has = (fields: object) =>
  and(
    ...Object.entries(fields).map(
      ([field, value]) => sql`${sql.raw(field)} IS ${typeof value === 'boolean' ? Number(value) : value}`,
    ),
  );

function isKind(kind: Kind): SQL | undefined {
  const { when, unless } = KINDS[kind];
  return and(has(when), unless && sql`NOT (${has(unless)})`);
}

const matchesWord = (source: Source<unknown>, word: SearchWord) =>
  or(
    sql`instr(fold, ${word.text})`,
    source.named(word),
    ...(word.kinds ?? []).map(isKind),
    word.promised ? sql`promisedDate IS NOT NULL` : undefined,
  );

const matches = (source: Source<unknown>, { amount, dates, phone, parties, words = [] }: Reading) =>
  and(
    amount && inRange(amount),
    dates && onDates(dates),
    phone && isOfParty({ phone, parties }),
    ...words.map((word) => matchesWord(source, word)),
  );

type Tests = {
  [Name in keyof Picks]-?: (picks: Required<Picks>, source: Source<unknown>) => SQL | undefined;
};

/** What each chip asks of a row. */
const PICKED: Tests = {
  amount: ({ amount }) => inRange(amount),
  groupIds: ({ groupIds }, source) => source.inGroups(groupIds),
  projectId: ({ projectId }) => inProject(projectId),
  walletId: ({ walletId }) => inWallet(walletId),
  kinds: ({ kinds }) => or(...kinds.map(isKind)),
  currency: ({ currency }, source) => source.inCurrency(currency),
};

function passes(source: Source<unknown>, filter: HistoryFilter): SQL | undefined {
  const picked = activePicks(filter).map((name) => PICKED[name](filter as Required<Picks>, source));
  const searched = (filter.terms ?? []).map((reading) => matches(source, reading));
  // A project counts its transactions in either scope.
  const within = filter.projectId ? undefined : sql.raw(source.within);
  return and(sql`deleted = 0`, within, ...picked, ...searched, source.only);
}

/** What follows `FROM` to select the rows that pass a filter. `when` takes the place of its period. */
export const rowsPassing = (source: Source<unknown>, filter: HistoryFilter, when: SQL | undefined): SQL =>
  sql`${sql.raw(`${source.table} AS row INDEXED BY ${source.index(filter)}`)}
    WHERE ${and(when, passes(source, filter))}`;

/** Whether the row is a transfer's arriving side, and its outgoing side passes the filter too. */
export const isSecondSide = (source: Source<unknown>, filter: HistoryFilter): SQL =>
  source.hasTransfers
    ? sql`(mark IS 'transfer' AND type = 'income'
        AND EXISTS (SELECT 1 FROM transactions WHERE id = row.linkId AND ${passes(source, filter)}))`
    : sql`FALSE`;

/** As `rowsPassing`, with each transfer once. */
export const rowsListed = (source: Source<unknown>, filter: HistoryFilter, when: SQL | undefined): SQL =>
  sql`${rowsPassing(source, filter, when)} AND NOT ${isSecondSide(source, filter)}`;

import type { Db } from '#/db/book';
import { clause, raw, type Clause } from '#/db/clause';
import { MOST_LISTED } from '#/db/migrations/006-lookups';
import type { HistoryFilter, Reading, SearchTerm, SearchWord } from '#/lib/history/filter';
import { inRange, onDates } from './conditions';
import type { Source } from './sources';

// Reading a book from its newest row soon fills a page with what is common, but reads all of it for what is
// rare. So what is rare is looked up instead. A lookup may name too many rows, and never too few.

const TOO_MANY = raw(String(MOST_LISTED + 1));

/** Gives the `seq` of some rows, or null when there are too many to list. */
type Lookup = (db: Db) => Promise<number[] | null>;
type Lookups = (Lookup | false | undefined)[];

/** For rows that need pass only one of the tests. */
const anyOf =
  (lookups: Lookups): Lookup =>
  async (db) => {
    const found = [];
    for (const lookup of lookups) {
      const seqs = lookup ? await lookup(db) : [];
      if (!seqs) return null;
      found.push(...seqs);
    }
    return found;
  };

/** For rows that must pass every test, so that any one list holds them all. */
const allOf =
  (lookups: Lookups): Lookup =>
  async (db) => {
    for (const lookup of lookups) {
      const seqs = lookup && (await lookup(db));
      if (seqs) return seqs;
    }
    return null;
  };

/** `select` gives a JSON array, or null. */
const listedBy =
  (select: Clause): Lookup =>
  async (db) =>
    JSON.parse((await db.plain(select.text, select.params))[0]?.[0] as string);

/** The condition must have an index. */
const where = (source: Source<unknown>, condition: Clause): Lookup =>
  listedBy(clause`SELECT iif(count(*) = ${TOO_MANY}, NULL, json_group_array(seq))
    FROM (SELECT seq FROM ${raw(source.table)} WHERE deleted = 0 AND ${condition} LIMIT ${TOO_MANY})`);

function holding(source: Source<unknown>, text: string): Lookup {
  // Folding can put a space into a word, and a listed word has none.
  const [piece = ''] = text.split(' ');
  const words = clause`search_words WHERE source = ${source.table} AND instr(word, ${piece})`;
  return listedBy(clause`
    WITH matched AS MATERIALIZED (SELECT rowid AS id, uses FROM ${words} LIMIT ${TOO_MANY})
    SELECT CASE
      WHEN EXISTS (SELECT 1 FROM ${words} AND seqs IS NULL) THEN NULL
      WHEN (SELECT sum(uses) FROM matched) >= ${TOO_MANY} THEN NULL
      ELSE (SELECT '[' || rtrim(coalesce(group_concat(seqs, ''), ''), ',') || ']' FROM matched CROSS JOIN search_words ON search_words.rowid = id)
    END`);
}

function forWord(source: Source<unknown>, word: SearchWord): Lookup {
  const named = source.named(word);
  return anyOf([
    holding(source, word.text),
    named && where(source, named),
    word.amount && where(source, inRange(word.amount)),
  ]);
}

const forReading = (source: Source<unknown>, { dates, amount }: Reading): Lookup =>
  allOf([
    amount && where(source, inRange(amount)),
    dates &&
      where(source, clause`date IN (SELECT date FROM ${raw(source.kept.day)} WHERE ${onDates(dates)})`),
  ]);

const forTerm = (source: Source<unknown>, { words, readings = [] }: SearchTerm): Lookup =>
  anyOf([
    ...readings.map((reading) => forReading(source, reading)),
    allOf(words.map((word) => forWord(source, word))),
  ]);

/** A short list that holds every row which passes the filter. Null when there is none. */
export function candidatesOf(db: Db, source: Source<unknown>, filter: HistoryFilter) {
  const { terms = [], amount, groupIds = [] } = filter;
  return allOf([
    ...terms.map((term) => forTerm(source, term)),
    amount && where(source, inRange(amount)),
    groupIds.length > 0 && where(source, source.inGroups(groupIds)),
  ])(db);
}

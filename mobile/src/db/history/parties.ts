import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { selectValues } from '#/db/select';
import { hasPhone } from '#/db/shop/customerList';
import type { Reading, SearchWord } from '#/lib/history/filter';

/** A word, which may be part of a party's name, or a reading that is a party's number. */
type Naming = SearchWord | Reading;

const partiesOf = (naming: Naming) =>
  sql`customers INDEXED BY customers_by_name WHERE deleted = 0
    AND ${'text' in naming ? sql`instr(fold, ${naming.text})` : hasPhone(naming.phone!)}`;

/** Looks up whom a search names, so that its many queries need not each read all the parties. */
export async function withParties(db: Db, terms: Reading[]): Promise<Reading[]> {
  const lookUp = (naming: Naming) => selectValues<number>(db, 'seq', partiesOf(naming));
  const found: Reading[] = [];
  for (const reading of terms) {
    const words: SearchWord[] = [];
    for (const word of reading.words ?? []) words.push({ ...word, parties: await lookUp(word) });
    found.push({ ...reading, words, parties: reading.phone && (await lookUp(reading)) });
  }
  return found;
}

/** Up to this many entries are quicker to list than it is to fetch every entry and see whose it is. */
export const FEW = 2000;

/** Whether an entry's party is named. SQLite runs each subquery once, and only if it comes to it. */
export function isOfParty(naming: Naming): SQL {
  const { parties } = naming;
  if (parties?.length === 0) return sql`FALSE`;
  const ids = sql`(SELECT id FROM ${parties ? sql`customers WHERE ${isAmong(sql`seq`, parties)}` : partiesOf(naming)})`;
  const theirs = sql`SELECT own.seq FROM ${ids} AS party
    CROSS JOIN ledger_entries AS own ON own.customerId = party.id AND own.deleted = 0`;
  return sql`iif((SELECT count(*) FROM (${theirs} LIMIT ${FEW})) < ${FEW}, seq IN (${theirs}), customerId IN ${ids})`;
}

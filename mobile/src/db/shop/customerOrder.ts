import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select, selectValues } from '#/db/select';
import { nameOrder } from '#/lib/text/names';
import { mainCurrencyFirst } from './dues';
import type { Unpaid } from './dues/unpaid';

export type CustomerSort = 'due' | 'name' | 'activity' | 'oldest';

/** The `seq` of the first `count` customers who pass a condition. */
type Order = (
  db: Db,
  where: SQL | undefined,
  count: number,
  given: { language: string; unpaid: Unpaid },
) => Promise<number[]>;

/** Names break ties. */
const firstBy = (key: SQL, where: SQL | undefined, count: number) =>
  sql`customers WHERE ${where} ORDER BY ${key}, customers.fold, customers.seq LIMIT ${count}`;

const seqsFrom = (db: Db, from: SQL) => selectValues<number>(db, 'seq', from);

const ascending =
  (key: (unpaid: Unpaid) => SQL): Order =>
  (db, where, count, { unpaid }) =>
    seqsFrom(db, firstBy(key(unpaid), where, count));

/** Amounts in two currencies cannot be compared, so one currency follows another, each read from the index. */
const byDue: Order = (db, where, count) => {
  const inPart = sql`customers.party = part.value ->> 0 AND customers.currency = part.value ->> 1`;
  const ofOne = firstBy(sql`-customers.balance`, and(where, inPart), count);
  return seqsFrom(
    db,
    sql`(SELECT listed.value AS seq
      FROM json_each((SELECT json_group_array(json_array(party, currency) ORDER BY ${mainCurrencyFirst}) FROM due_totals)) AS part
      CROSS JOIN json_each((SELECT json_group_array(seq) FROM (SELECT seq FROM ${ofOne}))) AS listed LIMIT ${count})`,
  );
};

type Named = { seq: number; name: string };

/** SQLite does not know a language's alphabet. */
const byName: Order = async (db, where, count, { language }) => {
  const all = await select<Named>(db, columns('seq', 'name'), sql`customers WHERE ${where} ORDER BY fold`);
  const compareNames = nameOrder(language);
  const compare = (a: Named, b: Named) => compareNames(a.name, b.name) || a.seq - b.seq;
  // A phone compares names slowly. Folded names are nearly in order, so one comparison rules most of them out.
  const last = all.slice(0, count).sort(compare).at(-1)!;
  const first = all.filter((named) => compare(named, last) <= 0).sort(compare);
  return first.slice(0, count).map(({ seq }) => seq);
};

export const ORDERS: Record<CustomerSort, Order> = {
  due: byDue,
  name: byName,
  activity: ascending(() => sql`-customers.activity`),
  oldest: ascending(({ oldestDue }) => sql`coalesce(${oldestDue}, 'none')`),
};

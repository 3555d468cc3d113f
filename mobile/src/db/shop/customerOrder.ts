import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { nameOrder } from '#/lib/text/names';
import { oldestDue } from './ageing';
import { mainCurrencyFirst } from './dues';

export type CustomerSort = 'due' | 'name' | 'activity' | 'oldest';

/** The `seq` of the first `count` customers who pass a condition. */
type Order = (db: Db, where: SQL | undefined, count: number, language: string) => Promise<number[]>;

/** Names break ties. */
const firstBy = (key: SQL, where: SQL | undefined, count: number) =>
  sql`customers WHERE ${where} ORDER BY ${key}, customers.fold, customers.seq LIMIT ${count}`;

const seqsFrom = async (db: Db, from: SQL) =>
  (await select<{ seq: number }>(db, columns('seq'), from)).map(({ seq }) => seq);

const ascending =
  (key: SQL): Order =>
  (db, where, count) =>
    seqsFrom(db, firstBy(key, where, count));

/** Amounts in two currencies cannot be compared, so one currency follows another, each read from the index. */
const byDue: Order = (db, where, count) => {
  const ofOne = firstBy(sql`-customers.balance`, and(where, sql`customers.currency = part.value`), count);
  return seqsFrom(
    db,
    sql`(SELECT listed.value AS seq
      FROM json_each((SELECT json_group_array(currency ORDER BY ${mainCurrencyFirst}) FROM due_totals)) AS part
      CROSS JOIN json_each((SELECT json_group_array(seq) FROM (SELECT seq FROM ${ofOne}))) AS listed LIMIT ${count})`,
  );
};

type Named = { seq: number; name: string };

/** SQLite does not know a language's alphabet. */
const byName: Order = async (db, where, count, language) => {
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
  activity: ascending(sql`-customers.activity`),
  oldest: ascending(sql`coalesce(${oldestDue}, 'none')`),
};

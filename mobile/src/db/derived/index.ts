import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, exists, select } from '#/db/select';
import { cash } from './cash';
import { checkSums } from './checkSums';
import { deletions } from './deletions';
import { money } from './money';
import { fills, recount, tableOf, triggersOf } from './rollup';
import { shop } from './shop';
import { stock } from './stock';

const AREAS = [money, shop, cash, stock, deletions, checkSums];

const ROLLUPS = AREAS.flatMap(({ totals = [] }) => totals);
const KEPT = AREAS.flatMap(({ kept = [] }) => kept);
const REPLAYED = AREAS.flatMap(({ replayed = [] }) => replayed);
const INDEXES = AREAS.flatMap(({ indexes = {} }) => Object.entries(indexes));

export const DERIVED_TABLES = [
  ...ROLLUPS.map(({ table }) => table),
  ...REPLAYED.flatMap(({ table }) => [table, `${table}_stale`]),
];

const tables = [
  ...ROLLUPS.map(tableOf),
  ...REPLAYED.flatMap((replayed) => [
    `CREATE TABLE ${replayed.table} ${replayed.columns}`,
    `CREATE TABLE ${replayed.table}_stale ${replayed.staleColumns}`,
  ]),
];
const indexes = INDEXES.map(([name, on]) => `CREATE INDEX ${name} ON ${on}`);
const triggers = [...[...KEPT, ...REPLAYED].map((kept) => kept.triggers), ...ROLLUPS.map(triggersOf)]
  .flatMap((named) => Object.entries(named))
  .map(([name, body]) => `CREATE TRIGGER ${name} ${body}`);

/** Whatever version made the file. A total is a table that triggers of its own name keep. */
function storedDerived(db: Db) {
  return select<{ type: string; name: string; sql: string }>(
    db,
    columns('type', 'name', 'sql'),
    sql`sqlite_schema WHERE sql IS NOT NULL AND (type IN ('index', 'trigger')
      OR replace(name, '_stale', '') || '_insert' IN (SELECT name FROM sqlite_schema WHERE type = 'trigger')) ORDER BY type = 'table'`,
  );
}

/** Whether the file's totals, indexes and triggers are exactly today's. */
export async function isDerivedCurrent(db: Db): Promise<boolean> {
  const declared = new Set([...tables, ...indexes, ...triggers]);
  const stored = await storedDerived(db);
  return stored.length === declared.size && stored.every((object) => declared.has(object.sql));
}

/** Before a migration or a refill, which are far quicker with nothing to keep up row by row. */
export async function dropDerived(db: Db): Promise<void> {
  await db.exec((await storedDerived(db)).map(({ type, name }) => `DROP ${type} "${name}";`).join(''));
}

export async function buildDerived(db: Db): Promise<void> {
  const columnRecounts = KEPT.map(({ table, recount: values }) => {
    const changes = Object.entries(values).map(([column, value]) => `${column} = ${value}`);
    return `UPDATE ${table} SET ${changes.join(', ')}`;
  });
  const recounts = fills(ROLLUPS);
  await db.exec([...tables, ...indexes, ...columnRecounts, ...recounts, ...triggers].join(';\n'));
  for (const { fill } of REPLAYED) await fill(db);
}

/** The last step of every write. */
export async function catchUpDerived(db: Db): Promise<void> {
  for (const { catchUp } of REPLAYED) await catchUp(db);
}

/** For each kept total and column, by name, what follows `FROM` to find where it differs from a recount. */
const DIFFERENCES = [
  ...KEPT.flatMap(({ table, recount: values }) =>
    Object.entries(values).map(([column, value]) => ({
      name: `${table}.${column}`,
      from: `${table} WHERE ${column} IS NOT ${value}`,
    })),
  ),
  ...ROLLUPS.map((rollup) => ({
    name: rollup.table,
    from: `(WITH kept AS (SELECT * FROM ${rollup.table}), counted AS MATERIALIZED (${recount(rollup)})
      SELECT * FROM (SELECT * FROM kept EXCEPT SELECT * FROM counted)
      UNION ALL SELECT * FROM (SELECT * FROM counted EXCEPT SELECT * FROM kept))`,
  })),
];

/** The kept totals and columns that differ from a recount of their records. */
export async function wrongTotals(db: Db): Promise<string[]> {
  const wrong = [];
  for (const { name, from } of DIFFERENCES) {
    if (await exists(db, sql.raw(from))) wrong.push(name);
  }
  for (const { table, isRight } of REPLAYED) if (!(await isRight(db))) wrong.push(table);
  return wrong;
}

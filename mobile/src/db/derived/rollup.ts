/**
 * A table of totals that triggers keep equal to a recount of its source, so that reading a total costs the
 * same in any size of book. Expressions name the source row as `row`. Each total also has a `count` of rows,
 * and goes when that reaches zero. `INSERT OR REPLACE` on a source skips these triggers: never use it.
 */
export interface Rollup {
  table: string;
  source: string;
  /** Which rows count. */
  where: string;
  /** Column → expression, never null. */
  keys: Record<string, string>;
  /** Column → integer expression. */
  sums: Record<string, string>;
}

/** The constraint that refuses a write which would take a total past what JavaScript holds exactly. */
export const EXACT_TOTAL = 'exact_total';

const forRow = (expression: string, row: 'NEW' | 'OLD') => expression.replace(/\brow\./g, `${row}.`);

function addNewRow({ table, where, keys, sums }: Rollup): string {
  const values = [...Object.values(keys), ...Object.values(sums), 1].join(', ');
  const additions = [...Object.keys(sums), 'count'].map((sum) => `${sum} = ${sum} + excluded.${sum}`);
  return forRow(
    `INSERT INTO ${table} SELECT ${values} WHERE ${where} ON CONFLICT DO UPDATE SET ${additions.join(', ')};`,
    'NEW',
  );
}

function subtractOldRow({ table, where, keys, sums }: Rollup): string {
  const match = Object.entries(keys)
    .map(([key, value]) => `${key} = (${value})`)
    .join(' AND ');
  const subtractions = Object.entries({ ...sums, count: '1' }).map(
    ([sum, value]) => `${sum} = ${sum} - (${value})`,
  );
  return forRow(
    `UPDATE ${table} SET ${subtractions.join(', ')} WHERE (${where}) AND ${match};
     DELETE FROM ${table} WHERE count = 0 AND ${match};`,
    'OLD',
  );
}

/** Selects what the table must hold, in its own column order. */
export function recount({ source, where, keys, sums }: Rollup): string {
  const groups = Object.values(keys);
  const totals = Object.values(sums).map((value) => `sum(${value})`);
  return `SELECT ${[...groups, ...totals].join(', ')}, count(*) FROM ${source} AS row
    WHERE ${where} GROUP BY ${groups.map((_group, index) => index + 1).join(', ')}`;
}

/** For each key of `coarse`, how to get it from a row of `fine`; null unless both add up the same things. */
function keysWithin(fine: Rollup, coarse: Rollup): string[] | null {
  const counted = ({ source, where, sums }: Rollup) => JSON.stringify([source, where, sums]);
  if (counted(fine) !== counted(coarse)) return null;
  const known = new Map(Object.entries(fine.keys).map(([key, value]) => [value, key]));
  const keys = Object.values(coarse.keys).map(
    (value) => known.get(value) ?? value.replace(/\brow\.\w+/g, (column) => known.get(column) ?? column),
  );
  return keys.some((key) => /\brow\.|SELECT/.test(key)) ? null : keys;
}

/** Fills the tables. Where it can, it adds up a finer total, as days make a month, and not the records again. */
export function fills(rollups: Rollup[]): string[] {
  const isFiner = (fine: Rollup, coarse: Rollup) => keysWithin(fine, coarse) && !keysWithin(coarse, fine);
  const finest = rollups.filter((rollup) => !rollups.some((other) => isFiner(other, rollup)));
  const coarser = rollups.filter((rollup) => !finest.includes(rollup));
  return [...finest, ...coarser].map((rollup) => {
    const fine = finest.find((other) => isFiner(other, rollup));
    if (!fine) return `INSERT INTO ${rollup.table} ${recount(rollup)}`;
    const keys = keysWithin(fine, rollup)!;
    const sums = [...Object.keys(rollup.sums), 'count'].map((sum) => `sum(${sum})`);
    return `INSERT INTO ${rollup.table} SELECT ${[...keys, ...sums].join(', ')} FROM ${fine.table}
      GROUP BY ${keys.join(', ')}`;
  });
}

export function tableOf({ table, keys, sums }: Rollup): string {
  const columns = [
    ...Object.keys(keys).map((key) => `${key} ANY NOT NULL`),
    ...Object.keys(sums).map(
      (sum) =>
        `${sum} INTEGER NOT NULL CONSTRAINT ${EXACT_TOTAL} CHECK (abs(${sum}) <= ${Number.MAX_SAFE_INTEGER})`,
    ),
  ];
  return `CREATE TABLE ${table} (${columns.join(', ')}, count INTEGER NOT NULL,
    PRIMARY KEY (${Object.keys(keys).join(', ')})) STRICT, WITHOUT ROWID`;
}

export function triggersOf(rollup: Rollup): Record<string, string> {
  const { table, source } = rollup;
  return {
    [`${table}_insert`]: `AFTER INSERT ON ${source} BEGIN ${addNewRow(rollup)} END`,
    [`${table}_update`]: `AFTER UPDATE ON ${source} BEGIN ${subtractOldRow(rollup)} ${addNewRow(rollup)} END`,
    [`${table}_delete`]: `AFTER DELETE ON ${source} BEGIN ${subtractOldRow(rollup)} END`,
  };
}

import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { exists } from '#/db/select';
import { itsMoves, onLastDaysMoved, productValues } from '#/db/stock/fifo';
import { today } from '#/lib/time/clock';
import type { Replayed } from './declaration';

// What a traded product was worth between the last few days on which it moved, so that a period values only the
// busiest. Any change drops its rows. It is valued again once the day of its sale is over, so that no Save waits.

const DAYS_KEPT = 5;
/** Sorts after every day. */
const NEVER = 'never';

const forget = (productId: string) => `DELETE FROM stock_values WHERE productId = ${productId};`;

const markStale = (selected: string) => `INSERT INTO stock_values_stale SELECT ${selected}
    ON CONFLICT DO UPDATE SET date = excluded.date WHERE date < excluded.date;`;

const moved = (row: string) => `${forget(`${row}.productId`)}
  ${markStale(`${row}.productId, ${row}.date WHERE ${row}.productId IS NOT NULL AND ${row}.party IS NOT NULL`)}`;

const isDiscount = (row: string) => `${row}.mark = 'discount'`;

/** A discount can be deleted and brought back without its purchase. */
function discounted(row: string): string {
  const lines = `stock_moves WHERE entryId = ${row}.saleId AND party = 'supplier' AND productId IS NOT NULL`;
  return `DELETE FROM stock_values WHERE productId IN (SELECT productId FROM ${lines});
  ${markStale(`productId, date FROM ${lines}`)}`;
}

type OfRow = (row: string) => string;

function onAnyChange(name: string, table: string, action: OfRow, when?: OfRow) {
  const after = (event: string, ...rows: string[]) => {
    const condition = when ? ` WHEN ${rows.map(when).join(' OR ')}` : '';
    return `AFTER ${event} ON ${table}${condition} BEGIN ${rows.map(action).join(' ')} END`;
  };
  return {
    [`${name}_insert`]: after('INSERT', 'NEW'),
    [`${name}_update`]: after('UPDATE', 'OLD', 'NEW'),
    [`${name}_delete`]: after('DELETE', 'OLD'),
  };
}

/** Selects what the table must hold for these products. `among` is a condition on `product`. */
async function rowsOf(db: Db, among: SQL): Promise<SQL> {
  const values = await productValues(db, onLastDaysMoved(DAYS_KEPT), among);
  const rows = values.map((its) => [its.id, its.day, its.currency, its.quantity, its.value, its.lacksCost]);
  return sql`SELECT lead(since, 1, ${NEVER}) OVER its, productId, since, min(since) OVER its,
      value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM (SELECT value ->> 0 AS productId, value ->> 1 AS since, value FROM json_each(${JSON.stringify(rows)}))
    WINDOW its AS (PARTITION BY productId ORDER BY since)`;
}

async function keep(db: Db, among: SQL): Promise<void> {
  await db.run(sql`INSERT OR REPLACE INTO stock_values ${await rowsOf(db, among)}`);
}

export const stockValues: Replayed = {
  table: 'stock_values',
  columns: `(until TEXT, productId TEXT, since TEXT NOT NULL, keptSince TEXT NOT NULL, currency TEXT NOT NULL,
    quantity INTEGER NOT NULL, value ANY NOT NULL, lacksCost INTEGER NOT NULL,
    PRIMARY KEY (until, productId), UNIQUE (productId, until)) STRICT, WITHOUT ROWID`,
  staleColumns: '(productId TEXT PRIMARY KEY, date TEXT NOT NULL) STRICT, WITHOUT ROWID',
  triggers: {
    ...onAnyChange('stock_values', 'stock_moves', moved),
    ...onAnyChange('stock_values_of_discounts', 'ledger_entries', discounted, isDiscount),
    ...onAnyChange('stock_values_of_products', 'products', (row) => forget(`${row}.id`)),
    ...onAnyChange('stock_values_of_edits', 'product_edits', (row) => forget(`${row}.productId`)),
  },

  fill: (db) => keep(db, sql`EXISTS (SELECT 1 FROM ${itsMoves} AND party IS NOT NULL)`),

  async catchUp(db) {
    const due = sql`stock_values_stale WHERE date < ${today()}`;
    if (!(await exists(db, due))) return;
    await keep(db, sql`product.id IN (SELECT productId FROM ${due})`);
    await db.run(sql`DELETE FROM ${due}`);
  },

  async isRight(db) {
    const fresh = await rowsOf(db, sql`product.id IN (SELECT productId FROM stock_values)`);
    return !(await exists(db, sql`(SELECT * FROM stock_values EXCEPT SELECT * FROM (${fresh}))`));
  },
};

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectValue } from '#/db/select';
import { checkSums } from './checkSums';
import { money } from './money';
import { recount, triggersOf } from './rollup';

/**
 * Runs `insert`, which only adds rows to the table `source`, and adds them to the money's totals in one pass afterwards.
 * For many rows that is far quicker than a trigger for each. Call it within a write.
 */
export async function inBulk(db: Db, source: string, insert: () => Promise<void>): Promise<void> {
  const rollups = [money, checkSums]
    .flatMap(({ totals = [] }) => totals)
    .filter((rollup) => rollup.source === source);
  const lastSeq = await selectValue<number>(db, 'coalesce(max(seq), 0)', sql.raw(source));
  await db.exec(rollups.map(({ table }) => `DROP TRIGGER ${table}_insert;`).join(''));
  await insert();
  for (const rollup of rollups) {
    const { table, where, sums } = rollup;
    const added = recount({ ...rollup, where: `row.seq > ${lastSeq} AND ${where}` }).replace(
      ' AS row',
      ' AS row NOT INDEXED',
    );
    const additions = [...Object.keys(sums), 'count'].map((sum) => `${sum} = ${sum} + excluded.${sum}`);
    await db.exec(`INSERT INTO ${table} ${added} ON CONFLICT DO UPDATE SET ${additions.join(', ')};
      CREATE TRIGGER ${table}_insert ${triggersOf(rollup)[`${table}_insert`]}`);
  }
}

import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { columns, select, selectOne, selectValues } from '#/db/select';
import { dueEntries, replayDues } from '#/db/shop/dues/replay';
import { byDate, sumBy } from '#/lib/lists';
import { unpaidSales, type DueEntry, type UnpaidSale } from '#/lib/shop/dues';
import { ALL_TIME } from '#/lib/time/days';
import type { Replayed } from './declaration';

// What is unpaid once all of a party's entries have counted, whatever their dates.

/** The entries from `newFrom` on are new and no other has changed; with 0, any may have. */
type Stale = { customerId: string; newFrom: number };

const noteStale = (row: string, newFrom: string) => `
  INSERT INTO unpaid_sales_stale SELECT ${row}.customerId, ${newFrom} WHERE ${row}.deleted = 0
  ON CONFLICT DO UPDATE SET newFrom = min(newFrom, excluded.newFrom);`;

const rowsOf = (owed: Record<string, UnpaidSale[]>) =>
  Object.entries(owed).flatMap(([id, sales]) =>
    sales.map((sale) => [id, sale.dueDate, sale.date, sale.seq, sale.amount]),
  );

const store = (db: Db, owed: Record<string, UnpaidSale[]>) =>
  db.run(sql`INSERT OR REPLACE INTO unpaid_sales SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    FROM json_each(${JSON.stringify(rowsOf(owed))})`);

const whoOwes = (db: Db, among = sql`TRUE`) =>
  selectValues<string>(db, 'id', sql`customers WHERE balance > 0 AND ${among}`);

const PARTIES_PER_STEP = 100;

async function replay(db: Db, ids: string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += PARTIES_PER_STEP) {
    const some = ids.slice(start, start + PARTIES_PER_STEP);
    await db.run(sql`DELETE FROM unpaid_sales WHERE ${isAmong(sql`customerId`, some)}`);
    await store(db, await replayDues(db, await whoOwes(db, isAmong(sql`id`, some)), ALL_TIME.to));
  }
}

const FIRST_TO_FALL_DUE = 20;
const total = (sales: UnpaidSale[]) => sumBy(sales, ({ amount }) => amount);

/** Plays new entries on from the kept sales, so that a save costs the same after years. False if that could be wrong. */
async function playOn(db: Db, { customerId, newFrom }: Stale): Promise<boolean> {
  if (!newFrom) return false;
  const added = await dueEntries(db, sql`NOT INDEXED WHERE seq >= ${newFrom} AND customerId = ${customerId}`);
  const kept = await select<UnpaidSale>(
    db,
    columns('seq', 'date', 'dueDate', 'amount'),
    sql`unpaid_sales WHERE customerId = ${customerId} ORDER BY dueDate, date, seq LIMIT ${FIRST_TO_FALL_DUE}`,
  );
  const { balance, lastDay } = (await selectOne<{ balance: number; lastDay: string }>(
    db,
    {
      balance: 'balance',
      lastDay: sql`coalesce((SELECT date FROM ledger_entries
        WHERE customerId = customers.id AND deleted = 0 AND seq < ${newFrom} ORDER BY date DESC LIMIT 1), '')`,
    },
    sql`customers WHERE id = ${customerId}`,
  ))!;

  const paid = total(added.filter(({ kind }) => kind === 'payment'));
  const changesThePast = ({ kind, date, dueDate, saleSeq }: DueEntry) =>
    date < lastDay ||
    (saleSeq ?? newFrom) < newFrom ||
    // An earlier payment of its day may belong to this sale, unless one that falls due sooner is still unpaid.
    (kind === 'credit' && date === lastDay && !(kept[0] && kept[0].dueDate <= dueDate));
  if (added.some(changesThePast) || (kept.length === FIRST_TO_FALL_DUE && paid > total(kept))) return false;

  const before = kept
    .map((sale): DueEntry => ({ ...sale, kind: 'credit', saleSeq: null }))
    .sort((a, b) => byDate(a, b) || a.seq - b.seq);
  const advance = Math.max(0, total(added) - 2 * paid - balance);
  const left = unpaidSales([...before, ...added], advance);

  const amountOf = (sales: UnpaidSale[], seq: number) => sales.find((sale) => sale.seq === seq)?.amount;
  for (const { dueDate, date, seq } of kept.filter((sale) => !amountOf(left, sale.seq))) {
    await db.run(sql`DELETE FROM unpaid_sales
      WHERE (customerId, dueDate, date, seq) = (${customerId}, ${dueDate}, ${date}, ${seq})`);
  }
  await store(db, { [customerId]: left.filter(({ seq, amount }) => amount !== amountOf(kept, seq)) });
  return true;
}

export const unpaid: Replayed = {
  table: 'unpaid_sales',
  columns: `(customerId TEXT NOT NULL, dueDate TEXT NOT NULL, date TEXT NOT NULL, seq INTEGER NOT NULL,
    amount INTEGER NOT NULL, PRIMARY KEY (customerId, dueDate, date, seq)) STRICT, WITHOUT ROWID`,
  staleColumns: '(customerId TEXT PRIMARY KEY, newFrom INTEGER NOT NULL) STRICT, WITHOUT ROWID',
  triggers: {
    unpaid_sales_insert: `AFTER INSERT ON ledger_entries BEGIN ${noteStale('NEW', 'NEW.seq')} END`,
    unpaid_sales_update: `AFTER UPDATE ON ledger_entries BEGIN ${noteStale('OLD', '0')} ${noteStale('NEW', '0')} END`,
    unpaid_sales_delete: `AFTER DELETE ON ledger_entries BEGIN ${noteStale('OLD', '0')} END`,
  },

  fill: async (db) => replay(db, await whoOwes(db)),

  async catchUp(db) {
    const stale = await select<Stale>(db, columns('customerId', 'newFrom'), sql`unpaid_sales_stale`);
    if (stale.length === 0) return;
    if (stale.length > 1 || !(await playOn(db, stale[0]!)))
      await replay(
        db,
        stale.map(({ customerId }) => customerId),
      );
    await db.run(sql`DELETE FROM unpaid_sales_stale`);
  },

  async isRight(db) {
    const replayed = rowsOf(await replayDues(db, await whoOwes(db), ALL_TIME.to));
    const kept = await selectValues<string>(
      db,
      'json_array(customerId, dueDate, date, seq, amount)',
      sql`unpaid_sales`,
    );
    return String(kept.sort()) === String(replayed.map((row) => JSON.stringify(row)).sort());
  },
};

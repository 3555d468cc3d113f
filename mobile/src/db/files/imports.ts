import { and, between, eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import { categoryUse } from '#/db/money/categories';
import { getWallet } from '#/db/money/walletPage';
import { listWallets } from '#/db/money/wallets';
import { projectTransactionsPage } from '#/db/projects/projects';
import { getRecord } from '#/db/records';
import { RECORD_TYPES } from '#/db/recordTypes';
import { isLive } from '#/db/schema/columns';
import { repeats } from '#/db/schema/repeats';
import { closings } from '#/db/schema/shop';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import { idsOf } from '#/db/select';
import type { ImportKind } from '#/lib/files/import/fields';
import { Refusal } from '#/lib/refusal';
import { forgetLayout } from './answers';

/** What the latest import added. Its records were stored one after another, so two ids mark them all. */
export interface LastImport {
  kind: ImportKind;
  fileName: string;
  count: number;
  finishedAt: number;
  firstId: string;
  lastId: string;
  categoryIds: string[];
  projectIds: string[];
  walletIds?: string[];
  layoutKey?: string;
}

/** With the `seq` of its first and last records, which a restore may have changed. */
type StoredImport = LastImport & { from: number; to: number };

export const rememberImport = (db: Db, lastImport: LastImport | null): Promise<void> =>
  writeDeviceValues(db, { lastImport });

/** Null when there is none, or when the book no longer holds the records that mark it. */
export async function undoableImport(db: Db): Promise<StoredImport | null> {
  const { lastImport } = await readDeviceValues<{ lastImport: LastImport | null }>(db);
  if (!lastImport) return null;
  const { table } = RECORD_TYPES[lastImport.kind];
  const ends = await db
    .select({ id: table.id, seq: table.seq })
    .from(table)
    .where(inArray(table.id, [lastImport.firstId, lastImport.lastId]));
  const [from, to] = [lastImport.firstId, lastImport.lastId].map(
    (end) => ends.find(({ id }) => id === end)?.seq,
  );
  return from && to ? { ...lastImport, from, to } : null;
}

/** A customer stays, with the opening due, if any entry of theirs has been made or corrected since. */
const untouchedSince = (finishedAt: number) => sql`NOT EXISTS (SELECT 1 FROM ledger_entries AS entry
  WHERE entry.customerId = customers.id AND entry.deleted = 0
    AND (entry.mark IS NOT 'opening' OR entry.updatedAt > ${finishedAt}))`;

const UNMOVED = sql`NOT EXISTS (SELECT 1 FROM stock_moves WHERE productId = products.id AND stock_moves.deleted = 0)`;

/** An expense stays if a refund of it has been entered since. */
const unrefundedAfter = (seq: number) => sql`id NOT IN (SELECT linkId FROM transactions
  WHERE seq > ${seq} AND deleted = 0 AND mark = 'refund' AND linkId IS NOT NULL)`;

async function undoneIds(db: Db, { kind, from, to, finishedAt }: StoredImport): Promise<string[]> {
  const { table } = RECORD_TYPES[kind];
  const untouched = {
    transactions: unrefundedAfter(to),
    customers: untouchedSince(finishedAt),
    products: UNMOVED,
  }[kind];
  return idsOf(db, sql`${table} WHERE ${and(isLive(table), between(table.seq, from, to), untouched)}`);
}

async function isNamedBy(db: Db, id: string, ...fields: SQLiteColumn[]): Promise<boolean> {
  for (const field of fields)
    if ((await db.$count(field.table, and(eq(field, id), sql`deleted = 0`))) > 0) return true;
  return false;
}

const IS_USED = {
  async categories(db: Db, id: string) {
    const use = await categoryUse(db, id);
    return use.transactions + use.budgets > 0 || isNamedBy(db, id, repeats.categoryId);
  },
  async projects(db: Db, id: string) {
    const { rows } = await projectTransactionsPage(db, id, null);
    return rows.length > 0 || isNamedBy(db, id, repeats.projectId);
  },
};

/** All at once, since each deletion reads every transaction. */
async function removeUnused(db: Db, kind: keyof typeof IS_USED, ids: string[], partOf: number | undefined) {
  const unused = [];
  for (const id of ids)
    if ((await getRecord(db, kind, id)) && !(await IS_USED[kind](db, id))) unused.push(id);
  if (unused.length > 0) await deleteRecords(db, kind, unused, { partOf });
}

/** An empty wallet still needs an heir, so the last one of its scope stays. */
async function removeEmptyWallet(db: Db, id: string, partOf: number | undefined): Promise<void> {
  const all = await listWallets(db);
  const scope = all.find((wallet) => wallet.id === id)?.scope;
  const heir = all.find((wallet) => wallet.id !== id && wallet.scope === scope && !wallet.archived);
  const used =
    (await getWallet(db, id))?.records ||
    (await isNamedBy(db, id, repeats.walletId, repeats.toWalletId, closings.walletId));
  if (heir && !used) await deleteRecords(db, 'wallets', [id], { partOf, moveTo: heir.id });
}

/**
 * One deletion. The wallets, categories and projects that it made go too, unless something else has come to use
 * them. Its answers are forgotten, since one of them may be what was wrong.
 */
export async function undoImport(db: Db): Promise<void> {
  const last = await undoableImport(db);
  if (!last) throw new Refusal('error.recordGone');
  const ids = await undoneIds(db, last);
  const partOf = ids.length > 0 ? (await deleteRecords(db, last.kind, ids)).stamp : undefined;
  await removeUnused(db, 'categories', last.categoryIds, partOf);
  await removeUnused(db, 'projects', last.projectIds, partOf);
  for (const id of last.walletIds ?? []) await removeEmptyWallet(db, id, partOf);
  await forgetLayout(db, last.layoutKey);
  await rememberImport(db, null);
}

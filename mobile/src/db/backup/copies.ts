import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { selectValue } from '#/db/select';
import { lostMany } from '#/lib/backup/loss';
import { now } from '#/lib/time/clock';
import { dayOf } from '#/lib/time/days';
import { labelledFiles, type Storage } from './storage';
import type { BookSummary } from './summary';

const DAYS_KEPT = 7;
/** Copies leave this much free for the book itself. */
const RESERVE_BYTES = 50_000_000;

export interface Copy {
  file: string;
  summary: { at: number; records: number };
  /** A copy from before an upgrade is this database, and `file` only labels it. Any other is a snapshot. */
  database?: string;
}

const daily = labelledFiles<Copy['summary']>('copy', ['at', 'records']);
const upgrades = labelledFiles<Copy['summary'] & { version: number }>('before', ['version', 'at', 'records']);
const databaseBefore = (version: number) => `version-${version}.db`;

/** The daily ones, latest first, then those from before upgrades. */
export async function listCopies(storage: Storage): Promise<Copy[]> {
  return [
    ...(await daily.list(storage)).map(({ file, label }) => ({ file, summary: label })),
    ...(await upgrades.list(storage)).map(({ file, label: { version, ...summary } }) => ({
      file,
      summary,
      database: databaseBefore(version),
    })),
  ];
}

async function deleteCopy(storage: Storage, { file, database }: Copy): Promise<void> {
  if (database) await storage.deleteDatabase(database);
  await storage.deleteFile(file);
}

/** Deletes copies, oldest first, until `bytes` fit beside the reserve. Returns whether it deleted any. */
export async function giveWay(storage: Storage, bytes = 0, spared = 0): Promise<boolean> {
  const copies = (await listCopies(storage)).slice(spared);
  const before = copies.length;
  while (copies.length > 0 && (await storage.freeBytes()) < bytes + RESERVE_BYTES) {
    await deleteCopy(storage, copies.pop()!);
  }
  return copies.length < before;
}

/** A day keeps its last copy, and also an earlier one from before many records were lost. */
async function pruneCopies(storage: Storage): Promise<void> {
  const days = new Set<string>();
  let later: number | undefined;
  for (const { file, label } of await daily.list(storage)) {
    const wanted = !days.has(dayOf(label.at)) || lostMany(label.records, later!);
    days.add(dayOf(label.at));
    if (wanted && days.size <= DAYS_KEPT) later = label.records;
    else await storage.deleteFile(file);
  }
}

/** Files the snapshot under the day of its last change, so that this morning's copy stands for yesterday. */
export async function addCopy(storage: Storage, bytes: Uint8Array, { at, records }: BookSummary) {
  const [latest] = await daily.list(storage);
  const believable = at !== null && at <= now() && at >= (latest?.label.at ?? 0);
  // The latest copy stays until this one is whole.
  await giveWay(storage, bytes.length, 1);
  await daily.add(storage, { at: believable ? at : now(), records }, bytes);
  await pruneCopies(storage);
}

/** Writes the open database anew beside itself, under this name. Not in a transaction. */
export async function copyDatabase(db: Db, name: string): Promise<void> {
  const path = await selectValue<string>(db, 'file', sql`pragma_database_list WHERE name = 'main'`);
  await db.run(sql`VACUUM INTO ${path.replace(/[^/\\]*$/, name)}`);
}

/** Returns what lists the copy, once its records can be counted; nothing if there is no room, or one already. */
export async function copyBeforeUpgrade(storage: Storage, db: Db, version: number) {
  if ((await upgrades.list(storage)).some(({ label }) => label.version === version)) return undefined;
  const name = databaseBefore(version);
  try {
    await storage.deleteDatabase(name);
    const size = await selectValue<number>(
      db,
      'page_count * page_size',
      sql`pragma_page_count, pragma_page_size`,
    );
    // The upgrade itself needs as much again.
    if ((await storage.freeBytes()) < 2 * size + RESERVE_BYTES) return undefined;
    await copyDatabase(db, name);
  } catch {
    await storage.deleteDatabase(name);
    return undefined;
  }
  return ({ records }: BookSummary) => upgrades.add(storage, { version, at: now(), records });
}

/** Also any database of an upgrade that was cut off before its copy was listed. */
export async function deleteAllCopies(storage: Storage, latestVersion: number): Promise<void> {
  for (let version = 1; version < latestVersion; version++) {
    await storage.deleteDatabase(databaseBefore(version));
  }
  for (const { file } of await listCopies(storage)) await storage.deleteFile(file);
}

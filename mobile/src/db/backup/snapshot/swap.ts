import { ne, sql } from 'drizzle-orm';
import { writeBackupState } from '#/db/backup/state';
import type { Db } from '#/db/book';
import { buildDerived, dropDerived } from '#/db/derived';
import { insertRecords, RECORD_TYPES, type RecordOf } from '#/db/records';
import { keptBook } from '#/db/schema/keptBook';
import { device, settings } from '#/db/schema/settings';
import { readSettings, writeSettings } from '#/db/settings';
import { stepOf, type Progress } from '#/lib/progress';
import { KINDS, summarizeBook } from './kinds';
import type { Snapshot } from './read';
import { writeSnapshot } from './write';

const RECORDS_PER_STEP = 2000;

/** Empties the book and has `fill` refill it. Indexes and totals are made once at the end, not row by row. */
async function refill(db: Db, fill: () => Promise<void>): Promise<void> {
  const tables = KINDS.map((kind) => RECORD_TYPES[kind].table);
  await dropDerived(db);
  for (const table of [settings, ...tables].reverse()) await db.delete(table);
  await fill();
  await buildDerived(db);
}

async function keepBook(db: Db): Promise<void> {
  await db.delete(keptBook);
  await writeSnapshot(db, (part) => db.insert(keptBook).values({ part }));
  await writeBackupState(db, { keptBook: await summarizeBook(db) });
}

export async function readKeptBook(db: Db): Promise<string[]> {
  const rows = await db.select().from(keptBook).orderBy(keptBook.seq);
  return rows.map(({ part }) => part);
}

/** Puts the snapshot in the book's place and keeps what was there. As one write, it is whole or not at all. */
export async function swapBook(db: Db, snapshot: Snapshot, progress: Progress) {
  if (await readSettings(db)) await keepBook(db);
  const total = KINDS.reduce((sum, kind) => sum + snapshot.tables[kind].length, 0);
  const inserting = stepOf(progress, 0.1, 0.8);
  let inserted = 0;
  await refill(db, async () => {
    await writeSettings(db, snapshot.settings);
    for (const kind of KINDS) {
      for (let start = 0; start < snapshot.tables[kind].length; start += RECORDS_PER_STEP) {
        const records = snapshot.tables[kind].slice(start, start + RECORDS_PER_STEP);
        await insertRecords(db, kind, records as RecordOf<typeof kind>[]);
        await inserting((inserted += records.length) / total);
      }
    }
  });
}

/** Leaves only the app lock, and the note that the empty book must not be backed up unasked. */
export async function wipeBook(db: Db): Promise<void> {
  await refill(db, async () => undefined);
  await db.delete(keptBook);
  await db.delete(device).where(ne(device.key, 'appLock'));
  await writeBackupState(db, { backupSuspended: true });
}

/** Deleted rows stay readable in the file's free pages and its log until both are rewritten. Not for a transaction. */
export async function scrubFile(db: Db): Promise<void> {
  await db.run(sql`VACUUM`);
  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

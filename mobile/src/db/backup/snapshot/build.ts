import { gt } from 'drizzle-orm';
import { copyDatabase } from '#/db/backup/copies';
import { clearFreeSlots } from '#/db/backup/slots';
import type { Storage } from '#/db/backup/storage';
import { summarizeBook, type BookSummary } from '#/db/backup/summary';
import { dbOn, openBook, type Book, type Db } from '#/db/book';
import { buildDerived, dropDerived } from '#/db/derived';
import { causeOf, isDiskFull } from '#/db/failures';
import { groupDeleted } from '#/db/migrations/007/deletions';
import { fillWithRecords } from '#/db/records';
import { keptBook } from '#/db/schema/keptBook';
import { writeSettings } from '#/db/settings';
import { Refusal } from '#/lib/refusal';
import { checkBook, checkReferences } from './pack';
import { readSnapshot, type Feed } from './read';

/** A whole, checked book in a database of its own, which is not in use yet. */
export interface Built {
  database: string;
  summary: BookSummary;
}

async function inFreeSlot(
  storage: Storage,
  make: (database: string) => Promise<BookSummary>,
): Promise<Built> {
  const database = await clearFreeSlots(storage);
  try {
    return { database, summary: await make(database) };
  } catch (error) {
    await storage.deleteDatabase(database);
    if (error instanceof Refusal || isDiskFull(error)) throw causeOf(error);
    throw Object.assign(new Refusal('backup.damaged'), { cause: error });
  }
}

async function fill(db: Db, feed: Feed): Promise<BookSummary> {
  await dropDerived(db);
  // SQLite has a thread of its own, so it stores one run of records while the next is being read.
  let storing: Promise<unknown> = Promise.resolve();
  const { header, settings, records } = await readSnapshot(feed, async (kind, rows) => {
    await storing;
    storing = fillWithRecords(db, kind, rows);
    storing.catch(() => undefined);
  }).finally(() => storing);
  await writeSettings(db, settings);
  if (header.schemaVersion === 1) await groupDeleted(db);
  await buildDerived(db);
  await checkReferences(db);
  return { at: header.createdAt, records };
}

/** Streams a snapshot into a new database, or refuses it whole. */
export const buildFromSnapshot = (storage: Storage, feed: Feed): Promise<Built> =>
  inFreeSlot(storage, async (database) => {
    const connection = await storage.connect(database);
    const book = await openBook(connection);
    // A log would have every page written twice. References are checked at the end, since they point both ways.
    return connection
      .exec('PRAGMA journal_mode = DELETE; PRAGMA foreign_keys = OFF')
      .then(() => book.write(fill, feed))
      .finally(book.close);
  });

/** Upgrades and checks a copy of this database, which itself stays as it is. */
export const buildFromDatabase = (storage: Storage, source: string): Promise<Built> =>
  inFreeSlot(storage, async (database) => {
    const connection = await storage.connect(source);
    await copyDatabase(dbOn(connection), database).finally(() => connection.close());
    const book = await openBook(await storage.connect(database));
    return book
      .read(async (db) => {
        await checkBook(db, async () => undefined);
        return summarizeBook(db);
      })
      .finally(book.close);
  });

/** The snapshot that a restore before database 7 kept inside the book. */
export const keptSnapshot =
  (book: Pick<Book, 'read'>): Feed =>
  async (take) => {
    const partAfter = (db: Db, seq: number) =>
      db.select().from(keptBook).where(gt(keptBook.seq, seq)).orderBy(keptBook.seq).limit(1);
    for (let [next] = await book.read(partAfter, 0); next; [next] = await book.read(partAfter, next.seq)) {
      await take(next.part);
    }
  };

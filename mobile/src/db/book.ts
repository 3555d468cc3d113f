import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Refusal } from '#/lib/refusal';
import { catchUpDerived, isDerivedCurrent } from './derived';
import { DATABASE_VERSION, migrate } from './migrations';

/** One open SQLite file. Rows are arrays, so a join with two columns of one name loses neither. */
export interface Connection {
  values(sql: string, params?: unknown[]): Promise<unknown[][]>;
  /** Runs several statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Another connection to the same file. */
  another(): Promise<Connection>;
  close(): Promise<void>;
}

export type Db = SqliteRemoteDatabase & Pick<Connection, 'exec'>;
/** Every read and write is a function of this shape. */
export type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

/** One page of a list, and where the next one starts; `next` is null at the end. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

/** Jobs run one at a time, in the order asked, so a read never sees half of a write. */
export interface Book {
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** One SQLite transaction: all of it is stored, or none. */
  write<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** A long read of the book as it is at one instant, while saves go on. It may be started again. */
  view<Result>(job: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface Opening {
  beforeUpgrade?: (db: Db, version: number) => Promise<void>;
  /** Keeps the index of the log in memory, since there is no room for its file. */
  onFullDisk?: boolean;
}

async function inTransaction<Result>(connection: Connection, work: () => Promise<Result>): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the first error is the one to report.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function dbOn(connection: Pick<Connection, 'values' | 'exec'>): Db {
  const orm = drizzle(async (sql, params, method) => {
    const rows = await connection.values(sql, params);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  return Object.assign(orm, { exec: (script: string) => connection.exec(script) });
}

async function bringUpToDate(
  connection: Connection,
  db: Db,
  { beforeUpgrade, onFullDisk }: Opening,
): Promise<void> {
  const version = Number((await connection.values('PRAGMA user_version'))[0]?.[0]);
  if (version > DATABASE_VERSION) throw new Refusal('error.bookNewer');

  // Only now: switching the journal writes to the file, and a newer book must stay untouched.
  if (!onFullDisk) await connection.exec('PRAGMA journal_mode = WAL');
  if (version === DATABASE_VERSION && (await isDerivedCurrent(db))) return;
  if (version > 0 && version < DATABASE_VERSION) await beforeUpgrade?.(db, version);
  await inTransaction(connection, () => migrate(db, version));
  // Gives back the room of what was dropped, with any text left in it. Without the space for that, the book still opens.
  if (version > 0) await connection.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

export async function openBook(connection: Connection, opening: Opening = {}): Promise<Book> {
  const db = dbOn(connection);
  try {
    if (opening.onFullDisk) await connection.exec('PRAGMA locking_mode = EXCLUSIVE');
    // FULL: "saved" must survive a dead battery.
    await connection.exec(`PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
      PRAGMA cache_size = -32000`);
    await bringUpToDate(connection, db, opening);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  let lastJob: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  }

  let writes = 0;

  /** With no log, as in a browser, a view takes turns a statement at a time, and starts again after a write. */
  async function viewInTurns<Result>(job: (db: Db) => Promise<Result>, tries = 2): Promise<Result> {
    if (tries === 0) return enqueue(() => job(db));
    const seen = await enqueue(async () => writes);
    let overtaken = false;
    const values: Connection['values'] = (sql, params) =>
      enqueue(async () => {
        if ((overtaken ||= writes !== seen)) throw new Error('The book has changed');
        return connection.values(sql, params);
      });
    return job(dbOn({ values, exec: db.exec })).catch((error: unknown) =>
      overtaken ? viewInTurns(job, tries - 1) : Promise.reject(error),
    );
  }

  return {
    read: (query, ...args) => enqueue(() => query(db, ...args)),
    write: (query, ...args) =>
      enqueue(() => {
        writes++;
        return inTransaction(connection, async () => {
          const result = await query(db, ...args);
          await catchUpDerived(db);
          return result;
        });
      }),
    async view(job) {
      const [mode] = (await enqueue(() => connection.values('PRAGMA journal_mode'))).flat();
      if (mode !== 'wal' || opening.onFullDisk) return viewInTurns(job);
      const reader = await connection.another();
      return reader
        .exec('BEGIN')
        .then(() => job(dbOn(reader)))
        .finally(() => reader.close());
    },
    close: () => enqueue(() => connection.close()),
  };
}

import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrate } from './migrations';

/** One open SQLite file. Rows are arrays, so a join with two columns of one name loses neither. */
export interface Connection {
  values(sql: string, params?: unknown[]): Promise<unknown[][]>;
  /** Runs several statements that take no parameters. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** `plain` skips drizzle, for the few queries that take less time to run than to build. */
export type Db = SqliteRemoteDatabase & { plain: Connection['values'] };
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
  close(): Promise<void>;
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

export async function openBook(connection: Connection): Promise<Book> {
  try {
    // FULL: "saved" must survive a dead battery.
    await connection.exec('PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000');
    await migrate(connection, (work) => inTransaction(connection, work));
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const plain: Connection['values'] = (sql, params) => connection.values(sql, params);
  const orm = drizzle(async (sql, params, method) => {
    const rows = await plain(sql, params);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  const db = Object.assign(orm, { plain });

  let lastJob: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  }

  return {
    read: (query, ...args) => enqueue(() => query(db, ...args)),
    write: (query, ...args) => enqueue(() => inTransaction(connection, () => query(db, ...args))),
    close: () => enqueue(() => connection.close()),
  };
}

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { openBook } from '#/db/book';
import { wrongTotals } from '#/db/derived';
import { connect } from '#testing/sqlite';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMESTAMP = /\b\d{13}\b/g;

/** A digest of a file's whole schema and content, less the ids and times that differ from run to run. */
export function stateOf(file: string): string {
  const { database } = connect(file);
  const select = (text: string) => database.prepare(text).raw().all() as unknown[][];
  const tables = select("SELECT name FROM sqlite_schema WHERE type = 'table'").map(([name]) => `"${name}"`);
  const queries = [
    'PRAGMA user_version',
    'SELECT sql FROM sqlite_schema',
    ...tables.sort().map((table) => `SELECT * FROM ${table}`),
  ];
  const hash = createHash('sha256');
  for (const query of queries) {
    const rows = select(query).map((row) => row.join('|').replace(UUID, 'id').replace(TIMESTAMP, 'time'));
    hash.update(query).update(rows.sort().join('\n'));
  }
  database.close();
  return hash.digest('hex');
}

/** The app opens it, SQLite finds no damage, and every kept total equals a recount. */
export async function assertSound(file: string): Promise<void> {
  const connection = connect(file);
  const book = await openBook(connection);
  assert.deepEqual(await connection.values('PRAGMA integrity_check'), [['ok']]);
  assert.deepEqual(await connection.values('PRAGMA foreign_key_check'), []);
  assert.deepEqual(await book.read(wrongTotals), [], 'Kept totals differ from a recount.');
  await book.close();
}

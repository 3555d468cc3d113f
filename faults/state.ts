import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { readSlots } from '#/db/backup/slots';
import { openBook } from '#/db/book';
import { wrongTotals } from '#/db/derived';
import { connect } from '#testing/sqlite';
import { folderStorage } from '#testing/storage';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMESTAMP = /\b\d{13}\b/g;

/** A digest of a file's whole schema and content, less the device's notes and the ids and times of one run. */
function digestOf(file: string): string {
  const { database } = connect(file);
  const select = (text: string) => database.prepare(text).raw().all() as unknown[][];
  const tables = select(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'device' AND name NOT GLOB '*_check'",
  ).map(([name]) => `"${name}"`);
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

/** The file in use, and the one that Undo would go back to. */
async function filesIn(folder: string): Promise<string[]> {
  const { current, kept } = await readSlots(folderStorage(folder));
  return (kept ? [current, kept.database] : [current]).map((name) => path.join(folder, name));
}

export const stateOf = async (folder: string): Promise<string> =>
  (await filesIn(folder)).map(digestOf).join();

export async function assertSound(folder: string): Promise<void> {
  for (const file of await filesIn(folder)) await assertSoundFile(file);
}

/** The app opens it, SQLite finds no damage, and every kept total equals a recount. */
async function assertSoundFile(file: string): Promise<void> {
  const connection = connect(file);
  const book = await openBook(connection);
  assert.deepEqual(await connection.values('PRAGMA integrity_check'), [['ok']]);
  assert.deepEqual(await connection.values('PRAGMA foreign_key_check'), []);
  assert.deepEqual(await book.read(wrongTotals), [], 'Kept totals differ from a recount.');
  await book.close();
}

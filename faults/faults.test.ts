import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createShelf } from '#/db/backup/shelf';
import { causeOf } from '#/db/failures';
import { readSettings, startBook } from '#/db/settings';
import { addTransactions } from '#testing/cloud';
import { TEST_SETTINGS } from '#testing/sqlite';
import { folderStorage } from '#testing/storage';
import { inScratchFolder } from '../scripts/scratch';
import { watched } from './durable';
import { JOBS } from './jobs';
import { killAtRandom } from './kill';
import { assertSound, stateOf } from './state';

const SEED = 2026;

/** SQLite never sets this limit below the file's present size, so 1 means no room to grow. */
function shelfWithRoom(folder, pages) {
  const storage = folderStorage(folder);
  async function connect(name) {
    const connection = await storage.connect(name);
    await connection.exec(`PRAGMA max_page_count = ${pages}`);
    return connection;
  }
  return createShelf({ ...storage, connect });
}

describe.each(Object.keys(JOBS))('%s', (name) => {
  test(
    'a kill at a random moment loses nothing saved and leaves nothing half done',
    { timeout: 240_000 },
    async () => {
      expect(await killAtRandom(name, SEED, 3)).toHaveLength(3);
    },
  );

  test('a full disk gives a message, changes nothing, and the same step works once there is room', () =>
    inScratchFolder(async (folder) => {
      const file = path.join(folder, 'book.db');
      await JOBS[name].createBook(file, SEED);
      const justOpen = (book) => book.read(readSettings);
      async function attempt(step, pages) {
        const book = shelfWithRoom(folder, pages);
        await step(book).finally(book.close);
      }

      let refusals = 0;
      for (const step of [justOpen, ...(await JOBS[name].steps(SEED))]) {
        const before = await stateOf(folder);
        const error = await attempt(step, 1).catch((failure) => failure);
        if (!error) continue;
        refusals++;
        expect(causeOf(error)?.key).toBe('error.diskFull');
        expect(await stateOf(folder)).toBe(before);
        await attempt(step, 1_000_000);
        expect(await stateOf(folder)).not.toBe(before);
      }
      expect(refusals).toBeGreaterThan(0);
      await assertSound(folder);
    }));
});

test('a commit that does not wait for the disk, or comes late, is caught', () =>
  inScratchFolder(async (folder) => {
    const { storage, assertCommitted } = watched(folderStorage(folder));
    const book = createShelf(storage);
    await expect(book.write(async () => assertCommitted())).rejects.toThrow('before its commit');
    await book.read((db) => db.exec('PRAGMA synchronous = NORMAL'));
    await expect(book.write(startBook, TEST_SETTINGS)).rejects.toThrow('does not wait for the disk');
    await book.close();
  }));

test.skipIf(process.platform === 'win32')(
  'with no room for a single byte the book opens, a save names the cause, and a cloud backup works',
  () =>
    inScratchFolder(async (folder) => {
      const book = createShelf(folderStorage(folder));
      await book.write(startBook, TEST_SETTINGS);
      await addTransactions(book, 5);
      await book.close();
      const script = [process.execPath, '--import', 'tsx', path.join(__dirname, 'fullDisk.ts'), folder];
      const env = { ...process.env, TSX_DISABLE_CACHE: '1' };
      const printed = execFileSync('sh', ['-c', 'ulimit -f 0; exec "$@"', 'sh', ...script], { env });
      expect(JSON.parse(String(printed))).toEqual({ save: 'error.diskFull', inCloud: 5 });
    }),
);

test('a book that is larger than the heap is backed up, restored and undone', { timeout: 240_000 }, () => {
  const script = ['--import', 'tsx', path.join(__dirname, 'smallHeap.ts'), '80000'];
  const printed = execFileSync(process.execPath, ['--max-old-space-size=48', ...script]);
  expect(String(printed).trim()).toBe('80000 80000');
});

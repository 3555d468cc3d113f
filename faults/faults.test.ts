import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { openBook } from '#/db/book';
import { causeOf } from '#/db/failures';
import { connect } from '#testing/sqlite';
import { inScratchFolder } from '../scripts/scratch';
import { JOBS } from './jobs';
import { killAtRandom } from './kill';
import { assertSound, stateOf } from './state';

const SEED = 2026;

/** SQLite never sets this limit below the file's present size, so 1 means no room to grow. */
async function openWithRoom(file, pages) {
  const connection = connect(file);
  await connection.exec(`PRAGMA max_page_count = ${pages}`);
  return openBook(connection);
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
      const justOpen = async () => undefined;
      async function attempt(step, pages) {
        const book = await openWithRoom(file, pages);
        await step(book).finally(book.close);
      }

      let refusals = 0;
      for (const step of [justOpen, ...(await JOBS[name].steps(SEED))]) {
        const before = stateOf(file);
        const error = await attempt(step, 1).catch((failure) => failure);
        if (!error) continue;
        refusals++;
        expect(causeOf(error)?.key).toBe('error.diskFull');
        expect(stateOf(file)).toBe(before);
        await attempt(step, 1_000_000);
        expect(stateOf(file)).not.toBe(before);
      }
      expect(refusals).toBeGreaterThan(0);
      await assertSound(file);
    }));
});

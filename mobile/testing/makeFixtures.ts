// Writes this version's database and snapshot to fixtures/: `npx tsx mobile/testing/makeFixtures.ts`.
// Those of a released version are never made again, since they stand for the books that people have.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_VERSION } from '#/db/migrations';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { addEveryRecord } from './everyRecord';
import { connect, startedBook } from './sqlite';

async function makeFixtures(folder: string): Promise<void> {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const book = await startedBook({}, connect(join(folder, 'book.sqlite')));
  await book.write(addEveryRecord);
  writeFileSync(join(folder, 'snapshot.json.gz'), (await packBook(book, unwatched)).bytes);
  await book.close();
}

void makeFixtures(join(__dirname, 'fixtures', `database-${DATABASE_VERSION}`));

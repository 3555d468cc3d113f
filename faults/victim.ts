import { writeSync } from 'node:fs';
import { createShelf } from '#/db/backup/shelf';
import { readSettings } from '#/db/settings';
import { folderStorage } from '#testing/storage';
import { JOBS, type JobName } from './jobs';

// The process that gets killed. It prints one character when it starts work, and one for each thing saved.
const [name, seed, folder, dieAfter] = process.argv.slice(2);
let acknowledged = -1;

function acknowledge(): void {
  writeSync(1, '.');
  if (String(++acknowledged) === dieAfter) process.kill(process.pid, 'SIGKILL');
}

JOBS[name as JobName].steps(Number(seed)).then(async (steps) => {
  const book = createShelf(folderStorage(folder!));
  acknowledge();
  await book.read(readSettings);
  acknowledge();
  for (const step of steps) {
    await step(book);
    acknowledge();
  }
  await book.close();
});

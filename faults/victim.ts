import { writeSync } from 'node:fs';
import { openBook } from '#/db/book';
import { connect } from '#testing/sqlite';
import { JOBS, type JobName } from './jobs';

// The process that gets killed. It prints one character when it starts work, and one for each thing saved.
const [name, seed, file] = process.argv.slice(2);
const acknowledge = () => writeSync(1, '.');

JOBS[name as JobName].steps(Number(seed)).then(async (steps) => {
  const connection = connect(file);
  acknowledge();
  const book = await openBook(connection);
  acknowledge();
  for (const step of steps) {
    await step(book);
    acknowledge();
  }
  await book.close();
});

import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { openBook } from '#/db/book';
import { connect } from '#testing/sqlite';
import { seededRandom } from '../scripts/random';
import { inScratchFolder } from '../scripts/scratch';
import { JOBS, type JobName } from './jobs';
import { assertSound, stateOf } from './state';

/** The book's state at the start, once opened, and after each step, when nothing goes wrong. */
async function statesOf(name: JobName, seed: number, file: string): Promise<string[]> {
  const states = [stateOf(file)];
  const book = await openBook(connect(file));
  states.push(stateOf(file));
  for (const step of await JOBS[name].steps(seed)) {
    await step(book);
    states.push(stateOf(file));
  }
  await book.close();
  return states;
}

/** Timers are too coarse for a migration, which is over in a few milliseconds. */
const pause = (ms: number) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

/** Runs the job in another process, and kills that process `killAfterMs` into its work. */
async function runVictim(name: JobName, seed: number, file: string, killAfterMs?: number) {
  const script = [path.join(__dirname, 'victim.ts'), name, String(seed), file];
  const victim = spawn(process.execPath, ['--import', 'tsx', ...script], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const heardAt: number[] = [];
  victim.stdout.on('data', (marks: Buffer) => {
    if (heardAt.length === 0 && killAfterMs !== undefined) {
      pause(killAfterMs);
      victim.kill('SIGKILL');
    }
    marks.forEach(() => heardAt.push(performance.now()));
  });
  const [code] = await once(victim, 'close');
  assert(!code, `The job failed by itself: ${name}, seed ${seed}.`);
  return { acknowledged: heardAt.length - 1, ms: heardAt.at(-1)! - heardAt[0]! };
}

/**
 * Kills the job at `kills` random moments. Each time the book must be exactly as the last acknowledged step
 * left it, or as the next one would. Returns how many steps had been acknowledged at each kill.
 */
export function killAtRandom(name: JobName, seed: number, kills: number): Promise<number[]> {
  return inScratchFolder(async (folder) => {
    const original = path.join(folder, 'original.db');
    await JOBS[name].createBook(original, seed);
    let copies = 0;
    function freshCopy(): string {
      const file = path.join(folder, `${++copies}.db`);
      copyFileSync(original, file);
      return file;
    }

    const states = await statesOf(name, seed, freshCopy());
    const random = seededRandom(seed);
    let { ms: lengthMs } = await runVictim(name, seed, freshCopy());
    const moments: number[] = [];
    while (moments.length < kills) {
      const file = freshCopy();
      const { acknowledged } = await runVictim(name, seed, file, (lengthMs * random.below(1000)) / 1000);
      const allowed = states.slice(acknowledged, acknowledged + 2);
      assert(
        allowed.includes(stateOf(file)),
        `Lost or half done after step ${acknowledged}: ${name}, seed ${seed}.`,
      );
      await assertSound(file);
      // A kill that came after the last step does not count, and the next comes sooner.
      if (allowed.length === 2) moments.push(acknowledged);
      else lengthMs *= 0.95;
    }
    return moments;
  });
}

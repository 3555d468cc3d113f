import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createShelf } from '#/db/backup/shelf';
import { readSettings } from '#/db/settings';
import { folderStorage } from '#testing/storage';
import { seededRandom } from '../scripts/random';
import { inScratchFolder } from '../scripts/scratch';
import { watched } from './durable';
import { JOBS, type JobName, type Step } from './jobs';
import { assertSound, stateOf } from './state';

/** The book's state at the start, once opened, and after each step, when nothing goes wrong. */
async function statesOf(name: JobName, seed: number, folder: string): Promise<string[]> {
  const states = [await stateOf(folder)];
  const { storage, assertCommitted } = watched(folderStorage(folder));
  const book = createShelf(storage);
  const open: Step = () => book.read(readSettings);
  for (const step of [open, ...(await JOBS[name].steps(seed))]) {
    await step(book);
    assertCommitted();
    await book.close();
    states.push(await stateOf(folder));
  }
  return states;
}

/** Timers are too coarse for a migration, which is over in a few milliseconds. */
const pause = (ms: number) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

/** Either some way into the work, or in the instant that a step is acknowledged. */
interface Death {
  killAfterMs?: number;
  afterStep?: number;
}

/** Runs the job in another process. */
async function runVictim(
  name: JobName,
  seed: number,
  folder: string,
  { killAfterMs, afterStep }: Death = {},
) {
  const script = [path.join(__dirname, 'victim.ts'), name, String(seed), folder, String(afterStep)];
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
      const copy = path.join(folder, String(++copies));
      mkdirSync(copy);
      copyFileSync(original, path.join(copy, 'book.db'));
      return copy;
    }

    const states = await statesOf(name, seed, freshCopy());
    const random = seededRandom(seed);
    let { ms: lengthMs } = await runVictim(name, seed, freshCopy());
    const moments: number[] = [];
    while (moments.length < kills) {
      const copy = freshCopy();
      const onAcknowledging = moments.length % 3 === 2;
      const death = onAcknowledging
        ? { afterStep: 1 + random.below(states.length - 1) }
        : { killAfterMs: (lengthMs * random.below(1000)) / 1000 };
      const { acknowledged } = await runVictim(name, seed, copy, death);
      const allowed = states.slice(acknowledged, acknowledged + (onAcknowledging ? 1 : 2));
      assert(
        allowed.includes(await stateOf(copy)),
        `Lost or half done after step ${acknowledged}: ${name}, seed ${seed}.`,
      );
      await assertSound(copy);
      // A kill that came after the last step does not count, and the next comes sooner.
      if (onAcknowledging || allowed.length === 2) moments.push(acknowledged);
      else lengthMs *= 0.95;
    }
    return moments;
  });
}

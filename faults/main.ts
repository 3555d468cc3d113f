import { parseArgs } from 'node:util';
import { z } from 'zod';
import { freshSeed } from '../scripts/random';
import { JOBS, type JobName } from './jobs';
import { killAtRandom } from './kill';

const { values } = parseArgs({ options: { kills: { type: 'string' }, seed: { type: 'string' } } });
const kills = z.coerce.number().int().positive().default(200).parse(values.kills);
const seed = z.coerce.number().int().default(freshSeed).parse(values.seed);

async function killEachJob(): Promise<void> {
  console.log(`Seed ${seed}`);
  const names = Object.keys(JOBS) as JobName[];
  for (const name of names) {
    const moments = await killAtRandom(name, seed, Math.ceil(kills / names.length));
    console.log(
      `${name}: whole after each of ${moments.length} kills; steps interrupted: ${new Set(moments).size}`,
    );
  }
}

killEachJob();

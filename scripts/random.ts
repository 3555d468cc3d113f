import { randomInt } from 'node:crypto';

export interface Random {
  /** A whole number from 0 up to, but without, `limit`. */
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** True that share of the time. */
  chance(share: number): boolean;
}

export const freshSeed = (): number => randomInt(1, 1_000_000);

/** The same seed gives the same draws. */
export function seededRandom(seed: number): Random {
  let state = seed;
  // Mulberry32.
  function fraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const below = (limit: number) => Math.floor(fraction() * limit);
  return { below, pick: (items) => items[below(items.length)]!, chance: (share) => fraction() < share };
}

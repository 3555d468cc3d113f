import { sumBy } from '#/lib/lists';
import type { Progress } from '#/lib/progress';
import { walk, type Walk, type Way } from './check';
import type { Line } from './lines';
import { linesByWallet } from './order';
import type { Evidence } from './sides';

export interface Reconciled {
  way: Way;
  byWallet: Line[][];
  walks: Walk[];
  misses: number;
  /** The file has balances to compare, and the rows end at them. */
  agrees: boolean;
}

function waysFor(lines: Line[], evidence: Evidence): Way[] {
  const fees = lines.some(({ draft }) => draft.fee) ? [false, true] : [false];
  const isRunning = lines.some(({ role, balance }) => role === 'record' && balance !== undefined);
  const readings: Pick<Way, 'daily' | 'mends'>[] = [{ daily: false, mends: 'nothing' }];
  if (isRunning)
    readings.push(
      { daily: true, mends: 'nothing' },
      { daily: false, mends: evidence === 'none' ? 'signs' : 'idle' },
    );
  return readings.flatMap((reading) =>
    ([1, -1] as const).flatMap((sign) => fees.map((feeInside) => ({ ...reading, sign, feeInside }))),
  );
}

/** The way of reading under which the rows agree best with the file's own balances. The plainest wins a tie. */
export async function reconcile(lines: Line[], evidence: Evidence, progress: Progress): Promise<Reconciled> {
  const hasBalances = lines.some(({ balance }) => balance !== undefined);
  const ways = waysFor(lines, evidence);
  const orders: Line[][][] = [];
  let best: Reconciled | undefined;
  for (const [index, way] of ways.entries()) {
    for (const turned of [0, 1]) {
      const pause = () => progress(index / ways.length);
      await pause();
      const byWallet = (orders[turned] ??= await linesByWallet(lines, turned === 1, pause));
      const walks = byWallet.map((ofWallet) => (hasBalances ? walk(ofWallet, way) : walk([], way)));
      const sumOf = (count: 'misses' | 'compared') => sumBy(walks, (it) => it[count]);
      const [misses, compared] = [sumOf('misses'), sumOf('compared')];
      const agrees = compared > 0 && walks.every(({ difference }) => !difference);
      const tried = { way, byWallet, walks, misses, agrees };
      // Looking at fewer balances is no better fit, unless they all agree.
      if (!best || (misses < best.misses && (!way.daily || (agrees && misses === 0)) && compared > 0))
        best = tried;
      if (best.misses === 0) return best;
    }
  }
  return best!;
}

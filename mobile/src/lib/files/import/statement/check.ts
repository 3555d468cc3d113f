import { sumBy } from '#/lib/lists';
import type { Line } from './lines';

/** One way in which a file's balances may follow from its rows. */
export interface Way {
  /** -1 where the balance rises as the amounts fall, as what is owed on a card does. */
  sign: 1 | -1;
  feeInside: boolean;
  /** Only a day's last row has the true balance. */
  daily: boolean;
  /** A row that leaves the balance where it was did not happen, and one without a sign takes that of the balance. */
  mends: 'nothing' | 'idle' | 'signs';
}

export interface Difference {
  line: number;
  currency: string;
  stated: number;
  computed: number;
}

export interface Walk {
  /** How many balances were compared, and at how many of them something new went wrong. */
  compared: number;
  misses: number;
  /** Where it first goes wrong, unless it ends right all the same. */
  difference?: Difference;
  /** The balance before the first row, as the file gives or implies it. */
  start?: number;
  /** The balance after the last row. */
  end: number;
  idle: Line[];
  turned: Line[];
}

/** Follows one wallet's lines in one currency, oldest first, against the balances that they state. */
export function walk(lines: Line[], { sign, feeInside, daily, mends }: Way): Walk {
  const result: Walk = { compared: 0, misses: 0, end: 0, idle: [], turned: [] };
  const effectOf = ({ draft }: Line) => sign * (draft.change - (feeInside ? 0 : draft.fee));
  const sumOf = (some: Line[]) => sumBy(some, effectOf);
  let [moved, lastGap] = [0, 0];
  let since: Line[] = [];

  /** Whether leaving out or turning round some of the latest rows closes a gap. */
  function mend(line: Line, gap: number): boolean {
    if (mends === 'nothing' || line.role !== 'record') return false;
    const own = since.filter((it) => it === line);
    const idle = [own, since.filter((it) => it !== line), since].find((some) => sumOf(some) === -gap);
    if (idle) for (const it of idle) result.idle.push(it);
    const turns = !idle && mends === 'signs' && own.length > 0 && -2 * sign * line.draft.change === gap;
    if (turns) result.turned.push(line);
    return !!idle || turns;
  }

  for (const [index, line] of lines.entries()) {
    const { role, balance, draft } = line;
    if ((role === 'record' || role === 'total') && (!line.cause || line.cause.key === 'import.repeat')) {
      moved += effectOf(line);
      since.push(line);
    }
    if (balance === undefined || (daily && role === 'record' && lines[index + 1]?.draft.date === draft.date))
      continue;
    if (result.start === undefined) result.start = balance - moved;
    else {
      const gap = balance - result.start - moved;
      result.compared++;
      if (gap !== lastGap && mend(line, gap - lastGap)) moved += gap - lastGap;
      else if (gap !== lastGap) {
        result.misses++;
        result.difference ??= {
          line: line.row.line,
          currency: draft.currency,
          stated: balance,
          computed: balance - gap,
        };
        lastGap = gap;
      }
    }
    since = [];
  }
  result.end = (result.start ?? 0) + moved;
  if (lastGap === 0) delete result.difference;
  return result;
}

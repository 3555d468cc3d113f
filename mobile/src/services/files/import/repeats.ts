import type { Db } from '#/db/book';
import { transactionsDuring } from '#/db/files/compared';
import type { Line } from '#/lib/files/import/statement/lines';
import type { Statement } from '#/lib/files/import/statement/settle';
import { MOST_DAYS } from '#/lib/files/import/statement/transfers';
import { groupBy } from '#/lib/lists';
import { MONEY } from '#/lib/money/figures';
import { shiftDay } from '#/lib/time/days';
import type { Wallets } from './wallets';

/** Each record of the book accounts for one row, so a file's own identical rows are all kept. */
export function stockOf(keys: string[]) {
  const left = new Map<string, number>();
  for (const key of keys) left.set(key, (left.get(key) ?? 0) + 1);
  /** Whether one with this key was left. */
  return function take(key: string): boolean {
    const count = left.get(key);
    if (count) left.set(key, count - 1);
    return !!count;
  };
}

export type Stored = Awaited<ReturnType<typeof transactionsDuring>>;

/** The book's records that these lines could repeat. */
export async function storedAround(db: Db, lines: Line[]): Promise<Stored> {
  const days = [...new Set(lines.map(({ draft }) => draft.date))].filter(Boolean).sort();
  if (days.length === 0) return [];
  return transactionsDuring(db, {
    from: shiftDay(days[0]!, -MOST_DAYS),
    to: shiftDay(days.at(-1)!, MOST_DAYS),
  });
}

const NEAR = Array.from({ length: MOST_DAYS }, (_day, index) => [-index - 1, index + 1]).flat();

const partsOf = (note: string) => note.split(' · ');

type Fits = (record: Stored[number]) => boolean;

/** A payment's words are never the bank's, and a transfer has the note and the day of whichever statement brought it. */
const hasOtherWords: Fits = ({ mark, note }) => mark === 'transfer' || note === null;

/** Pairs lines with records of their wallet, day and amount, the surest pairs first. */
export function findRepeats(
  { lines, cells, agrees, byWallet }: Statement,
  transfers: Map<Line, string>,
  stored: Stored,
  { walletOf }: Wallets,
): Line[] {
  const left = groupBy(stored, (it) => `${it.walletId} ${it.date} ${MONEY.effectOf(it)} ${it.currency}`);
  function take({ draft: { wallet, change, fee, currency, date } }: Line, fits: Fits, day = date): boolean {
    const records = left.get(`${walletOf(wallet).id} ${day} ${change || -fee} ${currency}`);
    const at = records?.findIndex(fits) ?? -1;
    if (at >= 0) records?.splice(at, 1);
    return at >= 0;
  }
  /** It was typed in, or came from a file of which other columns made the note. */
  const saysOnlyWhatIsIn = ({ row }: Line, note: string) => {
    const [main, ...more] = partsOf(note);
    const said = row.cells.flatMap(partsOf);
    return main === partsOf(cells.cell(row, 'note'))[0] && more.every((part) => said.includes(part));
  };
  const open = stored.length > 0 ? lines.filter(({ role, cause }) => role === 'record' && !cause) : [];
  const held = new Set<Line>();
  function hold(among: Line[], isHeld: (line: Line) => boolean) {
    for (const line of among) if (!held.has(line) && isHeld(line)) held.add(line);
  }

  hold(open, (line) => take(line, ({ note }) => note === line.draft.note));
  hold(open, (line) => take(line, (it) => hasOtherWords(it) || saysOnlyWhatIsIn(line, it.note!)));
  hold(
    open.filter((line) => transfers.has(line)),
    (line) => NEAR.some((days) => take(line, hasOtherWords, shiftDay(line.draft.date, days))),
  );
  // Balances that add up prove that the file lists all that moved the wallet, however she has worded it since.
  // Only its first day may be listed in part.
  if (agrees && open.length > 0) {
    const isOpen = new Set(open);
    for (const ofWallet of byWallet) {
      const rows = ofWallet.filter((line) => isOpen.has(line));
      hold(rows, (line) => line.draft.date > rows[0]!.draft.date && take(line, ({ opening }) => !opening));
    }
  }
  return open.filter((line) => held.has(line));
}

import type { Db } from '#/db/book';
import { transactionsDuring } from '#/db/files/compared';
import type { Line } from '#/lib/files/import/statement/lines';
import type { Statement } from '#/lib/files/import/statement/settle';
import { MOST_DAYS } from '#/lib/files/import/statement/transfers';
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

/** Within a wallet. A transfer has the note and the day of whichever statement brought it, so those may differ, and a payment's words are never the bank's. */
export function findRepeats(
  { lines, cells }: Statement,
  transfers: Map<Line, string>,
  stored: Stored,
  { walletOf }: Wallets,
): Line[] {
  const take = stockOf(
    stored.map(
      (it) =>
        `${it.walletId} ${it.date} ${MONEY.effectOf(it)} ${it.currency}${it.mark === 'transfer' || it.note === null ? '' : ` ${it.note}`}`,
    ),
  );
  const keyOf = ({ draft: { wallet, change, fee, currency } }: Line, date: string) =>
    `${walletOf(wallet).id} ${date} ${change || -fee} ${currency}`;
  function isHeld(line: Line): boolean {
    const key = keyOf(line, line.draft.date);
    // A record that was typed in, or came from a file with fewer columns, has only the main text.
    return take(`${key} ${line.draft.note}`) || take(`${key} ${cells.cell(line.row, 'note')}`) || take(key);
  }
  const open = stored.length > 0 ? lines.filter(({ role, cause }) => role === 'record' && !cause) : [];
  const held = new Set(open.filter(isHeld));
  return open.filter(
    (line) =>
      held.has(line) ||
      (transfers.has(line) && NEAR.some((days) => take(keyOf(line, shiftDay(line.draft.date, days))))),
  );
}

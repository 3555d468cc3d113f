import { isTaken, type Item } from '#/lib/files/import/rows';
import { byDate } from '#/lib/lists';
import type { ImportedTransaction, Line } from './lines';

/** A line that can never be a record loses its draft, so that the preview does not offer to take it. */
export function dropNonRecords(lines: Line[]): void {
  for (const line of lines) {
    const { draft, role, cause } = line;
    const isEmpty = draft.change === 0 && draft.fee === 0;
    if (isEmpty) line.cause ??= { key: 'import.zero' };
    const isBalance = (role === 'opening' || role === 'closing') && !draft.opening;
    if (isEmpty || isBalance || !draft.date || cause?.key === 'import.otherSide')
      (line as Item<unknown>).draft = undefined;
  }
}

/** What will be stored, oldest first, with each opening balance at the head of its day. */
export function draftsInOrder(lines: Line[], openings: Item<ImportedTransaction>[]): ImportedTransaction[] {
  const records = lines.filter((line) => isTaken(line) && !openings.includes(line)).map(({ draft }) => draft);
  // A day's rows keep the order in which they happened, which is from the bottom up in a file that starts with its newest.
  if ((records[0]?.date ?? '') > (records.at(-1)?.date ?? '')) records.reverse();
  return [...openings.filter(isTaken).map(({ draft }) => draft), ...records].sort(byDate);
}

import { MAX_LENGTH } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import type { Cells } from '#/lib/files/import/cells';
import { ask, meaningKey } from '#/lib/files/import/questions';
import { rejectCell, type Item, type Source } from '#/lib/files/import/rows';
import { runningSums } from '#/lib/files/import/sums';
import { wordKey } from '#/lib/files/import/words';

export function nameIn(row: CsvRow, cells: Cells): string {
  const name = cells.name(row, 'name', MAX_LENGTH.name);
  return /[\p{L}\p{N}\p{So}]/u.test(name) ? name : rejectCell('name', name);
}

/** "Soma" is a name, and Portuguese for "sum". A total has such a word and also adds up the rows above it. */
export function leaveOutTotals<Draft extends { name: string; phone?: string | null }>(
  items: Item<Draft>[],
  { vocabulary, answers }: Source,
  figureOf: (draft: Draft) => number,
): void {
  const sums = runningSums();
  function isTotal(item: Item<Draft>, draft: Draft): boolean {
    if (draft.phone || sums.count() === 0) return false;
    const [isLast, addsUp] = [item === items.at(-1), figureOf(draft) !== 0 && sums.addsUpTo(figureOf(draft))];
    const isCalledSo = vocabulary.meanings.get(wordKey(draft.name)) === 'total';
    if (isCalledSo && addsUp && (isLast || sums.count() > 1)) return true;
    if (!isCalledSo && !(isLast && addsUp && sums.count() > 2)) return false;
    const key = meaningKey('name', wordKey(draft.name));
    const text = item.row.cells.filter(Boolean).join(' · ');
    return (
      (answers.meanings[key] ?? ask({ about: 'row', key, text, meanings: ['record', 'total'] })) === 'total'
    );
  }

  for (const item of items) {
    if (!item.draft) continue;
    if (!isTotal(item, item.draft)) sums.add(figureOf(item.draft));
    else {
      item.cause = { key: 'import.total' };
      sums.endSection();
    }
  }
}

import type { CsvRow } from '#/lib/files/csv/read';
import { ask, meaningKey } from '#/lib/files/import/questions';
import { remembered } from '#/lib/files/import/readings';
import type { Source } from '#/lib/files/import/rows';
import { runningSums } from '#/lib/files/import/sums';
import { wordKey, type Meaning } from '#/lib/files/import/words';
import type { Line } from './lines';

/** Words in a row that a balance or a total would have. Unless it `isSure`, a shop may be called that too. */
export interface Label {
  meaning: Meaning;
  text: string;
  isSure: boolean;
  /** Its figure stands outside the columns of amounts. */
  isLoose?: boolean;
}

const LONGEST = 80;
/** As in "Closing balance as on 31.03.2026". */
const LONGEST_FILLER = 8;
const LABELS: Meaning[] = ['opening', 'closing', 'balance', 'total'];
const ROLES = ['record', 'opening', 'closing', 'total'] as const;

export function labelReader({ vocabulary, answers: { columns } }: Source) {
  const words = [...vocabulary.meanings].filter(([, meaning]) => LABELS.includes(meaning));
  words.sort(([a], [b]) => b.length - a.length);
  const mayStart = remembered(
    (start) => /\p{L}/u.test(start) && words.some(([word]) => word.startsWith(wordKey(start).slice(0, 2))),
  );
  const names = [columns.wallet, columns.otherWallet, columns.project, columns.status];

  const labelIn = remembered((text): Label | undefined => {
    const key = wordKey(text).replace(/\d/g, '');
    const [word, meaning] = words.find(([it]) => key.startsWith(it)) ?? [];
    if (!word || !meaning) return undefined;
    const isWhole = key === word || (/\d/.test(text) && key.length - word.length <= LONGEST_FILLER);
    const isBalance = meaning === 'opening' || meaning === 'closing';
    return isWhole || isBalance ? { meaning, text, isSure: isWhole && isBalance } : undefined;
  });

  return ({ cells }: CsvRow, inAnyColumn = false): Label | undefined => {
    for (const [column, text] of cells.entries()) {
      const fits = text.length > 1 && text.length <= LONGEST && (inAnyColumn || !names.includes(column));
      const label = fits && mayStart(text.slice(0, 3)) && labelIn(text);
      if (label) return label;
    }
    return undefined;
  };
}

const FEWEST_SUMMED = 3;

/**
 * Finds the rows that are balances or totals, by their words and by their sums, and asks where the two disagree.
 * Returns the first total that is not the sum of its rows.
 */
export function settleRoles(lines: Line[], { answers, isOwn, vocabulary }: Source): Line | undefined {
  const [sums, all] = [runningSums(), runningSums()];
  for (const { label, draft, cause, said } of lines)
    if (!label && !cause && said !== 'opening') all.add(draft.change);
  let start = 0;
  let wrongTotal: Line | undefined;

  function asked({ row, draft }: Line, text: string): Line['role'] {
    const key = meaningKey('note', wordKey(text).replace(/\d/g, ''));
    const meanings = ROLES.filter((role) => role !== 'record' || draft.date);
    const shown = row.cells.filter(Boolean).join(' · ');
    return (
      meanings.find((role) => role === answers.meanings[key]) ??
      ask({ about: 'row', key, text: shown, meanings })
    );
  }

  const mentionsSum = (text: string) =>
    text.split(/[\s:()-]+/).some((word) => vocabulary.meanings.get(wordKey(word)) === 'total');

  function roleOf(line: Line): Line['role'] {
    const { label, draft, said } = line;
    if (isOwn) return 'record';
    if (said === 'opening') return 'opening';
    if (label?.isSure) return label.meaning === 'opening' ? 'opening' : 'closing';
    if (!label) {
      // "March total" is one if it adds up, and "Total Fitness" is a shop.
      if (sums.addsUpTo(draft.change, start) && mentionsSum(`${draft.note} ${draft.category}`))
        return sums.count() > 1 ? 'total' : asked(line, draft.note);
      // Words of another language: only the sum gives it away.
      const isLast =
        line === lines.at(-1) && sums.count() >= FEWEST_SUMMED && !said && line.balance === undefined;
      return isLast && draft.change === start + sums.net() && draft.change !== 0
        ? asked(line, draft.note)
        : 'record';
    }
    const isSum = sums.addsUpTo(draft.change, start) || all.addsUpTo(draft.change);
    if (label.meaning === 'total') return isSum || !draft.date ? 'total' : asked(line, label.text);
    return sums.count() > 0 && draft.change === start + sums.net() ? 'closing' : asked(line, label.text);
  }

  for (const line of lines) {
    const { draft } = line;
    line.role = roleOf(line);
    if (line.role === 'record') {
      if (!draft.date) line.cause = { key: 'import.missing', field: 'date' };
      if (!line.cause) sums.add(draft.change);
      continue;
    }
    draft.mark = null;
    if (line.role === 'total') {
      if (!line.label?.isLoose && !sums.addsUpTo(draft.change, start) && !all.addsUpTo(draft.change, start))
        wrongTotal ??= line;
      [line.balance, line.cause] = [undefined, { key: 'import.total' }];
      sums.endSection();
      continue;
    }
    line.balance ??= draft.change;
    line.cause = { key: 'import.balanceRow' };
    if (line.role === 'opening' && sums.count() === 0) start = line.balance;
  }
  return wrongTotal;
}

import type { Cells } from '#/lib/files/import/cells';
import { statesSide } from '#/lib/files/import/money';
import { ask, meaningKey } from '#/lib/files/import/questions';
import type { Source } from '#/lib/files/import/rows';
import { wordKey, type Meaning } from '#/lib/files/import/words';
import { sumBy } from '#/lib/lists';
import { inSteps, type Progress } from '#/lib/progress';
import type { Line } from './lines';

/** What gives the direction of the rows: columns or words, plus and minus alone, or nothing. */
export type Evidence = 'stated' | 'signs' | 'none';

/** A column of more words than this is no type column, and she is not asked about each. */
export const MOST_WORDS = 12;
const CHOICES: Meaning[] = ['expense', 'income', 'refund', 'transferOut', 'transferIn', 'failed'];
const WAYS: Partial<Record<Meaning, number>> = { refund: 1, transferIn: 1, transferOut: -1, fee: -1 };
const MARKS: Partial<Record<Meaning, Line['draft']['mark']>> = {
  transfer: 'transfer',
  transferOut: 'transfer',
  transferIn: 'transfer',
  refund: 'refund',
  fee: 'fee',
  count: 'count',
};

/** The sign that most of them have, or in a tie that of most of the money. Zero when there are none. */
function usualSign(amounts: number[]): number {
  const votes = sumBy(amounts, Math.sign);
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  return Math.sign(votes || total || Number(amounts.some(Boolean)));
}

function bySignsAlone(lines: Line[], { cell }: Cells): Evidence {
  const isMarked = ({ row }: Line) => statesSide(cell(row, 'amount')) || cell(row, 'amount').startsWith('+');
  const hasMinus = lines.some(({ draft }) => draft.change < 0);
  // Card statements mark only the money that comes in.
  const marksOnlyIn = !hasMinus && lines.some(isMarked);
  if (marksOnlyIn) for (const line of lines) if (!isMarked(line) && !line.label) line.draft.change *= -1;
  if (lines.some(({ row }) => statesSide(cell(row, 'amount')))) return 'stated';
  return hasMinus || marksOnlyIn ? 'signs' : 'none';
}

/** In a file without signs, each word must say which way its rows go. */
function byWord(line: Line, { answers }: Source, { cell }: Cells, words: Set<string>): void {
  const { draft, said, row } = line;
  if (said === 'opening' || said === 'failed' || said === 'count' || line.label) return;
  const way = said === 'transfer' && answers.columns.otherWallet !== undefined ? -1 : said && WAYS[said];
  if (way) return void (draft.change = way * Math.abs(draft.change));
  const text = cell(row, 'type');
  if (text && words.size <= MOST_WORDS && draft.change !== 0)
    ask({ about: 'word', key: meaningKey('type', wordKey(text)), text, meanings: CHOICES });
  line.cause = { key: text ? 'import.unreadable' : 'import.missing', field: 'type', values: { text } };
  draft.change = 0;
}

/** Turns each amount as it is written into what it does to the balance. */
export async function settleSides(
  lines: Line[],
  source: Source,
  cells: Cells,
  progress: Progress,
): Promise<Evidence> {
  const { columns } = source.answers;
  const twoSided = columns.amount === undefined;
  const usualOf = (side: Line['side']) =>
    usualSign(lines.filter((it) => it.side === side).map(({ draft }) => draft.change));
  const usual = source.isOwn
    ? { expense: -1, income: 1 }
    : { expense: usualOf('expense'), income: twoSided ? 1 : usualOf('income') };
  const fees = usualSign(lines.map(({ draft }) => draft.fee));
  const othersHaveMinus = lines.some(
    ({ side, said, draft }) => !side && said !== 'opening' && draft.change < 0,
  );
  const isStated =
    twoSided || usual.expense !== 0 || usual.income !== 0 || (columns.type !== undefined && !othersHaveMinus);
  // Where the words agree with the signs, the signs can be trusted on the rows whose words are unknown.
  const plus = usual.expense ? (usual.expense === usual.income ? 0 : -usual.expense) : usual.income;
  const isSigned =
    twoSided || usual.expense < 0
      ? plus !== 0 || twoSided
      : plus !== 0 && (usual.income < 0 || (!usual.expense && othersHaveMinus));
  const words = new Set(isSigned ? [] : lines.map(({ row }) => cells.cell(row, 'type').toLowerCase()));

  function settle(line: Line): void {
    const { draft, side, said } = line;
    draft.fee = draft.fee && draft.fee * fees;
    draft.mark = (said && MARKS[said]) ?? null;
    if (side) {
      const isUsual = draft.change * usual[side] >= 0;
      draft.change = Math.abs(draft.change) * (isUsual === (side === 'income') ? 1 : -1);
      if (side === 'expense' && !isUsual) draft.mark ??= 'refund';
    } else if (isSigned) draft.change *= twoSided ? 1 : plus;
    else if (isStated) byWord(line, source, cells, words);
  }
  await inSteps(lines, settle, progress);
  return isStated ? 'stated' : bySignsAlone(lines, cells);
}

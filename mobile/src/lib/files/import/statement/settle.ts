import { MAX_COLUMNS } from '#/lib/files/csv/read';
import { stepOf, unwatched, type Progress } from '#/lib/progress';
import { cellReaders, type Cells } from '#/lib/files/import/cells';
import { ask, meaningKey, type Direction, type Example } from '#/lib/files/import/questions';
import { cellOf, readRows, strayItems, type Item, type Source } from '#/lib/files/import/rows';
import { askAboutUnused, wordColumns } from '#/lib/files/import/unused';
import { wordKey } from '#/lib/files/import/words';
import { sumBy } from '#/lib/lists';
import type { Way } from './check';
import { settleRoles } from './labels';
import { isLine, lineReader, type ImportedTransaction, type Line } from './lines';
import { reconcile, type Reconciled } from './reconcile';
import { MOST_WORDS, settleSides, type Evidence } from './sides';

const exampleOf = ({ draft }: Line): Example => ({
  text: draft.note.split(' · ')[0] || draft.category,
  amount: Math.abs(draft.change),
  currency: draft.currency,
});

const counts = ({ role, cause, draft }: Line) => role === 'record' && !cause && draft.change !== 0;

/** A balance that follows the amounts may be what is owed on a card. Then most rows would be money in. */
function directionOf(
  lines: Line[],
  evidence: Evidence,
  { agrees, way, walks }: Reconciled,
  source: Source,
): Direction {
  const records = lines.filter(counts);
  const lean = sumBy(records, ({ draft }) => Math.sign(draft.change));
  const isTurned = agrees && way.sign < 0;
  if (records.length === 0 || (evidence === 'stated' && !isTurned)) return 1;
  if (
    evidence !== 'stated' &&
    agrees &&
    (lean * way.sign <= 0 || walks.some(({ turned }) => turned.length > 0))
  )
    return way.sign;

  const usual = records.filter(({ draft }) => draft.change > 0 === lean > 0);
  const example = usual.find(({ draft }) => draft.note) ?? usual[0]!;
  const columns = evidence === 'none' ? wordColumns(source).map(({ column }) => column) : [];
  const [moneyIn, { direction, signs: answered }] = [lean > 0 ? 1 : -1, source.answers] as const;
  const signs = `${evidence} ${moneyIn}`;
  if (direction && (answered ?? signs) === signs) return direction;
  return ask({ about: 'direction', example: exampleOf(example), moneyIn, columns, signs });
}

function applyMends({ walks, byWallet, way }: Reconciled, { answers }: Source): void {
  for (const [index, { idle, turned }] of walks.entries()) {
    for (const line of idle) line.cause = { key: 'import.balanceStill' };
    for (const line of turned) line.draft.change *= -1;
    // No balance comes before the first row, so its direction cannot be found.
    const first = byWallet[index]!.find(({ balance }) => balance !== undefined);
    if (turned.length === 0 || !first || !counts(first)) continue;
    const question = { example: exampleOf(first), moneyIn: way.sign, columns: [] };
    first.draft.change *= answers.firstDirection ?? ask({ about: 'firstDirection', ...question });
  }
}

function askAboutStatuses(lines: Line[], cells: Cells): void {
  const words = new Set(lines.filter(counts).map(({ row }) => cells.cell(row, 'status')));
  const unknown = [...words].filter((word) => word && cells.meaning('status', word) !== 'done');
  const [text] = unknown.length <= MOST_WORDS ? unknown : [];
  if (text)
    ask({ about: 'word', key: meaningKey('status', wordKey(text)), text, meanings: ['done', 'failed'] });
}

/** Whether a column's words only repeat what the signs say. */
function followsSigns(lines: Line[], column: number): boolean {
  const pairs = new Set(
    lines.filter(counts).map(({ row, draft }) => `${draft.change > 0}${cellOf(row, column)}`),
  );
  return pairs.size === 2 && new Set([...pairs].map((pair) => pair[0])).size === 2;
}

function feeIsInside(lines: Line[], proof: Reconciled, { answers }: Source): boolean {
  const charged = lines.find((line) => counts(line) && line.draft.fee !== 0);
  if (!charged) return false;
  if (proof.agrees) return proof.way.feeInside;
  return (
    answers.feeInside ?? ask({ about: 'fee', example: exampleOf(charged), fee: Math.abs(charged.draft.fee) })
  );
}

/** Reads a statement until each line says what it does to its wallet, or asks. Its balances then read as they are. */
export async function settleStatement(source: Source, progress: Progress) {
  const cells = await cellReaders(source, progress);
  const { read, readAbove } = lineReader(source, cells);
  const titles = {
    ...source.table,
    rows: source.table.above,
    header: Array(MAX_COLUMNS),
    mostCells: Infinity,
  };
  const above = (await readRows(titles, (row) => readAbove(row) ?? { id: row.line, row }, unwatched)).flatMap(
    (item: Item<ImportedTransaction>) => (item.draft || item.cause ? item : strayItems([item.row])),
  );
  const items = [...above, ...(await readRows(source.table, read, stepOf(progress, 0, 0.8)))];
  await progress(0.8);
  const lines = items.filter(isLine);
  const evidence = await settleSides(lines, source, cells, stepOf(progress, 0.8, 0.8));
  await progress(0.8);
  const wrongTotal = settleRoles(lines, source);
  await progress(0.8);
  const proof = await reconcile(lines, evidence, stepOf(progress, 0.8, 1));
  // Half of its balances fit: the reading is right, and the file has a gap.
  const fits = proof.misses * 2 <= sumBy(proof.walks, ({ compared }) => compared);
  if (fits) applyMends(proof, source);

  await progress(1);
  const direction = directionOf(lines, evidence, proof, source);
  if (!source.isOwn)
    askAboutUnused(source, { proven: proof.agrees, tellsNothing: (it) => followsSigns(lines, it) });
  if (!proof.agrees) askAboutStatuses(lines, cells);
  const feeInside = feeIsInside(lines, proof, source);
  const sign = fits ? proof.way.sign : 1;
  for (const line of lines) {
    const { draft } = line;
    draft.change = draft.change * direction + (feeInside && draft.change ? draft.fee : 0);
    // With nothing to compare it with, a balance is taken to be written as the amounts are.
    if (line.balance) line.balance *= direction * sign;
    if (draft.mark === 'refund' && draft.change < 0) draft.mark = null;
    if (source.isOwn && line.said === 'opening') draft.opening = true;
  }
  const way: Way = { sign: 1, feeInside: false, daily: proof.way.daily, mends: 'nothing' };
  return {
    items,
    lines,
    byWallet: proof.byWallet,
    way,
    fits,
    agrees: proof.agrees,
    wrongTotal,
    changed: cells.changed,
    cells,
  };
}

export type Statement = Awaited<ReturnType<typeof settleStatement>>;

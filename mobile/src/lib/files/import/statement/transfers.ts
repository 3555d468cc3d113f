import { MAX_LENGTH } from '@ledger/shared';
import { daysBetween } from '#/lib/time/days';
import type { Cells } from '#/lib/files/import/cells';
import { remembered } from '#/lib/files/import/readings';
import type { Source } from '#/lib/files/import/rows';
import { wordKey } from '#/lib/files/import/words';
import { inSteps, type Progress } from '#/lib/progress';
import type { Line } from './lines';

/** Money may take a weekend to reach another bank. */
export const MOST_DAYS = 4;
const MOST_TRIED = 50;
/** "Transfer : Savings", as budget apps write it, and "Transfer to Savings". */
const NAMING = /^(\p{L}+) ?(?:([:>→]) ?|(?:\p{L}{1,4} )?)(.+)$/u;
/** "To 'Savings'" */
const QUOTING = /^\p{L}{1,5} '(.+)'$/u;

/** Marks the rows that are transfers, and gives the wallet that each names at its other end. */
export async function findTransfers(
  lines: Line[],
  source: Source,
  cells: Cells,
  isWallet: (name: string) => boolean,
  progress: Progress,
) {
  const isTransferWord = remembered(
    (word) => !!source.vocabulary.meanings.get(wordKey(word))?.startsWith('transfer'),
  );
  const others = new Map<Line, string>();

  function namedIn(text: string): string | undefined {
    const quoted = text.endsWith("'") && QUOTING.exec(text)?.[1];
    if (quoted && isWallet(quoted)) return quoted;
    if (
      text.length > 2 * MAX_LENGTH.name ||
      !/^\p{L}/u.test(text) ||
      !isTransferWord(text.split(/[ :>→]/, 1)[0]!)
    )
      return undefined;
    const [, , colon, name = ''] = NAMING.exec(text) ?? [];
    // On a bank's own statement, "Transfer: rent" is money that is gone.
    return isWallet(name) || (colon && source.answers.columns.wallet !== undefined)
      ? name.slice(0, MAX_LENGTH.name)
      : undefined;
  }

  function look(line: Line): void {
    const { draft, row, said, role } = line;
    if (role !== 'record' || draft.opening || (source.isOwn && draft.mark !== 'transfer')) return;
    const { category } = draft;
    const inColumn = cells.name(row, 'otherWallet', MAX_LENGTH.name);
    const isNamedByCategory =
      said === 'transferOut' || said === 'transferIn' || (said === 'transfer' && isWallet(category));
    const other =
      (inColumn && (draft.mark === 'transfer' || isWallet(inColumn)) ? inColumn : undefined) ??
      (source.isOwn
        ? undefined
        : row.cells.reduce<string | undefined>((found, text) => found ?? namedIn(text), undefined)) ??
      (isNamedByCategory && !isTransferWord(category) ? cells.name(row, 'category', MAX_LENGTH.name) : '');
    if (other || draft.mark === 'transfer' || isTransferWord(category)) others.set(line, other);
  }
  await inSteps(lines, look, progress);
  return others;
}

/**
 * Two rows that are one transfer become one, and a row that names its other wallet becomes one by itself.
 * Returns how many are left with no other end, and so count as income or expense.
 */
export function joinTransfers(
  others: Map<Line, string>,
  walletKey: (name: string) => string,
  isOwn: boolean,
): number {
  const open = [...others.keys()].filter(
    ({ cause, draft }) => draft.change !== 0 && (!cause || /repeat|dropped/.test(cause.key)),
  );
  const names = (line: Line, other: Line) =>
    !others.get(line) || walletKey(others.get(line)!) === walletKey(other.draft.wallet);
  const isElsewhere = (a: Line['draft'], b: { wallet: string; currency: string }) =>
    walletKey(a.wallet) !== walletKey(b.wallet) || a.currency !== b.currency;
  const joined = new Set<Line>();

  function join(out: Line, into: Line) {
    joined.add(out).add(into);
    if (out.cause?.key === 'import.dropped' || (!out.cause && !into.cause)) {
      const { wallet, currency, change, fee, note } = into.draft;
      Object.assign(out.draft, {
        mark: 'transfer',
        other: { wallet, currency, change, fee },
        note: out.draft.note || note,
      });
      into.cause = { key: 'import.otherSide', values: { line: out.row.line } };
    } else out.draft.mark = into.draft.mark = null;
  }

  function pairBy(keyOf: (line: Line) => string, fits: (out: Line, into: Line) => boolean) {
    const waiting = new Map<string, Line[]>();
    for (const line of open.filter((it) => !joined.has(it))) {
      const isOut = line.draft.change < 0;
      const candidates = waiting.get(`${!isOut} ${keyOf(line)}`) ?? [];
      const near = candidates.slice(-MOST_TRIED);
      const match = near.find(
        (it) => isElsewhere(line.draft, it.draft) && names(line, it) && names(it, line) && fits(line, it),
      );
      const own = `${isOut} ${keyOf(line)}`;
      if (match) {
        candidates.splice(candidates.lastIndexOf(match), 1);
        join(isOut ? line : match, isOut ? match : line);
      } else if (!waiting.get(own)?.push(line)) waiting.set(own, [line]);
    }
  }

  // Our own file has the sides one after the other, even where a deleted wallet has left both in one.
  for (const [index, into] of isOwn ? open.entries() : []) {
    const out = open[index - 1];
    if (!out || out.draft.change > 0 || into.draft.change < 0 || out.draft.date !== into.draft.date) continue;
    const isWhole = out.draft.currency !== into.draft.currency || out.draft.change === -into.draft.change;
    if (isWhole && names(out, into) && names(into, out)) join(out, into);
  }

  const sameMoney = ({ draft }: Line) => `${draft.currency} ${Math.abs(draft.change)}`;
  pairBy(
    (line) => `${line.draft.date} ${sameMoney(line)}`,
    () => true,
  );
  pairBy(sameMoney, (a, b) => Math.abs(daysBetween(a.draft.date, b.draft.date)) <= MOST_DAYS);
  pairBy(
    ({ draft }) => draft.date,
    (a, b) => a.draft.currency !== b.draft.currency,
  );

  let alone = 0;
  for (const [line, wallet] of others) {
    if (joined.has(line)) continue;
    const { draft } = line;
    const other = { wallet, currency: draft.currency, change: -draft.change, fee: 0 };
    const hasEnd = !!wallet && draft.change !== 0 && isElsewhere(draft, other);
    Object.assign(draft, hasEnd ? { mark: 'transfer', other } : { mark: null });
    if (!hasEnd && !line.cause) alone++;
  }
  return alone;
}

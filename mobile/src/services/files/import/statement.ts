import type { Db } from '#/db/book';
import { balanceBefore } from '#/db/files/compared';
import { applyChoices, type Item } from '#/lib/files/import/rows';
import { walk, type Difference } from '#/lib/files/import/statement/check';
import { draftsInOrder, dropNonRecords } from '#/lib/files/import/statement/drafts';
import type { ImportedTransaction, Line } from '#/lib/files/import/statement/lines';
import { linkRefunds } from '#/lib/files/import/statement/refunds';
import { settleStatement, type Statement } from '#/lib/files/import/statement/settle';
import { findTransfers, joinTransfers } from '#/lib/files/import/statement/transfers';
import { sumBy } from '#/lib/lists';
import { MONEY } from '#/lib/money/figures';
import { stepOf, type Progress } from '#/lib/progress';
import type { ImportFile } from './file';
import { findRepeats, storedAround, type Stored } from './repeats';
import type { Wallets } from './wallets';

/** How the rows compare with the file's own balances, and its opening balance with the book. */
export type Check =
  | { result: 'agrees'; wallet: string; currency: string; balance: number }
  | ({ result: 'differs' } & Difference)
  | { result: 'wrongTotal'; line: number }
  | { result: 'follows' | 'leavesGap'; wallet: string; currency: string; stated: number; inBook: number };

/** What the book already holds of a file's days, and the lines that say the same again. */
interface Known {
  stored: Stored;
  repeats: Set<Line>;
  wallets: Wallets;
}

/** An opening balance is a record only in an empty wallet. Any other wallet should hold that much already. */
async function settleOpening(db: Db, ofWallet: Line[], start: number, { stored, repeats, wallets }: Known) {
  const first = ofWallet[0]!;
  const { wallet, currency, date } = first.draft;
  const { id } = wallets.walletOf(wallet);
  const before = await balanceBefore(db, id, currency, date);
  const isStated = first.role === 'opening';
  const draft = {
    ...first.draft,
    change: start,
    fee: 0,
    opening: true,
    mark: null,
    category: '',
    note: isStated ? first.draft.note : '',
  };
  // A stated balance is that line's record. An implied one has no line, so its id is below zero.
  const item: Item<ImportedTransaction> = isStated
    ? Object.assign(first, { draft })
    : { id: -first.id, row: first.row, draft };
  if (before === null)
    return { item: start !== 0 && date ? Object.assign(item, { cause: undefined }) : undefined };

  // The book's records of that same day may come before the file's, unless they are the file's own.
  const sameDay = stored.filter((it) => it.walletId === id && it.currency === currency && it.date === date);
  const repeated = ofWallet.filter((line) => repeats.has(line) && line.draft.date === date);
  const later = sumBy(repeated, ({ draft }) => draft.change - draft.fee);
  const inBook = before + sumBy(sameDay, MONEY.effectOf) - later;
  const result = start === inBook || start === before ? 'follows' : 'leavesGap';
  return { check: { result, wallet, currency, stated: start, inBook } satisfies Check };
}

/** The opening balance of each wallet whose start the file gives or implies. */
async function settleOpenings(db: Db, { byWallet, way, fits }: Statement, known: Known) {
  const openings: Item<ImportedTransaction>[] = [];
  const checks: Check[] = [];
  for (const ofWallet of byWallet) {
    const { start } = walk(ofWallet, way);
    if (start === undefined || !(fits || ofWallet[0]!.role === 'opening')) continue;
    const { item, check } = await settleOpening(db, ofWallet, start, known);
    if (item) openings.push(item);
    if (check) checks.push(check);
  }
  return { openings, checks };
}

/** Whether the rows that are taken lead to the balances that the file states. */
const checkBalances = ({ byWallet, way }: Statement): Check[] =>
  byWallet.flatMap((ofWallet): Check[] => {
    const { compared, difference, end } = walk(ofWallet, way);
    const { wallet, currency } = ofWallet[0]!.draft;
    if (difference) return [{ result: 'differs', ...difference }];
    return compared > 0 ? [{ result: 'agrees', wallet, currency, balance: end }] : [];
  });

/** A bank's column of "Mode" or "Account" may say how each row was paid, with one balance running through all. */
async function settleBestOf(file: ImportFile, progress: Progress): Promise<Statement> {
  const { wallet, ...columns } = file.answers.columns;
  if (wallet === undefined || columns.balance === undefined) return settleStatement(file, progress);
  const asOne = { ...file, answers: { ...file.answers, columns, passed: [...file.answers.passed, wallet] } };
  const one = await settleStatement(asOne, progress).catch(() => undefined);
  const hasSeveral = new Set(file.table.rows.map(({ cells }) => cells[wallet]).filter(Boolean)).size > 1;
  return one?.agrees && hasSeveral ? one : settleStatement(file, progress);
}

/** The rows of a file of transactions, checked against the file and the book. Its drafts are oldest first. */
export async function previewStatement(db: Db, file: ImportFile, wallets: Wallets, progress: Progress) {
  const statement = await settleBestOf(file, progress);
  const { lines, cells, wrongTotal, changed } = statement;
  await progress(1);

  const named = new Set(lines.map(({ draft }) => draft.wallet.toLowerCase()));
  const isWallet = (name: string) => !!name && (named.has(name.toLowerCase()) || wallets.has(name));
  const transfers = await findTransfers(lines, file, cells, isWallet, stepOf(progress, 1, 1));
  const stored = await storedAround(db, lines);
  const repeats = new Set(findRepeats(statement, transfers, stored, wallets));
  if (!file.answers.keepRepeats) for (const line of repeats) line.cause = { key: 'import.repeat' };
  const { openings, checks } = await settleOpenings(db, statement, { stored, repeats, wallets });
  if (wrongTotal) checks.unshift({ result: 'wrongTotal', line: wrongTotal.row.line });
  await progress(1);

  const items: Item<ImportedTransaction>[] = [...openings.filter(({ id }) => id < 0), ...statement.items];
  applyChoices(items, file.answers);
  checks.push(...checkBalances(statement));
  await progress(1);

  const loneTransfers = joinTransfers(transfers, (name) => wallets.walletOf(name).id, file.isOwn);
  dropNonRecords(lines);
  await progress(1);
  const drafts = draftsInOrder(lines, openings);
  await progress(1);
  linkRefunds(drafts);
  return { items, drafts, checks, repeats: repeats.size, loneTransfers, changed };
}

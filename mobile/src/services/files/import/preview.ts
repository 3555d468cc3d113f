import type { Db } from '#/db/book';
import { storedParties, storedProducts } from '#/db/files/compared';
import type { Locale, MessageKey } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import type { Cells } from '#/lib/files/import/cells';
import { readParties, type ImportedParty } from '#/lib/files/import/lists/parties';
import { readProducts, type ImportedProduct } from '#/lib/files/import/lists/products';
import { Asking, type Question } from '#/lib/files/import/questions';
import { remembered } from '#/lib/files/import/readings';
import { applyChoices, isTaken, type Item } from '#/lib/files/import/rows';
import type { ImportedTransaction } from '#/lib/files/import/statement/lines';
import { inSteps, stepOf, type Progress } from '#/lib/progress';
import { fold } from '#/lib/text/fold';
import type { Period } from '#/lib/time/days';
import { categoryByNote } from './categories';
import type { ImportFile } from './file';
import { nameResolver } from './names';
import { stockOf } from './repeats';
import { previewStatement, type Check } from './statement';
import { partyTotals, statementTotals, walletChanges, type Figures } from './totals';
import { walletResolver } from './wallets';

interface Rows<Kind, Draft> {
  kind: Kind;
  /** Every row, in the order of the file. */
  items: Item<Draft>[];
  /** What would be stored. */
  drafts: Draft[];
}

export type Preview = (
  | Rows<'transactions', ImportedTransaction>
  | Rows<'customers', ImportedParty>
  | Rows<'products', ImportedProduct>
) & {
  totals: Record<string, Figures>;
  repeats: number;
  /** Things to know, each with the `{number}` of its message. */
  counts: Partial<Record<MessageKey, number>>;
  checks?: Check[];
  period?: Period;
  wallets?: ReturnType<typeof walletChanges>;
};

function changeCounts(items: Item<unknown>[], { rounded, shortened }: Cells['changed']): Preview['counts'] {
  const among = (lines: Set<number>) =>
    lines.size > 0 ? items.filter((it) => !it.cause && lines.has(it.id)).length : 0;
  return { 'import.rounded': among(rounded), 'import.shortened': among(shortened) };
}

function previewList<Stored, Draft extends Stored>(
  { items, changed }: { items: Item<Draft>[]; changed: Cells['changed'] },
  stored: Stored[],
  keyOf: (record: Stored) => string,
  { answers }: ImportFile,
) {
  const take = stockOf(stored.map(keyOf));
  const repeats = items.filter((item) => isTaken(item) && take(keyOf(item.draft)));
  if (!answers.keepRepeats) for (const item of repeats) item.cause = { key: 'import.repeat' };
  applyChoices(items, answers);
  const drafts = items.filter(isTaken).map(({ draft }) => draft);
  return { items, drafts, repeats: repeats.length, counts: changeCounts(items, changed) };
}

async function previewTransactions(
  db: Db,
  file: ImportFile,
  locale: Locale,
  progress: Progress,
): Promise<Preview> {
  const named = await walletResolver(db, file, locale);
  const read = await previewStatement(db, file, named, progress);
  const { items, drafts, checks, repeats } = read;
  if (file.answers.columns.category === undefined)
    await inSteps(drafts, await categoryByNote(db, named, locale), stepOf(progress, 1, 1));
  const { added, idsOf } = await nameResolver(db, file, locale);
  await inSteps(drafts, idsOf, stepOf(progress, 1, 1));
  // Afresh, since only the wallets of rows that are taken will be made.
  const { walletOf, made } = await walletResolver(db, file, locale);
  const wallets = walletChanges(
    drafts,
    remembered((name) => walletName(locale, walletOf(name))),
  );
  return {
    kind: 'transactions',
    ...{ items, drafts, checks, repeats, wallets },
    totals: statementTotals(drafts),
    period: drafts[0] && { from: drafts[0].date, to: drafts.at(-1)!.date },
    counts: {
      ...changeCounts(items, read.changed),
      'import.loneTransfers': read.loneTransfers,
      'import.transfers': drafts.filter(({ other }) => other).length,
      'import.newWallets': made.length,
      'import.newCategories': added.categories.length,
      'import.newProjects': added.projects.length,
    },
  };
}

async function previewOf(db: Db, file: ImportFile, locale: Locale, progress: Progress): Promise<Preview> {
  const { kind } = file;
  if (kind === 'transactions') return previewTransactions(db, file, locale, progress);
  if (kind === 'products') {
    const keyOf = ({ name, sku }: Pick<ImportedProduct, 'name' | 'sku'>) => fold(`${sku ?? ''} ${name}`);
    return {
      kind,
      ...previewList(await readProducts(file, progress), await storedProducts(db), keyOf, file),
      totals: {},
    };
  }
  const keyOf = ({
    party,
    name,
    phone,
    currency,
  }: Pick<ImportedParty, 'party' | 'name' | 'phone' | 'currency'>) =>
    `${party} ${currency} ${phone?.replace(/\D/g, '') ?? ''} ${fold(name)}`;
  const list = previewList(await readParties(file, progress), await storedParties(db), keyOf, file);
  return { kind, ...list, totals: partyTotals(list.drafts) };
}

/** What an import would add and leave out, or the first thing that it must ask. It changes nothing. */
export const previewImport = (
  db: Db,
  file: ImportFile,
  locale: Locale,
  progress: Progress,
): Promise<Preview | Question> =>
  previewOf(db, file, locale, progress).catch((error) => {
    if (error instanceof Asking) return error.question;
    throw error;
  });

import type { Db } from '#/db/book';
import { transactionsDuring, type ComparedTransaction } from '#/db/files/imports';
import { listCustomers } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import { customerReader, type ImportedCustomer } from '#/lib/files/import/customers';
import type { Direction } from '#/lib/files/import/questions';
import { sortRows, type Layout, type LeftOut, type Sorted } from '#/lib/files/import/rows';
import { transactionReader, type ImportedTransaction } from '#/lib/files/import/transactions';
import { MONEY } from '#/lib/money/figures';
import type { Progress } from '#/lib/progress';
import { fold } from '#/lib/text/fold';
import { ALL_TIME, type Period } from '#/lib/time/days';
import type { ImportFile } from './file';
import { nameResolver } from './names';

export interface Choices extends Layout {
  direction: Direction;
  /** Whether rows that the book already holds are added again. */
  keepRepeats: boolean;
}

/** `plus` is income or dues, and `minus` expenses or advances. */
export interface ImportTotal {
  currency: string;
  plus: number;
  minus: number;
  opening: number;
}

export type Drafts =
  { kind: 'transactions'; drafts: ImportedTransaction[] } | { kind: 'customers'; drafts: ImportedCustomer[] };

export type Preview = Drafts & {
  totals: ImportTotal[];
  /** In the order of the file. */
  leftOut: LeftOut[];
  repeats: number;
  period?: Period;
  newCategories?: number;
  newProjects?: number;
};

/** Each record of the book accounts for one row, so a file's own identical rows are all kept. */
function withoutRepeats<Compared, Draft extends Compared>(
  { taken, leftOut }: Sorted<Draft>,
  stored: Compared[],
  keyOf: (record: Compared) => string,
  keepRepeats: boolean,
) {
  const unmatched = new Map<string, number>();
  for (const key of stored.map(keyOf)) unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  const drafts: Draft[] = [];
  let repeats = 0;
  for (const { row, draft } of taken) {
    const count = unmatched.size > 0 && unmatched.get(keyOf(draft));
    if (count) {
      unmatched.set(keyOf(draft), count - 1);
      repeats++;
    }
    if (count && !keepRepeats) leftOut.push({ row, cause: { key: 'import.repeat' } });
    else drafts.push(draft);
  }
  return { drafts, repeats, leftOut: leftOut.sort((a, b) => a.row.line - b.row.line) };
}

function totalsOf<Draft extends { currency: string }>(
  drafts: Draft[],
  partOf: (draft: Draft) => ['plus' | 'minus' | 'opening', number],
): ImportTotal[] {
  const totals = new Map<string, ImportTotal>();
  for (const draft of drafts) {
    const { currency } = draft;
    const total = totals.get(currency) ?? { currency, plus: 0, minus: 0, opening: 0 };
    const [part, amount] = partOf(draft);
    total[part] += amount;
    totals.set(currency, total);
  }
  return [...totals.values()];
}

function periodOf(drafts: { date: string }[]): Period {
  const period = { from: ALL_TIME.to, to: ALL_TIME.from };
  for (const { date } of drafts) {
    if (date < period.from) period.from = date;
    if (date > period.to) period.to = date;
  }
  return period;
}

const transactionKey = ({ date, type, amount, currency, note }: ComparedTransaction) =>
  `${date} ${type} ${amount} ${currency} ${note}`;

const customerKey = ({ name, phone, currency }: Pick<ImportedCustomer, 'name' | 'phone' | 'currency'>) =>
  `${currency} ${phone?.replace(/\D/g, '') ?? ''} ${fold(name)}`;

/** What an import would add and leave out. It changes nothing. */
export async function previewImport(
  db: Db,
  file: ImportFile,
  choices: Choices,
  locale: Locale,
  progress: Progress,
): Promise<Preview> {
  const { kind, table, vocabulary } = file;
  if (kind === 'customers') {
    const sorted = await sortRows(table, customerReader(choices, vocabulary), progress);
    const kept = withoutRepeats(sorted, await listCustomers(db), customerKey, choices.keepRepeats);
    const totals = totalsOf(kept.drafts, ({ balance }) => [
      balance < 0 ? 'minus' : 'plus',
      Math.abs(balance),
    ]);
    return { kind, ...kept, totals };
  }

  const read = transactionReader(table.rows, choices, choices.direction, vocabulary);
  const sorted = await sortRows(table, read, progress);
  const stored = await transactionsDuring(db, periodOf(sorted.taken.map(({ draft }) => draft)));
  const kept = withoutRepeats(sorted, stored, transactionKey, choices.keepRepeats);
  const { added, idsOf } = await nameResolver(db, file, locale);
  kept.drafts.forEach(idsOf);
  return {
    kind,
    ...kept,
    totals: totalsOf(kept.drafts, (draft) => {
      const { figure, amount } = MONEY.shareOf({ ...draft, mark: null });
      return [
        ({ income: 'plus', expense: 'minus', opening: 'opening', moved: 'opening' } as const)[figure],
        amount,
      ];
    }),
    period: kept.drafts.length > 0 ? periodOf(kept.drafts) : undefined,
    newCategories: added.categories.length,
    newProjects: added.projects.length,
  };
}

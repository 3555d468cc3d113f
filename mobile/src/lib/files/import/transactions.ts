import { MAX_LENGTH, type Transaction, type TransactionType } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import { isNegative, numberIn } from './money';
import type { Direction } from './questions';
import { remembered } from './readings';
import { cellReaders, reject, rejectCell, type Layout } from './rows';
import { wordKey, type Vocabulary } from './words';

/** The category and project are names, and empty for none. */
export type ImportedTransaction = Pick<
  Transaction,
  'type' | 'amount' | 'currency' | 'date' | 'note' | 'opening'
> & {
  category: string;
  project: string;
};

const SAMPLE_ROWS = 2000;
const LONGEST_TYPE = 30;

export function transactionReader(
  rows: CsvRow[],
  layout: Layout,
  direction: Direction,
  vocabulary: Vocabulary,
) {
  const { cell, day, text, money } = cellReaders(layout, vocabulary);
  const { columns } = layout;
  const twoSided = columns.amount === undefined;
  const typeOfWord = remembered((word) => vocabulary.types.get(wordKey(word)));
  const statedType = (row: CsvRow) =>
    columns.type === undefined
      ? direction === 'signed'
        ? undefined
        : direction
      : typeOfWord(cell(row, 'type'));

  // Some files write expenses with a minus and some without. A row that differs from the rest is a refund.
  const spent = (twoSided ? rows : rows.filter((row) => statedType(row) === 'expense'))
    .slice(0, SAMPLE_ROWS)
    .map((row) => cell(row, twoSided ? 'debit' : 'amount'))
    .filter((amount) => /[1-9]/.test(numberIn(amount)));
  const spendsWithMinus = spent.filter(isNegative).length * 2 > spent.length;

  function ofType(type: TransactionType, { amount, currency }: ReturnType<typeof money>) {
    if (amount === 0) reject({ key: 'import.zero' });
    if (amount < 0 !== (type === 'expense' && spendsWithMinus)) reject({ key: 'import.wrongSign' });
    return { type, amount: Math.abs(amount), currency };
  }

  function fromTwoColumns(row: CsvRow) {
    const [out, into] = [money(row, 'debit'), money(row, 'credit')];
    if (out.amount !== 0 && into.amount !== 0) reject({ key: 'import.bothSides' });
    return out.amount === 0 ? ofType('income', into) : ofType('expense', out);
  }

  function fromOneColumn(row: CsvRow) {
    if (!cell(row, 'amount')) rejectCell('amount', '');
    const { amount, currency } = money(row, 'amount');
    const type = statedType(row);
    if (type === 'income' || type === 'expense') return ofType(type, { amount, currency });
    const signTells =
      columns.type === undefined || type === 'opening' || (spendsWithMinus && !cell(row, 'type'));
    if (!signTells) rejectCell('type', cell(row, 'type'));
    if (amount === 0) reject({ key: 'import.zero' });
    return {
      type: amount < 0 ? ('expense' as const) : ('income' as const),
      amount: Math.abs(amount),
      currency,
    };
  }

  // With no type column to say so, a spreadsheet's first line often names the money that it starts from.
  const isCalledOpening = (row: CsvRow) =>
    columns.type === undefined &&
    [cell(row, 'note'), cell(row, 'category')].some(
      (words) => words.length <= LONGEST_TYPE && typeOfWord(words) === 'opening',
    );

  return (row: CsvRow): ImportedTransaction => {
    const date = day(row);
    const stated = statedType(row);
    if (stated === 'transfer') reject({ key: 'import.transfer' });
    const { type, amount, currency } = twoSided ? fromTwoColumns(row) : fromOneColumn(row);
    const opening = stated === 'opening' || (stated !== 'expense' && isCalledOpening(row));
    return {
      type,
      amount,
      currency,
      date,
      opening,
      category: opening ? '' : text(row, 'category', MAX_LENGTH.category),
      project: text(row, 'project', MAX_LENGTH.name),
      note: text(row, 'note', MAX_LENGTH.note),
    };
  };
}

import type { Columns, ImportKind } from './fields';
import { isAmount, numberIn } from './money';
import { cellOf } from './rows';
import { columnsNamed, SAMPLE_ROWS, type Table } from './table';
import { profileOf, unusedProfiles, type Profile } from './unused';
import { wordKey, type Meaning, type Vocabulary } from './words';

const SIDES: Meaning[] = ['income', 'expense', 'refund', 'transfer', 'transferOut', 'transferIn', 'opening'];

/** Beside a "Description", a column of "Notes" is often empty. */
function noteColumn({ header, rows }: Table, { note }: Columns, kind: ImportKind, vocabulary: Vocabulary) {
  if (note === undefined) return undefined;
  const others = header.map((name, column) => (column === note ? '' : name));
  const other = columnsNamed(others, kind, vocabulary).note;
  const filledIn = (column: number) => rows.slice(0, SAMPLE_ROWS).filter(({ cells }) => cells[column]).length;
  return other !== undefined && filledIn(other) > filledIn(note) * 2 ? other : note;
}

/** With one of debit and credit known, the other is the column of amounts that is filled where the first is not. */
function otherSide({ rows }: Table, known: number | undefined, unused: Profile[]): number | undefined {
  const has = (cell: string) => /[1-9]/.test(numberIn(cell));
  const sample = rows.slice(0, SAMPLE_ROWS);
  const fitting = unused.filter(({ column, looks }) => {
    const both = sample.filter((row) => has(cellOf(row, column)) && has(cellOf(row, known)));
    // A row of totals has both.
    return looks === 'amounts' && both.length <= (sample.length > 3 ? 1 : 0);
  });
  return known !== undefined && fitting.length === 1 ? fitting[0]?.column : undefined;
}

function statementColumns(table: Table, named: Columns, vocabulary: Vocabulary): Columns {
  const { amount, debit, credit, type, ...others } = named;
  function holdsAmounts(column: number | undefined) {
    const cells = column === undefined ? [] : profileOf(table, column, vocabulary).cells;
    return cells.length === 0 || cells.some(isAmount) ? column : undefined;
  }
  const [out, into] = [holdsAmounts(debit), holdsAmounts(credit)];
  const twoSided = amount === undefined || (out !== undefined && into !== undefined);
  const columns: Columns = { ...others, ...(twoSided ? { debit: out, credit: into } : { amount }) };
  const unused = unusedProfiles(table, columns, vocabulary);
  const saidIn = ({ cells }: Profile) => cells.map((cell) => vocabulary.meanings.get(wordKey(cell)));
  const isSide = (meaning?: Meaning) => !!meaning && SIDES.includes(meaning);

  // A bank's "Type" often says how it was paid, and a column of "Income" and "Expense" may have any name.
  const saysSides = (it: Profile) =>
    saidIn(it).every(isSide) && saidIn(it).includes('income') && saidIn(it).includes('expense');
  columns.type = (
    unused.find((it) => it.column === type && saysSides(it)) ??
    unused.find(saysSides) ??
    unused.find((it) => it.column === type && saidIn(it).some(isSide))
  )?.column;
  const saysStatus = (it: Profile) =>
    it.cells.length < 10 && saidIn(it).some((meaning) => meaning === 'failed' || meaning === 'done');
  const isNote = ({ column }: Profile) =>
    vocabulary.headers.note.includes(wordKey(table.header[column] ?? ''));
  columns.status ??= unused.find((it) => it.column !== columns.type && !isNote(it) && saysStatus(it))?.column;
  // Codes straight after the amounts are their currency, under any name. Others may be those of a price abroad.
  columns.currency ??= unused.find(
    ({ column, looks }) => looks === 'currencies' && column - 1 === amount,
  )?.column;
  if (twoSided) {
    columns.debit ??= otherSide(table, into, unused);
    columns.credit ??= otherSide(table, out, unused);
  }
  // A statement's own account number is no name for a wallet.
  const wallets = columns.wallet === undefined ? [] : profileOf(table, columns.wallet, vocabulary).cells;
  if (wallets.length === 1 && (isAmount(wallets[0]!) || /\d{6}/.test(wallets[0]!))) delete columns.wallet;
  return columns;
}

/** The columns that the header names or their cells give away, as a first proposal. */
export function matchColumns(table: Table, kind: ImportKind, vocabulary: Vocabulary): Columns {
  const named = columnsNamed(table.header, kind, vocabulary);
  named.note = noteColumn(table, named, kind, vocabulary);
  if (kind === 'transactions') return statementColumns(table, named, vocabulary);
  if (named.toGet !== undefined && named.toGive !== undefined) delete named.due;
  else if (named.due !== undefined) [named.toGet, named.toGive] = [undefined, undefined];
  return named;
}

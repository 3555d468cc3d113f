import { MAX_LENGTH, type Transaction } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import type { Cells } from '#/lib/files/import/cells';
import { isAmount, isBlank } from '#/lib/files/import/money';
import { cellOf, rejectCell, type Item, type Source } from '#/lib/files/import/rows';
import type { Meaning } from '#/lib/files/import/words';
import { labelReader, type Label } from './labels';

/** One wallet's side of a row. Wallets, categories and projects are names, and empty for none. */
export interface Movement {
  wallet: string;
  currency: string;
  /** What it does to the balance, apart from its fee. */
  change: number;
}

export interface ImportedTransaction
  extends Movement, Pick<Transaction, 'date' | 'note' | 'opening' | 'mark'> {
  fee: number;
  category: string;
  project: string;
  /** The other side of a transfer. */
  other?: Movement & { fee: number };
  /** What a refund gives back. */
  expense?: ImportedTransaction;
}

/** A row that could be read. Until `settleSides`, its change is the amount as written. */
export interface Line extends Item<ImportedTransaction> {
  draft: ImportedTransaction;
  role: 'record' | 'opening' | 'closing' | 'total';
  /** What its words suggest, when that may be something other than a record. */
  label?: Label;
  /** What its type column says, and which way its money goes by that or by the column that it stands in. */
  said?: Meaning;
  side?: 'income' | 'expense';
  /** What the file says was there after it. */
  balance?: number;
}

const TYPES: Meaning[] = [
  'income',
  'expense',
  'refund',
  'transfer',
  'transferOut',
  'transferIn',
  'fee',
  'count',
  'opening',
  'failed',
];
const SIDES: Partial<Record<Meaning, Line['side']>> = { income: 'income', expense: 'expense' };

export const isLine = (item: Item<unknown>): item is Line => 'role' in item;

export function lineReader(source: Source, cells: Cells) {
  const { columns } = source.answers;
  const { cell, money, name } = cells;
  const labelOf = labelReader(source);

  function amountOf(row: CsvRow) {
    if (columns.amount !== undefined) return money(row, 'amount');
    const [out, into] = [money(row, 'debit'), money(row, 'credit')];
    if (out.amount === 0) return { ...into, side: 'income' as const };
    if (into.amount === 0) return { ...out, side: 'expense' as const };
    return { ...into, amount: Math.abs(into.amount) - Math.abs(out.amount), hasBoth: true };
  }

  /** A balance above or below the table stands in any column, or in the cell of its name. */
  function looseFigure(row: CsvRow) {
    const texts = row.cells.map((text) => text.slice(text.lastIndexOf(':') + 1).trim());
    const text = texts.reverse().find((it) => isAmount(it) && !(/^\d{8}$/.test(it) && cells.dayIn(it)));
    return text === undefined ? undefined : money(row, 'balance', text);
  }

  function draftOf(row: CsvRow, date: string, change: number, currency: string): ImportedTransaction {
    return {
      date,
      change,
      currency,
      fee: 0,
      wallet: '',
      category: '',
      project: '',
      note: row.cells.find(Boolean) ?? '',
      opening: false,
      mark: null,
    };
  }

  /** A balance or total with no date, or with no figure among the amounts. */
  function looseLine(row: CsvRow, label: Label): Line | undefined {
    const figure = looseFigure(row);
    if (!figure) return undefined;
    const draft = draftOf(row, cells.dayIn(cell(row, 'date')) ?? '', figure.amount, figure.currency);
    draft.note = label.text.slice(0, MAX_LENGTH.note);
    return {
      id: row.line,
      row,
      draft,
      role: 'record',
      label: { ...label, isLoose: true },
      balance: figure.amount,
    };
  }

  function read(row: CsvRow): Line {
    const word = cell(row, 'type');
    const meaning = cells.meaning('type', word);
    const said = meaning && TYPES.includes(meaning) ? meaning : undefined;
    const label = source.isOwn || (said && SIDES[said]) ? undefined : labelOf(row);
    const hasAmount = () =>
      [columns.amount, columns.debit, columns.credit].some((it) => isAmount(cellOf(row, it)));
    const loose = label && !hasAmount() && looseLine(row, label);
    if (loose) return loose;

    const date = label ? (cells.dayIn(cell(row, 'date')) ?? '') : cells.day(row);
    const read: ReturnType<Cells['money']> & { side?: Line['side']; hasBoth?: boolean } = amountOf(row);
    const draft = draftOf(row, date, read.amount, read.currency);
    if (columns.fee !== undefined) draft.fee = money(row, 'fee').amount;
    if (columns.amount !== undefined && !cell(row, 'amount') && !draft.fee) rejectCell('amount', '');
    draft.wallet = name(row, 'wallet', MAX_LENGTH.name);
    draft.category = name(row, 'category', MAX_LENGTH.category);
    draft.project = name(row, 'project', MAX_LENGTH.name);
    draft.note = cells.note(row, said || /^null$/i.test(word) ? '' : word);

    const line: Line = {
      id: row.line,
      row,
      draft,
      role: 'record',
      label,
      said,
      side: read.side ?? (said && SIDES[said]),
    };
    const balance = cell(row, 'balance');
    if (!isBlank(balance) && isAmount(balance)) line.balance = money(row, 'balance').amount;
    if (read.hasBoth) [line.cause, line.side] = [{ key: 'import.bothSides' }, undefined];
    if (cells.changed.thirdDecimal.has(row.line)) line.cause = { key: 'amount.twoDecimals' };
    if (said === 'failed' || cells.meaning('status', cell(row, 'status')) === 'failed')
      line.cause = { key: 'import.didNotHappen' };
    return line;
  }

  /** The opening and closing balances that stand above the header. */
  function readAbove(row: CsvRow): Line | undefined {
    const label = labelOf(row, true);
    const isBalance = label?.meaning === 'opening' || label?.meaning === 'closing';
    return isBalance && row.cells.filter(Boolean).length <= 3 ? looseLine(row, label) : undefined;
  }

  return { read, readAbove };
}

import type { MessageKey } from '#/i18n/messages';
import type { CsvRow } from '#/lib/files/csv/read';
import type { DecimalMark } from '#/lib/money/numberText';
import type { Progress } from '#/lib/progress';
import { readName, readText, Refusal } from '#/lib/refusal';
import type { Day } from '#/lib/time/days';
import { dateText, readDay, type DateOrder } from './dates';
import type { Columns, Field } from './fields';
import { currencyReader, isBlank, readMoney, signIn } from './money';
import { remembered } from './readings';
import type { Table } from './table';
import type { Vocabulary } from './words';

/** All that decides how a file's rows are read. */
export interface Layout {
  columns: Columns;
  /** For rows that name none. */
  currency: string;
  order: DateOrder;
  decimal: DecimalMark;
}

/** Why a row is left out. `field` fills the message's `{name}`. Not a `Refusal`, whose stack trace is slow. */
export interface Cause {
  key: MessageKey;
  values?: Record<string, string | number>;
  field?: Field;
}

export interface LeftOut {
  row: CsvRow;
  cause: Cause;
}

export interface Sorted<Draft> {
  taken: { row: CsvRow; draft: Draft }[];
  leftOut: LeftOut[];
}

class Rejection {
  constructor(readonly cause: Cause) {}
}

/** Ends the reading of a row. */
export function reject(cause: Cause): never {
  throw new Rejection(cause);
}

const SHOWN_LENGTH = 40;
export const ROWS_PER_STEP = 500;

export const cellOf = ({ cells }: CsvRow, column: number | undefined): string => cells[column ?? -1] ?? '';

export const rejectCell = (field: Field, cell: string): never =>
  reject(
    cell
      ? { key: 'import.unreadable', field, values: { text: cell.slice(0, SHOWN_LENGTH) } }
      : { key: 'import.missing', field },
  );

/** The readers of single cells, which both kinds of import share. Each rejects the row if it cannot read. */
export function cellReaders({ columns, currency: assumed, order, decimal }: Layout, vocabulary: Vocabulary) {
  const cell = (row: CsvRow, field: Field) => cellOf(row, columns[field]);
  const dayOfText = remembered((text) => readDay(text, order, vocabulary.dates));
  const signsOf = remembered(vocabulary.signsOf);
  const currencyOf = currencyReader(vocabulary);

  function named(text: string, otherwise: string): string | null {
    const code = text ? currencyOf(text, otherwise) : otherwise;
    return code instanceof Refusal ? reject({ key: code.key, values: code.values }) : code;
  }

  return {
    cell,
    day: (row: CsvRow): Day =>
      dayOfText(dateText(cell(row, 'date'))) ?? rejectCell('date', cell(row, 'date')),

    text(row: CsvRow, field: Field, most: number): string {
      const text = cell(row, field);
      const read = text && (field === 'note' ? readText(text, most) : readName(text, most));
      return read instanceof Refusal ? reject({ key: 'import.tooLong', field, values: { most } }) : read;
    },

    /** An empty cell is zero. The currency comes from its own column, or else from the amount's sign. */
    money(row: CsvRow, field: Field): { amount: number; currency: string } {
      const [text, stated] = [cell(row, field), cell(row, 'currency')];
      const ofRow = named(stated, assumed) ?? rejectCell('currency', stated);
      const sign = signIn(text);
      const ofSign = named(sign, ofRow);
      const currency = ofSign ?? ofRow;
      if (stated && currency !== ofRow)
        reject({ key: 'import.otherCurrency', values: { sign, currency: ofRow } });
      // Spreadsheets show zero as a dash, beside the currency's sign.
      const isZero = isBlank(text.replace(/\p{Sc}/gu, ''));
      const signs = sign ? [...signsOf(currency), ...(ofSign ? [sign] : [])] : [];
      const amount = isZero ? 0 : readMoney(text, decimal, signs);
      if (typeof amount === 'number') return { amount, currency };
      return amount.key === 'amount.twoDecimals' || amount.key === 'amount.tooLarge'
        ? reject({ key: amount.key, values: amount.values })
        : rejectCell(field, text);
    },
  };
}

/** Every row ends up either taken or left out with its cause. */
export async function sortRows<Draft>(
  { rows, strays, header, mostCells }: Table,
  read: (row: CsvRow) => Draft,
  progress: Progress,
): Promise<Sorted<Draft>> {
  const taken: Sorted<Draft>['taken'] = [];
  const leftOut = strays.map((row): LeftOut => ({ row, cause: { key: 'import.aboveHeader' } }));
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) await progress(index / rows.length);
    try {
      const { cells } = row;
      if (cells.length > mostCells || cells.slice(header.length).some(Boolean))
        reject({ key: 'import.extraCells' });
      taken.push({ row, draft: read(row) });
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      leftOut.push({ row, cause: error.cause });
    }
  }
  return { taken, leftOut };
}

import type { DecimalMark } from '#/lib/money/numberText';
import type { Progress } from '#/lib/progress';
import { DATE_ORDERS, dateText, readDay, type DateOrder } from './dates';
import type { Columns } from './fields';
import { decideDecimal, isSigned } from './money';
import { decideColumn, type Doubt } from './readings';
import { cellOf, ROWS_PER_STEP } from './rows';
import type { Table } from './table';
import type { Vocabulary } from './words';

/** What a lone amount column means: its sign tells, or every row is of one type. */
export type Direction = 'signed' | 'income' | 'expense';

/** What the file itself tells about how it is written. A doubt, or no direction, is for the user to settle. */
export interface Findings {
  order: DateOrder | Doubt<DateOrder>;
  decimal: DecimalMark | Doubt<DecimalMark>;
  direction: Direction | null;
}

export const hasLoneAmount = ({ amount, type }: Columns): boolean =>
  amount !== undefined && type === undefined;

export async function examine(
  { rows }: Table,
  columns: Columns,
  vocabulary: Vocabulary,
  progress: Progress,
): Promise<Findings> {
  const { date, amount, debit, credit, due } = columns;
  const [dates, amounts] = [new Set<string>(), new Set<string>()];
  let signed = false;
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) await progress(index / rows.length);
    const day = dateText(cellOf(row, date));
    // A row of totals has no date, and its figures say nothing about the others.
    if (date !== undefined && due === undefined && !/\d/.test(day)) continue;
    dates.add(day);
    for (const column of [amount, debit, credit, due]) amounts.add(cellOf(row, column));
    signed ||= isSigned(cellOf(row, amount));
  }
  return {
    order: decideColumn(dates, DATE_ORDERS, (text, order) => readDay(text, order, vocabulary.dates)),
    decimal: decideDecimal(amounts),
    direction: signed || !hasLoneAmount(columns) ? 'signed' : null,
  };
}

import type { MessageKey } from '#/i18n/messages';
import type { CsvRow } from '#/lib/files/csv/read';
import { inSteps, type Progress } from '#/lib/progress';
import type { Field, ImportKind } from './fields';
import type { Answers } from './questions';
import { isFigure, type Table } from './table';
import type { Vocabulary } from './words';

/** A file, with all that decides how its rows are read. */
export interface Source {
  kind: ImportKind;
  table: Table;
  vocabulary: Vocabulary;
  answers: Answers;
  /** The app exported it, so nothing in it is in doubt. */
  isOwn: boolean;
}

/** Why a row is left out. `field` fills the message's `{name}`. Not a `Refusal`, whose stack trace is slow. */
export interface Cause {
  key: MessageKey;
  values?: Record<string, string | number>;
  field?: Field;
}

/** A row of the preview. With a cause it is left out, and can still be taken if it has a draft. */
export interface Item<Draft> {
  /** Its line, or below zero for what no line holds. */
  id: number;
  row: CsvRow;
  draft?: Draft;
  cause?: Cause;
}

export const isTaken = <Draft>(item: Item<Draft>): item is Item<Draft> & { draft: Draft } =>
  !!item.draft && !item.cause;

/** Her own choice of a row outranks every rule. */
export function applyChoices(items: Item<unknown>[], { chosen }: Answers): void {
  for (const item of items)
    if (item.draft && item.id in chosen)
      item.cause = chosen[item.id] ? undefined : (item.cause ?? { key: 'import.dropped' });
}

class Rejection {
  constructor(readonly cause: Cause) {}
}

/** Ends the reading of a row. */
export function reject(cause: Cause): never {
  throw new Rejection(cause);
}

const SHOWN_LENGTH = 40;

export const cellOf = ({ cells }: CsvRow, column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '');

export const rejectCell = (field: Field, cell: string): never =>
  reject(
    cell
      ? { key: 'import.unreadable', field, values: { text: cell.slice(0, SHOWN_LENGTH) } }
      : { key: 'import.missing', field },
  );

/** Rows above the header that look like records, and not like a title. */
export const strayItems = (above: CsvRow[]): Item<never>[] =>
  above
    .filter(({ cells }) => cells.filter(isFigure).length > 1)
    .map((row) => ({ id: row.line, row, cause: { key: 'import.aboveHeader' } }));

/** Every row becomes an item, with what `read` makes of it or with its cause. */
export function readRows<Read extends Item<unknown>>(
  { rows, header, mostCells }: Table,
  read: (row: CsvRow) => Read,
  progress: Progress,
): Promise<(Read | Item<never>)[]> {
  function itemOf(row: CsvRow): Read | Item<never> {
    try {
      const { cells } = row;
      if (
        cells.length > header.length &&
        (cells.length > mostCells || cells.slice(header.length).some(Boolean))
      )
        reject({ key: 'import.extraCells' });
      return read(row);
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      return { id: row.line, row, cause: error.cause };
    }
  }
  return inSteps(rows, itemOf, progress);
}

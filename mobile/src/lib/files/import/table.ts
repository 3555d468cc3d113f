import { DELIMITERS, fileTooLarge, HEAD_ROWS, MAX_ROWS, parseRows, type CsvRow } from '#/lib/files/csv/read';
import { CURRENCIES } from '#/lib/money/currencies';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { toLatinDigits } from '#/lib/text/digits';
import { FIELDS_OF, type Columns, type ImportKind } from './fields';
import { wordKey, type Vocabulary } from './words';

export interface Table {
  /** One name for each column; all are empty in a file without a header. */
  header: string[];
  rows: CsvRow[];
  /** Rows above the header: a title, a balance or stray records. */
  above: CsvRow[];
  /** A row with more cells than this has a stray delimiter, even if its last cells are empty. */
  mostCells: number;
}

const HEAD_LENGTH = 100_000;
export const SAMPLE_ROWS = 200;

/** A cell that is a date, an amount or a phone number, which no header is. */
export const isFigure = (cell: string) =>
  /^[^\p{L}\d]*\d[^\p{L}]*$|^\d.*\d\d$/u.test(toLatinDigits(cell.slice(0, 100)));
const filled = ({ cells }: CsvRow) => cells.filter(Boolean).length;
/** Spreadsheets can save thousands of empty columns after the last one in use. */
const widen = (widest: number, { cells }: CsvRow) =>
  cells.length > widest ? Math.max(widest, cells.map(Boolean).lastIndexOf(true) + 1) : widest;

/** "Amount (EUR)" and "Amount in EUR" name a currency. */
export const currencyInHeader = (name = ''): string | undefined =>
  name.match(/\b[A-Z]{3}\b/g)?.find((code) => CURRENCIES.includes(code));

export function headerKey(name: string): string {
  const currency = currencyInHeader(name);
  const bare = name
    .slice(0, 100)
    .normalize('NFKC')
    .replace(/\(.*\)|\[.*\]/, '');
  return wordKey(bare.replace(new RegExp(`( in| en| em)? (${currency ?? 'Euro'}|\\p{Sc})`, 'u'), ''));
}

export function columnsNamed(header: string[], kind: ImportKind, { headers }: Vocabulary): Columns {
  const keys = header.map((name) => [wordKey(name), headerKey(name)]);
  const columns: Columns = {};
  for (const field of FIELDS_OF[kind]) {
    const isFree = (column: number) => !Object.values(columns).includes(column);
    for (const word of headers[field]) {
      const column = keys.findIndex((names, place) => names.includes(word) && isFree(place));
      if (column >= 0) columns[field] ??= column;
    }
  }
  return columns;
}

/** The row in which the most column names are known, if there are two or more. */
function knownHeader(rows: CsvRow[], kind: ImportKind, vocabulary: Vocabulary) {
  let best: { row?: CsvRow; known: number } = { known: 1 };
  for (const row of rows.slice(0, HEAD_ROWS)) {
    const known = row.cells.some(isFigure)
      ? 0
      : Object.keys(columnsNamed(row.cells, kind, vocabulary)).length;
    if (known > best.known) best = { row, known };
  }
  return best;
}

/** With names that we do not know, the header is the first row of words as full as the rows after it. */
function likelyHeader(rows: CsvRow[], kind: ImportKind, vocabulary: Vocabulary): CsvRow | undefined {
  const head = rows.slice(0, HEAD_ROWS);
  const fullest = Math.max(...head.map(filled));
  const first = head.find((row) => filled(row) > fullest / 2);
  if (!first || first.cells.some(isFigure)) return undefined;
  const isNamed = Object.keys(columnsNamed(first.cells, kind, vocabulary)).length > 0;
  // In a list of customers, a row of words may just as well be the first customer.
  return isNamed || kind === 'transactions' ? first : undefined;
}

function usualLength(rows: CsvRow[]): number {
  const lengths = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length);
  return lengths.sort((a, b) => a - b)[Math.floor((lengths.length - 1) / 2)] ?? 0;
}

function tableOf(all: CsvRow[], kind: ImportKind, vocabulary: Vocabulary): Table {
  const header = knownHeader(all, kind, vocabulary).row ?? likelyHeader(all, kind, vocabulary);
  const start = header ? all.indexOf(header) : 0;
  // A long statement repeats its header on each page.
  const named = header?.cells.findIndex(Boolean) ?? 0;
  const isHeader = (cells: string[]) => header?.cells.every((name, column) => name === (cells[column] ?? ''));
  const rows = all
    .slice(start)
    .filter(({ cells }) => cells[named] !== header?.cells[named] || !isHeader(cells));
  if (rows.length > MAX_ROWS) throw fileTooLarge();
  if (rows.length === 0) throw new Refusal('import.empty');

  const names = header?.cells ?? Array<string>(usualLength(rows)).fill('');
  return {
    header: names.slice(0, all.reduce(widen, 0)),
    rows,
    above: all.slice(0, start),
    mostCells: Infinity,
  };
}

/** A workbook leaves out a row's empty last cells, and a column may have no name. */
export function sheetTable(all: CsvRow[], kind: ImportKind, vocabulary: Vocabulary): Table {
  const table = tableOf(all, kind, vocabulary);
  const length = table.rows.reduce(widen, table.header.length);
  return { ...table, header: Array.from({ length }, (_name, column) => table.header[column] ?? '') };
}

export async function csvTable(
  text: string,
  kind: ImportKind,
  vocabulary: Vocabulary,
  progress: Progress,
): Promise<Table> {
  const head = text.slice(0, HEAD_LENGTH);
  const heads = await Promise.all(DELIMITERS.map((it) => parseRows(head, it, HEAD_ROWS)));
  const known = heads.map(({ rows }) => knownHeader(rows, kind, vocabulary).known);
  const most = Math.max(...known);
  const all = await parseRows(
    text,
    most > 1 ? DELIMITERS[known.indexOf(most)] : undefined,
    Infinity,
    progress,
  );
  if (all.brokenLine) throw new Refusal('import.badQuote', { line: all.brokenLine });
  await progress(1);
  const table = tableOf(all.rows, kind, vocabulary);
  // Only a comma turns up unquoted inside a number, where it would shift 1,234.50 into two cells.
  if (all.delimiter === ',') table.mostCells = Math.max(table.header.length, usualLength(table.rows));
  return table;
}

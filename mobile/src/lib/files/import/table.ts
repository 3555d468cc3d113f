import { DELIMITERS, fileTooLarge, HEAD_ROWS, MAX_ROWS, parseRows, type CsvRow } from '#/lib/files/csv/read';
import { CURRENCIES } from '#/lib/money/currencies';
import { Refusal } from '#/lib/refusal';
import { toLatinDigits } from '#/lib/text/digits';
import { FIELDS_OF, type Columns, type ImportKind } from './fields';
import { wordKey, type Vocabulary } from './words';

export interface Table {
  /** One name for each column; all are empty in a file without a header. */
  header: string[];
  rows: CsvRow[];
  /** Rows above the header that look like records and not like a title. */
  strays: CsvRow[];
  /** A row with more cells than this has a stray delimiter, even if its last cells are empty. */
  mostCells: number;
}

const HEAD_LENGTH = 100_000;
const SAMPLE_ROWS = 200;

/** A cell that is a date, an amount or a phone number, which no header is. */
const isFigure = (cell: string) =>
  /^[^\p{L}\d]*\d[^\p{L}]*$|^\d.*\d\d$/u.test(toLatinDigits(cell.slice(0, 100)));
const filled = ({ cells }: CsvRow) => cells.filter(Boolean).length;
/** Spreadsheets can save thousands of empty columns after the last one in use. */
const widthOf = ({ cells }: CsvRow) => cells.map(Boolean).lastIndexOf(true) + 1;

/** "Amount (EUR)" and "Amount in EUR" name a currency. */
export const currencyInHeader = (name = ''): string | undefined =>
  name.match(/\b[A-Z]{3}\b/g)?.find((code) => CURRENCIES.includes(code));

function headerKey(name: string): string {
  const currency = currencyInHeader(name);
  const bare = name
    .slice(0, 100)
    .normalize('NFKC')
    .replace(/\(.*\)|\[.*\]/, '');
  return wordKey(bare.replace(new RegExp(`( in| en| em)? (${currency ?? 'Euro'}|\\p{Sc})`, 'u'), ''));
}

function columnsNamed(header: string[], kind: ImportKind, { headers }: Vocabulary): Columns {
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

/** The delimiter and line under which the most column names are known. */
function knownHeader(text: string, kind: ImportKind, vocabulary: Vocabulary) {
  let best: { delimiter: string; line: number; known: number } | undefined;
  for (const delimiter of DELIMITERS) {
    for (const { line, cells } of parseRows(text.slice(0, HEAD_LENGTH), delimiter, HEAD_ROWS).rows) {
      const known = cells.some(isFigure) ? 0 : Object.keys(columnsNamed(cells, kind, vocabulary)).length;
      if (known > (best?.known ?? 1)) best = { delimiter, line, known };
    }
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

export function readTable(text: string, kind: ImportKind, vocabulary: Vocabulary): Table {
  const known = knownHeader(text, kind, vocabulary);
  const all = parseRows(text, known?.delimiter, MAX_ROWS + HEAD_ROWS + 1);
  if (all.brokenLine) throw new Refusal('import.badQuote', { line: all.brokenLine });

  const header = known
    ? all.rows.find(({ line }) => line === known.line)
    : likelyHeader(all.rows, kind, vocabulary);
  const start = header ? all.rows.indexOf(header) + 1 : 0;
  const rows = all.rows.slice(start);
  if (rows.length > MAX_ROWS) throw fileTooLarge();
  if (rows.length === 0) throw new Refusal('import.empty');

  const names = header?.cells ?? Array<string>(usualLength(rows)).fill('');
  return {
    header: names.slice(
      0,
      all.rows.reduce((widest, row) => Math.max(widest, widthOf(row)), 0),
    ),
    rows,
    strays: all.rows.slice(0, start).filter(({ cells }) => cells.filter(isFigure).length > 1),
    // Only a comma turns up unquoted inside a number, where it would shift 1,234.50 into two cells.
    mostCells: all.delimiter === ',' ? Math.max(names.length, usualLength(rows)) : Infinity,
  };
}

/** A bank's "Type" often says how it was paid, and a column of "Income" and "Expense" may have any name. */
function typeColumn({ header, rows }: Table, named: Columns, { types }: Vocabulary): number | undefined {
  const typesIn = (column: number) =>
    rows.slice(0, SAMPLE_ROWS).map(({ cells }) => types.get(wordKey(cells[column] ?? '')));
  const saysSides = (column: number) => {
    const said = typesIn(column);
    if (column !== named.type)
      return said.every(Boolean) && said.includes('income') && said.includes('expense');
    return said.filter(Boolean).length * 2 >= said.length && said.some((type) => type && type !== 'transfer');
  };
  const others = named.amount === undefined ? [] : header.map((_name, column) => column);
  return [named.type ?? [], others].flat().find(saysSides);
}

/** Codes straight after the amounts are their currency, under any name. Others may be those of a price abroad. */
function codeColumn({ rows }: Table, { amount }: Columns): number | undefined {
  if (amount === undefined) return undefined;
  const cells = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[amount + 1] ?? '');
  return cells.filter((cell) => CURRENCIES.includes(cell)).length * 2 > cells.length ? amount + 1 : undefined;
}

/** Beside a "Description", a column of "Notes" is often empty. */
function noteColumn({ header, rows }: Table, { note }: Columns, kind: ImportKind, vocabulary: Vocabulary) {
  if (note === undefined) return undefined;
  const other = columnsNamed(
    header.map((name, column) => (column === note ? '' : name)),
    kind,
    vocabulary,
  ).note;
  const filledIn = (column: number) => rows.slice(0, SAMPLE_ROWS).filter(({ cells }) => cells[column]).length;
  return other !== undefined && filledIn(other) > filledIn(note) * 2 ? other : note;
}

/** The columns that the header names, as a first proposal. */
export function matchColumns(table: Table, kind: ImportKind, vocabulary: Vocabulary): Columns {
  const named = columnsNamed(table.header, kind, vocabulary);
  const { amount, debit, credit, ...others } = named;
  const twoSided = amount === undefined || (debit !== undefined && credit !== undefined);
  return {
    ...others,
    ...(twoSided ? { debit, credit } : { amount }),
    type: typeColumn(table, named, vocabulary),
    note: noteColumn(table, named, kind, vocabulary),
    currency: named.currency ?? codeColumn(table, named),
  };
}

import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { joinBytes } from '#/lib/files/bytes';
import type { DecimalMark } from '#/lib/money/numberText';

/** Text, or an amount in hundredths. */
export type Cell = string | number;

// Text that already has apostrophes before its sign gains one more, so that reading gives it back exactly.
const FORMULA = /^'*[=+\-@\t\r]/;

/** A leading apostrophe keeps a spreadsheet from running the text as a formula. */
const guarded = (text: string) => (FORMULA.test(text) ? `'${text}` : text);
export const unguarded = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

function amountCell(amount: number, decimal: DecimalMark): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}${decimal}${digits.slice(-2)}`;
}

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export function csvLines(rows: Cell[][], decimal: DecimalMark): Uint8Array {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? amountCell(cell, decimal) : guarded(cell))),
  );
  const delimiter = decimal === ',' ? ';' : ',';
  return utf8fromStringLoose(rows.length > 0 ? `${Papa.unparse(cells, { delimiter })}\r\n` : '');
}

/** Without the byte-order mark, Excel garbles every letter outside ASCII. */
export const csvBytes = (lines: Uint8Array[]): Uint8Array =>
  joinBytes([utf8fromStringLoose('\ufeff'), ...lines]);

import Papa from 'papaparse';
import { unwatched, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { unguarded } from './write';

export const MAX_ROWS = 250_000;
const MAX_MEGABYTES = 50;
/** Empty lines, and those within a cell, count too. A spreadsheet has about as many. */
const MAX_LINES = 1_100_000;
export const MAX_LINE_LENGTH = 50_000;
export const MAX_COLUMNS = 200;
export const MAX_CELLS = 8_000_000;
/** How far down a title may push the header. */
export const HEAD_ROWS = 50;
const LINES_PER_STEP = 1000;
export const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvRow {
  /** Where it starts in the file, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

export const fileTooLarge = () => new Refusal('import.tooLarge', { rows: MAX_ROWS, size: MAX_MEGABYTES });

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) throw fileTooLarge();
}

export const rowTooLong = () =>
  new Refusal('import.tooWide', { columns: MAX_COLUMNS, most: MAX_LINE_LENGTH });

/** Before any parsing, which makes a string of each line and of each cell. */
async function checkLines(text: string, progress: Progress): Promise<void> {
  const ends = /\r\n?|\n/g;
  for (let start = 0, lines = 0; start < text.length; lines++) {
    if (lines % LINES_PER_STEP === 0) await progress(start / text.length);
    const next = ends.test(text) ? ends.lastIndex : text.length;
    if (next - start > MAX_LINE_LENGTH) throw rowTooLong();
    if (lines > MAX_LINES) throw fileTooLarge();
    start = next;
  }
}

/** A byte-order mark names the encoding, and otherwise `encoding` does. What does not fit it becomes U+FFFD. */
export async function decodeText(
  bytes: Uint8Array,
  encoding = 'utf-8',
  progress = unwatched,
): Promise<string> {
  // The phone's own decoder knows only UTF-8. This one is loaded when needed, as it sets itself up on load.
  const { legacyHookDecode } = await import('@exodus/bytes/encoding.js');
  await progress(0);
  const text = legacyHookDecode(bytes, encoding);
  await checkLines(text, progress);
  const plain = text.replaceAll('\r\n', '\n');
  await progress(1);
  return plain.replace(/\r+\n?/g, (end) => (end.endsWith('\n') ? '\n' : '\n'.repeat(end.length)));
}

/** Gathers the rows of a file that are not empty, within the limits. */
export function rowCollector() {
  const rows: CsvRow[] = [];
  let cellCount = 0;
  return {
    rows,
    add(line: number, data: string[]): void {
      if ((cellCount += data.length) > MAX_CELLS || rows.length > MAX_ROWS + HEAD_ROWS) throw fileTooLarge();
      const cells = data.map((cell) => unguarded(cell.trim()));
      if (cells.length > MAX_COLUMNS && cells.slice(MAX_COLUMNS).some(Boolean)) throw rowTooLong();
      if (cells.some(Boolean)) rows.push({ line, cells });
    },
  };
}

/**
 * Up to `most` rows that are not empty. With no delimiter, the parser picks one. `brokenLine` is where an
 * unclosed quotation mark would swallow the rows after it; reading stops there.
 */
export async function parseRows(
  text: string,
  delimiter: string | undefined,
  most = Infinity,
  progress = unwatched,
) {
  const { rows, add } = rowCollector();
  let [line, pauseAt] = [1, LINES_PER_STEP];
  let brokenLine: number | undefined;
  let used = delimiter;
  let paused: Papa.Parser | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode would split all that is left after each pause.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      used = meta.delimiter;
      if (errors.some(({ type }) => type === 'Quotes')) brokenLine = line;
      add(line, data);
      if (brokenLine || rows.length >= most) parser.abort();
      else if (line >= pauseAt) (paused = parser).pause();
      line += data.reduce(
        (lines, cell) => lines + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
        1,
      );
    },
  });
  while (paused) {
    const parser = paused;
    [paused, pauseAt] = [undefined, line + LINES_PER_STEP];
    await progress(Math.min(1, rows.length / MAX_ROWS));
    parser.resume();
  }
  return { rows, brokenLine, delimiter: used };
}

import { API_LIMITS, isLiveRecord, snapshotHeadSchema, UNCOUNTED_TABLES } from '@ledger/shared';
import { z } from 'zod';
import { ApiError } from '../errors';

const MAX_PART_LENGTH = 256 * 1024;
const MAX_ROWS = API_LIMITS.rows;
/** Inside the document, inside `tables`, inside one table's array. */
const ROW_DEPTH = 3;

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

const outlineSchema = snapshotHeadSchema.extend({ tables: z.record(z.string(), z.tuple([z.int()])) });

export type SnapshotSummary = z.infer<typeof snapshotHeadSchema> & { records: number };

const PLAIN_TEXT = /[^"\\]+/y;

/** Most of a snapshot is the inside of strings, which a regular expression crosses much faster than a loop. */
function endOfPlainText(text: string, at: number): number {
  PLAIN_TEXT.lastIndex = at;
  PLAIN_TEXT.test(text);
  return PLAIN_TEXT.lastIndex - 1;
}

function checkLength(part: string): string {
  if (part.length <= MAX_PART_LENGTH) return part;
  throw new ApiError('too_large', `A row, or all that is not a row, may hold ${MAX_PART_LENGTH} characters.`);
}

function parse(part: string): unknown {
  try {
    return JSON.parse(part);
  } catch {
    throw new ApiError('invalid_snapshot', 'The snapshot is not valid JSON.');
  }
}

/**
 * Checks a snapshot's text piece by piece, holding one row at a time. It only finds where rows begin and end;
 * `JSON.parse` judges each row, and at last the outline, in which each table's rows have become their count.
 */
export class SnapshotScanner {
  private outline = '';
  private table: { row: string; isEmpty: boolean; live: number } | null = null;
  private rows = 0;
  private depth = 0;
  private inString = false;
  private escaped = false;

  write(text: string): void {
    let from = 0;
    for (let at = 0; at < text.length; at++) {
      const char = text.charCodeAt(at);
      if (this.escaped) this.escaped = false;
      else if (char === QUOTE) this.inString = !this.inString;
      else if (this.inString && char === BACKSLASH) this.escaped = true;
      else if (this.inString) at = endOfPlainText(text, at);
      else if (char === OPEN_ARRAY || char === OPEN_OBJECT) {
        if (++this.depth !== ROW_DEPTH || char !== OPEN_ARRAY) continue;
        this.keep(text.slice(from, at + 1));
        from = at + 1;
        this.table = { row: '', isEmpty: true, live: 0 };
      } else if (char === COMMA && this.table && this.depth === ROW_DEPTH) {
        this.keep(text.slice(from, at));
        from = at + 1;
        this.endRow();
      } else if (char === CLOSE_ARRAY || char === CLOSE_OBJECT) {
        if (this.depth-- !== ROW_DEPTH || !this.table) continue;
        this.keep(text.slice(from, at));
        from = at;
        if (!this.table.isEmpty || /[^ \t\r\n]/.test(this.table.row)) this.endRow();
        this.outline += this.table.live;
        this.table = null;
      }
    }
    this.keep(text.slice(from));
  }

  end(): SnapshotSummary {
    const outline = outlineSchema.safeParse(parse(this.outline));
    if (!outline.success) {
      const field = String(outline.error.issues[0]!.path[0] ?? 'outer object');
      throw new ApiError('invalid_snapshot', `The snapshot's ${field} is missing or malformed.`);
    }
    const { tables, ...head } = outline.data;
    const counted = Object.entries(tables).filter(([name]) => !UNCOUNTED_TABLES.includes(name));
    return { ...head, records: counted.reduce((sum, [, [live]]) => sum + live, 0) };
  }

  private keep(text: string): void {
    if (this.table) this.table.row = checkLength(this.table.row + text);
    else this.outline = checkLength(this.outline + text);
  }

  private endRow(): void {
    const table = this.table!;
    if (++this.rows > MAX_ROWS) throw new ApiError('too_large', `A snapshot may hold ${MAX_ROWS} rows.`);
    const row = parse(table.row);
    if (typeof row !== 'object' || row === null || Array.isArray(row)) {
      throw new ApiError('invalid_snapshot', 'Every row of a table must be an object.');
    }
    if (isLiveRecord(row)) table.live++;
    table.row = '';
    table.isEmpty = false;
  }
}

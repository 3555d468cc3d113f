/** The longest that one record may be, or all that stands outside the tables. */
const MAX_LENGTH = 100_000;
const MAX_DEPTH = 10;
/** The document, `tables`, a table. */
const TABLE_DEPTH = 3;
const UP_TO_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*[{}[\]]/y;

/** Some of a table's rows, in order. `outline` is the document as far as that table, with every table empty. */
export interface Batch {
  outline: { schemaVersion?: unknown };
  table: string;
  rows: unknown[];
}

/**
 * Cuts a snapshot's JSON between records as it arrives, however it is laid out. It only counts brackets:
 * every character still goes through `JSON.parse`, which without a JIT is far quicker than a streaming parser.
 */
export function documentCutter() {
  let [outside, rest, depth] = ['', '', 0];
  let open: Omit<Batch, 'rows'> & { begun: boolean };
  const seen = new Set<string>();

  function openTable(): void {
    const outline = JSON.parse(`${outside}]}}`);
    const table = Object.keys(outline.tables).at(-1)!;
    if (seen.has(table)) throw new Error('A table appears twice');
    seen.add(table);
    open = { outline, table, begun: false };
  }

  /** After the first rows comes a comma, which needs something to follow. */
  function batchOf(text: string): Batch {
    const rows = open.begun ? JSON.parse(`[0 ${text}]`).slice(1) : JSON.parse(`[${text}]`);
    open.begun ||= rows.length > 0;
    return { outline: open.outline, table: open.table, rows };
  }

  function take(piece: string): Batch[] {
    const text = rest + piece;
    const batches: Batch[] = [];
    // Text before `used` is dealt with. `whole` is the end of the last whole record, and `level` the depth.
    let [used, whole, level] = [0, 0, depth];
    for (UP_TO_BRACKET.lastIndex = 0; UP_TO_BRACKET.test(text);) {
      const end = UP_TO_BRACKET.lastIndex;
      const bracket = text[end - 1];
      const before = level;
      level += bracket === '{' || bracket === '[' ? 1 : -1;
      if (level > MAX_DEPTH) throw new Error('Nested too deep');
      if (before > TABLE_DEPTH && level === TABLE_DEPTH) whole = end;
      if (Math.min(before, level) >= TABLE_DEPTH) continue;

      if (before === TABLE_DEPTH) batches.push(batchOf(text.slice(used, end - 1)));
      outside += text.slice(before === TABLE_DEPTH ? end - 1 : used, end);
      if (level === TABLE_DEPTH) openTable();
      [used, whole, depth] = [end, end, level];
    }
    if (whole > used) batches.push(batchOf(text.slice(used, whole)));
    rest = text.slice(whole);
    if (rest.length + outside.length > MAX_LENGTH) throw new Error('Too long to be a record');
    return batches;
  }

  /** The whole document, with every table empty. */
  const finish = (): unknown => JSON.parse(outside + rest);

  return { take, finish };
}

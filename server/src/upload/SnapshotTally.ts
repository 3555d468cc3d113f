import { API_LIMITS, isLiveRecord, snapshotHeadSchema, UNCOUNTED_TABLES } from '@ledger/shared';
import { getManyValues, none } from 'stream-chain/core';
import { Assembler } from 'stream-json/core/assembler.js';
import { jsonParser, type Token } from 'stream-json/core/parser.js';
import { z } from 'zod';
import { ApiError } from '../errors';

const MAX_HELD = 256 * 1024;
const MAX_DEPTH = 32;
/** Inside the document, inside `tables`, inside one table's array. */
const TABLE_DEPTH = 3;

const outlineSchema = snapshotHeadSchema.extend({ tables: z.record(z.string(), z.array(z.never())) });

export type SnapshotSummary = z.infer<typeof snapshotHeadSchema> & { records: number };

const tooMuchAtOnce = () =>
  new ApiError(
    'too_large',
    `A row, with all that is not a row, may hold ${MAX_HELD} characters, nested ${MAX_DEPTH} deep.`,
  );

/** Checks a snapshot's text piece by piece. Each row is counted and dropped, which leaves only an outline. */
export class SnapshotTally {
  private readonly parser = jsonParser({
    streamValues: false,
    maxDepth: MAX_DEPTH,
    maxPackedLength: MAX_HELD,
  });
  private readonly outline = new Assembler();
  private table: { rows: unknown[]; isCounted: boolean } | null = null;
  private held = { outline: 0, row: 0 };
  private rows = 0;
  private records = 0;

  write(text: string): void {
    for (const token of this.tokensOf(text)) this.take(token);
  }

  end(): SnapshotSummary {
    for (const token of this.tokensOf(none)) this.take(token);
    const { data, error } = outlineSchema.safeParse(this.outline.current);
    if (error) {
      const field = String(error.issues[0]!.path[0] ?? 'outer object');
      throw new ApiError('invalid_snapshot', `The snapshot's ${field} is missing or malformed.`);
    }
    return { ...snapshotHeadSchema.parse(data), records: this.records };
  }

  private tokensOf(text: string | typeof none): Token[] {
    try {
      const tokens = this.parser(text as string);
      return tokens === none ? [] : getManyValues(tokens);
    } catch (error) {
      if (error instanceof RangeError) throw tooMuchAtOnce();
      throw new ApiError('invalid_snapshot', 'The snapshot is not valid JSON.');
    }
  }

  private take(token: Token): void {
    const { outline, table, held } = this;
    held[table ? 'row' : 'outline'] +=
      'value' in token && typeof token.value === 'string' ? token.value.length + 1 : 1;
    if (held.outline + held.row > MAX_HELD) throw tooMuchAtOnce();
    // What stays is copied, since a string cut from a piece of text keeps that whole piece in memory.
    outline.consume(table ? token : structuredClone(token));

    if (outline.depth < TABLE_DEPTH) this.table = null;
    else if (table?.rows.length) this.count(table.rows.pop(), table.isCounted);
    else if (!table && token.name === 'startArray' && outline.depth === TABLE_DEPTH) {
      const [field, name] = outline.path;
      const isCounted = !UNCOUNTED_TABLES.includes(String(name));
      if (field === 'tables') this.table = { rows: outline.current as unknown[], isCounted };
    }
  }

  private count(row: unknown, isCounted: boolean): void {
    if (++this.rows > API_LIMITS.rows) {
      throw new ApiError('too_large', `A snapshot may hold ${API_LIMITS.rows} rows.`);
    }
    if (typeof row !== 'object' || row === null || Array.isArray(row)) {
      throw new ApiError('invalid_snapshot', 'Every row of a table must be an object.');
    }
    if (isCounted && isLiveRecord(row)) this.records++;
    this.held.row = 0;
  }
}

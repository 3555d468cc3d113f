import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { SCHEMA_VERSION, snapshotSchema } from '@ledger/shared';
import { joinBytes } from '#/lib/backup/gzip';
import { Refusal } from '#/lib/refusal';

const NEWLINE = 10;
const VERSION = /^\s*\{\s*"schemaVersion"\s*:\s*(\d+)/;

function refuseNewer(version: unknown): void {
  if (Number(version) > SCHEMA_VERSION) throw new Refusal('backup.newer');
}

/**
 * Parses a snapshot's JSON as it arrives. A line of records is parsed at once, and its number takes its place
 * in the outline that is parsed last: so no step is long, and the whole text is never in memory.
 */
export function documentParser() {
  const outline: string[] = [];
  const recordLines: unknown[][] = [];
  let unfinished: Uint8Array[] = [];

  function endLine(): void {
    const line = utf8toStringLoose(joinBytes(unfinished));
    unfinished = [];
    // A later version may lay out the rest in a way that would look like damage here.
    if (outline.length === 0) refuseNewer(VERSION.exec(line)?.[1]);
    if (!line.startsWith('{"id":')) return void outline.push(line);
    const end = line.lastIndexOf('}') + 1;
    outline.push(`${recordLines.length}${line.slice(end)}`);
    recordLines.push(JSON.parse(`[${line.slice(0, end)}]`));
  }

  function take(piece: Uint8Array): void {
    let start = 0;
    for (let end; (end = piece.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
      unfinished.push(piece.subarray(start, end));
      endLine();
    }
    unfinished.push(piece.subarray(start));
  }

  function finish() {
    endLine();
    const parsed = JSON.parse(outline.join('\n'));
    refuseNewer(parsed?.schemaVersion);
    const { tables, ...header } = snapshotSchema.parse(parsed);
    for (const [name, items] of Object.entries(tables)) {
      tables[name] = items.flatMap((item) => (typeof item === 'number' ? recordLines[item] : item));
    }
    return { header, tables };
  }

  return { take, finish };
}

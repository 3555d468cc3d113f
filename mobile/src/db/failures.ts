import { Refusal } from '#/lib/refusal';
import { EXACT_TOTAL } from './derived/rollup';

const KNOWN_CAUSES: [RegExp, Refusal][] = [
  [/disk is full|SQLITE_FULL|quota|no space/i, new Refusal('error.diskFull')],
  [/NoModificationAllowedError|Access Handle/i, new Refusal('error.otherTab')],
  [/malformed|not a database/i, new Refusal('error.bookDamaged')],
  // A form left open through a restore can point to a record that went with the replaced book.
  [/FOREIGN KEY constraint/, new Refusal('error.recordGone')],
  [new RegExp(EXACT_TOTAL), new Refusal('error.totalTooLarge')],
];

/** Why a read or write failed, in words for the user; null when the cause is not one that we know. */
export function causeOf(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error)) return null;
  // The outer error of a query quotes its parameters, so a note could pass for a cause.
  if (error.cause) return causeOf(error.cause);
  return KNOWN_CAUSES.find(([pattern]) => pattern.test(String(error)))?.[1] ?? null;
}

import { Refusal } from '#/lib/refusal';
import { EXACT_TOTAL } from './derived/rollup';

const KNOWN_CAUSES: [RegExp, Refusal][] = [
  // With no room at all, SQLite cannot grow the index of its log, and calls that an I/O error.
  [/disk is full|SQLITE_FULL|quota|no space|disk I\/O error/i, new Refusal('error.diskFull')],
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

export const isDiskFull = (error: unknown): boolean => causeOf(error)?.key === 'error.diskFull';

/** A restore cannot help a book that is only too new, held by another tab or short of room. */
export const restoreMayHelp = (error: unknown): boolean => isDamage(error) || causeOf(error) === null;

export const isDamage = (error: unknown): boolean =>
  ['error.bookDamaged', 'backup.bookDamaged'].includes(causeOf(error)?.key ?? '');

import type { Db, Page } from '#/db/book';
import type { Reading } from '#/lib/history/filter';
import { choicesOf, readingsIn, type Choice } from '#/lib/history/search/choices';
import type { Term } from '#/lib/history/search/terms';
import type { Listing } from './browse';
import { countRows } from './rows';
import { findInStretch, type StretchCursor } from './stretch';

/** A listing whose search is typed, but not yet read in one way. */
export interface Search extends Listing {
  terms: Term[];
  /** The readings that the user chose herself. */
  chosen: Record<string, number>;
}

interface Attempt {
  place: number;
  after: StretchCursor | null;
}

/**
 * The likeliest way to read a search that finds a row, or else the likeliest of all. It is the only row of the
 * last page: those before it are empty, so that the next keystroke can stop the work.
 */
export async function settleSearch(
  db: Db,
  { scope, filter, terms, chosen }: Search,
  attempt: Attempt | null,
): Promise<Page<Choice, Attempt>> {
  const choices = choicesOf(terms, chosen);
  const { place, after } = attempt ?? { place: 0, after: null };
  const choice = choices[place];
  if (!choice || choices.length === 1) return { rows: choices.slice(0, 1), next: null };

  const { rows, next } = await findInStretch(
    db,
    scope,
    { ...filter, terms: readingsIn(terms, choice) },
    after,
    1,
  );
  if (rows.length > 0) return { rows: [choice], next: null };
  return { rows: [], next: next ? { place, after: next } : { place: place + 1, after: null } };
}

/** How many rows the listing would have with each of these searches in place of its own. */
export async function countEach(db: Db, { scope, filter, others }: Listing & { others: Reading[][] }) {
  const counts: number[] = [];
  for (const terms of others) counts.push(await countRows(db, scope, { ...filter, terms }));
  return counts;
}

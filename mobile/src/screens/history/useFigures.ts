import { useEffect, useState } from 'react';
import type { Db } from '#/db/book';
import type { Listing } from '#/db/history/browse';
import { useRead } from '#/hooks/useRead';

const TYPING_PAUSE_MS = 250;

/** Reads run one at a time, so summing a search after every letter would hold up the next letter's rows. */
function useOnceTypingPauses<Asked extends Listing>(listing: Asked): Asked | null {
  const wanted = JSON.stringify(listing);
  const [settled, setSettled] = useState<string>();
  const searching = Boolean(listing.filter.terms?.length);
  useEffect(() => {
    if (!searching) return;
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, wanted);
    return () => clearTimeout(timer);
  }, [wanted, searching]);
  return !searching || settled === wanted ? listing : null;
}

type Figures<Asked, Result> = (db: Db, listing: Asked) => Promise<Result>;

async function answer<Asked, Result>(db: Db, query: Figures<Asked, Result>, listing: Asked | null) {
  return listing && { question: JSON.stringify(listing), figures: await query(db, listing) };
}

/** Figures over all the rows of a listing. Undefined until they are in: those of another listing never stand in. */
export function useFigures<Asked extends Listing, Result>(
  query: Figures<Asked, Result>,
  listing: Asked,
): Result | undefined {
  const found = useRead(answer<Asked, Result>, query, useOnceTypingPauses(listing));
  return found?.question === JSON.stringify(listing) ? found.figures : undefined;
}

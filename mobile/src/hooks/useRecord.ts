import { useCallback, useEffect, useState } from 'react';
import type { Db, Query } from '#/db/book';
import { getRecord, type RecordKind, type RecordOf } from '#/db/records';
import { readBook } from '#/stores/book';

/**
 * What a form edits, read once and never from a cache. Undefined while it loads; null when there is no id, as
 * on a form that adds, or no such record. `query` must keep its identity.
 */
export function useStored<Stored>(
  query: Query<[id: string], Stored | null>,
  id?: string,
): Stored | null | undefined {
  const [stored, setStored] = useState<Stored | null | undefined>(id ? undefined : null);
  useEffect(() => {
    if (!id) return;
    readBook(query, id).then(setStored, (error: unknown) =>
      // Thrown while rendering, the error reaches the screen's boundary.
      setStored(() => {
        throw error;
      }),
    );
  }, [query, id]);
  return stored;
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id?: string,
): RecordOf<Kind> | null | undefined {
  return useStored(
    useCallback((db: Db, wanted: string) => getRecord(db, kind, wanted), [kind]),
    id,
  );
}

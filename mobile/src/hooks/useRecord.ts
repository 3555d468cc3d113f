import { useEffect, useState } from 'react';
import { getRecord, type RecordKind, type RecordOf } from '#/db/records';
import { readBook } from '#/stores/book';

/**
 * The record that a form edits, read once and never from a cache. Undefined while it loads; null when there
 * is no id, as on a form that adds, or no such record.
 */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id?: string,
): RecordOf<Kind> | null | undefined {
  const [record, setRecord] = useState<RecordOf<Kind> | null | undefined>(id ? undefined : null);
  useEffect(() => {
    if (!id) return;
    readBook(getRecord<Kind>, kind, id).then(setRecord, (error: unknown) =>
      // Thrown while rendering, the error reaches the screen's boundary.
      setRecord(() => {
        throw error;
      }),
    );
  }, [kind, id]);
  return record;
}

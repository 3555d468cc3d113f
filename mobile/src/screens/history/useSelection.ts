import { useCallback, useState } from 'react';
import type { Scope } from '#/lib/history/filter';

export interface Selection {
  active: boolean;
  ids: ReadonlySet<string>;
  start: () => void;
  toggle: (id: string) => void;
  add: (ids: string[]) => void;
  end: () => void;
}

const NONE: ReadonlySet<string> = new Set();

/** It lasts across months, searches and filters, and ends with a change of book. */
export function useSelection(scope: Scope): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [book, setBook] = useState(scope);
  if (book !== scope) {
    setBook(scope);
    setIds(null);
  }
  const start = useCallback(() => setIds((chosen) => chosen ?? NONE), []);
  const toggle = useCallback(
    (id: string) =>
      setIds((chosen) => {
        const next = new Set(chosen);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  return {
    active: ids !== null,
    ids: ids ?? NONE,
    start,
    toggle,
    add: (more) => setIds((chosen) => chosen && new Set([...chosen, ...more])),
    end: () => setIds(null),
  };
}

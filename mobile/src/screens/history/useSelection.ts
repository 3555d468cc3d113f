import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { RowOf } from '#/db/history/rows';
import type { Scope } from '#/lib/history/filter';
import { toggled } from '#/lib/toggled';
import type { HistoryPages } from './useHistory';

export interface Selection {
  active: boolean;
  /** Only rows of the list: one that a filter has since hidden is never changed unseen. */
  rows: RowOf[Scope][];
  start: () => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(pages: HistoryPages): Selection {
  const [ids, setIds] = useState<string[] | null>(null);
  const start = useCallback(() => setIds((chosen) => chosen ?? []), []);
  const end = () => setIds(null);
  const toggle = useCallback((id: string) => setIds((chosen) => toggled(chosen ?? [], id)), []);
  // Going back first leaves the selection.
  usePreventRemove(ids !== null, end);

  const rows = ids ? pages.rows?.filter((item) => 'id' in item).filter(({ id }) => ids.includes(id)) : [];
  return {
    active: ids !== null,
    rows: rows ?? [],
    start,
    toggle,
    end,
  };
}

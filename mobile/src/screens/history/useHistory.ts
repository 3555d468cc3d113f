import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { HistoryItem, Listing } from '#/db/history/browse';
import { useCategories, type Categories } from '#/hooks/money/useCategories';
import type { Pages } from '#/hooks/useRead';
import { firstView, type HistoryStart, type HistoryView } from '#/lib/history/view';
import { useToday } from '#/platform/today';
import { useSearch, type SettledSearch } from './useSearch';

export interface History extends SettledSearch {
  view: HistoryView;
  change: (changes: Partial<HistoryView>) => void;
  categories: Categories | undefined;
}

/** Their `filter` is what the rows on screen answer. Figures are read for that, so they follow the rows. */
export type HistoryPages = Pages<HistoryItem, Listing>;

/** The same object until the view changes, so that the controls are not drawn again when rows arrive. */
export function useHistory(start: HistoryStart): History {
  const today = useToday();
  const categories = useCategories();
  const [view, setView] = useState(() => firstView(start, today));
  const search = useSearch(view, categories);
  return useMemo(() => {
    const change = (changes: Partial<HistoryView>) => setView((current) => ({ ...current, ...changes }));
    return { ...search, view, change, categories };
  }, [search, view, categories]);
}

/** Going back first leaves the selection, then returns to the picture that was tapped, and only then leaves. */
export function useWayBack({ view: { origin }, change }: History, endSelection: (() => void) | false): void {
  const stepBack = endSelection || (origin && (() => change(origin)));
  usePreventRemove(Boolean(stepBack), () => stepBack?.());
}

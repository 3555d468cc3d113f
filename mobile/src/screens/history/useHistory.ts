import { useMemo, useState } from 'react';
import type { HistoryItem, Listing } from '#/db/history/browse';
import { useCategories, type Categories } from '#/hooks/money/useCategories';
import type { Pages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { searchVocabulary } from '#/i18n/vocabulary/search';
import { UNCATEGORIZED, type Scope } from '#/lib/history/filter';
import { readSearch, type TypedTerm } from '#/lib/history/search';
import { filterOf, firstView, type HistoryView } from '#/lib/history/view';
import { useToday } from '#/platform/today';

export interface History {
  view: HistoryView;
  change: (changes: Partial<HistoryView>) => void;
  /** What the search was understood as. */
  terms: TypedTerm[];
  /** What the view asks for. */
  asked: Listing;
  categories: Categories | undefined;
}

/** Their `filter` is what the rows on screen answer. Figures are read for that, so they follow the rows. */
export type HistoryPages = Pages<HistoryItem, Listing>;

/** The same object until the view changes, so that the controls are not drawn again when rows arrive. */
export function useHistory(scope: Scope): History {
  const locale = useLocale();
  const today = useToday();
  const categories = useCategories();
  const [view, setView] = useState(() => firstView(scope, today));

  const vocabulary = useMemo(() => {
    const named = [...(categories?.all ?? []), { id: UNCATEGORIZED, name: locale.t('category.none') }];
    return searchVocabulary(locale, today, named);
  }, [locale, today, categories]);
  return useMemo(() => {
    const terms = readSearch(view.search, vocabulary);
    const asked = { scope: view.scope, filter: filterOf(view, terms) };
    const change = (changes: Partial<HistoryView>) => setView((current) => ({ ...current, ...changes }));
    return { view, change, terms, asked, categories };
  }, [view, vocabulary, categories]);
}

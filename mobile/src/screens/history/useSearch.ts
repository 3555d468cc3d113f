import { useMemo } from 'react';
import type { Listing } from '#/db/history/browse';
import { settleSearch, type Search } from '#/db/history/readings';
import type { Categories } from '#/hooks/money/useCategories';
import { useWallets } from '#/hooks/money/useWallets';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { searchVocabulary } from '#/i18n/vocabulary/search';
import { UNCATEGORIZED } from '#/lib/history/filter';
import { choicesOf, readingsIn, type Choice } from '#/lib/history/search/choices';
import { readSearch, type Term } from '#/lib/history/search/terms';
import { filterOf, type HistoryView } from '#/lib/history/view';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';

export interface SettledSearch {
  terms: Term[];
  /** Which reading of each term applies. */
  choice: Choice;
  /** What the view asks for, with those readings. */
  asked: Listing;
}

function useTerms({ scope, search }: HistoryView, categories: Categories | undefined): Term[] {
  const locale = useLocale();
  const today = useToday();
  const { country } = useSettings();
  const known = useWallets();
  const searching = search.trim() !== '';
  const vocabulary = useMemo(() => {
    const named = [...(categories?.all ?? []), { id: UNCATEGORIZED, name: locale.t('category.none') }];
    const wallets = known?.all.filter(({ id }) => known.isOneOfSeveral(id));
    return searching && searchVocabulary(locale, today, { scope, categories: named, wallets, country });
  }, [searching, locale, today, scope, categories, known, country]);
  return useMemo(() => (vocabulary ? readSearch(search, vocabulary) : []), [search, vocabulary]);
}

/** Where a word has several readings the book decides, and until it has, the search before this one stands. */
export function useSearch(view: HistoryView, categories: Categories | undefined): SettledSearch {
  const typed = useTerms(view, categories);
  const wanted = useMemo(
    (): Search => ({ scope: view.scope, filter: filterOf(view), terms: typed, chosen: view.readings }),
    [view, typed],
  );
  const settled = usePages(settleSearch, wanted);
  const answer = choicesOf(typed, wanted.chosen).length > 1 ? settled.rows?.[0] : undefined;
  const search = answer ? settled.filter : wanted;

  return useMemo(() => {
    const { scope, filter, terms, chosen } = search;
    const choice = answer ?? choicesOf(terms, chosen)[0] ?? [];
    return { terms, choice, asked: { scope, filter: { ...filter, terms: readingsIn(terms, choice) } } };
  }, [search, answer]);
}

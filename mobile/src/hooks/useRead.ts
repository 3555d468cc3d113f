import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import useSWR, { unstable_serialize as serialize, type SWRConfiguration } from 'swr';
import type { Page, Query } from '#/db/book';
import { readBook, revisionStore } from '#/stores/book';

const CACHED_ANSWERS = 200;

/** Keys hold the revision, so an answer is never stale; the oldest are dropped to bound the memory. */
class AnswerCache<Answer> extends Map<string, Answer> {
  set(key: string, answer: Answer) {
    this.delete(key);
    const [oldest] = this.keys();
    if (oldest && this.size >= CACHED_ANSWERS) this.delete(oldest);
    return super.set(key, answer);
  }
}

export const READ_CONFIG: SWRConfiguration = {
  provider: () => new AnswerCache(),
  keepPreviousData: true,
  revalidateIfStale: false,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
  loadingTimeout: 0,
  compare: Object.is,
};

/** The book's revision as of when this screen was last in front: a hidden screen reads nothing. */
function useRevision(): number {
  const navigation = useContext(NavigationContext);
  const seen = useRef(revisionStore.getState());
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [revisionStore.subscribe(notify), navigation?.addListener('focus', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation?.isFocused() ?? true) seen.current = revisionStore.getState();
    return seen.current;
  });
}

function useAnswer<Answer>(key: unknown[], read: () => Promise<Answer>): Answer | undefined {
  const { data, error } = useSWR<Answer, Error>(key, read);
  if (error) throw error;
  return data;
}

/**
 * What a query answers, read again after every write. Undefined until the first answer; when the arguments
 * change, the last answer stays until the new one is in. The query must be a module's own function, not a
 * closure, and its arguments plain data. A failed read goes to the screen's error boundary.
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useAnswer([query, args, useRevision()], () => readBook(query, ...args));
}

export interface Pages<Row, Filter> {
  /** Undefined until the first page is in. */
  rows: Row[] | undefined;
  /** The filter that `rows` answer, which lags behind a new one for a moment. */
  filter: Filter;
  hasMore: boolean;
  loadMore: () => void;
}

/** Enough rows to fill a screen, after which scrolling asks for more. */
const SCREENFUL = 20;

/**
 * A list read a page at a time. A write reads the loaded pages again, so the user keeps her place. A search's
 * pages may be short or empty: its matches show as they come, and it stops when the filter changes.
 */
export function usePages<Filter, Row, Cursor>(
  query: Query<[Filter, Cursor | null], Page<Row, Cursor>>,
  filter: Filter,
): Pages<Row, Filter> {
  const revision = useRevision();
  const list = serialize([query, filter]);
  const [wanted, setWanted] = useState({ list, count: 1 });
  if (wanted.list !== list) setWanted({ list, count: 1 });
  const loaded = useRef({ list, revision, pages: [] as Page<Row, Cursor>[] });

  const asked = useRef(list);
  useEffect(() => {
    asked.current = list;
  }, [list]);

  const answer = useAnswer([wanted, revision], async () => {
    const reusable = loaded.current.list === list && loaded.current.revision === revision;
    const pages = reusable ? [...loaded.current.pages] : [];
    const lacksRows = () =>
      pages.length < wanted.count || (pages.at(-1)?.rows.length === 0 && asked.current === list);
    while (pages.at(-1)?.next !== null && lacksRows()) {
      pages.push(await readBook(query, filter, pages.at(-1)?.next ?? null));
    }
    loaded.current = { list, revision, pages };
    const rows = pages.flatMap((page) => page.rows);
    const hasMore = pages.at(-1)?.next !== null;
    return {
      list,
      filter,
      rows: hasMore && rows.length === 0 ? undefined : rows,
      count: pages.length,
      hasMore,
    };
  });

  const next = answer?.hasMore && answer.list === list ? answer.count + 1 : null;
  const tooFew = (answer?.rows?.length ?? 0) < SCREENFUL;
  useEffect(() => {
    if (next && tooFew) setWanted({ list, count: next });
  }, [list, next, tooFew]);
  return {
    rows: answer?.rows,
    filter: answer?.filter ?? filter,
    hasMore: answer?.hasMore ?? false,
    loadMore: () => {
      if (next) setWanted({ list, count: next });
    },
  };
}

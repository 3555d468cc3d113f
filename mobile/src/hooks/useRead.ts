import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useReducer, useRef, useState } from 'react';
import type { Page, Query } from '#/db/book';
import { ask, knownAnswer, questionOf, type Answer } from '#/stores/answers';
import { readBook, revisionStore } from '#/stores/book';
import { afterWrites } from './afterWrites';

/** As `useRead`, for any `read` that `question` fully describes. It draws again only when the answer differs. */
export function useAnswer<Value>(question: string, read: () => Promise<Value>): Value | undefined {
  const navigation = useContext(NavigationContext);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const shown = useRef<Answer>(undefined);
  const answer = knownAnswer(question) ?? shown.current;
  useLayoutEffect(() => {
    shown.current = answer;
  });

  useLayoutEffect(() => {
    let awaited: Promise<Answer> | undefined;
    async function look() {
      const coming = (awaited = ask(question, read));
      const fresh = await coming;
      if (coming !== awaited || fresh === shown.current) return;
      shown.current = fresh;
      redraw();
    }
    void look();
    const stop = afterWrites(navigation, look);
    return () => {
      awaited = undefined;
      stop();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the question stands for `read`
  }, [question, navigation]);

  if (answer && 'error' in answer) throw answer.error;
  return answer?.value as Value | undefined;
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
  return useAnswer(questionOf(query, args), () => readBook(query, ...args));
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
  const list = questionOf(query, filter);
  const [wanted, setWanted] = useState({ list, count: 1 });
  if (wanted.list !== list) setWanted({ list, count: 1 });
  const loaded = useRef({ list, revision: -1, pages: [] as Page<Row, Cursor>[] });

  const asked = useRef(list);
  useEffect(() => {
    asked.current = list;
  }, [list]);

  const answer = useAnswer(questionOf(wanted), async () => {
    const revision = revisionStore.getState();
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

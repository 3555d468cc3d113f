import { create } from 'zustand';
import { openBook, type Book, type Query } from '#/db/book';
import { connectToBook } from '#/platform/sqlite';

let book: Promise<Book> | undefined;

function opened(): Promise<Book> {
  book ??= connectToBook()
    .then(openBook)
    .catch((error: unknown) => {
      book = undefined;
      throw error;
    });
  return book;
}

/** Counts writes. Whatever shows the book reads again when this changes. */
export const revisionStore = create(() => 0);
export const refreshReads = (): void => revisionStore.setState((revision) => revision + 1);

export async function readBook<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Promise<Result> {
  return (await opened()).read(query, ...args);
}

/** Runs the write as one transaction, then refreshes what is on screen. */
export async function writeBook<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Promise<Result> {
  const result = await (await opened()).write(query, ...args);
  refreshReads();
  return result;
}

export async function closeBook(): Promise<void> {
  const closing = book;
  book = undefined;
  await (await closing)?.close();
}

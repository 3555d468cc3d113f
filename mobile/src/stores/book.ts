import { create } from 'zustand';
import { createShelf } from '#/db/backup/shelf';
import type { Book } from '#/db/book';
import { isDamage } from '#/db/failures';
import { storage } from '#/platform/storage';

/** Counts writes. Whatever shows the book reads again when this changes. */
export const revisionStore = create(() => 0);
export const refreshReads = (): void => revisionStore.setState((revision) => revision + 1);

/** Her own book, with its copies. Backup and restore go through this, and screens through the two below. */
export const shelf = createShelf(storage, refreshReads);

/** While there is a sample book, screens read and write it in place of her own. `leaving` shows neither. */
export const sampleStore = create<{ book: Book | null; leaving: boolean }>(() => ({
  book: null,
  leaving: false,
}));
export const useInSample = (): boolean => sampleStore(({ book }) => book !== null);

export const readBook: Book['read'] = (query, ...args) =>
  (sampleStore.getState().book ?? shelf).read(query, ...args);
/** Runs the write as one transaction, then refreshes what is on screen. */
export const writeBook: Book['write'] = async (query, ...args) => {
  const { book } = sampleStore.getState();
  if (!book) return shelf.write(query, ...args);
  const result = await book.write(query, ...args);
  refreshReads();
  return result;
};

interface Health {
  damaged: boolean;
  recovering: boolean;
  /** Set when the book would not open at all. */
  unopened: { error: unknown; retry: () => void } | null;
}

export const HEALTHY: Health = { damaged: false, recovering: false, unopened: null };

/** Not stored: a damaged file is no place to write, and the next check finds the damage again. */
export const healthStore = create<Health>(() => HEALTHY);

/** Shows the ways to restore in place of the app. */
export const startRecovery = (): void => healthStore.setState({ recovering: true });

/** Rethrows, after remembering if the book has turned out to be damaged. */
export function noticeDamage(error: unknown): never {
  if (isDamage(error)) healthStore.setState({ damaged: true });
  throw error;
}

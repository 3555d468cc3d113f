import { openBook, type Book, type Opening } from '#/db/book';
import { isDiskFull } from '#/db/failures';
import { copyBeforeUpgrade, giveWay } from './copies';
import { readSlots } from './slots';
import type { Storage } from './storage';
import { summarizeBook } from './summary';

/** The books on a device. As a `Book`, it is whichever is in use, which it opens when first asked. */
export interface Shelf extends Book {
  storage: Storage;
  /** Closes the book for `work`, which may change what is in use. Reads and writes wait meanwhile. */
  whileClosed(work: () => Promise<void>): Promise<void>;
}

async function openCurrent(storage: Storage): Promise<Book> {
  const { current } = await readSlots(storage);
  let listCopy: Awaited<ReturnType<typeof copyBeforeUpgrade>>;
  const beforeUpgrade: Opening['beforeUpgrade'] = async (db, version) => {
    listCopy = await copyBeforeUpgrade(storage, db, version);
  };
  const book = await openBook(await storage.connect(current), { beforeUpgrade }).catch(async (error) => {
    if (!isDiskFull(error)) throw error;
    await giveWay(storage);
    return openBook(await storage.connect(current), { onFullDisk: true });
  });
  // A copy that cannot be listed must not keep her from her book.
  if (listCopy)
    await book
      .read(summarizeBook)
      .then(listCopy)
      .catch(() => undefined);
  return book;
}

/** `onChange` is told of every write, and of another book taking this one's place. */
export function createShelf(storage: Storage, onChange: () => void = () => undefined): Shelf {
  let book: Promise<Book> | undefined;
  let closed: Promise<unknown> = Promise.resolve();

  function opened(): Promise<Book> {
    if (book) return book;
    const opening = closed.then(() => openCurrent(storage));
    opening.catch(() => book === opening && (book = undefined));
    return (book = opening);
  }

  function afterClosing(work: () => Promise<void>): Promise<void> {
    const closing = book?.then((open) => open.close()).catch(() => undefined);
    book = undefined;
    const done = Promise.all([closed, closing]).then(work);
    closed = done.catch(() => undefined);
    return done;
  }

  return {
    storage,
    read: async (query, ...args) => (await opened()).read(query, ...args),
    view: async (job) => (await opened()).view(job),
    async write(query, ...args) {
      const attempt = async () => (await opened()).write(query, ...args);
      const result = await attempt().catch(async (error: unknown) => {
        if (isDiskFull(error) && (await giveWay(storage))) return attempt();
        throw error;
      });
      onChange();
      return result;
    },
    whileClosed: (work) => afterClosing(work).finally(onChange),
    close: () => afterClosing(async () => undefined),
  };
}

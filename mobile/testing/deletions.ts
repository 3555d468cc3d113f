import type { Db } from '#/db/book';
import type { Deletion } from '#/db/deletions/list';
import { restoreDeletion } from '#/db/deletions/restore';

/** Restores a deletion, with categories and wallets known by their stored names. */
export const restore = (db: Db, { stamp }: Deletion): Promise<void> =>
  restoreDeletion(db, stamp, { nameOf: ({ name }) => name, walletNameOf: ({ name, kind }) => name ?? kind });

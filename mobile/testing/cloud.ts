import type { Backend } from '#/api/backend';
import type { Shelf } from '#/db/backup/shelf';
import { noteSignIn } from '#/db/backup/state';
import { insertRecords, newRecord } from '#/db/records';
import { unwatched } from '#/lib/progress';
import { backUp } from '#/services/backup/backup';
import { fromCloud, restore } from '#/services/backup/restore';
import type { Cloud } from '#/stores/session';
import { transactionDraft } from './drafts';
import { credentialFor } from './memoryBackend';

export async function signedIn<Phone extends Shelf>(book: Phone, backend: Backend, name = 'owner') {
  const { token, ...account } = await backend.signIn(credentialFor(name));
  await book.write(noteSignIn, account);
  return { book, backend, token };
}

/** Returns their ids. */
export async function addTransactions(book: Shelf, count: number): Promise<string[]> {
  const made = Array.from({ length: count }, () => newRecord('transactions', transactionDraft()));
  await book.write(insertRecords, 'transactions', made);
  return made.map(({ id }) => id);
}

/** Agrees to whatever is asked. */
export const backUpNow = (cloud: Cloud, progress = unwatched) => backUp(cloud, async () => true, progress);
export const restoreCloud = async (cloud: Cloud) => restore(cloud.book, await fromCloud(cloud, unwatched));

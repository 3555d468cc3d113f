import { createShelf } from '#/db/backup/shelf';
import { causeOf } from '#/db/failures';
import { addTransactions, backUpNow } from '#testing/cloud';
import { createMemoryBackend, credentialFor } from '#testing/memoryBackend';
import { folderStorage } from '#testing/storage';

// Run where no file can grow by a byte. It prints what a save and a cloud backup came to.
async function tryBoth(folder: string) {
  const [book, backend] = [createShelf(folderStorage(folder)), createMemoryBackend()];
  const { token } = await backend.signIn(credentialFor('owner'));
  const save = await addTransactions(book, 1).catch((error: unknown) => causeOf(error)?.key);
  await backUpNow({ book, backend, token });
  return { save, inCloud: (await backend.describeBackup(token))?.records };
}

tryBoth(process.argv[2]!).then((outcome) => console.log(JSON.stringify(outcome)));

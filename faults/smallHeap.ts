import { createShelf } from '#/db/backup/shelf';
import { summarizeBook } from '#/db/backup/summary';
import { buildDerived, dropDerived } from '#/db/derived';
import { insertRecords, newRecord } from '#/db/records';
import { startBook } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { fromFile, fromKeptBook, restore } from '#/services/backup/restore';
import { transactionDraft } from '#testing/drafts';
import { TEST_SETTINGS } from '#testing/sqlite';
import { folderStorage } from '#testing/storage';
import { inScratchFolder } from '../scripts/scratch';

// Run in a small heap. It backs up this many records, restores them, undoes that, and prints each book's count.
const records = Number(process.argv[2]);
const BATCH = 1000;

void inScratchFolder(async (folder) => {
  const book = createShelf(folderStorage(folder));
  await book.write(async (db) => {
    await startBook(db, TEST_SETTINGS);
    await dropDerived(db);
    const made = () => newRecord('transactions', transactionDraft({ note: 'চাল '.repeat(50) }));
    for (let done = 0; done < records; done += BATCH) {
      await insertRecords(db, 'transactions', Array.from({ length: BATCH }, made));
    }
    await buildDerived(db);
  });
  await restore(book, await fromFile(book, (await packBook(book, unwatched)).bytes, unwatched));
  const restored = await book.read(summarizeBook);
  await restore(book, await fromKeptBook(book));
  console.log(`${restored.records} ${(await book.read(summarizeBook)).records}`);
  await book.close();
});

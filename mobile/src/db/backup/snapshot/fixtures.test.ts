import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { listCopies } from '#/db/backup/copies';
import { eraseKeptBook, findKeptBook } from '#/db/backup/swap';
import { wrongTotals } from '#/db/derived';
import { DATABASE_VERSION } from '#/db/migrations';
import { balances } from '#/db/money/totals';
import { unwatched } from '#/lib/progress';
import { fromCopy, fromKeptBook, restore } from '#/services/backup/restore';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { liveOnly, newPhone, rawContents, restoreBytes, restoredFrom } from '#testing/shelves';
import { connect } from '#testing/sqlite';

const VERSIONS = [...new Set([5, 6, 7, DATABASE_VERSION])];

describe.each(VERSIONS)('a book of database version %i', (version) => {
  const fixture = (name) => join(__dirname, `../../../../testing/fixtures/database-${version}`, name);
  const snapshot = readFileSync(fixture('snapshot.json.gz'));

  async function expectWhole(book) {
    // Snapshots held deleted records until database 7.
    const compared = version < 7 ? (tables) => tables : liveOnly;
    const { tables } = JSON.parse(gunzipSync(snapshot).toString());
    expect(compared(await contentsOf(book))).toMatchObject(compared(tables));
    expect(await book.read(balances)).toEqual([
      { currency: 'BDT', balance: -120_000 },
      { currency: 'USD', balance: 6950 },
    ]);
    await book.write(addEveryRecord);
    expect(await book.read(wrongTotals)).toEqual([]);
  }

  function installed() {
    const phone = newPhone();
    copyFileSync(fixture('book.sqlite'), join(phone.folder, 'book.db'));
    return phone;
  }

  /** As a restore left it in that version: the replaced book is a snapshot inside the file. */
  function withKeptBook() {
    const phone = installed();
    const { database } = connect(join(phone.folder, 'book.db'));
    const parts = gunzipSync(snapshot)
      .toString()
      .split(/(?=\n)/);
    for (const part of parts) database.prepare('INSERT INTO kept_book (part) VALUES (?)').run(part);
    database.exec(`INSERT OR REPLACE INTO device VALUES ('keptBook', '{"at":1,"records":14}')`);
    database.close();
    return phone;
  }

  it('opens whole from its database, takes new records, and can be backed up', async () => {
    const book = installed();
    await expectWhole(book);
    expect(await (await restoredFrom(book)).read(balances)).toEqual(await book.read(balances));
  });

  it('is restored whole from its snapshot, and takes new records', async () => {
    await expectWhole(await restoreBytes(newPhone(), snapshot));
  });

  if (version === DATABASE_VERSION) return;

  it('is copied before its upgrade, and comes back whole from that copy', async () => {
    const book = installed();
    await book.write(addEveryRecord);
    const [copy, ...others] = await listCopies(book.storage);
    expect([copy.summary.records, others]).toEqual([14, []]);
    await restore(book, await fromCopy(book, copy, unwatched));
    await expectWhole(book);
  });

  it('can still undo the restore that was made before the upgrade', async () => {
    const book = withKeptBook();
    await book.write(addEveryRecord);
    const later = await contentsOf(book);
    await restore(book, await fromKeptBook(book));
    await expectWhole(book);
    await restore(book, await fromKeptBook(book));
    expect(await contentsOf(book)).toEqual(later);
  });

  it('can erase the book that such a restore kept', async () => {
    const book = withKeptBook();
    await eraseKeptBook(book);
    expect(await findKeptBook(book)).toBeNull();
    for (const { database } of await listCopies(book.storage)) await book.storage.deleteDatabase(database);
    expect(rawContents(book).includes('schemaVersion')).toBe(false);
  });
});

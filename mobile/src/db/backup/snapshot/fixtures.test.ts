import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openBook } from '#/db/book';
import { wrongTotals } from '#/db/derived';
import { DATABASE_VERSION } from '#/db/migrations';
import { balances } from '#/db/money/totals';
import { unwatched } from '#/lib/progress';
import { fromFile, restore } from '#/services/backup/restore';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { connect, startedBook } from '#testing/sqlite';

const VERSIONS = [...new Set([5, 6, 7, DATABASE_VERSION])];

describe.each(VERSIONS)('a book of database version %i', (version) => {
  const fixture = (name) => join(__dirname, `../../../../testing/fixtures/database-${version}`, name);
  const snapshot = readFileSync(fixture('snapshot.json.gz'));

  async function expectWhole(book) {
    expect(await contentsOf(book)).toMatchObject(JSON.parse(gunzipSync(snapshot).toString()).tables);
    expect(await book.read(balances)).toEqual([
      { currency: 'BDT', balance: -120_000 },
      { currency: 'USD', balance: 6950 },
    ]);
    await book.write(addEveryRecord);
    expect(await book.read(wrongTotals)).toEqual([]);
  }

  it('opens whole from its database, and takes new records', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'ledger-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    copyFileSync(fixture('book.sqlite'), join(folder, 'book.sqlite'));
    const book = await openBook(connect(join(folder, 'book.sqlite')));
    await expectWhole(book);
    expect(await book.read((db) => db.values('PRAGMA integrity_check'))).toEqual([['ok']]);
    await book.close();
  });

  it('is restored whole from its snapshot, and takes new records', async () => {
    const book = await startedBook();
    await restore(book, await fromFile(book, snapshot, unwatched), unwatched);
    await expectWhole(book);
  });
});

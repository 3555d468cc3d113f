import { SCHEMA_VERSION } from '@ledger/shared';
import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { wrongTotals } from '#/db/derived';
import { unwatched } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { packBook } from '#/services/backup/backup';
import { fromFile, restore } from '#/services/backup/restore';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { fuzzRuns } from '#testing/fuzz';
import { startedBook } from '#testing/sqlite';

const FUZZ = fuzzRuns({ seed: 7, numRuns: 200 });

let book, bytes, text, whole;
const read = async (file) => (await fromFile(book, file, unwatched)).snapshot;

/** The snapshot, or null when the file is refused in words. */
const readOrRefuse = (file) =>
  read(file).catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));

function edited(edit) {
  const document = JSON.parse(text);
  edit(document.tables, document);
  return gzipSync(JSON.stringify(document));
}

beforeAll(async () => {
  book = await startedBook();
  await book.write(addEveryRecord);
  ({ bytes } = await packBook(book, unwatched));
  text = gunzipSync(bytes).toString();
  whole = await read(bytes);
});

it('counts the records that a person made and has not deleted', () => {
  expect(whole.summary).toEqual({ at: JSON.parse(text).createdAt, records: 14 });
});

it.each([
  ['on one line', () => JSON.stringify(JSON.parse(text))],
  ['indented', () => JSON.stringify(JSON.parse(text), null, 2)],
  ['with CRLF', () => text.replaceAll('\n', '\r\n')],
  ['with a record to a line', () => text.replaceAll('},{"id"', '},\n{"id"')],
])('reads a snapshot saved again %s', async (_how, saved) => {
  expect(await read(gzipSync(saved()))).toEqual(whole);
});

describe('refuses', () => {
  it.each(['date,amount\n2026-03-10,5\n', ''])('the file %j as not a backup', async (content) => {
    await expect(read(Buffer.from(content))).rejects.toMatchObject({ key: 'backup.notABackup' });
  });

  it('a newer snapshot, however it is laid out', async () => {
    const schemaVersion = SCHEMA_VERSION + 1;
    for (const newer of [
      edited((_tables, document) => Object.assign(document, { schemaVersion, more: 1 })),
      gzipSync(`{"schemaVersion":${schemaVersion}}\n{"id":not JSON`),
      gzipSync(JSON.stringify({ first: 1, schemaVersion })),
    ]) {
      await expect(read(newer)).rejects.toMatchObject({ key: 'backup.newer' });
    }
  });

  it.each([
    ['a missing table', (tables) => delete tables.budgets],
    ['an unknown table', (tables) => (tables.loans = [])],
    ['an unknown field', (tables) => (tables.transactions[0].tax = 5)],
    ['no settings', (tables) => (tables.settings = [])],
    ['a fraction of a cent', (tables) => (tables.transactions[0].amount = 1.5)],
    ['a day that does not exist', (tables) => (tables.transactions[0].date = '2026-02-30')],
    ['one id twice', (tables) => tables.transactions.push(tables.transactions[0])],
    ['entries without their customer', (tables) => tables.customers.shift()],
    ['something that is no record', (tables) => tables.products.push(null, 3)],
  ])('a snapshot with %s', async (_fault, edit) => {
    await expect(read(edited(edit))).rejects.toMatchObject({ key: 'backup.damaged' });
  });

  it('a backup that is cut off anywhere', async () => {
    for (let length = 2; length < bytes.length; length++) {
      await expect(read(bytes.slice(0, length))).rejects.toMatchObject({ key: 'backup.damaged' });
    }
  });

  it('a changed amount that still unpacks', async () => {
    const file = gzipSync(text, { level: 0 });
    file.write('9', file.indexOf('"amount":3050') + 9);
    await expect(read(file)).rejects.toMatchObject({ key: 'backup.damaged' });
  });
});

describe('fuzzed', () => {
  it('a file with changed bytes is refused, or read as it was written', async () => {
    const flips = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.asyncProperty(flips, async (changes) => {
      const file = bytes.slice();
      for (const [at, mask] of changes) file[at % file.length] ^= mask;
      expect((await readOrRefuse(file)) ?? whole).toEqual(whole);
    });
    await fc.assert(property, FUZZ);
  });

  it('a snapshot with changed text is refused, or restored as a JSON parser reads it', async () => {
    const target = await startedBook();
    const inserted = fc.constantFrom(
      '',
      '\n',
      '0',
      '9',
      '-',
      ',',
      '"',
      '}',
      ']',
      'null',
      '\n{"id":',
      ' ',
      'é',
    );
    const property = fc.asyncProperty(fc.nat(), fc.nat(3), inserted, async (place, cut, added) => {
      const at = place % text.length;
      const changed = Buffer.from(text.slice(0, at) + added + text.slice(at + cut));
      const snapshot = await readOrRefuse(gzipSync(changed));
      if (!snapshot) return;
      await restore(target, { snapshot }, unwatched);
      expect(await contentsOf(target)).toMatchObject(JSON.parse(changed.toString()).tables);
      expect(await target.read(wrongTotals)).toEqual([]);
    });
    await fc.assert(property, FUZZ);
  });
});

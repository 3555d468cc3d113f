import { SCHEMA_VERSION, UNCOUNTED_TABLES } from '@ledger/shared';
import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { summarizeBook } from '#/db/backup/summary';
import { wrongTotals } from '#/db/derived';
import { gunzipText } from '#/lib/backup/gzip';
import { unwatched } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { packBook } from '#/services/backup/backup';
import { fromFile } from '#/services/backup/restore';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { fuzzRuns } from '#testing/fuzz';
import { liveOnly, newPhone, restoreBytes } from '#testing/shelves';
import { startedBook } from '#testing/sqlite';

import { readSnapshot } from './read';

const FUZZ = fuzzRuns({ seed: 7, numRuns: 200 });

let book, bytes, text, whole, phone;
/** The book that a restore of this file gives. */
const read = async (file) => contentsOf(await restoreBytes(phone, file));

/** Without building a database, which is the slow part. */
const readOnly = (file) =>
  readSnapshot(
    (take) => gunzipText(file, take, unwatched),
    async () => undefined,
  );

/** The restored book, or null when the file is refused. */
const readOrRefuse = (file) =>
  readOnly(file).then(
    () => read(file).catch((error) => (error instanceof Refusal ? null : Promise.reject(error))),
    () => null,
  );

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
  whole = liveOnly(await contentsOf(book));
});

beforeEach(() => void (phone = newPhone()));

it('counts the records that a person made and has not deleted', async () => {
  const { summary } = await fromFile(phone, bytes, unwatched);
  const counted = Object.entries(whole).filter(([name]) => !UNCOUNTED_TABLES.includes(name));
  const records = counted.flatMap(([, rows]) => rows).length;
  expect(summary).toEqual({ at: JSON.parse(text).createdAt, records });
  expect(await book.read(summarizeBook)).toMatchObject({ records });
});

it.each([
  ['on one line', () => JSON.stringify(JSON.parse(text))],
  ['indented', () => JSON.stringify(JSON.parse(text), null, 2)],
  ['with its version last', () => JSON.stringify({ tables: null, ...JSON.parse(text) })],
  [
    'with its tables in another order',
    () =>
      gunzipSync(
        edited(
          (tables, document) => (document.tables = Object.fromEntries(Object.entries(tables).reverse())),
        ),
      ),
  ],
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
    ['the shop’s record in a personal wallet', (tables) => (tables.transactions[0].scope = 'business')],
    [
      'a payment into a personal wallet',
      (tables) => (tables.ledgerEntries[2].walletId = tables.wallets[0].id),
    ],
    ['something that is no record', (tables) => tables.products.push(null, 3)],
  ])('a snapshot with %s', async (_fault, edit) => {
    await expect(read(edited(edit))).rejects.toMatchObject({ key: 'backup.damaged' });
  });

  it('a backup that is cut off anywhere', async () => {
    for (let length = 2; length < bytes.length; length++) {
      await expect(readOnly(bytes.slice(0, length))).rejects.toThrow();
    }
    await expect(read(bytes.slice(0, -1))).rejects.toMatchObject({ key: 'backup.damaged' });
  });

  const head = () => `${text.slice(0, text.indexOf('"categories"'))}"transactions":[`;

  it.each([
    ['nested ten million deep', () => '['.repeat(10_000_000)],
    ['a record nested ten million deep', () => head() + '{"a":'.repeat(10_000_000)],
    ['nothing but short lines', () => '0,\n'.repeat(5_000_000)],
    ['short records without end', () => head() + '{"id":1},\n'.repeat(2_000_000)],
    ['one endless note', () => `${head()}{"note":"${'a'.repeat(20_000_000)}`],
  ])('a file that is %s, from its first few kilobytes', async (_what, content) => {
    const progress = vi.fn(unwatched);
    await expect(fromFile(phone, gzipSync(content()), progress)).rejects.toMatchObject({
      key: 'backup.damaged',
    });
    expect(progress.mock.calls.length).toBeLessThan(3);
  });

  it('a changed amount that still unpacks', async () => {
    const file = gzipSync(text, { level: 0 });
    file.write('9', file.indexOf('"amount":3050') + 9);
    await expect(read(file)).rejects.toMatchObject({ key: 'backup.damaged' });
  });
});

describe('fuzzed', () => {
  it('text that arrives in any pieces is read alike', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 700 }), fc.nat(2), async (size, indent) => {
      const laidOut = JSON.stringify(JSON.parse(text), null, indent);
      async function feed(take) {
        for (let at = 0; at < laidOut.length; at += size) await take(laidOut.slice(at, at + size));
      }
      const tables = {};
      const { settings } = await readSnapshot(feed, async (kind, rows) =>
        (tables[kind] ??= []).push(...rows),
      );
      expect({ ...tables, settings: [settings] }).toEqual(JSON.parse(text).tables);
    });
    await fc.assert(property, FUZZ);
  });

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
      const restored = await readOrRefuse(gzipSync(changed));
      if (!restored) return;
      expect(restored).toMatchObject(JSON.parse(changed.toString()).tables);
      expect(await phone.read(wrongTotals)).toEqual([]);
    });
    await fc.assert(property, FUZZ);
  });
});

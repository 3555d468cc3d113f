import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, it } from 'vitest';
import { writeEssentials } from '#/db/backup/essentials';
import { SLOTS } from '#/db/backup/slots';
import { readBackupState } from '#/db/backup/state';
import { eraseEverything, findKeptBook } from '#/db/backup/swap';
import { countChange } from '#/db/changes';
import { readSettings } from '#/db/settings';
import { addTransactions, backUpNow, restoreCloud, signedIn } from '#testing/cloud';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { createMemoryBackend } from '#testing/memoryBackend';
import { restoreBytes, startedPhone } from '#testing/shelves';
import { seededRandom } from '../../../../scripts/random';

const PAGE = 4096;
let cloud, book, sound, good, contents;

/** A signed-in phone with a good backup, and a change that makes the next one due. */
beforeEach(async () => {
  book = await startedPhone();
  for (let times = 0; times < 5; times++) await book.write(addEveryRecord);
  await addTransactions(book, 40);
  cloud = await signedIn(book, createMemoryBackend());
  await backUpNow(cloud);
  [good] = cloud.backend.backups;
  await restoreCloud(cloud);
  contents = await contentsOf(book);
  await book.write(countChange);
  await book.close();
  sound = readFileSync(join(book.folder, SLOTS[1]));
});

async function install(damage) {
  await book.close();
  for (const slot of SLOTS) await book.storage.deleteDatabase(slot);
  for (const file of await book.storage.listFiles()) await book.storage.deleteFile(file);
  const file = Buffer.from(sound);
  const damaged = damage(file) ?? file;
  writeFileSync(join(book.folder, 'book.db'), damaged);
  cloud.backend.backups.set(...good);
  return damaged;
}

/** Every number, flag and currency, in order. */
const figuresOf = (bytes) =>
  Object.entries(JSON.parse(gunzipSync(bytes)).tables).flatMap(([name, rows]) =>
    name === 'settings'
      ? []
      : rows.map((row) => [row.currency, ...Object.values(row).filter((value) => typeof value !== 'string')]),
  );

/** Returns whether the backup was refused. */
async function survives(damage) {
  await install(damage);
  const refused = await backUpNow(cloud).then(
    () => false,
    () => true,
  );
  const { bytes } = cloud.backend.backups.get(good[0]);
  if (refused) expect(bytes).toBe(good[1].bytes);
  expect(figuresOf(bytes)).toEqual(figuresOf(good[1].bytes));
  await restoreCloud(cloud);
  if (refused) expect(await contentsOf(book)).toEqual(contents);
  return refused;
}

it(
  'none of 200 flipped bits spoils the backup, and a restore succeeds after each',
  { timeout: 240_000 },
  async () => {
    const random = seededRandom(13);
    // Most of a small file is empty or schema, so flips aim at the numbers that follow a record's id.
    const rows = [...sound.toString('latin1').matchAll(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g)];
    const anywhere = () => random.below(sound.length);
    const inRecord = () => random.pick(rows).index - 16 + random.below(100);
    let refusals = 0;
    for (let flip = 0; flip < 200; flip++) {
      const at = flip % 4 === 0 ? anywhere() : inRecord();
      if (await survives((file) => void (file[at] ^= 1 << random.below(8)))) refusals++;
    }
    expect(refusals).toBeGreaterThan(100);
  },
);

it(
  'none of 50 inverted pages spoils the backup, and a restore succeeds after each',
  { timeout: 240_000 },
  async () => {
    const pages = sound.length / PAGE;
    for (let turn = 0; turn < 50; turn++) {
      const start = Math.floor((turn * pages) / 50) * PAGE;
      await survives((file) =>
        file.subarray(start, start + PAGE).forEach((_byte, at, page) => (page[at] ^= 255)),
      );
    }
  },
);

it.each([
  ['budgets', 'amount'],
  ['products', 'price'],
  ['customers', 'creditLimit'],
  ['ledger_edits', 'amount'],
])('a changed %s.%s, which is in no total, is found', async (table, column) => {
  const [trigger] = await book.read((db) =>
    db.get(`SELECT sql FROM sqlite_schema WHERE name = '${table}_check_update'`),
  );
  await book.write((db) =>
    db.exec(
      `DROP TRIGGER ${table}_check_update; UPDATE ${table} SET ${column} = ${column} + 8 WHERE seq = 1; ${trigger}`,
    ),
  );
  await expect(backUpNow(cloud)).rejects.toThrow('backup.bookDamaged');
});

it.each([
  ['cut short', (file) => file.subarray(0, -PAGE)],
  ['no database at all', (file) => file.fill('x')],
])('a file that is %s is restored over and kept, with the lock and the sign-in', async (_what, damage) => {
  const account = (await book.read(readBackupState)).account;
  const damaged = await install(damage);
  await writeEssentials(book.storage, { appLock: true, account, language: 'bn' });
  await restoreBytes(book, good[1].bytes);
  expect(await contentsOf(book)).toEqual(contents);
  expect(await book.read(readBackupState)).toMatchObject({ appLock: true, account });
  expect(await findKeptBook(book)).toEqual({ database: 'book.db', summary: null });
  expect(readFileSync(join(book.folder, 'book.db')).equals(damaged)).toBe(true);
});

it('a file that will not open can be erased', async () => {
  await install((file) => file.fill('x'));
  await eraseEverything(book);
  expect(await book.read(readSettings)).toBeNull();
});

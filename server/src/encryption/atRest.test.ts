import { gzipSync } from 'node:zlib';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ENGINES, outcome, startApi } from '../../testing/api';
import { HEAD, packed } from '../../testing/snapshots';
import { rotateKeys } from '../db/rotateKeys';
import { backups, chunks } from '../db/schema';
import { newKey } from './cipher';

// Packed without compression, so that the name can be read in each of its three chunks.
const customers = Array(7000).fill({ name: 'Readable Customer', note: 'x'.repeat(70) });
const BOOK = gzipSync(JSON.stringify({ ...HEAD, tables: { customers } }), { level: 0 });

describe.each(ENGINES)('backups at rest on %s', (engine) => {
  let api;
  beforeAll(async () => (api = await startApi(engine)).close, 60_000);
  beforeEach(async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    await api.db.delete(backups);
  });

  async function withBackup(body = BOOK) {
    const user = await api.signIn();
    const uploadId = JSON.parse((await user.call('PUT /backup', { body })).headers.get('ETag'));
    const held = await api.db
      .select()
      .from(chunks)
      .where(eq(chunks.uploadId, uploadId))
      .orderBy(chunks.position);
    const change = (fields) => api.db.update(backups).set(fields).where(eq(backups.uploadId, uploadId));
    const overwrite = ({ position }, bytes) =>
      api.db
        .update(chunks)
        .set({ bytes })
        .where(sql`upload_id = ${uploadId} AND position = ${position}`);
    return { ...user, held, change, overwrite };
  }

  test('whoever reads the database finds no name and no file to unpack', async () => {
    const { held, stored } = await withBackup();
    expect(held.length).toBeGreaterThan(2);
    const bytes = Buffer.concat(held.map((chunk) => chunk.bytes));
    expect([bytes.includes('Readable'), bytes.includes(BOOK.subarray(0, 10))]).toEqual([false, false]);
    expect((await stored()).equals(BOOK)).toBe(true);
  });

  test.each([
    ['a flipped bit', ([, { bytes }]) => bytes.map((byte, at) => (at === 500 ? byte ^ 1 : byte))],
    ['a chunk out of its place', ([first]) => first.bytes],
    ['a chunk cut short', ([, { bytes }]) => bytes.subarray(0, -100)],
    ["a chunk of somebody else's", async () => (await withBackup()).held[1].bytes],
  ])('a backup with %s is never handed out', async (_, damage) => {
    const { held, overwrite, stored } = await withBackup();
    await overwrite(held[1], await damage(held));
    await expect(stored()).rejects.toThrow();
  });

  test('a backup cannot be passed off as ending at an earlier chunk', async () => {
    const { held, change, call } = await withBackup();
    await change({ size: held[1].position });
    expect(await outcome(call('GET /backup'))).toBe('500 internal');
  });

  test('a backup moved to another account does not open there', async () => {
    const [{ change }, { userId, call }] = [await withBackup(packed()), await api.signIn()];
    await change({ userId });
    expect(await outcome(call('GET /backup'))).toBe('500 internal');
  });

  test('after a rotation the new key alone opens every backup, though one among them is damaged', async () => {
    const [[old], next, book] = [api.store.keys, newKey(), packed()];
    onTestFinished(() => void (api.store.keys = [old]));
    const [damaged, ...sound] = [await withBackup(book), await withBackup(book), await withBackup(book)];
    await damaged.change({ wrappedKey: Buffer.alloc(60) });
    await expect(rotateKeys({ db: api.db, keys: [next] })).rejects.toThrow('lacks the key of 3');

    api.store.keys = [next, old];
    expect(await sound[0].stored()).toEqual(book);
    await rotateKeys(api.store);
    api.store.keys = [old];
    expect(await outcome(sound[0].call('GET /backup'))).toBe('500 internal');
    api.store.keys = [next];
    for (const { stored } of sound) expect(await stored()).toEqual(book);
  });
});
